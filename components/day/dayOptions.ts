import { ordinal, weekdayName } from '@/core/dates/format';
import { weekdaysFrom } from '@/core/dates/ranges';
import { MARKET_DAYS, type Weekday } from '@/types/date.types';
import { MARKET_NTHS, type MarketNth } from '@/types/repeat.types';
import { t } from '@/utils/i18n';

export const weekdayOptions = (weekStart: Weekday) =>
  weekdaysFrom(weekStart).map((value) => ({
    value,
    label: weekdayName(value, 'weekdayShort'),
    spokenLabel: weekdayName(value),
  }));

export const marketDayOptions = () =>
  MARKET_DAYS.map((value) => ({ value, label: t(`dates.market.${value}`) }));

export const nthName = (nth: MarketNth) => (nth === 'last' ? t('tools.nth.last') : ordinal(nth));

export const nthOptions = () => MARKET_NTHS.map((value) => ({ value, label: nthName(value) }));
