import { parseArgs } from 'node:util';

import { readContents } from './contents';
import { filingFaults } from './filing';
import { outputFaults } from './output';
import { readFiles, ROOT } from './tables';

// `--rows` is for checking an edit before it is compiled.
const { values } = parseArgs({ options: { rows: { type: 'boolean' } } });

const contents = readContents(readFiles(ROOT));
const faults = [
  ...contents.faults,
  ...filingFaults(contents.rows),
  ...(values.rows ? [] : outputFaults(ROOT, contents)),
];

if (faults.length > 0) {
  console.error(`${faults.join('\n')}\nFaults: ${faults.length}.`);
  process.exitCode = 1;
} else {
  console.log(`Checked ${contents.rows.length} observances: no faults.`);
}
