import * as v from 'valibot';

import { MINUTE_MS } from '@/constants/Durations';
import { StorageKeys } from '@/constants/StorageKeys';
import type { Timer } from '@/core/clocks/timer';
import { defineValue } from '@/services/storage/records';

const ms = v.pipe(v.number(), v.minValue(0));

export const timerRecord = defineValue<Timer>({
  key: StorageKeys.timer,
  schema: v.variant('state', [
    v.object({ state: v.literal('idle'), lengthMs: ms }),
    v.object({ state: v.literal('running'), lengthMs: ms, leftMs: ms, endsAt: v.number() }),
    v.object({ state: v.literal('paused'), lengthMs: ms, leftMs: ms }),
  ]),
  initial: { state: 'idle', lengthMs: 5 * MINUTE_MS },
});
