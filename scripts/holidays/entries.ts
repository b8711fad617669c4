import * as v from 'valibot';

import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { fromDayNumber, yearOf } from '@/core/dates/civil';
import { HOLIDAY_TYPES, type Holiday } from '@/types/holiday.types';
import { memoize } from '@/utils/memoize';

export const ALL_YEARS = Array.from(
  { length: LAST_YEAR - FIRST_YEAR + 1 },
  (_, i) => FIRST_YEAR + i
);

export const yearOfDay = memoize((day: number) => yearOf(fromDayNumber(day)), Infinity);

const FLAGS = ['moonDependent', 'estimated', 'substitute', 'workingDay'] as const;
export type Flag = (typeof FLAGS)[number];

/** Everything about a holiday but its date. Regions go without their country: `SCT`. */
export interface Traits {
  name: string;
  type: Holiday['type'];
  /** Empty for a nationwide day. */
  regions: readonly string[];
  except: readonly string[];
  flags: readonly Flag[];
}

export interface HolidayDay {
  /** A day number of core/dates/civil. */
  day: number;
  traits: Traits;
  /** The weekdays on which it earns a substitute that is not listed yet. */
  makeup?: readonly string[];
}

export function withFlags(traits: Traits, ...added: Flag[]): Traits {
  if (added.every((flag) => traits.flags.includes(flag))) return traits;
  const flags = FLAGS.filter((flag) => traits.flags.includes(flag) || added.includes(flag));
  return { ...traits, flags };
}

const OBSERVED = ' (observed)';
export const substituteName = (name: string) => name + OBSERVED;

/** The name of the holiday itself, given its own or its substitute's. */
export const feastName = (name: string) =>
  name.endsWith(OBSERVED) ? name.slice(0, -OBSERVED.length) : name;

const text = v.optional(v.string(), '');
const words = <Word extends string>(word: v.GenericSchema<string, Word>) =>
  v.pipe(
    text,
    v.transform((cell) => cell.split(' ').filter(Boolean)),
    v.array(word)
  );

function yearTest(spans: readonly string[]): (year: number) => boolean {
  const bounds = (spans.length > 0 ? spans : ['-']).map((span) => {
    const [from, to = from] = span.split('-');
    return { from: Number(from || FIRST_YEAR), to: Number(to || LAST_YEAR) };
  });
  return (year) => bounds.some(({ from, to }) => year >= from && year <= to);
}

/** A line of a generated table or of a country's corrections (docs/holidays.md). */
export const entrySchema = v.pipe(
  v.object({
    change: v.optional(v.picklist(['add', 'drop', 'replace', 'partial']), 'add'),
    name: v.pipe(v.string(), v.nonEmpty()),
    rule: text,
    years: words(v.pipe(v.string(), v.regex(/^(\d{4}|(\d{4})?-(\d{4})?)$/))),
    type: v.picklist([...HOLIDAY_TYPES, '']),
    regions: words(v.pipe(v.string(), v.regex(/^-?[A-Z\d]{1,3}$/))),
    flags: words(v.picklist(FLAGS)),
    makeup: words(v.pipe(v.string(), v.regex(/^(sun|mon|tue|wed|thu|fri|sat)([+-]\d)?$/))),
    source: text,
  }),
  v.transform(({ name, type, regions, flags, years, ...rest }) => {
    const traits: Traits = {
      name,
      type: type || 'public',
      regions: regions.filter((code) => !code.startsWith('-')),
      except: regions.filter((code) => code.startsWith('-')).map((code) => code.slice(1)),
      flags,
    };
    return { ...rest, traits, appliesIn: yearTest(years) };
  })
);

export type Entry = v.InferOutput<typeof entrySchema>;
