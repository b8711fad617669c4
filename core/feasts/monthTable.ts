import { countBelow } from './sorted';
import type { MonthTable } from './tables.types';

/** A year is its months' lengths, one digit each in this base. Marks follow the month they change. */
export const DIGITS = 36;

export const MARKS = {
  /** The month is intercalary: it holds no feasts and repeats the number before it. */
  leap: '*',
  /** The next month is lost, and shares this one's days. */
  shared: '=',
  /** The day whose digit follows, and those after it, fall one date earlier. */
  earlier: '-',
  /** Likewise, one date later. */
  later: '+',
} as const;

export interface Month {
  year: number;
  number: number;
  leap: boolean;
  start: number;
  length: number;
  /** The days at which dates run later, or earlier if negative. */
  slips: number[];
}

interface Year {
  months: Month[];
  /** The months that hold feasts, from month 1. */
  numbered: Month[];
}

function decodeYear(text: string, year: number, firstDay: number): Year {
  const months: Month[] = [];
  const numbered: Month[] = [];
  let start = firstDay;
  for (let i = 0; i < text.length; i++) {
    const mark = text.charAt(i);
    const last = months[months.length - 1] as Month;
    if (mark === MARKS.earlier) last.slips.push(-parseInt(text.charAt(++i), DIGITS));
    else if (mark === MARKS.later) last.slips.push(parseInt(text.charAt(++i), DIGITS));
    else if (mark === MARKS.shared) numbered.push(last);
    else if (mark === MARKS.leap) {
      numbered.pop();
      last.leap = true;
      last.number--;
    } else {
      const length = parseInt(mark, DIGITS);
      const month = { year, number: numbered.length + 1, leap: false, start, length, slips: [] };
      months.push(month);
      numbered.push(month);
      start += length;
    }
  }
  return { months, numbered };
}

const decodedYears = new Map<MonthTable, Map<number, Year>>();

/** The table's years that overlap a range of days. Each is decoded when it is first wanted. */
export function yearsOver(table: MonthTable, from: number, to: number): Year[] {
  let decoded = decodedYears.get(table);
  if (!decoded) decodedYears.set(table, (decoded = new Map()));
  const { firstYear, starts, years } = table;
  const found: Year[] = [];
  for (let i = Math.max(countBelow(starts, from + 1) - 1, 0); (starts[i] ?? Infinity) <= to; i++) {
    let year = decoded.get(i);
    if (!year) {
      year = decodeYear(years[i] as string, firstYear + i, starts[i] as number);
      decoded.set(i, year);
    }
    found.push(year);
  }
  return found;
}

export const monthAt = (table: MonthTable, day: number) =>
  yearsOver(table, day, day)[0]?.months.find(({ start, length }) => day < start + length);

/** A day that the month lacks is its last. */
export function dateOfDay({ start, length, slips }: Month, day: number): number {
  let offset = day - 1;
  for (let i = 0; i < slips.length; i++) {
    const slip = slips[i] as number;
    if (slip > 0 && slip <= day) offset++;
    if (slip < 0 && -slip <= day) offset--;
  }
  return start + (offset < length ? offset : length - 1);
}
