import * as v from 'valibot';

import { StorageKeys } from '@/constants/StorageKeys';
import { MAX_FOLLOWED } from '@/core/countries/following';
import { civilDateSchema, wallTimeSchema, weekdaySchema } from '@/core/dates/schemas';
import { CALENDAR_VIEWS } from '@/core/dates/views';
import { wallTime } from '@/core/dates/zones';
import { defineValue } from '@/services/storage/records';
import { INTERESTS, KINDS, SECOND_CALENDARS } from '@/types/observance.types';

export const THEMES = ['system', 'light', 'dark'] as const;

const settingsSchema = v.object({
  /** Home first. Empty until first run is over. */
  countries: v.pipe(
    v.array(v.object({ code: v.string(), region: v.nullable(v.string()) })),
    v.maxLength(MAX_FOLLOWED)
  ),
  interests: v.array(v.picklist(INTERESTS)),
  showMarketDays: v.boolean(),
  theme: v.picklist(THEMES),
  /** Null follows the device. */
  weekStart: v.nullable(weekdaySchema),
  secondCalendar: v.nullable(v.picklist(SECOND_CALENDARS)),
  morningNoteEnabled: v.boolean(),
  morningNoteTime: wallTimeSchema,
  postIdeasEnabled: v.boolean(),
  postIdeasTime: wallTimeSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  countries: [],
  // No religion is on until the user picks it.
  interests: [...KINDS],
  showMarketDays: true,
  theme: 'system',
  weekStart: null,
  secondCalendar: null,
  morningNoteEnabled: true,
  morningNoteTime: wallTime(7, 0),
  postIdeasEnabled: false,
  postIdeasTime: wallTime(8, 0),
};

export const settingsRecord = defineValue({
  key: StorageKeys.settings,
  schema: settingsSchema,
  initial: DEFAULT_SETTINGS,
});

export const sightingsRecord = defineValue({
  key: StorageKeys.sightings,
  schema: v.record(v.string(), civilDateSchema),
  initial: {},
});

export const calendarViewRecord = defineValue({
  key: StorageKeys.calendarView,
  schema: v.picklist(CALENDAR_VIEWS),
  initial: 'month',
});
