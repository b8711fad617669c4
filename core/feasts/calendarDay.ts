import { dateOfDay, type Month, yearsOver } from './monthTable';
import type { Recurrence } from './rule.types';
import { fieldsOf, numberIn } from './syntax';
import type { MonthTable } from './tables.types';
import { oneDay } from './yearly';

interface Certainty {
  moonDependent: boolean;
  estimated?: boolean;
}

export interface CalendarShape extends Certainty {
  months: number;
  /** In its longest month. */
  days: number;
}

/** One day of a numbered month, in each of the table's years. */
export function inMonth(
  table: MonthTable,
  number: number,
  dateIn: (month: Month) => number,
  { moonDependent, estimated }: Certainty
): Recurrence {
  const { published } = table;
  return {
    moonDependent,
    // A first tithi can fall on the day before its month starts.
    around: (from, to) =>
      yearsOver(table, from, to + 1).map(({ numbered }) => {
        const month = numbered[number - 1] as Month;
        const unpublished =
          published && (month.year < published.first || month.year > published.last);
        return oneDay(dateIn(month), estimated || unpublished);
      }),
  };
}

export function monthAndDay(text: string, shape: CalendarShape) {
  const fields = fieldsOf(text, /^(\d+)-(\d+)$/, '10-1');
  return {
    number: numberIn(fields[1], 1, shape.months, 'month'),
    day: numberIn(fields[2], 1, shape.days, 'day'),
  };
}

/** The base that reads `10-1` in a calendar. */
export const calendarDay = (table: MonthTable, shape: CalendarShape) => (text: string) => {
  const { number, day } = monthAndDay(text, shape);
  return inMonth(table, number, (month) => dateOfDay(month, day), shape);
};
