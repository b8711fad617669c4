import { dayOf, monthOf, toDayNumber, yearOf } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';
import type { Catalogue, Occurrence, Vantage } from '@/types/observance.types';
import { memoize } from '@/utils/memoize';

import { FIXED_PAGES, fixedPage } from './codes';
import { placedIn } from './occurrences';
import type { Pages } from './pages';
import { stretchOf } from './stretch';

/** Movable days are worked out for this many dates at once. */
const BLOCK_DAYS = 16;
const REMEMBERED_BLOCKS = 50;

interface Movables {
  beginning: Occurrence[];
  running: Occurrence[];
}

function movablesOfBlock(pages: Pages, from: number, vantage: Vantage): Movables[] {
  const { schedules } = pages;
  const to = from + BLOCK_DAYS - 1;
  const days = Array.from({ length: BLOCK_DAYS }, (): Movables => ({ beginning: [], running: [] }));

  function addPage(page: number, year: number, slack: number) {
    const dates = pages.datesOf(page, year);
    if (!dates.some(({ start, end }) => start - slack <= to && end + slack >= from)) return;
    pages.entriesOf(page).forEach((entry) => {
      placedIn(pages, entry, year, vantage).forEach(({ occurrence, start, end }) => {
        const last = Math.min(end, to);
        for (let day = Math.max(start, from); day <= last; day++) {
          const lists = days[day - from]!;
          (day === start ? lists.beginning : lists.running).push(occurrence);
        }
      });
    });
  }

  stretchOf(from, to).views.forEach(({ year, from: first, to: last }) => {
    for (let i = 0; i < schedules.length; i++) {
      const schedule = schedules[i]!;
      if (schedule[2] >= first && schedule[1] <= last) addPage(FIXED_PAGES + i, year, schedule[3]);
    }
  });
  return days;
}

export function openDays(pages: Pages): Pick<Catalogue, 'on' | 'running'> {
  let latest: (Vantage & { blockFrom: (day: number) => Movables[] }) | undefined;

  function movablesOn(date: CivilDate, { home, sightings }: Vantage): Movables {
    if (latest?.home !== home || latest.sightings !== sightings) {
      const work = (from: number) => movablesOfBlock(pages, from, { home, sightings });
      latest = { home, sightings, blockFrom: memoize(work, REMEMBERED_BLOCKS) };
    }
    const day = toDayNumber(date);
    const from = Math.floor(day / BLOCK_DAYS) * BLOCK_DAYS;
    return latest.blockFrom(from)[day - from]!;
  }

  return {
    on(date, vantage) {
      const year = yearOf(date);
      const entries = pages.entriesOf(fixedPage(monthOf(date), dayOf(date)));
      const fixed: Occurrence[] = [];
      for (let i = 0; i < entries.length; i++) {
        const { observance, years } = entries[i]!;
        if (year < years.shownFrom || year > years.shownTo) continue;
        fixed.push({ observance, date, endDate: date, ruleDate: date, basis: 'rule' });
      }
      return fixed.concat(movablesOn(date, vantage).beginning);
    },
    running: (date, vantage) => movablesOn(date, vantage).running.slice(),
  };
}
