import type { RuleDate } from '@/core/feasts/rule.types';

import type { Schedules } from './compiled.types';
import { digitsFor, readDigits, writeDigits } from './digits';
import { openLines } from './sheets';

/**
 * Every date of a rule, so that the phone needs neither the rule nor its calendar. Date `n` starts
 * `n` periods after an origin, and then less than `spread` days late. It has `width` digits, which
 * tell how late, whether it is an estimate, and how much longer it is than the shortest. Rules that
 * keep in step, such as all that count from Easter, differ only in their origins.
 */
interface Pattern {
  /** In hundredths of a day. */
  period: number;
  spread: number;
  shortest: number;
  width: number;
  digits: string;
}

const HUNDRED = 100;

/** The dates are in order, and there is at least one. */
export function writePattern(dates: readonly RuleDate[]): { origin: number; pattern: string } {
  const mean = (dates.at(-1)!.start - dates[0]!.start) / (dates.length - 1);
  const period = Math.round(mean * HUNDRED) || 1;
  const origins = dates.map(({ start }, n) => start - Math.floor((n * period) / HUNDRED));
  const origin = Math.min(...origins);
  const spread = Math.max(...origins) - origin + 1;
  const shortest = Math.min(...dates.map(({ start, end }) => end - start));
  const values = dates.map(
    ({ start, end, estimated }, n) =>
      ((end - start - shortest) * 2 + Number(estimated)) * spread + origins[n]! - origin
  );
  const width = digitsFor(Math.max(...values));
  const digits = values.map((value) => writeDigits(value, width)).join('');
  return { origin, pattern: [period, spread, shortest, width, digits].join(' ') };
}

function readPattern(text: string): Pattern {
  const fields = text.split(' ');
  return {
    period: +fields[0]!,
    spread: +fields[1]!,
    shortest: +fields[2]!,
    width: +fields[3]!,
    digits: fields[4]!,
  };
}

function datesBetween(pattern: Pattern, origin: number, from: number, to: number) {
  const { period, spread, width, digits } = pattern;
  const dates: RuleDate[] = [];
  const passed = (from - origin - spread) * HUNDRED;
  for (let n = passed > 0 ? Math.ceil(passed / period) : 0; n * width < digits.length; n++) {
    const soonest = origin + Math.floor((n * period) / HUNDRED);
    if (soonest > to) break;
    const value = readDigits(digits, n * width, width);
    const late = value % spread;
    const start = soonest + late;
    if (start < from || start > to) continue;
    const rest = (value - late) / spread;
    dates.push({ start, end: start + pattern.shortest + (rest >> 1), estimated: (rest & 1) === 1 });
  }
  return dates;
}

/** Gives, in order, the dates of a page's rule that start from one day to the other. */
export function openDates({ patterns, pattern, origin }: Schedules) {
  const patternAt = openLines(patterns, readPattern);
  return (page: number, from: number, to: number) =>
    datesBetween(patternAt(pattern[page]!), origin[page]!, from, to);
}
