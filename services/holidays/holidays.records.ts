import * as v from 'valibot';

import { StorageKeys } from '@/constants/StorageKeys';
import { ownDaysOffSchema } from '@/core/days-off/ownDays';
import { NO_OWN_DAYS } from '@/core/days-off/workCalendar';
import { defineCollection, defineValue, type RecordKind } from '@/services/storage/records';

const cachedYearSchema = v.object({
  id: v.string(),
  countryCode: v.string(),
  year: v.number(),
  /** Of the latest attempt. A failure keeps the list that an earlier one brought. */
  status: v.picklist(['ok', 'failed']),
  fetchedAt: v.nullable(v.number()),
  /** As `packYear` writes it. */
  list: v.nullable(v.string()),
});

export type CachedYear = v.InferOutput<typeof cachedYearSchema>;

export const cacheId = (country: string, year: number) => `${country}/${year}`;

const cachedYears = defineCollection({ key: StorageKeys.holidayCache, schema: cachedYearSchema });

export const holidayCacheRecord: RecordKind<readonly CachedYear[]> = {
  ...cachedYears,
  // What cannot be read is fetched again, so there is nothing to set aside or to tell the user.
  decode: (texts) => ({ value: cachedYears.decode(texts).value, damaged: [] }),
};

export const ownDaysOffRecord = defineValue({
  key: StorageKeys.ownDaysOff,
  schema: ownDaysOffSchema,
  initial: NO_OWN_DAYS,
});
