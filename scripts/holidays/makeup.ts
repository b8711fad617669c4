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
 * The days off given for holidays that fall on a weekday named in their `makeup`: `sat-1` gives
 * the day before, and a bare `sun` the next day that is neither a weekend nor a holiday.
 */
export function makeupsFor(country: string, days: readonly HolidayDay[]): HolidayDay[] {
  const all = [...days];
  const owed = days.filter(({ makeup }) => makeup?.length).sort((a, b) => a.day - b.day);
  for (const { day, traits, makeup } of owed) {
    const term = makeup?.find((text) => weekdayNamed(text.slice(0, 3)) === weekdayOfDayNumber(day));
    if (!term) continue;
    const [region] = traits.regions;
    const isDayOff = (other: HolidayDay) =>
      other.traits.type === 'public' && isKeptIn(other.traits, region);
    const isTaken = (candidate: number) =>
      isWeekend(country, region, candidate) ||
      all.some((other) => other.day === candidate && isDayOff(other));
    const offset = term.slice(3);
    let given = day + Number(offset || 1);
    while (!offset && isTaken(given)) given++;
    const name = substituteName(traits.name);
    all.push({ day: given, traits: withFlags({ ...traits, name }, 'substitute') });
  }
  return all.slice(days.length);
}
