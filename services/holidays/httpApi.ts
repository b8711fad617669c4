// By name: Metro would load a default import at launch, and each time a widget is drawn.
import { create } from 'axios';

import { COVERAGE_HEADER } from '@/types/holiday.types';
import { lazy } from '@/utils/memoize';

import type { Api } from './ports';

const only = (expected: number) => (status: number) => status === expected;

export function httpApi(baseURL: string, headers: Record<string, string> = {}): Api {
  // React Native sends and stores cookies unless it is told not to.
  const client = lazy(() => create({ baseURL, headers, withCredentials: false }));
  return {
    async holidays(country, year, signal) {
      const reply = await client().get<unknown>('/holidays', {
        params: { country, year },
        signal,
        validateStatus: only(200),
      });
      return { body: reply.data, coverage: reply.headers[COVERAGE_HEADER] };
    },
    async sendFeedback({ id, text, createdAt }, signal) {
      // A captive portal answers 200 to anything; only the server says 204.
      const options = { signal, validateStatus: only(204) };
      await client().post('/feedback', { id, text, createdAt }, options);
    },
  };
}
