import { fromDayNumber, weekdayOfDayNumber } from '@/core/dates/civil';
import { weekdayNamed } from '@/core/feasts/syntax';
import { weekendHistory } from '@/data/countries/weekends';

import { substituteName, withFlags, type HolidayDay, type Traits } from './entries';

export function isWeekend(country: string, region: string | undefined, day: number): boolean {
  const date = fromDayNumber(day);
  const history = weekendHistory(country, region ? `${country}-${region}` : null);
  const period = history.findLast(({ from }) => from <= date);
  return period?.days.includes(weekdayOfDayNumber(day)) ?? false;
}

/** Without a region, whether the day is nationwide. */
export function isKeptIn({ regions, except }: Traits, region: string | undefined): boolean {
  if (region === undefined) return regions.length === 0;
  return regions.length === 0 ? !except.includes(region) : regions.includes(region);
}

/**
 * The day off given for a holiday that falls on a weekday named in `terms`: `sat-1` gives the day
 * before, and a bare `sun` the next day that is neither a weekend nor among `others`.
 */
export function makeupFor(
  country: string,
  { day, traits }: HolidayDay,
  terms: readonly string[],
  others: readonly HolidayDay[]
): HolidayDay | null {
  const term = terms.find((text) => weekdayNamed(text.slice(0, 3)) === weekdayOfDayNumber(day));
  if (!term) return null;
  const [region] = traits.regions;
  const isOff = (candidate: number) =>
    isWeekend(country, region, candidate) ||
    others.some(
      (other) =>
        other.day === candidate && other.traits.type === 'public' && isKeptIn(other.traits, region)
    );
  const offset = term.slice(3);
  let given = day + Number(offset || 1);
  while (!offset && isOff(given)) given++;
  return {
    day: given,
    traits: withFlags({ ...traits, name: substituteName(traits.name) }, 'substitute'),
  };
}
