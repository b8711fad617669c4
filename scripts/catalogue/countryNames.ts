import { COUNTRY_NAMES, COUNTRY_OTHER_NAMES } from '@/data/countries/names';

/** "Nigeria's" and "Nigerian" find Nigeria's days. */
const formsOf = (name: string) => `${name}s${name.endsWith('a') ? ` ${name}n` : ''}`;

/** By code, words whose beginnings a search might call a country by. */
export const searchableCountries = (): [code: string, names: string][] =>
  Object.entries(COUNTRY_NAMES).map(([code, name]) => [
    code,
    `${formsOf(name)} ${COUNTRY_OTHER_NAMES[code] ?? ''}`,
  ]);
