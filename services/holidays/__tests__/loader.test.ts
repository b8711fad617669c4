import { settingsRecord } from '@/services/settings/settings.records';
import { aHoliday } from '@/test-utils/holidays';
import { createPhone } from '@/test-utils/phone';

import { watchHolidays } from '../book';
import { CACHE_LIMIT } from '../eviction';
import { holidayCacheRecord } from '../holidays.records';
import { holidayLoader } from '../loader';
import { startHolidayUpkeep } from '../upkeep';

const namesOn = ({ vault }, date) =>
  watchHolidays(vault)
    .get()
    .on(date)
    .map(({ name }) => name);
const rowsOf = ({ vault }) => vault.open(holidayCacheRecord).get();
const nigerian = (date, more) => aHoliday(date, { countryCode: 'NG', ...more });

async function phoneWithThisYear() {
  const phone = createPhone();
  const services = await phone.launch();
  await holidayLoader(services).ensure('NG', 2027);
  return { phone, services, ...holidayLoader(services) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a fetched year opens after a restart, with no request', async () => {
  const { phone } = await phoneWithThisYear();
  const services = await phone.launch();
  expect(namesOn(services, '2027-10-01')).toEqual(['Independence Day']);
  expect(services.api.asked).toEqual([]);
});

test.each([
  ['a captive portal’s page', '<html>Sign in to the Wi-Fi</html>'],
  ['an error object', { error: 'Sign in' }],
  ['an unexplained empty list', []],
  ['another country’s list', [aHoliday('2027-10-01')]],
  ['another year’s list', [nigerian('2026-10-01')]],
  ['a date that does not exist', [nigerian('2027-02-30')]],
  ['a name with a line break', [nigerian('2027-10-01', { name: 'One\nTwo' })]],
  [
    'an endless list',
    Array.from({ length: 4000 }, (_, i) => nigerian('2027-10-01', { key: `k${i}` })),
  ],
])('%s is a failed fetch, and erases nothing', async (_, body) => {
  const { services, refresh } = await phoneWithThisYear();
  services.api.setReply('NG', 2027, body, null);
  await refresh('NG', 2027);
  expect(rowsOf(services)).toMatchObject([{ status: 'failed' }]);
  expect(namesOn(services, '2027-10-01')).toEqual(['Independence Day']);
});

test('a record needs only the five basic fields', async () => {
  const { services, refresh } = await phoneWithThisYear();
  services.api.setReply('NG', 2025, [
    {
      countryCode: 'NG',
      date: '2025-10-01',
      name: 'Independence Day',
      type: 'public',
      region: null,
    },
  ]);
  await refresh('NG', 2025);
  expect(namesOn(services, '2025-10-01')).toEqual(['Independence Day']);
});

test('a fetch is given up after ten seconds, and tried again when next wanted', async () => {
  const { services, ensure } = await phoneWithThisYear();
  services.api.setDelay(60_000);
  void ensure('NG', 2028);
  void ensure('NG', 2028);
  await jest.advanceTimersByTimeAsync(9999);
  expect(rowsOf(services)).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(rowsOf(services)[1]).toMatchObject({ year: 2028, status: 'failed', list: null });

  services.api.setDelay(0);
  await ensure('NG', 2028);
  await ensure('NG', 2028);
  expect(rowsOf(services)[1].status).toBe('ok');
  expect(services.api.asked).toEqual(['NG/2027', 'NG/2028', 'NG/2028']);
});

test('a fetch that brings nothing new redraws nothing', async () => {
  const { services, refresh } = await phoneWithThisYear();
  const book = watchHolidays(services.vault).get();
  await refresh('NG', 2027);
  expect(watchHolidays(services.vault).get()).toBe(book);
});

test('the cache stays within its limit, and gives up other countries first', async () => {
  const { phone, services, refresh } = await phoneWithThisYear();
  await refresh('GH', 2027);
  for (let year = 1950; year < 1980; year++) {
    const list = Array.from({ length: 150 }, (_, i) =>
      nigerian(`${year}-01-01`, { name: `${i}`.padEnd(280, 'x') })
    );
    services.api.setReply('NG', year, list);
    services.clock.advance(1000);
    await refresh('NG', year);
  }
  const stored = [...phone.storage.texts].filter(([key]) => key.includes('cache/'));
  expect(stored.map(([, text]) => text).join('').length).toBeLessThan(CACHE_LIMIT * 1.001);
  const ids = rowsOf(services).map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(['NG/2027', 'NG/1970', 'NG/1979']));
  expect(ids.filter((id) => id === 'GH/2027' || id === 'NG/1950')).toEqual([]);
});

test('a damaged cache is dropped without alarming the user', async () => {
  const { phone } = await phoneWithThisYear();
  const key = [...phone.storage.texts.keys()].find((name) => name.includes('cache/'));
  phone.storage.texts.set(key, '{"version":1,"da');
  const services = await phone.launch();
  expect(rowsOf(services)).toEqual([]);
  await services.vault.flush();
  expect(services.vault.foundDamage.get()).toBe(false);
});

describe('unasked', () => {
  const countries = ['NG', 'GH'].map((code) => ({ code, region: null }));

  /** `askedAfter` gives the years that a step makes the running app ask for. */
  async function running(now) {
    const services = await createPhone({ now, settings: { countries } }).launch();
    startHolidayUpkeep(services);
    async function askedAfter(step = () => {}) {
      step();
      await jest.advanceTimersByTimeAsync(1);
      return services.api.asked.splice(0);
    }
    return { ...services, askedAfter };
  }

  test('only this year is fetched, home’s next from December, and the rest at New Year', async () => {
    const { clock, askedAfter } = await running('2027-11-30T22:58Z');
    expect(await askedAfter()).toEqual(['NG/2027', 'GH/2027']);
    expect(await askedAfter(() => clock.set('2027-11-30T23:01Z'))).toEqual(['NG/2028']);
    await askedAfter(() => clock.set('2027-12-31T22:59Z'));
    expect(await askedAfter(() => clock.set('2027-12-31T23:00Z'))).toEqual(['GH/2028']);
  });

  test('failures are tried again on reconnection, and a new country is fetched', async () => {
    const { online, vault, askedAfter } = await running('2027-01-07T08:00Z');
    await askedAfter(() => online.set(false));
    expect(await askedAfter(() => online.set(true))).toEqual(['NG/2027', 'GH/2027']);
    const follow = (old) => ({ ...old, countries: [...countries, { code: 'KE', region: null }] });
    expect(await askedAfter(() => vault.open(settingsRecord).update(follow))).toEqual(['KE/2027']);
  });
});
