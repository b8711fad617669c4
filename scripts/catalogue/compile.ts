import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { dayNumberOf, FIRST_DATE } from '@/core/dates/civil';
import {
  FIXED_PAGES,
  fixedRule,
  idHash,
  SIGHTING_DAYS,
  writeTraits,
} from '@/core/observances/codes';
import type {
  CompiledCatalogue,
  CompiledNotes,
  CompiledRow,
  RowExtras,
  Schedule,
} from '@/core/observances/compiled.types';
import { compareOccurrences } from '@/core/observances/order';
import { writeIndexLine, writeProfile } from '@/core/observances/searchIndex';
import type { Occurrence } from '@/types/observance.types';
import { groupBy } from '@/utils/lists';

import type { Contents } from './contents';
import { everyDateOf, type Row } from './rows';

/** JSON in ASCII alone: one other character makes Hermes store a whole string as UTF-16. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );

const isBlank = (cell: unknown) => ['""', '[]', '{}'].includes(JSON.stringify(cell));

/** Blank cells at the end of a line are left off. */
const writeLines = (lines: readonly unknown[][]) =>
  lines
    .map((cells) =>
      asciiJson(cells.slice(0, cells.findLastIndex((cell) => !isBlank(cell)) + 1)).slice(1, -1)
    )
    .join('\n');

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

/** Texts that many rows have, kept once. */
function sharedTexts(rows: readonly Row[], textOf: (row: Row) => string) {
  const texts = [...new Set(rows.map(textOf))];
  const positions = new Map(texts.map((text, position) => [text, position]));
  return { texts, positionOf: (row: Row) => positions.get(textOf(row))! };
}

export function compile(contents: Contents): CompiledCatalogue {
  const { announced, sources, retired } = contents;
  const rows = contents.rows.toSorted(inListOrder);
  const sourceKeys = [...sources.keys()];

  const isFixed = ({ id, rule }: Row) =>
    /^\d\d-\d\d$/.test(rule) && rule !== '02-29' && !announced.has(id);
  const fixed = groupByRule(rows.filter(isFixed));
  const movable = groupByRule(rows.filter((row) => !isFixed(row)));
  const movableRules = [...movable.keys()].sort();
  const pages = [
    ...Array.from({ length: FIXED_PAGES }, (_, page) => fixed.get(fixedRule(page)) ?? []),
    ...movableRules.map((rule) => movable.get(rule)!),
  ];

  function slackOf(row: Row): number {
    const moves = [row, closerOf(row, rows)]
      .flatMap((moved) => Object.values(announced.get(moved?.id ?? '') ?? {}))
      .flatMap((byCountry) => Object.values(byCountry).map(Math.abs));
    return Math.max(0, ...moves) + (row.moonDependent ? SIGHTING_DAYS : 0);
  }

  function scheduleOf(rule: string): Schedule {
    const dates = everyDateOf(rule);
    const slack = Math.max(...movable.get(rule)!.map(slackOf));
    const earliest = Math.min(...dates.map(({ start, year }) => start - dayNumberOf(year, 1, 1)));
    const latest = Math.max(...dates.map(({ end, year }) => end - dayNumberOf(year, 1, 1)));
    const years = new Set(dates.map(({ year }) => year));
    const window = [rule, earliest - slack, latest + slack, slack] as const;
    if (years.size === LAST_YEAR - FIRST_YEAR + 1) return window;
    return [...window, [Math.min(...years), Math.max(...years)]];
  }

  function cellsOf(row: Row): CompiledRow {
    const extras: RowExtras = {
      origin: row.originYear ?? undefined,
      region: row.region ?? undefined,
      announced: announced.get(row.id),
      closer: closerOf(row, rows)?.id,
    };
    return [
      row.id,
      row.name,
      writeTraits(row),
      row.places,
      row.years,
      isBlank(extras) ? '' : asciiJson(extras),
    ];
  }

  const citations = sharedTexts(pages.flat(), (row) =>
    row.sources.map((key) => sourceKeys.indexOf(key)).join()
  );
  const profiles = sharedTexts(pages.flat(), (row) => writeProfile(row.priority, row, row.places));
  const notesOf = (row: Row): CompiledNotes => [
    citations.positionOf(row),
    row.otherNames,
    row.about,
  ];
  const wordsOf = (row: Row) =>
    writeIndexLine([row.name, ...row.otherNames], profiles.positionOf(row));

  return {
    pages: pages.map((page) => () => page.flatMap(cellsOf)),
    schedules: movableRules.map(scheduleOf),
    notes: () => pages.map((page) => writeLines(page.map(notesOf))),
    ids: () => pages.map((page) => page.map(({ id }) => idHash(id)).join('')).join('\n'),
    words: () => pages.map((page) => page.map(wordsOf).join('')).join('\n'),
    profiles: () => profiles.texts.join('\n'),
    citations: () => citations.texts,
    sources: () => [...sources.values()],
    successors: () =>
      Object.fromEntries([...retired].flatMap(([id, next]) => (next ? [[id, next]] : []))),
  };
}
