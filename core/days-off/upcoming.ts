import { LAST_YEAR } from '@/constants/Years';
import { fromDayNumber, LAST_DATE, monthOf, toDayNumber, yearOf } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';

import type { DayStatus, KeptHoliday, WorkCalendar } from './daysOff.types';

interface NextDayOff extends DayStatus {
  date: CivilDate;
  /** A year that is not loaded, and might hold an earlier answer. */
  missingYear: number | null;
}

/** On or after `from`. Null only when the calendar ends first. */
export function nextDayOff(calendar: WorkCalendar, from: CivilDate): NextDayOff | null {
  const last = toDayNumber(LAST_DATE);
  for (let day = toDayNumber(from); day <= last; day++) {
    const status = calendar.at(day);
    if (!status.off) continue;
    const date = fromDayNumber(day);
    return { ...status, date, missingYear: calendar.missingYear({ from, to: date }) };
  }
  return null;
}

/** On or after `from`, leaving out days that the user works. It stops at a year not loaded. */
export function nextPublicHoliday(
  calendar: WorkCalendar,
  from: CivilDate
): { holiday: KeptHoliday | null; missingYear: number | null } {
  for (let year = yearOf(from); year <= Math.min(yearOf(from) + 1, LAST_YEAR); year++) {
    const holidays = calendar.publicHolidays(year);
    if (!holidays) return { holiday: null, missingYear: year };
    const holiday = holidays.find(({ date }) => date >= from && calendar.on(date).off);
    if (holiday) return { holiday, missingYear: null };
  }
  return { holiday: null, missingYear: null };
}

/** Whether to fetch home's next year unasked: it is December, or no holiday is left in this one. */
export const isNextYearDue = (home: WorkCalendar, today: CivilDate) =>
  monthOf(today) === 12 ||
  !!home.publicHolidays(yearOf(today))?.every(({ date }) => date < today || !home.on(date).off);
