/** A calendar's months, one short string a year. monthTable.ts reads it and tells the format. */
export interface MonthTable {
  /** The calendar's own number for the first year. */
  firstYear: number;
  /** The day on which each year starts. */
  starts: readonly number[];
  years: readonly string[];
  /** Where only some years come from a published table, the first and last of them. */
  published?: { first: number; last: number };
}

export const TITHI_WINDOWS = ['sunrise', 'midday', 'afternoon', 'dusk', 'midnight'] as const;
export type TithiWindow = (typeof TITHI_WINDOWS)[number];

export interface HinduTables {
  /** Lunar months whose days are tithis, for each time of day that can decide a date. */
  lunar: Readonly<Record<TithiWindow, MonthTable>>;
  solar: MonthTable;
  /** The moon's circuits of the sky, as months whose days are the 27 nakshatras. */
  stars: MonthTable;
}

/** In minutes since 1970 began in UTC, in order. */
export interface SkyTables {
  /** When the sun reaches each multiple of 15 degrees, from 0. */
  solarTerms: readonly (readonly number[])[];
  fullMoons: readonly number[];
}
