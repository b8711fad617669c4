import type { FeedbackMessage } from '@/core/feedback/message';
import { cacheId } from '@/services/holidays/holidays.records';
import { httpApi } from '@/services/holidays/httpApi';
import type { Api, HolidayReply } from '@/services/holidays/ports';
import { createCell, derive } from '@/utils/cell';

import { fixedList } from './holidaysLists';
import type { Rig } from './rig.types';

interface Conditions {
  /** `fail` is a server out of reach, and `refuse` one that answers with an error. */
  fault: 'fail' | 'refuse' | null;
  delayMs: number;
  /** Given in place of the server's, by `NG/2027`. */
  replies: Record<string, HolidayReply>;
}

const localApi: Api = {
  holidays: async (country, year) => ({ body: fixedList(country, year), coverage: 'complete' }),
  sendFeedback: async () => {},
};

const serverBesidePage = () =>
  httpApi(`${location.protocol}//${location.hostname}:${Number(location.port) + 1}`);

function browserConnection() {
  const connected = createCell(navigator.onLine);
  for (const event of ['online', 'offline']) {
    addEventListener(event, () => connected.set(navigator.onLine));
  }
  return connected;
}

const pause = (ms: number, signal: AbortSignal) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Timed out'));
    });
  });

/** The real client in a browser and fixed lists under Jest, behind a network that can misbehave. */
export function holidayStandIns({ remember, inBrowser }: Rig) {
  const server = inBrowser ? serverBesidePage() : localApi;
  const conditions = remember<Partial<Conditions>>('api', {});
  const change = (part: Partial<Conditions>) => conditions.set({ ...conditions.get(), ...part });
  const switchedOn = remember('online', true);
  const connected = inBrowser ? browserConnection() : createCell(true);
  const online = derive(
    [switchedOn, connected],
    () => [switchedOn.get() && connected.get()],
    (both) => both
  );
  const asked: string[] = [];
  const received: FeedbackMessage[] = [];

  async function travel(signal: AbortSignal) {
    const { fault, delayMs } = conditions.get();
    if (delayMs) await pause(delayMs, signal);
    if (fault === 'refuse') throw new Error('Request failed with status code 503');
    if (fault === 'fail' || !switchedOn.get()) throw new Error('Network Error');
  }

  return {
    supportEmail: remember<string | null>('supportEmail', 'support@example.com').get(),
    online: { ...online, set: switchedOn.set },
    api: {
      async holidays(country: string, year: number, signal: AbortSignal) {
        const id = cacheId(country, year);
        asked.push(id);
        await travel(signal);
        return conditions.get().replies?.[id] ?? server.holidays(country, year, signal);
      },
      async sendFeedback(message: FeedbackMessage, signal: AbortSignal) {
        await travel(signal);
        await server.sendFeedback(message, signal);
        received.push(message);
      },
      /** The years asked for since launch, as `NG/2027`. */
      asked,
      received,
      setFault: (fault: Conditions['fault']) => change({ fault }),
      setDelay: (delayMs: number) => change({ delayMs }),
      setReply(country: string, year: number, body: unknown, coverage: unknown = 'complete') {
        const { replies } = conditions.get();
        change({ replies: { ...replies, [cacheId(country, year)]: { body, coverage } } });
      },
    },
  };
}
