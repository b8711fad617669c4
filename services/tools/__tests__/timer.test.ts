import { countdownDigits } from '@/core/clocks/digits';
import { pauseTimer, resetTimer, runTimer, timeLeft } from '@/core/clocks/timer';
import { replan } from '@/services/schedule/scheduler';
import { createPhone } from '@/test-utils/phone';

import { timerRecord } from '../timer.records';

const lagos = (time) => `2027-01-07T${time}+01:00`;

async function open(phone) {
  const services = await phone.launch();
  const { vault, clock, notifier } = services;
  const timer = vault.open(timerRecord);
  await replan(services);
  return {
    ...services,
    timer,
    held: () => notifier.phone.get().held.map(({ at, style }) => ({ at, style })),
    ringing: () => notifier.phone.get().ringing,
    async press(button) {
      await timer.update((old) => button(old, clock.now()));
      await replan(services);
    },
  };
}

async function tenMinutesFromNoon(platform) {
  const phone = createPhone({ now: lagos('12:00'), settings: { morningNoteEnabled: false } });
  const app = await open(phone);
  app.notifier.setUp({ platform });
  await app.press((_, now) => runTimer(resetTimer({ lengthMs: 600_000 }), now));
  return { phone, app };
}

const alarmAt = (time) => [{ at: Date.parse(lagos(time)), style: 'alarm' }];

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('closing the app does not kill the timer', async () => {
    const { phone, app } = await tenMinutesFromNoon(platform);
    app.clock.set(lagos('12:04'));
    const { timer, clock, ringing } = await open(phone);
    expect(countdownDigits(timeLeft(timer.get(), clock.now()))).toBe('6:00');

    // Nothing replans from here on, as when the app is closed.
    clock.set(lagos('12:09:59'));
    expect(ringing()).toHaveLength(0);
    clock.set(lagos('12:10'));
    expect(ringing()).toHaveLength(1);
  });

  test('it is an alarm at its end instant, which pausing removes and resuming moves', async () => {
    const { app } = await tenMinutesFromNoon(platform);
    expect(app.held()).toEqual(alarmAt('12:10'));
    app.clock.set(lagos('12:04'));
    await app.press(pauseTimer);
    expect(app.held()).toEqual([]);
    app.clock.set(lagos('12:30'));
    await app.press(runTimer);
    expect(app.held()).toEqual(alarmAt('12:36'));
  });

  test('travel does not move it, and Stop silences it', async () => {
    const { app } = await tenMinutesFromNoon(platform);
    app.clock.setZone('America/New_York');
    await replan(app);
    app.clock.set(lagos('12:10'));
    expect(app.ringing()).toHaveLength(1);
    await app.press(resetTimer);
    expect(app.ringing()).toHaveLength(0);
  });
});
