import { remindersRecord } from '@/services/reminders/reminders.records';
import { todosRecord } from '@/services/todos/todos.records';
import { createPhone } from '@/test-utils/phone';

import { replan, schedulerOf } from '../scheduler';

export const minuteOf = (instant) => new Date(instant).toISOString().slice(0, 16);

/**
 * A phone in UTC on 2027-01-07 at 08:00, with no morning note. The app is closed except during
 * `open`, `restart`, `change` and `answer`.
 */
export async function scheduledPhone({
  reminders = [],
  todos = [],
  settings = {},
  system = {},
  ...rest
} = {}) {
  const device = createPhone({
    zone: 'UTC',
    settings: { morningNoteEnabled: false, ...settings },
    ...rest,
  });
  const lines = (fires, field) => fires.map((fire) => `${minuteOf(fire[field])} ${fire.title}`);
  const phone = {
    async launch() {
      const services = await device.launch();
      Object.assign(phone, services, { scheduler: schedulerOf(services) });
    },
    open: () => replan(phone),
    restart: () => phone.launch().then(phone.open),
    change: (record, change) => phone.vault.open(record).update(change).then(phone.open),
    edit: (id, fields) =>
      phone.change(remindersRecord, (all) =>
        all.map((one) => (one.id === id ? { ...one, ...fields } : one))
      ),
    answer: (kind) => phone.scheduler.answer(phone.status().ringing[0], kind),
    /** Moves the clock to a time in UTC. */
    waitUntil: (time) => phone.clock.set(`${time}Z`),
    status: () => phone.scheduler.status.get(),
    held: () => [...phone.notifier.phone.get().held].sort((a, b) => a.at - b.at),
    coming: () => lines(phone.held(), 'at'),
    fired: () => lines(phone.notifier.phone.get().shown, 'shownAt'),
  };
  await phone.launch();
  phone.notifier.setUp(system);
  await phone.vault.open(todosRecord).update(() => todos);
  await phone.change(remindersRecord, () => reminders);
  return phone;
}
