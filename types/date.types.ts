/** A calendar date, `YYYY-MM-DD`. It has no time and no zone, and sorts as text. */
export type CivilDate = string & { readonly brand: 'CivilDate' };

/** A time on a wall clock, `HH:mm`. */
export type WallTime = string & { readonly brand: 'WallTime' };

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;

/** As in date-fns: Sunday is 0. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are included. */
export interface DateRange {
  from: CivilDate;
  to: CivilDate;
}

export interface WallMoment {
  date: CivilDate;
  time: WallTime;
}

export const MARKET_DAYS = ['eke', 'orie', 'afo', 'nkwo'] as const;
export type MarketDay = (typeof MARKET_DAYS)[number];
