import { ordinal } from '@/core/dates/format';
import { secondDate } from '@/data/calendars/secondCalendar';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { useSetting } from './useSetting';

/** The date in the user's second calendar, if they chose one. */
export function useSecondDate(date: CivilDate): string | null {
  const [calendar] = useSetting('secondCalendar');
  if (!calendar) return null;
  const { year, month, leap, day } = secondDate(calendar, date);
  if (calendar === 'chinese') {
    return t(leap ? 'dates.second.chineseLeap' : 'dates.second.chinese', {
      day,
      month: ordinal(month),
    });
  }
  const names = t(`dates.second.${calendar}Months`).split(',');
  return t(`dates.second.${calendar}`, { day, year, month: names[month - 1] ?? month });
}
