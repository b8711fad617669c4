import type { Clock } from '@/services/clock/ports';
import { allOf } from '@/utils/cell';

import type { Remember } from './memory';

/** A clock that runs with `real` from wherever it is set. */
export function settableClock(real: Clock, remember: Remember) {
  const state = remember<{ offset: number; zone: string | null }>('clock', {
    offset: 0,
    zone: null,
  });
  const now = () => real.now() + state.get().offset;
  const advance = (ms: number) => state.set({ ...state.get(), offset: state.get().offset + ms });
  return {
    now,
    zone: () => state.get().zone ?? real.zone(),
    subscribe: (listener: () => void) =>
      allOf([state.subscribe(listener), real.subscribe(listener)]),
    advance,
    /** Takes an ISO timestamp. */
    set: (timestamp: string) => advance(Date.parse(timestamp) - now()),
    setZone: (zone: string) => state.set({ ...state.get(), zone }),
    /** As when the app returns to the foreground. */
    resume: () => advance(0),
    reset: () => state.set({ offset: 0, zone: null }),
  };
}
