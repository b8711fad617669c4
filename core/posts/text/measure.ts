import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LETTERS_BY_WIDTH } from '@/constants/posts/generated/advances';
import type { PostFont } from '@/constants/posts/Picture';
import { memoize } from '@/utils/memoize';

const advancesOf = memoize((font: PostFont) => {
  const advances = new Map<string, number>();
  for (const [hundredths, letters] of Object.entries(LETTERS_BY_WIDTH[font])) {
    for (const letter of letters) advances.set(letter, Number(hundredths) / 100);
  }
  return advances;
}, Infinity);

const EMOJI = /[\u2190-\u2BFF\uD83C-\uD83E]|\uFE0F/;
const EMOJI_EMS = 1.4;

/** The phone picks the font for what ours lack, so these widths err on the wide side. */
const FOREIGN_EMS: [letters: RegExp, ems: number][] = [
  [/[\u0300-\u036F\u0591-\u05BD\u064B-\u065F]|[\u200B-\u200F\u202A-\u202E]/, 0],
  [/[\u0633-\u0636]/, 1.3],
  [/[\u0622-\u0625\u0627]/, 0.4],
  [/[\u0621-\u064A]/, 0.72],
  [/[\u0370-\u06FF\u0E00-\u0EFF]/, 0.85],
  [/[\u0B80-\u0DFF\u1000-\u109F\u1780-\u17FF]/, 1.5],
  // Whole phrases in one sign, such as the basmala.
  [/\uFDFD/, 11],
  [/[\u2E3A\u2E3B\uFDF0-\uFDFC]|[\uD800-\uD80D][\uDC00-\uDFFF]/, 3.2],
];
const OTHER_EMS = 1.15;

const foreignEms = (letter: string) =>
  FOREIGN_EMS.find(([letters]) => letters.test(letter))?.[1] ?? OTHER_EMS;

/** Null if the font lacks one of the letters. */
function ownEms(text: string, font: PostFont): number | null {
  const advances = advancesOf(font);
  let ems = 0;
  for (let i = 0; i < text.length; i++) {
    const advance = advances.get(text[i]!);
    if (advance === undefined) return null;
    ems += advance;
  }
  return ems;
}

/** The width of a text at a font size of 1. */
export function emsOf(text: string, font: PostFont): number {
  const own = ownEms(text, font);
  if (own !== null) return own;
  let ems = 0;
  for (const character of splitGraphemes(text)) {
    if (EMOJI.test(character)) ems += EMOJI_EMS;
    else for (const letter of character) ems += ownEms(letter, font) ?? foreignEms(letter);
  }
  return ems;
}

/** The serif lacks a few letters and signs, such as ɗ and ₦. A text with one is set in the sans. */
export function fontThatSpells(text: string, wanted: PostFont): PostFont {
  const isLost = (letter: string) =>
    !advancesOf(wanted).has(letter) && advancesOf('heavy').has(letter);
  return [...text].some(isLost) ? 'heavy' : wanted;
}
