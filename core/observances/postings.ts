import { RADIX, writeDigits, ZERO } from './digits';

/** The bits of a mark, which tells how a term matches a row. */
export const MARK = {
  /** It needed no other name. */
  inName: 1,
  /** The name begins with it. */
  leading: 2,
  /** It begins a word. */
  inWords: 4,
  /** It is a whole word. */
  whole: 8,
  /** It names a country that keeps the day. */
  inCountries: 16,
};

interface Posting {
  line: number;
  /** The first two of `MARK`. */
  bits: number;
}

/** A digit of this or more is followed by more of its number. */
const HALF = RADIX / 2;

function writePosting(distance: number, bits: number): string {
  let rest = (distance << 2) | bits;
  let digits = writeDigits(rest % HALF, 1);
  while ((rest = Math.floor(rest / HALF))) digits = writeDigits(HALF + (rest % HALF), 1) + digits;
  return digits;
}

/** A line for each key, in order: the key, a space, and each row by its distance from the last. */
export function writePostings(byKey: ReadonlyMap<string, readonly Posting[]>): string {
  const lines = [...byKey].map(([key, rows]) => {
    const numbers = rows.map(({ line, bits }, i) =>
      writePosting(line - (rows[i - 1]?.line ?? 0), bits)
    );
    return `${key} ${numbers.join('')}\n`;
  });
  return `\n${lines.sort().join('')}`;
}

/**
 * Adds `bits` and their own to the marks of the rows under each key that has the beginning.
 * `MARK.whole` is added only where that is all of the key.
 */
export function markRows(postings: string, beginning: string, bits: number, marks: Uint8Array) {
  const needle = `\n${beginning}`;
  // Metro looks an import up again wherever it is named, so loops work on copies.
  const zero = ZERO;
  const partBits = bits & ~MARK.whole;
  let at = postings.indexOf(needle);
  while (at >= 0 && postings.startsWith(needle, at)) {
    const space = postings.indexOf(' ', at);
    const end = postings.indexOf('\n', space);
    const added = space === at + needle.length ? bits : partBits;
    let line = 0;
    let number = 0;
    for (at = space + 1; at < end; at++) {
      const digit = postings.charCodeAt(at) - zero;
      if (digit >= HALF) number = (number + digit - HALF) * HALF;
      else {
        number += digit;
        line += number >> 2;
        marks[line]! |= added | (number & 3);
        number = 0;
      }
    }
  }
}
