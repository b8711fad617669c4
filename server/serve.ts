import type { FastifyInstance } from 'fastify';

import { SECOND_MS } from '@/constants/Durations';

import type { Settings } from './settings';

const DRAIN_MS = 10 * SECOND_MS;
const SWEEP_MS = 100;

/** Listens until SIGTERM or SIGINT, then lets the requests under way finish. */
export async function serve(app: FastifyInstance, { HOST, PORT }: Settings): Promise<void> {
  const address = await app.listen({ host: HOST, port: PORT });
  const drain = () => {
    // A kept-alive connection that falls idle after closing began would hold the process open.
    const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    void app.close().finally(() => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  };
  process.on('SIGTERM', drain).on('SIGINT', drain);
  console.log(`Emume's API is at ${address}`);
}
