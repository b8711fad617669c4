import type { DateRule, RuleDate } from '@/core/feasts/rule.types';
import type { Observance, ObservanceNotes } from '@/types/observance.types';
import { lazy, memoize } from '@/utils/memoize';

import {
  FIXED_PAGES,
  fixedRule,
  HASH_LENGTH,
  idHash,
  readPlaces,
  readTraits,
  readYears,
  ROW_CELLS,
  type ShownYears,
} from './codes';
import type { CompiledCatalogue, CompiledNotes, RowExtras } from './compiled.types';

/** Enough for every rule over a few years. */
const REMEMBERED_DATES = 6000;
/** More than the catalogue has. */
const REMEMBERED_IDS = 30_000;
const YEAR_KEYS = 10_000;

export interface Entry {
  observance: Observance;
  page: number;
  row: number;
  years: ShownYears;
  extras: RowExtras;
}

export type Pages = ReturnType<typeof openPages>;

function withLineStarts(text: string) {
  const starts = [0];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) starts.push(at + 1);
  starts.push(Infinity);
  return { text, starts };
}

/** Decodes the compiled catalogue, a page or a row at a time. */
export function openPages(compiled: CompiledCatalogue, ruleFor: (text: string) => DateRule) {
  const traitsOf = memoize(readTraits, Infinity);
  const placesOf = memoize(readPlaces, Infinity);
  const religiousYears = memoize((text: string) => readYears(text, true), Infinity);
  const secularYears = memoize((text: string) => readYears(text, false), Infinity);
  const extrasOf = memoize((json: string): RowExtras => (json ? JSON.parse(json) : {}), Infinity);
  const notes = lazy(compiled.notes);
  const citations = lazy(compiled.citations);
  const sources = lazy(compiled.sources);
  const successors = lazy(() => new Map(Object.entries(compiled.successors())));
  const hashes = lazy(() => withLineStarts(compiled.ids()));
  const decoded = new Map<number, Entry[]>();

  const scheduleOf = (page: number) =>
    page < FIXED_PAGES ? undefined : compiled.schedules[page - FIXED_PAGES];
  const ruleOf = (page: number) => scheduleOf(page)?.[0] ?? fixedRule(page);

  function decoderFor(page: number) {
    const rule = ruleOf(page);
    const moonDependent = page >= FIXED_PAGES && ruleFor(rule).moonDependent;
    const cells = compiled.pages[page]!();
    const decode = (row: number): Entry => {
      const at = row * ROW_CELLS;
      const traits = traitsOf(cells[at + 2]!);
      const places = placesOf(cells[at + 3]!);
      const years = (traits.religion ? religiousYears : secularYears)(cells[at + 4]!);
      const extras = extrasOf(cells[at + 5]!);
      // Fields are copied by name, since spreads are slow on Hermes.
      const observance = {
        id: cells[at]!,
        name: cells[at + 1]!,
        kind: traits.kind,
        rule,
        worldwide: places.worldwide,
        countries: places.countries,
        region: extras.region ?? null,
        religion: traits.religion,
        saint: traits.saint,
        moonDependent,
        priority: traits.priority,
        tone: traits.tone,
        topics: traits.topics,
        firstYear: years.firstYear,
        lastYear: years.lastYear,
        originYear: extras.origin ?? null,
      };
      return { observance, page, row, years, extras };
    };
    return { decode, rows: cells.length / ROW_CELLS };
  }

  function entriesOf(page: number): Entry[] {
    let entries = decoded.get(page);
    if (!entries) {
      const { decode, rows } = decoderFor(page);
      entries = [];
      for (let row = 0; row < rows; row++) entries[row] = decode(row);
      decoded.set(page, entries);
    }
    return entries;
  }

  function entryAt(page: number, row: number): Entry {
    return decoded.get(page)?.[row] ?? decoderFor(page).decode(row);
  }

  function findCurrent(id: string): Entry | null {
    const hash = idHash(id);
    const { text, starts } = hashes();
    let page = 0;
    for (let at = text.indexOf(hash); at >= 0; at = text.indexOf(hash, at + 1)) {
      while (starts[page + 1]! <= at) page++;
      const row = (at - starts[page]!) / HASH_LENGTH;
      const entry = Number.isInteger(row) ? entryAt(page, row) : null;
      if (entry?.observance.id === id) return entry;
    }
    return null;
  }

  const find = memoize((id: string) => {
    const entry = findCurrent(id);
    const successor = entry ? undefined : successors().get(id);
    return successor ? findCurrent(successor) : entry;
  }, REMEMBERED_IDS);

  function notesOf({ page, row }: Entry): ObservanceNotes {
    const line = notes()[page]!.split('\n')[row]!;
    const [citation, otherNames, about] = JSON.parse(`[${line}]`) as CompiledNotes;
    return {
      about: about ?? null,
      otherNames: otherNames ?? [],
      sources: citations()
        [citation]!.split(',')
        .map((position) => sources()[+position]!),
    };
  }

  const datesByKey = memoize(
    (key: number) => ruleFor(ruleOf(Math.floor(key / YEAR_KEYS))).inYear(key % YEAR_KEYS),
    REMEMBERED_DATES
  );
  const datesOf = (page: number, year: number): RuleDate[] => datesByKey(page * YEAR_KEYS + year);

  return { schedules: compiled.schedules, scheduleOf, entriesOf, entryAt, find, notesOf, datesOf };
}
