import { plainWords } from '@/utils/searchText';

/** Other scripts become ASCII, since one such letter would double the index's size on Hermes. */
const asciiWords = (text: string) =>
  plainWords(text).map((word) =>
    word.replace(/[^a-z0-9]/g, (letter) => `%${letter.charCodeAt(0).toString(36)}%`)
  );

const spelledOut = (word: string) => (word === 'st' ? 'saint' : word);

export const indexWords = (text: string) => asciiWords(text).map(spelledOut);

/** People type these where a name may lack them: "Independence Day of Ghana". */
const LINKS = ['of', 'the', 'in', 'and', 'for'];

export interface Query {
  /** The words as typed. */
  phrase: readonly string[];
  /** Those of them that must match. */
  terms: readonly string[];
}

/** The last word is taken as it stands, since it may be half typed. */
export function queryWords(text: string): Query {
  const typed = asciiWords(text);
  const finished = typed.slice(0, -1).map(spelledOut);
  const last = typed.slice(-1);
  const needed = finished.filter((word) => !LINKS.includes(word)).concat(last);
  return { phrase: finished.concat(last), terms: [...new Set(needed)] };
}
