import { aReminder } from '@/test-utils/agenda';

import { scheduledPhone } from './scheduledPhone';

describe('an Android notification snoozed with the app closed', () => {
  async function snoozed() {
    const phone = await scheduledPhone({ reminders: [aReminder('Call', '2027-01-07 09:00')] });
    phone.snoozeAt = (time) => {
      phone.waitUntil(`2027-01-07T${time}`);
      phone.notifier.press(phone.notifier.phone.get().shown.at(-1).id, 'snoozed');
    };
    phone.snoozeAt('09:01');
    return phone;
  }

  test.each(['09:08', '09:12:01', '18:00'])(
    'comes once for each snooze and is not missed, if the app next runs at %s',
    async (time) => {
      const phone = await snoozed();
      phone.snoozeAt('09:07');
      for (const moment of [time, '23:00']) {
        phone.waitUntil(`2027-01-07T${moment}`);
        await phone.restart();
      }
      expect(phone.fired().map((line) => line.slice(11))).toEqual([
        '09:00 Call',
        '09:06 Call',
        '09:12 Call',
      ]);
      expect(phone.status()).toMatchObject({ missed: [], snoozes: new Map() });
    }
  );

  test('is missed if the phone is off when the snooze ends', async () => {
    const phone = await snoozed();
    phone.notifier.whileOff(() => phone.waitUntil('2027-01-07T12:00'));
    await phone.restart();
    expect(phone.status().missed).toMatchObject([{ title: 'Call', when: { time: '09:06' } }]);
  });
});
