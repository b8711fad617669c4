import { startTransition, use, useCallback, useReducer, useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import { SightContext } from '@/context/SightContext';
import type { RecordKind } from '@/services/storage/records';
import type { Watchable } from '@/utils/cell';

/** What is in sight redraws at once. The rest follows in slices, so that it holds up no tap. */
export function useWatched<Value>({ subscribe, get }: Watchable<Value>): Value {
  const isInSight = use(SightContext);
  const [, catchUp] = useReducer((turns: number) => turns + 1, 0);
  const listen = useCallback(
    (redraw: () => void) => subscribe(() => (isInSight() ? redraw() : startTransition(catchUp))),
    [subscribe, isInSight]
  );
  return useSyncExternalStore(listen, get);
}

/** A stored record and the function that changes it. */
export function useStored<Value>(kind: RecordKind<Value>) {
  const store = useServices().vault.open(kind);
  return [useWatched(store), store.update] as const;
}
