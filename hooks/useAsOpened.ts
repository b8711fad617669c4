import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { RecordKind } from '@/services/storage/records';

/** An item as it was when its form opened, so that deleting it does not blank the closing form. */
export function useAsOpened<Item extends { id: string }>(
  kind: RecordKind<readonly Item[]>,
  id: string
): Item | undefined {
  const store = useServices().vault.open(kind);
  return useMemo(() => store.get().find((item) => item.id === id), [store, id]);
}
