import {
  addDays,
  addMonths,
  daysBetween,
  FIRST_DATE,
  LAST_DATE,
  monthOf,
  yearOf,
} from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';

export const SPAN_UNITS = ['days', 'weeks', 'months', 'years'] as const;
export type SpanUnit = (typeof SPAN_UNITS)[number];

/** The most whole months that `from` can move towards `to` without passing it. */
function wholeMonths(from: CivilDate, to: CivilDate): number {
  const months = 12 * (yearOf(to) - yearOf(from)) + monthOf(to) - monthOf(from);
  const reached = addMonths(from, months);
  const passes = to < from ? reached < to : reached > to;
  return Math.abs(months) - (passes ? 1 : 0);
}

const wholeDays = (from: CivilDate, to: CivilDate) => Math.abs(daysBetween(from, to));

const UNITS = {
  days: { add: addDays, between: wholeDays, size: 1 },
  weeks: { add: addDays, between: wholeDays, size: 7 },
  months: { add: addMonths, between: wholeMonths, size: 1 },
  years: { add: addMonths, between: wholeMonths, size: 12 },
};

/** The date that many units later, or earlier. Past either end of the calendar, the most that fit. */
export function offsetDate(
  start: CivilDate,
  count: number,
  unit: SpanUnit
): { date: CivilDate } | { most: number } {
  const { add, between, size } = UNITS[unit];
  const most = Math.floor(between(start, count < 0 ? FIRST_DATE : LAST_DATE) / size);
  return Math.abs(count) > most ? { most } : { date: add(start, count * size) };
}

/** The distance from one date to another, earlier or later. The first date is not counted. */
export function difference(from: CivilDate, to: CivilDate) {
  const days = wholeDays(from, to);
  const months = wholeMonths(from, to);
  return {
    days,
    inWeeks: { weeks: Math.floor(days / 7), days: days % 7 },
    inMonths: {
      years: Math.floor(months / 12),
      months: months % 12,
      days: wholeDays(addMonths(from, to < from ? -months : months), to),
    },
  };
}
