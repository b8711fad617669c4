import type { FeedbackMessage } from '@/core/feedback/message';
import type { FeedbackStore } from '@/server/feedback/store';

/** Stands in for PostgreSQL: it hands each new message to `onMessage` and keeps only the ids. */
export function createMemoryStore(onMessage: (message: FeedbackMessage) => void): FeedbackStore {
  const seen = new Set<string>();
  return {
    prepare: async () => {},
    async save(message) {
      if (!seen.has(message.id)) onMessage(message);
      seen.add(message.id);
    },
    close: async () => {},
  };
}
