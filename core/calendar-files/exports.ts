import * as v from 'valibot';

import { addDays, addMonths, fromDayNumber, toDayNumber } from '@/core/dates/civil';
import { yearRange } from '@/core/dates/ranges';
import type { KeptHoliday } from '@/core/days-off/daysOff.types';
import type { Reminder } from '@/core/reminders/reminder';
import { firstDateFrom, seriesOf, type Almanac } from '@/core/repeats/series';
import { MARKET_DAYS, type CivilDate } from '@/types/date.types';
import { hashText } from '@/utils/hash';
import { dotted, t } from '@/utils/i18n';

import { ownRepeatSchema } from './ownRepeat';
import { rruleFor } from './rules';
import type { CalendarEvent } from './writeIcs';

/** How far ahead a repeat that no RRULE gives is written out. */
const LISTED_MONTHS = 120;

function datesOf(reminder: Reminder, today: CivilDate, almanac: Almanac) {
  const { startAt, until, skipped } = reminder;
  if (reminder.repeat === 'none') return { date: startAt.date };

  const rrule = rruleFor(startAt.date, reminder);
  if (rrule) {
    // DTSTART always counts as an occurrence, so it must be one.
    const pattern = seriesOf(startAt.date, { ...reminder, skipped: [] }, almanac);
    return { date: firstDateFrom(pattern, startAt.date), rrule, until, exceptOn: skipped };
  }

  const series = seriesOf(startAt.date, reminder, almanac);
  const last = toDayNumber(addMonths(startAt.date > today ? startAt.date : today, LISTED_MONTHS));
  const dates: CivilDate[] = [];
  for (let day = series(toDayNumber(today)); day <= last; day = series(day + 1)) {
    dates.push(fromDayNumber(day));
  }
  const ownRepeat = JSON.stringify(v.parse(ownRepeatSchema, reminder));
  // Some readers pass over DTSTART where there are RDATEs, so the first date is given as both.
  return { date: dates[0], alsoOn: dates, ownRepeat };
}

export const reminderEvents = (
  reminders: readonly Reminder[],
  today: CivilDate,
  almanac: Almanac
) =>
  reminders.flatMap((reminder): CalendarEvent | [] => {
    const { id, title, kind, startAt, notices } = reminder;
    const { date, ...repeat } = datesOf(reminder, today, almanac);
    if (!date) return [];
    const category = kind.toUpperCase();
    return { id, title, category, date, time: startAt.time, alerts: [0, ...notices], ...repeat };
  });

/** `reachOf` says which regions keep a day, or gives null if all do. */
export const holidayEvents = (
  holidays: readonly KeptHoliday[],
  reachOf: (holiday: KeptHoliday) => string | null
) =>
  holidays
    .filter(({ workingDay }) => !workingDay)
    .map((holiday): CalendarEvent => {
      const { countryCode, date, name, type, regions, estimated, moonDependent } = holiday;
      return {
        id: `${countryCode}-${date}-${hashText(`${name} ${type} ${regions}`)}`,
        title: dotted(name, reachOf(holiday), estimated && t('observances.basis.estimate')),
        description: moonDependent ? t('observances.moon') : undefined,
        date,
      };
    });

/** Four repeating events, which are far easier to remove from a calendar than 365 single ones. */
export function marketDayEvents(year: number, { market }: Almanac): CalendarEvent[] {
  const { from, to } = yearRange(year);
  return MARKET_DAYS.map((day) => ({
    id: `${day}-${year}`,
    title: t(`dates.market.${day}`),
    date: addDays(from, market.daysUntil(from, day)),
    rrule: rruleFor(from, { repeat: 'marketDay' }),
    until: to,
  }));
}
