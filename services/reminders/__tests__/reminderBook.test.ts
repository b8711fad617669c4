import { MAX_REMINDERS } from '@/core/reminders/reminder';
import { MAX_TODOS } from '@/core/todos/todo';
import { sampleReminders, sampleTodos } from '@/dev/bench/reminders/samples';
import { todosRecord } from '@/services/todos/todos.records';
import { aReminder } from '@/test-utils/agenda';
import { createPhone } from '@/test-utils/phone';

import { reminderBook } from '../reminderBook';
import { remindersRecord } from '../reminders.records';

const MB = 1024 * 1024;

test('only a change of timing, or an undone delete, moves the instant that fires count from', async () => {
  const services = await createPhone().launch();
  const book = reminderBook(services);
  const stored = services.vault.open(remindersRecord).get;
  const began = services.clock.now();

  book.save(aReminder('Choir', '2027-01-07 17:00'), { retimed: true });
  services.clock.advance(1000);
  book.save({ ...stored()[0], title: 'Choir practice' }, { retimed: false });
  expect(stored()).toMatchObject([{ title: 'Choir practice', timingEditedAt: began }]);

  const undo = book.remove(stored());
  expect(stored()).toEqual([]);
  undo();
  expect(stored()).toMatchObject([{ title: 'Choir practice', timingEditedAt: began + 1000 }]);
});

test('as many as are allowed fit Android’s storage and open again whole, and one more is refused', async () => {
  const phone = createPhone();
  const { vault } = await phone.launch();
  await vault.open(remindersRecord).update(() => sampleReminders(1, MAX_REMINDERS));
  await vault.open(todosRecord).update(() => sampleTodos(1, MAX_TODOS));

  // Android allows 6 MB in all and about 2 MB under a key.
  const sizes = [...phone.storage.texts.values()].map((text) => Buffer.byteLength(text));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4 * MB);
  expect(Math.max(...sizes)).toBeLessThan(MB / 4);

  const services = await phone.launch();
  expect(services.vault.open(todosRecord).get()).toHaveLength(MAX_TODOS);
  const [first] = services.vault.open(remindersRecord).get();
  expect(reminderBook(services).save({ ...first, id: 'more' }, { retimed: true })).toBe(false);
  expect(reminderBook(services).save(first, { retimed: true })).toBe(true);
});
