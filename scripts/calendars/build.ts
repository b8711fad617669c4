import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { named } from '@/core/feasts/syntax';

import { hebrewTables, solarTables } from './arithmetic';
import { bahaiTables } from './bahai';
import { burmeseTables } from './burmese';
import { eastAsianTables } from './eastAsian';
import { hijriTables } from './hijri';
import { indianTables } from './indian';
import { matarikiTables } from './matariki';
import { skyTables } from './sky';
import { thaiTables } from './thai';
import { tibetanTables } from './tibetan';

const FOLDER = path.join(__dirname, '../../data/calendars/generated');

/** By file, what makes its exports. */
const FILES: Record<string, () => object> = {
  bahai: bahaiTables,
  eastAsian: eastAsianTables,
  hebrew: hebrewTables,
  hijri: hijriTables,
  indian: indianTables,
  matariki: matarikiTables,
  sky: skyTables,
  solar: solarTables,
  theravada: () => ({ ...thaiTables(), ...burmeseTables() }),
  tibetan: tibetanTables,
};

/** Ten values to a line, so that a changed year is a small diff. */
const literal = (value: unknown) => JSON.stringify(value).replace(/(?:[^,]*,){10}/g, '$&\n');

function write(name: string) {
  const tables = Object.entries(named(FILES, name, 'table')());
  const text = [
    '// Written by `npm run calendars`. Do not edit.\n',
    ...tables.map(([key, value]) => `export const ${key} =\n${literal(value)};\n`),
  ].join('\n');
  writeFileSync(path.join(FOLDER, `${name}.ts`), text);
  console.log(`${name}.ts: ${Math.ceil(text.length / 1000)} kB`);
}

const asked = process.argv.slice(2);
mkdirSync(FOLDER, { recursive: true });
for (const name of asked.length > 0 ? asked : Object.keys(FILES)) write(name);
