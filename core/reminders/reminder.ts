import * as v from 'valibot';

import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { civilDateSchema, wallTimeSchema, weekdaySchema } from '@/core/dates/schemas';
import { MARKET_DAYS } from '@/types/date.types';
import { MARKET_NTHS, MAX_WEEKS_APART, REPEATS } from '@/types/repeat.types';
import { lineSchema } from '@/utils/lineSchema';

export const REMINDER_KINDS = ['birthday', 'meeting', 'observance', 'other'] as const;
export const REMINDER_STYLES = ['notification', 'alarm'] as const;

export const MAX_REMINDERS = 2000;
const MAX_REMINDER_TITLE = 80;

const wholeNumber = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** When it next rings, and whether it is snoozed or done, is worked out and never stored. */
export const reminderSchema = v.object({
  id: v.string(),
  title: lineSchema(MAX_REMINDER_TITLE, 'reminders.errors.noTitle', 'reminders.errors.longTitle'),
  kind: v.picklist(REMINDER_KINDS),
  /** On the wall clock of wherever the phone is. */
  startAt: v.object({ date: civilDateSchema, time: wallTimeSchema }),
  repeat: v.picklist(REPEATS),
  weekdays: v.array(weekdaySchema),
  weeksApart: v.optional(wholeNumber(1, MAX_WEEKS_APART)),
  marketDay: v.nullable(v.picklist(MARKET_DAYS)),
  nth: v.nullable(v.picklist(MARKET_NTHS)),
  observanceId: v.nullable(v.string()),
  until: v.nullable(civilDateSchema),
  skipped: v.array(civilDateSchema),
  /** Advance notices, in days before each occurrence. */
  notices: v.array(wholeNumber(1, 365)),
  birthYear: v.nullable(wholeNumber(FIRST_YEAR, LAST_YEAR)),
  style: v.picklist(REMINDER_STYLES),
  snoozeMin: wholeNumber(5, 30),
  /** Snoozes and fires from before this instant no longer count. */
  timingEditedAt: v.number(),
  /** What an import knows the reminder by, so that a second import adds no copy. */
  importKey: v.optional(v.string()),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;

export const REMINDER_DEFAULTS: Omit<Reminder, 'id' | 'title' | 'startAt' | 'timingEditedAt'> = {
  kind: 'other',
  repeat: 'none',
  weekdays: [],
  marketDay: null,
  nth: null,
  observanceId: null,
  until: null,
  skipped: [],
  notices: [],
  birthYear: null,
  style: 'notification',
  snoozeMin: 5,
};
