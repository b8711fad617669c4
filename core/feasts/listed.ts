import type { Recurrence } from './rule.types';
import { sliceByValue } from './sorted';
import { oneDay } from './yearly';

export const listed = (
  sortedDays: readonly number[],
  { moonDependent = false } = {}
): Recurrence => ({
  moonDependent,
  around: (from, to) => sliceByValue(sortedDays, from, to + 1).map((day) => oneDay(day)),
});
