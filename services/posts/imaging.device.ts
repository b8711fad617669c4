import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Dimensions } from '@/types/post.types';

import type { Imaging, PickedPicture } from './ports';

// A photo must cover a story's height; a logo keeps its transparency.
const KEPT_AS = {
  photo: { longest: 2560, format: 'jpeg' },
  logo: { longest: 512, format: 'png' },
} as const;

const JPEG_QUALITY = 0.85;

/** A screen density such as 2.625 can round a captured view up by this many pixels. */
const ROUNDING = 4;

type Source = Parameters<typeof ImageManipulator.manipulate>[0];
type Edit = (context: ImageManipulatorContext) => ImageManipulatorContext;

// Bitmaps are released by hand, since the collector would let several pile up on a small phone.
async function render(source: Source, edit: Edit) {
  const context = ImageManipulator.manipulate(source);
  return edit(context)
    .renderAsync()
    .finally(() => context.release());
}

async function save(image: ImageRef, format: PickedPicture['format']) {
  const options =
    format === 'png'
      ? { format: SaveFormat.PNG }
      : { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
  return (await image.saveAsync(options).finally(() => image.release())).uri;
}

/** Stray pixels are trimmed, because resizing by so little would blur every edge. */
function toExactSize(drawn: Dimensions, size: Dimensions): Edit {
  const strays = [drawn.width - size.width, drawn.height - size.height];
  return strays.every((stray) => stray >= 0 && stray <= ROUNDING)
    ? (context) => context.crop({ originX: 0, originY: 0, ...size })
    : (context) => context.resize(size);
}

/** `discard` is given the picker's full-size copy once it has served. */
export const createImaging = (discard: (uri: string) => void): Imaging => ({
  async capture(view, size) {
    // View-shot's own size means pixels on Android and points on iOS, so it is given none.
    const file = await captureRef(view, { format: 'png' });
    const drawn = await render(file, (context) => context).finally(() => releaseCapture(file));
    const exact = await render(drawn, toExactSize(drawn, size)).finally(() => drawn.release());
    return save(exact, 'png');
  },

  async pick(use) {
    const original = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!original) return null;
    const { longest, format } = KEPT_AS[use];
    try {
      // This decodes at the smaller size: a whole 40-megapixel bitmap is 160 MB.
      const limits = { maxWidth: longest, maxHeight: longest };
      const image = await Image.loadAsync({ uri: original.uri }, limits);
      const scale = Math.min(image.scale, longest / Math.max(image.width, image.height));
      const size = {
        width: Math.max(1, Math.round(image.width * scale)),
        height: Math.max(1, Math.round(image.height * scale)),
      };
      const small = await render(image, (context) => context.resize(size)).finally(() =>
        image.release()
      );
      return { ...size, format, uri: await save(small, format) };
    } finally {
      discard(original.uri);
      // Decoding can leave a copy of the photo in the library's own cache.
      await Image.clearDiskCache();
    }
  },
});
