import type { Almanac } from '@/core/repeats/series';
import type { Vantage } from '@/types/observance.types';
import { memoize } from '@/utils/memoize';

import { marketCycle } from './marketCycle';
import { catalogue } from './observances/catalogue';

/** It is the same object for as long as the vantage is. */
export const almanacFor = memoize(
  (vantage: Vantage): Almanac => ({
    market: marketCycle,
    hasObservance: (id) => catalogue.get(id) !== null,
    observanceFrom: (id, from) => catalogue.next(id, from, vantage)?.date ?? null,
  }),
  1
);
