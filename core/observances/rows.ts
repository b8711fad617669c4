import type { Observance } from '@/types/observance.types';

import { readPlaces, readTraits, readYears, type ShownYears } from './codes';
import type { CompiledCatalogue, Moves } from './compiled.types';
import { PAIR, readPair } from './digits';
import { openLines, openBooks } from './sheets';

export interface Entry {
  observance: Observance;
  page: number;
  line: number;
  years: ShownYears;
  moves: Moves;
}

export type RowDetails = [name: string, origin?: number | null, region?: string | null, Moves?];

const PLACES_AT = PAIR;
const YEARS_AT = 2 * PAIR;
const ID_AT = 3 * PAIR;
const UNMOVED: Moves = {};

/**
 * A row is the positions of its traits, places and years among the shared codes, its id, a space,
 * and its `RowDetails` as JSON. Most rows have only a plain name, which then stands alone.
 */
export function openRows({ rows, codes }: CompiledCatalogue) {
  // Metro would look the import up again for each row.
  const positionAt = readPair;
  const textOf = openBooks(rows);
  const traitsAt = openLines(codes.traits, readTraits);
  const placesAt = openLines(codes.places, readPlaces);
  const yearsAt = openLines(codes.years, readYears);

  function readRow(line: number, page: number, rule: string): Entry {
    const text = textOf(line);
    const traits = traitsAt(positionAt(text, 0));
    const places = placesAt(positionAt(text, PLACES_AT));
    const years = yearsAt(positionAt(text, YEARS_AT));
    const space = text.indexOf(' ', ID_AT);
    const rest = text.slice(space + 1);
    const details = rest[0] === '[' ? (JSON.parse(rest) as RowDetails) : null;
    // Fields are copied by name, since spreads are slow on Hermes.
    const observance = {
      id: text.slice(ID_AT, space),
      name: details?.[0] ?? rest,
      kind: traits.kind,
      rule,
      worldwide: places.worldwide,
      countries: places.countries,
      region: details?.[2] ?? null,
      religion: traits.religion,
      saint: traits.saint,
      moonDependent: traits.moonDependent,
      priority: traits.priority,
      tone: traits.tone,
      topics: traits.topics,
      firstYear: years.firstYear,
      lastYear: years.lastYear,
      originYear: details?.[1] ?? null,
    };
    return { observance, page, line, years, moves: details?.[3] ?? UNMOVED };
  }

  return {
    readRow,
    placesAt,
    traitsOf: (line: number) => traitsAt(positionAt(textOf(line), 0)),
    placesOf: (line: number) => placesAt(positionAt(textOf(line), PLACES_AT)),
    yearsOf: (line: number) => yearsAt(positionAt(textOf(line), YEARS_AT)),
  };
}
