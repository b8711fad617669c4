import fc from 'fast-check';

import { feedbackDraftRecord, feedbackRecord } from '@/services/feedback/feedback.records';
import { feedbackOutbox } from '@/services/feedback/outbox';
import { todoBook } from '@/services/todos/todoBook';
import { todoListsRecord, todosRecord } from '@/services/todos/todos.records';
import { aTodo } from '@/test-utils/agenda';
import { createPhone, memoryStorage } from '@/test-utils/phone';

import { createVault } from '../vault';
import { iphoneStorage } from './iphoneStorage';

const KINDS = [todosRecord, todoListsRecord, feedbackRecord, feedbackDraftRecord];
const LETTER = 'Thank you. '.repeat(100);
const weekly = (count) =>
  Array.from({ length: count }, (_, i) => aTodo(`${i}`, '2027-01-07', { repeat: 'weekly' }));

/** Collections keep no order, and nor do a record's fields. */
const contents = ({ vault }) =>
  KINDS.flatMap((kind) => vault.open(kind).get())
    .map((record) => JSON.stringify(Object.entries(record).sort()))
    .sort()
    .join('\n');

/** An iPhone whose disk fills during `acts` must reopen as it was before or after one of them. */
function survives(prepare, ...acts) {
  // With about 130 to-dos, shards pass between the manifest and files of their own.
  const counts = fc.constantFrom(2, 130, 400);
  const outcomes = fc.array(fc.constantFrom(true, true, true, false), { maxLength: 16 });
  const check = async (count, which, room) => {
    const storage = iphoneStorage();
    const phone = createPhone({ storage });
    const app = await phone.launch();
    const ids = [`${which % count}`, `${(which + 1) % count}`];
    app.online.set(false);
    await app.vault.open(todosRecord).update(() => weekly(count));
    prepare(app, ids);
    let saved = await app.vault.flush();

    const states = [contents(app)];
    storage.fillUp(room);
    for (const act of acts) {
      act(app, ids);
      saved = await app.vault.flush();
      states.push(contents(app));
    }
    storage.restart();
    expect(saved ? states.slice(-1) : states).toContain(contents(await phone.launch()));
  };
  return fc.assert(fc.asyncProperty(counts, fc.nat(), outcomes, check), { numRuns: 60 });
}

describe('an iPhone that fills up stores all or none of', () => {
  const nothing = () => {};
  const tick = (app, [id]) => todoBook(app).tick(id);
  const tickAnother = (app, [, id]) => todoBook(app).tick(id);
  const untick = (app, [id]) => todoBook(app).untick(id);

  test('a tick and the to-do that it makes', () => survives(nothing, tick));

  test('an untick and the removal of that to-do', () => survives(tick, untick));

  test('each of several ticks', () => survives(nothing, tick, tickAnother, untick));

  test('the first to-do and its list', () =>
    survives(nothing, (app) => todoBook(app).save(aTodo('Flour', null))));

  test('a message’s move from its draft to the outbox', () =>
    survives(
      ({ vault }) => vault.open(feedbackDraftRecord).update(() => LETTER),
      (app) => {
        feedbackOutbox(app).submit(LETTER);
        void app.vault.open(feedbackDraftRecord).update(() => '');
      }
    ));

  test('a deletion that leaves its row short enough for the manifest', () =>
    survives(nothing, (app, [id]) => todoBook(app).remove([{ id }])));
});

describe('a restore on an iPhone that fills up', () => {
  const titlesIn = (vault) => [
    ...new Set(
      vault
        .open(todosRecord)
        .get()
        .map(({ title }) => title)
    ),
  ];
  const titled = (title) => weekly(400).map((todo) => ({ ...todo, title }));
  const [old, restored] = ['Old', 'Restored'].map(titled);

  /** Gives the titles that it reopens with, for each number of writes after which it fills. */
  async function titlesAfter(laterRoom, meanwhile) {
    const results = new Set();
    for (let writes = 64; writes < 80; writes++) {
      const storage = iphoneStorage();
      const [vault, reopened] = [createVault(storage), createVault(storage)];
      await vault.load();
      await vault.open(todosRecord).update(() => old);
      storage.fillUp([...Array(writes).fill(true), false, ...laterRoom]);
      const { multiSet } = storage;
      jest.spyOn(storage, 'multiSet').mockImplementationOnce((pairs) => {
        meanwhile?.(vault.open(todosRecord));
        return multiSet(pairs);
      });
      await vault.commit([
        { kind: todosRecord, change: () => restored },
        { kind: feedbackDraftRecord, change: () => 'Hello' },
      ]);
      storage.restart();
      await reopened.load();
      results.add(titlesIn(reopened).join());
    }
    return [...results];
  }

  test('is whole when its last write fails, and taking it back fails too', async () => {
    expect(await titlesAfter([true, true, true, true])).toEqual(['Old', 'Restored']);
  });

  test('is not partly taken back with an edit that was made during it', async () => {
    const edit = (store) =>
      store.update((all) => all.map((todo, i) => (i < 2 ? { ...todo, title: 'Edited' } : todo)));
    expect(await titlesAfter([], edit)).toEqual(['Old', 'Restored']);
  });
});

/** Android's database has a limit of its own, which only the app can bring it under. */
function limitToPresentSize(storage) {
  const sizeOf = (texts) => [...texts.values()].join('').length;
  const [limit, { multiSet }] = [sizeOf(storage.texts), storage];
  storage.multiSet = async (pairs) => {
    if (sizeOf(new Map([...storage.texts, ...pairs])) > limit) throw new Error('database is full');
    await multiSet(pairs);
  };
}

test('deleting makes room where there is none for a journal, and a tick then follows', async () => {
  const phone = createPhone();
  const app = await phone.launch();
  const todos = weekly(400);
  await app.vault.open(todosRecord).update(() => todos);
  limitToPresentSize(phone.storage);

  todoBook(app).tick('0');
  expect(await app.vault.flush()).toBe(false);
  todoBook(app).remove(todos.slice(300));
  expect(await app.vault.flush()).toBe(true);
  expect(contents(await phone.launch())).toBe(contents(app));
});

test('where a batch is a transaction, undoing a deletion needs only the room that it made', async () => {
  const storage = memoryStorage();
  const vault = createVault(storage, { batchesAreAtomic: true });
  await vault.load();
  const [{ update }, todos] = [vault.open(todosRecord), weekly(400)];
  await update(() => todos);
  limitToPresentSize(storage);
  expect([await update(() => todos.slice(40)), await update(() => todos)]).toEqual([true, true]);
});
