import * as v from 'valibot';

import { StorageKeys } from '@/constants/StorageKeys';
import { CLEAR_STOPWATCH, type Stopwatch } from '@/core/clocks/stopwatch';
import { defineValue } from '@/services/storage/records';

export const stopwatchRecord = defineValue<Stopwatch>({
  key: StorageKeys.stopwatch,
  schema: v.object({
    countedMs: v.number(),
    since: v.nullable(v.number()),
    laps: v.array(v.number()),
  }),
  initial: CLEAR_STOPWATCH,
});
