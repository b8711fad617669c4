import { memoize } from '@/utils/memoize';

import type { CompiledCatalogue } from './compiled.types';
import { readPairs } from './digits';
import { MARK, markRows } from './postings';

/** The earlier words of a query are asked for again at each keystroke. */
const REMEMBERED_TERMS = 30;

/** Besides their words, rows are listed under these keys, which no term can begin. */
export const countryKey = (code: string) => `#${code}`;
export const lengthKey = (name: readonly string[]) => `#${name.join(' ').length}#`;

export type SearchIndex = ReturnType<typeof openIndex>;

export function openIndex(compiled: CompiledCatalogue) {
  const postings = compiled.words();
  const countries = compiled.countries().split('\n');
  const profiles = compiled.profiles();
  const profileOf = readPairs(profiles.ofLine);

  function marksUnder(beginning: string) {
    const marks = new Uint8Array(profileOf.length);
    markRows(postings, beginning, MARK.inWords | MARK.whole, marks);
    return marks;
  }

  function withCountries(term: string) {
    const marks = marksUnder(term);
    const beginning = ` ${term}`;
    for (const country of countries.filter((words) => words.includes(beginning))) {
      markRows(
        postings,
        countryKey(country.slice(0, country.indexOf(' '))),
        MARK.inCountries,
        marks
      );
    }
    return marks;
  }

  return {
    profileOf,
    priority: readPairs(profiles.priority),
    places: readPairs(profiles.places),
    shownFrom: readPairs(profiles.shownFrom),
    shownTo: readPairs(profiles.shownTo),
    /** By line, as `MARK` bits, how a row's words or other keys have the beginning. */
    marksUnder,
    /** The same, for a term that may also name a country. */
    marksOf: memoize(withCountries, REMEMBERED_TERMS),
  };
}
