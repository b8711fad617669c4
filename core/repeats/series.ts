import { DAY_MS } from '@/constants/Durations';
import { LAST_YEAR } from '@/constants/Years';
import {
  dayNumberOf,
  dayOf,
  daysInMonth,
  fromDayNumber,
  LAST_DATE,
  monthOf,
  toDayNumber,
  weekdayOf,
  weekdayOfDayNumber,
} from '@/core/dates/civil';
import type { MarketCycle } from '@/core/market-days/cycle';
import { nthMarketDay } from '@/core/market-days/nth';
import { SIGHTING_DAYS } from '@/core/observances/codes';
import type { CivilDate } from '@/types/date.types';
import type { Repeat, RepeatRule } from '@/types/repeat.types';
import { mod } from '@/utils/numbers';

import { nthInMonth } from './nth';

/** What repeats need to know beyond the Gregorian calendar. */
export interface Almanac {
  market: MarketCycle;
  hasObservance(id: string): boolean;
  /** An observance's first date on or after `from`, as this user keeps it. */
  observanceFrom(id: string, from: CivilDate): CivilDate | null;
}

/** Gives the first day of a series on or after a day, as day numbers. Infinity once it is over. */
export type Series = (from: number) => number;

const LAST_DAY = toDayNumber(LAST_DATE);
export const SHORTEST_MONTH = 28;

export const followsObservance = (rule: RepeatRule) =>
  rule.repeat === 'yearly' && !!rule.observanceId;

/** Whether a repeat can fall on a weekday of the month, such as the first Sunday. */
export const goesByMonth = (rule: RepeatRule) =>
  rule.repeat === 'monthly' || (rule.repeat === 'yearly' && !followsObservance(rule));

export const weekdaysOf = (start: CivilDate, { weekdays }: RepeatRule) =>
  weekdays?.length ? weekdays : [weekdayOf(start)];

type Pattern = (start: CivilDate, rule: RepeatRule, almanac: Almanac) => Series;

const fromMarketDay =
  (step: number): Pattern =>
  (start, { marketDay }, { market }) => {
    const first = toDayNumber(start) + (marketDay ? market.daysUntil(start, marketDay) : 0);
    return (from) => from + mod(first - from, step);
  };

/** `dayIn` gives a month's day, or -Infinity if it has none. */
const byMonth =
  (dayIn: (year: number, month: number) => number): Series =>
  (from) => {
    const date = new Date(from * DAY_MS);
    for (let months = date.getUTCFullYear() * 12 + date.getUTCMonth(); ; months++) {
      const year = Math.floor(months / 12);
      if (year > LAST_YEAR) return Infinity;
      const day = dayIn(year, (months % 12) + 1);
      if (day >= from) return day;
    }
  };

/** The start's own day, or else the month's last; with `nth`, that weekday of the month. */
function dayInMonth(start: CivilDate, { nth, weekdays }: RepeatRule) {
  if (!nth) {
    const day = dayOf(start);
    return (year: number, month: number) =>
      dayNumberOf(year, month, Math.min(day, daysInMonth(year, month)));
  }
  const weekday = weekdays?.[0] ?? weekdayOf(start);
  return (year: number, month: number) => {
    const eve = dayNumberOf(year, month, 0);
    const first = 1 + mod(weekday - weekdayOfDayNumber(eve + 1), 7);
    return eve + (nthInMonth(nth, first, 7, daysInMonth(year, month)) ?? -Infinity);
  };
}

const dayNumberOr = (date: CivilDate | null, absent: number) => (date ? toDayNumber(date) : absent);

const PATTERNS: Record<Repeat, Pattern> = {
  none(start) {
    const only = toDayNumber(start);
    return (from) => (from > only ? Infinity : only);
  },
  daily: () => (from) => from,
  weekly(start, rule) {
    const chosen = weekdaysOf(start, rule);
    const [first, round] = [toDayNumber(start), 7 * (rule.weeksApart ?? 1)];
    return (from) => {
      for (let day = from; ; day++) {
        if (mod(day - first, round) >= 7) day += mod(first - day, round);
        if (chosen.includes(weekdayOfDayNumber(day))) return day;
      }
    };
  },
  monthly: (start, rule) => byMonth(dayInMonth(start, rule)),
  yearly(start, rule, { hasObservance, observanceFrom }) {
    const { observanceId } = rule;
    // If a later catalogue drops the observance, its reminder keeps ringing on the date it began.
    if (observanceId && hasObservance(observanceId)) {
      return (from) => dayNumberOr(observanceFrom(observanceId, fromDayNumber(from)), Infinity);
    }
    const [own, dayIn] = [monthOf(start), dayInMonth(start, rule)];
    return byMonth((year, month) => (month === own ? dayIn(year, month) : -Infinity));
  },
  marketDay: fromMarketDay(4),
  eightDays: fromMarketDay(8),
  nthMarketDay(start, { marketDay, nth }, { market }) {
    const day = marketDay ?? market.on(start);
    return byMonth((year, month) =>
      dayNumberOr(nthMarketDay(market, year, month, day, nth ?? 1), -Infinity)
    );
  },
};

/**
 * The one repeat engine. Every date is worked out from `start`, never from the date before it, so
 * the 31st comes back after February and a series begun decades ago costs no more than a new one.
 */
export function seriesOf(start: CivilDate, rule: RepeatRule, almanac: Almanac): Series {
  const pattern = PATTERNS[rule.repeat](start, rule, almanac);
  // A sighting can move a feast off the date that the user saw when they began or skipped it.
  const drift = followsObservance(rule) ? 2 * SIGHTING_DAYS : 0;
  const first = toDayNumber(start) - drift;
  const last = rule.until ? toDayNumber(rule.until) : LAST_DAY;
  const skipped = rule.skipped?.map(toDayNumber) ?? [];
  const isSkipped = (day: number) => skipped.some((skip) => Math.abs(skip - day) <= drift);

  return (from) => {
    if (from > last) return Infinity;
    let day = pattern(Math.max(from, first));
    while (skipped.length > 0 && isSkipped(day)) day = pattern(day + 1);
    return day > last ? Infinity : day;
  };
}

/** 1 or 7, if from this day on a series has no start, skip or end to break its daily or weekly round. */
export function steadyDays(start: CivilDate, rule: RepeatRule, almanac: Almanac, from: number) {
  const { repeat, weeksApart = 1, until, skipped = [] } = rule;
  if (until || (repeat !== 'daily' && (repeat !== 'weekly' || weeksApart > 1))) return null;
  const first = fromDayNumber(PATTERNS[repeat](start, rule, almanac)(from));
  if (first < start || skipped.some((date) => date >= first)) return null;
  return repeat === 'daily' ? 1 : 7;
}

export function firstDateFrom(series: Series, from: CivilDate): CivilDate | null {
  const day = series(toDayNumber(from));
  return day === Infinity ? null : fromDayNumber(day);
}
