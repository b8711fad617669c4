import type { AsideCopy } from '@/core/backup/file';
import { createCell, type Cell, type Watchable } from '@/utils/cell';

import { asideEntry, createDisk, type DiskOptions } from './disk';
import type { RecordKind } from './records';
import type { KeyValueStore } from './rows';

export interface Store<Value> extends Watchable<Value> {
  /**
   * Takes effect at once and resolves to whether it was stored. A failure is shown to the user
   * and tried again, so callers need not handle it. Updates made with no `await` between them, to
   * any stores, are stored all or none, except that one which only deletes items can be cut short.
   */
  update(change: (value: Value) => Value): Promise<boolean>;
}

export interface Change<Value = unknown> {
  kind: RecordKind<Value>;
  change(value: Value): Value;
}

interface Opened<Value> {
  cell: Cell<Value>;
  store: Store<Value>;
}

function onlyDeletes(before: unknown, after: unknown): boolean {
  if (!Array.isArray(before) || !Array.isArray(after) || after.length >= before.length)
    return false;
  const old = new Set(before);
  return after.every((item) => old.has(item));
}

export type Vault = ReturnType<typeof createVault>;

/** The one home of the user's records, shared by the screens and by headless tasks. */
export function createVault(backend: KeyValueStore, options?: DiskOptions) {
  const disk = createDisk(backend, options);
  const kinds = new Map<RecordKind<unknown>, Opened<unknown>>();
  const foundDamage = createCell(false);
  let loading: Promise<void> | undefined;
  let loaded = false;

  function read<Value>(kind: RecordKind<Value>): Opened<Value> {
    const texts = kind.keys.map(disk.read);
    const { value, damaged } = kind.decode(texts);
    const fresh = damaged.filter((i) => disk.setAside(kind.keys[i] ?? '', texts[i] ?? ''));
    if (fresh.length > 0) void disk.flush().then(() => foundDamage.set(true));

    const cell = createCell(value);
    const store: Store<Value> = {
      get: cell.get,
      subscribe: cell.subscribe,
      update(change) {
        const next = change(cell.get());
        // Deleting is how the user makes room, so it must not need any.
        const put = onlyDeletes(cell.get(), next) ? disk.putAlone : disk.put;
        for (const entry of kind.encode(next, cell.get())) put(...entry);
        cell.set(next);
        return disk.flush();
      },
    };
    return { cell, store };
  }

  function opened<Value>(kind: RecordKind<Value>) {
    if (!loaded) throw new Error('Records were opened before storage was read');
    if (!kinds.has(kind)) kinds.set(kind, read(kind));
    return kinds.get(kind) as Opened<Value>;
  }

  function stage({ kind, change }: Change) {
    const { cell } = opened(kind);
    const before = cell.get();
    const after = change(before);
    return {
      batch: after === before ? [] : kind.encode(after, before),
      show() {
        // An edit made while the batch was being written is kept.
        const next = cell.get() === before ? after : change(cell.get());
        if (next !== after) for (const entry of kind.encode(next, after)) disk.put(...entry);
        cell.set(next);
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
    open: <Value>(kind: RecordKind<Value>): Store<Value> => opened(kind).store,

    /** The unreadable texts found so far, in this run or an earlier one. */
    asideCopies: disk.asideCopies,

    /** Makes every change or none, and resolves to which. Nothing shows until all is stored. */
    commit(changes: readonly Change[], copies: readonly AsideCopy[] = []): Promise<boolean> {
      for (const { kind } of changes) opened(kind);
      return disk.commit(() => {
        const staged = changes.map(stage);
        return {
          batch: [...staged.flatMap(({ batch }) => batch), ...copies.map(asideEntry)],
          onStored: () => staged.forEach(({ show }) => show()),
        };
      });
    },

    /** Empties storage and every store. It writes nothing, so it works on a full phone. */
    erase(): Promise<boolean> {
      disk.clear();
      foundDamage.set(false);
      for (const [kind, { cell }] of kinds) cell.set(kind.decode([]).value);
      return disk.flush();
    },
  };
}
