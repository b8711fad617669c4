/** One occurrence, in the day numbers of core/dates/civil. */
export interface RuleDate {
  start: number;
  /** The last day; `start` unless the rule is a span. */
  end: number;
  estimated: boolean;
}

export interface DateRule {
  /** Whether a sighting or a local almanac can move the day. */
  moonDependent: boolean;
  /** Every occurrence that starts in the Gregorian year, in order: none, one or several. */
  inYear(year: number): RuleDate[];
}

/** A base, or a base with modifiers. It works in days, since a modifier can cross New Year. */
export interface Recurrence {
  moonDependent: boolean;
  /** In order, all that start from one day to the other. Some on either side may come too. */
  around(from: number, to: number): RuleDate[];
}

/** By a base's name, what reads the text after its colon. Each throws on text that it cannot use. */
export type Bases = Readonly<Record<string, (argument: string) => Recurrence>>;
