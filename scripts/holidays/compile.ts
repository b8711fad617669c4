import { dayOf, fromDayNumber, monthOf } from '@/core/dates/civil';
import { COUNTRY_NAMES } from '@/data/countries/names';
import { PLACE_VALUE, servedFile, type ServedCountry } from '@/server/holidays/table';
import { formatTsv } from '@/utils/tsv';

import { ALL_YEARS } from './entries';
import { holidayFile, readCountry, type CountryEntries } from './files';
import { catalogueJoiner } from './join';
import { KEY_COLUMNS, keyerFor, type Join, type KeyedDay } from './keys';
import { coverageOf, holidaysIn } from './year';

function recordOf(country: string, { traits, key }: KeyedDay): string {
  const { name, type, regions, except, flags } = traits;
  const inFull = (region: string) => `${country}-${region}`;
  const record: ServedCountry['holidays'][number] = { name, type, key };
  for (const flag of flags) record[flag] = true;
  if (regions.length > 0) record.regions = regions.map(inFull);
  if (except.length > 0) record.exceptRegions = except.map(inFull);
  return JSON.stringify(record);
}

function servedText(entries: CountryEntries, joins: readonly Join[]): string {
  const withKeys = keyerFor(entries.country, joins);
  const places = new Map<string, number>();
  const lists = new Map<string, ServedCountry['lists'][number]>();
  for (const year of ALL_YEARS) {
    const days = withKeys(holidaysIn(entries, year), year).map((holiday) => {
      const record = recordOf(entries.country, holiday);
      const place = places.get(record) ?? places.size;
      places.set(record, place);
      const date = fromDayNumber(holiday.day);
      return place * PLACE_VALUE + monthOf(date) * 100 + dayOf(date);
    });
    if (days.length === 0) continue;
    const coverage = coverageOf(entries, year);
    const identity = `${coverage} ${days}`;
    const years = [...(lists.get(identity)?.years ?? []), year];
    lists.set(identity, { years, coverage, days: [...new Set(days)] });
  }
  // One item a line, so that a correction shows as a few changed lines.
  const holidays = [...places.keys()].join(',\n');
  const years = [...lists.values()].map((list) => JSON.stringify(list)).join(',\n');
  return `{"holidays":[\n${holidays}\n],"lists":[\n${years}\n]}\n`;
}

/** By path, the files that follow from the imported tables, the corrections and the catalogue. */
export function compile(): Map<string, string> {
  const joinsOf = catalogueJoiner();
  const files = new Map<string, string>();
  const allJoins = Object.keys(COUNTRY_NAMES).flatMap((country) => {
    const entries = readCountry(country);
    const joins = joinsOf(entries);
    files.set(servedFile(country), servedText(entries, joins));
    return joins;
  });
  return files.set(holidayFile('generated/keys.tsv'), formatTsv(KEY_COLUMNS, allJoins));
}
