import { POST_WIDTH } from '@/constants/posts/Picture';

import { drawMotif } from '../art/motifs';
import { beads, circle, filled, path, repeat, sparkle, spiral, stroked } from '../art/paths';
import type { Template } from '../scene.types';
import { richGround } from './parts';

const BEND = 270;

/**
 * After the Igbo wall and body painting: a long doubled curve, the coil (agwọlagwọ), the kola-nut
 * head (isinwaọjị) and rows of dots, with plenty of bare ground.
 */
export const uli: Template = (stage) => {
  const { theme, tall, give, top, bottom, height } = stage;
  const edge = 770 + give * 0.5;
  const size = (tall ? 290 : 190) - give * 0.6;
  const bends = Math.ceil(height / BEND);
  const curve = (x: number) =>
    path`M${x} 0${repeat(bends, (i) => path`q${i % 2 ? 64 : -64} ${BEND / 2} 0 ${BEND}`)}`;
  const middle = (edge + POST_WIDTH) / 2 + 14;
  const reach = (POST_WIDTH - edge) * 0.3;
  const onBends = (odd: number, draw: (y: number) => string) =>
    repeat(bends, (i) => (i % 2 === odd ? draw((i + 0.5) * BEND) : ''));
  return {
    ground: theme.paper,
    draw: () => [
      filled(richGround(stage), `${curve(edge)}H${POST_WIDTH}V0Z`),
      stroked(theme.deep, 7, curve(edge - 14)),
      stroked(theme.bright, 3, curve(edge + 16) + curve(edge + 28)),
      stroked(
        theme.paper,
        6,
        onBends(0, (y) => spiral(middle - 16, y, reach, 9))
      ),
      filled(
        theme.bright,
        onBends(0, (y) => beads(middle - 10, y, reach + 24, 26, 5))
      ),
      filled(
        theme.deep,
        onBends(1, (y) => sparkle(middle + 16, y, reach * 1.05))
      ),
      stroked(
        theme.paper,
        4,
        onBends(1, (y) => sparkle(middle + 16, y, reach * 1.05))
      ),
      filled(
        theme.bright,
        onBends(1, (y) => circle(middle + 16, y, 11) + beads(middle + 16, y, reach * 0.8, 4, 9))
      ),
      stroked(
        theme.paper,
        3,
        onBends(1, (y) => beads(middle + 16, y, reach * 0.8, 4, 19))
      ),
      ...drawMotif(stage, theme.paper, 72 + size / 2, top + 10 + size / 2, size),
    ],
    column: {
      left: 72,
      width: edge - 144,
      top: top + size + 40,
      bottom,
      surface: theme.paper,
      font: 'serif',
      align: 'left',
      anchor: tall ? 0.3 : 0.7,
    },
  };
};
