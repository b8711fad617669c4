import type { CivilDate, DateRange, Weekday } from '@/types/date.types';
import type { Coverage, Holiday } from '@/types/holiday.types';

/** One holiday on one date, however many regions keep it. */
export interface KeptHoliday extends Required<Omit<Holiday, 'region'>> {
  /** Empty for a nationwide day. */
  regions: string[];
  /** An estimate that follows the date that the user gave its observance. */
  movedByUser?: boolean;
}

export interface HolidayYear {
  coverage: Coverage;
  /** In order of date. */
  holidays: readonly KeptHoliday[];
}

/** A holiday as someone in one region, or in none, sees it. */
export interface ListedHoliday extends KeptHoliday {
  dayOff: boolean;
}

export interface OwnDay {
  date: CivilDate;
  /** False for a day that the user works although others have it off. */
  off: boolean;
  name: string;
}

export interface OwnDaysOff {
  /** Null keeps the country's weekend. */
  weekend: Weekday[] | null;
  days: OwnDay[];
}

export interface DayStatus {
  off: boolean;
  /** The first of these that applies. */
  reason: 'ownDayOff' | 'ownWorkingDay' | 'holiday' | 'declaredWorkingDay' | 'weekend' | 'weekday';
  /** Whether the day is off anyway, as part of the weekend. */
  weekend: boolean;
  /** The names of the public holidays, or of the user's own day, that make it a day off. */
  names: readonly string[];
  /** It is off only for a holiday whose date is an estimate. */
  estimated?: boolean;
}

/** Who works when, in one place. */
export interface WorkCalendar {
  on(date: CivilDate): DayStatus;
  /** `on`, by day number, for loops. */
  at(day: number): DayStatus;
  /** The weekend in force on a date. */
  weekendOn(date: CivilDate): readonly Weekday[];
  /** The public holidays kept in this place; null while the year is not loaded. */
  publicHolidays(year: number): readonly KeptHoliday[] | null;
  /** The first year of a range that is not loaded. Its dates are judged by weekends alone. */
  missingYear(range: DateRange): number | null;
}

/** An unbroken run of days off. */
export interface Break extends DateRange {
  length: number;
  /** The working days that have to be taken as leave. */
  leave: CivilDate[];
  names: string[];
  /** It touches no weekend. */
  midweek: boolean;
  /** It includes a day that the user added. */
  personal: boolean;
  estimated: boolean;
  /** A year that is not loaded, and whose holidays could lengthen the break. */
  missingYear: number | null;
}
