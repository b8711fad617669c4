import * as v from 'valibot';

import { parseCivil } from '@/core/dates/civil';
import { characterCount } from '@/utils/characters';

export const FEEDBACK_MAX_CHARACTERS = 2000;

/**
 * The longest emoji takes 15 UTF-16 units. One character can carry any number of accents, so
 * without this bound the form could queue a message too large for the server ever to take.
 */
export const FEEDBACK_MAX_CODE_UNITS = FEEDBACK_MAX_CHARACTERS * 16;

const isShortEnough = (text: string) =>
  text.length <= FEEDBACK_MAX_CODE_UNITS && characterCount(text) <= FEEDBACK_MAX_CHARACTERS;

const isRealMoment = (text: string) =>
  parseCivil(text.slice(0, 10)) !== null && !Number.isNaN(Date.parse(text));

/** What the form queues and `POST /feedback` takes. The form's field is `entries.text`. */
export const feedbackMessageSchema = v.object({
  id: v.pipe(v.string(), v.uuid('Must be a UUID.')),
  text: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Write a message first.'),
    v.check(isShortEnough, `Keep the message to ${FEEDBACK_MAX_CHARACTERS} characters.`)
  ),
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp('Must be an ISO 8601 timestamp with a zone.'),
    v.check(isRealMoment, 'Must be a real date and time.')
  ),
});

export type FeedbackMessage = v.InferOutput<typeof feedbackMessageSchema>;
