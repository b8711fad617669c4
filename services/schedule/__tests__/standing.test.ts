import { remindersRecord } from '@/services/reminders/reminders.records';
import { aReminder } from '@/test-utils/agenda';

import { scheduledPhone } from './scheduledPhone';

// It is Thursday 7 January 2027, 08:00 UTC.
const pills = (start = '2027-01-07 09:00', fields = {}) =>
  aReminder('Pills', start, { repeat: 'daily', ...fields });
const iphoneWith = (reminder, options) =>
  scheduledPhone({ reminders: [reminder], system: { platform: 'ios' }, ...options });
const firesOf = (phone) => phone.fired().filter((line) => line.endsWith('Pills'));

test('a daily reminder outlasts a year on an unopened iPhone, through both clock changes', async () => {
  const phone = await iphoneWith(pills(), { zone: 'Europe/London' });
  expect(phone.held()).toMatchObject([{ title: 'Pills', details: { body: 'Every day' } }]);
  const lastTwoOn = (date) => (phone.waitUntil(`${date}T12:00`), phone.fired().slice(-2));
  expect(['2027-03-28', '2027-10-31', '2028-03-01'].map(lastTwoOn)).toEqual([
    ['2027-03-27T09:00 Pills', '2027-03-28T08:00 Pills'],
    ['2027-10-30T08:00 Pills', '2027-10-31T09:00 Pills'],
    ['2028-02-29T09:00 Pills', '2028-03-01T09:00 Pills'],
  ]);
});

test('a weekly reminder takes a slot for each weekday, and no later run touches them', async () => {
  const phone = await iphoneWith(pills('2027-01-09 09:00', { repeat: 'weekly', weekdays: [0, 3] }));
  phone.notifier.calls.length = 0;
  for (const time of ['01-10T08:59:59', '01-10T09:00:00', '01-10T09:00:01', '01-19T23:00']) {
    phone.waitUntil(`2027-${time}`);
    await phone.restart();
  }
  expect(phone.fired().map((line) => line.slice(8, 10))).toEqual(['10', '13', '17']);
  expect(phone.coming()).toEqual(['2027-01-20T09:00 Pills', '2027-01-24T09:00 Pills']);
  expect([phone.notifier.calls, phone.status().missed]).toEqual([[], []]);
  expect(phone.status().standingOf('reminder/Pills')).toBe('scheduled');
});

test.each([
  ['ends', pills(undefined, { until: '2030-01-01' })],
  ['gives notice', pills(undefined, { repeat: 'weekly', notices: [1] })],
  ['tells an age', pills(undefined, { kind: 'birthday', birthYear: 1990 })],
  ['is fortnightly', pills(undefined, { repeat: 'weekly', weeksApart: 2 })],
  ['falls in London’s clock change', pills('2027-01-08 01:00'), 'Europe/London'],
  ['falls in the hour that Cairo doubles', pills('2027-01-07 23:59'), 'Africa/Cairo'],
  ['falls in Morocco’s change for Ramadan', pills('2027-01-08 02:30'), 'Africa/Casablanca'],
])('one that %s is scheduled singly', async (_, reminder, zone = 'UTC') => {
  const phone = await iphoneWith(reminder, { zone, system: { platform: 'oldIos' } });
  phone.waitUntil('2031-01-01T00:00');
  expect([firesOf(phone).length > 20, phone.held()]).toEqual([true, []]);
});

test.each([
  ['starts later', pills('2027-01-09 09:00'), ['09', '10']],
  ['skips a date', pills(undefined, { skipped: ['2027-01-09'] }), ['07', '08', '10']],
])('one that %s is left to the system only once that has passed', async (_, reminder, days) => {
  const phone = await iphoneWith(reminder);
  phone.waitUntil('2027-01-09T12:00');
  await phone.open();
  phone.waitUntil('2027-01-10T12:00');
  expect(firesOf(phone).map((line) => line.slice(8, 10))).toEqual(days);
  expect(phone.coming()).toEqual(['2027-01-11T09:00 Pills']);
});

test('one saved seconds before its time cannot be overtaken by it', async () => {
  const phone = await scheduledPhone({ now: '2027-01-07T08:59:59Z', system: { platform: 'ios' } });
  const { schedule } = phone.notifier;
  jest.spyOn(phone.notifier, 'schedule').mockImplementationOnce((...fire) => {
    phone.clock.advance(2000);
    return schedule(...fire);
  });
  await phone.change(remindersRecord, () => [pills()]);
  phone.waitUntil('2027-01-07T10:00');
  expect(firesOf(phone)).toEqual(['2027-01-07T09:00 Pills']);
});

test('skipping a date, and deleting, each take it back from the system', async () => {
  const phone = await iphoneWith(pills());
  await phone.edit('Pills', { skipped: ['2027-01-08'] });
  phone.waitUntil('2027-01-09T12:00');
  await phone.open();
  await phone.change(remindersRecord, () => []);
  phone.waitUntil('2027-01-20T12:00');
  expect(phone.fired()).toEqual(['2027-01-07T09:00 Pills', '2027-01-09T09:00 Pills']);
});

test('each day’s fire can be snoozed', async () => {
  const phone = await iphoneWith(pills());
  const [{ id }] = phone.held();
  for (const day of ['07', '08']) {
    phone.waitUntil(`2027-01-${day}T09:01`);
    phone.notifier.press(id, 'snoozed');
    await phone.open();
    expect(phone.coming()[0]).toBe(`2027-01-${day}T09:06 Pills`);
  }
});

describe('a traveller who leaves Lagos at 09:00 on the 7th', () => {
  const inLagos = (fields) =>
    iphoneWith(pills('2027-01-01 07:00', fields), {
      now: '2027-01-07T05:00Z',
      zone: 'Africa/Lagos',
    });
  function flyTo(zone, phone) {
    phone.waitUntil('2027-01-07T08:00');
    phone.clock.setZone(zone);
  }

  test.each(['notification', 'alarm'])('gets a 07:00 %s in New York, unopened', async (style) => {
    const phone = await inLagos({ style });
    flyTo('America/New_York', phone);
    phone.waitUntil('2027-01-08T23:00');
    const times = ['07T06:00', '07T12:00', '08T12:00'];
    expect(phone.fired()).toEqual(times.map((time) => `2027-01-${time} Pills`));
  });

  test.each([
    ['America/New_York', '2027-01-07T12:00'],
    ['Asia/Tokyo', '2027-01-07T22:00'],
  ])('can snooze Lagos’s notification in %s, and still gets the next', async (zone, next) => {
    const phone = await inLagos();
    flyTo(zone, phone);
    phone.notifier.press(phone.held()[0].id, 'snoozed');
    await phone.open();
    await phone.restart();
    expect(phone.coming()).toEqual(['2027-01-07T08:05 Pills', `${next} Pills`]);
    expect(phone.status().missed).toEqual([]);
  });
});

test('each fire that passed while notifications were off is listed as missed', async () => {
  const phone = await iphoneWith(pills());
  phone.notifier.setUp({ permissions: { notifications: 'denied' } });
  phone.waitUntil('2027-01-09T12:00');
  await phone.restart();
  expect(phone.status().missed.map(({ when }) => when.date.slice(8))).toEqual(['09', '08', '07']);
});

describe('a daily alarm', () => {
  const alarm = pills(undefined, { style: 'alarm' });
  const missesOf = (phone) =>
    phone.status().missed.map(({ when, cause }) => `${when.date.slice(8)} ${cause}`);

  test('stays armed after Dismiss and Snooze, and only an ignored ring is missed', async () => {
    const phone = await iphoneWith(alarm);
    const [{ id }] = phone.held();
    phone.waitUntil('2027-01-07T09:01');
    phone.notifier.press(id, 'snoozed');
    phone.waitUntil('2027-01-08T09:01');
    phone.notifier.press(id, 'dismissed');
    phone.waitUntil('2027-01-10T09:01');
    await phone.restart();
    expect(phone.status().ringing).toMatchObject([{ when: { date: '2027-01-10' } }]);
    expect(missesOf(phone)).toEqual(['09 unanswered']);
    await phone.answer('dismissed');
    expect([missesOf(phone), phone.coming()]).toEqual([[], ['2027-01-11T09:00 Pills']]);
  });

  test.each([
    ['rings on while a date is skipped', { skipped: ['2027-01-08'] }, 1, '09T09:00'],
    ['stops ringing when it is retimed', { timingEditedAt: 1 }, 0, '08T09:00'],
  ])('%s', async (_, fields, rings, next) => {
    const phone = await iphoneWith(alarm);
    phone.waitUntil('2027-01-07T09:01');
    await phone.edit('Pills', fields);
    expect(phone.notifier.phone.get().ringing).toHaveLength(rings);
    expect(phone.coming().filter((line) => line.endsWith('Pills'))).toHaveLength(1);
    phone.waitUntil('2027-01-07T09:06');
    await phone.open();
    expect(phone.coming()[0]).toBe(`2027-01-${next} Pills`);
  });

  test('is listed as missed if a border skips its time, and rings on crossing back', async () => {
    const phone = await iphoneWith(alarm);
    phone.waitUntil('2027-01-07T08:30');
    phone.clock.setZone('Africa/Lagos');
    await phone.open();
    expect(missesOf(phone)).toEqual(['07 undelivered']);
    phone.clock.setZone('UTC');
    await phone.open();
    expect(phone.coming()).toEqual(['2027-01-07T09:00 Pills']);
  });

  test('that the system has lost is reported, and set again', async () => {
    const phone = await iphoneWith(alarm);
    phone.notifier.phone.set({ ...phone.notifier.phone.get(), held: [] });
    phone.waitUntil('2027-01-07T12:00');
    await phone.restart();
    expect(missesOf(phone)).toEqual(['07 undelivered']);
    expect(phone.coming()).toContain('2027-01-08T09:00 Pills');
  });
});
