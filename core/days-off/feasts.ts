import { addDays, clampToCovered, daysBetween, yearOf } from '@/core/dates/civil';
import { includes } from '@/core/dates/ranges';
import type { CivilDate } from '@/types/date.types';
import type { Catalogue, Occurrence, Vantage } from '@/types/observance.types';
import { groupBy } from '@/utils/lists';

import type { HolidayBook } from './book';
import type { ListedHoliday } from './daysOff.types';

/** One holiday on one date, in each country that keeps it. */
export type Feast = [ListedHoliday, ...ListedHoliday[]];

/** A holiday shares the key of an observance no more than this many days away. */
const FURTHEST_MOVE = 7;

const isNear = (a: CivilDate, b: CivilDate) => Math.abs(daysBetween(a, b)) <= FURTHEST_MOVE;

export const byFeast = (holidays: readonly ListedHoliday[]) =>
  [...groupBy(holidays, ({ date, key }) => date + key).values()] as Feast[];

/** Why a holiday is not on the date of its observance. Null when it is, or when it has none. */
export function whyApart(
  holiday: ListedHoliday,
  book: HolidayBook,
  catalogue: Pick<Catalogue, 'next'>,
  vantage: Vantage
) {
  const { countryCode, date, key } = holiday;
  const occurrence = catalogue.next(key, clampToCovered(addDays(date, -FURTHEST_MOVE)), vantage);
  if (!occurrence || !isNear(occurrence.date, date) || occurrence.date === date) return null;
  if (holiday.substitute) return { reason: 'substitute', occurrence } as const;
  if (includes({ from: occurrence.date, to: occurrence.endDate }, date)) return null;

  const isKeptOnTheDay = book
    .listed(countryCode, yearOf(occurrence.date))
    .some((other) => other.key === key && other.date === occurrence.date);
  const reason = isKeptOnTheDay ? 'extra' : holiday.moonDependent ? 'moon' : 'moved';
  return { reason, occurrence } as const;
}

/** The day off that home gives for an observance, where that is only on another date. */
export function homeDayOffFor({ observance, date }: Occurrence, book: HolidayBook) {
  const near = (book.mine.publicHolidays(yearOf(date)) ?? []).filter(
    (holiday) => holiday.key === observance.id && isNear(holiday.date, date)
  );
  return near.some((holiday) => holiday.date === date) ? undefined : near[0];
}
