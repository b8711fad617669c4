import { dayNumberOf, dayOf, monthOf, toDayNumber, yearOf } from '@/core/dates/civil';
import type { Catalogue, Occurrence, Vantage } from '@/types/observance.types';
import { lazy, memoize } from '@/utils/memoize';
import { mod } from '@/utils/numbers';

import { FIXED_PAGES, fixedPage, isShownIn } from './codes';
import { place, type Placed } from './occurrences';
import type { Pages } from './pages';
import { type Stretch, stretchOf } from './stretch';

/** Movable days are worked out for this many dates at once. */
const BLOCK_DAYS = 10;
const REMEMBERED_BLOCKS = 80;

/** What begins in the stretch or, with `spans`, what runs in it. Near misses come too. */
function movablesNear(pages: Pages, stretch: Stretch, vantage: Vantage, spans: boolean): Placed[] {
  const { earliest, latest, slack } = pages.schedules;
  const found: Placed[] = [];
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
        if (spans && (byRule.end < first || byRule.end === byRule.start)) continue;
        for (const entry of pages.entriesOf(page)) {
          if (isShownIn(entry.years, year)) found.push(place(pages, entry, byRule, vantage));
        }
      }
    }
  }
  return found;
}

function blockFrom(pages: Pages, from: number, vantage: Vantage) {
  const stretch = stretchOf(from, from + BLOCK_DAYS - 1);
  const beginning = Array.from({ length: BLOCK_DAYS }, (): Occurrence[] => []);
  for (const { start, occurrence } of movablesNear(pages, stretch, vantage, false)) {
    beginning[start - from]?.push(occurrence);
  }
  return { beginning, spans: lazy(() => movablesNear(pages, stretch, vantage, true)) };
}

type Block = ReturnType<typeof blockFrom>;

export function openDays(pages: Pages): Pick<Catalogue, 'on' | 'running'> {
  let latest: (Vantage & { blocks: (from: number) => Block }) | undefined;

  function blockOf(day: number, { home, sightings }: Vantage): Block {
    if (latest?.home !== home || latest.sightings !== sightings) {
      const work = (from: number) => blockFrom(pages, from, { home, sightings });
      latest = { home, sightings, blocks: memoize(work, REMEMBERED_BLOCKS) };
    }
    return latest.blocks(day - mod(day, BLOCK_DAYS));
  }

  return {
    on(date, vantage) {
      const year = yearOf(date);
      const month = monthOf(date);
      const dayOfMonth = dayOf(date);
      const fixed: Occurrence[] = [];
      for (const { observance, years } of pages.entriesOf(fixedPage(month, dayOfMonth))) {
        if (!isShownIn(years, year)) continue;
        fixed.push({ observance, date, endDate: date, ruleDate: date, basis: 'rule' });
      }
      const day = dayNumberOf(year, month, dayOfMonth);
      return fixed.concat(blockOf(day, vantage).beginning[mod(day, BLOCK_DAYS)]!);
    },
    running(date, vantage) {
      const day = toDayNumber(date);
      return blockOf(day, vantage)
        .spans()
        .filter(({ start, end }) => start < day && end >= day)
        .map(({ occurrence }) => occurrence);
    },
  };
}
