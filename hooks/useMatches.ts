import { useMemo } from 'react';

import { includes } from '@/core/dates/ranges';
import type { HolidayBook } from '@/core/days-off/book';
import { byFeast, type Feast } from '@/core/days-off/feasts';
import { yearsIn } from '@/core/days-off/years';
import type { Reminder } from '@/core/reminders/reminder';
import { COUNTRY_OTHER_NAMES, countryName } from '@/data/countries/names';
import { catalogue } from '@/data/observances/catalogue';
import type { CivilDate, DateRange } from '@/types/date.types';
import type { Occurrence } from '@/types/observance.types';
import { compareText } from '@/utils/lists';
import { memoize } from '@/utils/memoize';
import { matcherFor, plainWords, searchKey } from '@/utils/searchText';

import { useHolidays } from './useHolidays';
import { useReminderSearch } from './useReminders';
import { useViewer } from './useSetting';

export type Match = { date: CivilDate; id?: string } & (
  { occurrence: Occurrence } | { feast: Feast } | { reminder: Reminder }
);

const NAMES_KEPT = 1500;
const keyOf = memoize(searchKey, NAMES_KEPT);

/** The followed countries' holidays, in the years of a range, by their name and country. */
function holidaysMatching(book: HolidayBook, query: string, range: DateRange): Match[] {
  if (plainWords(query).length === 0) return [];
  const matches = matcherFor(query, keyOf);
  const found = yearsIn(range)
    .flatMap((year) => book.followedIn(year))
    .filter(({ name, countryCode: code }) =>
      matches(`${name} ${countryName(code)} ${COUNTRY_OTHER_NAMES[code] ?? ''}`)
    );
  return byFeast(found).map((feast) => ({ date: feast[0].date, id: feast[0].key, feast }));
}

/** A holiday that was found as its observance too is left to that row. */
function joined(occurrences: Occurrence[], holidays: Match[]): Match[] {
  const matches = occurrences.map((occurrence): Match => ({
    date: occurrence.date,
    id: occurrence.observance.id,
    occurrence,
  }));
  const isNew = ({ date, id }: Match) => !matches.some((old) => old.date === date && old.id === id);
  return [...matches, ...holidays.filter(isNew)];
}

/** Reminders, then observances and holidays, that match, up to `limit` of each in each list. */
export function useMatches(query: string, { from, to }: DateRange, limit: number) {
  const viewer = useViewer();
  const book = useHolidays();
  const own = useReminderSearch(query, { from, to }, limit);
  const days = useMemo(() => {
    const range = { from, to };
    const found = catalogue.search(query, range, viewer, limit);
    const holidays = holidaysMatching(book, query, range);
    const inside = holidays.filter(({ date }) => includes(range, date));
    const outside = [
      ...holidays.filter(({ date }) => date > to),
      ...holidays.filter(({ date }) => date < from),
    ];
    return {
      inRange: joined(found.inRange, inside.slice(0, limit)).sort((a, b) =>
        compareText(a.date, b.date)
      ),
      elsewhere: joined(found.elsewhere, outside.slice(0, limit)),
      more: found.more || Math.max(inside.length, outside.length) > limit,
    };
  }, [query, from, to, viewer, book, limit]);
  return {
    inRange: [...own.inRange, ...days.inRange],
    elsewhere: [...own.elsewhere, ...days.elsewhere],
    more: own.more || days.more,
  };
}
