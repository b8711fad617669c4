import { dayOf, monthOf, toDayNumber, yearOf } from '@/core/dates/civil';
import type { CivilDate, DateRange } from '@/types/date.types';
import type { Catalogue, Occurrence, Viewer } from '@/types/observance.types';
import { lazy } from '@/utils/memoize';

import { FIXED_PAGES, fixedPage } from './codes';
import { during, firstFrom, lastEver } from './occurrences';
import type { Pages } from './pages';
import { rank } from './ranking';
import { indexWords, queryWords, type SearchIndex, spaced } from './searchIndex';
import { canReach, stretchOf } from './stretch';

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

/** Whether a line has a date in the range, or null where only its rule can tell. */
function rangeGuesser(pages: Pages, index: SearchIndex, range: DateRange) {
  const { views } = stretchOf(toDayNumber(range.from), toDayNumber(range.to));
  const [firstYear, firstPage] = [yearOf(range.from), pageOfDate(range.from)];
  const [lastYear, lastPage] = [yearOf(range.to), pageOfDate(range.to)];
  const wholeYear = firstPage === 0 && (lastYear > firstYear || lastPage === FIXED_PAGES - 1);
  return (line: number): boolean | null => {
    const page = index.pages[line]!;
    const { shownFrom, shownTo } = index.profiles[index.profileOf[line]!]!;
    if (page < FIXED_PAGES) {
      const first = page < firstPage ? firstYear + 1 : firstYear;
      const last = page > lastPage ? lastYear - 1 : lastYear;
      return first <= last && first <= shownTo && last >= shownFrom;
    }
    const schedule = pages.schedules[page - FIXED_PAGES]!;
    if (wholeYear && !schedule[4] && firstYear >= shownFrom && firstYear <= shownTo) return true;
    for (let i = 0; i < views.length; i++) {
      const view = views[i]!;
      if (view.year >= shownFrom && view.year <= shownTo && canReach(schedule, view)) return null;
    }
    return false;
  };
}

/** `countryNames` gives, by code, all that a country is called. */
export function openSearch(
  pages: Pages,
  loadIndex: () => SearchIndex,
  countryNames: () => [code: string, names: string][]
): Catalogue['search'] {
  const countryWords = lazy(() =>
    countryNames().map(([code, names]) => ({ code, words: spaced(indexWords(names)) }))
  );

  function countriesFor(term: string): Set<string> {
    const beginning = ` ${term}`;
    const named = countryWords().filter((country) => country.words.includes(beginning));
    return new Set(named.map(({ code }) => code));
  }

  function entryOf(line: number) {
    const index = loadIndex();
    const page = index.pages[line]!;
    return pages.entryAt(page, line - index.firstLines[page]!);
  }

  return (query: string, range: DateRange, viewer: Viewer, limit: number) => {
    const { phrase, terms } = queryWords(query.slice(0, LONGEST_QUERY));
    if (terms.length === 0) return { inRange: [], elsewhere: [], more: false };

    const stretch = stretchOf(toDayNumber(range.from), toDayNumber(range.to));
    const guess = rangeGuesser(pages, loadIndex(), range);
    const inside = shortlist(limit + 1);
    const outside = shortlist(limit + 1);
    rank(loadIndex(), { phrase, terms, countries: terms.map(countriesFor) }, viewer, {
      floorFor(line) {
        const isInside = guess(line);
        if (isInside === null) return Math.min(inside.floor, outside.floor);
        return isInside ? inside.floor : outside.floor;
      },
      add(line, score) {
        const isInside = guess(line) ?? during(pages, entryOf(line), stretch, viewer).length > 0;
        const list = isInside ? inside : outside;
        if (score > list.floor) list.add(line, score);
      },
    });

    const inRange: { occurrence: Occurrence; place: number }[] = [];
    const elsewhere: Occurrence[] = [];
    inside.best.concat(outside.best).forEach(({ line }, place) => {
      const entry = entryOf(line);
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
