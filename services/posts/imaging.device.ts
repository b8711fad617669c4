import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';

import type { Dimensions } from '@/types/post.types';

import type { Imaging, PickedPicture } from './ports';

// A photo must cover a story's height; a logo keeps its transparency.
const KEPT_AS = {
  photo: { longest: 2560, format: 'jpeg' },
  logo: { longest: 512, format: 'png' },
} as const;

const JPEG_QUALITY = 0.85;

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

async function saveResized(source: Source, size: Dimensions, format: PickedPicture['format']) {
  const context = ImageManipulator.manipulate(source);
  try {
    const image = await context.resize(size).renderAsync();
    const saving = image.saveAsync(
      format === 'png'
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: JPEG_QUALITY }
    );
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}

/** `discard` is given the picker's full-size copy once it has served. */
export const createImaging = (discard: (uri: string) => void): Imaging => ({
  async capture(view, size) {
    // View-shot's own size means pixels on Android and points on iOS, so it is given none.
    const drawn = await captureRef(view, { format: 'png', result: 'data-uri' });
    return saveResized(drawn, size, 'png');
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
      const uri = await saveResized(image, size, format).finally(() => image.release());
      return { ...size, format, uri };
    } finally {
      discard(original.uri);
    }
  },
});
