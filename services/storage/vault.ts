import { createCell, type Watchable } from '@/utils/cell';

import { createDisk, type KeyValueStore } from './disk';
import type { RecordKind } from './records';

export interface Store<Value> extends Watchable<Value> {
  /**
   * Takes effect at once and resolves to whether it was stored. A failure is shown to the user
   * and tried again, so callers need not handle it.
   */
  update(change: (value: Value) => Value): Promise<boolean>;
}

export type Vault = ReturnType<typeof createVault>;

/** The one home of the user's records, shared by the screens and by headless tasks. */
export function createVault(backend: KeyValueStore) {
  const disk = createDisk(backend);
  const stores = new Map<RecordKind<unknown>, Store<unknown>>();
  const foundDamage = createCell(false);
  let loading: Promise<void> | undefined;
  let loaded = false;

  function createStore<Value>(kind: RecordKind<Value>): Store<Value> {
    const texts = kind.keys.map(disk.read);
    const { value, damaged } = kind.decode(texts);
    const fresh = damaged.filter((i) => disk.setAside(kind.keys[i] ?? '', texts[i] ?? ''));
    if (fresh.length > 0) void disk.flush().then(() => foundDamage.set(true));

    const cell = createCell(value);
    return {
      get: cell.get,
      subscribe: cell.subscribe,
      update(change) {
        const next = change(cell.get());
        for (const [key, text] of kind.encode(next, cell.get())) disk.put(key, text);
        cell.set(next);
        return disk.flush();
      },
    };
  }

  return {
    /** True while some change is only in memory. */
    unsaved: disk.unsaved as Watchable<boolean>,
    /** True once an unreadable record has been set aside, until the user has seen that. */
    foundDamage,
    flush: disk.flush,

    /** Reads storage once. After a failure the next call tries again. */
    load(): Promise<void> {
      loading ??= disk.load().then(
        () => void (loaded = true),
        (error: unknown) => {
          loading = undefined;
          throw error;
        }
      );
      return loading;
    },

    /** A kind's records are parsed when it is first opened. */
    open<Value>(kind: RecordKind<Value>): Store<Value> {
      if (!loaded) throw new Error('Records were opened before storage was read');
      if (!stores.has(kind)) stores.set(kind, createStore(kind));
      return stores.get(kind) as Store<Value>;
    },
  };
}
