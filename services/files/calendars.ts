import type { Candidate } from '@/core/calendar-files/import.types';
import { writeIcs, type Calendar } from '@/core/calendar-files/writeIcs';
import type { Reminder } from '@/core/reminders/reminder';
import { reminderBook } from '@/services/reminders/reminderBook';
import { remindersRecord } from '@/services/reminders/reminders.records';
import type { Services } from '@/services/services.types';
import { newId } from '@/services/storage/ids';

export const shareCalendar = ({ sharing, clock }: Services, calendar: Calendar) =>
  sharing.shareFile({
    name: `${calendar.name}.ics`,
    mimeType: 'text/calendar',
    text: writeIcs(calendar, clock.now(), clock.zone()),
  });

/** Adds them all and gives the function that undoes it, or rejects having added none. */
export async function addImported(services: Services, candidates: readonly Candidate[]) {
  const timingEditedAt = services.clock.now();
  const added = candidates.map(({ reminder }) => ({ ...reminder, id: newId(), timingEditedAt }));
  const change = (mine: readonly Reminder[]) => mine.concat(added);
  if (!(await services.vault.commit([{ kind: remindersRecord, change }]))) {
    throw new Error('Storage refused the reminders');
  }
  return () => void reminderBook(services).remove(added);
}
