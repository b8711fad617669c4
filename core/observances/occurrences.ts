import { fromDayNumber, toDayNumber, yearOf } from '@/core/dates/civil';
import type { RuleDate } from '@/core/feasts/rule.types';
import type { CivilDate } from '@/types/date.types';
import type { Occurrence, Vantage } from '@/types/observance.types';

import { EVERYWHERE, FIXED_PAGES, SIGHTING_DAYS } from './codes';
import type { Entry, Pages } from './pages';
import { canReach, type Stretch, stretchOf } from './stretch';

/** The key of `Vantage.sightings`. */
export const sightingKey = (id: string, ruleDate: CivilDate) => `${id}@${ruleDate}`;

/** An occurrence with its ends as day numbers. */
export interface Placed {
  occurrence: Occurrence;
  start: number;
  end: number;
}

interface Move {
  days: number;
  basis: 'announced' | 'user';
}

function moveOf({ observance, extras }: Entry, ruleDate: CivilDate, vantage: Vantage): Move | null {
  const byCountry = extras.announced?.[ruleDate];
  const announced = byCountry?.[vantage.home ?? EVERYWHERE] ?? byCountry?.[EVERYWHERE];
  const seen = observance.moonDependent && vantage.sightings[sightingKey(observance.id, ruleDate)];
  if (seen) {
    const days = toDayNumber(seen) - toDayNumber(ruleDate);
    const distance = Math.min(Math.abs(days), Math.abs(days - (announced ?? 0)));
    if (distance <= SIGHTING_DAYS) return { days, basis: 'user' };
  }
  return announced === undefined ? null : { days: announced, basis: 'announced' };
}

/** How far the day that closes a span, on or beside its last day, has moved. */
function closingMove(pages: Pages, closer: Entry, end: number, vantage: Vantage): number {
  const closing = stretchOf(end, end)
    .views.flatMap(({ year }) => pages.datesOf(closer.page, year))
    .find(({ start }) => Math.abs(start - end) <= 1);
  return closing ? (moveOf(closer, fromDayNumber(closing.start), vantage)?.days ?? 0) : 0;
}

/** A span of a set length moves whole. One that ends by a moon of its own keeps to that moon. */
function endMove(pages: Pages, entry: Entry, date: RuleDate, days: number, vantage: Vantage) {
  const closer = entry.extras.closer ? pages.find(entry.extras.closer) : null;
  if (Math.abs(days) > SIGHTING_DAYS * 2) return days;
  if (closer) return closingMove(pages, closer, date.end, vantage);
  return days !== 0 && entry.observance.moonDependent && entry.observance.rule.includes('..')
    ? 0
    : days;
}

function place(pages: Pages, entry: Entry, byRule: RuleDate, vantage: Vantage): Placed {
  const ruleDate = fromDayNumber(byRule.start);
  const move = moveOf(entry, ruleDate, vantage);
  const days = move?.days ?? 0;
  const start = byRule.start + days;
  const end = Math.max(start, byRule.end + endMove(pages, entry, byRule, days, vantage));
  const date = days === 0 ? ruleDate : fromDayNumber(start);
  const endDate = end === start ? date : fromDayNumber(end);
  const basis = move?.basis ?? (byRule.estimated ? 'estimate' : 'rule');
  return {
    occurrence: { observance: entry.observance, date, endDate, ruleDate, basis },
    start,
    end,
  };
}

/** The occurrences whose rule dates are in the year, wherever they were moved to. */
export function placedIn(pages: Pages, entry: Entry, year: number, vantage: Vantage): Placed[] {
  if (year < entry.years.shownFrom || year > entry.years.shownTo) return [];
  return pages.datesOf(entry.page, year).map((byRule) => place(pages, entry, byRule, vantage));
}

/** In order, the occurrences that begin or run in the stretch. */
export function during(pages: Pages, entry: Entry, stretch: Stretch, vantage: Vantage) {
  const schedule = entry.page < FIXED_PAGES ? null : pages.schedules[entry.page - FIXED_PAGES];
  const found: Occurrence[] = [];
  stretch.views.forEach((view) => {
    if (schedule ? !canReach(schedule, view) : view.to < 0 || view.from > 365) return;
    placedIn(pages, entry, view.year, vantage).forEach(({ occurrence, start, end }) => {
      if (start <= stretch.to && end >= stretch.from) found.push(occurrence);
    });
  });
  return found;
}

export function firstFrom(pages: Pages, entry: Entry, from: CivilDate, vantage: Vantage) {
  const { shownFrom, shownTo } = entry.years;
  // A move can carry last year's date over New Year.
  const back = entry.observance.moonDependent || entry.extras.announced ? 1 : 0;
  for (let year = Math.max(yearOf(from) - back, shownFrom); year <= shownTo; year++) {
    const found = placedIn(pages, entry, year, vantage).find((one) => one.occurrence.date >= from);
    if (found) return found.occurrence;
  }
  return null;
}

export function lastEver(pages: Pages, entry: Entry, vantage: Vantage): Occurrence | null {
  for (let year = entry.years.shownTo; year >= entry.years.shownFrom; year--) {
    const last = placedIn(pages, entry, year, vantage).pop();
    if (last) return last.occurrence;
  }
  return null;
}
