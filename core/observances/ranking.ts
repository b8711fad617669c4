import type { DayGroup, Viewer } from '@/types/observance.types';

import { groupByPlace } from './listing';
import { NAME_END, type Profile, type SearchIndex, spaced } from './searchIndex';

const PER_PRIORITY = 4;
const NEARNESS: Record<DayGroup, number> = { home: 10, followed: 6, world: 3, interests: 0 };
/** Every term is a whole word. */
const WHOLE = 7;
/** Every term is in the name itself, or is its country. */
const IN_NAME = 2;
/** The name begins with the first term. */
const LEADING = 2;
/** The query is the whole of the name or of another name. */
const EXACT = 10;

export interface Query {
  /** In the order typed. */
  terms: readonly string[];
  /** For each term, the countries that have a name with a word that begins with it. */
  countries: readonly ReadonlySet<string>[];
}

/** Where `rank` sends its matches. */
export interface Collector {
  /** The score that a line must beat to be of any use. */
  floorFor(line: number): number;
  add(line: number, score: number): void;
}

const isKeptIn = (profile: Profile, countries: ReadonlySet<string>) =>
  countries.size > 0 && profile.countries.some((country) => countries.has(country));

/** Scores the lines in which each term begins a word or names a country that keeps the day. */
export function rank(index: SearchIndex, query: Query, viewer: Viewer, collector: Collector) {
  const { text, starts, wordEnds, profileOf, profiles } = index;
  const { terms, countries } = query;
  const beginnings = terms.map((term) => ` ${term}`);
  const wholes = terms.map((term) => ` ${term} `);
  const exact = NAME_END + spaced(terms) + NAME_END;
  const standings = new Uint8Array(profiles.length);

  function standingOf(profile: Profile): number {
    const atHome = profile.worldwide && profile.countries.includes(viewer.home ?? '');
    return (
      profile.priority * PER_PRIORITY + NEARNESS[atHome ? 'home' : groupByPlace(profile, viewer)]
    );
  }

  function bonusOf(line: number, profile: Profile): number | null {
    const words = text.slice(starts[line], wordEnds[line]);
    const nameEnd = words.indexOf(NAME_END);
    let whole = WHOLE;
    let inName = IN_NAME;
    let leading = 0;
    for (let i = 0; i < terms.length; i++) {
      const at = words.indexOf(beginnings[i]!);
      if (i === 0 && at === 0) leading = LEADING;
      if (at < 0) {
        if (!isKeptIn(profile, countries[i]!)) return null;
        if (terms.length === 1) return 0;
        continue;
      }
      if (whole && !words.includes(wholes[i]!, at)) whole = 0;
      if (nameEnd >= 0 && at > nameEnd) inName = 0;
    }
    const isExact = whole > 0 && (NAME_END + words + NAME_END).includes(exact);
    return whole + inName + leading + (isExact ? EXACT : 0);
  }

  function consider(line: number, mostBonus: number) {
    const id = profileOf[line]!;
    const standing = (standings[id] ||= standingOf(profiles[id]!));
    const floor = collector.floorFor(line);
    if (standing + mostBonus <= floor) return;
    const bonus = bonusOf(line, profiles[id]!);
    if (bonus !== null && standing + bonus > floor) collector.add(line, standing + bonus);
  }

  // Every match has the longest term, which is likely to be the rarest.
  const lead = terms.reduce((best, term, i) => (term.length > terms[best]!.length ? i : best), 0);
  const needle = beginnings[lead]!;
  const seen = new Uint8Array(profileOf.length);
  let line = 0;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, starts[line + 1])) {
    while (starts[line + 1]! <= at) line++;
    seen[line] = 1;
    consider(line, WHOLE + IN_NAME + LEADING + EXACT);
  }
  profiles.forEach((profile) => {
    if (!isKeptIn(profile, countries[lead]!)) return;
    profile.lines.forEach((kept) => {
      if (!seen[kept]) consider(kept, WHOLE + IN_NAME + LEADING);
    });
  });
}
