import { dayOf, weekdayOf } from '@/core/dates/civil';
import { formatDate, ordinal, weekdayName } from '@/core/dates/format';
import { weekdaysFrom } from '@/core/dates/ranges';
import type { CivilDate } from '@/types/date.types';
import type { RepeatRule } from '@/types/repeat.types';
import { spoken, t } from '@/utils/i18n';

const MONDAY_FIRST = weekdaysFrom(1);

function weekdaysInWords(start: CivilDate, { weekdays = [] }: RepeatRule): string {
  const chosen = MONDAY_FIRST.filter((day) => weekdays.includes(day));
  return chosen.length > 1
    ? spoken(...chosen.map((day) => weekdayName(day, 'weekdayShort')))
    : weekdayName(chosen[0] ?? weekdayOf(start));
}

/** "Every Mon, Wed", "Every Nkwọ until 3 March 2027", "Last Orie of each month". */
export function repeatInWords(start: CivilDate, rule: RepeatRule): string {
  const { marketDay, nth, until } = rule;
  const repeat = t(`reminders.repeat.words.${rule.repeat}`, {
    weekdays: weekdaysInWords(start, rule),
    day: ordinal(dayOf(start)),
    market: marketDay ? t(`dates.market.${marketDay}`) : '',
    nth: nth === 'last' ? t('reminders.repeat.last') : ordinal(nth ?? 1),
  });
  return until ? t('reminders.repeat.until', { repeat, date: formatDate(until, 'long') }) : repeat;
}
