import type { Reminder } from '@/core/reminders/reminder';
import { hashText } from '@/utils/hash';
import { plainWords } from '@/utils/searchText';

import type { Imported } from './import.types';

export const uidFor = (name: string) => `${encodeURIComponent(name)}@emume`;

/** Outlook's UIDs run to hundreds of characters. */
export const eventKey = (uid: string) => `${uid.slice(-36)}#${hashText(uid)}`;

/**
 * What a reminder is known by where it has no UID. Contacts are written given name first or
 * surname first as the phone is set, so a yearly reminder's words count in any order.
 */
export function likenessOf(reminder: Omit<Imported, 'importKey'>): string {
  const { title, kind, startAt, repeat, weekdays, weeksApart, nth, until } = reminder;
  if (repeat !== 'yearly' || nth) {
    return [startAt.date, startAt.time, repeat, weekdays, weeksApart, nth, until, title].join(' ');
  }
  const words = plainWords(title.replace(/['’]s\b|birthday/gi, '')).sort();
  return `${startAt.date.slice(5)} ${kind === 'birthday' ? kind : startAt.time} ${words.join(' ')}`;
}

/** Every key by which an entry could be this reminder: imported, exported, or typed in. */
export const keysOf = (reminder: Reminder): string[] => [
  reminder.importKey ?? '',
  eventKey(uidFor(reminder.id)),
  likenessOf(reminder),
];
