import { dayOf, weekdayOf } from '@/core/dates/civil';
import { formatDate, ordinal, weekdayName } from '@/core/dates/format';
import { weekdaysFrom } from '@/core/dates/ranges';
import type { MarketCycle } from '@/core/market-days/cycle';
import type { CivilDate } from '@/types/date.types';
import type { RepeatRule } from '@/types/repeat.types';
import { spoken, t } from '@/utils/i18n';

import { goesByMonth } from './series';

const MONDAY_FIRST = weekdaysFrom(1);

function weekdaysInWords(start: CivilDate, { weekdays = [] }: RepeatRule): string {
  const chosen = MONDAY_FIRST.filter((day) => weekdays.includes(day));
  return chosen.length > 1
    ? spoken(...chosen.map((day) => weekdayName(day, 'weekdayShort')))
    : weekdayName(chosen[0] ?? weekdayOf(start));
}

function wordingOf(rule: RepeatRule) {
  const { repeat, nth, weeksApart = 1 } = rule;
  if (nth && goesByMonth(rule)) return repeat === 'monthly' ? 'monthlyWeekday' : 'yearlyWeekday';
  return repeat === 'weekly' && weeksApart > 1 ? 'weeksApart' : repeat;
}

/** "Every Mon, Wed", "Every Nkwọ until 3 March 2027", "Last Orie of each month". */
export function repeatInWords(start: CivilDate, rule: RepeatRule, market: MarketCycle): string {
  const { marketDay, nth, until, weeksApart = 1 } = rule;
  const repeat = t(`reminders.repeat.words.${wordingOf(rule)}`, {
    weeksApart,
    weekdays: weekdaysInWords(start, rule),
    day: ordinal(dayOf(start)),
    month: formatDate(start, 'month'),
    market: t(`dates.market.${marketDay ?? market.on(start)}`),
    nth: nth === 'last' ? t('tools.nth.last') : ordinal(nth ?? 1),
  });
  return until ? t('reminders.repeat.until', { repeat, date: formatDate(until, 'long') }) : repeat;
}
