import { toDayNumber, weekdayOfDayNumber } from '@/core/dates/civil';
import type { WorkCalendar } from '@/core/days-off/daysOff.types';
import { MARKET_DAYS, type DateRange, type MarketDay, type Weekday } from '@/types/date.types';

import type { MarketCycle } from './cycle';

export interface Wishes extends DateRange {
  weekdays: readonly Weekday[];
  marketDays: readonly MarketDay[];
}

/** Weekday and market day come round together after this many days. */
const ROUND = 7 * MARKET_DAYS.length;

/** The day numbers that fit, in order. The public holidays of `avoiding` are left out. */
export function fittingDays(
  cycle: MarketCycle,
  { from, to, weekdays, marketDays }: Wishes,
  avoiding: WorkCalendar | null
): number[] {
  const [first, last] = [toDayNumber(from), toDayNumber(to)];
  const markets = marketDays.map((day) => cycle.daysUntil(from, day));
  const steps = Array.from({ length: ROUND }, (_, step) => step).filter(
    (step) =>
      markets.includes(step % MARKET_DAYS.length) &&
      weekdays.includes(weekdayOfDayNumber(first + step))
  );

  const days: number[] = [];
  for (let start = first; start <= last; start += ROUND) {
    for (const step of steps) {
      const day = start + step;
      if (day <= last && avoiding?.at(day).reason !== 'holiday') days.push(day);
    }
  }
  return days;
}
