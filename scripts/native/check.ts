import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { testOnJvm } from './jvm';
import { syntaxFaults } from './syntax';

const files = ['modules', 'config', 'widgets']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name))
  )
  .filter((path) => /\.(kt|swift)$/.test(path) && !path.includes('/build/'))
  .map((path) => ({ path, source: readFileSync(path, 'utf8') }));

try {
  const faults = files.flatMap(({ path, source }) => syntaxFaults(path, source));
  if (faults.length > 0) throw new Error(faults.join('\n'));
  console.log(`${files.length} Kotlin and Swift files parse.`);
  testOnJvm(files.filter(({ path }) => path.endsWith('.kt')));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
