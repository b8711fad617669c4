import { formatDate, type DateStyle } from '@/core/dates/format';
import { marketDayName } from '@/data/marketCycle';
import type { CivilDate } from '@/types/date.types';
import { dotted } from '@/utils/i18n';

import { useSetting } from './useSetting';

const hidden = () => null;

/** Names a date's market day, or gives null while the user has market days switched off. */
export function useMarketLabel(): (date: CivilDate) => string | null {
  return useSetting('showMarketDays')[0] ? marketDayName : hidden;
}

/** Writes a date with its market day: "Fri 1 Oct 2027 · Nkwọ". */
export function useDateLine() {
  const marketLabel = useMarketLabel();
  return (date: CivilDate, style: DateStyle = 'medium') =>
    dotted(formatDate(date, style), marketLabel(date));
}
