import { StorageKeys } from '@/constants/StorageKeys';
import { reminderSchema } from '@/core/reminders/reminder';
import { defineCollection } from '@/services/storage/records';

export const remindersRecord = defineCollection({
  key: StorageKeys.reminders,
  schema: reminderSchema,
});
