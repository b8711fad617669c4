import { ASIDE_PREFIX, CACHE_PREFIX } from '@/constants/StorageKeys';
import type { AsideCopy } from '@/core/backup/file';
import { worked } from '@/utils/attempts';
import { createCell } from '@/utils/cell';
import { hashText } from '@/utils/hash';

import { createJournal, type Entry } from './journal';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Entries to store as one, and what to do at the moment when they are. */
interface Transaction {
  batch: readonly Entry[];
  onStored(): void;
}

const NAMESPACE = 'emume/';
/** Android stores a row of over 2 MB but cannot read it back, and a character can take 3 bytes. */
const MAX_ROW_LENGTH = 650_000;

export const asideEntry = ({ key, text }: AsideCopy) =>
  [`${ASIDE_PREFIX}${key}/${hashText(text)}`, text] as const;

/**
 * Stored text, mirrored in memory. One writer at a time sends each key's newest text, so writes
 * cannot race, and a change that fails stays pending until a later attempt saves it.
 */
export function createDisk(backend: KeyValueStore) {
  const texts = new Map<string, string>();
  const pending = new Set<string>();
  const unsaved = createCell(false);
  const journal = createJournal(write);
  let writer = Promise.resolve(true);

  function mirror(key: string, text: string | undefined) {
    if (text === undefined) texts.delete(key);
    else texts.set(key, text);
  }

  function put(key: string, text: string | undefined) {
    if (texts.get(key) === text) return;
    mirror(key, text);
    pending.add(key);
  }

  async function write(batch: readonly Entry[]) {
    const removals = batch.flatMap(([key, text]) => (text === undefined ? NAMESPACE + key : []));
    const writes = batch.flatMap(([key, text]): [string, string][] =>
      text === undefined ? [] : [[NAMESPACE + key, text]]
    );
    if (removals.length > 0) await backend.multiRemove(removals);
    if (writes.length > 0) await backend.multiSet(writes);
  }

  const entriesOf = (keys: string[]) => keys.map((key): Entry => [key, texts.get(key)]);

  async function send(keys: string[]) {
    const batch = entriesOf(keys);
    await write(batch);
    for (const [key, text] of batch) if (texts.get(key) === text) pending.delete(key);
  }

  async function sendPending() {
    const copies = () => [...pending].filter((key) => key.startsWith(ASIDE_PREFIX));
    // A copy must be safe before its unreadable original is replaced.
    while (copies().length > 0) await send(copies());
    await send([...pending]);
    await journal.discard();
  }

  async function transact(prepare: () => Transaction) {
    await sendPending();
    const { batch, onStored } = prepare();
    const keys = batch.map(([key]) => key);
    if (keys.length === 0) return;
    if (batch.some(([, text = '']) => text.length > MAX_ROW_LENGTH)) {
      throw new Error('A record is too large to be read back');
    }
    await journal.begin(entriesOf(keys));
    try {
      await write(batch);
      await journal.seal();
    } catch (error) {
      // Memory still has the old texts, so sending them takes the change back.
      for (const key of keys) pending.add(key);
      throw error;
    }
    for (const entry of batch) mirror(...entry);
    onStored();
  }

  const keysUnder = (prefix: string) => [...texts.keys()].filter((key) => key.startsWith(prefix));

  /** Waits its turn, and after a failure drops the caches and tries once more. */
  function attempt(work: () => Promise<void>): Promise<boolean> {
    writer = writer.then(async () => {
      if (await worked(work())) return true;
      const cached = keysUnder(CACHE_PREFIX);
      for (const key of cached) put(key, undefined);
      return cached.length > 0 && worked(work());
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
    flush,
    read: (key: string) => texts.get(key),
    clear: () => keysUnder('').forEach((key) => put(key, undefined)),

    async load() {
      const keys = (await backend.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
      for (const [key, text] of keys.length > 0 ? await backend.multiGet(keys) : []) {
        if (text !== null) texts.set(key.slice(NAMESPACE.length), text);
      }
      for (const entry of journal.recover(texts)) put(...entry);
      if (journal.isStored()) await flush();
    },

    /** Keeps a copy of a key's text. False if that same text was set aside before. */
    setAside(key: string, text: string): boolean {
      const [copy] = asideEntry({ key, text });
      const isNew = !texts.has(copy);
      put(copy, text);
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
