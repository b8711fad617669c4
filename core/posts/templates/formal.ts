import { POST_WIDTH } from '@/constants/posts/Picture';
import { BLACK } from '@/constants/posts/Themes';

import { drawMotif } from '../art/motifs';
import { circle, filled, path, rect, repeat, sparkle, stroked } from '../art/paths';
import { blend } from '../colour';
import type { Template } from '../scene.types';
import { inset, MIDDLE, numeral, richGround } from './parts';

/** A mark at each point of a staggered grid that covers the picture. */
function lattice(height: number, step: number, mark: (x: number, y: number) => string) {
  return repeat(Math.ceil((2 * height) / step) + 1, (row) =>
    repeat(POST_WIDTH / step + 1, (i) => mark((i + (row % 2) / 2) * step, (row * step) / 2))
  );
}

export const arch: Template = (stage) => {
  const { theme, tall, give, height, bottom } = stage;
  const crown = tall ? 230 : 72;
  const foot = tall ? 1660 : height + 40;
  const size = (tall ? 400 : 280) - give;
  const motifTop = crown + (tall ? 110 : 60);
  const doorway = (grown: number) => {
    const radius = 430 + grown;
    return path`M${MIDDLE - radius} ${foot + grown}V${crown + 430}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${foot + grown}Z`;
  };
  const isHidden = (x: number, y: number) =>
    Math.abs(x - MIDDLE) < 430 && y > crown + 400 && y < foot;
  return {
    ground: theme.deep,
    draw: () => [
      filled(
        blend(theme.deep, theme.bright, 0.34),
        lattice(height, 90, (x, y) => (isHidden(x, y) ? '' : sparkle(x, y, 19)))
      ),
      filled(theme.deep, doorway(40)),
      stroked(theme.bright, 5, doorway(20)),
      filled(theme.paper, doorway(0)),
      ...drawMotif(stage, theme.paper, MIDDLE, motifTop + size / 2, size),
    ],
    column: {
      ...inset(166),
      top: motifTop + size + 30,
      bottom,
      surface: theme.paper,
      font: 'serif',
      align: 'center',
      anchor: 0.35,
    },
  };
};

export const vigil: Template = (stage) => {
  const { theme, tall, give, height, bottom } = stage;
  const glow = (tall ? 270 : 185) - give / 2;
  const y = (tall ? 280 : 76) + glow;
  const rings = Array.from({ length: 5 }, (_, i) =>
    filled(
      blend(theme.deep, theme.bright, 0.03 * (i + 1)),
      circle(MIDDLE, y, glow * (1 - i * 0.13))
    )
  );
  return {
    ground: theme.deep,
    draw: () => [
      stroked(blend(theme.deep, theme.bright, 0.45), 2, rect(36, 36, POST_WIDTH - 72, height - 72)),
      ...rings,
      ...drawMotif(stage, blend(theme.deep, theme.bright, 0.15), MIDDLE, y, glow * 1.4),
    ],
    column: {
      ...inset(116),
      top: y + glow + 30,
      bottom: bottom - 16,
      surface: theme.deep,
      font: 'serif',
      align: 'center',
      anchor: 0.3,
    },
  };
};

export const almanac: Template = (stage) => {
  const { theme, tall, give, height, bottom, leaf } = stage;
  const ground = richGround(stage);
  const top = tall ? 270 : 84;
  const foot = tall ? 1630 : height - 70;
  const head = tall ? 150 : 116;
  const size = (tall ? 350 : 250) - give * 0.9;
  const y = top + head + 24 + size / 2;
  const rule = y + size / 2 + 24;
  const sheet = (shrunk: number) =>
    rect(80 + shrunk, top + 40, 920 - 2 * shrunk, foot - top - 40 + shrunk, 30);
  const rings = (draw: (x: number) => string) => draw(190) + draw(890);
  return {
    ground,
    draw: () => [
      stroked(
        blend(ground, BLACK, 0.1),
        14,
        repeat(50, (i) => path`M${i * 60} -10l-1940 1940`)
      ),
      filled(blend(theme.paper, ground, 0.55), sheet(28)),
      filled(blend(theme.paper, ground, 0.25), sheet(14)),
      filled(theme.paper, sheet(0)),
      filled(theme.deep, rect(80, top, 920, head, 30) + rect(80, top + 40, 920, head - 40)),
      filled(
        ground,
        rings((x) => circle(x, top + 44, 21))
      ),
      filled(
        theme.bright,
        rings((x) => rect(x - 12, top - 36, 24, 90, 12))
      ),
      stroked(
        blend(theme.paper, theme.deep, 0.2),
        3,
        path`M140 ${rule}H940M${MIDDLE} ${y - size * 0.4}v${size * 0.8}`
      ),
      ...drawMotif(stage, theme.paper, 750, y, size * 0.86),
    ],
    lines: [
      {
        ...numeral(leaf.month.toUpperCase(), theme.paper, MIDDLE, top + head / 2, head * 0.42),
        tracking: 0.14,
      },
      numeral(leaf.day, ground, 330, y, size * 0.74),
    ],
    column: {
      ...inset(136),
      top: rule + 26,
      bottom: tall ? bottom : foot - 36,
      surface: theme.paper,
      font: 'serif',
      align: 'center',
    },
  };
};
