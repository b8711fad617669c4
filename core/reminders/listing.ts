import { addDays, toDayNumber } from '@/core/dates/civil';
import { datesIn } from '@/core/dates/ranges';
import { seriesOf, type Almanac } from '@/core/repeats/series';
import type { CivilDate, DateRange, WallMoment } from '@/types/date.types';
import { compareText, groupBy } from '@/utils/lists';
import { memoize } from '@/utils/memoize';

import { nextOccurrence } from './fires';
import type { Reminder } from './reminder';

const byTimeOfDay = memoize(
  (reminders: readonly Reminder[]) =>
    [...reminders].sort(
      (a, b) => compareText(a.startAt.time, b.startAt.time) || compareText(a.title, b.title)
    ),
  1
);

/**
 * Each reminder under the date that it next falls on, soonest first, and those with none left.
 * A snoozed one stands where its snooze ends.
 */
export function byNextOccurrence(
  reminders: readonly Reminder[],
  now: WallMoment,
  almanac: Almanac,
  snoozeEnd: (id: string) => WallMoment | undefined
) {
  const byDate = groupBy(
    byTimeOfDay(reminders),
    (one) => snoozeEnd(one.id)?.date ?? nextOccurrence(one, now, almanac)
  );
  const timeOf = (one: Reminder) => (snoozeEnd(one.id) ?? one.startAt).time;
  for (const date of [now.date, addDays(now.date, 1)]) {
    byDate
      .get(date)
      ?.sort((a, b) => compareText(timeOf(a), timeOf(b)) || compareText(a.title, b.title));
  }
  return {
    groups: [...byDate]
      .flatMap(([heading, items]) => (heading ? { heading, items } : []))
      .sort((a, b) => compareText(a.heading, b.heading)),
    done: byDate.get(null) ?? [],
  };
}

export const lastBegunFirst = (a: Reminder, b: Reminder) =>
  compareText(b.startAt.date, a.startAt.date);

/** For each date of a range, the reminders that fall on it, by time. Notices are not counted. */
export function remindersByDate(
  reminders: readonly Reminder[],
  range: DateRange,
  almanac: Almanac
): ReadonlyMap<CivilDate, readonly Reminder[]> {
  const days = datesIn(range).map((date): [CivilDate, Reminder[]] => [date, []]);
  const [first, last] = [toDayNumber(range.from), toDayNumber(range.to)];
  for (const reminder of byTimeOfDay(reminders)) {
    const series = seriesOf(reminder.startAt.date, reminder, almanac);
    for (let day = series(first); day <= last; day = series(day + 1)) {
      days[day - first]?.[1].push(reminder);
    }
  }
  return new Map(days);
}
