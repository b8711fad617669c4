import { POST_WIDTH } from '@/constants/posts/Picture';

import { drawMotif, MOTIFS } from '../art/motifs';
import {
  beams,
  circle,
  filled,
  heart,
  laurel,
  leaf,
  path,
  repeat,
  sparkle,
  star,
  stroked,
} from '../art/paths';
import { blend, contrast } from '../colour';
import type { Shape, Stage, Template } from '../scene.types';
import { inset, medallion, MIDDLE, numeral, scatter } from './parts';

const wave = (y: number) => path`M-20 ${y - 30}C300 ${y + 150} 640 ${y - 130} 1100 ${y - 40}`;

/** A ribbon of the theme's bands, `y` being its middle. */
function ribbon({ theme }: Stage, y: number, breadth: number): Shape[] {
  const band = (top: number, depth: number) =>
    path`${wave(top)}v${depth}C640 ${top - 130 + depth} 300 ${top + 150 + depth} -20 ${top - 30 + depth}Z`;
  const each = breadth / theme.bands.length;
  const top = y - breadth / 2;
  return [
    filled(theme.paper, band(top - 4, breadth + 8)),
    ...theme.bands.map((colour, i) => filled(colour, band(top + i * each, breadth - i * each))),
  ];
}

export const sash: Template = (stage) => {
  const { theme, tall, give, bottom, age } = stage;
  const radius = (tall ? 235 : 172) - give * 0.36;
  const [x, y] = [970 - radius, (tall ? 300 : 76) + radius - give * 0.12];
  const digits = String(age);
  const wreath = () => [
    filled(theme.paper, circle(x, y, radius)),
    filled(theme.mid, laurel(x, y, radius * 0.76)),
    filled(theme.mid, sparkle(x, y - radius * 0.68, radius * 0.15)),
    ...(age ? [] : [filled(theme.deep, heart(x, y, radius * 0.8))]),
  ];
  return {
    ground: theme.deep,
    draw: () => [
      stroked(
        blend(theme.deep, theme.paper, 0.06),
        3,
        repeat(stage.height / 26 + 4, (i) => wave(i * 26 - 40))
      ),
      ...ribbon(stage, y, radius * 1.15),
      ...(tall ? ribbon(stage, 1770, 130) : []),
      filled(theme.bright, star(x, y, radius + 36, radius + 20, 36)),
      ...(age || stage.motif === MOTIFS.nation ? wreath() : medallion(stage, x, y, radius - 6)),
    ],
    lines: age
      ? [numeral(digits, theme.deep, x, y, (radius * 1.55) / Math.max(digits.length, 2))]
      : [],
    column: {
      ...inset(84),
      top: y + radius + 56,
      bottom,
      surface: theme.deep,
      font: 'heavy',
      align: 'left',
    },
  };
};

export const sunrise: Template = (stage) => {
  const { theme, tall, give, top, height } = stage;
  const radius = (tall ? 290 : 215) - give * 0.5;
  const horizon = tall ? 1500 : height - 56;
  const y = horizon - radius * 0.76;
  const hill = (rise: number, dip: number) =>
    path`M0 ${horizon - rise}Q${MIDDLE} ${horizon + dip} ${POST_WIDTH} ${horizon - rise}V${height}H0Z`;
  return {
    ground: theme.bright,
    draw: () => [
      filled(blend(theme.bright, theme.paper, 0.26), beams(MIDDLE, y, 2200, 18)),
      filled(blend(theme.bright, theme.paper, 0.55), circle(MIDDLE, y, radius + 24)),
      filled(theme.paper, circle(MIDDLE, y, radius)),
      ...drawMotif(stage, theme.paper, MIDDLE, y - radius * 0.08, radius * 1.22),
      filled(theme.mid, hill(170, 140)),
      filled(theme.deep, hill(80, 100)),
      ...(tall ? [filled(blend(theme.deep, theme.paper, 0.07), hill(-150, 330))] : []),
    ],
    column: {
      ...inset(90),
      top,
      bottom: y - radius - 56,
      surface: theme.bright,
      font: 'heavy',
      align: 'center',
    },
  };
};

/** A string of pennants that hangs from one edge of the picture to the other. */
function swag({ theme }: Stage, from: number, to: number, sag: number, count: number): Shape[] {
  const point = (share: number) => ({
    x: POST_WIDTH * share,
    y: from + (to - from) * share + 4 * sag * share * (1 - share),
  });
  const pennant = (i: number) => {
    const [a, b] = [point((i + 0.05) / count), point((i + 0.95) / count)];
    const tip = path`${(a.x + b.x) / 2 - (b.y - a.y) * 1.05} ${(a.y + b.y) / 2 + (b.x - a.x) * 1.05}`;
    return path`M${a.x} ${a.y}L${b.x} ${b.y}L${tip}Z`;
  };
  const flags = theme.bands.flatMap((band, place) => {
    const colour = band === theme.paper ? theme.deep : band;
    const d = repeat(count, (i) => (i % theme.bands.length === place ? pennant(i) : ''));
    const isFaint = contrast(colour, theme.paper) < 1.2;
    return [
      filled(colour, d),
      stroked(isFaint ? blend(theme.paper, theme.deep, 0.3) : colour, 3, d),
    ];
  });
  const cord = path`M0 ${from}Q${MIDDLE} ${(from + to) / 2 + 2 * sag} ${POST_WIDTH} ${to}`;
  return [...flags, stroked(theme.deep, 4, cord)];
}

/** Falls down both margins, clear of the words. */
function confetti({ theme, height }: Stage, top: number): Shape[] {
  const rows = Math.floor((height - top) / 150);
  return [theme.mid, theme.bright, theme.deep].map((colour, layer) => {
    const d = repeat(rows * 2, (i) => {
      const reach = 24 + scatter(i, layer) * 56;
      const x = i % 2 ? reach : POST_WIDTH - reach;
      const y = top + (i >> 1) * 150 + layer * 50 + (i % 2) * 26;
      const kind = (i + layer * 2) % 3;
      if (kind === 0) return sparkle(x, y, 22);
      return kind === 1 ? circle(x, y, 7) : leaf(x, y, 30, scatter(i, 9) * 360, 0.36);
    });
    return filled(colour, d);
  });
}

export const bunting: Template = (stage) => {
  const { theme, tall, give, bottom } = stage;
  const size = (tall ? 360 : 250) - give;
  const top = tall ? 450 : 208;
  return {
    ground: theme.paper,
    draw: () => [
      ...confetti(tall ? { ...stage, height: 1680 } : stage, top),
      ...swag(stage, 6, 6, 76, 11),
      ...(tall ? [...swag(stage, 150, 210, 110, 9), ...swag(stage, 1700, 1660, 70, 11)] : []),
      ...drawMotif(stage, theme.paper, MIDDLE, top + size / 2, size),
    ],
    column: {
      ...inset(124),
      top: top + size + 28,
      bottom,
      surface: theme.paper,
      font: 'heavy',
      align: 'center',
      anchor: 0.3,
    },
  };
};
