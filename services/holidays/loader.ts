import { MINUTE_MS } from '@/constants/Durations';
import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { yearOf } from '@/core/dates/civil';
import { packYear } from '@/core/days-off/packing';
import type { BaseServices } from '@/services/base.types';
import { todayOn } from '@/services/clock/today';
import { settingsRecord } from '@/services/settings/settings.records';
import type { Instant } from '@/types/date.types';
import { createCell, type Watchable } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import { callApi } from './connection';
import { LIST_LIMIT, withinLimit } from './eviction';
import { cacheId, holidayCacheRecord, type CachedYear } from './holidays.records';
import type { HolidayServices } from './ports';
import { readReply } from './reply';

const FRESH_MS = 15 * MINUTE_MS;

/** Neither call rejects: the outcome is in the cache. */
interface HolidayLoader {
  /** Asks the server, unless it is being asked already. */
  refresh(country: string, year: number): Promise<void>;
  /** The same, unless this run of the app got the year in the last quarter of an hour. */
  ensure(country: string, year: number): Promise<void>;
  /** The fetches under way, by cache id. */
  pending: Watchable<ReadonlyMap<string, unknown>>;
}

export const holidayLoader = memoize((services: BaseServices & HolidayServices): HolidayLoader => {
  const { vault, clock } = services;
  const cache = vault.open(holidayCacheRecord);
  const pending = createCell<ReadonlyMap<string, Promise<void>>>(new Map());
  const confirmed = new WeakMap<CachedYear, Instant>();
  const rowFor = (id: string) => cache.get().find((row) => row.id === id);

  async function download(country: string, year: number): Promise<string | null> {
    try {
      const reply = await callApi(services.api, (api, stop) => api.holidays(country, year, stop));
      const list = packYear(readReply(country, year, reply));
      return list.length <= LIST_LIMIT ? list : null;
    } catch (error) {
      services.log('info', 'holidays', `${country} ${year} was not fetched`, error);
      return null;
    }
  }

  function store(countryCode: string, year: number, list: string | null) {
    const id = cacheId(countryCode, year);
    const old = rowFor(id) ?? { id, countryCode, year, fetchedAt: null, list: null };
    const row: CachedYear = list
      ? { ...old, status: 'ok', fetchedAt: clock.now(), list }
      : { ...old, status: 'failed' };
    if (list) confirmed.set(row, clock.now());

    const { countries } = vault.open(settingsRecord).get();
    const followed = countries.map(({ code }) => code);
    const thisYear = yearOf(todayOn(clock));
    const isNeeded = (other: CachedYear) =>
      (other === row && row.list !== null) ||
      (other.year === thisYear && followed.includes(other.countryCode)) ||
      (other.year === thisYear + 1 && other.countryCode === followed[0]);
    return cache.update((rows) =>
      withinLimit([...rows.filter((other) => other.id !== id), row], followed, isNeeded)
    );
  }

  async function refresh(country: string, year: number) {
    if (year < FIRST_YEAR || year > LAST_YEAR) return;
    const id = cacheId(country, year);
    const running = pending.get().get(id);
    if (running) return running;

    const attempt = download(country, year).then(async (list) => {
      const saving = store(country, year, list);
      pending.set(new Map([...pending.get()].filter(([other]) => other !== id)));
      await saving;
    });
    pending.set(new Map(pending.get()).set(id, attempt));
    return attempt;
  }

  return {
    pending,
    refresh,
    async ensure(country, year) {
      const row = rowFor(cacheId(country, year));
      const at = row && confirmed.get(row);
      if (at === undefined || Math.abs(clock.now() - at) > FRESH_MS) await refresh(country, year);
    },
  };
}, 1);
