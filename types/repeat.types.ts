import type { CivilDate, MarketDay, Weekday } from './date.types';

export const REPEATS = [
  'none',
  'daily',
  'weekly',
  'monthly',
  'yearly',
  'marketDay',
  'eightDays',
  'nthMarketDay',
] as const;
export type Repeat = (typeof REPEATS)[number];

/** Every month has seven of each market day, and some have an eighth. */
export const MARKET_NTHS = [1, 2, 3, 4, 5, 6, 7, 8, 'last'] as const;
export type MarketNth = (typeof MARKET_NTHS)[number];

/** Every month has four of each weekday, and some have a fifth. */
export const WEEKDAY_NTHS: readonly MarketNth[] = [1, 2, 3, 4, 5, 'last'];

export const MAX_WEEKS_APART = 52;

/** How a series goes on from its first date. Each repeat reads only the fields that it needs. */
export interface RepeatRule {
  repeat: Repeat;
  /** Without any, the first date's own. */
  weekdays?: readonly Weekday[];
  /** For a weekly repeat that leaves weeks out. Its first week begins on the first date. */
  weeksApart?: number;
  /** Without one, the first date's own. */
  marketDay?: MarketDay | null;
  /** Which of a month's market days. For a monthly or yearly repeat, which `weekdays[0]`. */
  nth?: MarketNth | null;
  /** A yearly repeat follows this observance. */
  observanceId?: string | null;
  /** The last date that may be used. */
  until?: CivilDate | null;
  skipped?: readonly CivilDate[];
}
