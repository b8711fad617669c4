import type { Shape } from '../scene.types';

// Every closed path here runs clockwise, so that joined paths never cut holes in each other.
// Angles are in degrees, clockwise from straight up.

export const filled = (colour: string, d: string): Shape => ({ colour, d });
export const stroked = (colour: string, weight: number, d: string): Shape => ({
  colour,
  weight,
  d,
});

/** Path data, with its numbers kept short. */
export function path(parts: TemplateStringsArray, ...values: (number | string)[]): string {
  let d = parts[0]!;
  for (let i = 0; i < values.length; i++) {
    const value = values[i]!;
    d += (typeof value === 'number' ? Math.round(value * 100) / 100 : value) + parts[i + 1]!;
  }
  return d;
}

export function repeat(count: number, draw: (index: number) => string): string {
  let d = '';
  for (let i = 0; i < count; i++) d += draw(i);
  return d;
}

export function around(x: number, y: number, radius: number, angle: number): [number, number] {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

function at(x: number, y: number, radius: number, angle: number): string {
  const point = around(x, y, radius, angle);
  return path`${point[0]} ${point[1]}`;
}

export const circle = (x: number, y: number, r: number) =>
  path`M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;

export function rect(x: number, y: number, width: number, height: number, r = 0): string {
  if (r === 0) return path`M${x} ${y}h${width}v${height}h${-width}Z`;
  const turn = path`a${r} ${r} 0 0 1 `;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return path`M${x + r} ${y}h${across}${turn}${r} ${r}v${down}${turn}${-r} ${r}h${-across}${turn}${-r} ${-r}v${-down}${turn}${r} ${-r}Z`;
}

/** A pointed leaf that grows from (x, y). */
export function leaf(x: number, y: number, length: number, angle: number, fullness = 0.42) {
  const [midX, midY] = around(x, y, length / 2, angle);
  const side = (turn: number) => at(midX, midY, length * fullness, angle + turn);
  return path`M${x} ${y}Q${side(-90)} ${at(x, y, length, angle)}Q${side(90)} ${x} ${y}Z`;
}

export function petals(
  x: number,
  y: number,
  from: number,
  to: number,
  count: number,
  fullness?: number,
  turn = 0
) {
  return repeat(count, (i) => {
    const angle = turn + (360 * i) / count;
    return leaf(...around(x, y, from, angle), to - from, angle, fullness);
  });
}

export const star = (x: number, y: number, outer: number, inner: number, points: number) =>
  `${repeat(2 * points, (i) => (i ? 'L' : 'M') + at(x, y, i % 2 ? inner : outer, (180 * i) / points))}Z`;

export const sparkle = (x: number, y: number, r: number) =>
  path`M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

/** Strokes that fan out over `spread` degrees, evenly about straight up. */
export function rays(x: number, y: number, from: number, to: number, count: number, spread = 360) {
  return repeat(count, (i) => {
    const angle = (spread * (i + 0.5)) / count - spread / 2;
    return `M${at(x, y, from, angle)}L${at(x, y, to, angle)}`;
  });
}

/** Every other slice of a disc. */
export const beams = (x: number, y: number, radius: number, count: number) =>
  repeat(count, (i) => {
    const edge = (side: number) => at(x, y, radius, (360 * (i + side / 4)) / count);
    return path`M${x} ${y}L${edge(-1)}L${edge(1)}Z`;
  });

export const beads = (x: number, y: number, radius: number, count: number, size: number) =>
  repeat(count, (i) => circle(...around(x, y, radius, (360 * (i + 0.5)) / count), size));

export const heart = (x: number, y: number, s: number) =>
  path`M${x} ${y + 0.44 * s}c${-0.2 * s} ${-0.16 * s} ${-0.5 * s} ${-0.34 * s} ${-0.5 * s} ${-0.6 * s}c0 ${-0.3 * s} ${0.38 * s} ${-0.38 * s} ${0.5 * s} ${-0.1 * s}c${0.12 * s} ${-0.28 * s} ${0.5 * s} ${-0.2 * s} ${0.5 * s} ${0.1 * s}c0 ${0.26 * s} ${-0.3 * s} ${0.44 * s} ${-0.5 * s} ${0.6 * s}Z`;

/** A flame or a drop of water that stands on (x, y). */
export function drop(x: number, y: number, h: number, r = h / 3): string {
  return path`M${x} ${y - h}C${x + 0.3 * r} ${y - 0.72 * h} ${x + r} ${y - 1.8 * r} ${x + r} ${y - r}A${r} ${r} 0 0 1 ${x - r} ${y - r}C${x - r} ${y - 1.8 * r} ${x - 0.3 * r} ${y - 0.72 * h} ${x} ${y - h}Z`;
}

/** Half circles that wind outwards from (x, y). */
export function spiral(x: number, y: number, radius: number, halfTurns: number, way: 1 | -1 = 1) {
  const arcs = repeat(halfTurns, (i) => {
    const r = (radius * (i + 1)) / halfTurns;
    return path`a${r} ${r} 0 0 ${way > 0 ? 1 : 0} ${(i % 2 ? -2 : 2) * r * way} 0`;
  });
  return path`M${x} ${y}${arcs}`;
}

/** Two sprays of leaves that rise from the foot of a circle. */
export const laurel = (x: number, y: number, radius: number) =>
  repeat(14, (i) => {
    const side = i % 2 ? 1 : -1;
    const angle = side * (172 - (i >> 1) * 20);
    const stem = around(x, y, radius, angle);
    const spray = (lean: number) => leaf(...stem, radius * 0.36, angle - side * lean, 0.34);
    return spray(62) + spray(128);
  });
