import { BadiDate, type InputDate } from 'badidate';

import { dayNumberOf } from '@/core/dates/civil';

import { monthsFromStarts, tableOf } from './encode';
import { integers, TABLE_YEARS } from './years';

const YEARS = TABLE_YEARS.map((year) => year - 1843);
/** badidate's numbers for the days between months 18 and 19, and for the holy day. */
const AYYAM_I_HA = 20;
const BIRTH_OF_THE_BAB = 8;
const MONTHS = [...integers(1, 18), AYYAM_I_HA, 19];

function gregorianDay(date: InputDate): number {
  const { year, month, day } = new BadiDate(date).gregorianDate;
  return dayNumberOf(year, month, day);
}

const startOf = (year: number, month: number) => gregorianDay({ year, month, day: 1 });

export const bahaiTables = () => ({
  badi: tableOf(YEARS, (year) =>
    monthsFromStarts(
      [...MONTHS.map((month) => startOf(year, month)), startOf(year + 1, 1)],
      MONTHS.indexOf(AYYAM_I_HA)
    )
  ),
  ayyamIHa: YEARS.map((year) => startOf(year, AYYAM_I_HA)),
  birthOfTheBab: YEARS.map((year) => gregorianDay({ year, holyDayNumber: BIRTH_OF_THE_BAB })),
});
