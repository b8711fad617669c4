import { COUNTRY_NAMES, COUNTRY_OTHER_NAMES } from '@/data/countries/names';

/** By code, all that a search might call a country. */
export const searchableCountries = (): [code: string, names: string][] =>
  Object.keys(COUNTRY_NAMES).map((code) => [
    code,
    `${COUNTRY_NAMES[code]} ${COUNTRY_OTHER_NAMES[code] ?? ''}`,
  ]);
