import { formatDate, relativeDay } from '@/core/dates/format';
import { dotted, t } from '@/utils/i18n';

import type { Fire } from './fires';
import type { Reminder } from './reminder';

export const ageInWords = (age: number | null) =>
  age === null ? null : t('reminders.turns', { age });

/** What a notification or alarm says: "Ada" over "In 7 days · Thursday 15 July · Turns 37". */
export const fireText = ({ title }: Reminder, { at, date, age }: Fire) => ({
  title,
  body: dotted(relativeDay(date, at.date), formatDate(date, 'weekdayDayMonth'), ageInWords(age)),
});
