import { splitGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import { reminderSchema } from '@/core/reminders/reminder';
import { t } from '@/utils/i18n';

import type { Caveat, LeftOut, Reason } from './import.types';

const fits = (title: string): boolean => v.is(reminderSchema.entries.title, title);

/** One line that a reminder can hold. */
export function fitTitle(text: string): { title: string; caveats: Caveat[] } {
  const line = text.replace(/[\s\0-\x1f\x7f]+/g, ' ').trim();
  const title = line.normalize('NFC') || t('calendarFiles.untitled');
  if (fits(title)) return { title, caveats: [] };
  let kept = '';
  for (const character of splitGraphemes(title)) {
    if (!fits(`${kept}${character}…`)) break;
    kept += character;
  }
  return { title: `${kept.trimEnd()}…`, caveats: ['shortened'] };
}

/** Whether some of a text's bytes were not UTF-8. */
export const isGarbled = (text: string) => text.includes('\ufffd');

export const leftOut = (text: string, reason: Reason): LeftOut => ({
  title: fitTitle(text).title,
  reason,
});
