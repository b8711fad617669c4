import type { FeedbackMessage } from '@/core/feedback/message';

export interface FeedbackStore {
  /** Gets ready ahead of the first message. Saving works even if this failed. */
  prepare(): Promise<void>;
  /** Resolves once the message is safely stored. A second message with the same id is ignored. */
  save(message: FeedbackMessage): Promise<void>;
  close(): Promise<void>;
}
