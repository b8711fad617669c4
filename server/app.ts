import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import { SECOND_MS } from '@/constants/Durations';

import { feedbackRoute } from './feedback/route';
import type { FeedbackStore } from './feedback/store';
import { holidayRoute } from './holidays/route';
import { logFault } from './log';
import { refuse } from './refuse';
import type { Settings } from './settings';

export function buildApp(settings: Settings, store: FeedbackStore): FastifyInstance {
  const app = Fastify({ trustProxy: settings.TRUST_PROXY, requestTimeout: 30 * SECOND_MS });
  app.setErrorHandler<FastifyError>((error, _, reply) => {
    const { statusCode = 500, message } = error;
    if (statusCode < 500) return refuse(reply, statusCode, message);
    logFault('A request failed', error);
    return refuse(reply, statusCode, 'The server failed.');
  });
  app.register(holidayRoute);
  app.register(feedbackRoute, { store, perMinute: settings.FEEDBACK_PER_MINUTE });
  // It says nothing of the database, or an outage there would take holidays out of service too.
  app.get('/health', (_, reply) => reply.header('cache-control', 'no-store').send({ ok: true }));
  return app;
}
