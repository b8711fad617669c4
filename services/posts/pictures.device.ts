import { Directory, File, Paths } from 'expo-file-system';
import * as v from 'valibot';

import type { PictureShelf } from './ports';
import { pictureNameSchema } from './posts.records';

function shelf() {
  const folder = new Directory(Paths.document, 'pictures');
  folder.create({ idempotent: true });
  return folder;
}

const fileOf = (name: string) => new File(shelf(), v.parse(pictureNameSchema, name));

function existing(name: string) {
  const file = fileOf(name);
  return file.exists ? file : null;
}

export const devicePictures: PictureShelf = {
  keep: async (name, uri) => new File(uri).move(fileOf(name)),
  uriOf: (name) => existing(name)?.uri ?? null,
  readBase64: async (name) => existing(name)?.base64() ?? null,

  async writeBase64(name, base64) {
    const file = fileOf(name);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
  },

  async eraseAll(except = []) {
    for (const entry of shelf().list()) if (!except.includes(entry.name)) entry.delete();
  },
};

/** Only a copy in the app's own cache is ever deleted, never the user's original. */
export function discardCachedCopy(uri: string) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
