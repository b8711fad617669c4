import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';

import type { dates } from '@/constants/locales/en/dates';
import type { CivilDate, WallTime, Weekday } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { memoize } from '@/utils/memoize';

import { addDays, civil, daysBetween, toUtc } from './civil';
import { hourOf, minuteOf } from './zones';

export type DateStyle = keyof typeof dates.patterns;

const formatterFor = memoize((style: DateStyle) => {
  const pattern = t(`dates.patterns.${style}`);
  return memoize((date: CivilDate) => format(toUtc(date), pattern), 400);
}, Infinity);

export const formatDate = (date: CivilDate, style: DateStyle) => formatterFor(style)(date);

export function formatTime(time: WallTime, uses24Hours: boolean): string {
  if (uses24Hours) return time;
  const moment = new UTCDateMini(2000, 0, 1, hourOf(time), minuteOf(time));
  return format(moment, t('dates.twelveHourPattern'));
}

const A_SUNDAY = civil(2023, 1, 1);

export const weekdayName = (
  day: Weekday,
  style: Extract<DateStyle, `weekday${string}`> = 'weekday'
) => formatDate(addDays(A_SUNDAY, day), style);

/** "Today", "Tomorrow", "In 5 days", "3 days ago". */
export function relativeDay(date: CivilDate, today: CivilDate): string {
  const count = daysBetween(today, date);
  return count < 0 ? t('dates.ago', { count: -count }) : t('dates.ahead', { count });
}

/** "67th". */
export const ordinal = (value: number) => enUS.localize.ordinalNumber(value);
