import { DIGITS, MARKS } from '@/core/feasts/monthTable';
import type { MonthTable } from '@/core/feasts/tables.types';

import { pairs } from './years';

export interface MonthPlan {
  start: number;
  length: number;
  leap?: boolean;
  /** It also stands for the next month, which is lost. */
  shared?: boolean;
  /** The date of each numbered day, where numbers are skipped and repeated. */
  dates?: readonly number[];
}

/** The last start is that of the next year. */
export const monthsFromStarts = (starts: readonly number[], leapIndex?: number): MonthPlan[] =>
  pairs(starts).map(([start, next], i) => ({ start, length: next - start, leap: i === leapIndex }));

export function monthsOfLengths(firstDay: number, lengths: readonly number[], leapIndex?: number) {
  let next = firstDay;
  return monthsFromStarts([firstDay, ...lengths.map((length) => (next += length))], leapIndex);
}

function encodeMonth({ start, length, leap, shared, dates = [] }: MonthPlan): string {
  const slips = pairs([start - 1, ...dates]).map(([before, date], i) => {
    const slip = date - before - 1;
    return ((slip < 0 ? MARKS.earlier : MARKS.later) + (i + 1).toString(DIGITS)).repeat(
      Math.abs(slip)
    );
  });
  return [
    length.toString(DIGITS),
    leap ? MARKS.leap : '',
    shared ? MARKS.shared : '',
    ...slips,
  ].join('');
}

export function encodeTable(firstYear: number, years: readonly MonthPlan[][]): MonthTable {
  for (const [month, next] of pairs(years.flat())) {
    if (month.start + month.length !== next.start) {
      throw new Error(`The month from day ${month.start} does not end where the next starts`);
    }
  }
  return {
    firstYear,
    starts: years.map(([first]) => (first as MonthPlan).start),
    years: years.map((months) => months.map(encodeMonth).join('')),
  };
}

/** The table of consecutive years, given the months of each. */
export const tableOf = (years: readonly number[], monthsOf: (year: number) => MonthPlan[]) =>
  encodeTable(years[0] as number, years.map(monthsOf));
