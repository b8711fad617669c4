import { dayOf, monthOf, toDayNumber, yearOf } from '@/core/dates/civil';
import type { CivilDate, DateRange } from '@/types/date.types';
import type { Catalogue, Occurrence, Viewer } from '@/types/observance.types';
import { lazy } from '@/utils/memoize';

import { FIXED_PAGES, fixedPage } from './codes';
import { during, firstFrom, lastEver } from './occurrences';
import type { Pages } from './pages';
import { openRanking } from './ranking';
import type { SearchIndex } from './searchIndex';
import { canReach, stretchOf } from './stretch';
import { queryWords } from './words';

/** No name needs more; pasted text must not stall the screen. */
const LONGEST_QUERY = 200;

/** The best lines so far, best first. Of equal scores the earlier stays. */
function shortlist(size: number) {
  const list = { floor: -Infinity, best: [] as { line: number; score: number }[], add };
  function add(line: number, score: number) {
    const { best } = list;
    let at = Math.min(best.length, size - 1);
    for (; at > 0 && best[at - 1]!.score < score; at--) best[at] = best[at - 1]!;
    best[at] = { line, score };
    if (best.length === size) list.floor = best[size - 1]!.score;
  }
  return list;
}

const pageOfDate = (date: CivilDate) => fixedPage(monthOf(date), dayOf(date));

/** Whether a row has a date in the range, or null where only its rule can tell. */
function rangeGuesser({ schedules }: Pages, index: SearchIndex, range: DateRange) {
  const { views } = stretchOf(toDayNumber(range.from), toDayNumber(range.to));
  const [firstYear, firstPage] = [yearOf(range.from), pageOfDate(range.from)];
  const [lastYear, lastPage] = [yearOf(range.to), pageOfDate(range.to)];
  const wholeYear = firstPage === 0 && (lastYear > firstYear || lastPage === FIXED_PAGES - 1);

  function guessMovable(page: number, shownFrom: number, shownTo: number) {
    const isShown = (year: number) => year >= shownFrom && year <= shownTo;
    if (wholeYear && isShown(firstYear) && !schedules.years[page]) return true;
    for (const view of views)
      if (canReach(schedules, page, view) && isShown(view.year)) return null;
    return false;
  }

  const firstMovable = FIXED_PAGES;
  const { shownFrom, shownTo } = index;
  return (page: number, profile: number): boolean | null => {
    if (page >= firstMovable) return guessMovable(page, shownFrom[profile]!, shownTo[profile]!);
    const first = page < firstPage ? firstYear + 1 : firstYear;
    const last = page > lastPage ? lastYear - 1 : lastYear;
    return first <= last && first <= shownTo[profile]! && last >= shownFrom[profile]!;
  };
}

export function openSearch(pages: Pages, loadIndex: () => SearchIndex): Catalogue['search'] {
  const loadRanking = lazy(() => openRanking(pages, loadIndex()));

  return (query: string, range: DateRange, viewer: Viewer, limit: number) => {
    const { phrase, terms } = queryWords(query.slice(0, LONGEST_QUERY));
    if (terms.length === 0) return { inRange: [], elsewhere: [], more: false };

    const stretch = stretchOf(toDayNumber(range.from), toDayNumber(range.to));
    const index = loadIndex();
    const guess = rangeGuesser(pages, index, range);
    const inside = shortlist(limit + 1);
    const outside = shortlist(limit + 1);
    loadRanking()({ phrase, terms }, viewer, {
      floorFor(page, profile) {
        const isInside = guess(page, profile);
        if (isInside === null) return Math.min(inside.floor, outside.floor);
        return isInside ? inside.floor : outside.floor;
      },
      add(line, page, score) {
        const isInside =
          guess(page, index.profileOf[line]!) ??
          during(pages, pages.entryAt(line, page), stretch, viewer).length > 0;
        const list = isInside ? inside : outside;
        if (score > list.floor) list.add(line, score);
      },
    });

    const inRange: { occurrence: Occurrence; place: number }[] = [];
    const elsewhere: Occurrence[] = [];
    inside.best.concat(outside.best).forEach(({ line }, place) => {
      const entry = pages.entryAt(line);
      // A move over New Year can take a day out of a year that was guessed to have it.
      const found = place < inside.best.length ? during(pages, entry, stretch, viewer) : [];
      found.forEach((occurrence) => inRange.push({ occurrence, place }));
      if (found.length > 0) return;
      const other = firstFrom(pages, entry, range.from, viewer) ?? lastEver(pages, entry, viewer);
      if (other) elsewhere.push(other);
    });
    return {
      inRange: inRange
        .slice(0, limit)
        .sort((a, b) => {
          if (a.occurrence.date === b.occurrence.date) return a.place - b.place;
          return a.occurrence.date < b.occurrence.date ? -1 : 1;
        })
        .map(({ occurrence }) => occurrence),
      elsewhere: elsewhere.slice(0, limit),
      more: inRange.length > limit || elsewhere.length > limit,
    };
  };
}
