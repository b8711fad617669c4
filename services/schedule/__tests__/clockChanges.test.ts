import { remindersRecord } from '@/services/reminders/reminders.records';
import { aReminder } from '@/test-utils/agenda';

import { scheduledPhone } from './scheduledPhone';

describe.each([
  ['android', 'alarm'],
  ['android', 'notification'],
  ['ios', 'alarm'],
  ['ios', 'notification'],
])('on %s, a daily %s', (platform, style) => {
  const daily = (start) => aReminder('Pills', start, { style, repeat: 'daily' });
  const phoneWith = (start, options) =>
    scheduledPhone({ reminders: [daily(start)], system: { platform }, ...options });

  test.each([
    ['doubled', '2027-10-31', '2027-10-31T00:30'],
    ['skipped', '2027-03-28', '2027-03-28T01:30'],
  ])('fires once at a %s 01:30, replanned every ten minutes', async (_, date, instant) => {
    const phone = await phoneWith(`${date} 01:30`, {
      now: `${date}T00:00Z`,
      zone: 'Europe/London',
    });
    for (let step = 0; step < 24; step++) {
      phone.clock.advance(600_000);
      await phone.open();
    }
    expect(phone.fired()).toEqual([`${instant} Pills`]);
  });

  test('is not replayed when the clock is set back', async () => {
    const phone = await phoneWith('2027-01-07 09:00');
    phone.waitUntil('2027-01-07T09:30');
    phone.waitUntil('2027-01-07T08:30');
    await phone.restart();
    phone.waitUntil('2027-01-08T09:00');
    expect(phone.fired()).toEqual(['2027-01-07T09:00 Pills', '2027-01-08T09:00 Pills']);
  });

  test.each(['01-10', '02-07'])('is not silenced by a clock wrongly set to %s', async (date) => {
    const phone = await phoneWith('2027-01-07 09:00');
    phone.waitUntil(`2027-${date}T08:00`);
    await phone.open();
    phone.waitUntil('2027-01-07T08:05');
    await phone.open();
    expect(phone.coming()[0]).toBe('2027-01-07T09:00 Pills');
  });

  test('keeps its wall time after travel west, without repeating; a snooze keeps its instant', async () => {
    const phone = await phoneWith('2027-01-08 07:00', { zone: 'Africa/Lagos' });
    const [first] = phone.held();
    phone.waitUntil('2027-01-08T06:00');
    phone.notifier.press(first.id, 'snoozed');
    phone.clock.setZone('America/New_York');
    await phone.restart();
    expect(phone.coming().slice(0, 2)).toEqual([
      '2027-01-08T06:05 Pills',
      '2027-01-09T12:00 Pills',
    ]);
  });

  test('saved in the last instant before its time still fires', async () => {
    const phone = await scheduledPhone({ now: '2027-01-07T09:00:01Z', system: { platform } });
    await phone.change(remindersRecord, () => [daily('2027-01-07 09:00')]);
    await phone.open();
    await phone.open();
    expect(phone.fired()).toEqual(['2027-01-07T09:00 Pills']);
  });

  test('is set again if the system loses everything', async () => {
    const phone = await phoneWith('2027-01-07 09:00');
    const before = phone.coming();
    phone.notifier.phone.set({ ...phone.notifier.phone.get(), held: [] });
    await phone.restart();
    expect(phone.coming()).toEqual(before);
  });
});

test('a reminder whose time is jumped over by travel east is reported', async () => {
  const reminders = [aReminder('Ada', '2027-01-07 10:00')];
  const phone = await scheduledPhone({ reminders, zone: 'Africa/Lagos' });
  phone.clock.setZone('Africa/Nairobi');
  await phone.open();
  expect(phone.held()).toMatchObject([
    { title: 'You missed a reminder', details: { body: 'Ada' } },
  ]);
});
