import type { Clock } from '@/services/clock/ports';
import type { Store } from '@/services/storage/vault';
import type { Instant } from '@/types/date.types';
import { without } from '@/utils/byId';

/** Stores the items, unless that takes their number up past the limit. */
export function replaceWithin<Item>(
  limit: number,
  store: Store<readonly Item[]>,
  items: readonly Item[]
): boolean {
  if (items.length > Math.max(limit, store.get().length)) return false;
  void store.update(() => items);
  return true;
}

/** Deletes reminders or to-dos, and gives the function that brings them back. */
export function removeWithUndo<Item extends { id: string; timingEditedAt: Instant }>(
  store: Store<readonly Item[]>,
  gone: readonly Item[],
  clock: Clock
): () => void {
  void store.update((items) => without(items, gone));
  // Nothing rang while they were gone, and that must not be reported as a miss.
  const back = () => gone.map((item) => ({ ...item, timingEditedAt: clock.now() }));
  return () => void store.update((items) => items.concat(without(back(), items)));
}
