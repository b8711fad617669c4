import type { CivilDate } from '@/types/date.types';
import { COVERAGES, HOLIDAY_TYPES } from '@/types/holiday.types';

import type { HolidayYear, KeptHoliday } from './daysOff.types';

// Stored lists depend on these values.
const MOON = 1;
const ESTIMATED = 2;
const SUBSTITUTE = 4;
const WORKING = 8;

const withoutCountry = (regions: readonly string[]) => regions.map((code) => code.slice(3)).join();

/**
 * A year as one text: its coverage, then a line for each holiday. Opening the cache then reads
 * one string a year, and only the years that are shown become objects.
 */
export function packYear({ coverage, holidays }: HolidayYear): string {
  const lines = holidays.map((holiday) =>
    [
      holiday.date.slice(5),
      holiday.type[0],
      +holiday.moonDependent * MOON +
        +holiday.estimated * ESTIMATED +
        +holiday.substitute * SUBSTITUTE +
        +holiday.workingDay * WORKING,
      holiday.name,
      holiday.key,
      withoutCountry(holiday.regions),
      withoutCountry(holiday.exceptRegions),
    ].join('\t')
  );
  return [coverage, ...lines].join('\n');
}

export function unpackYear(countryCode: string, year: number, packed: string): HolidayYear {
  const [coverage, ...lines] = packed.split('\n');
  const inFull = (codes = '') =>
    codes ? codes.split(',').map((code) => `${countryCode}-${code}`) : [];
  return {
    coverage: COVERAGES.find((known) => known === coverage) ?? 'partial',
    holidays: lines.map((line): KeptHoliday => {
      const cells = line.split('\t');
      const flags = Number(cells[2]);
      return {
        countryCode,
        date: `${year}-${cells[0]}` as CivilDate,
        type: HOLIDAY_TYPES.find((type) => type[0] === cells[1]) ?? 'observance',
        moonDependent: !!(flags & MOON),
        estimated: !!(flags & ESTIMATED),
        substitute: !!(flags & SUBSTITUTE),
        workingDay: !!(flags & WORKING),
        name: cells[3] ?? '',
        key: cells[4] ?? '',
        regions: inFull(cells[5]),
        exceptRegions: inFull(cells[6]),
      };
    }),
  };
}
