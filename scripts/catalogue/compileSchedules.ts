import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { dayNumberOf } from '@/core/dates/civil';
import type { Schedules } from '@/core/observances/compiled.types';
import { writePattern } from '@/core/observances/patterns';

import { everyDateOf, type Row } from './rows';
import { sharedBy } from './shared';

export interface Page {
  rule: string;
  rows: readonly Row[];
}

/** An empty page, such as that of 30 February, is never asked for its dates. */
const ANY_RULE = '01-01';

function scheduleOf({ rule, rows }: Page, slackOf: (row: Row) => number) {
  const dates = everyDateOf(rows.length > 0 ? rule : ANY_RULE);
  const slack = Math.max(0, ...rows.map(slackOf));
  const years = new Set(dates.map(({ year }) => year));
  const missesYears = years.size < LAST_YEAR - FIRST_YEAR + 1;
  return {
    ...writePattern(dates),
    earliest: Math.min(...dates.map(({ start, year }) => start - dayNumberOf(year, 1, 1))) - slack,
    latest: Math.max(...dates.map(({ end, year }) => end - dayNumberOf(year, 1, 1))) + slack,
    slack,
    years: missesYears && ([Math.min(...years), Math.max(...years)] as const),
  };
}

export function compileSchedules(pages: readonly Page[], slackOf: (row: Row) => number): Schedules {
  const schedules = pages.map((page) => scheduleOf(page, slackOf));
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
    years: Object.fromEntries(
      schedules.flatMap(({ years }, page) => (years ? [[page, years]] : []))
    ),
  };
}
