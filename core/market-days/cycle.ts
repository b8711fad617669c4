import { toDayNumber } from '@/core/dates/civil';
import { MARKET_DAYS, type CivilDate, type MarketDay } from '@/types/date.types';
import { mod } from '@/utils/numbers';

export interface MarketCycle {
  on(date: CivilDate): MarketDay;
  /** From 0, when the date is itself that market day, to 3. */
  daysUntil(date: CivilDate, day: MarketDay): number;
}

/** The four-day Igbo week, counted in civil dates from a date known to be Eke. */
export function marketCycleFrom(eke: CivilDate): MarketCycle {
  const anchor = toDayNumber(eke);
  const position = (date: CivilDate) => mod(toDayNumber(date) - anchor, 4) as 0 | 1 | 2 | 3;
  return {
    on: (date) => MARKET_DAYS[position(date)],
    daysUntil: (date, day) => mod(MARKET_DAYS.indexOf(day) - position(date), 4),
  };
}
