import type { CivilDate, Weekday } from './date.types';

export const HOLIDAY_TYPES = ['public', 'bank', 'observance'] as const;

/** One record of the list that `GET /holidays` returns. Absent flags are false. */
export interface Holiday {
  countryCode: string;
  date: CivilDate;
  name: string;
  /** Only `public` is a day off. */
  type: (typeof HOLIDAY_TYPES)[number];
  /** An ISO 3166-2 code, or null for the whole country. */
  region: string | null;
  /** The same every year. It is the observance's id where the catalogue has the day. */
  key: string;
  moonDependent?: boolean;
  estimated?: boolean;
  /** A day off given in place of a holiday that fell on a rest day. */
  substitute?: boolean;
  /** Regions that do not keep this nationwide day. */
  exceptRegions?: string[];
  /** A weekend day declared a working day. Its type is `observance`. */
  workingDay?: boolean;
}

/** The response header that says how much of a year is on record. */
export const COVERAGE_HEADER = 'holiday-coverage';
export const COVERAGES = ['complete', 'partial', 'none'] as const;
export type Coverage = (typeof COVERAGES)[number];

export interface WeekendPeriod {
  from: CivilDate;
  days: readonly Weekday[];
}

export interface Region {
  /** ISO 3166-2. */
  code: string;
  name: string;
}
