import { civil } from '@/core/dates/civil';
import { marketCycleFrom } from '@/core/market-days/cycle';

/** Eke, by the Arondizuogu Ikeji press release: http://www.imotrumpeta.com/?p=42927 */
const EKE_ANCHOR = civil(2024, 4, 8);

export const marketCycle = marketCycleFrom(EKE_ANCHOR);
