import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/Durations';
import { seededRandom } from '@/dev/bench/random';
import { remindersRecord } from '@/services/reminders/reminders.records';
import { aReminder } from '@/test-utils/agenda';
import { REPEATS } from '@/types/repeat.types';

import { scheduledPhone } from './scheduledPhone';
import { createWitness, plusDays, wallOf } from './witness';

const STYLES = ['notification', 'alarm'];
const ZONES = [
  'Africa/Lagos',
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];
const TIMES = ['00:00', '01:30', '02:30', '07:00', '07:00', '12:15', '18:45', '23:59'];
const NOTIFICATION_CAPS = { android: 300, ios: 60, oldIos: 60 };
const SEEDS = (process.env.SIMULATION_SEEDS ?? '1').split(',').map(Number);

const ANY = { repeats: REPEATS, styles: STYLES };
/** The reminders that an iPhone can repeat by itself. */
const REGULAR = { repeats: ['daily', 'weekly'], styles: STYLES };

async function simulate(platform, seed, { repeats, styles }) {
  const { int, pick, fraction } = seededRandom(seed);
  const settings = { morningNoteEnabled: true };
  const phone = await scheduledPhone({ zone: ZONES[0], settings, system: { platform } });
  const witness = createWitness(phone);
  const end = phone.clock.now() + 730 * DAY_MS;
  let reminders = [];
  let mostHeld = 0;

  async function run() {
    await (fraction() < 0.1 ? phone.restart() : phone.open());
    witness.look(reminders);
    witness.audit();
    if (phone.status().failed) witness.faults.push(`failed at ${wallOf(phone.clock)}`);
    const held = phone.held().filter(({ details }) => details.lane === 'notifications');
    mostHeld = Math.max(mostHeld, held.length);
  }

  async function withAppClosed(happen) {
    happen();
    witness.look(reminders);
    // Android wakes the app each day, at boot, and when the clock or zone changes.
    if (platform === 'android') await run();
  }

  const pass = (ms) => withAppClosed(() => phone.clock.advance(ms));

  function invent(id) {
    const savedAt = wallOf(phone.clock);
    return aReminder(id, `${plusDays(savedAt, pick([0, 1, int(2, 90)]))} ${pick(TIMES)}`, {
      repeat: pick(repeats),
      style: pick(styles),
      notices: pick([[], [], [7, 1]]),
      timingEditedAt: phone.clock.now(),
      savedAt,
    });
  }

  async function save(change) {
    await run();
    reminders = change(reminders);
    await phone.change(remindersRecord, () => reminders);
  }

  async function snoozeNext() {
    await run();
    const fire = phone.held().find(({ details }) => details.snoozeMin > 0);
    const wait = fire?.at - phone.clock.now();
    if (!(wait > 0 && wait < DAY_MS)) return;
    await withAppClosed(() => {
      phone.clock.advance(wait);
      phone.notifier.press(fire.id, 'snoozed');
    });
    witness.owe(fire.id.replace(/[^@]+$/, fire.at + 5 * MINUTE_MS));
    // On an iPhone, a notification's button opens the app.
    if (fire.details.lane === 'notifications' && platform !== 'android') await phone.open();
    await pass(6 * MINUTE_MS);
  }

  const edit = (id = `R${int(1, 12)}`) =>
    save((all) => all.filter((one) => one.id !== id).concat(fraction() < 0.75 ? invent(id) : []));
  const acts = [
    run,
    edit,
    edit,
    snoozeNext,
    () => withAppClosed(() => phone.clock.setZone(pick(ZONES))),
    () => pass(int(-180, 180) * MINUTE_MS),
    async function switchOff() {
      if (platform !== 'android') return;
      await withAppClosed(() =>
        phone.notifier.whileOff(() => phone.clock.advance(int(1, 20) * HOUR_MS))
      );
    },
    async function leaveForWeeks() {
      for (let days = fraction() < 0.2 ? int(7, 56) : 0; days > 0; days--) await pass(DAY_MS);
    },
  ];

  while (phone.clock.now() < end) {
    await pick(acts)();
    await pass(int(1, 20 * 60) * MINUTE_MS);
  }
  await run();
  return { ...witness, mostHeld };
}

describe.each(SEEDS)('two years of edits, snoozes, travel and neglect (seed %i)', (seed) => {
  test.each([
    ['android', 'any', ANY],
    ['ios', 'any', ANY],
    ['ios', 'regular', REGULAR],
    ['oldIos', 'any', ANY],
  ])('lose and double nothing on %s, with %s reminders', async (platform, _, kinds) => {
    const { faults, tally, mostHeld } = await simulate(platform, seed, kinds);
    expect(faults).toEqual([]);
    expect(mostHeld).toBeLessThanOrEqual(NOTIFICATION_CAPS[platform]);
    expect(tally.onTime).toBeGreaterThan(500);
    expect(tally.shifted + tally.reported).toBeLessThan(tally.onTime / 5);
    if (platform === 'android') expect(tally.forewarned).toBe(0);
  });
});

describe('400 days with no launch and no Dismiss', () => {
  const everyKind = REPEATS.flatMap((repeat) =>
    STYLES.map((style) => {
      const start = repeat === 'yearly' ? '2027-12-20' : '2027-01-31';
      return aReminder(`${repeat} ${style}`, `${start} 09:00`, { repeat, style, savedAt: '' });
    })
  );

  async function neglect(platform, reminders = everyKind, options = {}) {
    const phone = await scheduledPhone({
      now: '2027-01-08T00:00Z',
      reminders,
      system: { platform },
      ...options,
    });
    const witness = createWitness(phone);
    const fired = [];
    for (let day = 0; day < 400; day++) {
      phone.clock.advance(DAY_MS);
      fired.push(...phone.fired());
      witness.look(reminders);
      if (platform === 'android') await phone.open();
    }
    witness.audit();
    return { ...witness, fired };
  }

  test('Android’s midnight wake-up alone keeps every kind of repeat on time', async () => {
    const { faults, tally, fired } = await neglect('android');
    expect(faults).toEqual([]);
    expect(tally).toEqual({ onTime: fired.length, shifted: 0, reported: 0, forewarned: 0 });
    expect(fired).toContain('2028-02-11T09:00 daily notification');
  });

  test('on an iPhone the birthday fires, and a notice precedes any repeat running out', async () => {
    const { faults, tally, fired } = await neglect('ios');
    expect(faults).toEqual([]);
    expect(tally.forewarned).toBeGreaterThan(0);
    for (const style of STYLES) expect(fired).toContain(`2027-12-20T09:00 yearly ${style}`);
  });

  test('an iPhone keeps daily and weekly reminders on time, long after its notes end', async () => {
    const reminders = REGULAR.repeats.flatMap((repeat) =>
      STYLES.map((style) =>
        aReminder(repeat + style, '2027-01-08 09:00', { repeat, style, savedAt: '' })
      )
    );
    const options = { zone: 'Europe/London', settings: { morningNoteEnabled: true } };
    const { faults, tally } = await neglect('ios', reminders, options);
    expect(faults).toEqual([]);
    expect(tally).toEqual({ onTime: 2 * (400 + 58), shifted: 0, reported: 0, forewarned: 0 });
  });
});
