import { POST_WIDTH } from '@/constants/posts/Picture';
import { BLACK, WHITE } from '@/constants/posts/Themes';
import type { Dimensions, KeptPicture } from '@/types/post.types';

import { filled, rect } from '../art/paths';
import { blend } from '../colour';
import type { Scene, Template } from '../scene.types';
import { inset } from './parts';

const VEIL = { opacity: 0.76, fade: 300 };

export const photo: Template = ({ theme, tall, give, bottom, height }) => {
  const ground = blend(theme.deep, BLACK, 0.55);
  const each = POST_WIDTH / theme.bands.length;
  return {
    ground,
    draw: () =>
      theme.bands.map((colour, i) => filled(colour, rect(i * each, height - 16, each, 16))),
    column: {
      ...inset(84),
      top: (tall ? 900 : 520) - give,
      bottom,
      // The worst case: a pure white photo under the veil.
      surface: blend(WHITE, ground, VEIL.opacity),
      font: 'serif',
      align: 'left',
      anchor: 1,
    },
  };
};

/** Fills the picture with the photo's middle, and veils it from just above the words. */
export function placePhoto(
  picture: KeptPicture,
  frame: Dimensions,
  colour: string,
  wordsTop: number
): Scene['photo'] {
  const scale = Math.max(frame.width / picture.width, frame.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return {
    name: picture.name,
    width,
    height,
    x: (frame.width - width) / 2,
    y: (frame.height - height) / 2,
    veil: { colour, opacity: VEIL.opacity, from: wordsTop - VEIL.fade, to: wordsTop },
  };
}
