// Runs before `npm test`: the server's tests create and drop a database of their own.
import { runCommand } from '@/server/runCommand';
import { readSettings, requireDatabaseUrl } from '@/server/settings';

runCommand(async () => requireDatabaseUrl(readSettings(process.env)));
