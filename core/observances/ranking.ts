import type { DayGroup, Viewer } from '@/types/observance.types';
import { memoize } from '@/utils/memoize';

import type { Places } from './codes';
import { groupByPlace } from './listing';
import type { Pages } from './pages';
import { MARK } from './postings';
import { lengthKey, type SearchIndex } from './searchIndex';
import { indexWords, type Query } from './words';

const PER_PRIORITY = 4;
const NEARNESS: Record<DayGroup, number> = { home: 10, followed: 6, world: 3, interests: 0 };
/** Every term is a whole word. */
const ALL_WHOLE = 7;
/** No term needed another name. */
const ALL_IN_NAME = 2;
/** The name begins with the first term. */
const FIRST_LEADS = 2;
/** The query is the whole of the name or of another name. */
const EXACT = 10;
/** Only a country matched, of a day that the world keeps: "india" is not asking for New Year. */
const ONE_OF_MANY = -14;

const REMEMBERED_NAMES = 200;

/** Where `rank` sends its matches, in order of line. */
interface Collector {
  /** The score that such a row must beat to be of any use. */
  floorFor(page: number, profile: number): number;
  add(line: number, page: number, score: number): void;
}

function nearnessOf(places: Places, viewer: Viewer): number {
  const namesHome = viewer.home !== null && places.countries.includes(viewer.home);
  return NEARNESS[namesHome ? 'home' : groupByPlace(places, viewer)];
}

/**
 * Scores the rows in which each term begins a word or names a country that keeps the day. A broad
 * query matches half the catalogue, so most rows are turned away by arithmetic alone.
 */
export function openRanking(pages: Pages, index: SearchIndex) {
  const plainName = memoize((name: string) => indexWords(name).join(' '), REMEMBERED_NAMES);
  const isNamed = (line: number, phrase: string) =>
    plainName(pages.entryAt(line).observance.name) === phrase ||
    pages.otherNamesAt(line).some((name) => plainName(name) === phrase);

  /** What priority and place add to a score. `known` has it by profile, or 0 until asked. */
  const standingsFor = memoize((viewer: Viewer) => {
    const known = new Uint8Array(index.priority.length);
    const nearness = memoize((at: number) => nearnessOf(pages.rows.placesAt(at), viewer), Infinity);
    const standingOf = (profile: number) =>
      (known[profile] = index.priority[profile]! * PER_PRIORITY + nearness(index.places[profile]!));
    return { known, standingOf };
  }, 1);

  return function rank({ phrase, terms }: Query, viewer: Viewer, { floorFor, add }: Collector) {
    const { profileOf, priority, places } = index;
    const { firstLines } = pages.schedules;
    const { inWords, inName, leading, whole } = MARK;
    const { known, standingOf } = standingsFor(viewer);
    // A lone letter is a word just begun: it means neither a whole word nor a country.
    const loneLetter = terms.join(' ').length === 1;
    const marksOf = loneLetter ? index.marksUnder : index.marksOf;
    const marks = terms.map(marksOf);
    const first = marks[0]!;
    // Every match has the longest term, which is likely to be the rarest.
    const longest = terms.reduce((best, term) => (term.length > best.length ? term : best));
    const lead = marks[terms.indexOf(longest)]!;
    const others = marks.filter((other) => other !== lead);
    const otherCount = others.length;
    const hasNameAsLong = index.marksUnder(lengthKey(phrase));
    const typed = phrase.join(' ');

    for (let line = 0, page = 0, count = lead.length; line < count; line++) {
      const leadMark = lead[line]!;
      if (!leadMark) continue;
      /** What holds of all the terms that begin a word. */
      let all = leadMark & inWords ? leadMark : 0;
      let mark = leadMark;
      for (let i = 0; mark && i < otherCount; i++) {
        mark = others[i]![line]!;
        if (mark & inWords) all = all ? all & mark : mark;
      }
      if (!mark) continue;

      let score = first[line]! & leading ? FIRST_LEADS : 0;
      if (all & inName) score += ALL_IN_NAME;
      if (all & whole && !loneLetter) score += ALL_WHOLE;
      const exact = all & whole && hasNameAsLong[line] ? EXACT : 0;
      const profile = profileOf[line]!;
      while (firstLines[page + 1]! <= line) page++;
      const floor = floorFor(page, profile);
      const standing = known[profile];
      const atMost = standing || priority[profile]! * PER_PRIORITY + NEARNESS.home;
      if (score + exact + atMost <= floor) continue;

      score += standing || standingOf(profile);
      if (exact && score + exact > floor && isNamed(line, typed)) score += exact;
      if (!all && pages.rows.placesAt(places[profile]!).worldwide) score += ONE_OF_MANY;
      // At equal points these come last, and days that are alike stay together.
      if (!(leadMark & inWords)) score -= (profile + 1) / (known.length + 1);
      if (score > floor) add(line, page, score);
    }
  };
}
