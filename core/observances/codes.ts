import {
  KINDS,
  type Observance,
  RELIGIONS,
  TONES,
  type Topic,
  TOPICS,
} from '@/types/observance.types';
import { hashText } from '@/utils/hash';
import { pad2 } from '@/utils/numbers';

import { RADIX, writeDigits } from './digits';

export const EVERYWHERE = '*';

/** How far a user can move a day to match a sighting. */
export const SIGHTING_DAYS = 2;

/** How far an announcement can move one: a little over the month by which almanacs can differ. */
export const FURTHEST_MOVE = 35;

const PAGES_A_MONTH = 31;
export const FIXED_PAGES = 12 * PAGES_A_MONTH;
export const fixedPage = (month: number, day: number) => (month - 1) * PAGES_A_MONTH + day - 1;
export const fixedRule = (page: number) =>
  `${pad2(Math.floor(page / PAGES_A_MONTH) + 1)}-${pad2((page % PAGES_A_MONTH) + 1)}`;

const HASH_LENGTH = 3;

/** It narrows the search for an id; two ids may share one. */
export const idHash = (id: string) => writeDigits(hashText(id) % RADIX ** HASH_LENGTH, HASH_LENGTH);

export type Traits = Pick<
  Observance,
  'priority' | 'kind' | 'tone' | 'religion' | 'saint' | 'moonDependent' | 'topics'
>;

const NONE = '-';
const FIRST_LETTER = 'a'.charCodeAt(0);
const letterOf = <Value>(values: readonly Value[], value: Value) =>
  String.fromCharCode(FIRST_LETTER + values.indexOf(value));
const valueAt = <Value>(values: readonly Value[], code: string, at: number) =>
  values[code.charCodeAt(at) - FIRST_LETTER] as Value;

export function writeTraits(traits: Traits): string {
  const { priority, kind, tone, religion, saint, moonDependent, topics } = traits;
  return [
    priority,
    letterOf(KINDS, kind),
    letterOf(TONES, tone),
    religion ? letterOf(RELIGIONS, religion) : NONE,
    saint ? 's' : NONE,
    moonDependent ? 'm' : NONE,
    ...topics.map((topic) => letterOf(TOPICS, topic)),
  ].join('');
}

export function readTraits(code: string): Traits {
  const topics: Topic[] = [];
  for (let at = 6; at < code.length; at++) topics.push(valueAt(TOPICS, code, at));
  return {
    priority: +code[0]!,
    kind: valueAt(KINDS, code, 1),
    tone: valueAt(TONES, code, 2),
    religion: code[3] === NONE ? null : valueAt(RELIGIONS, code, 3),
    saint: code[4] !== NONE,
    moonDependent: code[5] !== NONE,
    topics,
  };
}

export type Places = Pick<Observance, 'worldwide' | 'countries'>;

/** Reads the catalogue's `countries` column. */
export function readPlaces(text: string): Places {
  const codes = text.split(' ');
  const worldwide = codes[0] === EVERYWHERE;
  return { worldwide, countries: worldwide ? codes.slice(1) : codes };
}

export interface ShownYears {
  shownFrom: number;
  shownTo: number;
}

export const isShownIn = (years: ShownYears, year: number) =>
  year >= years.shownFrom && year <= years.shownTo;

export type Years = ShownYears & Pick<Observance, 'firstYear' | 'lastYear'>;

export const writeYears = ({ firstYear, lastYear, shownFrom, shownTo }: Years) =>
  JSON.stringify([firstYear, lastYear, shownFrom, shownTo]);

export function readYears(code: string): Years {
  const [firstYear, lastYear, shownFrom, shownTo] = JSON.parse(code);
  return { firstYear, lastYear, shownFrom, shownTo };
}
