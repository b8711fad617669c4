import { useCallback, useMemo, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { yearsIn } from '@/core/days-off/years';
import { onReconnection } from '@/services/holidays/connection';
import { cacheId, holidayCacheRecord } from '@/services/holidays/holidays.records';
import { holidayLoader } from '@/services/holidays/loader';
import type { DateRange } from '@/types/date.types';
import { allOf } from '@/utils/cell';

import { useSetting } from './useSetting';
import { useWatched } from './useStored';
import { useWhileInFront } from './useWhileInFront';

/** A year that the user only steps past is not fetched. */
const SETTLE_MS = 400;

/**
 * Worst first. `missing` has no list and cannot get one now; `saved` has a list that the server
 * could not be asked about.
 */
const STATES = ['missing', 'loading', 'saved', 'ready'] as const;

const listIn = (text: string) => text.split(',').filter(Boolean);

/**
 * Asks for these years while the screen is in front: on each visit, resume and reconnection.
 * `refresh` asks even for a year fetched minutes ago. The state is the worst among them.
 */
export function useHolidayYears(
  countries: readonly string[],
  years: readonly number[],
  how: 'ensure' | 'refresh' = 'ensure'
) {
  const services = useServices();
  const { vault, clock, online } = services;
  const loader = holidayLoader(services);
  const cache = vault.open(holidayCacheRecord);
  const codes = countries.join();
  const numbers = years.join();
  const wanted = useMemo(
    () => listIn(codes).flatMap((code) => listIn(numbers).map((year) => [code, +year] as const)),
    [codes, numbers]
  );
  const ask = useCallback(
    () => wanted.forEach((pair) => void loader[how](...pair)),
    [wanted, loader, how]
  );

  const hasAsked = useRef(false);
  useWhileInFront(
    useCallback(() => {
      const timer = setTimeout(ask, hasAsked.current ? SETTLE_MS : 0);
      hasAsked.current = true;
      return allOf([() => clearTimeout(timer), clock.subscribe(ask), onReconnection(online, ask)]);
    }, [ask, clock, online])
  );

  function stateOf(id: string): (typeof STATES)[number] {
    const row = cache.get().find((other) => other.id === id);
    const failed = row?.status === 'failed';
    if (row?.list) return failed || !online.get() ? 'saved' : 'ready';
    return !online.get() || (failed && !loader.pending.get().has(id)) ? 'missing' : 'loading';
  }

  const subscribe = useCallback(
    (listener: () => void) =>
      allOf([cache, online, loader.pending].map((source) => source.subscribe(listener))),
    [cache, online, loader]
  );
  const state = useWatched({
    subscribe,
    get() {
      const states = wanted.map((pair) => stateOf(cacheId(...pair)));
      return STATES.find((worst) => states.includes(worst)) ?? 'ready';
    },
  });
  return { state, retry: ask };
}

export type HolidayFetch = ReturnType<typeof useHolidayYears>;

/** Opening a screen on some dates asks for their years, for every followed country. */
export function useFollowedYears(range: DateRange): HolidayFetch {
  const codes = useSetting('countries')[0].map(({ code }) => code);
  return useHolidayYears(codes, yearsIn(range));
}
