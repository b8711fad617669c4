import type { CivilDate, DateRange } from './date.types';

export const KINDS = ['international', 'national', 'religious', 'awareness', 'fun'] as const;
export type Kind = (typeof KINDS)[number];

export const RELIGIONS = [
  'christian',
  'islamic',
  'african-traditional',
  'hindu',
  'buddhist',
  'jewish',
  'sikh',
  'jain',
  'bahai',
  'shinto',
  'taoist',
  'zoroastrian',
  'yazidi',
  'rastafari',
  'pagan',
] as const;
export type Religion = (typeof RELIGIONS)[number];

export const INTERESTS = [...KINDS, ...RELIGIONS, 'saints'] as const;
export type InterestKey = (typeof INTERESTS)[number];

export const TONES = ['festive', 'neutral', 'solemn', 'contested'] as const;
export type Tone = (typeof TONES)[number];

export const TOPICS = [
  'food',
  'health',
  'education',
  'faith',
  'family',
  'love',
  'nation',
  'remembrance',
  'rights',
  'peace',
  'nature',
  'animals',
  'science',
  'technology',
  'arts',
  'sport',
  'work',
  'business',
  'travel',
  'culture',
  'season',
  'play',
] as const;
export type Topic = (typeof TOPICS)[number];

export const SECOND_CALENDARS = ['hijri', 'hebrew', 'chinese'] as const;
export type SecondCalendar = (typeof SECOND_CALENDARS)[number];

export interface Observance {
  id: string;
  name: string;
  kind: Kind;
  /** In the rule language of docs/date-rules.md. */
  rule: string;
  /** A worldwide day can also name the countries that keep it officially. */
  worldwide: boolean;
  countries: readonly string[];
  /** The name of the place, where only part of the country keeps the day. */
  region: string | null;
  religion: Religion | null;
  /** A minor saint's day. */
  saint: boolean;
  moonDependent: boolean;
  /** From 1 to 5; 5 matters most. */
  priority: number;
  tone: Tone;
  /** The first is the main one. */
  topics: readonly Topic[];
  firstYear: number | null;
  lastYear: number | null;
  /** The year that anniversaries count from: 1960 makes 2027 the 67th. */
  originYear: number | null;
}

/** Long text, kept apart so that listing a day never loads it. */
export interface ObservanceNotes {
  about: string | null;
  otherNames: readonly string[];
  sources: readonly { title: string; url: string | null }[];
}

export interface Occurrence {
  observance: Observance;
  /** The first day, for this viewer. */
  date: CivilDate;
  /** The last day; `date` unless the observance is a span. */
  endDate: CivilDate;
  /** The date that the rule gives, before an announcement or the user moves it. */
  ruleDate: CivilDate;
  basis: 'rule' | 'estimate' | 'announced' | 'user';
}

/** What makes a date differ from one user to the next. */
export interface Vantage {
  /** Whose announced dates apply. */
  home: string | null;
  /** Where the user moved an occurrence to, by `<observance id>@<rule date>`. */
  sightings: Readonly<Record<string, CivilDate>>;
}

/** What decides which observances a user sees, and in which order. */
export interface Viewer extends Vantage {
  /** The followed countries other than home, in the user's order. */
  followed: readonly string[];
  interests: ReadonlySet<InterestKey>;
}

export const DAY_GROUPS = ['world', 'home', 'followed', 'interests'] as const;
export type DayGroup = (typeof DAY_GROUPS)[number];

/** One date as one viewer sees it. Each occurrence stands in one list, highest priority first. */
export interface DayListing {
  groups: Record<DayGroup, Occurrence[]>;
  /** Spans that began earlier and still run, of those that the viewer sees. */
  running: Occurrence[];
  /** What the viewer's interests hide. */
  hidden: Occurrence[];
}

export interface SearchResults {
  /** Matches that begin or run in the range, by date and then rank. */
  inRange: Occurrence[];
  /** The other matches, best first, each at its next date after the range begins, or its last. */
  elsewhere: Occurrence[];
  /** Whether the limit cut either list. */
  more: boolean;
}

export interface Catalogue {
  get(id: string): Observance | null;
  notes(id: string): ObservanceNotes;
  /** Everything that begins on the date. */
  on(date: CivilDate, vantage: Vantage): Occurrence[];
  /** Enough of that to hold the viewer's top `count`. */
  foremost(date: CivilDate, viewer: Viewer, count: number): Occurrence[];
  /** Spans that began before the date and include it. */
  running(date: CivilDate, vantage: Vantage): Occurrence[];
  /** The first occurrence that begins on or after the date. */
  next(id: string, from: CivilDate, vantage: Vantage): Occurrence | null;
  /** By name, other name or country, ignoring case and accents. `limit` is for each list. */
  search(query: string, range: DateRange, viewer: Viewer, limit: number): SearchResults;
}

/** What tools need beyond the screens' `Catalogue`. */
export interface WholeCatalogue extends Catalogue {
  /** This decodes every row, so the app does not call it. */
  all(): Observance[];
  /** In order, the occurrences that begin in the range. */
  between(id: string, range: DateRange, vantage: Vantage): Occurrence[];
  /** Which countries announced dates of their own, and for which occurrences. */
  announcements(id: string): { country: string; ruleDate: CivilDate }[];
}
