import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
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

import type { CompiledRow } from './compiled.types';

export const EVERYWHERE = '*';

/** How far a user can move a day to match a sighting. */
export const SIGHTING_DAYS = 2;

/** How far an announcement can move one: a little over the month by which almanacs can differ. */
export const FURTHEST_MOVE = 35;

/** A secular day whose first year is unknown may be recent, so it shows only from this one. */
const MODERN_YEAR = 2020;

const PAGES_A_MONTH = 31;
export const FIXED_PAGES = 12 * PAGES_A_MONTH;
export const fixedPage = (month: number, day: number) => (month - 1) * PAGES_A_MONTH + day - 1;
export const fixedRule = (page: number) =>
  `${pad2(Math.floor(page / PAGES_A_MONTH) + 1)}-${pad2((page % PAGES_A_MONTH) + 1)}`;

export const ROW_CELLS: CompiledRow['length'] = 6;

export const HASH_LENGTH = 4;

/** It narrows the search for an id; two ids may share one. */
export function idHash(id: string): string {
  return (hashText(id) % 36 ** HASH_LENGTH).toString(36).padStart(HASH_LENGTH, '0');
}

type Traits = Pick<Observance, 'priority' | 'kind' | 'tone' | 'religion' | 'saint' | 'topics'>;

const NONE = '-';
const FIRST_LETTER = 'a'.charCodeAt(0);
const letterOf = <Value>(values: readonly Value[], value: Value) =>
  String.fromCharCode(FIRST_LETTER + values.indexOf(value));
const valueAt = <Value>(values: readonly Value[], code: string, at: number) =>
  values[code.charCodeAt(at) - FIRST_LETTER] as Value;

export function writeTraits({ priority, kind, tone, religion, saint, topics }: Traits): string {
  return [
    priority,
    letterOf(KINDS, kind),
    letterOf(TONES, tone),
    religion ? letterOf(RELIGIONS, religion) : NONE,
    saint ? 's' : NONE,
    ...topics.map((topic) => letterOf(TOPICS, topic)),
  ].join('');
}

export function readTraits(code: string): Traits {
  const topics: Topic[] = [];
  for (let at = 5; at < code.length; at++) topics.push(valueAt(TOPICS, code, at));
  return {
    priority: +code[0]!,
    kind: valueAt(KINDS, code, 1),
    tone: valueAt(TONES, code, 2),
    religion: code[3] === NONE ? null : valueAt(RELIGIONS, code, 3),
    saint: code[4] !== NONE,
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

type Years = ShownYears & Pick<Observance, 'firstYear' | 'lastYear'>;

/** Reads the catalogue's `years` column. */
export function readYears(text: string, religious: boolean): Years {
  const [first = '', last = ''] = text.split('-');
  const firstYear = Number(first) || null;
  const lastYear = Number(last) || null;
  const shownTo = Math.min(lastYear ?? LAST_YEAR, LAST_YEAR);
  const isOld = first === 'old' || (religious && first !== 'modern');
  const assumed = isOld ? FIRST_YEAR : Math.min(MODERN_YEAR, shownTo);
  return { firstYear, lastYear, shownFrom: Math.max(firstYear ?? assumed, FIRST_YEAR), shownTo };
}
