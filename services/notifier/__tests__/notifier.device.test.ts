import { requireOptionalNativeModule } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifierServices } from '../notifier.device';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `emume://${path}` }));
jest.mock('expo-notifications');

const NOW = Date.parse('2027-03-27T12:00Z');
const ID = 'reminder/a@0@2027-03-28T01:30';
// London skips 01:30 that night.
const AT = Date.parse('2027-03-28T01:30Z');
const DETAILS = {
  lane: 'notifications',
  body: 'Today',
  wall: { date: '2027-03-28', time: '01:30' },
  snoozeMin: 10,
  isNote: false,
  digest: 'd1',
};

function onPhone(os, { linked = true } = {}) {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Manufacturer: 'TECNO' });
  const names = 'put remove answer report acknowledge conditions request keepWatch addListener';
  const ringer = Object.fromEntries(names.split(' ').map((name) => [name, jest.fn()]));
  ringer.report.mockResolvedValue('{"waiting":[],"ringing":[],"events":[]}');
  ringer.conditions.mockResolvedValue({});
  requireOptionalNativeModule.mockReturnValue(linked ? ringer : null);

  const requests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => requests());
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });

  const device = { openSettings: jest.fn() };
  const clock = { now: () => NOW, zone: () => 'Europe/London' };
  const launch = () => deviceNotifierServices({ clock, device });
  const { notifier, speaker } = launch();
  const send = (style, details, at = AT) =>
    notifier.schedule(ID, at, style, 'Ada', { ...DETAILS, ...details });
  return { notifier, speaker, ringer, clock, device, launch, requests, send };
}

describe('notifications', () => {
  test('Android gets an instant, on a channel that has been made', async () => {
    const { send, requests } = onPhone('android');
    await send('notification');
    await send('notification', { isNote: true });
    await send('urgent');
    const channels = Notifications.setNotificationChannelAsync.mock.calls;
    expect(requests().map(({ trigger }) => trigger)).toEqual(
      channels.map(([channelId]) => ({ type: 'date', date: AT, channelId }))
    );
    expect(channels[2][1].audioAttributes.usage).toBe(Notifications.AndroidAudioUsage.ALARM);
  });

  test('iOS gets a wall time that exists, with no zone and no repeat', async () => {
    const { send, requests } = onPhone('ios');
    await send('urgent');
    await send('urgent', { wall: null });
    const [first, snooze] = requests();
    const wall = { year: 2027, month: 3, day: 28, hour: 2, minute: 30, second: 0 };
    expect(first.trigger).toEqual({ type: 'calendar', repeats: false, ...wall });
    expect(first.content).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'emume_alarm.wav',
    });
    expect(snooze.trigger).toMatchObject({ type: 'date', date: AT });

    const [[category, buttons]] = Notifications.setNotificationCategoryAsync.mock.calls;
    expect(first.content.categoryIdentifier).toBe(category);
    expect(buttons.map(({ options }) => options.opensAppToForeground)).toEqual([true, true]);
  });

  test.each([
    ['android', NOW + 1],
    ['ios', NOW - 1000],
  ])('%s is never handed a time that will have passed', async (os, at) => {
    const { send, requests } = onPhone(os);
    await send('notification', {}, at);
    expect(requests()[0].trigger.date).toBeGreaterThan(NOW + 1000);
  });

  test('Android gets one that is already due with no time, so that no delay can drop it', async () => {
    const { send, requests } = onPhone('android');
    await send('notification', {}, NOW);
    expect(requests()[0].trigger).toEqual({ channelId: 'reminders-1' });
  });

  test.each([
    [true, ['app.emume.alarm.SNOOZE', 'app.emume.alarm.DISMISS']],
    [false, ['snoozed', 'dismissed']],
  ])('Android’s buttons leave the app closed if the module is linked: %s', async (linked, ids) => {
    await onPhone('android', { linked }).send('notification');
    const [[, buttons]] = Notifications.setNotificationCategoryAsync.mock.calls;
    const options = { opensAppToForeground: !linked };
    expect(buttons).toMatchObject(ids.map((identifier) => ({ identifier, options })));
  });

  test('those already shown can be cleared', async () => {
    await onPhone('android').notifier.clearShown();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('Android’s are set again in a new process, and when exact alarms are granted', async () => {
    const { notifier, ringer, send, launch } = onPhone('android');
    const digestIn = async (one) => (await one.report()).pending[0].digest;
    ringer.conditions
      .mockResolvedValueOnce({ exact: 'denied' })
      .mockResolvedValue({ exact: 'granted' });
    await notifier.permissionState();
    await send('notification');
    expect([await digestIn(notifier), await digestIn(launch().notifier)]).toEqual(['d1', '']);
    await notifier.permissionState();
    expect(await digestIn(notifier)).toBe('');
  });

  test('the button that started the app is one event, until acknowledged', async () => {
    const { notifier, send, requests } = onPhone('ios');
    await send('notification');
    const response = { actionIdentifier: 'snoozed', notification: { request: requests()[0] } };
    const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
    const last = Notifications.getLastNotificationResponse.mockReturnValue(response);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      last.mockReturnValue(null)
    );
    listener(response);
    listener({ notification: { request: { identifier: 'not ours', content: {} } } });

    const { events } = await notifier.report();
    expect(events).toMatchObject([{ kind: 'snoozed', id: ID, until: NOW + 600_000 }]);
    await notifier.acknowledge([events[0].key]);
    expect((await notifier.report()).events).toEqual([]);
  });

  test('iOS repeats a standing fire with no zone, and each answer names its own day', async () => {
    const { notifier, requests } = onPhone('ios');
    const ids = ['day', '0'].map((day) => `reminder/a@0@every ${day} 23:59`);
    for (const id of ids) await notifier.schedule(id, AT, 'notification', 'Ada', DETAILS);
    expect(requests().map(({ trigger }) => trigger)).toEqual([
      { type: 'daily', hour: 23, minute: 59 },
      { type: 'weekly', weekday: 1, hour: 23, minute: 59 },
    ]);

    const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
    for (const delivered of ['2027-03-25T23:58:59.9Z', '2027-03-27T00:04Z']) {
      const notification = { request: requests()[0], date: Date.parse(delivered) / 1000 };
      listener({ actionIdentifier: 'snoozed', notification });
    }
    const { pending, events } = await notifier.report();
    expect(pending.map(({ id }) => id)).toEqual(ids);
    expect(events.map(({ id }) => id)).toEqual([
      'reminder/a@0@2027-03-25T23:59',
      'reminder/a@0@2027-03-26T23:59',
    ]);
  });

  test('an answer counts once across a journey, and a time lived twice can be answered twice', async () => {
    const { notifier, requests, clock } = onPhone('ios');
    await notifier.schedule('reminder/a@0@every day 07:00', AT, 'notification', 'Ada', DETAILS);
    async function keysAfterSnoozing(delivered) {
      const notification = { request: requests()[0], date: Date.parse(delivered) / 1000 };
      const response = { actionIdentifier: 'snoozed', notification };
      Notifications.getLastNotificationResponse.mockReturnValue(response);
      return (await notifier.report()).events.map(({ key }) => key);
    }
    const inLondon = await keysAfterSnoozing('2027-03-27T07:00Z');
    clock.zone = () => 'America/New_York';
    expect(await keysAfterSnoozing('2027-03-27T07:00Z')).toEqual(inLondon);
    expect(await keysAfterSnoozing('2027-03-27T11:00Z')).toHaveLength(2);
  });

  test('they show while the app is open', async () => {
    onPhone('ios');
    const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('permissions', () => {
  test.each([
    ['ios', { status: 'undetermined', granted: false, canAskAgain: true }, 'unasked'],
    ['ios', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['android', { status: 'denied', granted: false, canAskAgain: true }, 'unasked'],
    ['android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('on %s, %j is %s', async (os, answer, grant) => {
    const { notifier, device } = onPhone(os);
    Notifications.getPermissionsAsync.mockResolvedValue(answer);
    expect((await notifier.permissionState()).notifications).toBe(grant);
    await notifier.request('notifications');
    expect(
      grant === 'unasked' ? Notifications.requestPermissionsAsync : device.openSettings
    ).toHaveBeenCalled();
  });

  test('a blocked reminders channel counts as denied', async () => {
    const { notifier } = onPhone('android');
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
    expect((await notifier.permissionState()).notifications).toBe('denied');
  });
});

describe('the ringer', () => {
  test('gets an alarm’s own wall time, and cancelling reaches both lanes', async () => {
    const { notifier, ringer, send, requests } = onPhone('android');
    await send('alarm', { lane: 'ringer', wall: { date: '2027-06-01', time: '07:00' } });
    const wall = Date.UTC(2027, 5, 1, 7);
    expect(JSON.parse(ringer.put.mock.calls[0][0])).toMatchObject({
      id: ID,
      at: AT,
      wall,
      snoozeMin: 10,
    });
    expect(requests()).toEqual([]);
    await notifier.cancel(ID);
    expect(ringer.remove).toHaveBeenCalledWith(ID);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(ID);
  });

  test('makes its own sound, and its failures are passed on', async () => {
    const { notifier, ringer, send } = onPhone('android');
    const [alarm, event] = [
      { id: ID, at: AT, digest: 'd1' },
      { key: 'k', kind: 'off', id: '', at: 1, until: 2 },
    ];
    ringer.report.mockResolvedValue(
      JSON.stringify({ waiting: [alarm], ringing: [alarm], events: [event] })
    );
    expect(await notifier.report()).toEqual({
      pending: [{ ...alarm, lane: 'ringer' }],
      ringing: [{ id: ID, sounding: true }],
      events: [event],
    });
    ringer.put.mockRejectedValue(new Error('maximumLimitReached'));
    await expect(send('alarm', { lane: 'ringer' })).rejects.toThrow('maximumLimitReached');
  });

  test('repeats a standing alarm, whose rings are named by where the phone then was', async () => {
    const { notifier, ringer } = onPhone('ios');
    const id = 'reminder/a@0@every day 11:58';
    await notifier.schedule(id, AT, 'alarm', 'Ada', { ...DETAILS, lane: 'ringer', wall: null });
    const alarm = JSON.parse(ringer.put.mock.calls[0][0]);
    expect(alarm.weekly).toEqual({ weekdays: [0, 1, 2, 3, 4, 5, 6], hour: 11, minute: 58 });

    const inTokyo = { at: Date.parse('2027-03-26T11:59+09:00'), minutesAhead: 540 };
    const events = [{ key: 'k', kind: 'dismissed', id, ...inTokyo }];
    ringer.report.mockResolvedValue(JSON.stringify({ waiting: [alarm], ringing: [alarm], events }));
    const report = await notifier.report();
    expect(report).toMatchObject({
      pending: [{ id }],
      ringing: [{ id: 'reminder/a@0@2027-03-27T11:58' }],
      events: [{ id: 'reminder/a@0@2027-03-26T11:58' }],
    });
    await notifier.answer(report.ringing[0].id, 'snoozed');
    expect(ringer.answer).toHaveBeenCalledWith(id, true);
  });

  test('has no slots where it is not linked', async () => {
    const { notifier } = onPhone('android', { linked: false });
    expect([notifier.capacity.slots.ringer, notifier.maker]).toEqual([0, 'tecno']);
    expect((await notifier.permissionState()).fullScreen).toBe('unavailable');
  });
});

test('the speaker loops through Silent, and stays quiet if stopped before it began', async () => {
  const { speaker } = onPhone('ios');
  const player = { play: jest.fn(), pause: jest.fn(), remove: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  setAudioModeAsync.mockResolvedValue();
  speaker.loopAlarm()();
  speaker.loopAlarm();
  await new Promise(setImmediate);
  expect(setAudioModeAsync.mock.calls[0][0].playsInSilentMode).toBe(true);
  expect([player.loop, player.play.mock.calls.length, player.remove.mock.calls.length]).toEqual([
    true,
    1,
    1,
  ]);
});
