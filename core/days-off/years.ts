import { addDays, yearOf } from '@/core/dates/civil';
import { yearRange } from '@/core/dates/ranges';
import type { CivilDate, DateRange } from '@/types/date.types';

export const yearsIn = ({ from, to }: DateRange): number[] =>
  Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, i) => yearOf(from) + i);

/** The days of a year on which leave can be planned: of this year, only those after today. */
export const bookableIn = (year: number, today: CivilDate): DateRange =>
  year === yearOf(today) ? { ...yearRange(year), from: addDays(today, 1) } : yearRange(year);
