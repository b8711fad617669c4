import { BLACK, WHITE } from '@/constants/posts/Themes';

const channelsOf = (colour: string) =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

/** Reads a colour as people write it: "#0a5", "00AA55". */
export function parseColour(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function blend(colour: string, towards: string, share: number): string {
  const target = channelsOf(towards);
  const digits = channelsOf(colour).map((value, i) =>
    Math.round(value + (target[i]! - value) * share)
      .toString(16)
      .padStart(2, '0')
  );
  return `#${digits.join('').toUpperCase()}`;
}

/** As WCAG 2 defines it. */
export function luminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(colour).map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The colour, darkened or lightened no more than it takes to stand out from the ground. */
export function standingOut(colour: string, ground: string, ratio: number): string {
  const extreme = contrast(WHITE, ground) > contrast(BLACK, ground) ? WHITE : BLACK;
  for (let share = 0; share < 1; share += 0.04) {
    const shade = blend(colour, extreme, share);
    if (contrast(shade, ground) >= ratio) return shade;
  }
  return extreme;
}
