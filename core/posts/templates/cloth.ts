import { POST_WIDTH } from '@/constants/posts/Picture';

import { drawMotif } from '../art/motifs';
import { beads, circle, filled, path, petals, rect, repeat, spiral, stroked } from '../art/paths';
import { blend } from '../colour';
import type { Shape, Stage, Template } from '../scene.types';
import { inset, medallion, MIDDLE, richGround } from './parts';

/** Marks left by the resist, each about the middle of a square. */
const RESISTS: ((x: number, y: number) => { line?: string; solid?: string })[] = [
  (x, y) => ({
    line: circle(x, y, 42) + circle(x, y, 29) + circle(x, y, 16),
    solid: circle(x, y, 6),
  }),
  (x, y) => ({ solid: petals(x, y, 5, 58, 4, 0.36, 45) + petals(x, y, 28, 44, 4) }),
  (x, y) => ({
    line: repeat(4, (i) => path`M${x - 42} ${y - 27 + i * 22}${'l14-13l14 13'.repeat(3)}`),
  }),
  (x, y) => ({ solid: beads(x, y, 39, 12, 5.5) + beads(x, y, 20, 6, 5.5) + circle(x, y, 5.5) }),
  (x, y) => ({ line: spiral(x - 5, y + 2, 43, 7) }),
];

/** After Yoruba resist-dyed cloth, whose squares each hold one pattern. */
export const adire: Template = (stage) => {
  const { theme, tall, give, height, bottom } = stage;
  const across = 9;
  const side = POST_WIDTH / across;
  const down = Math.round(height / side);
  const depth = height / down;
  const border = tall ? 2 : 1;
  const size = (tall ? 330 : 200) - give * 0.75;
  const motifTop = border * depth + (tall ? 110 : 44);

  function cloth(): Shape[] {
    let [dyed, lines, solids] = ['', '', ''];
    for (let row = 0; row < down; row++) {
      const isWhole = row < border || row >= down - border;
      for (let i = 0; i < across; i += isWhole ? 1 : across - 1) {
        const resist = RESISTS[(i + row * 2) % RESISTS.length]!;
        const { line = '', solid = '' } = resist((i + 0.5) * side, (row + 0.5) * depth);
        if ((i + row) % 2 === 0) dyed += rect(i * side, row * depth, side, depth);
        lines += line;
        solids += solid;
      }
    }
    const starch = blend(theme.paper, theme.deep, 0.1);
    return [filled(richGround(stage), dyed), stroked(starch, 4.5, lines), filled(starch, solids)];
  }

  const panel = (by: number) =>
    rect(
      side + by,
      border * depth + by,
      POST_WIDTH - 2 * (side + by),
      height - 2 * (border * depth + by)
    );
  return {
    ground: blend(theme.deep, theme.paper, 0.08),
    draw: () => [
      ...cloth(),
      filled(theme.deep, panel(0)),
      stroked(theme.bright, 3, panel(14)),
      ...drawMotif(stage, theme.deep, MIDDLE, motifTop + size / 2, size),
    ],
    column: {
      ...inset(side + 48),
      top: motifTop + size + 22,
      bottom: tall ? bottom : height - depth - 44,
      surface: theme.deep,
      font: 'serif',
      align: 'center',
      anchor: 0.4,
    },
  };
};

const BLOCK = { long: 180, broad: 96 };

/** Narrow strips sewn edge to edge, with blocks of weft that alternate along each. */
function strips({ theme }: Stage, top: number, rows: number): Shape[] {
  const { long, broad } = BLOCK;
  const blocks = (kinds: number[], draw: (x: number, y: number) => string) =>
    repeat(rows, (row) =>
      repeat(POST_WIDTH / long, (i) =>
        kinds.includes((i + row) % 4) ? draw(i * long, top + row * broad) : ''
      )
    );
  const diamonds = (x: number, y: number, r: number) =>
    repeat(
      2,
      (i) => path`M${x + 48 + i * 84} ${y + broad / 2 - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}Z`
    );
  const steps = (x: number, y: number) =>
    repeat(2, (i) => path`M${x + 10 + i * 85} ${y + 80}v-21h15v-21h15v-21h15v21h15v21h15v21Z`);
  return [
    filled(theme.mid, rect(0, top, POST_WIDTH, rows * broad)),
    filled(
      theme.bright,
      blocks([0], (x, y) => rect(x, y, long, broad))
    ),
    filled(
      theme.paper,
      blocks([2], (x, y) => rect(x, y, long, broad))
    ),
    filled(theme.deep, blocks([0], (x, y) => diamonds(x, y, 36)) + blocks([2], steps)),
    filled(
      theme.paper,
      blocks([0], (x, y) => diamonds(x, y, 13))
    ),
    filled(
      theme.deep,
      blocks([1], (x, y) => repeat(5, (i) => rect(x + 9 + i * 36, y, 18, broad)))
    ),
    filled(
      theme.bright,
      blocks([3], (x, y) => repeat(3, (i) => rect(x, y + 20 + i * 24, long, 8)))
    ),
    stroked(
      theme.deep,
      6,
      repeat(rows + 1, (row) => path`M0 ${top + row * broad}H${POST_WIDTH}`)
    ),
    stroked(
      theme.bright,
      4,
      repeat(60, (i) => path`M${9 + i * 18} ${top - 22}v16m0 ${rows * broad + 12}v16`)
    ),
  ];
}

export const weave: Template = (stage) => {
  const { theme, tall, give, top, height } = stage;
  const hem = height - 3 * BLOCK.broad + (tall ? 0 : give * 0.8);
  const radius = (tall ? 190 : 145) - give * 0.33;
  const y = hem + radius * (tall ? -0.6 : 0.45);
  return {
    ground: theme.deep,
    draw: () => [
      ...(tall ? strips(stage, 0, 3) : []),
      ...strips(stage, hem, Math.ceil((height - hem) / BLOCK.broad)),
      ...medallion(stage, 1000 - radius, y, radius),
    ],
    column: {
      ...inset(84),
      top: tall ? 380 : top,
      bottom: y - radius - 34,
      surface: theme.deep,
      font: 'serif',
      align: 'left',
    },
  };
};
