import { FIRST_DATE } from '@/core/dates/civil';
import { includes } from '@/core/dates/ranges';
import { firstDateFrom, seriesOf, type Almanac } from '@/core/repeats/series';
import { MARKET_DAYS, type CivilDate, type DateRange } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { compareText } from '@/utils/lists';
import { lazy, memoize } from '@/utils/memoize';
import { matcherFor, plainWords } from '@/utils/searchText';

import { MAX_REMINDERS, type Reminder } from './reminder';

export interface DatedReminder {
  reminder: Reminder;
  date: CivilDate;
}

/** From each spelling of a market day to all of them. */
const marketSpellings = lazy(() => {
  const days = MARKET_DAYS.map((day) => plainWords(t(`dates.marketSpellings.${day}`)));
  return new Map(days.flatMap((words) => words.map((word) => [word, words.join(' ')])));
});

/** A title's words, each after a space, with every spelling of any market day among them. */
const wordsOf = memoize((title: string) => {
  const spellings = marketSpellings();
  const words = plainWords(title).map((word) => spellings.get(word) ?? word);
  return ` ${words.join(' ')}`;
}, MAX_REMINDERS);

/** A date in the range, one still to come if it can be; else the next after it; else the first. */
function dateToShow(reminder: Reminder, range: DateRange, today: CivilDate, almanac: Almanac) {
  const series = seriesOf(reminder.startAt.date, reminder, almanac);
  const coming = firstDateFrom(series, today);
  if (coming && includes(range, coming)) return coming;
  return (
    firstDateFrom(series, range.from) ?? firstDateFrom(series, FIRST_DATE) ?? reminder.startAt.date
  );
}

/** The reminders in whose titles each word of the query begins a word, once each, by date. */
export function searchReminders(
  reminders: readonly Reminder[],
  query: string,
  range: DateRange,
  today: CivilDate,
  almanac: Almanac
): Record<'inRange' | 'elsewhere', DatedReminder[]> {
  const matches = matcherFor(query, wordsOf);
  const found = (plainWords(query).length > 0 ? reminders : [])
    .filter(({ title }) => matches(title))
    .map((reminder) => ({ reminder, date: dateToShow(reminder, range, today, almanac) }))
    .sort((a, b) => compareText(a.date, b.date));
  return {
    inRange: found.filter(({ date }) => includes(range, date)),
    elsewhere: found.filter(({ date }) => !includes(range, date)),
  };
}
