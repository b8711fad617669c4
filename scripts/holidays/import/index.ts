import { copyFileSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { COUNTRY_NAMES } from '@/data/countries/names';

import { holidayFile, readCountry, tableFile } from '../files';
import { collectCountry } from './collect';
import { redundantCorrections } from './redundant';
import { tabulate } from './tabulate';
import { openVacanza } from './vacanza';

function writeNotice(folder: string, version: string) {
  for (const name of ['LICENSE', 'CONTRIBUTORS']) {
    const original = join(folder, `holidays-${version}.dist-info/licenses`, name);
    copyFileSync(original, holidayFile('generated', name));
  }
  writeFileSync(
    holidayFile('generated/README.md'),
    `\`npm run holidays\` writes this folder from [Vacanza holidays](https://github.com/vacanza/holidays)
${version}, used under the LICENSE beside this file. Make changes in ../corrections/.\n`
  );
}

/** Rewrites every country's table from the release in `folder`. */
export async function importRelease(folder: string): Promise<void> {
  if (!existsSync(join(folder, 'holidays/__init__.py'))) {
    throw new Error(`${folder} must hold the Python packages holidays, python-dateutil and six.`);
  }
  const source = await openVacanza(folder);
  writeNotice(folder, source.version);
  for (const country of Object.keys(COUNTRY_NAMES)) {
    const { lastYear } = source.describe(country);
    writeFileSync(tableFile(country), tabulate(country, collectCountry(source, country), lastYear));
    for (const line of redundantCorrections(readCountry(country))) {
      console.log(`Redundant correction: ${line}`);
    }
  }
  console.log(`Imported holidays ${source.version}.`);
}
