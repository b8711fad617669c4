import * as v from 'valibot';

import { reminderSchema } from '@/core/reminders/reminder';

/** Beside the dates of a repeat that no RRULE gives, so that Emume gets the repeat itself back. */
export const OWN_REPEAT = 'X-EMUME-REPEAT';

export const ownRepeatSchema = v.pick(reminderSchema, [
  'repeat',
  'marketDay',
  'nth',
  'observanceId',
  'until',
  'skipped',
]);
