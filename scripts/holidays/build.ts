// `npm run holidays [-- FOLDER | --check]`: see docs/holidays.md.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '@/server/runCommand';

import { compile } from './compile';
import { importRelease } from './import';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { check: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals[0]) await importRelease(resolve(positionals[0]));

  const stale = [...compile()].filter(
    ([file, text]) => !existsSync(file) || readFileSync(file, 'utf8') !== text
  );
  if (values.check && stale.length > 0) {
    const names = stale.map(([file]) => basename(file)).join(' ');
    throw new Error(`Run \`npm run holidays\`. Out of date: ${names}`);
  }
  for (const [file, text] of stale) writeFileSync(file, text);
  console.log(`Holidays are compiled. Files changed: ${stale.length}.`);
});
