import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { RecordKind } from '@/services/storage/records';
import type { Watchable } from '@/utils/cell';

export const useWatched = <Value>({ subscribe, get }: Watchable<Value>) =>
  useSyncExternalStore(subscribe, get);

/** A stored record and the function that changes it. */
export function useStored<Value>(kind: RecordKind<Value>) {
  const store = useServices().vault.open(kind);
  return [useWatched(store), store.update] as const;
}
