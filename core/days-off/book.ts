import type { FollowedCountry } from '@/core/countries/following';
import { yearOf } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';
import type { WeekendPeriod } from '@/types/holiday.types';
import type { Vantage } from '@/types/observance.types';
import { compareText, groupBy } from '@/utils/lists';
import { memoize } from '@/utils/memoize';

import type { HolidayYear, ListedHoliday, OwnDaysOff, WorkCalendar } from './daysOff.types';
import { listFor } from './regions';
import { withSightings } from './sightings';
import { workCalendar } from './workCalendar';

/** The holidays on this phone, as this user sees them. Reading never fetches. */
export interface HolidayBook {
  /** Home first. */
  countries: readonly FollowedCountry[];
  /** Any country's whole list; null while it is not loaded. */
  year(country: string, year: number): HolidayYear | null;
  /** One country's list, narrowed to its region if it is followed with one. */
  listed(country: string, year: number): readonly ListedHoliday[];
  /** The followed countries' lists together, by date and then in the user's order. */
  followedIn(year: number): readonly ListedHoliday[];
  /** The followed countries' holidays on a date, home first. */
  on(date: CivilDate): readonly ListedHoliday[];
  /** Any country's official days off. */
  calendarOf(country: string): WorkCalendar;
  /** Home's, with the user's own changes. */
  mine: WorkCalendar;
}

interface Sources {
  countries: readonly FollowedCountry[];
  own: OwnDaysOff;
  sightings?: Vantage['sightings'];
  /** As the server gave it. */
  year: HolidayBook['year'];
  weekendsOf(country: string, region: string | null): readonly WeekendPeriod[];
}

const YEARS_KEPT = 4;
const COUNTRIES_KEPT = 16;
const NONE: readonly ListedHoliday[] = [];

export function openHolidayBook(sources: Sources): HolidayBook {
  const { countries, own, sightings = {}, weekendsOf } = sources;
  const home = countries[0]?.code ?? '';
  const homeYear = memoize(
    (wanted: number) => withSightings((other) => sources.year(home, other), wanted, sightings),
    YEARS_KEPT
  );
  const year = (country: string, wanted: number) =>
    country === home ? homeYear(wanted) : sources.year(country, wanted);
  const regionOf = (country: string) =>
    countries.find(({ code }) => code === country)?.region ?? null;

  function calendarOf(country: string, changes?: OwnDaysOff) {
    const region = regionOf(country);
    return workCalendar({
      region,
      weekends: weekendsOf(country, region),
      holidaysIn: (wanted) => year(country, wanted),
      own: changes,
    });
  }

  const listsIn = memoize(
    (wanted: number) =>
      memoize(
        (country: string) => listFor(year(country, wanted)?.holidays ?? [], regionOf(country)),
        COUNTRIES_KEPT
      ),
    YEARS_KEPT
  );
  const allIn = (wanted: number) => countries.flatMap(({ code }) => listsIn(wanted)(code));
  const byDateIn = memoize(
    (wanted: number) => groupBy(allIn(wanted), ({ date }) => date),
    YEARS_KEPT
  );

  return {
    countries,
    year,
    listed: (country, wanted) => listsIn(wanted)(country),
    followedIn: memoize(
      (wanted: number) =>
        [...byDateIn(wanted)].sort(([a], [b]) => compareText(a, b)).flatMap(([, day]) => day),
      YEARS_KEPT
    ),
    on: (date) => byDateIn(yearOf(date)).get(date) ?? NONE,
    calendarOf: memoize((country: string) => calendarOf(country), COUNTRIES_KEPT),
    mine: calendarOf(home, own),
  };
}
