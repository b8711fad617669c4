import type { DateRange } from '@/types/date.types';

import { breakOver, restsIn, spanOf, type Rest } from './breaks';
import type { Break, WorkCalendar } from './daysOff.types';

export const MAX_LEAVE_DAYS = 60;

/** The longest single break that this much leave in the range can buy; the earliest of equals. */
export function longestBreak(
  calendar: WorkCalendar,
  range: DateRange,
  leaveDays: number
): Break | null {
  const rests = restsIn(calendar, range);
  const leave = Math.min(leaveDays, rests.length - 1);
  if (leave < 1) return null;
  const lengthFrom = (i: number) => spanOf(rests[i]!, rests[i + leave]!);
  let best = 0;
  for (let i = 1; i + leave < rests.length; i++) if (lengthFrom(i) > lengthFrom(best)) best = i;
  return breakOver(calendar, rests[best]!, rests[best + leave]!);
}

// What the last working day was: worked, or leave in a break that lacks or has its holiday.
const WORKED = 0;
const LACKING = 1;
const EARNED = 2;
const STATES = 3;
const IMPOSSIBLE = -10_000;

/** What taking the working day between two rests adds to the plan, and the state after it. */
function afterTaking(state: number, before: Rest, after: Rest) {
  const earned = state === EARNED || before.saving || after.saving;
  return {
    gain: 1 + after.length + (state === WORKED ? before.length : 0),
    next: earned ? EARNED : LACKING,
  };
}

/**
 * The leave that gives the most days off in all, in breaks that each take in a holiday outside
 * the weekend. It is exact: a table holds the best total for each working day, state and amount
 * of leave left, filled from the last day back.
 */
export function planLeave(calendar: WorkCalendar, range: DateRange, leaveDays: number): Break[] {
  const rests = restsIn(calendar, range);
  const days = rests.length - 1;
  const rowOf = (day: number, state: number) => (day * STATES + state) * (leaveDays + 1);
  const best = new Int16Array(rowOf(days + 1, 0));
  best.fill(IMPOSSIBLE, rowOf(days, LACKING), rowOf(days, EARNED));

  for (let day = days - 1; day >= 0; day--) {
    const ifWorked = rowOf(day + 1, WORKED);
    for (let state = 0; state < STATES; state++) {
      const { gain, next } = afterTaking(state, rests[day]!, rests[day + 1]!);
      const row = rowOf(day, state);
      const ifTaken = rowOf(day + 1, next) - 1;
      for (let left = 0; left <= leaveDays; left++) {
        const worked = state === LACKING ? IMPOSSIBLE : best[ifWorked + left]!;
        const taken = left > 0 ? gain + best[ifTaken + left]! : IMPOSSIBLE;
        best[row + left] = taken > worked ? taken : worked;
      }
    }
  }

  const plan: Break[] = [];
  let state = WORKED;
  let left = leaveDays;
  let opening = 0;
  for (let day = 0; day <= days; day++) {
    const works =
      day === days ||
      (state !== LACKING && best[rowOf(day, state) + left] === best[rowOf(day + 1, WORKED) + left]);
    if (works) {
      if (state !== WORKED) plan.push(breakOver(calendar, rests[opening]!, rests[day]!));
      state = WORKED;
      opening = day + 1;
    } else {
      state = afterTaking(state, rests[day]!, rests[day + 1]!).next;
      left--;
    }
  }
  return plan;
}
