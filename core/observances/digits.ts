/**
 * Numbers as printable ASCII. A text of them takes half the bytes of a list of number literals,
 * and is one token for a parser.
 */
export const ZERO = '('.charCodeAt(0);
export const RADIX = 86;

export const digitsFor = (value: number): number =>
  value < RADIX ? 1 : 1 + digitsFor(value / RADIX);

export function writeDigits(value: number, width: number): string {
  if (value < 0 || digitsFor(value) > width)
    throw new Error(`${width} digits cannot hold ${value}`);
  const last = String.fromCharCode(ZERO + (value % RADIX));
  return width > 1 ? writeDigits(Math.floor(value / RADIX), width - 1) + last : last;
}

export function readDigits(text: string, at: number, width: number): number {
  let value = 0;
  for (const end = at + width; at < end; at++) value = value * RADIX + text.charCodeAt(at) - ZERO;
  return value;
}

/** The width of each number in a list. */
export const PAIR = 2;

export const writePairs = (values: readonly number[]) =>
  values.map((value) => writeDigits(value, PAIR)).join('');

/** `readDigits` without its loop, since this runs for every row. */
export const readPair = (text: string, at: number) =>
  (text.charCodeAt(at) - ZERO) * RADIX + text.charCodeAt(at + 1) - ZERO;

export function readPairs(text: string): Uint16Array {
  const values = new Uint16Array(text.length / PAIR);
  for (let i = 0, count = values.length; i < count; i++) values[i] = readPair(text, i * PAIR);
  return values;
}
