import { dayNumberOf } from '@/core/dates/civil';
import type { RuleDate } from '@/core/feasts/rule.types';
import type { Vantage } from '@/types/observance.types';

import { FIXED_PAGES } from './codes';
import { place, type Placing, unmoved } from './occurrences';
import type { Pages } from './pages';
import type { Stretch } from './stretch';

/** Rows of a page, in list order, that have the same dates if they are shown in the year. */
export interface Batch {
  page: number;
  firstLine: number;
  /** The line after the last. */
  endLine: number;
  year: number;
  placing: Placing;
}

export function wholePage(pages: Pages, page: number, year: number, placing: Placing): Batch {
  const { firstLines } = pages.schedules;
  return { page, firstLine: firstLines[page]!, endLine: firstLines[page + 1]!, year, placing };
}

/**
 * What begins in the stretch or, with `spans`, what runs in it. Near misses come too. Only rows
 * that may have been moved are decoded.
 */
export function movablesNear(pages: Pages, stretch: Stretch, vantage: Vantage, spans: boolean) {
  const { earliest, latest, slack, announced } = pages.schedules;
  const hasSightings = Object.keys(vantage.sightings).length > 0;
  const found: Batch[] = [];

  function add(page: number, year: number, byRule: RuleDate) {
    const whole = wholePage(pages, page, year, unmoved(byRule));
    const mayMove = announced[page] || (hasSightings && slack[page]! > 0);
    if (!mayMove) found.push(whole);
    for (let line = whole.firstLine; mayMove && line < whole.endLine; line++) {
      const placing = place(pages, pages.entryAt(line, page), byRule, vantage);
      found.push({ page, firstLine: line, endLine: line + 1, year, placing });
    }
  }

  for (const { year, from, to } of stretch.views) {
    const newYear = dayNumberOf(year, 1, 1);
    const yearEnd = dayNumberOf(year, 12, 31);
    for (let page = FIXED_PAGES, count = latest.length; page < count; page++) {
      if (latest[page]! < from || earliest[page]! > to) continue;
      const first = stretch.from - slack[page]!;
      const last = stretch.to + slack[page]!;
      const since = spans || first < newYear ? newYear : first;
      const dates = pages.datesOf(page, since, last < yearEnd ? last : yearEnd);
      for (let i = 0; i < dates.length; i++) {
        const byRule = dates[i]!;
        if (!spans || (byRule.end >= first && byRule.end > byRule.start)) add(page, year, byRule);
      }
    }
  }
  return found;
}
