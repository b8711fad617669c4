import type { InterestKey, Observance } from '@/types/observance.types';

import type { Places, Traits } from './codes';

const TOP_PRIORITY = 5;

/** The interests that must all be on for the observance to show. */
export function interestsNeededBy({ saint, kind, religion }: Observance): InterestKey[] {
  if (saint) return ['saints'];
  return religion ? [kind, religion] : [kind];
}

/** It tests what `interestsNeededBy` lists without making the list, as it runs for every row. */
export function isShown(traits: Traits, places: Places, interests: ReadonlySet<InterestKey>) {
  if (traits.saint) return interests.has('saints');
  if (places.worldwide && traits.priority === TOP_PRIORITY) return true;
  const { kind, religion } = traits;
  return interests.has(kind) && (religion === null || interests.has(religion));
}
