import { mergeRegions } from '@/core/days-off/regions';
import { workCalendar } from '@/core/days-off/workCalendar';
import { weekendHistory } from '@/data/countries/weekends';

/** A record as the API sends it. */
export const aHoliday = (date, more = {}) => ({
  countryCode: 'GB',
  date,
  name: `Holiday of ${date}`,
  type: 'public',
  region: null,
  key: date,
  ...more,
});

/** Takes records or bare dates. Every year counts as loaded, unless `loaded` lists them. */
export function calendarWith(holidays, { country = 'GB', region = null, own, loaded } = {}) {
  const all = mergeRegions(holidays.map((day) => (typeof day === 'string' ? aHoliday(day) : day)));
  return workCalendar({
    region,
    own: { weekend: null, days: [], ...own },
    weekends: weekendHistory(country, region),
    holidaysIn: (year) =>
      loaded?.includes(year) === false
        ? null
        : { coverage: 'complete', holidays: all.filter(({ date }) => date.startsWith(year)) },
  });
}
