import { JOURNAL_PREFIX } from '@/constants/StorageKeys';
import { worked } from '@/utils/attempts';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A key's text, or undefined where the key should not exist. */
export type Entry = readonly [key: string, text: string | undefined];

const NAMESPACE = 'emume/';
const PROBE = `${NAMESPACE}${JOURNAL_PREFIX}probe`;
/** On iOS a text this long gets a file. The shorter ones share a manifest, which lists every key. */
const FILE_LENGTH = 1025;

/**
 * The app's rows in AsyncStorage. Each is replaced whole or not at all, and a write that resolves
 * is on the disk. On a full iPhone, RNCAsyncStorage.mm alone promises neither.
 */
export function createRows(backend: KeyValueStore) {
  const inFiles = new Set<string>();
  let failed = false;

  // iOS deletes a shrinking row's file before it writes the manifest. Spaces keep it a file.
  function rowOf(key: string, text: string): [string, string] {
    if (text.length >= FILE_LENGTH) inFiles.add(key);
    return [NAMESPACE + key, inFiles.has(key) ? text.padEnd(FILE_LENGTH) : text];
  }

  // iOS keeps a failed change of its manifest in memory, and takes a second try for no change.
  async function forceManifest() {
    await worked(backend.multiSet([[PROBE, '']]));
    await backend.multiRemove([PROBE]);
  }

  return {
    async readInto(texts: Map<string, string>) {
      const rows = (await backend.getAllKeys()).filter((row) => row.startsWith(NAMESPACE));
      for (const [row, text] of rows.length > 0 ? await backend.multiGet(rows) : []) {
        if (text === null) continue;
        const key = row.slice(NAMESPACE.length);
        texts.set(key, text);
        if (text.length >= FILE_LENGTH) inFiles.add(key);
      }
    },

    async write(batch: readonly Entry[]) {
      if (batch.length === 0) return;
      const removals = batch.flatMap(([key, text]) => (text === undefined ? key : []));
      const writes = batch.flatMap(([key, text]) => (text === undefined ? [] : [rowOf(key, text)]));
      try {
        if (removals.length > 0) await backend.multiRemove(removals.map((key) => NAMESPACE + key));
        for (const key of removals) inFiles.delete(key);
        if (writes.length > 0) await backend.multiSet(writes);
        if (failed) await forceManifest();
        failed = false;
      } catch (error) {
        failed = true;
        throw error;
      }
    },
  };
}
