import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';

export const integers = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, i) => first + i);

/** January 1900 lies in years that began in 1899, and a span from December 2100 ends in 2101. */
export const TABLE_START = FIRST_YEAR - 1;
export const TABLE_END = LAST_YEAR + 1;
export const TABLE_YEARS = integers(TABLE_START, TABLE_END);

/** Each item with the one after it. */
export const pairs = <Item>(items: readonly Item[]) =>
  items.slice(1).map((next, i) => [items[i] as Item, next] as const);

/** Cuts days into months, or months into years, dropping the part runs at either end. */
export function wholeRuns<Item>(
  items: readonly Item[],
  opensRun: (item: Item, before: Item) => boolean
): Item[][] {
  const openings = pairs(items).flatMap(([before, item], i) =>
    opensRun(item, before) ? i + 1 : []
  );
  return pairs(openings).map(([first, next]) => items.slice(first, next));
}

const JULIAN_DAY_OF_1970 = 2_440_588;

export const fromJulianDay = (julianDay: number) => julianDay - JULIAN_DAY_OF_1970;
