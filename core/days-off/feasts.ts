import { addDays, clampToCovered, yearOf } from '@/core/dates/civil';
import { includes } from '@/core/dates/ranges';
import {
  DAY_GROUPS,
  type Catalogue,
  type DayListing,
  type Occurrence,
  type Vantage,
} from '@/types/observance.types';
import { groupBy } from '@/utils/lists';

import type { HolidayBook } from './book';
import type { ListedHoliday } from './daysOff.types';
import { FURTHEST_MOVE, isNear } from './nearness';

/** One holiday on one date, in each country that keeps it. */
export type Feast = [ListedHoliday, ...ListedHoliday[]];

export const byFeast = (holidays: readonly ListedHoliday[]) =>
  [...groupBy(holidays, ({ date, key }) => date + key).values()] as Feast[];

/** The holidays that need a row of their own. Any other shows in its observance's row. */
export function apartFrom(holidays: readonly ListedHoliday[], { groups }: DayListing) {
  const listed = DAY_GROUPS.flatMap((group) => groups[group]);
  return holidays.filter(({ key }) => listed.every(({ observance }) => observance.id !== key));
}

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
