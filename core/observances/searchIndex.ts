import { FIRST_YEAR } from '@/constants/Years';
import { plainWords } from '@/utils/searchText';

import { type Places, readPlaces, type ShownYears } from './codes';

/** What ranking needs to know of a row. Rows that are alike share one. */
export interface Profile extends Places, ShownYears {
  priority: number;
  /** The lines that have it. */
  lines: number[];
}

/** A line of `text` for each row. The arrays are by line; `starts` has one more, for the end. */
export interface SearchIndex {
  text: string;
  starts: number[];
  wordEnds: number[];
  pages: number[];
  /** By page, its first line. */
  firstLines: number[];
  profileOf: number[];
  profiles: Profile[];
}

/** Stands before and after each name of a row. */
export const NAME_EDGE = ';';

/** Other scripts become ASCII, since one such letter would double the index's size on Hermes. */
const asciiWords = (text: string) =>
  plainWords(text).map((word) =>
    word.replace(/[^a-z0-9]/g, (letter) => `%${letter.charCodeAt(0).toString(36)}%`)
  );

const spelledOut = (word: string) => (word === 'st' ? 'saint' : word);

export const indexWords = (text: string) => asciiWords(text).map(spelledOut);

/** People type these where a name may lack them: "Independence Day of Ghana". */
const LINKS = ['of', 'the', 'in', 'and', 'for'];

/** The last word is taken as it stands, since it may be half typed. */
export function queryWords(text: string) {
  const typed = asciiWords(text);
  const finished = typed.slice(0, -1).map(spelledOut);
  const last = typed.slice(-1);
  const needed = finished.filter((word) => !LINKS.includes(word)).concat(last);
  return { phrase: finished.concat(last), terms: [...new Set(needed)] };
}

/** Every word stands between spaces, so that `indexOf` finds beginnings and whole words. */
export const spaced = (words: readonly string[]) => ` ${words.join(' ')} `;

const yearCode = (year: number) => (year - FIRST_YEAR).toString(16).padStart(2, '0');

export const writeProfile = (
  priority: number,
  { shownFrom, shownTo }: ShownYears,
  places: string
) => `${priority}${yearCode(shownFrom)}${yearCode(shownTo)}${places}`;

/** `profile` is a position among the profiles. An empty line follows the last row of each page. */
export function writeIndexLine(names: readonly string[], profile: number): string {
  const words = new Set(names.map((name) => spaced(indexWords(name))));
  return `${['', ...words, ''].join(NAME_EDGE)}|${profile.toString(36)}\n`;
}

function readProfile(code: string): Profile {
  const { worldwide, countries } = readPlaces(code.slice(5));
  return {
    priority: +code.charAt(0),
    shownFrom: FIRST_YEAR + parseInt(code.slice(1, 3), 16),
    shownTo: FIRST_YEAR + parseInt(code.slice(3, 5), 16),
    worldwide,
    countries,
    lines: [],
  };
}

export function readIndex(text: string, profileLines: string): SearchIndex {
  const index: SearchIndex = {
    text,
    starts: [],
    wordEnds: [],
    pages: [],
    firstLines: [0],
    profileOf: [],
    profiles: profileLines.split('\n').map(readProfile),
  };
  const { starts, wordEnds, pages, firstLines, profileOf, profiles } = index;
  let line = 0;
  for (let at = 0; at < text.length; at++) {
    if (text[at] === '\n') {
      firstLines.push(line);
      continue;
    }
    const wordEnd = text.indexOf('|', at);
    starts[line] = at;
    wordEnds[line] = wordEnd;
    pages[line] = firstLines.length - 1;
    at = text.indexOf('\n', wordEnd);
    const profile = parseInt(text.slice(wordEnd + 1, at), 36);
    profileOf[line] = profile;
    profiles[profile]!.lines.push(line++);
  }
  starts[line] = text.length;
  return index;
}
