import { createHash } from 'node:crypto';

import { FIRST_YEAR } from '@/constants/Years';
import { fromDayNumber } from '@/core/dates/civil';
import type { Coverage, Holiday } from '@/types/holiday.types';
import { memoize } from '@/utils/memoize';

import { ALL_YEARS } from './entries';
import { readCountry } from './files';
import { keyerFor, type KeyedDay } from './keys';
import { coverageOf, holidaysIn } from './year';

export interface YearReply {
  etag: string;
  coverage: Coverage;
  /** The JSON list in pieces that years share. Whole, all the lists would take over 150 MB. */
  pieces: readonly string[];
}

const openingOf = memoize((day: number) => `{"date":"${fromDayNumber(day)}",`, Infinity);

/** The rest of each record after its date: one for each region. */
function endingsOf(countryCode: string, { traits, key }: KeyedDay): string[] {
  const { name, type, regions, except, flags } = traits;
  const inFull = (region: string) => `${countryCode}-${region}`;
  return (regions.length > 0 ? regions.map(inFull) : [null]).map((region) => {
    const record: Omit<Holiday, 'date'> = { countryCode, name, type, region, key };
    for (const flag of flags) record[flag] = true;
    if (except.length > 0) record.exceptRegions = except.map(inFull);
    return JSON.stringify(record).slice(1);
  });
}

export function bodyOf(pieces: readonly string[]): string {
  let body = '[';
  for (let i = 0; i < pieces.length; i += 2) body += `${i ? ',' : ''}${pieces[i]}${pieces[i + 1]}`;
  return `${body}]`;
}

const repliesOf = memoize((country: string): YearReply[] => {
  const entries = readCountry(country);
  const withKeys = keyerFor(country);
  const known = new Map<string, string[]>();

  return ALL_YEARS.map((year) => {
    const days = holidaysIn(entries, year);
    const pieces: string[] = [];
    for (const holiday of withKeys(days, year)) {
      const { name, type, regions, except, flags } = holiday.traits;
      const identity = [holiday.key, name, type, regions, except, flags].join('\t');
      const endings = known.get(identity) ?? endingsOf(country, holiday);
      known.set(identity, endings);
      for (const ending of endings) pieces.push(openingOf(holiday.day), ending);
    }
    const coverage = coverageOf(entries, year, days);
    const digest = createHash('sha1').update(coverage).update(bodyOf(pieces)).digest('base64url');
    // Weak, since it stands for the list whether or not it is compressed.
    return { etag: `W/"${digest}"`, coverage, pieces: [...pieces] };
  });
}, Infinity);

/** A country's table is read when it is first asked for, which keeps the start short. */
export const replyFor = (country: string, year: number) =>
  repliesOf(country)[year - FIRST_YEAR] as YearReply;
