import type { DayGroup, Viewer } from '@/types/observance.types';

import { groupByPlace } from './listing';
import { NAME_EDGE, type Profile, type SearchIndex, spaced } from './searchIndex';

const PER_PRIORITY = 4;
const NEARNESS: Record<DayGroup, number> = { home: 10, followed: 6, world: 3, interests: 0 };
/** Every term is a whole word. */
const WHOLE = 7;
/** No term needed another name. */
const IN_NAME = 2;
/** The name begins with the first term. */
const LEADING = 2;
/** The query is the whole of the name or of another name. */
const EXACT = 10;
/** Only a country matched, of a day that the world keeps: "india" is not asking for New Year. */
const ONE_OF_MANY = -14;

interface Query {
  /** The words as typed. */
  phrase: readonly string[];
  /** Those of them that must match. */
  terms: readonly string[];
  /** For each term, the countries that have a name with a word that begins with it. */
  countries: readonly ReadonlySet<string>[];
}

/** Where `rank` sends its matches. */
interface Collector {
  /** The score that a line must beat to be of any use. */
  floorFor(line: number): number;
  add(line: number, score: number): void;
}

function isKeptIn(profile: Profile, countries: ReadonlySet<string>): boolean {
  for (const country of profile.countries) if (countries.has(country)) return true;
  return false;
}

function standingOf(profile: Profile, viewer: Viewer): number {
  const namesHome = viewer.home !== null && profile.countries.includes(viewer.home);
  const group = namesHome ? 'home' : groupByPlace(profile, viewer);
  return profile.priority * PER_PRIORITY + NEARNESS[group];
}

/** Whether a line holds the needle. Asked of lines in order, it reads the index only once. */
function lookoutFor({ text, starts }: SearchIndex, needle: string) {
  let next = -1;
  return (line: number) => {
    if (next < starts[line]!) next = text.indexOf(needle, starts[line]);
    if (next < 0) next = Infinity;
    return next < starts[line + 1]!;
  };
}

/** What a line's words add to its score, short of `EXACT`, or null if they do not match. */
function wordScorer({ text, starts, wordEnds }: SearchIndex, { terms, countries }: Query) {
  const beginnings = terms.map((term) => ` ${term}`);
  const wholes = terms.map((term) => ` ${term} `);
  return (line: number, profile: Profile, wholeBonus: number): number | null => {
    const words = text.slice(starts[line]! + NAME_EDGE.length, wordEnds[line]);
    let whole = wholeBonus;
    let leading = 0;
    let furthest = -1;
    for (let i = 0; i < terms.length; i++) {
      const at = words.indexOf(beginnings[i]!);
      if (at < 0 && !isKeptIn(profile, countries[i]!)) return null;
      if (at >= 0 && whole && !words.includes(wholes[i]!, at)) whole = 0;
      if (at === 0 && i === 0) leading = LEADING;
      if (at > furthest) furthest = at;
    }
    if (furthest < 0) return profile.worldwide ? ONE_OF_MANY : 0;
    return whole + leading + (furthest < words.indexOf(NAME_EDGE) ? IN_NAME : 0);
  };
}

/**
 * Scores the lines in which each term begins a word or names a country that keeps the day. A broad
 * query matches half the catalogue, so a line is read only if it could beat the collector's floor.
 */
export function rank(index: SearchIndex, query: Query, viewer: Viewer, collector: Collector) {
  const { text, starts, profileOf, profiles } = index;
  const { phrase, terms, countries } = query;
  const { floorFor, add } = collector;
  const scoreWords = wordScorer(index, query);
  const standings = new Uint8Array(profiles.length);
  const seen = new Uint8Array(profileOf.length);

  function consider(line: number, exactBonus: number, wholeBonus: number) {
    seen[line] = 1;
    const id = profileOf[line]!;
    const sure = (standings[id] ||= standingOf(profiles[id]!, viewer)) + exactBonus;
    const floor = floorFor(line);
    if (sure + wholeBonus + IN_NAME + LEADING <= floor) return;
    const bonus = scoreWords(line, profiles[id]!, wholeBonus);
    if (bonus !== null && sure + bonus > floor) add(line, sure + bonus);
  }

  // Every match has the longest term, which is likely to be the rarest.
  const lead = terms.reduce((best, term, i) => (term.length > terms[best]!.length ? i : best), 0);
  const needle = ` ${terms[lead]}`;
  // A lone letter is a word just begun: it means neither a whole word nor a country.
  const loneLetter = terms.join(' ').length === 1;
  const wholeBonus = loneLetter ? 0 : WHOLE;
  const isExact = lookoutFor(index, NAME_EDGE + spaced(phrase) + NAME_EDGE);

  let line = 0;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, starts[line + 1])) {
    while (starts[line + 1]! <= at) line++;
    consider(line, isExact(line) ? EXACT : 0, wholeBonus);
  }

  const named = countries[lead]!;
  if (loneLetter || named.size === 0) return;
  for (const profile of profiles) {
    if (!isKeptIn(profile, named)) continue;
    for (const kept of profile.lines) if (!seen[kept]) consider(kept, 0, wholeBonus);
  }
}
