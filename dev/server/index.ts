import cors from '@fastify/cors';

import { buildApp } from '@/server/app';
import { openPostgresStore } from '@/server/feedback/postgres';
import { runCommand } from '@/server/runCommand';
import { serve } from '@/server/serve';
import { readSettings } from '@/server/settings';
import { COVERAGE_HEADER } from '@/types/holiday.types';

import { createMemoryStore } from './memoryStore';

const LOCAL_PAGE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

runCommand(async () => {
  const settings = readSettings(process.env);
  const store = settings.DATABASE_URL
    ? openPostgresStore(settings.DATABASE_URL)
    : createMemoryStore((message) => console.log('Feedback:', message));
  const app = buildApp(settings, store);
  app.register(cors, { origin: LOCAL_PAGE, exposedHeaders: [COVERAGE_HEADER, 'etag'] });
  // The holiday route writes to the raw response.
  app.addHook('preHandler', async (_, reply) => {
    for (const [name, value] of Object.entries(reply.getHeaders())) {
      reply.raw.setHeader(name, String(value));
    }
  });
  await serve(app, settings);
});
