import { dayNumberOf, fromDayNumber, toDayNumber, yearOf } from '@/core/dates/civil';
import type { RuleDate } from '@/core/feasts/rule.types';
import type { CivilDate } from '@/types/date.types';
import type { Occurrence, Vantage } from '@/types/observance.types';
import { memoize } from '@/utils/memoize';

import { EVERYWHERE, isShownIn, SIGHTING_DAYS } from './codes';
import type { Pages } from './pages';
import type { Entry } from './rows';
import { canReach, type Stretch } from './stretch';

/** The key of `Vantage.sightings`. */
export const sightingKey = (id: string, ruleDate: CivilDate) => `${id}@${ruleDate}`;

/** An occurrence with its ends as day numbers. */
export interface Placed {
  occurrence: Occurrence;
  start: number;
  end: number;
}

const COMMON_YEAR = 365;

/** Many rows share each date. */
const dateOf = memoize(fromDayNumber, 1000);

interface Move {
  days: number;
  basis: 'announced' | 'user';
}

function moveOf({ observance, moves }: Entry, ruleDate: CivilDate, vantage: Vantage): Move | null {
  const byCountry = moves.announced?.[ruleDate];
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
  const [closing] = pages.datesOf(closer.page, end - 1, end + 1);
  return closing ? (moveOf(closer, dateOf(closing.start), vantage)?.days ?? 0) : 0;
}

/**
 * A span that ends by a moon of its own keeps to that moon when a sighting moves its first day.
 * Any other span moves whole, as does one that was moved further than sightings can account for.
 */
function endMove(pages: Pages, entry: Entry, date: RuleDate, days: number, vantage: Vantage) {
  const { moonDependent, rule } = entry.observance;
  if (!moonDependent || !rule.includes('..') || Math.abs(days) > SIGHTING_DAYS * 2) return days;
  const closer = entry.moves.closer && pages.find(entry.moves.closer);
  return closer ? closingMove(pages, closer, date.end, vantage) : 0;
}

export function place(pages: Pages, entry: Entry, byRule: RuleDate, vantage: Vantage): Placed {
  const ruleDate = dateOf(byRule.start);
  const move = moveOf(entry, ruleDate, vantage);
  const days = move?.days ?? 0;
  const start = byRule.start + days;
  const end = Math.max(start, byRule.end + endMove(pages, entry, byRule, days, vantage));
  const date = days === 0 ? ruleDate : dateOf(start);
  const endDate = end === start ? date : dateOf(end);
  const basis = move?.basis ?? (byRule.estimated ? 'estimate' : 'rule');
  return {
    occurrence: { observance: entry.observance, date, endDate, ruleDate, basis },
    start,
    end,
  };
}

/** The occurrences whose rule dates are in the year, wherever they were moved to. */
function placedIn(pages: Pages, entry: Entry, year: number, vantage: Vantage): Placed[] {
  if (!isShownIn(entry.years, year)) return [];
  return pages
    .datesOf(entry.page, dayNumberOf(year, 1, 1), dayNumberOf(year, 12, 31))
    .map((byRule) => place(pages, entry, byRule, vantage));
}

/** In order, the occurrences that begin or run in the stretch. */
export function during(pages: Pages, entry: Entry, stretch: Stretch, vantage: Vantage) {
  const found: Occurrence[] = [];
  for (const view of stretch.views) {
    if (!canReach(pages.schedules, entry.page, view)) continue;
    for (const { occurrence, start, end } of placedIn(pages, entry, view.year, vantage)) {
      if (start <= stretch.to && end >= stretch.from) found.push(occurrence);
    }
  }
  return found;
}

/** The years worth looking in. */
function yearsOf(pages: Pages, { page, years }: Entry) {
  const ruleYears = pages.schedules.years[page];
  return {
    first: Math.max(years.shownFrom, ruleYears?.[0] ?? 0),
    last: Math.min(years.shownTo, ruleYears?.[1] ?? Infinity),
  };
}

export function firstFrom(pages: Pages, entry: Entry, from: CivilDate, vantage: Vantage) {
  const { first, last } = yearsOf(pages, entry);
  // A move can carry last year's date over New Year.
  const back = pages.schedules.latest[entry.page]! >= COMMON_YEAR ? 1 : 0;
  for (let year = Math.max(yearOf(from) - back, first); year <= last; year++) {
    const found = placedIn(pages, entry, year, vantage).find((one) => one.occurrence.date >= from);
    if (found) return found.occurrence;
  }
  return null;
}

export function lastEver(pages: Pages, entry: Entry, vantage: Vantage): Occurrence | null {
  const { first, last } = yearsOf(pages, entry);
  for (let year = last; year >= first; year--) {
    const found = placedIn(pages, entry, year, vantage).pop();
    if (found) return found.occurrence;
  }
  return null;
}
