import { formatDate } from '@/core/dates/format';
import { dotted, spoken, t } from '@/utils/i18n';
import { memoize } from '@/utils/memoize';

import type { Fire } from './fires';
import type { Reminder } from './reminder';

export const ageInWords = (age: number | null) =>
  age === null ? null : t('reminders.turns', { age });

/** A plan words hundreds of fires, with a few notices between them. */
const daysAhead = memoize((count: number) => t('dates.ahead', { count }), Infinity);

/** What a notification or alarm says: "Ada" over "In 7 days · Thursday 15 July · Turns 37". */
export const fireText = ({ title }: Reminder, { date, daysBefore, age }: Fire) => ({
  title,
  body: dotted(daysAhead(daysBefore), formatDate(date, 'weekdayDayMonth'), ageInWords(age)),
});

/** "7 days and 1 day before". Null without notices. */
export function noticesInWords(notices: readonly number[]): string | null {
  const spans = [...notices].sort((a, b) => b - a).map((count) => t('dates.days', { count }));
  const last = spans.pop();
  if (!last) return null;
  return t(spans.length > 0 ? 'reminders.notices.several' : 'reminders.notices.single', {
    others: spoken(...spans),
    last,
  });
}
