import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Length as a person counts it: a flag, a family emoji or "ọ̀" is one. */
export const characterCount = (text: string): number => countGraphemes(text);

/** The longest emoji takes 15 UTF-16 units, but one letter can carry any number of accents. */
export const MAX_UNITS_A_CHARACTER = 16;

/** Whether a text has at most `max` characters, and a stored size to match. */
export const fitsIn = (text: string, max: number, unitsEach = MAX_UNITS_A_CHARACTER): boolean =>
  text.length <= max || (text.length <= max * unitsEach && characterCount(text) <= max);
