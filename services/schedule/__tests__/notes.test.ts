import { Links } from '@/constants/Links';
import { settingsRecord } from '@/services/settings/settings.records';
import { todosRecord } from '@/services/todos/todos.records';
import { aReminder, aTodo } from '@/test-utils/agenda';

import { scheduledPhone } from './scheduledPhone';

const set = (phone, fields) => phone.change(settingsRecord, (old) => ({ ...old, ...fields }));

test('each morning note names its own day, at the chosen time', async () => {
  const settings = { morningNoteEnabled: true, morningNoteTime: '06:30' };
  const phone = await scheduledPhone({ now: '2027-09-30T12:00Z', settings });
  const [first, second] = phone.held();
  expect(phone.coming()[0]).toBe('2027-10-01T06:30 Friday 1 October · Nkwọ');
  expect(first.details.body.split(' · ')).toContain('Independence Day');
  expect(second.details.body).toMatch(/International Day of Non-Violence/i);
  expect(phone.held().filter(({ details }) => details.isNote)).toHaveLength(30);

  await set(phone, { showMarketDays: false });
  expect(phone.coming()[0]).toBe('2027-10-01T06:30 Friday 1 October');
  await set(phone, { morningNoteEnabled: false });
  expect(phone.coming()).toEqual([]);
});

test('no note is set before first run is over', async () => {
  const phone = await scheduledPhone({ settings: { morningNoteEnabled: true, countries: [] } });
  expect(phone.coming()).toEqual([]);
});

test('only an open to-do with a time fires', async () => {
  const todos = [
    aTodo('Timed', '2027-01-08 18:00'),
    aTodo('Dated', '2027-01-08'),
    aTodo('Bare', null),
  ];
  const phone = await scheduledPhone({ todos });
  expect(phone.coming()).toEqual(['2027-01-08T18:00 Timed']);
  await phone.change(todosRecord, (all) => all.map((todo) => ({ ...todo, done: true })));
  expect(phone.coming()).toEqual([]);
});

test.each([
  ['morning-note@0@2027-01-08T07:00', Links.day('2027-01-08')],
  ['post-ideas@0@2027-01-08T08:00', '/post-ideas'],
  ['reminder/ada@example.com@0@2027-01-08T09:00', Links.reminder('ada@example.com')],
  [
    'todo/Rent@0@2027-01-08T10:00',
    { pathname: '/reminders', params: { view: 'todos', list: 'Home' } },
  ],
  ['reminder/deleted@0@2027-01-08T09:00', '/reminders'],
  ['https://example.com', '/reminders'],
])('from cold, a tap on %s opens its screen once', async (id, link) => {
  const phone = await scheduledPhone({
    reminders: [aReminder('Ada', '2027-01-08 09:00', { id: 'ada@example.com' })],
    todos: [aTodo('Rent', '2027-01-08 10:00')],
    settings: { morningNoteEnabled: true, postIdeasEnabled: true },
  });
  phone.waitUntil('2027-01-08T12:00');
  phone.notifier.press(id, 'opened');
  await phone.restart();
  expect(phone.scheduler.opening.get()).toEqual(link);
  await phone.restart();
  expect(phone.scheduler.opening.get()).toBeNull();
});
