import type { Books } from './sheets';

/** By rule date, then by country (`*` is every viewer): how many days later it was announced for. */
export type Announcements = Readonly<Record<string, Readonly<Record<string, number>>>>;

/** What can take a row off its rule's dates, besides a sighting. Few rows have either. */
export interface Moves {
  announced?: Announcements;
  /** The id of the day whose moves a span's end follows, as Ramadan's follows Eid al-Fitr. */
  closer?: string;
}

/**
 * Lists by page. Whoever views a page, no occurrence has a day outside `earliest` to `latest`,
 * which count from 1 January of its year, or is moved by more than `slack` days.
 */
export interface Schedules {
  /** One to a line. */
  rules: string;
  /** One to a line, for patterns.ts. Pages share them: `pattern` gives each page's position. */
  patterns: string;
  pattern: readonly number[];
  origin: readonly number[];
  /** It has one more, for the end of the last page. */
  firstLines: readonly number[];
  earliest: readonly number[];
  latest: readonly number[];
  slack: readonly number[];
  /** The pages that an announcement touches. */
  announced: Readonly<Record<number, true>>;
  /** Only for a rule that misses some covered year. */
  years: Readonly<Record<number, readonly [first: number, last: number]>>;
}

/** What many rows have alike, each kept once, one to a line. codes.ts reads them. */
export type SharedCodes = Record<'traits' | 'places' | 'years', string>;

/** `citation` is a position in `CompiledCatalogue.citations`. */
export type CompiledNotes = [citation: number, otherNames?: string[], about?: string];

/**
 * What ranking needs to know of a row, in the numbers of digits.ts. Rows that are alike share a
 * profile: `ofLine` gives its position in the other lists.
 */
export type CompiledProfiles = Record<
  'ofLine' | 'priority' | 'places' | 'shownFrom' | 'shownTo',
  string
>;

export interface Source {
  title: string;
  url: string | null;
  licence: string;
}

/**
 * Each row has a line. Rows that share a rule stand together and make a page: first one for each
 * fixed month and day, then one for each movable rule. Long text is in ASCII alone, since one other
 * character makes Hermes store a whole string as UTF-16.
 */
export interface CompiledCatalogue {
  schedules: Schedules;
  /** Read by rows.ts. */
  rows: Books;
  codes: SharedCodes;
  /** Each line's `CompiledNotes`, as JSON without its brackets. */
  notes: Books;
  /** Each line's `idHash`. */
  ids: () => string;
  /** Read by searchIndex.ts. */
  words: () => string;
  /** A line for each country: its code, then the words that a search may call it by. */
  countries: () => string;
  profiles: () => CompiledProfiles;
  /** A line for each set of sources that some row cites: positions in `sources`, with commas. */
  citations: () => string;
  sources: () => readonly Source[];
  /** By retired id, the id that took its place. */
  successors: () => Readonly<Record<string, string>>;
}
