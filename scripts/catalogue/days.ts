import { pipeline } from 'node:stream/promises';

import { catalogue } from '@/data/observances/catalogue';

import { dayLines, readRequest } from './dayLines';

async function print() {
  await pipeline(dayLines(catalogue, readRequest(process.argv.slice(2))), process.stdout);
}

print().catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` has all that it wants.
  if (error.code === 'EPIPE') return;
  console.error(`${error.message}\nUsage: npm run -s days -- FROM TO [--match REGEX]`);
  process.exitCode = 2;
});
