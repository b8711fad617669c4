import type { CompiledCatalogue } from '@/core/observances/compiled.types';
import { writePairs } from '@/core/observances/digits';
import { MARK, writePostings } from '@/core/observances/postings';
import { countryKey, lengthKey } from '@/core/observances/searchIndex';
import { indexWords } from '@/core/observances/words';
import { groupBy } from '@/utils/lists';

import { searchableCountries } from './countryNames';
import type { Row } from './rows';
import { sharedBy } from './shared';

function postingsOf(row: Row, line: number) {
  const name = indexWords(row.name);
  const names = [name, ...row.otherNames.map(indexWords)];
  const keys = [...names.flat(), ...names.map(lengthKey), ...row.countries.map(countryKey)];
  return [...new Set(keys)].map((key) => ({
    key,
    line,
    bits: (name.includes(key) ? MARK.inName : 0) | (name[0] === key ? MARK.leading : 0),
  }));
}

/** `rows` are in order of line. */
export function compileSearch(
  rows: readonly Row[],
  placesPosition: (row: Row) => number
): Pick<CompiledCatalogue, 'words' | 'countries' | 'profiles'> {
  const { examples, positionOf } = sharedBy(rows, (row) =>
    [row.priority, row.shownFrom, row.shownTo, row.places].join()
  );
  const byProfile = (valueOf: (row: Row) => number) => writePairs(examples.map(valueOf));
  return {
    words: () => writePostings(groupBy(rows.flatMap(postingsOf), ({ key }) => key)),
    countries: () =>
      searchableCountries()
        .map(([code, names]) => [code, ...indexWords(names)].join(' '))
        .join('\n'),
    profiles: () => ({
      ofLine: writePairs(rows.map(positionOf)),
      priority: byProfile((row) => row.priority),
      places: byProfile(placesPosition),
      shownFrom: byProfile((row) => row.shownFrom),
      shownTo: byProfile((row) => row.shownTo),
    }),
  };
}
