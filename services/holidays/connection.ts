import { SECOND_MS } from '@/constants/Durations';

import type { Api, HolidayServices } from './ports';

const TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Makes one call, and gives it up after ten seconds in all. Axios's own timeout would not do: on
 * iOS it counts only silence, so a reply that trickles in would never end.
 */
export function callApi<Result>(
  api: Api | null,
  call: (api: Api, signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  if (!api) return Promise.reject(new Error('This build has no server address'));
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  return call(api, controller.signal).finally(() => clearTimeout(timer));
}

export const onReconnection = (online: HolidayServices['online'], listener: () => void) =>
  online.subscribe(() => online.get() && listener());
