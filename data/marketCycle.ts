import { civil } from '@/core/dates/civil';
import { marketCycleFrom } from '@/core/market-days/cycle';
import type { CivilDate, MarketDay } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { memoize } from '@/utils/memoize';

/** Eke, by the Arondizuogu Ikeji press release: http://www.imotrumpeta.com/?p=42927 */
const EKE_ANCHOR = civil(2024, 4, 8);

export const marketCycle = marketCycleFrom(EKE_ANCHOR);

const nameOf = memoize((day: MarketDay) => t(`dates.market.${day}`), 4);

export const marketDayName = (date: CivilDate) => nameOf(marketCycle.on(date));
