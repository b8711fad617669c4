import * as v from 'valibot';

import { StorageKeys } from '@/constants/StorageKeys';
import { defineCollection } from '@/services/storage/records';
import { lineSchema } from '@/utils/lineSchema';

export const MAX_WORLD_CLOCKS = 24;

export const clockLabelSchema = lineSchema(60, 'tools.world.labelEmpty', 'tools.world.labelLong');

const worldClockSchema = v.object({
  id: v.string(),
  /** Today's IANA name, even where the phone knows only an older one. */
  timeZone: v.string(),
  city: v.string(),
  country: v.string(),
  /** The city's name until the user gives another. */
  label: clockLabelSchema,
  order: v.number(),
});

export type WorldClock = v.InferOutput<typeof worldClockSchema>;

export const worldClocksRecord = defineCollection({
  key: StorageKeys.worldClocks,
  schema: worldClockSchema,
});
