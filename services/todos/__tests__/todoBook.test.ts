import { inListOrder, inSections } from '@/core/todos/sections';
import { MAX_LISTS, MAX_TODOS } from '@/core/todos/todo';
import { aList, aTodo, momentOf } from '@/test-utils/agenda';
import { createPhone } from '@/test-utils/phone';

import { todoBook } from '../todoBook';
import { todoListsRecord, todosRecord } from '../todos.records';

/** It is noon in Lagos on 7 January 2027. */
async function bookWith(todos, lists = [aList('Home')]) {
  const phone = createPhone({ now: '2027-01-07T11:00Z' });
  const services = await phone.launch();
  const store = services.vault.open(todosRecord);
  await services.vault.open(todoListsRecord).update(() => lists);
  await store.update(() => todos);
  const open = () => store.get().filter(({ done }) => !done);
  return {
    ...todoBook(services),
    phone,
    services,
    open,
    all: store.get,
    dues: () =>
      open()
        .map(({ dueAt }) => dueAt?.date)
        .sort(),
    names: () => inListOrder(services.vault.open(todoListsRecord).get()).map(({ name }) => name),
  };
}

test.each([
  ['weekly', '2027-01-07', '2027-01-14 2027-01-21'],
  ['monthly', '2027-01-31', '2027-02-28 2027-03-31 2027-04-30'],
  ['yearly', '2028-02-29', '2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
  ['daily', '2027-01-04 09:00', '2027-01-05 2027-01-06'],
  ['weekly', null, '2027-01-14 2027-01-21'],
])('ticking a %s to-do due %s again and again', async (repeat, due, dates) => {
  const book = await bookWith([aTodo('Rent', due, { repeat })]);
  for (const date of dates.split(' ')) {
    book.tick(book.open()[0].id);
    expect(book.dues()).toEqual([date]);
  }
});

test('the original day outlives a restart and a new title, but not a new date', async () => {
  const book = await bookWith([aTodo('Rent', '2027-01-31', { repeat: 'monthly' })]);
  const february = book.tick('Rent').next;
  book.save({ ...february, title: 'Shop rent' });
  await book.services.vault.flush();

  const reopened = todoBook(await book.phone.launch());
  const march = reopened.tick(february.id).next;
  expect(march).toMatchObject({ title: 'Shop rent', dueAt: { date: '2027-03-31' } });
  reopened.save({ ...march, dueAt: momentOf('2027-03-25') });
  expect(reopened.tick(march.id).next.dueAt.date).toBe('2027-04-25');
});

test.each([
  ['2027-01-04 09:00', 'daily', '2027-01-08'],
  ['2027-01-04 15:00', 'daily', '2027-01-07'],
  ['2027-01-04', 'daily', '2027-01-07'],
  ['2026-08-31', 'monthly', '2027-01-31'],
])('skipping what was missed since %s, %s, leaves one item due %s', async (due, repeat, next) => {
  const book = await bookWith([aTodo('Water', due, { repeat })]);
  const successor = book.tick('Water').next;
  const undo = book.skipMissed(successor.id);
  expect(book.dues()).toEqual([next]);
  book.save({ ...book.open()[0], title: 'Renamed' });
  undo();
  expect(book.open()).toMatchObject([{ title: 'Renamed', dueAt: successor.dueAt }]);
});

describe('unticking', () => {
  const weekly = aTodo('Bins', '2027-01-07', { repeat: 'weekly' });

  test('takes back an untouched successor, of which two ticks make one', async () => {
    const book = await bookWith([weekly]);
    expect(book.tick('Bins').next.dueAt.date).toBe('2027-01-14');
    book.tick('Bins');
    book.untick('Bins');
    expect(book.all()).toMatchObject([{ id: 'Bins', done: false, completedAt: null }]);
  });

  test.each([
    ['edited', (book, next) => book.save({ ...next, title: 'Bins and boxes' }), '2027-01-14'],
    ['ticked', (book, next) => book.tick(next.id), '2027-01-21'],
  ])('keeps one that was %s, and ticking again makes no copy', async (_, touch, due) => {
    const book = await bookWith([weekly]);
    touch(book, book.tick('Bins').next);
    book.untick('Bins');
    expect(book.dues()).toEqual(['2027-01-07', due]);
    book.tick('Bins');
    expect(book.dues()).toEqual([due]);
  });
});

test('sections follow the clock: a date without a time lasts all day', () => {
  const dues = [
    null,
    '2027-01-08',
    '2027-01-07',
    '2027-01-07 12:01',
    '2027-01-07 12:00',
    '2027-01-06',
  ];
  const { groups } = inSections(
    dues.map((due) => aTodo(String(due), due)),
    momentOf('2027-01-07 12:00')
  );
  expect(groups.map(({ heading, items }) => [heading, ...items.map(({ title }) => title)])).toEqual(
    [
      ['overdue', '2027-01-06', '2027-01-07 12:00'],
      ['today', '2027-01-07 12:01', '2027-01-07'],
      ['later', '2027-01-08'],
      ['undated', 'null'],
    ]
  );
});

test('a section runs by date, then time, then newest first', () => {
  const todos = [
    aTodo('a', '2027-02-01 07:00'),
    aTodo('b', '2027-02-01 09:00', { createdAt: 2 }),
    aTodo('c', '2027-02-01 09:00', { createdAt: 1 }),
    aTodo('d', '2027-02-01', { createdAt: 3 }),
    aTodo('e', '2027-10-01 06:00'),
    aTodo('f', null, { createdAt: 2 }),
    aTodo('g', null, { createdAt: 1 }),
  ];
  const { groups } = inSections([...todos].reverse(), momentOf('2027-01-07 12:00'));
  expect(groups.flatMap(({ items }) => items)).toEqual(todos);
});

test('lists are added, renamed, moved, and deleted with their to-dos and an undo', async () => {
  const book = await bookWith([aTodo('Sweep', null), aTodo('Flour', null, { listId: 'shop' })]);
  book.saveList('shop', ' Shop ');
  book.moveList(1, 0);
  book.saveList('shop', 'Bakery');
  expect(book.names()).toEqual(['Bakery', 'Home']);

  const undo = book.removeList(aList('Home', 1));
  expect([book.names(), book.all().length]).toEqual([['Bakery'], 1]);
  undo();
  undo();
  expect([book.names(), book.all().length]).toEqual([['Bakery', 'Home'], 2]);
});

test('at the limits, additions are refused and edits are not', async () => {
  const book = await bookWith(
    Array.from({ length: MAX_TODOS }, (_, i) =>
      aTodo(`${i}`, null, { repeat: i ? 'none' : 'daily' })
    ),
    Array.from({ length: MAX_LISTS }, (_, i) => aList(`${i}`, i))
  );
  const before = book.all();
  expect([book.save(aTodo('More', null)), book.tick('0'), book.saveList('more', 'More')]).toEqual([
    false,
    false,
    false,
  ]);
  expect(book.all()).toBe(before);
  expect([book.save(aTodo('2', '2027-02-01')), book.tick('1'), book.saveList('1', 'One')]).toEqual([
    true,
    {},
    true,
  ]);
});

test.each([0, 1])('a tick cut off after %i writes is whole once there is room', async (writes) => {
  const book = await bookWith([aTodo('Water', '2027-01-07', { repeat: 'weekly' })]);
  const { storage, vault } = book.services;
  storage.failAfter(writes);
  book.tick('Water');
  await vault.flush();
  storage.failAfter(Infinity);
  await vault.flush();
  const stored = (await book.phone.launch()).vault.open(todosRecord).get();
  expect(new Set(stored)).toEqual(new Set(book.all()));
  expect(book.dues()).toEqual(['2027-01-14']);
});
