import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { PostFont } from '@/constants/posts/Picture';
import type { Dimensions } from '@/types/post.types';

import { emsOf } from './measure';

export interface Setting {
  font: PostFont;
  /** The size that short text has. */
  size: number;
  /** From one line to the next, in ems. */
  leading: number;
  tracking?: number;
}

export interface Fitted extends Setting, Dimensions {
  lines: string[];
}

/** Kerning is not measured, and Android rounds font sizes up. */
const SLACK = 1.03;
/** A long word shrinks the text this far, and is then broken instead. */
const WHOLE_WORDS_DOWN_TO = 0.5;
/** Below this size the user's line breaks give way to spaces, and any word may be broken. */
const LEGIBLE = 24;
/** Accented capitals, emoji and other scripts stand taller than plain Latin letters. */
const TALL = /[^\n -~ß-ÿ·\u2010-\u2027]/;
const TALL_LEADING = 1.4;

interface Piece {
  text: string;
  ems: number;
  /** What parts it from the piece before. */
  joint: '' | ' ' | '\n';
}

function piecesOf(text: string, measure: (text: string) => number, longest: number): Piece[] {
  return text.split('\n').flatMap((paragraph) =>
    paragraph.split(' ').flatMap((word, place): Piece[] => {
      const joint = place === 0 ? '\n' : ' ';
      const ems = measure(word);
      if (ems <= longest) return [{ text: word, ems, joint }];
      return [...splitGraphemes(word)].map((character, i) => ({
        text: character,
        ems: measure(character),
        joint: i === 0 ? joint : '',
      }));
    })
  );
}

/** The piece that begins each line, and the width of the widest line. */
function wrap(pieces: readonly Piece[], space: number, room: number) {
  const starts: number[] = [];
  let used = 0;
  let widest = 0;
  for (let i = 0; i < pieces.length; i++) {
    const { ems, joint } = pieces[i]!;
    used += joint === ' ' ? space + ems : ems;
    if (i === 0 || joint === '\n' || used > room) {
      starts.push(i);
      used = ems;
    }
    if (used > widest) widest = used;
  }
  return { starts, widest };
}

/** The largest whole number from 1 to `most` that passes, or else 1. */
function largest(most: number, passes: (value: number) => boolean): number {
  let low = 1;
  for (let high = Math.floor(most); low < high;) {
    const middle = (low + high + 1) >> 1;
    if (passes(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/**
 * Breaks a text into lines at the largest size that fits the room. The platform never wraps, so a
 * post is the same on every phone, and no word is ever dropped.
 */
export function fitText(raw: string, setting: Setting, room: Dimensions): Fitted {
  const text = tidy(raw);
  if (text === '') return { ...setting, lines: [], width: 0, height: 0 };

  const { font, tracking = 0 } = setting;
  const leading = TALL.test(text) ? Math.max(setting.leading, TALL_LEADING) : setting.leading;
  const measure = (part: string) => (emsOf(part, font) + tracking * part.length) * SLACK;
  const space = measure(' ');
  const longestWord = room.width / Math.max(setting.size * WHOLE_WORDS_DOWN_TO, LEGIBLE);
  const pieces = piecesOf(text, measure, longestWord);

  const size = largest(setting.size, (tried) => {
    const { starts, widest } = wrap(pieces, space, room.width / tried);
    return widest * tried <= room.width && starts.length * leading * tried <= room.height;
  });
  if (size < LEGIBLE && text.includes('\n'))
    return fitText(text.replace(/\n/g, ' '), setting, room);

  // The narrowest measure that needs no more lines evens them out, so no word is left alone.
  const narrowed = (by: number) => wrap(pieces, space, (room.width + 1 - by) / size);
  const count = narrowed(1).starts.length;
  const { starts, widest } = narrowed(
    largest(room.width / 2, (by) => narrowed(by).starts.length === count)
  );
  const lines = starts.map((start, i) =>
    pieces
      .slice(start, starts[i + 1])
      .map((piece, place) => (place === 0 ? piece.text : piece.joint + piece.text))
      .join('')
  );
  return { ...setting, size, leading, lines, width: widest * size, height: count * leading * size };
}
