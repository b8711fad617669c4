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
  const { schedules } = pages;
  const { from, to } = stretch;
  const found: Placed[] = [];

  function addPage(page: number, year: number, slack: number) {
    for (const byRule of pages.datesOf(page, year)) {
      const { start, end } = byRule;
      const reach = spans ? end : start;
      if (start - slack > to || reach + slack < from || (spans && end === start)) continue;
      for (const entry of pages.entriesOf(page)) {
        if (isShownIn(entry.years, year)) found.push(place(pages, entry, byRule, vantage));
      }
    }
  }

  for (const { year, from: first, to: last } of stretch.views) {
    for (let i = 0, count = schedules.length; i < count; i++) {
      const schedule = schedules[i]!;
      if (schedule[2] >= first && schedule[1] <= last) addPage(FIXED_PAGES + i, year, schedule[3]);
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
