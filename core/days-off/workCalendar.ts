import {
  clampToCovered,
  dayNumberOf,
  fromDayNumber,
  toDayNumber,
  weekdayOfDayNumber,
  yearOf,
} from '@/core/dates/civil';
import type { WeekendPeriod } from '@/types/holiday.types';
import { groupBy } from '@/utils/lists';
import { memoize } from '@/utils/memoize';

import type { DayStatus, HolidayYear, OwnDaysOff, WorkCalendar } from './daysOff.types';
import { isDayOffIn, isKeptBy } from './regions';

export const NO_OWN_DAYS: OwnDaysOff = { weekend: null, days: [] };

const working = (reason: DayStatus['reason']) => ({
  off: false,
  reason,
  weekend: false,
  names: [],
});
const WEEKDAY = working('weekday');
const WEEKEND: DayStatus = { off: true, reason: 'weekend', weekend: true, names: [] };
const YEARS_KEPT = 8;

interface Place {
  region: string | null;
  weekends: readonly WeekendPeriod[];
  holidaysIn(year: number): HolidayYear | null;
  own?: OwnDaysOff;
}

/** The one rule for whether a date is a day off, and why. */
export function workCalendar({
  region,
  weekends,
  holidaysIn,
  own = NO_OWN_DAYS,
}: Place): WorkCalendar {
  const starts = weekends.map(({ from }) => toDayNumber(from));

  function weekendAt(day: number) {
    let period = starts.length - 1;
    while (period > 0 && starts[period]! > day) period--;
    return own.weekend ?? weekends[period]!.days;
  }
  const isWeekend = (day: number) => weekendAt(day).includes(weekdayOfDayNumber(day));

  const publicHolidays = memoize(
    (year: number) => holidaysIn(year)?.holidays.filter((day) => isDayOffIn(day, region)) ?? null,
    YEARS_KEPT
  );

  /** The days of a year that its weekends do not decide. Later entries overrule earlier ones. */
  const exceptionsIn = memoize((year: number) => {
    const days = new Map<number, DayStatus>();
    const giveOff = (
      day: number,
      reason: DayStatus['reason'],
      names: string[],
      estimated = false
    ) => days.set(day, { off: true, reason, weekend: isWeekend(day), names, estimated });

    for (const holiday of holidaysIn(year)?.holidays ?? []) {
      if (holiday.workingDay && isKeptBy(holiday, region)) {
        days.set(toDayNumber(holiday.date), working('declaredWorkingDay'));
      }
    }
    groupBy(publicHolidays(year) ?? [], ({ date }) => date).forEach((holidays, date) => {
      const names = [...groupBy(holidays, ({ key }) => key).values()].map(([first]) => first!.name);
      const estimated = holidays.every((holiday) => holiday.estimated);
      giveOff(toDayNumber(date), 'holiday', names, estimated);
    });
    for (const { date, off, name } of own.days) {
      if (yearOf(date) !== year) continue;
      if (off) giveOff(toDayNumber(date), 'ownDayOff', name ? [name] : []);
      else days.set(toDayNumber(date), working('ownWorkingDay'));
    }
    return { first: dayNumberOf(year, 1, 1), last: dayNumberOf(year, 12, 31), days };
  }, YEARS_KEPT);

  let open: ReturnType<typeof exceptionsIn> | undefined;

  function at(day: number): DayStatus {
    if (!open || day < open.first || day > open.last) {
      open = exceptionsIn(yearOf(fromDayNumber(day)));
    }
    return open.days.get(day) ?? (isWeekend(day) ? WEEKEND : WEEKDAY);
  }

  return {
    at,
    on: (date) => at(toDayNumber(date)),
    weekendOn: (date) => weekendAt(toDayNumber(date)),
    publicHolidays,
    missingYear({ from, to }) {
      const last = yearOf(clampToCovered(to));
      for (let year = yearOf(clampToCovered(from)); year <= last; year++) {
        if (!holidaysIn(year)) return year;
      }
      return null;
    },
  };
}
