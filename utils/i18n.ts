import { I18n } from 'i18n-js';

import { en } from '@/constants/locales/en';

import { memoize } from './memoize';

type Paths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string | { one: string; other: string }
    ? `${Key}`
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TextKey = Paths<typeof en>;

const i18n = new I18n({ en }, { defaultLocale: 'en', enableFallback: true });

// In one pass, so that a user's title that looks like a placeholder stays as they typed it.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);

const fixedText = memoize((key: TextKey): string => i18n.t(key), Infinity);

/** A `count` among the values picks the plural form. */
export const t = (key: TextKey, values?: Record<string, string | number>): string =>
  values ? i18n.t(key, values) : fixedText(key);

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
