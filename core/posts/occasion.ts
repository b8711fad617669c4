import { yearOf } from '@/core/dates/civil';
import type { Observance, Viewer } from '@/types/observance.types';
import type { Subject } from '@/types/post.types';

/** A subject with the facts that its post draws on. */
export interface Occasion extends Subject {
  about: string | null;
  /** Whose day it is, for a national day. */
  nation: { name: string; isHome: boolean; flag: readonly string[] | null } | null;
}

export const isSober = ({ tone }: Observance) => tone === 'solemn' || tone === 'contested';

/** Whether the day is about the country itself, and so is kept with its flag. */
export const isFlagDay = (day: Observance) =>
  day.topics[0] === 'nation' && !day.region && !isSober(day);

/** Null for a day that several countries share, unless one of them is the user's. */
export function countryOf(day: Observance, { home, followed }: Viewer): string | null {
  if (day.kind !== 'national' || day.worldwide) return null;
  if (day.countries.length === 1) return day.countries[0] ?? null;
  // A day that territories share with their state has that state's code in its id.
  const owner = day.id.split('-')[0]?.toUpperCase();
  return [home, ...followed, owner].find((code) => code && day.countries.includes(code)) ?? null;
}

/** The anniversary that a festive flag day celebrates. */
export function ageOf({ observance, source }: Subject): number | null {
  if (!isFlagDay(observance) || observance.tone !== 'festive' || !observance.originYear)
    return null;
  const age = yearOf(source.date) - observance.originYear;
  return age > 0 ? age : null;
}
