/** By rule date, then by country (`*` is every viewer): how many days later it was announced for. */
export type Announcements = Readonly<Record<string, Readonly<Record<string, number>>>>;

/** What few rows have. */
export interface RowExtras {
  origin?: number;
  region?: string;
  announced?: Announcements;
  /** The id of the day whose moves a span's end follows, as Ramadan's follows Eid al-Fitr. */
  closer?: string;
}

/** `traits`, `places` and `years` are read by codes.ts. `extras` is `RowExtras` as JSON. */
export type CompiledRow = [
  id: string,
  name: string,
  traits: string,
  places: string,
  years: string,
  extras: string,
];

/**
 * A movable rule. Whoever views it, no occurrence has a day outside `earliest` to `latest`, which
 * count from 1 January of its year, or is moved by more than `slack` days. Only a rule that misses
 * some covered year has `years`.
 */
export type Schedule = readonly [
  rule: string,
  earliest: number,
  latest: number,
  slack: number,
  years?: readonly [first: number, last: number],
];

/** `citation` is a position in `CompiledCatalogue.citations`. */
export type CompiledNotes = [citation: number, otherNames?: string[], about?: string];

export interface Source {
  title: string;
  url: string | null;
  licence: string;
}

/**
 * Rows that share a rule make a page: first one for each fixed month and day, then one for each
 * schedule. Long text stands behind functions, since Hermes copies a string into its heap only
 * when the code that names it runs.
 */
export interface CompiledCatalogue {
  /** Each is the cells of its `CompiledRow`s in one flat list, which Hermes loads fastest. */
  pages: readonly (() => readonly string[])[];
  schedules: readonly Schedule[];
  /** For each page, the `CompiledNotes` of its rows, one to a line, as JSON without its brackets. */
  notes: () => readonly string[];
  /** A line for each page, with the `idHash` of each of its rows. */
  ids: () => string;
  /** These two are read by searchIndex.ts. */
  words: () => string;
  profiles: () => string;
  /** Each set of sources that some row cites, as positions in `sources` parted by commas. */
  citations: () => readonly string[];
  sources: () => readonly Source[];
  /** By retired id, the id that took its place. */
  successors: () => Readonly<Record<string, string>>;
}
