import ICAL from 'ical.js';

import {
  addMonths,
  civil,
  dayOf,
  daysInMonth,
  monthOf,
  weekdayOf,
  yearOf,
} from '@/core/dates/civil';
import { followsObservance } from '@/core/repeats/series';
import type { CivilDate, Weekday } from '@/types/date.types';
import type { Repeat, RepeatRule } from '@/types/repeat.types';

const DAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const SHORTEST_MONTH = 28;

const BY_DAYS_APART: Record<number, Repeat> = {
  1: 'daily',
  4: 'marketDay',
  7: 'weekly',
  8: 'eightDays',
};

/** 30 gives 28, 29, 30. The last of them that a month has is "the 30th, or else its last day". */
const daysUpTo = (day: number) =>
  Array.from({ length: day - SHORTEST_MONTH + 1 }, (_, i) => SHORTEST_MONTH + i);

/** The RRULE that gives exactly a repeat's dates, or null where there is none. */
export function rruleFor(start: CivilDate, rule: RepeatRule): string | null {
  const day = dayOf(start);
  switch (rule.repeat) {
    case 'daily':
      return 'FREQ=DAILY';
    case 'marketDay':
      return 'FREQ=DAILY;INTERVAL=4';
    case 'eightDays':
      return 'FREQ=DAILY;INTERVAL=8';
    case 'weekly': {
      const weekdays = rule.weekdays?.length ? rule.weekdays : [weekdayOf(start)];
      return `FREQ=WEEKLY;BYDAY=${weekdays.map((weekday) => DAY_CODES[weekday])}`;
    }
    case 'monthly':
      if (day <= SHORTEST_MONTH) return 'FREQ=MONTHLY';
      return `FREQ=MONTHLY;BYMONTHDAY=${day === 31 ? -1 : `${daysUpTo(day)};BYSETPOS=-1`}`;
    case 'yearly':
      if (followsObservance(rule)) return null;
      return start.endsWith('02-29') ? 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'FREQ=YEARLY';
    default:
      return null;
  }
}

export interface Pattern {
  repeat: Repeat;
  weekdays: Weekday[];
  /** What the repeat counts from. For "the last day", a month that has the full day. */
  anchor: CivilDate;
  /** The RRULE passes over months that lack the day, where Emume takes their last. */
  skipsShortMonths?: boolean;
}

type Recur = InstanceType<typeof ICAL.Recur>;

function byDays({ freq, interval, parts }: Recur, anchor: CivilDate): Pattern | null {
  const { BYDAY: codes, ...others } = parts;
  if (Object.keys(others).length > 0) return null;
  if (codes) {
    const weekdays = codes.map((code) => DAY_CODES.indexOf(code)).sort();
    const fits = interval === 1 && !weekdays.includes(-1);
    return fits ? { repeat: 'weekly', weekdays: weekdays as Weekday[], anchor } : null;
  }
  const repeat = BY_DAYS_APART[freq === 'WEEKLY' ? 7 * interval : interval];
  if (!repeat) return null;
  return { repeat, weekdays: repeat === 'weekly' ? [weekdayOf(anchor)] : [], anchor };
}

const monthLength = (date: CivilDate) => daysInMonth(yearOf(date), monthOf(date));

function byMonths({ freq, interval, parts }: Recur, start: CivilDate): Pattern | null {
  const { BYMONTH: months, BYMONTHDAY: days, BYSETPOS: place, ...others } = parts;
  const step = freq === 'YEARLY' ? 12 * interval : interval;
  if (Object.keys(others).length > 0 || (step !== 1 && step !== 12)) return null;
  if (months ? step === 1 || `${months}` !== `${monthOf(start)}` : days && freq === 'YEARLY') {
    return null;
  }

  const lengthIn = (year: number) => daysInMonth(year, monthOf(start));
  const [shortest, longest] = step === 1 ? [SHORTEST_MONTH, 31] : [lengthIn(2001), lengthIn(2000)];
  const isLast = `${days}` === '-1';
  const day = isLast ? longest : Math.max(...(days ?? [dayOf(start)]));
  const fallsBack = isLast || (`${place}` === '-1' && `${days}` === `${daysUpTo(day)}`);
  if (!fallsBack && (place || (days && days.length > 1))) return null;
  if (day > longest || Math.min(day, monthLength(start)) !== dayOf(start)) return null;

  let month = start;
  while (monthLength(month) < day) month = addMonths(month, -step);
  return {
    repeat: step === 1 ? 'monthly' : 'yearly',
    weekdays: [],
    anchor: civil(yearOf(month), monthOf(month), day),
    skipsShortMonths: !fallsBack && day > shortest,
  };
}

const READERS: Record<string, typeof byDays> = {
  DAILY: byDays,
  WEEKLY: byDays,
  MONTHLY: byMonths,
  YEARLY: byMonths,
};

/** An RRULE's end, and its repeat: null if Emume has none with the same dates. */
export function readRrule(text: string, start: CivilDate) {
  const recur = ICAL.Recur.fromString(text.toUpperCase().replace(/\s/g, ''));
  // ical.js passes over RSCALE, and would read a lunar birthday as a Gregorian one.
  const isGregorian = !/RSCALE=(?!GREGORIAN)|SKIP=FORWARD/i.test(text);
  const pattern = (isGregorian && READERS[recur.freq]?.(recur, start)) || null;
  return { pattern, count: recur.count, until: recur.until?.toICALString() };
}
