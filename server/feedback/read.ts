// `npm run feedback [-- --days 30]` prints messages as JSON lines, oldest first.
import { parseArgs } from 'node:util';

import { runCommand } from '../runCommand';
import { readSettings, requireDatabaseUrl } from '../settings';
import { openPool } from './postgres';

// JSON escapes the first 32 control characters; a terminal obeys these others too.
const escapeControls = (json: string) =>
  json.replace(/\p{Cc}/gu, (control) => `\\u00${control.charCodeAt(0).toString(16)}`);

runCommand(async () => {
  const { days } = parseArgs({ options: { days: { type: 'string', default: '30' } } }).values;
  if (!/^\d{1,5}$/.test(days)) throw new Error('--days takes a whole number, such as 30');
  const pool = openPool(requireDatabaseUrl(readSettings(process.env)));
  const { rows } = await pool.query(
    `SELECT id, received_at AS "receivedAt", created_at AS "createdAt", text FROM feedback
     WHERE received_at > now() - make_interval(days => $1) ORDER BY received_at`,
    [days]
  );
  for (const row of rows) console.log(escapeControls(JSON.stringify(row)));
  await pool.end();
});
