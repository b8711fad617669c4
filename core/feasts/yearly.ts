import type { Recurrence, RuleDate } from './rule.types';

const MEAN_YEAR = 365.2425;
/** How far 1 January strays from a count of mean years. */
const DRIFT = 2;

const roughYear = (day: number) => 1970 + Math.floor(day / MEAN_YEAR);

export const oneDay = (day: number, estimated = false): RuleDate => ({
  start: day,
  end: day,
  estimated,
});

/** Something that starts at most once in each Gregorian year. */
export function yearly(dateIn: (year: number) => RuleDate | null): Recurrence {
  return {
    moonDependent: false,
    around(from, to) {
      const dates: RuleDate[] = [];
      const last = roughYear(to + DRIFT);
      for (let year = roughYear(from - DRIFT); year <= last; year++) {
        const date = dateIn(year);
        if (date) dates.push(date);
      }
      return dates;
    },
  };
}
