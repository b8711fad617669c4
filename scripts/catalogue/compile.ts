import { FIRST_DATE } from '@/core/dates/civil';
import { FIXED_PAGES, fixedRule, idHash, writeTraits, writeYears } from '@/core/observances/codes';
import type { CompiledCatalogue, CompiledNotes, Moves } from '@/core/observances/compiled.types';
import { writePairs } from '@/core/observances/digits';
import { compareOccurrences } from '@/core/observances/order';
import type { RowDetails } from '@/core/observances/rows';
import { writeBooks } from '@/core/observances/sheets';
import type { Occurrence } from '@/types/observance.types';
import { groupBy } from '@/utils/lists';
import { lazy } from '@/utils/memoize';

import { compileSchedules, type Page } from './compileSchedules';
import { compileSearch } from './compileSearch';
import type { Contents } from './contents';
import type { Row } from './rows';
import { sharedBy } from './shared';

/** JSON in ASCII alone: one other character makes Hermes store a whole string as UTF-16. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );

const isBlank = (cell: unknown) => ['""', '[]', '{}', 'null'].includes(JSON.stringify(cell));

/** Blank cells at the end are left off. */
const writeCells = (cells: readonly unknown[]) =>
  asciiJson(cells.slice(0, cells.findLastIndex((cell) => !isBlank(cell)) + 1));

function writeDetails(details: RowDetails): string {
  const [name] = details;
  const json = writeCells(details);
  return json === `["${name}"]` && !name.startsWith('[') ? name : json;
}

const anOccurrenceOf = (observance: Row): Occurrence => ({
  observance,
  date: FIRST_DATE,
  endDate: FIRST_DATE,
  ruleDate: FIRST_DATE,
  basis: 'rule',
});

const inListOrder = (a: Row, b: Row) =>
  compareOccurrences(anOccurrenceOf(a), anOccurrenceOf(b), null);

/** The worldwide day, if there is one, whose rule a moon-dependent span ends by. */
function closerOf(row: Row, rows: readonly Row[]): Row | undefined {
  const closing = row.moonDependent && /\.\.([^|;]+)(\|-1)?$/.exec(row.rule)?.[1];
  if (!closing) return undefined;
  const days = rows.filter(
    ({ worldwide, rule }) => worldwide && rule.split('|for:')[0] === closing
  );
  return days.find(({ rule }) => rule === closing) ?? days[0];
}

const groupByRule = (rows: readonly Row[]) => groupBy(rows, ({ rule }) => rule);

function pagesOf(rows: readonly Row[], { announced }: Contents): Page[] {
  const isFixed = ({ id, rule }: Row) =>
    /^\d\d-\d\d$/.test(rule) && rule !== '02-29' && !announced.has(id);
  const fixed = groupByRule(rows.filter(isFixed));
  const movable = groupByRule(rows.filter((row) => !isFixed(row)));
  const fixedRules = Array.from({ length: FIXED_PAGES }, (_, page) => fixedRule(page));
  return [
    ...fixedRules.map((rule) => ({ rule, rows: fixed.get(rule) ?? [] })),
    ...[...movable.keys()].sort().map((rule) => ({ rule, rows: movable.get(rule)! })),
  ];
}

export function compile(contents: Contents): CompiledCatalogue {
  const { announced, sources, retired } = contents;
  const listed = contents.rows.toSorted(inListOrder);
  const pages = pagesOf(listed, contents);
  const rows = pages.flatMap((page) => page.rows);
  const sourceKeys = [...sources.keys()];

  const movesOf = (row: Row) =>
    [row, closerOf(row, listed)]
      .flatMap((moved) => Object.values(announced.get(moved?.id ?? '') ?? {}))
      .flatMap((byCountry) => Object.values(byCountry));

  const traits = sharedBy(rows, writeTraits);
  const places = sharedBy(rows, (row) => row.places);
  const years = sharedBy(rows, writeYears);

  function writeRow(row: Row): string {
    const codes = writePairs([traits, places, years].map(({ positionOf }) => positionOf(row)));
    const moves: Moves = { announced: announced.get(row.id), closer: closerOf(row, listed)?.id };
    return `${codes}${row.id} ${writeDetails([row.name, row.originYear, row.region, moves])}`;
  }

  const citations = sharedBy(rows, (row) =>
    row.sources.map((key) => sourceKeys.indexOf(key)).join()
  );

  function writeNotes(row: Row): string {
    const notes: CompiledNotes = [citations.positionOf(row), row.otherNames, row.about];
    return writeCells(notes).slice(1, -1);
  }

  return {
    ...compileSearch(rows, places.positionOf),
    schedules: compileSchedules(pages, movesOf),
    rows: writeBooks(rows.map(writeRow)),
    codes: { traits: traits.text, places: places.text, years: years.text },
    notes: writeBooks(rows.map(writeNotes)),
    ids: lazy(() => rows.map(({ id }) => idHash(id)).join('')),
    citations: () => citations.text,
    sources: () => [...sources.values()],
    successors: () =>
      Object.fromEntries([...retired].flatMap(([id, next]) => (next ? [[id, next]] : []))),
  };
}
