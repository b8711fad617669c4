import { clampToCovered, daysBetween, fromDayNumber, isCovered } from '@/core/dates/civil';
import { ordinal } from '@/core/dates/format';
import { FURTHEST_MOVE } from '@/core/days-off/nearness';
import type { Month } from '@/core/feasts/monthTable';
import { secondDate, sightedHijriDate } from '@/data/calendars/secondCalendar';
import { catalogue } from '@/data/observances/catalogue';
import type { CivilDate } from '@/types/date.types';
import type { Vantage } from '@/types/observance.types';
import { t } from '@/utils/i18n';

import { useSetting, useViewer } from './useSetting';

/** By Hijri month, the feast whose local date tells when that month began. */
const TELLING_FEASTS: Record<number, string> = {
  1: 'islamic-new-year',
  9: 'ramadan',
  10: 'eid-al-fitr',
  12: 'eid-al-adha',
};

function lagOf({ number, start }: Month, vantage: Vantage): number {
  const id = TELLING_FEASTS[number];
  const from = clampToCovered(fromDayNumber(start - FURTHEST_MOVE));
  const feast = id && catalogue.next(id, from, vantage);
  return feast ? daysBetween(feast.ruleDate, feast.date) : 0;
}

/** The date in the user's second calendar, if they chose one. */
export function useSecondDate(date: CivilDate): string | null {
  const [calendar] = useSetting('secondCalendar');
  const viewer = useViewer();
  if (!calendar || !isCovered(date)) return null;
  const { year, month, leap, day } =
    calendar === 'hijri'
      ? sightedHijriDate(date, (each) => lagOf(each, viewer))
      : secondDate(calendar, date);
  if (calendar === 'chinese') {
    return t(leap ? 'dates.second.chineseLeap' : 'dates.second.chinese', {
      day,
      month: ordinal(month),
    });
  }
  const names = t(`dates.second.${calendar}Months`).split(',');
  return t(`dates.second.${calendar}`, { day, year, month: names[month - 1] ?? month });
}
