import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LIBRARIES } from '@/data/licences/generated/works';

const UNSHIPPED = /^\/(dev|e2e|test-utils|server|scripts|data\/holidays)\/|\/__tests__\//;
const TABLE_MAKERS =
  /\/node_modules\/(tyme4ts|astronomy-engine|badidate|@hnw|@tabby_ai|@internationalized)\//;
const PACKAGE = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

function uncredited(sources: string[]): string[] {
  const packages = new Set(sources.flatMap((path) => PACKAGE.exec(path)?.[1] ?? []));
  for (const { name } of LIBRARIES) packages.delete(name);
  return [...packages];
}

/** Reads the source maps that `expo export --source-maps` wrote, and names what must not ship. */
function faultsOf(folder: string, platform: string): string[] {
  const bundles = join(folder, '_expo/static/js', platform);
  const sources = readdirSync(bundles)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(bundles, name), 'utf8')) as { sources: string[] }).sources
    );
  if (!sources.includes('/services/services.device.ts'))
    return [`${platform} lacks the real services`];
  console.log(`${platform}: ${sources.length} modules`);
  return [
    ...sources.filter((path) => UNSHIPPED.test(path) || TABLE_MAKERS.test(path)),
    ...uncredited(sources).map((name) => `${name}, which the licence list lacks`),
  ].map((what) => `${platform} holds ${what}`);
}

const faults = ['android', 'ios'].flatMap((platform) =>
  faultsOf(process.argv[2] ?? 'dist', platform)
);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
