import Fastify, { type FastifyInstance } from 'fastify';

import { SECOND_MS } from '@/constants/Durations';

import { feedbackRoute } from './feedback/route';
import type { FeedbackStore } from './feedback/store';
import { holidayRoute } from './holidays/route';
import type { Settings } from './settings';

export function buildApp(settings: Settings, store: FeedbackStore): FastifyInstance {
  const app = Fastify({
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 30 * SECOND_MS,
    logger: {
      level: 'warn',
      // The defaults would log the sender's address, and a database error's copy of the message.
      serializers: {
        req: ({ method }) => ({ method }),
        err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
      },
    },
  });
  app.register(holidayRoute);
  app.register(feedbackRoute, { store, perMinute: settings.FEEDBACK_PER_MINUTE });
  // It says nothing of the database, or an outage there would take holidays out of service too.
  app.get('/health', (_, reply) => reply.header('cache-control', 'no-store').send({ ok: true }));
  return app;
}
