import { isDeepStrictEqual } from 'node:util';

import { ALL_YEARS } from '../entries';
import type { CountryEntries } from '../files';
import { holidaysIn } from '../year';

/** Names each correction that changes no year, as happens once the package has caught up. */
export function redundantCorrections(entries: CountryEntries): string[] {
  return entries.corrections.flatMap((correction, i) => {
    const others = { ...entries, corrections: entries.corrections.toSpliced(i, 1) };
    const matters =
      correction.change === 'partial' ||
      ALL_YEARS.filter(correction.appliesIn).some(
        (year) => !isDeepStrictEqual(holidaysIn(entries, year), holidaysIn(others, year))
      );
    return matters ? [] : `${entries.country}.tsv, line ${i + 2}: ${correction.traits.name}`;
  });
}
