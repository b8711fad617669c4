import { yearOf } from '@/core/dates/civil';
import type { Observance, Viewer } from '@/types/observance.types';
import type { Subject } from '@/types/post.types';

/** A subject with the facts that its post draws on. */
export interface Occasion extends Subject {
  about: string | null;
  isKeptAtHome: boolean;
  /** Whose day it is, for a national day. */
  nation: { name: string; isHome: boolean; flag: readonly string[] | null } | null;
}

export const isSober = ({ tone }: Observance) => tone === 'solemn' || tone === 'contested';

/** Whether the day is about the country itself, and so is kept with its flag. */
export const isFlagDay = (day: Observance) =>
  day.topics[0] === 'nation' && !day.region && !isSober(day);

/** Whose day it is, where others keep it too. Most ids begin with the owner's code instead. */
const OWNERS: Record<string, string> = {
  'australia-day': 'AU',
  'waitangi-day': 'NZ',
  'ohi-day': 'GR',
  'presidents-day': 'US',
  'kings-day': 'NL',
};

/** Null where a flag could be the wrong one, as when the user's country keeps another's day. */
export function countryOf(day: Observance, { home }: Viewer): string | null {
  const { id, kind, worldwide, countries } = day;
  if (kind !== 'national' || worldwide) return null;
  const owner = OWNERS[id] ?? /^([a-z]{2})-/.exec(id)?.[1]?.toUpperCase();
  if (home && countries.includes(home)) return (owner ?? home) === home ? home : null;
  return owner ?? (countries.length === 1 ? countries[0]! : null);
}

/** The anniversary that a festive flag day celebrates. */
export function ageOf({ observance, source }: Subject): number | null {
  if (!isFlagDay(observance) || observance.tone !== 'festive' || !observance.originYear)
    return null;
  const age = yearOf(source.date) - observance.originYear;
  return age > 0 ? age : null;
}
