import type { Line } from '../scene.types';
import type { Fitted } from './fit';

/** Sets fitted text downwards from `y`. */
export function linesOf(
  { lines, font, size, leading, tracking }: Fitted,
  place: Pick<Line, 'x' | 'y' | 'align' | 'colour'>
): Line[] {
  return lines
    .map((text, i) => ({
      ...place,
      text,
      font,
      size,
      tracking,
      y: place.y + (i + 0.5) * leading * size,
    }))
    .filter(({ text }) => text !== '');
}
