import { dayNumberOf } from '@/core/dates/civil';
import { ruleFor } from '@/data/calendars/rules';
import { regionMatters, regionsOf } from '@/data/countries/regions';
import type { Coverage } from '@/types/holiday.types';
import { groupBy } from '@/utils/lists';

import { feastName, withFlags, type Entry, type HolidayDay, type Traits } from './entries';
import type { CountryEntries } from './files';
import { isKeptIn, makeupsFor } from './makeup';

function daysOf({ rule, traits, makeup, appliesIn }: Entry, year: number): HolidayDay[] {
  const days: HolidayDay[] = [];
  if (!appliesIn(year)) return days;
  const dates = ruleFor(rule);
  const known = dates.moonDependent ? withFlags(traits, 'moonDependent') : traits;
  for (const { start, end, estimated } of dates.inYear(year)) {
    for (let day = start; day <= end; day++) {
      days.push({ day, traits: estimated ? withFlags(known, 'estimated') : known, makeup });
    }
  }
  return days;
}

/** What is left of a holiday once `regions` stop keeping it; no regions means the nation. */
function without(traits: Traits, regions: readonly string[]): Traits | null {
  if (traits.regions.length === 0) {
    if (regions.length === 0) return null;
    return { ...traits, except: [...new Set([...traits.except, ...regions])].sort() };
  }
  const left = traits.regions.filter((region) => !regions.includes(region));
  return left.length > 0 ? { ...traits, regions: left } : null;
}

function afterDropping(days: HolidayDay[], entry: Entry, year: number): HolidayDay[] {
  const { name, regions } = entry.traits;
  const onlyOn = entry.change === 'drop' && entry.rule ? daysOf(entry, year) : null;
  if (name === '*' && !onlyOn && regions.length === 0) return [];
  return days.flatMap((holiday) => {
    const { day, traits } = holiday;
    const named = name === '*' || name === traits.name || name === feastName(traits.name);
    if (!named || onlyOn?.every((other) => other.day !== day)) return holiday;
    const left = without(traits, regions);
    return left ? { day, traits: left } : [];
  });
}

/** Each place keeps a holiday once a day: a day off before others, nationwide before regional. */
function withoutRepeats(days: readonly HolidayDay[]): HolidayDay[] {
  const rank = ({ type, regions }: Traits) =>
    (type === 'public' ? 0 : 2) + Math.sign(regions.length);
  const kept: HolidayDay[] = [];
  for (const holiday of days.toSorted((a, b) => a.day - b.day || rank(a.traits) - rank(b.traits))) {
    const { day, traits } = holiday;
    const twins = kept.filter((other) => other.day === day && other.traits.name === traits.name);
    const isNew = (region?: string) => !twins.some((twin) => isKeptIn(twin.traits, region));
    if (twins.length === 0) {
      kept.push(holiday);
    } else if (traits.regions.some(isNew)) {
      kept.push({ day, traits: { ...traits, regions: traits.regions.filter(isNew) } });
    } else if (traits.regions.length === 0 && isNew()) {
      const except = [...traits.except, ...twins.flatMap((twin) => twin.traits.regions)];
      kept.push({ day, traits: { ...traits, except: [...new Set(except)].sort() } });
    }
  }
  return kept;
}

/** A date that every region takes off is nationwide, under the name that most of them use. */
function withSharedDays(country: string, days: readonly HolidayDay[]): readonly HolidayDay[] {
  const all = regionsOf(country).map(({ code }) => code.slice(country.length + 1));
  // Elsewhere the regions on record may be only those that differ from the rest of the country.
  if (!regionMatters(country)) return days;
  const daysOff = groupBy(
    days.filter(({ traits }) => traits.type === 'public'),
    ({ day }) => day
  );
  return days.map((holiday) => {
    const same = (daysOff.get(holiday.day) ?? []).map(({ traits }) => traits);
    const [widest] = same.toSorted((a, b) => b.regions.length - a.regions.length);
    const isOffIn = (region?: string) => same.some((traits) => isKeptIn(traits, region));
    if (holiday.traits !== widest || isOffIn() || !all.every(isOffIn)) return holiday;
    const except = all.filter((region) => !widest.regions.includes(region)).sort();
    return { ...holiday, traits: { ...widest, regions: [], except } };
  });
}

/** A country's holidays in one year, corrected and in order of date. */
export function holidaysIn({ country, table, corrections }: CountryEntries, year: number) {
  let days: HolidayDay[] = [];
  for (const entry of table) if (entry.appliesIn(year)) days.push(...daysOf(entry, year));
  for (const entry of corrections) {
    const { change } = entry;
    if (change === 'partial') continue;
    if (change !== 'add' && entry.appliesIn(year)) days = afterDropping(days, entry, year);
    // A span or a substitute can cross New Year in either direction.
    if (change !== 'drop') {
      for (let near = year - 1; near <= year + 1; near++) days.push(...daysOf(entry, near));
    }
  }
  days.push(...makeupsFor(country, days));
  const [first, last] = [dayNumberOf(year, 1, 1), dayNumberOf(year, 12, 31)];
  const inYear = days.filter(({ day }) => day >= first && day <= last);
  return withSharedDays(country, withoutRepeats(inYear));
}

export function coverageOf({ corrections }: CountryEntries, year: number): Coverage {
  const partial = corrections.some((entry) => entry.change === 'partial' && entry.appliesIn(year));
  return partial ? 'partial' : 'complete';
}
