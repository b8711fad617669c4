import { dayNumberOf, fromDayNumber, toDayNumber, yearOf } from '@/core/dates/civil';
import type { DayStatus, WorkCalendar } from '@/core/days-off/daysOff.types';
import { yearsIn } from '@/core/days-off/years';
import type { CivilDate, DateRange } from '@/types/date.types';
import type { WeekendPeriod } from '@/types/holiday.types';

/** Every date of the range is working, a weekend day, or a holiday outside the weekend. */
export function countWorkingDays(
  calendar: WorkCalendar,
  weekends: readonly WeekendPeriod[],
  range: DateRange
) {
  const counts = { working: 0, weekend: 0, holidays: 0 };
  /** The holidays that were left out, and the weekend days that were worked. */
  const exceptions: (DayStatus & { date: CivilDate })[] = [];

  const [first, end] = [toDayNumber(range.from), toDayNumber(range.to) + 1];
  const cuts = [
    ...yearsIn(range).map((year) => dayNumberOf(year, 1, 1)),
    ...weekends.map(({ from }) => toDayNumber(from)),
  ].filter((day) => day > first && day < end);

  [first, ...cuts.sort((a, b) => a - b)].forEach((start, i) => {
    const stop = cuts[i] ?? end;
    // Without holidays every week is alike until the weekend changes, so the first stands for all.
    const repeats = !calendar.publicHolidays(yearOf(fromDayNumber(start)));
    const read = repeats ? Math.min(stop, start + 7) : stop;
    for (let day = start; day < read; day++) {
      const status = calendar.at(day);
      const times = repeats ? Math.ceil((stop - day) / 7) : 1;
      if (status.weekend) counts.weekend += times;
      else if (status.off) counts.holidays += times;
      else counts.working += times;
      if (!status.weekend && status.reason !== 'weekday')
        exceptions.push({ ...status, date: fromDayNumber(day) });
    }
  });
  return { ...counts, exceptions };
}
