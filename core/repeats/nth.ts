import type { MarketNth } from '@/types/repeat.types';

/** The day of the month for the nth of a day that comes every `step` days. Null if there is none. */
export function nthInMonth(nth: MarketNth, first: number, step: number, monthLength: number) {
  const count = 1 + Math.floor((monthLength - first) / step);
  const place = nth === 'last' ? count : nth;
  return place > count ? null : first + (place - 1) * step;
}
