import { yearOf } from '@/core/dates/civil';
import { isNextYearDue } from '@/core/days-off/upcoming';
import type { BaseServices } from '@/services/base.types';
import { todayOn, watchToday } from '@/services/clock/today';
import { settingsRecord } from '@/services/settings/settings.records';
import { allOf } from '@/utils/cell';

import { watchHolidays } from './book';
import { onReconnection } from './connection';
import { holidayLoader } from './loader';
import type { HolidayServices } from './ports';

/** All that is fetched unasked: this year for each followed country, and home's next when due. */
async function fetchDueHolidays(services: BaseServices & HolidayServices): Promise<void> {
  const { ensure } = holidayLoader(services);
  const book = watchHolidays(services.vault);
  const today = todayOn(services.clock);
  await Promise.all(
    book.get().countries.map(async ({ code }, place) => {
      await ensure(code, yearOf(today));
      if (place === 0 && isNextYearDue(book.get().mine, today)) {
        await ensure(code, yearOf(today) + 1);
      }
    })
  );
}

/** Keeps those years fresh at launch, on resume, reconnection, a new day and a new country. */
export function startHolidayUpkeep(services: BaseServices & HolidayServices): () => void {
  const { vault, clock, online } = services;
  const settings = vault.open(settingsRecord);
  let { countries } = settings.get();
  const run = () => void fetchDueHolidays(services);
  // After the first frame, which shows what is stored.
  const launch = setTimeout(run);
  return allOf([
    () => clearTimeout(launch),
    clock.subscribe(run),
    watchToday(clock).subscribe(run),
    onReconnection(online, run),
    settings.subscribe(() => {
      if (settings.get().countries === countries) return;
      countries = settings.get().countries;
      run();
    }),
  ]);
}
