import type { DayGroup, Viewer } from '@/types/observance.types';
import { memoize } from '@/utils/memoize';

import type { Places } from './codes';
import { groupByPlace } from './listing';
import type { Pages } from './pages';
import { IN_NAME, IN_WORDS, LEADING, WHOLE } from './postings';
import type { SearchIndex } from './searchIndex';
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
  /** The score that a line must beat to be of any use. */
  floorFor(page: number, profile: number): number;
  add(line: number, page: number, score: number): void;
}

function nearnessOf(places: Places, viewer: Viewer): number {
  const namesHome = viewer.home !== null && places.countries.includes(viewer.home);
  return NEARNESS[namesHome ? 'home' : groupByPlace(places, viewer)];
}

/** Gives what scores the rows in which each term begins a word or names a country that keeps the day. */
export function openRanking(pages: Pages, index: SearchIndex) {
  const { profileOf } = index;
  const { firstLines } = pages.schedules;
  const placesOf = (profile: number) => pages.placesAt(index.places[profile]!);
  const plainName = memoize((name: string) => indexWords(name).join(' '), REMEMBERED_NAMES);
  const standingsFor = memoize((_: Viewer) => new Uint8Array(index.priority.length), 1);

  const standingOf = (profile: number, viewer: Viewer) =>
    index.priority[profile]! * PER_PRIORITY + nearnessOf(placesOf(profile), viewer);

  const isNamed = (line: number, phrase: string) =>
    plainName(pages.entryAt(line).observance.name) === phrase ||
    pages.otherNamesAt(line).some((name) => plainName(name) === phrase);

  return function rank({ phrase, terms }: Query, viewer: Viewer, { floorFor, add }: Collector) {
    const marks = terms.map(index.marksOf);
    const first = marks[0]!;
    // Every match has the longest term, which is likely to be the rarest.
    const lead = index.marksOf(terms.reduce((a, b) => (b.length > a.length ? b : a)));
    const others = marks.filter((other) => other !== lead);
    const otherCount = others.length;
    // A lone letter is a word just begun: it means neither a whole word nor a country.
    const loneLetter = terms.join(' ').length === 1;
    const asLong = index.asLongAs(phrase);
    const typed = phrase.join(' ');
    const standings = standingsFor(viewer);

    function consider(line: number, page: number, leadMark: number) {
      const leadInWords = leadMark & IN_WORDS;
      if (loneLetter && !leadInWords) return;
      /** What holds for all the terms that begin a word. */
      let all = leadInWords ? leadMark : 0;
      for (let i = 0; i < otherCount; i++) {
        const mark = others[i]![line]!;
        if (!mark) return;
        if (mark & IN_WORDS) all = all ? all & mark : mark;
      }
      const profile = profileOf[line]!;
      let score = (standings[profile] ||= standingOf(profile, viewer));
      if (!all && placesOf(profile).worldwide) score += ONE_OF_MANY;
      if (all & WHOLE && !loneLetter) score += ALL_WHOLE;
      if (all & IN_NAME) score += ALL_IN_NAME;
      if (first[line]! & LEADING) score += FIRST_LEADS;
      // At equal points these come last, and days that are alike stay together.
      if (!leadInWords) score -= (profile + 1) / (standings.length + 1);
      const floor = floorFor(page, profile);
      if (all & WHOLE && asLong[line] && score + EXACT > floor && isNamed(line, typed)) {
        score += EXACT;
      }
      if (score > floor) add(line, page, score);
    }

    for (let page = 0, line = 0, count = firstLines.length - 1; page < count; page++) {
      for (const end = firstLines[page + 1]!; line < end; line++) {
        const mark = lead[line]!;
        if (mark) consider(line, page, mark);
      }
    }
  };
}
