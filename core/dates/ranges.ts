import type { CivilDate, DateRange, Weekday } from '@/types/date.types';
import { mod } from '@/utils/numbers';

import {
  addDays,
  civil,
  daysBetween,
  daysInMonth,
  fromDayNumber,
  monthOf,
  toDayNumber,
  weekdayOf,
  yearOf,
} from './civil';

export const includes = (range: DateRange, date: CivilDate) =>
  date >= range.from && date <= range.to;

export function datesIn({ from, to }: DateRange): CivilDate[] {
  const first = toDayNumber(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, i) => fromDayNumber(first + i));
}

export function weekdaysFrom(weekStart: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, i) => mod(weekStart + i, 7) as Weekday);
}

export function weekRange(date: CivilDate, weekStart: Weekday): DateRange {
  const from = addDays(date, -mod(weekdayOf(date) - weekStart, 7));
  return { from, to: addDays(from, 6) };
}

export function monthRange(date: CivilDate): DateRange {
  const [year, month] = [yearOf(date), monthOf(date)];
  return { from: civil(year, month, 1), to: civil(year, month, daysInMonth(year, month)) };
}

export function yearRange(year: number): DateRange {
  return { from: civil(year, 1, 1), to: civil(year, 12, 31) };
}

/** The whole weeks that cover a date's month. */
export function weeksOfMonth(date: CivilDate, weekStart: Weekday): CivilDate[][] {
  const { from, to } = monthRange(date);
  const days = datesIn({ from: weekRange(from, weekStart).from, to: weekRange(to, weekStart).to });
  return Array.from({ length: days.length / 7 }, (_, i) => days.slice(i * 7, i * 7 + 7));
}

export const monthsOf = (year: number): DateRange[] =>
  Array.from({ length: 12 }, (_, i) => monthRange(civil(year, i + 1, 1)));
