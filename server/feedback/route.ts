import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { createHmac, randomBytes } from 'node:crypto';
import * as v from 'valibot';

import { MINUTE_MS } from '@/constants/Durations';
import { FEEDBACK_MAX_CODE_UNITS, feedbackMessageSchema } from '@/core/feedback/message';

import { logFault } from '../log';
import { refuse } from '../refuse';
import type { FeedbackStore } from './store';

/** JSON can spend six bytes on a UTF-16 unit, so any valid message fits. */
const BODY_LIMIT = FEEDBACK_MAX_CODE_UNITS * 6 + 1000;

interface Options {
  store: FeedbackStore;
  perMinute: number;
}

export async function feedbackRoute(app: FastifyInstance, { store, perMinute }: Options) {
  // Senders are counted by a keyed hash whose key dies with the process, so no address is kept.
  const secret = randomBytes(32);
  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: ({ ip }) => createHmac('sha256', secret).update(String(ip)).digest('base64'),
  });

  app.post('/feedback', { bodyLimit: BODY_LIMIT }, async (request, reply) => {
    const parsed = v.safeParse(feedbackMessageSchema, request.body, { abortEarly: true });
    if (!parsed.success) {
      const [issue] = parsed.issues;
      return refuse(reply, 400, `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
    }
    try {
      await store.save(parsed.output);
    } catch (error) {
      logFault('Feedback was not stored', error);
      return refuse(reply.header('retry-after', 60), 503, 'Feedback cannot be stored just now.');
    }
    return reply.code(204).send();
  });

  // Not awaited: holidays are served however slow the database is.
  store.prepare().catch((error: unknown) => logFault('The database is not ready', error));
  app.addHook('onClose', () => store.close());
}
