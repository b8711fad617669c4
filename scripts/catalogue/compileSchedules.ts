import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { dayNumberOf } from '@/core/dates/civil';
import { SIGHTING_DAYS } from '@/core/observances/codes';
import type { Schedules } from '@/core/observances/compiled.types';
import { writePattern } from '@/core/observances/patterns';

import { everyDateOf, type Row } from './rows';
import { sharedBy } from './shared';

export interface Page {
  rule: string;
  rows: readonly Row[];
}

/** The days by which announcements move either end of a row. */
type MovesOf = (row: Row) => number[];

/** An empty page, such as that of 30 February, is never asked for its dates. */
const ANY_RULE = '01-01';

function scheduleOf({ rule, rows }: Page, movesOf: MovesOf) {
  const dates = everyDateOf(rows.length > 0 ? rule : ANY_RULE);
  const moves = rows.flatMap(movesOf);
  const slack = Math.max(0, ...moves.map(Math.abs)) + (rows[0]?.moonDependent ? SIGHTING_DAYS : 0);
  const years = new Set(dates.map(({ year }) => year));
  const missesYears = years.size < LAST_YEAR - FIRST_YEAR + 1;
  return {
    ...writePattern(dates),
    earliest: Math.min(...dates.map(({ start, year }) => start - dayNumberOf(year, 1, 1))) - slack,
    latest: Math.max(...dates.map(({ end, year }) => end - dayNumberOf(year, 1, 1))) + slack,
    slack,
    announced: moves.length > 0,
    years: missesYears && ([Math.min(...years), Math.max(...years)] as const),
  };
}

/** By page, for what few pages have. */
const sparse = <Value>(values: readonly (Value | false)[]): Record<number, Value> =>
  Object.fromEntries(values.flatMap((value, page) => (value ? [[page, value]] : [])));

export function compileSchedules(pages: readonly Page[], movesOf: MovesOf): Schedules {
  const schedules = pages.map((page) => scheduleOf(page, movesOf));
  const patterns = sharedBy(schedules, ({ pattern }) => pattern);
  let lines = 0;
  return {
    rules: pages.map(({ rule }) => rule).join('\n'),
    patterns: patterns.text,
    firstLines: [0, ...pages.map(({ rows }) => (lines += rows.length))],
    pattern: schedules.map(patterns.positionOf),
    origin: schedules.map(({ origin }) => origin),
    earliest: schedules.map(({ earliest }) => earliest),
    latest: schedules.map(({ latest }) => latest),
    slack: schedules.map(({ slack }) => slack),
    announced: sparse(schedules.map(({ announced }) => announced)),
    years: sparse(schedules.map(({ years }) => years)),
  };
}
