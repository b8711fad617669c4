import { MAX_REMINDERS, type Reminder } from '@/core/reminders/reminder';
import type { BaseServices } from '@/services/base.types';
import { withItems } from '@/utils/byId';
import { memoize } from '@/utils/memoize';

import { removeWithUndo, replaceWithin } from './edits';
import { remindersRecord } from './reminders.records';

export const reminderBook = memoize(({ vault, clock }: BaseServices) => {
  const store = vault.open(remindersRecord);
  return {
    isFull: () => store.get().length >= MAX_REMINDERS,
    /** False, with nothing changed, when there is no room for another. */
    save(reminder: Reminder, { retimed }: { retimed: boolean }): boolean {
      const stamped = retimed ? { ...reminder, timingEditedAt: clock.now() } : reminder;
      return replaceWithin(MAX_REMINDERS, store, withItems(store.get(), [stamped]));
    },
    remove: (reminders: readonly Reminder[]) => removeWithUndo(store, reminders, clock),
  };
}, 1);
