import { civil, daysInMonth } from '@/core/dates/civil';
import { nthInMonth } from '@/core/repeats/nth';
import { MARKET_DAYS, type CivilDate, type MarketDay } from '@/types/date.types';
import type { MarketNth } from '@/types/repeat.types';

import type { MarketCycle } from './cycle';

/** "The second Orie of March". Null where the month has no eighth. */
export function nthMarketDay(
  cycle: MarketCycle,
  year: number,
  month: number,
  day: MarketDay,
  nth: MarketNth
): CivilDate | null {
  const first = 1 + cycle.daysUntil(civil(year, month, 1), day);
  const found = nthInMonth(nth, first, MARKET_DAYS.length, daysInMonth(year, month));
  return found === null ? null : civil(year, month, found);
}
