import { POST_WIDTH } from '@/constants/posts/Picture';

import { drawMotif } from '../art/motifs';
import { circle, filled, stroked } from '../art/paths';
import { standingOut } from '../colour';
import type { Line, Shape, Stage } from '../scene.types';

export const MIDDLE = POST_WIDTH / 2;

/** The same margin on both sides of a column. */
export const inset = (margin: number) => ({ left: margin, width: POST_WIDTH - 2 * margin });

/** The theme's full colour, dark enough to carry pale text. */
export const richGround = ({ theme }: Stage) => standingOut(theme.mid, theme.paper, 6);

/** The motif on a paper disc with a bright rim. */
export const medallion = (stage: Stage, x: number, y: number, radius: number): Shape[] => [
  filled(stage.theme.deep, circle(x, y, radius + 14)),
  filled(stage.theme.paper, circle(x, y, radius)),
  stroked(stage.theme.bright, 6, circle(x, y, radius - 13)),
  ...drawMotif(stage, stage.theme.paper, x, y, radius * 1.25),
];

export const numeral = (
  text: string,
  colour: string,
  x: number,
  y: number,
  size: number
): Line => ({
  text,
  colour,
  x,
  y,
  size: Math.floor(size),
  font: 'heavy',
  align: 'center',
});

/** A fraction that looks random but is the same on every drawing. */
export const scatter = (index: number, salt: number) =>
  (Math.imul((index + 1) * (index + salt + 7), 0x9e3779b1) >>> 0) / 2 ** 32;
