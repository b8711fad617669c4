import * as v from 'valibot';

import { MAX_REMINDERS } from '@/core/reminders/reminder';
import { entitlementKeeper } from '@/services/billing/entitlement';
import { pickText } from '@/services/files/pickText';
import { holidayLoader } from '@/services/holidays/loader';
import { remindersRecord } from '@/services/reminders/reminders.records';
import { schedulerOf } from '@/services/schedule/scheduler';
import { settingsRecord } from '@/services/settings/settings.records';
import { defineCollection } from '@/services/storage/records';
import { todoListsRecord, todosRecord } from '@/services/todos/todos.records';
import { aList, aReminder, aTodo } from '@/test-utils/agenda';
import { createPhone } from '@/test-utils/phone';
import { everyRecordKind } from '@/test-utils/recordKinds';

import { backupText } from '../backUp';
import { eraseEverything } from '../erase';
import { PARTS } from '../parts';
import { isNewPhone, openBackup, previewRestore, restore } from '../restore';
import sample from './format-1.json';

const SAMPLE = JSON.stringify(sample);

const LEFT_OUT = {
  entitlement: 'Only the store grants it',
  schedule: 'It describes one phone',
  'cache/holidays': 'It is fetched again',
};

async function restoredPhone(options) {
  const phone = createPhone(options);
  const app = await phone.launch();
  await restore(app, openBackup(SAMPLE), true);
  return { phone, app };
}

/** Collections keep no order. */
const contents = async (app) =>
  JSON.parse(await backupText(app, '2027-01-07'), (_, value) =>
    Array.isArray(value) && value[0]?.id ? value.sort((a, b) => (a.id < b.id ? -1 : 1)) : value
  );

async function firesOn(app) {
  await schedulerOf(app).reconcile();
  return (await app.notifier.report()).pending.map(({ id, at }) => `${id} ${at}`).sort();
}

const rowFor = (app, label, withSettings = false) =>
  previewRestore(app, openBackup(SAMPLE), withSettings).find((row) => row.label === label);

test('every kind of record is backed up, or listed here as left out', () => {
  const names = everyRecordKind().map(({ name }) => name);
  const accounted = [...PARTS.map(({ kind }) => kind.name), ...Object.keys(LEFT_OUT)];
  expect(names.sort()).toEqual(accounted.sort());
});

test('format 1 comes back whole on a new phone, settings included', async () => {
  expect(isNewPhone((await createPhone().launch()).vault)).toBe(true);
  const { phone, app } = await restoredPhone();
  expect(isNewPhone(app.vault)).toBe(false);
  expect(await contents(await phone.launch())).toEqual(sample);
});

test('back up, erase, restore: equal records and the same fires', async () => {
  const { phone, app } = await restoredPhone();
  app.store.grant();
  await entitlementKeeper(app).check();
  await holidayLoader(app).ensure('NG', 2027);
  const fires = await firesOn(app);
  expect(fires.join()).toMatch(/reminder\/r1.*reminder\/r2.*timer.*todo\/t1/);
  const text = await backupText(app, '2027-01-07');
  expect(text).not.toMatch(/supporter|fetchedAt|snoozes/);

  await eraseEverything(app);
  expect((await app.notifier.report()).pending).toEqual([]);
  expect([...phone.storage.texts]).toEqual([]);
  expect(app.pictures.uriOf('logo-1.png')).toBeNull();
  expect(app.vault.open(settingsRecord).get().countries).toEqual([]);

  await restore(app, openBackup(text), true);
  expect(await firesOn(app)).toEqual(fires);
  expect(await contents(await phone.launch())).toEqual(sample);
});

test('erasing takes delivered reminders off the screen', async () => {
  const { app } = await restoredPhone();
  await firesOn(app);
  app.clock.set('2028-01-07T08:00Z');
  expect(app.notifier.phone.get().shown).not.toEqual([]);
  await eraseEverything(app);
  expect(app.notifier.phone.get().shown).toEqual([]);
});

test('a restore months later reports nothing as missed', async () => {
  const { app } = await restoredPhone({ now: '2027-06-01T08:00Z' });
  await firesOn(app);
  await firesOn(app);
  expect(schedulerOf(app).status.get()).toMatchObject({ missed: [], ringing: [] });
});

test('deleted to-dos return, and those still here are neither doubled nor changed', async () => {
  const { app } = await restoredPhone();
  const todos = app.vault.open(todosRecord);
  await todos.update((all) => all.map((todo) => ({ ...todo, title: 'Edited' })));
  expect(rowFor(app, 'todos')).toMatchObject({ added: 0, present: 3 });
  await restore(app, openBackup(SAMPLE), false);
  expect(todos.get().map(({ title }) => title)).toEqual(['Edited', 'Edited', 'Edited']);

  await todos.update(() => []);
  await restore(app, openBackup(SAMPLE), false);
  expect(todos.get()).toEqual(sample.records.todos.data);
});

test('a phone in use keeps its settings, and a list of the same name is joined', async () => {
  const app = await createPhone().launch();
  await app.vault.open(todoListsRecord).update(() => [aList('Home'), aList('Shop', 1)]);
  await restore(app, openBackup(SAMPLE), false);
  const { records } = await contents(app);
  expect(records.todos.data.map(({ listId }) => listId)).toEqual(['Shop', 'Shop', 'Shop']);
  expect(records.settings.data).toMatchObject({
    theme: 'system',
    countries: [{ code: 'NG' }, { code: 'GB' }],
  });
});

test('limits hold, and the preview says what finds no room', async () => {
  const codes = 'NG GH KE ZA US CA FR DE IT ES'.split(' ');
  const countries = codes.map((code) => ({ code, region: null }));
  const app = await createPhone({ settings: { countries } }).launch();
  const reminders = app.vault.open(remindersRecord);
  await reminders.update(() =>
    Array.from({ length: MAX_REMINDERS - 1 }, (_, i) => aReminder(`${i}`, '2027-03-03 09:00'))
  );
  expect(rowFor(app, 'reminders')).toMatchObject({ added: 1, noRoom: 1 });
  expect(rowFor(app, 'countries')).toMatchObject({ added: 0, present: 1, noRoom: 1 });
  expect(rowFor(app, 'countries', true)).toMatchObject({ added: 1, present: 1, noRoom: 1 });
  await restore(app, openBackup(SAMPLE), false);
  expect(reminders.get()).toHaveLength(MAX_REMINDERS);
  expect(app.vault.open(settingsRecord).get().countries).toEqual(countries);
});

describe('all or nothing', () => {
  async function phoneInUse() {
    const phone = createPhone();
    const app = await phone.launch();
    await app.vault
      .open(todosRecord)
      .update(() => Array.from({ length: 60 }, (_, i) => aTodo(`${i}`, null)));
    return { phone, app, before: await contents(app) };
  }

  test('when the app is killed after any write or removal', async () => {
    const { phone, app, before } = await phoneInUse();
    const { texts } = phone.storage;
    const moments = [];
    for (const method of ['set', 'delete']) {
      texts[method] = (...entry) => {
        Map.prototype[method].apply(texts, entry);
        moments.push([...texts]);
      };
    }
    await restore(app, openBackup(SAMPLE), true);
    const after = await contents(app);
    delete texts.set;
    delete texts.delete;

    expect(moments.length).toBeGreaterThan(PARTS.length);
    for (const moment of moments) {
      texts.clear();
      for (const entry of moment) texts.set(...entry);
      expect([before, after]).toContainEqual(await contents(await phone.launch()));
      expect([...texts.keys()].join()).not.toContain('journal');
      expect([before, after]).toContainEqual(await contents(await phone.launch()));
    }
  });

  test.each(['restarts', 'carries on'])('when any write fails and the user %s', async (then) => {
    let writes = 0;
    for (; ; writes++) {
      const { phone, app, before } = await phoneInUse();
      app.storage.failAfter(writes);
      const error = await restore(app, openBackup(SAMPLE), true).catch((refusal) => refusal);
      if (!error) break;
      expect(error.message).toContain('nothing was changed');
      expect(await contents(app)).toEqual(before);
      if (then === 'carries on') {
        app.storage.failAfter(Infinity);
        await app.vault.open(settingsRecord).update((old) => ({ ...old, theme: 'light' }));
        before.records.settings.data.theme = 'light';
      }
      expect(await contents(await phone.launch())).toEqual(before);
    }
    expect(writes).toBeGreaterThan(PARTS.length);
  });

  test('when a picture cannot be written', async () => {
    const { app, before } = await phoneInUse();
    app.pictures.writeBase64 = () => Promise.reject(new Error('No space left on device'));
    await expect(restore(app, openBackup(SAMPLE), true)).rejects.toThrow('nothing was changed');
    expect(await contents(app)).toEqual(before);
  });

  test('and an edit made meanwhile is kept', async () => {
    const { phone, app } = await phoneInUse();
    const { multiSet } = phone.storage;
    phone.storage.multiSet = (entries) => {
      phone.storage.multiSet = multiSet;
      void app.vault.open(todosRecord).update(() => [aTodo('Meanwhile', null)]);
      return multiSet(entries);
    };
    await restore(app, openBackup(SAMPLE), true);
    const { records } = await contents(await phone.launch());
    expect(records.todos.data.map(({ id }) => id)).toEqual(['Meanwhile', 't1', 't2', 't3']);
  });
});

test('an old backup goes through the same migrations as old storage', () => {
  const later = defineCollection({
    key: 'todo-lists',
    schema: v.object({ id: v.string(), label: v.string() }),
    migrations: [({ id, name }) => ({ id, label: name })],
  });
  expect(later.unpack(sample.records['todo-lists']).value).toEqual([{ id: 'l1', label: 'Shop' }]);
});

test('unreadable records travel, but an unreadable entitlement does not', async () => {
  const phone = createPhone();
  phone.storage.texts.set('emume/reminders/3', '{"cut').set('emume/entitlement', '{"supp');
  const app = await phone.launch();
  await entitlementKeeper(app).check();
  expect((await contents(app)).setAside).toEqual([{ key: 'reminders/3', text: '{"cut' }]);
});

test('a damaged record costs only itself, and is counted', () => {
  const backup = openBackup(`\ufeff${SAMPLE.replace('1990-01-15', '1990-13-15')}\r\n`);
  expect([backup.unreadable, backup.values.get(remindersRecord).length]).toEqual([1, 1]);
});

test.each([
  ['damaged or incomplete', SAMPLE.slice(0, -20)],
  ['damaged or incomplete', SAMPLE.replace('iVBOR', '!!!!!')],
  ['damaged or incomplete', SAMPLE.replaceAll('logo-1', '../logo')],
  ['not an Emume backup', '{"reminders":[]}'],
  ['not an Emume backup', 'BEGIN:VCALENDAR'],
  ['newer Emume', SAMPLE.replace('"format":1', '"format":2')],
  ['newer Emume', SAMPLE.replace('"version":1', '"version":99')],
  ['newer Emume', SAMPLE.replace('"audience"', '"entitlement"')],
  ['other than UTF-8', SAMPLE.replace('é', '\ufffd')],
])('a file is refused as "%s"', (cause, text) => {
  expect(() => openBackup(text)).toThrow(cause);
});

test('an oversized file is refused unread', async () => {
  const { files } = await createPhone().launch();
  const text = jest.fn();
  files.offered.push({ size: 26e6, text });
  await expect(pickText(files)).rejects.toThrow('over 25 MB');
  expect(text).not.toHaveBeenCalled();
});
