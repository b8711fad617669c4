import type { WorkCalendar } from '@/core/days-off/daysOff.types';
import type { CivilDate } from '@/types/date.types';

/** One country's year, as the Holidays tab shows it. */
export interface PeriodProps {
  calendar: WorkCalendar;
  year: number;
  today: CivilDate;
}
