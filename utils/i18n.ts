import { I18n } from 'i18n-js';

import { en } from '@/constants/locales/en';

import { memoize } from './memoize';

type Paths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string | { one: string; other: string }
    ? `${Key}`
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TextKey = Paths<typeof en>;

type Values = Record<string, string | number>;

/** Text and the names of placeholders, by turns. */
const piecesOf = memoize((message: string) => message.split(/%\{(\w+)\}/), Infinity);

/** In one pass, so that a user's title that looks like a placeholder stays as they typed it. */
const filled = (message: string, values: Values) =>
  piecesOf(message).reduce(
    (text, piece, i) => text + (i % 2 ? (values[piece] ?? `%{${piece}}`) : piece)
  );

const i18n = new I18n();
// Handed to the constructor, every string would be copied at launch.
i18n.translations = { en };
// The library would otherwise work out the list of fallbacks on each call.
i18n.locales.register('en', ['en']);
i18n.interpolate = (_, message, values) => filled(message, values);

const entryOf = memoize((key: TextKey): unknown => i18n.get(key), Infinity);

/** A `count` among the values picks the plural form. */
export function t(key: TextKey, values?: Values): string {
  const entry = entryOf(key);
  if (typeof entry !== 'string') return i18n.t(key, values);
  return values ? filled(entry, values) : entry;
}

type Part = string | false | null | undefined;

/** Details on one line, for the eye. */
export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

/** Details in one label, for a screen reader. */
export const spoken = (...parts: Part[]) => parts.filter(Boolean).join(', ');

/** "Ghana, Kenya and 3 more". */
export function firstFew(names: readonly string[], shown: number): string {
  const first = spoken(...names.slice(0, shown));
  return names.length > shown ? t('common.andMore', { first, count: names.length - shown }) : first;
}
