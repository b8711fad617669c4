import { sightingKey } from '@/core/observances/occurrences';
import { ownDaysOffRecord } from '@/services/holidays/holidays.records';
import { holidayLoader } from '@/services/holidays/loader';
import { settingsRecord, sightingsRecord } from '@/services/settings/settings.records';
import { createPhone } from '@/test-utils/phone';

import { startWidgets } from '../feed';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launch(options) {
  const services = await createPhone(options).launch();
  const show = jest.spyOn(services.homeScreen, 'show');
  startWidgets(services);
  return {
    ...services,
    show,
    change: (changes) =>
      services.vault.open(settingsRecord).update((old) => ({ ...old, ...changes })),
    fetchYear: (year) => void holidayLoader(services).ensure('NG', year),
    async face(name = 'TodayWidget') {
      await jest.advanceTimersByTimeAsync(10);
      const feed = services.homeScreen.shown.get();
      return feed.faceOn(name, feed.today);
    },
  };
}

describe('Today', () => {
  test("keeps a place among its three for home's great day", async () => {
    const { rows, market } = await (await launch({ now: '2027-10-01T08:00Z' })).face();
    expect(market).toBe('Nkwọ');
    expect(rows).toHaveLength(3);
    expect(rows).toContainEqual({ text: 'Independence Day', kind: 'national', tag: '' });
  });

  test('marks a feast that depends on the moon, and follows a sighting', async () => {
    const app = await launch({
      now: '2027-03-09T08:00Z',
      settings: { interests: ['religious', 'islamic'] },
    });
    const eid = { text: 'Eid al-Fitr', kind: 'religious', tag: '±1 day' };
    const { rows, spokenLabel } = await app.face();
    expect(rows).toContainEqual(eid);
    expect(spokenLabel).toContain('Eid al-Fitr, May differ by one day locally');

    await app.vault
      .open(sightingsRecord)
      .update(() => ({ [sightingKey('eid-al-fitr', '2027-03-09')]: '2027-03-10' }));
    expect((await app.face()).rows).not.toContainEqual(eid);
    app.clock.set('2027-03-10T08:00Z');
    expect((await app.face()).rows).toContainEqual(eid);
  });

  test('follows the phone into another zone', async () => {
    const app = await launch({ now: '2027-01-07T20:00Z' });
    expect(await app.face()).toMatchObject({ headline: '7 January', market: 'Eke' });
    app.clock.setZone('Pacific/Auckland');
    expect(await app.face()).toMatchObject({ headline: '8 January', market: 'Orie' });
  });
});

describe('Next holiday', () => {
  test('counts down once its year arrives, stays for the day, then moves on', async () => {
    const app = await launch({ now: '2027-09-21T08:00Z' });
    expect((await app.face('HolidayWidget')).title).toBe('Open Emume online to load 2027');
    app.fetchYear(2027);
    expect(await app.face('HolidayWidget')).toMatchObject({
      headline: 'In 10 days',
      title: 'Independence Day',
      notes: ['Fri 1 Oct · Nkwọ'],
    });

    for (const [date, headline, title] of [
      ['2027-09-30', 'Tomorrow', 'Independence Day'],
      ['2027-10-01', 'Today', 'Independence Day'],
      ['2027-10-02', 'In 84 days', 'Christmas Day'],
      ['2027-12-26', '', 'Open Emume online to load 2028'],
    ]) {
      app.clock.set(`${date}T08:00Z`);
      expect(await app.face('HolidayWidget')).toMatchObject({ headline, title });
    }
  });

  test("never names the user's own day off", async () => {
    const app = await launch({ now: '2027-09-21T08:00Z' });
    app.fetchYear(2027);
    const days = [{ date: '2027-09-22', off: true, name: 'Hospital visit' }];
    await app.vault.open(ownDaysOffRecord).update((old) => ({ ...old, days }));
    expect((await app.face('HolidayWidget')).title).toBe('Independence Day');
  });
});

test('widgets are redrawn only for a change that shows, and again after a failure', async () => {
  const app = await launch();
  await app.face();
  await app.change({ weekStart: 6 });
  app.clock.resume();
  await app.face();
  expect(app.show).toHaveBeenCalledTimes(1);

  app.show.mockRejectedValueOnce(new Error('The launcher is restarting'));
  await app.change({ theme: 'dark' });
  await app.face();
  expect(app.homeScreen.shown.get().theme).toBe('system');
  app.clock.resume();
  await app.face();
  expect(app.homeScreen.shown.get().theme).toBe('dark');
});
