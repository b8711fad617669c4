import * as v from 'valibot';

import { StorageKeys } from '@/constants/StorageKeys';
import { feedbackMessageSchema } from '@/core/feedback/message';
import { defineValue } from '@/services/storage/records';

export const MAX_QUEUED = 20;
export const SENT_KEPT = 5;

const keptMessageSchema = v.object({
  ...feedbackMessageSchema.entries,
  state: v.picklist(['queued', 'sent']),
});

export type KeptMessage = v.InferOutput<typeof keptMessageSchema>;

/** Oldest first. */
export const feedbackRecord = defineValue({
  key: StorageKeys.feedback,
  schema: v.array(keptMessageSchema),
  initial: [],
});

/** What is typed and not yet sent, so that leaving the form or the app loses nothing. */
export const feedbackDraftRecord = defineValue({
  key: `${StorageKeys.feedback}/draft`,
  schema: v.string(),
  initial: '',
});
