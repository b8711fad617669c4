// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ɛ: 'e',
  ɔ: 'o',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The words of a text without case, accents or apostrophes: "Nkwọ’s Day" gives nkwos, day. */
export function plainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼʾʿ]/g, '')
    .replace(UNSPLIT, (letter) => PLAIN[letter] ?? letter)
    .split(/[\s!-/:-@[-^{-~_\u2010-\u2027]+/)
    .filter(Boolean);
}

/** Every word follows a space, so that `includes` finds the start of one. Names sort by it too. */
export const searchKey = (text: string) => ` ${plainWords(text).join(' ')}`;

/** A test of whether each word of the query begins some word of a text. */
export function matcherFor(query: string, keyOf = searchKey): (text: string) => boolean {
  const starts = plainWords(query).map((word) => ` ${word}`);
  return (text) => {
    const key = keyOf(text);
    return starts.every((start) => key.includes(start));
  };
}
