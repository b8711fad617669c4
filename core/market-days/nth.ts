import { civil, daysInMonth } from '@/core/dates/civil';
import { MARKET_DAYS, type CivilDate, type MarketDay } from '@/types/date.types';
import type { MarketNth } from '@/types/repeat.types';

import type { MarketCycle } from './cycle';

const WEEK = MARKET_DAYS.length;

/** "The second Orie of March". Null where the month has no eighth. */
export function nthMarketDay(
  cycle: MarketCycle,
  year: number,
  month: number,
  day: MarketDay,
  nth: MarketNth
): CivilDate | null {
  const first = 1 + cycle.daysUntil(civil(year, month, 1), day);
  const count = 1 + Math.floor((daysInMonth(year, month) - first) / WEEK);
  const place = nth === 'last' ? count : nth;
  return place > count ? null : civil(year, month, first + (place - 1) * WEEK);
}
