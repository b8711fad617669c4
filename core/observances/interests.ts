import type { InterestKey, Observance } from '@/types/observance.types';

const TOP_PRIORITY = 5;

/** The interests that must all be on for the observance to show. */
export function interestsNeededBy({ saint, kind, religion }: Observance): InterestKey[] {
  if (saint) return ['saints'];
  return religion ? [kind, religion] : [kind];
}

/** It tests what `interestsNeededBy` lists without making the list, as it runs for every row. */
export function isShown(observance: Observance, interests: ReadonlySet<InterestKey>): boolean {
  if (observance.saint) return interests.has('saints');
  if (observance.worldwide && observance.priority === TOP_PRIORITY) return true;
  const { kind, religion } = observance;
  return interests.has(kind) && (religion === null || interests.has(religion));
}
