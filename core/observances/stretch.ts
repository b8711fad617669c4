import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { dayNumberOf, fromDayNumber, yearOf } from '@/core/dates/civil';

import { FURTHEST_MOVE, SIGHTING_DAYS } from './codes';
import type { Schedules } from './compiled.types';

/** The stretch's ends, counted from 1 January of one year. */
interface YearView {
  year: number;
  from: number;
  to: number;
}

/** Days from one day number to another, with every year whose occurrences might reach them. */
export interface Stretch {
  from: number;
  to: number;
  views: YearView[];
}

export function stretchOf(from: number, to: number): Stretch {
  const views = [];
  const last = Math.min(yearOf(fromDayNumber(to + FURTHEST_MOVE + SIGHTING_DAYS)), LAST_YEAR);
  for (let year = Math.max(yearOf(fromDayNumber(from)) - 1, FIRST_YEAR); year <= last; year++) {
    const newYear = dayNumberOf(year, 1, 1);
    views.push({ year, from: from - newYear, to: to - newYear });
  }
  return { from, to, views };
}

export const canReach = ({ earliest, latest }: Schedules, page: number, view: YearView) =>
  earliest[page]! <= view.to && latest[page]! >= view.from;
