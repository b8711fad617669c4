import type { FastifyInstance } from 'fastify';
import { setInterval, setTimeout } from 'node:timers';

import { SECOND_MS } from '@/constants/Durations';

import type { Settings } from './settings';

const DRAIN_MS = 10 * SECOND_MS;
const SWEEP_MS = 100;

/** Listens until SIGTERM or SIGINT, then lets the requests under way finish. */
export async function serve(app: FastifyInstance, { HOST, PORT }: Settings): Promise<void> {
  const address = await app.listen({ host: HOST, port: PORT });
  const drain = () => {
    // A kept-alive connection that falls idle after closing began would hold the process open.
    setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    void app.close();
  };
  process.on('SIGTERM', drain).on('SIGINT', drain);
  console.log(`Emume's API is at ${address}`);
}
