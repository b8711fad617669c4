import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addMonthsTo } from 'date-fns/addMonths';

import { DAY_MS } from '@/constants/Durations';
import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import type { CivilDate, Weekday } from '@/types/date.types';
import { memoize } from '@/utils/memoize';
import { mod, pad2 } from '@/utils/numbers';

/** The parts must name a real date; `parseCivil` is for input that might not. Months start at 1. */
export function civil(year: number, month: number, day: number): CivilDate {
  return `${year}-${pad2(month)}-${pad2(day)}` as CivilDate;
}

export const FIRST_DATE = civil(FIRST_YEAR, 1, 1);
export const LAST_DATE = civil(LAST_YEAR, 12, 31);

export const yearOf = (date: CivilDate) => +date.slice(0, 4);
export const monthOf = (date: CivilDate) => +date.slice(5, 7);
export const dayOf = (date: CivilDate) => +date.slice(8, 10);

/** Days since 1970-01-01. Hot loops count in these and convert at their edges. */
export const dayNumberOf = (year: number, month: number, day: number) =>
  Date.UTC(year, month - 1, day) / DAY_MS;

export const toDayNumber = (date: CivilDate) =>
  dayNumberOf(yearOf(date), monthOf(date), dayOf(date));

const DATES_KEPT = 4000;

export const fromDayNumber = memoize(
  (days: number) => fromUtc(new Date(days * DAY_MS)),
  DATES_KEPT
);

/** A date that date-fns reads in UTC, so that the device's zone cannot shift or skip it. */
export const toUtc = (date: CivilDate): Date => new UTCDateMini(toDayNumber(date) * DAY_MS);

function fromUtc(date: Date): CivilDate {
  return civil(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Null unless the text is a real date written `YYYY-MM-DD`, from the year 1000 on. */
export function parseCivil(text: string): CivilDate | null {
  if (!/^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return null;
  const date = text as CivilDate;
  return dayOf(date) <= daysInMonth(yearOf(date), monthOf(date)) ? date : null;
}

export const isCovered = (date: CivilDate) => date >= FIRST_DATE && date <= LAST_DATE;

export function clampToCovered(date: CivilDate): CivilDate {
  if (date < FIRST_DATE) return FIRST_DATE;
  return date > LAST_DATE ? LAST_DATE : date;
}

export const addDays = (date: CivilDate, days: number) => fromDayNumber(toDayNumber(date) + days);

/** A day that the new month lacks falls back to that month's last. */
export const addMonths = (date: CivilDate, months: number) =>
  fromUtc(addMonthsTo(toUtc(date), months));

/** Negative when `to` is the earlier date. */
export const daysBetween = (from: CivilDate, to: CivilDate) => toDayNumber(to) - toDayNumber(from);

export const weekdayOfDayNumber = (days: number) => mod(days + 4, 7) as Weekday;
export const weekdayOf = (date: CivilDate) => weekdayOfDayNumber(toDayNumber(date));

export function daysInMonth(year: number, month: number): number {
  return dayNumberOf(year, month + 1, 1) - dayNumberOf(year, month, 1);
}

export const isLeapYear = (year: number) => daysInMonth(year, 2) === 29;
