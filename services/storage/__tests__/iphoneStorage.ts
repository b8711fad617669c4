const INLINE_LENGTH = 1024;

/**
 * AsyncStorage as RNCAsyncStorage.mm keeps it: short texts in one manifest, which is written last,
 * and each long one in a file. A full disk refuses to write, but still deletes.
 */
export function iphoneStorage() {
  const files = new Map();
  let written = new Map();
  let manifest = new Map();
  let hasRoom = () => true;

  function finish(changedManifest, failed) {
    if (changedManifest && !hasRoom()) throw new Error('Failed to write manifest file.');
    if (changedManifest) written = new Map(manifest);
    if (failed) throw new Error('Failed to write value.');
  }

  return {
    getAllKeys: async () => [...manifest.keys()],
    multiGet: async (keys) => keys.map((key) => [key, manifest.get(key) ?? files.get(key) ?? null]),

    async multiSet(pairs) {
      let [changedManifest, failed] = [false, false];
      for (const [key, text] of pairs) {
        const inline = text.length <= INLINE_LENGTH;
        if (inline) files.delete(key);
        else if (hasRoom()) files.set(key, text);
        else {
          failed = true;
          continue;
        }
        changedManifest ||= inline || manifest.get(key) !== null;
        manifest.set(key, inline ? text : null);
      }
      finish(changedManifest, failed);
    },

    async multiRemove(keys) {
      for (const key of keys) files.delete(key);
      finish(keys.filter((key) => manifest.delete(key)).length > 0, false);
    },

    /** Says in turn whether each write to the disk finds room. After the last, none does. */
    fillUp(outcomes) {
      const left = [...outcomes];
      hasRoom = () => left.shift() ?? false;
    },

    /** The app is ended, and the user frees some room. */
    restart() {
      manifest = new Map(written);
      hasRoom = () => true;
    },
  };
}
