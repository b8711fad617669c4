import type { CivilDate } from '@/types/date.types';
import { groupBy } from '@/utils/lists';

import type { HolidayBook } from './book';

/** How many followed countries are off: one, two or three, more; or home, whoever else is. */
export type Heat = 'one' | 'few' | 'many' | 'home';

/** Only the dates with a public holiday. */
export function heatOf(book: HolidayBook, year: number): Map<CivilDate, Heat> {
  const daysOff = book.followedIn(year).filter(({ dayOff }) => dayOff);
  const heat = new Map<CivilDate, Heat>();
  groupBy(daysOff, ({ date }) => date).forEach((holidays, date) => {
    const off = new Set(holidays.map(({ countryCode }) => countryCode));
    if (off.has(book.countries[0]?.code ?? '')) heat.set(date, 'home');
    else heat.set(date, off.size > 3 ? 'many' : off.size > 1 ? 'few' : 'one');
  });
  return heat;
}
