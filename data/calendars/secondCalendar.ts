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
