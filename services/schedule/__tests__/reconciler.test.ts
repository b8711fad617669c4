import { remindersRecord } from '@/services/reminders/reminders.records';
import { settingsRecord } from '@/services/settings/settings.records';
import { todosRecord } from '@/services/todos/todos.records';
import { aReminder, aTodo } from '@/test-utils/agenda';

import { minuteOf, scheduledPhone } from './scheduledPhone';

const REFILL = 'Open Emume to keep reminders coming';
const dayAfter = (days) => minuteOf(Date.UTC(2027, 0, 8 + days)).slice(0, 10);
const many = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const wake = aReminder('Wake', '2027-01-08 07:00', { style: 'alarm' });

describe('slots', () => {
  test('an iPhone keeps every market-day fire, asks to be reopened, and is refilled', async () => {
    const phone = await scheduledPhone({
      reminders: [aReminder('Market', '2027-01-07 10:00', { repeat: 'marketDay' })],
      settings: { morningNoteEnabled: true, postIdeasEnabled: true },
      system: { platform: 'ios' },
    });
    const count = (title) => phone.held().filter((fire) => fire.title === title).length;
    expect([phone.held().length, count('Market'), count(REFILL)]).toEqual([60, 8, 1]);
    phone.waitUntil('2027-01-27T08:00');
    await phone.restart();
    expect([phone.held().length, count('Market'), count(REFILL)]).toEqual([60, 8, 1]);
  });

  test.each(['android', 'oldIos'])(
    '50 overlapping replans on %s change nothing',
    async (platform) => {
      const reminders = many(200, (i) =>
        aReminder(`R${i}`, `${dayAfter(i % 7)} 09:00`, { repeat: 'weekly' })
      );
      const phone = await scheduledPhone({ system: { platform } });
      await phone.vault.open(remindersRecord).update(() => reminders);
      const runs = [];
      for (let i = 0; i < 50; i++) {
        runs.push(phone.scheduler.reconcile());
        for (let turn = 0; turn < 3 * i; turn++) await null;
      }
      await Promise.all(runs);
      const ids = phone.held().map(({ id }) => id);
      expect(ids).toHaveLength(platform === 'android' ? 300 : 60);
      expect(phone.notifier.calls.map(({ id }) => id).sort()).toEqual(ids.sort());
    }
  );

  test('among 1,000 reminders and 5,000 to-dos, an edit reschedules only its own fire', async () => {
    const phone = await scheduledPhone({
      reminders: many(1000, (i) =>
        aReminder(`R${i}`, `${dayAfter(i % 365)} 09:00`, { repeat: 'yearly' })
      ),
      todos: many(5000, (i) => aTodo(`T${i}`, `${dayAfter(i % 365)} 18:00`)),
    });
    phone.notifier.calls.length = 0;
    await phone.edit('R1', { title: 'Ada' });
    expect(phone.notifier.calls).toEqual([
      { method: 'schedule', id: 'reminder/R1@0@2027-01-09T09:00' },
    ]);
  });

  test('a reminder that an iPhone has no slot for says so', async () => {
    const reminders = many(70, (i) => aReminder(`R${i}`, `${dayAfter(i)} 09:00`));
    const { standingOf } = (
      await scheduledPhone({ reminders, system: { platform: 'ios' } })
    ).status();
    expect(['reminder/R58', 'reminder/R59'].map(standingOf)).toEqual(['scheduled', 'unscheduled']);
  });

  test('when AlarmKit is full, the nearest stay alarms and the rest become notifications', async () => {
    const reminders = many(48, (i) => ({
      ...wake,
      id: `R${i}`,
      startAt: { date: dayAfter(i + 1), time: '07:00' },
    }));
    const phone = await scheduledPhone({ reminders, system: { platform: 'ios' } });
    await phone.change(remindersRecord, (all) => [...all, wake]);
    expect(phone.held().map(({ style }) => style)).toEqual(
      many(49, (i) => (i < 45 ? 'alarm' : 'urgent'))
    );
    expect(phone.status().failed).toBe(false);
  });
});

describe('refusals', () => {
  test.each(['android', 'ios'])(
    'without full screen on %s, an alarm falls back',
    async (platform) => {
      const permissions = { fullScreen: 'unasked' };
      const phone = await scheduledPhone({ reminders: [wake], system: { platform, permissions } });
      expect(phone.held()).toMatchObject([{ style: 'urgent' }]);
      expect(phone.status().standingOf('reminder/Wake')).toBe('fallback');
      await phone.scheduler.askIfUnasked();
      expect(phone.held()).toMatchObject([{ style: 'alarm' }]);
    }
  );

  test('an alarm that the ringer refuses becomes an urgent notification', async () => {
    const phone = await scheduledPhone();
    phone.notifier.refuse(({ details }) => details.lane === 'ringer');
    await phone.change(remindersRecord, () => [wake]);
    expect(phone.held()).toMatchObject([{ style: 'urgent', details: { lane: 'notifications' } }]);
    expect(phone.status().standingOf('reminder/Wake')).toBe('fallback');
  });

  test('a reminder that passed while notifications were off is listed as missed', async () => {
    const phone = await scheduledPhone({
      reminders: [aReminder('Ada', '2027-01-08 09:00')],
      system: { permissions: { notifications: 'denied' } },
    });
    phone.waitUntil('2027-01-09T09:00');
    await phone.restart();
    expect(phone.status().missed).toMatchObject([{ title: 'Ada', cause: 'undelivered' }]);
    await phone.scheduler.askIfUnasked();
    expect(phone.device.openSettings).not.toHaveBeenCalled();
  });

  test('an iPhone that refuses everything still rings while the app is open', async () => {
    const permissions = { notifications: 'denied', fullScreen: 'denied' };
    const phone = await scheduledPhone({ system: { platform: 'ios', permissions } });
    phone.notifier.refuse(() => true);
    await phone.change(remindersRecord, () => [wake]);
    phone.waitUntil('2027-01-08T07:00:01');
    await phone.open();
    expect(phone.status()).toMatchObject({
      failed: false,
      ringing: [{ title: 'Wake', sounding: false }],
    });
  });

  test.each([
    ['before its time is scheduled', '2027-01-07T08:01', ['2027-01-07T18:00 Ada'], []],
    ['after its time is listed as missed', '2027-01-07T19:00', [], ['Ada']],
  ])('a reminder refused until notifications were allowed %s', async (_, time, coming, missed) => {
    const phone = await scheduledPhone({
      reminders: [aReminder('Later', '2027-01-09 09:00')],
      system: { platform: 'ios' },
    });
    phone.notifier.setUp({ permissions: { notifications: 'denied' } });
    phone.notifier.refuse(() => true);
    await phone.change(remindersRecord, (all) => [...all, aReminder('Ada', '2027-01-07 18:00')]);
    await phone.open();
    expect(phone.status().missed).toEqual([]);

    phone.waitUntil(time);
    phone.notifier.setUp({ permissions: {} });
    phone.notifier.refuse(() => false);
    await phone.restart();
    expect(phone.coming().filter((line) => line.endsWith('Ada'))).toEqual(coming);
    expect(phone.status().missed.map(({ title }) => title)).toEqual(missed);
  });

  test('a phone that cannot be read is shown as a failure, until it can', async () => {
    const phone = await scheduledPhone({ reminders: [wake] });
    jest.spyOn(phone.notifier, 'report').mockRejectedValueOnce(new Error('busy'));
    await phone.open();
    expect([phone.status().failed, phone.coming().length]).toEqual([true, 1]);
    expect(phone.log.lines.at(-1)).toEqual([
      'error',
      'schedule',
      expect.any(String),
      new Error('busy'),
    ]);
    await phone.open();
    expect(phone.status().failed).toBe(false);
  });

  test('a snooze that full storage could not record is read again after a restart', async () => {
    const phone = await scheduledPhone({ reminders: [wake] });
    phone.waitUntil('2027-01-08T07:00');
    await phone.open();
    phone.storage.failAfter(0);
    await phone.answer('snoozed');
    await phone.restart();
    expect(phone.coming()).toEqual(['2027-01-08T07:05 Wake']);
  });
});

describe('while the app is open', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function started() {
    const phone = await scheduledPhone();
    phone.scheduler.start();
    await jest.advanceTimersByTimeAsync(1000);
    return phone;
  }

  test('edits, settings and travel each replan by themselves', async () => {
    const phone = await started();
    const after = async (act) => {
      await act();
      await jest.advanceTimersByTimeAsync(0);
      return phone.coming()[0];
    };
    const todo = aTodo('Rent', '2027-01-09 18:00');
    const noteOn = (old) => ({ ...old, morningNoteEnabled: true });
    expect(await after(() => phone.vault.open(todosRecord).update(() => [todo]))).toBe(
      '2027-01-09T18:00 Rent'
    );
    expect(await after(() => phone.clock.setZone('Africa/Lagos'))).toBe('2027-01-09T17:00 Rent');
    expect(await after(() => phone.vault.open(settingsRecord).update(noteOn))).toBe(
      '2027-01-08T06:00 Friday 8 January · Orie'
    );
  });

  test('a refused call is shown, stops no other, and is tried until it works', async () => {
    const phone = await started();
    phone.notifier.refuse(({ title }) => title === 'A');
    await phone.change(remindersRecord, () => [
      aReminder('A', '2027-01-08 09:00'),
      aReminder('B', '2027-01-09 09:00'),
    ]);
    expect(phone.coming()).toEqual(['2027-01-09T09:00 B']);
    expect([phone.status().failed, phone.status().standingOf('reminder/A')]).toEqual([
      true,
      'unscheduled',
    ]);

    phone.notifier.refuse(() => false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect([phone.status().failed, phone.coming().length]).toEqual([false, 2]);
  });
});
