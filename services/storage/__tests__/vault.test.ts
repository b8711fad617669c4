import * as v from 'valibot';

import { memoryStorage } from '@/test-utils/phone';

import { defineCollection, defineValue } from '../records';
import { createVault } from '../vault';

const counter = defineValue({ key: 'counter', schema: v.number(), initial: 0 });
const notes = defineCollection({
  key: 'notes',
  schema: v.object({ id: v.string(), text: v.string() }),
});
const copiesIn = (storage) =>
  [...storage.texts].filter(([key]) => key.startsWith('emume/aside/')).map(([, text]) => text);

async function opened(storage) {
  const vault = createVault(storage);
  await vault.load();
  return vault;
}

test('the last write wins, however slow the earlier ones are', async () => {
  const storage = memoryStorage();
  const delays = [30, 10, 0];
  const slow = {
    ...storage,
    multiSet: (pairs) =>
      new Promise((done) => setTimeout(done, delays.shift())).then(() => storage.multiSet(pairs)),
  };
  const store = (await opened(slow)).open(counter);
  const writes = [];
  for (let i = 0; i < 3; i++) {
    writes.push(store.update((n) => n + 1));
    await new Promise((done) => setTimeout(done, 1));
  }
  await Promise.all(writes);
  expect((await opened(storage)).open(counter).get()).toBe(3);
});

test.each([
  ['broken JSON', '{"version":1,"da'],
  ['the wrong shape', '{"version":1,"data":"seven"}'],
  ['a newer version', '{"version":2,"data":7}'],
])('%s is set aside, and survives the next write', async (_, text) => {
  const storage = memoryStorage({ 'emume/counter': text });
  const vault = await opened(storage);
  expect(vault.open(counter).get()).toBe(0);
  await vault.open(counter).update(() => 1);
  expect(copiesIn(storage)).toEqual([text]);
  expect(vault.foundDamage.get()).toBe(true);
});

test('an unreadable record stays put while its copy cannot be saved', async () => {
  const storage = memoryStorage({ 'emume/counter': 'rubbish' });
  const refusing = {
    ...storage,
    multiSet: async (pairs) =>
      pairs[0][0].includes('aside') ? Promise.reject(new Error('full')) : storage.multiSet(pairs),
  };
  expect(await (await opened(refusing)).open(counter).update(() => 1)).toBe(false);
  expect(storage.texts.get('emume/counter')).toBe('rubbish');
});

test('one damaged item costs only itself', async () => {
  const storage = memoryStorage();
  const items = Array.from({ length: 200 }, (_, i) => ({ id: `n${i}`, text: `note ${i}` }));
  await (await opened(storage)).open(notes).update(() => items);
  for (const [key, text] of storage.texts) storage.texts.set(key, text.replace('"note 7"', '7'));

  const vault = await opened(storage);
  expect(vault.open(notes).get()).toHaveLength(199);
  await vault.flush();
  expect(copiesIn(storage)).toEqual([expect.stringContaining('"id":"n7"')]);
});

test('editing one item of many writes one key', async () => {
  const storage = memoryStorage();
  const store = (await opened(storage)).open(notes);
  await store.update(() => Array.from({ length: 200 }, (_, i) => ({ id: `n${i}`, text: '' })));
  const multiSet = jest.spyOn(storage, 'multiSet');
  await store.update(([first, ...rest]) => [{ ...first, text: 'edited' }, ...rest]);
  expect(multiSet.mock.calls.flat(2)).toHaveLength(1);
});

test('old records pass through every later migration', async () => {
  const kind = defineValue({
    key: 'name',
    schema: v.array(v.string()),
    initial: [],
    migrations: [(old) => old.name, (old) => old.split(' ')],
  });
  const vault = await opened(
    memoryStorage({ 'emume/name': '{"version":1,"data":{"name":"Eke Ukwu"}}' })
  );
  expect(vault.open(kind).get()).toEqual(['Eke', 'Ukwu']);
});

test('a value that could not be read back is refused, and changes nothing', async () => {
  const store = (await opened(memoryStorage())).open(notes);
  expect(() => store.update(() => [{ id: 'a' }])).toThrow();
  expect(store.get()).toEqual([]);
});

test('caches give way when storage is full', async () => {
  const storage = memoryStorage({ 'emume/cache/holidays': '[]' });
  const tight = {
    ...storage,
    multiSet: async (pairs) =>
      storage.texts.size > 0 ? Promise.reject(new Error('full')) : storage.multiSet(pairs),
  };
  expect(await (await opened(tight)).open(counter).update(() => 5)).toBe(true);
  expect([...storage.texts.keys()]).toEqual(['emume/counter']);
});

test('storage that cannot be read is never taken for empty', async () => {
  const storage = memoryStorage({ 'emume/counter': '{"version":1,"data":7}' });
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('locked'));
  const vault = createVault(storage);
  await expect(vault.load()).rejects.toThrow('locked');
  expect(() => vault.open(counter)).toThrow();
  await vault.load();
  expect(vault.open(counter).get()).toBe(7);
});
