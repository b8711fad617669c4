import * as v from 'valibot';

import { feedbackMessageSchema } from '@/core/feedback/message';
import type { BaseServices } from '@/services/base.types';
import { callApi, onReconnection } from '@/services/holidays/connection';
import type { HolidayServices } from '@/services/holidays/ports';
import { newId } from '@/services/storage/ids';
import { allOf, createCell, type Watchable } from '@/utils/cell';
import { t } from '@/utils/i18n';
import { memoize } from '@/utils/memoize';

import { feedbackRecord, MAX_QUEUED, SENT_KEPT, type KeptMessage } from './feedback.records';

const isQueued = ({ state }: KeptMessage) => state === 'queued';

function withSent(messages: readonly KeptMessage[], id: string): KeptMessage[] {
  const all = messages.map((old): KeptMessage => (old.id === id ? { ...old, state: 'sent' } : old));
  const recent = all.filter((message) => !isQueued(message)).slice(-SENT_KEPT);
  return all.filter((message) => isQueued(message) || recent.includes(message));
}

export const feedbackOutbox = memoize((services: BaseServices & HolidayServices) => {
  const store = services.vault.open(feedbackRecord);
  const sending = createCell<string | null>(null);
  const isWaiting = (id: string) => store.get().some((old) => old.id === id && isQueued(old));
  let round = Promise.resolve();

  async function sendQueued() {
    for (const { id, text, createdAt } of store.get()) {
      if (!isWaiting(id)) continue;
      sending.set(id);
      try {
        await callApi(services.api, (api, stop) => api.sendFeedback({ id, text, createdAt }, stop));
        await store.update((messages) => withSent(messages, id));
      } catch (error) {
        // The server stores an id once, so trying again is safe.
        services.log('info', 'feedback', 'A message stays queued', error);
      }
    }
    sending.set(null);
  }

  /** Tries each queued message once, after any round under way. */
  const flush = () => (round = round.then(sendQueued));

  return {
    /** The id of the message that is on its way. */
    sending: sending as Watchable<string | null>,
    flush,

    /** Queues a message, or says why not. `sent` is the outcome of the first try. */
    submit(text: string): { problem: string } | { sent: Promise<boolean> } {
      const createdAt = new Date(services.clock.now()).toISOString();
      const parsed = v.safeParse(feedbackMessageSchema, { id: newId(), text, createdAt });
      if (!parsed.success) return { problem: parsed.issues[0].message };
      if (store.get().filter(isQueued).length >= MAX_QUEUED) {
        return { problem: t('feedback.full', { max: MAX_QUEUED }) };
      }
      void store.update((messages) => [...messages, { ...parsed.output, state: 'queued' }]);
      return { sent: flush().then(() => !isWaiting(parsed.output.id)) };
    },
  };
}, 1);

/** Sends what is queued at launch, on resume and on reconnection. */
export function startFeedbackOutbox(services: BaseServices & HolidayServices): () => void {
  const run = () => void feedbackOutbox(services).flush();
  const launch = setTimeout(run);
  return allOf([
    () => clearTimeout(launch),
    services.clock.subscribe(run),
    onReconnection(services.online, run),
  ]);
}
