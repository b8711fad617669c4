import { pauseTimer, runTimer } from '@/core/clocks/timer';
import { remindersRecord } from '@/services/reminders/reminders.records';
import { timerRecord } from '@/services/tools/timer.records';
import { aReminder } from '@/test-utils/agenda';

import { minuteOf, scheduledPhone } from './scheduledPhone';

const anAlarm = (title, start, fields) => aReminder(title, start, { style: 'alarm', ...fields });
const titles = (fires) => fires.map(({ title }) => title);

describe.each(['android', 'ios', 'oldIos'])('an alarm on %s', (platform) => {
  const phoneWith = (...reminders) => scheduledPhone({ reminders, system: { platform } });

  async function ringingAtFive(fields = {}) {
    const phone = await phoneWith(
      anAlarm('Call', '2027-01-07 17:00', { snoozeMin: 30, ...fields })
    );
    phone.waitUntil('2027-01-07T17:00');
    await phone.open();
    return phone;
  }

  test('a snooze survives a restart, rings once and leaves the series where it was', async () => {
    const phone = await ringingAtFive({ repeat: 'weekly' });
    await phone.answer('snoozed');
    await phone.restart();
    expect(minuteOf(phone.status().snoozes.get('reminder/Call'))).toBe('2027-01-07T17:30');

    phone.waitUntil('2027-01-07T17:30');
    await phone.open();
    await phone.answer('dismissed');
    await phone.restart();
    await phone.restart();
    expect(phone.fired()).toEqual(['2027-01-07T17:00 Call', '2027-01-07T17:30 Call']);
    expect(phone.coming()[0]).toBe('2027-01-14T17:00 Call');
    expect(phone.status()).toMatchObject({ ringing: [], missed: [], snoozes: new Map() });
  });

  test('a new time replaces the snooze', async () => {
    const phone = await ringingAtFive();
    await phone.answer('snoozed');
    const startAt = { date: '2027-01-07', time: '17:02' };
    await phone.edit('Call', { startAt, timingEditedAt: phone.clock.now() });
    phone.waitUntil('2027-01-07T18:00');
    expect(phone.fired()).toEqual(['2027-01-07T17:00 Call', '2027-01-07T17:02 Call']);
  });

  test('a new title keeps the snooze, and deleting cancels it', async () => {
    const phone = await ringingAtFive();
    await phone.answer('snoozed');
    await phone.edit('Call', { title: 'Call Ada' });
    expect(phone.coming()).toEqual(['2027-01-07T17:30 Call Ada']);
    await phone.change(remindersRecord, () => []);
    expect(phone.coming()).toEqual([]);
  });

  test('a double tap on Snooze makes one snooze', async () => {
    const phone = await ringingAtFive();
    const first = phone.answer('snoozed');
    phone.clock.advance(80);
    await Promise.all([first, phone.answer('snoozed')]);
    expect(phone.coming()).toEqual(['2027-01-07T17:30 Call']);
  });

  test('deleting it silences it', async () => {
    const phone = await ringingAtFive();
    await phone.change(remindersRecord, () => []);
    expect([phone.status().ringing, phone.notifier.phone.get().ringing]).toEqual([[], []]);
  });

  test('buttons pressed with the app closed apply once, however often it starts', async () => {
    const phone = await phoneWith(
      anAlarm('A', '2027-01-07 17:00'),
      anAlarm('B', '2027-01-07 17:00')
    );
    const [first, second] = phone.held();
    phone.waitUntil('2027-01-07T17:01');
    phone.notifier.press(first.id, 'snoozed');
    phone.notifier.press(second.id, 'dismissed');
    const { events } = phone.notifier.phone.get();
    await phone.restart();
    expect(phone.coming()).toEqual(['2027-01-07T17:06 A']);

    phone.waitUntil('2027-01-07T17:08');
    await phone.open();
    await phone.answer('dismissed');
    phone.notifier.phone.set({ ...phone.notifier.phone.get(), events });
    await phone.restart();
    expect(phone.coming()).toEqual([]);
    expect(phone.status()).toMatchObject({ ringing: [], missed: [] });
  });

  test('an unanswered one is missed, and the next still rings', async () => {
    const phone = await phoneWith(
      anAlarm('A', '2027-01-08 07:00'),
      anAlarm('B', '2027-01-08 07:10')
    );
    phone.waitUntil('2027-01-08T07:10');
    await phone.restart();
    expect(titles(phone.status().ringing)).toEqual(['B']);
    expect(phone.status().missed).toMatchObject([{ title: 'A', cause: 'unanswered' }]);
  });

  test('answering the next day’s clears the miss', async () => {
    const phone = await ringingAtFive({ repeat: 'daily' });
    phone.waitUntil('2027-01-08T17:00');
    await phone.open();
    expect(phone.status().missed).toHaveLength(1);
    await phone.answer('dismissed');
    expect(phone.status().missed).toEqual([]);
  });

  test('two at one time take turns', async () => {
    const phone = await phoneWith(
      anAlarm('A', '2027-01-07 09:00'),
      anAlarm('B', '2027-01-07 09:00')
    );
    phone.waitUntil('2027-01-07T09:00');
    await phone.open();
    expect(titles(phone.status().ringing)).toEqual(['A', 'B']);
    await phone.answer('dismissed');
    expect(titles(phone.status().ringing)).toEqual(['B']);
  });

  test('a timer rings with the app closed, unless paused, and Dismiss resets it', async () => {
    const phone = await phoneWith();
    const start = (timer) => runTimer(timer, phone.clock.now());
    await phone.change(timerRecord, () => start({ state: 'idle', lengthMs: 600_000 }));
    expect(phone.held()).toMatchObject([{ style: platform === 'oldIos' ? 'urgent' : 'alarm' }]);
    await phone.change(timerRecord, (timer) => pauseTimer(timer, phone.clock.now()));
    expect(phone.coming()).toEqual([]);

    await phone.change(timerRecord, start);
    phone.waitUntil('2027-01-07T08:11');
    expect(phone.fired()).toEqual(['2027-01-07T08:10 Timer']);
    await phone.restart();
    await phone.answer('dismissed');
    expect(phone.vault.open(timerRecord).get().state).toBe('idle');
  });
});

describe('on an Android phone that could not ring', () => {
  const reminders = [anAlarm('Wake', '2027-01-08 07:00'), aReminder('Ada', '2027-01-08 07:30')];
  const BOTH_LOST = [
    { title: 'Ada', cause: 'undelivered' },
    { title: 'Wake', cause: 'undelivered' },
  ];

  test('a reboot beforehand loses nothing', async () => {
    const phone = await scheduledPhone({ reminders });
    phone.notifier.whileOff(() => phone.waitUntil('2027-01-08T06:50'));
    await phone.restart();
    phone.waitUntil('2027-01-08T08:00');
    expect(phone.fired()).toEqual(['2027-01-08T07:00 Wake', '2027-01-08T07:30 Ada']);
  });

  test('what fell due while it was off is reported, once', async () => {
    const phone = await scheduledPhone({ reminders });
    phone.notifier.whileOff(() => phone.waitUntil('2027-01-08T09:00'));
    await phone.restart();
    await phone.restart();
    await phone.restart();
    expect(phone.status().missed).toMatchObject(BOTH_LOST);
    expect(phone.fired()).toEqual(['2027-01-08T09:00 You missed 2 reminders']);
  });

  test('what a battery manager held back is reported at the next launch', async () => {
    const phone = await scheduledPhone({ reminders, system: { frozen: true } });
    phone.waitUntil('2027-01-08T09:00');
    await phone.restart();
    expect(phone.status().missed).toMatchObject(BOTH_LOST);
    phone.waitUntil('2027-01-08T09:02');
    await phone.scheduler.clearMissed();
    expect([phone.status().missed, phone.coming()]).toEqual([[], []]);
  });

  test('a notification that is seconds late is left for the system to deliver', async () => {
    const phone = await scheduledPhone({ reminders: [reminders[1]], system: { frozen: true } });
    phone.waitUntil('2027-01-08T07:30:20');
    await phone.open();
    expect([phone.status().missed, phone.coming()]).toEqual([[], ['2027-01-08T07:30 Ada']]);
  });
});
