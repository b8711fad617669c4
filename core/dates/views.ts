import type { CivilDate, DateRange, Weekday } from '@/types/date.types';

import { addDays, addMonths, clampToCovered, yearOf } from './civil';
import { monthRange, weekRange, yearRange } from './ranges';

export const CALENDAR_VIEWS = ['day', 'week', 'month', 'year'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

interface Period {
  around(date: CivilDate, weekStart: Weekday): DateRange;
  step(date: CivilDate, count: number): CivilDate;
}

const PERIODS: Record<CalendarView, Period> = {
  day: { around: (date) => ({ from: date, to: date }), step: addDays },
  week: { around: weekRange, step: (date, count) => addDays(date, 7 * count) },
  month: { around: monthRange, step: addMonths },
  year: {
    around: (date) => yearRange(yearOf(date)),
    step: (date, count) => addMonths(date, 12 * count),
  },
};

/** The covered dates that a view shows. */
export function viewRange(view: CalendarView, date: CivilDate, weekStart: Weekday): DateRange {
  const { from, to } = PERIODS[view].around(date, weekStart);
  return { from: clampToCovered(from), to: clampToCovered(to) };
}

export const stepView = (view: CalendarView, date: CivilDate, count: number) =>
  clampToCovered(PERIODS[view].step(date, count));
