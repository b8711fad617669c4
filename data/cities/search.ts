import { citySearch } from '@/core/clocks/cities';
import { COUNTRY_OTHER_NAMES, countryName } from '@/data/countries/names';
import { groupBy } from '@/utils/lists';
import { lazy } from '@/utils/memoize';

import { cityTable } from './generated/cities';

const SHOWN = 50;

const search = lazy(() =>
  citySearch(cityTable(), (code) => ({
    name: countryName(code),
    others: COUNTRY_OTHER_NAMES[code] ?? '',
  }))
);

/** The table is read on the first call. An empty query gives the largest cities. */
export const findCities = (query: string, limit = SHOWN) => search()(query, limit);

const largestInEachTime = lazy(() => {
  const groups = groupBy(findCities('', Infinity), (city) => city.country + city.zoneName);
  return [...groups.values()].map((cities) => cities[0]!);
});

/** What to offer before anything is typed: one city for each country's time, these countries first. */
export function suggestCities(countries: readonly string[]) {
  const all = largestInEachTime();
  const theirs = countries.flatMap((code) => all.filter((city) => city.country === code));
  return [...new Set([...theirs, ...all])].slice(0, SHOWN);
}
