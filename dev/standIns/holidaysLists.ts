import type { CivilDate } from '@/types/date.types';
import type { Holiday } from '@/types/holiday.types';

type Line = [monthAndDay: string, name: string, key: string, region?: string];

const EVERYWHERE: Line[] = [
  ['01-01', "New Year's Day", 'new-years-day'],
  ['12-25', 'Christmas Day', 'christmas-day'],
];

const BY_COUNTRY: Record<string, Line[]> = {
  GB: [['11-30', "Saint Andrew's Day", 'gb-st-andrews-day', 'GB-SCT']],
  GH: [['03-06', 'Independence Day', 'gh-independence-day']],
  NG: [
    ['06-12', 'Democracy Day', 'ng-democracy-day'],
    ['10-01', 'Independence Day', 'ng-independence-day'],
  ],
};

/** A few days with fixed dates, the same in every year, for tests that have no server. */
export const fixedList = (countryCode: string, year: number): Holiday[] =>
  [...EVERYWHERE, ...(BY_COUNTRY[countryCode] ?? [])].map(([day, name, key, region = null]) => ({
    countryCode,
    date: `${year}-${day}` as CivilDate,
    name,
    type: 'public',
    region,
    key,
  }));
