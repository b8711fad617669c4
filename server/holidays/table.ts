import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FIRST_YEAR } from '@/constants/Years';
import type { Coverage, Holiday } from '@/types/holiday.types';
import { memoize } from '@/utils/memoize';
import { pad2 } from '@/utils/numbers';

/** A country's file as `npm run holidays` compiles it. */
export interface ServedCountry {
  /** No regions means the whole country. */
  holidays: (Omit<Holiday, 'countryCode' | 'date' | 'region'> & { regions?: string[] })[];
  /**
   * Years that are alike share an entry, and years without records have none. A day is a place in
   * `holidays`, a month and a day: 31001 is the holiday at place 3, on 1 October.
   */
  lists: { years: number[]; coverage: Coverage; days: number[] }[];
}

export const PLACE_VALUE = 10_000;

export const servedFile = (country: string) =>
  join(__dirname, '../../data/holidays/generated/served', `${country}.json`);

const NO_RECORDS = { coverage: 'none', days: [] } as const;

const MONTH_DAYS = Array.from(
  { length: 1232 },
  (_, number) => `-${pad2(Math.floor(number / 100))}-${pad2(number % 100)}"}`
);

/** One character past ASCII would double the size of every string that it is joined to. */
const ascii = (json: string) =>
  Buffer.from(
    json.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`)
  ).toString('ascii');

/** Whole, the lists would take 100 MB, so each reply is joined from JSON that years share. */
export const tableOf = memoize((countryCode: string) => {
  const text = readFileSync(servedFile(countryCode), 'utf8');
  const { holidays, lists }: ServedCountry = JSON.parse(text);
  const byYear: ServedCountry['lists'] = [];
  for (const list of lists) for (const year of list.years) byYear[year - FIRST_YEAR] = list;
  // The date comes last, so that a record is two pieces.
  const openings = holidays.map(({ name, type, regions = [null], ...rest }) =>
    regions.map((region) =>
      ascii(
        `,${JSON.stringify({ countryCode, name, type, region, ...rest, date: '' }).slice(0, -2)}`
      )
    )
  );
  const listOf = (year: number) => byYear[year - FIRST_YEAR] ?? NO_RECORDS;

  return {
    version: createHash('sha1').update(text).digest('base64url').slice(0, 12),
    coverage: (year: number): Coverage => listOf(year).coverage,
    /** Always ASCII. */
    json(year: number): string {
      const digits = String(year);
      let list = '[';
      for (const day of listOf(year).days) {
        const date = digits + MONTH_DAYS[day % PLACE_VALUE];
        for (const opening of openings[Math.floor(day / PLACE_VALUE)] ?? []) {
          list = list + (list.length > 1 ? opening : opening.slice(1)) + date;
        }
      }
      return `${list}]`;
    },
  };
}, Infinity);
