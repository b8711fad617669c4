import type { View } from 'react-native';

import type { Sharing } from '@/services/sharing/ports';
import type { Dimensions, PictureUse } from '@/types/post.types';

export interface PickedPicture extends Dimensions {
  format: 'png' | 'jpeg';
  /** A temporary file. */
  uri: string;
}

export interface Imaging {
  /** Draws a mounted view to a temporary PNG of exactly this many pixels, and gives its address. */
  capture(view: View, size: Dimensions): Promise<string>;
  /** Lets the user choose a picture, and shrinks it. Null if they cancel. */
  pick(use: PictureUse): Promise<PickedPicture | null>;
}

/** The logo and the photo, kept as files. */
export interface PictureShelf {
  /** Takes over a temporary file. */
  keep(name: string, uri: string): Promise<void>;
  /** Null if the file is gone. */
  uriOf(name: string): string | null;
  readBase64(name: string): Promise<string | null>;
  writeBase64(name: string, base64: string): Promise<void>;
  /** Erases every picture but those named. */
  eraseAll(except?: readonly string[]): Promise<void>;
}

export interface PostServices {
  imaging: Imaging;
  pictures: PictureShelf;
  sharing: Sharing;
}
