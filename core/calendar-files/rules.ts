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
import { datesIn, weekRange } from '@/core/dates/ranges';
import { followsObservance, goesByMonth, SHORTEST_MONTH, weekdaysOf } from '@/core/repeats/series';
import type { CivilDate, Weekday } from '@/types/date.types';
import { MAX_WEEKS_APART, WEEKDAY_NTHS, type Repeat, type RepeatRule } from '@/types/repeat.types';

const DAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const BY_DAYS_APART: Record<number, Repeat> = {
  1: 'daily',
  4: 'marketDay',
  8: 'eightDays',
};

/** 30 gives 28, 29, 30. The last of them that a month has is "the 30th, or else its last day". */
const daysUpTo = (day: number) =>
  Array.from({ length: day - SHORTEST_MONTH + 1 }, (_, i) => SHORTEST_MONTH + i);

/** The RRULE that gives exactly a repeat's dates, or null where there is none. */
export function rruleFor(start: CivilDate, rule: RepeatRule): string | null {
  const day = dayOf(start);
  const { nth, weeksApart = 1 } = rule;
  const codes = weekdaysOf(start, rule).map((weekday) => DAY_CODES[weekday]);
  if (nth && goesByMonth(rule)) {
    const often = rule.repeat === 'monthly' ? 'MONTHLY' : `YEARLY;BYMONTH=${monthOf(start)}`;
    return `FREQ=${often};BYDAY=${nth === 'last' ? -1 : nth}${codes[0]}`;
  }
  switch (rule.repeat) {
    case 'daily':
      return 'FREQ=DAILY';
    case 'marketDay':
      return 'FREQ=DAILY;INTERVAL=4';
    case 'eightDays':
      return 'FREQ=DAILY;INTERVAL=8';
    case 'weekly':
      if (weeksApart === 1) return `FREQ=WEEKLY;BYDAY=${codes}`;
      return `FREQ=WEEKLY;INTERVAL=${weeksApart};BYDAY=${codes};WKST=${DAY_CODES[weekdayOf(start)]}`;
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

export interface Pattern extends Pick<RepeatRule, 'repeat' | 'weeksApart' | 'nth'> {
  weekdays: Weekday[];
  /** What the repeat counts from. For "the last day", a month that has the full day. */
  anchor: CivilDate;
  /** The RRULE passes over months that lack the day, where Emume takes their last. */
  skipsShortMonths?: boolean;
}

type Recur = InstanceType<typeof ICAL.Recur>;

function weekly(weeks: number, weekdays: Weekday[], anchor: CivilDate): Pattern | null {
  if (!Number.isInteger(weeks) || weeks > MAX_WEEKS_APART) return null;
  return { repeat: 'weekly', weekdays, weeksApart: weeks > 1 ? weeks : undefined, anchor };
}

function byDays({ freq, interval, parts, wkst }: Recur, start: CivilDate): Pattern | null {
  const { BYDAY: codes, ...others } = parts;
  if (Object.keys(others).length > 0) return null;
  if (!codes) {
    const days = freq === 'WEEKLY' ? 7 * interval : interval;
    const repeat = BY_DAYS_APART[days];
    return repeat
      ? { repeat, weekdays: [], anchor: start }
      : weekly(days / 7, [weekdayOf(start)], start);
  }
  if (!codes.every((code) => DAY_CODES.includes(code))) return null;
  const weekdays = codes.map((code) => DAY_CODES.indexOf(code) as Weekday).sort();
  if (interval === 1) return weekly(1, weekdays, start);
  // The file's weeks begin on WKST, which ical.js counts from 1. Ours begin on the anchor.
  const week = datesIn(weekRange(start, (wkst - 1) as Weekday));
  const anchor = week.find((date) => weekdays.includes(weekdayOf(date)));
  return anchor && freq === 'WEEKLY' ? weekly(interval, weekdays, anchor) : null;
}

/** Google and Apple write the second Tuesday as BYDAY=2TU, and Outlook as BYDAY=TU;BYSETPOS=2. */
function weekdayOfMonth({ BYDAY: codes, BYSETPOS: places = [] }: Recur['parts']) {
  const [, place, code = ''] = /^([+-]?\d)([A-Z]{2})$/.exec(`${places}${codes}`) ?? [];
  const nth = WEEKDAY_NTHS.find((one) => (one === 'last' ? -1 : one) === Number(place));
  return nth && { nth, weekdays: [DAY_CODES.indexOf(code) as Weekday] };
}

const monthLength = (date: CivilDate) => daysInMonth(yearOf(date), monthOf(date));

function byMonths({ freq, interval, parts }: Recur, start: CivilDate): Pattern | null {
  const { BYMONTH: months, BYMONTHDAY: days, BYDAY: codes, BYSETPOS: place, ...others } = parts;
  const step = freq === 'YEARLY' ? 12 * interval : interval;
  if (Object.keys(others).length > 0 || (step !== 1 && step !== 12)) return null;
  if (
    months
      ? step === 1 || `${months}` !== `${monthOf(start)}`
      : (days ?? codes) && freq === 'YEARLY'
  ) {
    return null;
  }
  const repeat = step === 1 ? 'monthly' : 'yearly';
  if (codes) {
    const weekday = !days && weekdayOfMonth(parts);
    return weekday ? { repeat, anchor: start, ...weekday } : null;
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
    repeat,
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
