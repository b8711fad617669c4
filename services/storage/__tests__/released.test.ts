import { backupText } from '@/services/backup/backUp';
import backup from '@/services/backup/__tests__/format-1.json';
import { openBackup } from '@/services/backup/restore';
import { schedulerOf } from '@/services/schedule/scheduler';
import { settingsRecord } from '@/services/settings/settings.records';
import { todoBook } from '@/services/todos/todoBook';
import { todosRecord } from '@/services/todos/todos.records';
import { createPhone, memoryStorage } from '@/test-utils/phone';
import { everyRecordKind } from '@/test-utils/recordKinds';

// What the first release wrote, key for key. Never edit it: a later version gets a file of its own.
import stored from './version-1.json';

const upgradedPhone = (texts = stored) =>
  createPhone({ storage: memoryStorage(texts), settings: null, now: '2027-01-10T05:01Z' });
const inAnyOrder = (value) => (value?.[0]?.id ? new Set(value) : value);

const rowsOf = ({ keys }) => keys.flatMap((key) => stored[`emume/${key}`] ?? []);
const releasedKinds = everyRecordKind().filter((kind) => rowsOf(kind).length > 0);

test.each(releasedKinds)('version 1 of $name opens unchanged', async (kind) => {
  const phone = upgradedPhone();
  const { vault } = await phone.launch();
  const values = rowsOf(kind).map((text) => JSON.parse(text).data);
  expect(inAnyOrder(vault.open(kind).get())).toEqual(
    inAnyOrder(kind.keys.length > 1 ? values.flat() : values[0])
  );
  await vault.flush();
  expect(Object.fromEntries(phone.storage.texts)).toEqual(stored);
});

test('every key of version 1 is still read', async () => {
  const { vault } = await upgradedPhone().launch();
  const known = everyRecordKind().flatMap(({ keys }) => keys.map((key) => `emume/${key}`));
  const others = Object.keys(stored).filter((key) => !known.includes(key));
  expect(vault.asideCopies().map(({ text }) => text)).toEqual(others.map((key) => stored[key]));
});

test('it holds what the backup file of the same release holds', async () => {
  const { values } = openBackup(await backupText(await upgradedPhone().launch(), '2027-01-10'));
  const released = openBackup(JSON.stringify(backup));
  expect(released.unreadable).toBe(0);
  expect([...values.values()].map(inAnyOrder)).toEqual(
    [...released.values.values()].map(inAnyOrder)
  );
});

test('an edit replaces an item under the key where version 1 put it', async () => {
  const phone = upgradedPhone();
  const app = await phone.launch();
  todoBook(app).untick('t2');
  await app.vault.flush();
  const todos = (await phone.launch()).vault.open(todosRecord).get();
  expect(todos.map(({ id, done }) => `${id} ${done}`).sort()).toEqual(['t2 false', 't3 false']);
});

test('a snooze that version 1 noted still rings', async () => {
  const app = await upgradedPhone().launch();
  await schedulerOf(app).reconcile();
  app.clock.set('2027-01-10T05:10Z');
  expect(app.notifier.phone.get().ringing).toMatchObject([{ title: 'Nkwọ market' }]);
});

test('a change that version 1 left half made is taken back', async () => {
  const phone = upgradedPhone({
    ...stored,
    'emume/journal/keys': 'settings\ntodos/0',
    'emume/journal/old/settings': stored['emume/settings'],
    'emume/settings': stored['emume/settings'].replace('dark', 'light'),
    'emume/todos/0': stored['emume/todos/16'].replace('t3', 't9'),
  });
  expect((await phone.launch()).vault.open(settingsRecord).get().theme).toBe('dark');
  expect(Object.fromEntries(phone.storage.texts)).toEqual(stored);
});
