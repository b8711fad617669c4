import { POST_WIDTH } from '@/constants/posts/Picture';
import { BLACK } from '@/constants/posts/Themes';

import { drawMotif } from '../art/motifs';
import { around, circle, filled, path, petals, rect, repeat, sparkle, stroked } from '../art/paths';
import { blend } from '../colour';
import type { Template } from '../scene.types';
import { inset, numeral, richGround } from './parts';

export const poster: Template = (stage) => {
  const { theme, tall, give, bottom } = stage;
  const ground = richGround(stage);
  const radius = (tall ? 400 : 295) - give * 0.6;
  const x = POST_WIDTH - radius * 0.84;
  const y = radius * 0.7 + (tall ? 200 : 0);
  const orbits = (atX: number, atY: number, from: number) =>
    repeat(5, (i) => circle(atX, atY, from + 70 * (i + 1)));
  return {
    ground,
    draw: () => [
      stroked(
        blend(ground, BLACK, 0.1),
        26,
        orbits(x, y, radius) + (tall ? orbits(60, 1980, 0) : '')
      ),
      filled(theme.bright, circle(...around(x, y, radius + 10, 252), radius * 0.3)),
      filled(theme.paper, circle(x, y, radius)),
      filled(theme.bright, sparkle(150, y - 50, 62) + sparkle(250, y - 120, 28)),
      ...drawMotif(stage, theme.paper, x - radius * 0.03, y + radius * 0.06, radius * 1.2),
    ],
    column: {
      ...inset(84),
      top: y + radius + 14,
      bottom,
      surface: ground,
      font: 'heavy',
      align: 'left',
      anchor: tall ? 0.5 : 0.9,
    },
  };
};

type Tile = (x: number, y: number, side: number) => string;

const TILES: Tile[] = [
  (x, y, s) => path`M${x} ${y + s}a${s} ${s} 0 0 1 ${s} ${-s}v${s}Z`,
  (x, y, s) => petals(x + s / 2, y + s / 2, 0, s * 0.68, 4, 0.42, 45),
  (x, y, s) =>
    repeat(2, (i) => path`M${x} ${y + (s * (i + 1)) / 2}a${s / 2} ${s / 2} 0 0 1 ${s} 0Z`),
  (x, y, s) => circle(x + s / 2, y + s / 2, s * 0.34),
  (x, y, s) => sparkle(x + s / 2, y + s / 2, s / 2),
];

export const mosaic: Template = (stage) => {
  const { theme, tall, give, bottom, height, leaf } = stage;
  const { deep, mid, bright, paper } = theme;
  const across = (tall ? [4, 4, 5, 5] : [5, 5, 6, 8])[Math.floor(give / 50)] ?? 8;
  const side = POST_WIDTH / across;
  // A story's first row lies under the social app's own controls.
  const first = tall ? 1 : 0;
  const soft = blend(mid, paper, 0.72);
  const pairs = [
    [mid, bright],
    [soft, mid],
    [deep, soft],
    [bright, deep],
  ] as const;
  const row = (y: number, seed: number) =>
    Array.from({ length: across }, (_, i) => {
      const [back, front] = pairs[(i + seed * 2) % pairs.length]!;
      const tile = TILES[(i + seed * 3) % TILES.length]!;
      return [filled(back, rect(i * side, y, side, side)), filled(front, tile(i * side, y, side))];
    }).flat();
  const [motifX, dateY] = [POST_WIDTH - 2 * side, (first + 1) * side];
  return {
    ground: paper,
    draw: () => [
      ...row(0, 0),
      ...row(side, 1),
      ...(tall ? [...row(2 * side, 2), ...row(height - side, 3)] : []),
      filled(deep, rect(motifX, first * side, 2 * side, 2 * side)),
      ...drawMotif(stage, deep, motifX + side, dateY, side * 1.42),
      filled(richGround(stage), rect(0, dateY, side, side)),
    ],
    lines: [
      numeral(leaf.day, paper, side / 2, dateY + side * 0.4, side * 0.46),
      numeral(leaf.monthShort.toUpperCase(), paper, side / 2, dateY + side * 0.76, side * 0.17),
    ],
    column: {
      ...inset(84),
      top: dateY + side + 48,
      bottom,
      surface: paper,
      font: 'heavy',
      align: 'left',
    },
  };
};
