import type { Occurrence } from '@/types/observance.types';

/** Negative when `a` stands first in a list seen from the home country. */
export function compareOccurrences(a: Occurrence, b: Occurrence, home: string | null): number {
  const one = a.observance;
  const other = b.observance;
  if (one.priority !== other.priority) return other.priority - one.priority;
  if (home !== null && one.countries !== other.countries) {
    const named = one.countries.includes(home);
    if (named !== other.countries.includes(home)) return named ? -1 : 1;
  }
  if (!one.region !== !other.region) return one.region ? 1 : -1;
  const oneDay = a.date === a.endDate;
  if (oneDay !== (b.date === b.endDate)) return oneDay ? -1 : 1;
  // Not localeCompare, which is very slow on Hermes.
  return one.name < other.name || (one.name === other.name && one.id < other.id) ? -1 : 1;
}

/** Pages are compiled in order, so most occurrences go on the end after one comparison. */
export function insertInOrder(list: Occurrence[], occurrence: Occurrence, home: string | null) {
  let high = list.length - 1;
  if (high < 0 || compareOccurrences(list[high]!, occurrence, home) < 0) {
    list[high + 1] = occurrence;
    return;
  }
  let low = 0;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compareOccurrences(list[middle]!, occurrence, home) < 0) low = middle + 1;
    else high = middle;
  }
  for (let i = list.length; i > low; i--) list[i] = list[i - 1]!;
  list[low] = occurrence;
}
