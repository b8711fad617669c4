import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import { parseTsv } from '@/utils/tsv';

import { ROOT } from '../catalogue/tables';
import { entrySchema, type Entry } from './entries';

export const holidayFile = (...parts: string[]) => join(ROOT, 'data/holidays', ...parts);

function readEntries(file: string): Entry[] {
  if (!existsSync(file)) return [];
  return parseTsv(readFileSync(file, 'utf8')).map((row, i) => {
    const result = v.safeParse(entrySchema, row);
    if (result.success) return result.output;
    throw new Error(`${file}, line ${i + 2}: ${v.summarize(result.issues)}`);
  });
}

export const tableFile = (country: string) => holidayFile('generated/table', `${country}.tsv`);

/** A country's imported table, and the corrections that apply to it in order. */
export const readCountry = (country: string) => ({
  country,
  table: readEntries(tableFile(country)),
  corrections: readEntries(holidayFile('corrections', `${country}.tsv`)),
});

export type CountryEntries = ReturnType<typeof readCountry>;
