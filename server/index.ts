import { buildApp } from './app';
import { openPostgresStore } from './feedback/postgres';
import { runCommand } from './runCommand';
import { serve } from './serve';
import { readSettings, requireDatabaseUrl } from './settings';

runCommand(async () => {
  const settings = readSettings(process.env);
  await serve(buildApp(settings, openPostgresStore(requireDatabaseUrl(settings))), settings);
});
