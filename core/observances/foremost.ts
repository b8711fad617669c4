import type { DayGroup, Occurrence, Viewer } from '@/types/observance.types';

import type { Batch } from './batches';
import { isShownIn, type Places } from './codes';
import { isShown } from './interests';
import { groupByPlace, isFitToHeadline } from './listing';
import { occurrenceOf } from './occurrences';
import type { Pages } from './pages';

/**
 * Enough of a day's occurrences to hold its top `count`. The rest, about three in four, are never
 * decoded: a row is passed over once `count` others are sure to beat it.
 */
export function foremostIn(pages: Pages, batches: readonly Batch[], viewer: Viewer, count: number) {
  const { placesOf, traitsOf, yearsOf } = pages.rows;
  const { home, interests } = viewer;
  const found: Occurrence[] = [];
  /** By priority, how many that were found have a higher one. Unfollowed countries' do not count. */
  const above = [0, 0, 0, 0, 0, 0];

  for (const { page, firstLine, endLine, year, placing } of batches) {
    const taken: Record<DayGroup, number> = { world: 0, home: 0, followed: 0, interests: 0 };
    for (let line = firstLine; line < endLine; line++) {
      const places = placesOf(line);
      const group = groupByPlace(places, viewer);
      if (group === 'interests' && above[0]! >= count) continue;
      if (taken[group] >= count && !jumpsAhead(places, home)) continue;
      const traits = traitsOf(line);
      if (above[traits.priority]! >= count) break;
      if (!isFitToHeadline(traits) || !isShown(traits, places, interests)) continue;
      if (!isShownIn(yearsOf(line), year)) continue;
      found.push(occurrenceOf(pages.entryAt(line, page), placing));
      taken[group]++;
      for (let lower = 0; group !== 'interests' && lower < traits.priority; lower++)
        above[lower]!++;
    }
  }
  return found;
}

/** A worldwide day that names the home country is listed before others that precede it in a page. */
const jumpsAhead = ({ worldwide, countries }: Places, home: string | null) =>
  worldwide && home !== null && countries.includes(home);
