import { toDayNumber } from '@/core/dates/civil';
import { type Month, monthAt } from '@/core/feasts/monthTable';
import type { CivilDate } from '@/types/date.types';
import type { SecondCalendar } from '@/types/observance.types';

import { chinese } from './generated/eastAsian';
import { hebrew } from './generated/hebrew';
import { hijri } from './generated/hijri';

const TABLES = { hijri, hebrew, chinese };
const ADAR_I = 13;
const ADAR_II = 14;
const HALF_MONTH = 14;

interface SecondDate {
  /** A Chinese year has the number of the Gregorian year in which it began. */
  year: number;
  /** Hebrew months run from Tishrei, 1, to Elul, 12. A leap year has 13 and 14 in place of 6. */
  month: number;
  /** A Chinese leap month, which repeats the number before it. */
  leap: boolean;
  day: number;
}

function hebrewNumber(month: Month): number {
  if (month.leap) return ADAR_I;
  return monthAt(hebrew, month.start - 1)?.leap ? ADAR_II : month.number;
}

/** A Hijri date where months begin `lagOf` days after the table has them, as the moon was seen. */
export function sightedHijriDate(date: CivilDate, lagOf: (month: Month) => number): SecondDate {
  const dayNumber = toDayNumber(date);
  for (const near of [dayNumber + HALF_MONTH, dayNumber, dayNumber - HALF_MONTH]) {
    const month = monthAt(hijri, near);
    const day = month ? dayNumber - month.start - lagOf(month) + 1 : 0;
    if (month && day > 0) {
      // A month whose end was moved, and not its start, could run to a 31st day.
      return { year: month.year, month: month.number, leap: false, day: Math.min(day, 30) };
    }
  }
  return secondDate('hijri', date);
}

/** The date in daylight: Hijri and Hebrew days begin on the evening before. */
export function secondDate(calendar: SecondCalendar, date: CivilDate): SecondDate {
  const dayNumber = toDayNumber(date);
  const month = monthAt(TABLES[calendar], dayNumber);
  if (!month) throw new Error(`${date} is outside the ${calendar} table`);
  const { year, number, leap, start } = month;
  const day = dayNumber - start + 1;
  return calendar === 'hebrew'
    ? { year, month: hebrewNumber(month), leap: false, day }
    : { year, month: number, leap, day };
}
