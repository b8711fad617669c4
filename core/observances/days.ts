import { dayOf, monthOf, toDayNumber, weekdayOfDayNumber, yearOf } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';
import type { Catalogue, Occurrence, Vantage } from '@/types/observance.types';
import { lazy, memoize } from '@/utils/memoize';

import { type Batch, movablesNear, wholePage } from './batches';
import { fixedPage, isShownIn } from './codes';
import { foremostIn } from './foremost';
import { occurrenceOf, type Placing } from './occurrences';
import type { Pages } from './pages';
import { stretchOf } from './stretch';

const WEEK = 7;
const REMEMBERED_WEEKS = 120;

/** Movable days are worked out a week at a time. */
function weekFrom(pages: Pages, monday: number, vantage: Vantage) {
  const stretch = stretchOf(monday, monday + WEEK - 1);
  const beginning = Array.from({ length: WEEK }, (): Batch[] => []);
  for (const batch of movablesNear(pages, stretch, vantage, false)) {
    beginning[batch.placing.start - monday]?.push(batch);
  }
  return { monday, beginning, spans: lazy(() => movablesNear(pages, stretch, vantage, true)) };
}

type Week = ReturnType<typeof weekFrom>;

export function openDays(pages: Pages): Pick<Catalogue, 'on' | 'foremost' | 'running'> {
  let latest: (Vantage & { weeks: (monday: number) => Week }) | undefined;

  function weekOf(day: number, { home, sightings }: Vantage): Week {
    if (latest?.home !== home || latest.sightings !== sightings) {
      const work = (monday: number) => weekFrom(pages, monday, { home, sightings });
      latest = { home, sightings, weeks: memoize(work, REMEMBERED_WEEKS) };
    }
    return latest.weeks(day - weekdayOfDayNumber(day - 1));
  }

  function batchesOn(date: CivilDate, vantage: Vantage): Batch[] {
    const day = toDayNumber(date);
    const dates: Placing['dates'] = { date, endDate: date, ruleDate: date, basis: 'rule' };
    const page = fixedPage(monthOf(date), dayOf(date));
    const fixed = wholePage(pages, page, yearOf(date), { start: day, end: day, dates });
    const { monday, beginning } = weekOf(day, vantage);
    return [fixed].concat(beginning[day - monday]!);
  }

  function occurrencesIn(batches: readonly Batch[]): Occurrence[] {
    const found: Occurrence[] = [];
    for (const { page, firstLine, endLine, year, placing } of batches) {
      for (let line = firstLine; line < endLine; line++) {
        const entry = pages.entryAt(line, page);
        if (isShownIn(entry.years, year)) found.push(occurrenceOf(entry, placing));
      }
    }
    return found;
  }

  return {
    on: (date, vantage) => occurrencesIn(batchesOn(date, vantage)),
    foremost: (date, viewer, count) => foremostIn(pages, batchesOn(date, viewer), viewer, count),
    running(date, vantage) {
      const day = toDayNumber(date);
      const spans = weekOf(day, vantage).spans();
      return occurrencesIn(
        spans.filter(({ placing }) => placing.start < day && placing.end >= day)
      );
    },
  };
}
