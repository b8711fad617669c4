import { JOURNAL_PREFIX } from '@/constants/StorageKeys';

import type { Entry } from './rows';

/** It lists the keys being changed. While it is stored, the change has not happened. */
const MARKER = `${JOURNAL_PREFIX}keys`;
const copyOf = (key: string) => `${JOURNAL_PREFIX}old/${key}`;

/**
 * Keeps what a change is about to replace, so that a half-made change can be taken back. It holds
 * the old texts and not the new, one to a row: a restore to a new phone then needs no spare room
 * in Android's 6 MB, and no row is larger than the one that it copies.
 */
export function createJournal(write: (batch: readonly Entry[]) => Promise<void>) {
  let rows: string[] = [];
  let marker = '';
  let sealFailed = false;
  const unmark = () => write([[MARKER, undefined]]);

  return {
    isStored: () => rows.length > 0,

    async begin(old: readonly Entry[]) {
      const keys = old.map(([key]) => key);
      rows = [...new Set(rows.concat(keys.map(copyOf)))];
      marker = keys.join('\n');
      await write(old.map(([key, text]) => [copyOf(key), text]));
      await write([[MARKER, marker]]);
    },

    /** The one write that makes the change final. */
    async seal() {
      sealFailed = true;
      await unmark();
      sealFailed = false;
    },

    /** On iOS a seal that failed would take effect with the next write, whatever that left undone. */
    async reopen() {
      if (sealFailed) await write([[MARKER, marker]]);
      sealFailed = false;
    },

    /** For when storage is whole again, with the change either made or taken back. */
    async discard() {
      if (rows.length === 0) return;
      await unmark();
      await write(rows.map((row) => [row, undefined]));
      rows = [];
    },

    /** Takes the journal's rows out of what was loaded, and gives the entries to put back. */
    recover(texts: Map<string, string>): Entry[] {
      // A row that has shrunk may end in spaces.
      const keys = texts.get(MARKER)?.trimEnd().split('\n') ?? [];
      const old = keys.map((key): Entry => [key, texts.get(copyOf(key))]);
      rows = [...texts.keys()].filter((key) => key.startsWith(JOURNAL_PREFIX));
      for (const row of rows) texts.delete(row);
      return old;
    },
  };
}
