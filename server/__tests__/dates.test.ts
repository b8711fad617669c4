import { toDayNumber } from '@/core/dates/civil';
import { COUNTRY_NAMES } from '@/data/countries/names';
import { regionMatters, regionsOf } from '@/data/countries/regions';
import { isWeekend } from '@/scripts/holidays/makeup';

import { daysOff, listOf } from './api';
import { OFFICIAL_LISTS } from './officialLists';

const weekdaysOff = async (place, year) =>
  (await daysOff(place, year))
    .filter((date) => !isWeekend(place.slice(0, 2), undefined, toDayNumber(date)))
    .map((date) => date.slice(5));

test.each(Object.entries({ ...OFFICIAL_LISTS, 'GB-WLS': OFFICIAL_LISTS['GB-ENG'] }))(
  '%s has exactly its official lists',
  async (place, lists) => {
    const served = {};
    for (const year of Object.keys(lists)) {
      // India declares 14 April by an order of its own, outside the list.
      const dates = await weekdaysOff(place, year);
      served[year] = dates.filter((date) => place !== 'IN' || date !== '04-14').join(' ');
    }
    expect(served).toEqual(lists);
  }
);

test('Nigeria has what its Ministry of Interior declared up to August 2026', async () => {
  expect((await weekdaysOff('NG', 2026)).filter((date) => date < '09').join(' ')).toBe(
    '01-01 03-19 03-20 04-03 04-06 05-01 05-27 05-28 06-12 08-25'
  );
});

// Mostly faults that other holiday calendars have shipped.
test.each([
  ['GB-SCT', '2025-12-01', true, 'the substitute for St Andrew’s Day'],
  ['GB-SCT', '2026-06-15', true, 'a newly declared day'],
  ['GB-ENG', '2026-06-15', false, 'another region’s day'],
  ['GB-SCT', '2027-03-29', false, 'Easter Monday'],
  ['GB', '2027-03-29', true, 'Easter Monday'],
  ['AU', '2025-01-27', true, 'a substitute that every state gives'],
  ['AU', '2027-12-28', true, 'the same, under two names'],
  ['AU', '2027-06-14', false, 'a day that two states do not keep'],
  ['KE', '2025-06-06', true, 'Eid al-Adha, gazetted for everyone'],
  ['GH', '2026-03-23', true, 'declared by the Ministry of the Interior for Shaqq Day'],
  ['GH', '2025-07-01', false, 'a midweek holiday that was moved to Friday'],
  ['KE', '2027-08-10', true, 'the general election'],
  ['KE', '2022-09-12', false, 'a day of mourning'],
  ['NG', '2017-09-01', true, 'Eid al-Adha, as declared'],
  ['NG', '2018-08-23', false, 'the day after the declared two'],
  ['NG', '2020-07-30', true, 'declared for the eve of Eid al-Adha'],
  ['EG', '2026-03-23', true, 'an Eid break decreed for private employers too'],
  ['CA', '2026-10-12', true, 'Thanksgiving'],
  ['US-CA', '2026-10-12', false, 'Columbus Day'],
  ['ES', '2020-03-19', false, 'a regional day'],
  ['SG', '2022-10-24', true, 'Deepavali'],
  ['SG', '2022-11-24', false, 'a month after Deepavali'],
  ['HK', '2026-04-03', true, 'a general holiday'],
  ['IN-RJ', '2026-06-17', true, 'a movable regional day'],
  ['JP', '2026-05-06', true, 'a substitute pushed past other holidays'],
  ['US', '2027-12-25', true, 'a holiday that also has a substitute'],
  ['CN', '2024-02-15', true, 'late in a long break'],
  ['AE', '2027-12-03', true, 'the second National Day'],
  ['SE', '2027-01-10', false, 'an ordinary Sunday'],
  ['NA', '2100-12-10', true, 'a corrected rule, in the last year'],
  ['BF', '2100-11-01', false, 'abolished in 2026'],
])('%s on %s is off: %s (%s)', async (place, date, off, _why) => {
  expect((await daysOff(place, date.slice(0, 4))).includes(date)).toBe(off);
});

test.each([
  ['IN', 2100, { key: 'diwali', region: null, estimated: true, moonDependent: true }],
  ['NG', 2100, { key: 'eid-al-fitr', estimated: true, moonDependent: true }],
  ['NG', 2100, { key: 'eid-al-adha', estimated: true, moonDependent: true }],
  ['NG', 2027, { key: 'eid-al-fitr', name: 'Eid al-Fitr', date: '2027-03-09' }],
  ['LK', 2060, { name: 'Vesak Full Moon Poya Day', estimated: true }],
  ['JP', 2100, { name: 'Culture Day', date: '2100-11-03' }],
  ['GB', 2027, { key: 'christmas-day', date: '2027-12-27', substitute: true }],
  ['CN', 2024, { date: '2024-02-18', type: 'observance', workingDay: true }],
])('%s in %i has %j', async (country, year, record) => {
  const wanted = expect.objectContaining({ type: 'public', ...record });
  expect(await listOf(country, year)).toContainEqual(wanted);
});

test.each(
  Object.entries({ AG: 1981, BD: 1971, JM: 1962, JO: 1946, MV: 1965, SG: 1965, SZ: 1968, TN: 1956 })
)('%s has no independence day before %i', async (country, since) => {
  const hasOne = async (year) =>
    (await listOf(country, year)).some(({ name }) => /^(Independence|National) Day/.test(name));
  expect(await Promise.all([1901, since - 1, since + 1].map(hasOne))).toEqual([false, false, true]);
});

test('the region matters where half the regions differ by two days a year', async () => {
  const years = [2022, 2023, 2024, 2025, 2026];
  const allDaysOff = async (place) =>
    (await Promise.all(years.map((year) => daysOff(place, year)))).flat();
  // France lists only its outlying regions, and most Americans work through their state's days.
  const countries = Object.keys(COUNTRY_NAMES).filter((code) => code !== 'FR' && code !== 'US');
  const derived = [];
  for (const country of countries.filter((code) => regionsOf(code).length > 0)) {
    const nationwide = await allDaysOff(country);
    const regions = await Promise.all(regionsOf(country).map(({ code }) => allDaysOff(code)));
    const unlike = regions.filter((dates) => {
      const shared = dates.filter((date) => nationwide.includes(date)).length;
      return dates.length + nationwide.length - 2 * shared >= 2 * years.length;
    });
    if (unlike.length >= regions.length / 2) derived.push(country);
  }
  expect(Object.keys(COUNTRY_NAMES).filter(regionMatters)).toEqual(derived);
});
