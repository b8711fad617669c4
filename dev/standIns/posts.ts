import { createImaging } from '@/services/posts/imaging.device';
import type { Imaging, PictureShelf } from '@/services/posts/ports';

import { downloadingSharing } from './download';
import type { Rig } from './rig.types';

async function asDataUri(uri: string) {
  const blob = await (await fetch(uri)).blob();
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The pretend phone has no files, so it remembers each picture as a data address. */
function rememberedPictures({ remember }: Rig): PictureShelf {
  const files = remember<Record<string, string>>('pictures', {});
  const put = (name: string, uri: string) => files.set({ ...files.get(), [name]: uri });
  return {
    keep: async (name, uri) => put(name, await asDataUri(uri)),
    uriOf: (name) => files.get()[name] ?? null,
    readBase64: async (name) => files.get()[name]?.split(',')[1] ?? null,
    writeBase64: async (name, base64) =>
      put(name, `data:image/${name.split('.')[1]};base64,${base64}`),
    async eraseAll(except = []) {
      const kept = Object.entries(files.get()).filter(([name]) => except.includes(name));
      files.set(Object.fromEntries(kept));
    },
  };
}

/** The phone's own adapter, whose libraries work in a browser too, with a switch to break it. */
function fallibleImaging({ remember }: Rig) {
  const failing = remember('capture-fails', false);
  const real = createImaging((uri) => URL.revokeObjectURL(uri));
  const capture: Imaging['capture'] = (view, size) =>
    failing.get() ? Promise.reject(new Error('The view was not drawn')) : real.capture(view, size);
  return { ...real, capture, failing };
}

export const postStandIns = (rig: Rig) => ({
  imaging: fallibleImaging(rig),
  pictures: rememberedPictures(rig),
  sharing: downloadingSharing(rig),
});
