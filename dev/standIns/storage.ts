import type { KeyValueStore } from '@/services/storage/rows';

/** Storage that can be made to refuse writes, as a full phone does. */
export function fallibleStorage(backend: KeyValueStore) {
  let writesLeft = Infinity;
  return {
    getAllKeys: () => backend.getAllKeys(),
    multiGet: (keys: readonly string[]) => backend.multiGet(keys),
    multiRemove: (keys: readonly string[]) => backend.multiRemove(keys),
    async multiSet(entries: [string, string][]) {
      const accepted = entries.slice(0, writesLeft);
      writesLeft -= accepted.length;
      if (accepted.length > 0) await backend.multiSet(accepted);
      if (accepted.length < entries.length) throw new Error('database or disk is full');
    },
    /** Lets this many more keys be written, then refuses. Infinity mends it. */
    failAfter: (writes: number) => void (writesLeft = writes),
  };
}
