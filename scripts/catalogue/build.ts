import { readContents } from './contents';
import { writeOutput } from './output';
import { readFiles, ROOT } from './tables';

const contents = readContents(readFiles(ROOT));
writeOutput(ROOT, contents);

if (contents.faults.length > 0) {
  console.error(contents.faults.join('\n'));
  console.error(`Faults: ${contents.faults.length}. Those rows were left out.`);
  process.exitCode = 1;
}
console.log(`Compiled ${contents.rows.length} observances.`);
