import { openHolidayBook, type HolidayBook } from '@/core/days-off/book';
import { unpackYear } from '@/core/days-off/packing';
import { weekendHistory } from '@/data/countries/weekends';
import { settingsRecord, sightingsRecord } from '@/services/settings/settings.records';
import type { Vault } from '@/services/storage/vault';
import { derive, type Watchable } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import { cacheId, holidayCacheRecord, ownDaysOffRecord } from './holidays.records';

const YEARS_UNPACKED = 60;

/** The stored lists by id. A fetch that brings nothing new leaves it the same object. */
function watchLists(vault: Vault): Watchable<ReadonlyMap<string, string>> {
  const cache = vault.open(holidayCacheRecord);
  let lists = new Map<string, string>();
  return derive(
    [cache],
    () => [cache.get()],
    (rows) => {
      const next = new Map<string, string>();
      let changed = false;
      for (const { id, list } of rows) {
        if (list === null) continue;
        next.set(id, list);
        changed ||= lists.get(id) !== list;
      }
      if (changed || next.size !== lists.size) lists = next;
      return lists;
    }
  );
}

/** The holidays on this phone. It is the same object until something in it changes. */
export const watchHolidays = memoize((vault: Vault): Watchable<HolidayBook> => {
  const settings = vault.open(settingsRecord);
  const ownDays = vault.open(ownDaysOffRecord);
  const moves = vault.open(sightingsRecord);
  const stored = watchLists(vault);
  return derive(
    [settings, ownDays, moves, stored],
    () => [settings.get().countries, ownDays.get(), moves.get(), stored.get()],
    (countries, own, sightings, lists) => {
      const unpacked = memoize((id: string) => {
        const [country = '', year] = id.split('/');
        const list = lists.get(id);
        return list ? unpackYear(country, Number(year), list) : null;
      }, YEARS_UNPACKED);
      return openHolidayBook({
        countries,
        own,
        sightings,
        weekendsOf: weekendHistory,
        year: (country, year) => unpacked(cacheId(country, year)),
      });
    }
  );
}, 1);
