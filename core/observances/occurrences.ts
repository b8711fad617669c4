import { dayNumberOf, fromDayNumber, toDayNumber, yearOf } from '@/core/dates/civil';
import type { RuleDate } from '@/core/feasts/rule.types';
import type { CivilDate } from '@/types/date.types';
import type { Occurrence, Vantage } from '@/types/observance.types';

import { EVERYWHERE, isShownIn, SIGHTING_DAYS } from './codes';
import type { Pages } from './pages';
import type { Entry } from './rows';
import { canReach, type Stretch } from './stretch';

/** The key of `Vantage.sightings`. */
export const sightingKey = (id: string, ruleDate: CivilDate) => `${id}@${ruleDate}`;

/** When an occurrence is, with its ends as day numbers too. */
export interface Placing {
  start: number;
  end: number;
  dates: Omit<Occurrence, 'observance'>;
}

export const occurrenceOf = ({ observance }: Entry, { dates }: Placing): Occurrence => ({
  observance,
  date: dates.date,
  endDate: dates.endDate,
  ruleDate: dates.ruleDate,
  basis: dates.basis,
});

const COMMON_YEAR = 365;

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
  return closing ? (moveOf(closer, fromDayNumber(closing.start), vantage)?.days ?? 0) : 0;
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

function placing(byRule: RuleDate, start: number, end: number, move: Move | null): Placing {
  const date = fromDayNumber(start);
  const endDate = end === start ? date : fromDayNumber(end);
  const ruleDate = byRule.start === start ? date : fromDayNumber(byRule.start);
  const basis = move?.basis ?? (byRule.estimated ? 'estimate' : 'rule');
  return { start, end, dates: { date, endDate, ruleDate, basis } };
}

export const unmoved = (byRule: RuleDate) => placing(byRule, byRule.start, byRule.end, null);

export function place(pages: Pages, entry: Entry, byRule: RuleDate, vantage: Vantage): Placing {
  const move = moveOf(entry, fromDayNumber(byRule.start), vantage);
  const days = move?.days ?? 0;
  const start = byRule.start + days;
  const end = Math.max(start, byRule.end + endMove(pages, entry, byRule, days, vantage));
  return placing(byRule, start, end, move);
}

/** The occurrences whose rule dates are in the year, wherever they were moved to. */
function placedIn(pages: Pages, entry: Entry, year: number, vantage: Vantage): Placing[] {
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
    for (const one of placedIn(pages, entry, view.year, vantage)) {
      if (one.start <= stretch.to && one.end >= stretch.from) found.push(occurrenceOf(entry, one));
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
    const found = placedIn(pages, entry, year, vantage).find((one) => one.dates.date >= from);
    if (found) return occurrenceOf(entry, found);
  }
  return null;
}

export function lastEver(pages: Pages, entry: Entry, vantage: Vantage): Occurrence | null {
  const { first, last } = yearsOf(pages, entry);
  for (let year = last; year >= first; year--) {
    const found = placedIn(pages, entry, year, vantage).pop();
    if (found) return occurrenceOf(entry, found);
  }
  return null;
}
