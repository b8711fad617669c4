import { citySearch } from '@/core/clocks/cities';
import { COUNTRY_OTHER_NAMES, countryName } from '@/data/countries/names';
import { lazy } from '@/utils/memoize';

import { cityTable } from './generated/cities';

const search = lazy(() =>
  citySearch(cityTable(), (code) => ({
    name: countryName(code),
    others: COUNTRY_OTHER_NAMES[code] ?? '',
  }))
);

/** The table is read on the first call. An empty query gives the largest cities. */
export const findCities = (query: string, limit = 50) => search()(query, limit);
