import { ASIDE_PREFIX, CACHE_PREFIX } from '@/constants/StorageKeys';
import { createCell } from '@/utils/cell';
import { hashText } from '@/utils/hash';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

const NAMESPACE = 'emume/';

export type Disk = ReturnType<typeof createDisk>;

/**
 * Stored text, mirrored in memory. One writer at a time sends each key's newest text, so writes
 * cannot race, and a change that fails stays pending until a later attempt saves it.
 */
export function createDisk(backend: KeyValueStore) {
  const texts = new Map<string, string>();
  const pending = new Set<string>();
  const unsaved = createCell(false);
  let writer = Promise.resolve(true);

  function put(key: string, text: string | undefined) {
    if (texts.get(key) === text) return;
    if (text === undefined) texts.delete(key);
    else texts.set(key, text);
    pending.add(key);
  }

  async function send(keys: string[]) {
    const batch = keys.map((key) => ({ key, text: texts.get(key) }));
    const removals = batch.flatMap(({ key, text }) => (text === undefined ? NAMESPACE + key : []));
    const writes = batch.flatMap(({ key, text }): [string, string][] =>
      text === undefined ? [] : [[NAMESPACE + key, text]]
    );
    if (removals.length > 0) await backend.multiRemove(removals);
    if (writes.length > 0) await backend.multiSet(writes);
    for (const { key, text } of batch) if (texts.get(key) === text) pending.delete(key);
  }

  async function sendPending() {
    const copies = () => [...pending].filter((key) => key.startsWith(ASIDE_PREFIX));
    try {
      // A copy must be safe before its unreadable original is replaced.
      while (copies().length > 0) await send(copies());
      await send([...pending]);
      return true;
    } catch {
      return false;
    }
  }

  const keysUnder = (prefix: string) => [...texts.keys()].filter((key) => key.startsWith(prefix));

  async function sendMakingRoom() {
    if (await sendPending()) return true;
    const cached = keysUnder(CACHE_PREFIX);
    for (const key of cached) put(key, undefined);
    return cached.length > 0 && sendPending();
  }

  return {
    unsaved,
    put,
    keysUnder,
    read: (key: string) => texts.get(key),

    async load() {
      const keys = (await backend.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
      for (const [key, text] of keys.length > 0 ? await backend.multiGet(keys) : []) {
        if (text !== null) texts.set(key.slice(NAMESPACE.length), text);
      }
    },

    /** Keeps a copy of a key's text. False if that same text was set aside before. */
    setAside(key: string, text: string): boolean {
      const copy = `${ASIDE_PREFIX}${key}/${hashText(text)}`;
      const isNew = !texts.has(copy);
      put(copy, text);
      return isNew;
    },

    /** Resolves to whether everything is now stored. It never rejects. */
    flush(): Promise<boolean> {
      writer = writer.then(async () => {
        const saved = await sendMakingRoom();
        unsaved.set(!saved);
        return saved;
      });
      return writer;
    },
  };
}
