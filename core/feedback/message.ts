import * as v from 'valibot';

import { parseCivil } from '@/core/dates/civil';
import { MAX_UNITS_A_CHARACTER } from '@/utils/characters';
import { lineSchema } from '@/utils/lineSchema';

export const FEEDBACK_MAX_CHARACTERS = 2000;

/** No valid message is longer, so the server can set its body limit by this. */
export const FEEDBACK_MAX_CODE_UNITS = FEEDBACK_MAX_CHARACTERS * MAX_UNITS_A_CHARACTER;

const isRealMoment = (text: string) =>
  parseCivil(text.slice(0, 10)) !== null && !Number.isNaN(Date.parse(text));

/** What the form queues and `POST /feedback` takes. */
export const feedbackMessageSchema = v.object({
  id: v.pipe(v.string(), v.uuid('Must be a UUID.')),
  text: lineSchema(FEEDBACK_MAX_CHARACTERS, 'feedback.empty', 'feedback.tooLong'),
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp('Must be an ISO 8601 timestamp with a zone.'),
    v.check(isRealMoment, 'Must be a real date and time.')
  ),
});

export type FeedbackMessage = v.InferOutput<typeof feedbackMessageSchema>;
