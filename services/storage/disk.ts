import { ASIDE_PREFIX, CACHE_PREFIX } from '@/constants/StorageKeys';
import type { AsideCopy } from '@/core/backup/file';
import { silentLog, warnAndThrow, type Log } from '@/services/system/log';
import { worked } from '@/utils/attempts';
import { createCell } from '@/utils/cell';
import { hashText } from '@/utils/hash';

import { createJournal } from './journal';
import { createRows, type Entry, type KeyValueStore } from './rows';

/** Entries to store as one, and what to do at the moment when they are. */
interface Transaction {
  batch: readonly Entry[];
  onStored(): void;
}

export interface DiskOptions {
  log?: Log;
  /** Whether one `multiSet` is a transaction, as on Android, whose 6 MB may not fit a journal. */
  batchesAreAtomic?: boolean;
}

/** Android stores a row of over 2 MB but cannot read it back, and a character can take 3 bytes. */
const MAX_ROW_LENGTH = 650_000;

export const asideEntry = ({ key, text }: AsideCopy) =>
  [`${ASIDE_PREFIX}${key}/${hashText(text)}`, text] as const;

/**
 * Stored text, mirrored in memory. One writer at a time sends each key's newest text, so writes
 * cannot race, and a change that fails stays pending until a later attempt saves it.
 */
export function createDisk(backend: KeyValueStore, options: DiskOptions = {}) {
  const { log = silentLog, batchesAreAtomic } = options;
  const texts = new Map<string, string>();
  /** The keys to send, each with the text that it last had when storage was whole. */
  const pending = new Map<string, string | undefined>();
  /** Those of them that are stored together or not at all. */
  const tied = new Set<string>();
  const unsaved = createCell(false);
  const { readInto, write } = createRows(backend);
  const journal = createJournal(write);
  let writer = Promise.resolve(true);

  function mirror(key: string, text: string | undefined) {
    if (text === undefined) texts.delete(key);
    else texts.set(key, text);
  }

  /** For a change that is harmless if cut short. It needs no journal, and so no spare room. */
  function putAlone(key: string, text: string | undefined) {
    if (texts.get(key) === text) return;
    if (!pending.has(key)) pending.set(key, texts.get(key));
    mirror(key, text);
  }

  function put(key: string, text: string | undefined) {
    if (texts.get(key) !== text && !key.startsWith(CACHE_PREFIX)) tied.add(key);
    putAlone(key, text);
  }

  const entriesOf = (keys: string[]) => keys.map((key): Entry => [key, texts.get(key)]);

  async function send(keys: string[], store = write) {
    const batch = entriesOf(keys);
    await store(batch);
    for (const [key, text] of batch) {
      pending.set(key, text);
      if (texts.get(key) !== text) continue;
      pending.delete(key);
      tied.delete(key);
    }
  }

  async function writeAsOne(batch: readonly Entry[]) {
    const isOneCall = batchesAreAtomic && batch.every(([, text]) => text !== undefined);
    if (batch.length < 2 || isOneCall) return write(batch);
    await journal.begin(batch.map(([key]) => [key, pending.get(key)]));
    await write(batch);
    await journal.seal();
  }

  async function sendPending() {
    const untied = () => [...pending.keys()].filter((key) => !tied.has(key));
    const copies = () => untied().filter((key) => key.startsWith(ASIDE_PREFIX));
    await journal.reopen();
    // A copy must be safe before its unreadable original is replaced. Deletions then make room.
    while (untied().length > 0) await send(copies().length > 0 ? copies() : untied());
    await send([...tied], writeAsOne);
    await journal.discard();
  }

  async function transact(prepare: () => Transaction) {
    // What the journal keeps must be what is stored.
    do await sendPending();
    while (pending.size > 0);
    const { batch, onStored } = prepare();
    const keys = batch.map(([key]) => key);
    if (keys.length === 0) return;
    if (batch.some(([, text = '']) => text.length > MAX_ROW_LENGTH)) {
      throw new Error('A record is too large to be read back');
    }
    const old = entriesOf(keys);
    await journal.begin(old);
    try {
      await write(batch);
      await journal.seal();
    } catch (error) {
      // Memory still has the old texts, so sending them takes the change back.
      for (const entry of old) pending.set(...entry);
      throw error;
    }
    for (const [key, text] of batch) {
      mirror(key, text);
      // Taking back an edit that was made meanwhile must not take this back too.
      if (pending.has(key)) pending.set(key, text);
    }
    onStored();
  }

  const keysUnder = (prefix: string) => [...texts.keys()].filter((key) => key.startsWith(prefix));

  /** Waits its turn, and after a failure drops the caches and tries once more. */
  function attempt(work: () => Promise<void>): Promise<boolean> {
    const saves = () => worked(work().catch(warnAndThrow(log, 'storage', 'A write failed')));
    writer = writer.then(async () => {
      if (await saves()) return true;
      const cached = keysUnder(CACHE_PREFIX);
      for (const key of cached) putAlone(key, undefined);
      return cached.length > 0 && saves();
    });
    return writer;
  }

  /** Resolves to whether everything is now stored. It never rejects. */
  async function flush(): Promise<boolean> {
    const saved = await attempt(sendPending);
    unsaved.set(!saved);
    return saved;
  }

  return {
    unsaved,
    put,
    putAlone,
    flush,
    read: (key: string) => texts.get(key),

    clear() {
      tied.clear();
      for (const key of keysUnder('')) putAlone(key, undefined);
    },

    async load() {
      await readInto(texts);
      for (const [key, text] of journal.recover(texts)) {
        if (texts.get(key) !== text) pending.set(key, text);
        mirror(key, text);
      }
      if (journal.isStored()) await flush();
    },

    /** Keeps a copy of a key's text. False if that same text was set aside before. */
    setAside(key: string, text: string): boolean {
      const [copy] = asideEntry({ key, text });
      const isNew = !texts.has(copy);
      if (isNew) log('warn', 'storage', `${key} was set aside`, text);
      putAlone(copy, text);
      return isNew;
    },

    asideCopies: () =>
      entriesOf(keysUnder(ASIDE_PREFIX)).map(([copy, text = '']): AsideCopy => ({
        key: copy.slice(ASIDE_PREFIX.length, copy.lastIndexOf('/')),
        text,
      })),

    /** Stores all of a batch or none of it, even if the app is killed, and says which. */
    async commit(prepare: () => Transaction): Promise<boolean> {
      const stored = await attempt(() => transact(prepare));
      await flush();
      return stored;
    },
  };
}
