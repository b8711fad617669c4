import { aTodo } from '@/test-utils/agenda';

import { test, withTodos } from './support/agenda';
import { expect } from './support/app';

const TODOS = '/reminders?view=todos';

test('quick add takes one after another, and keeps text that it refuses', async ({
  app,
  form,
  page,
}) => {
  await app.open(TODOS);
  await form.field('Add a to-do').click();
  await page.keyboard.type('Buy yams\nMend the gate\n');
  await expect(app.part('todo')).toHaveCount(2);
  await app.expectAccessible();

  await form.field('Add a to-do').fill('a'.repeat(121));
  await app.button('Add').click();
  await expect(app.text('Keep the title to 120 characters.')).toBeVisible();
  await page.getByRole('main').getByRole('tab', { name: 'Reminders' }).click();
  await app.tab('To-dos');
  await expect(form.field('Add a to-do')).toHaveValue('a'.repeat(121));
});

test('an overdue repeat is caught up with Skip missed, and unticking undoes it all', async ({
  app,
  form,
}) => {
  const daily = aTodo('Water', '2027-01-04 09:00', { repeat: 'daily' });
  await app.open(TODOS, { ...withTodos([daily]), now: '2027-01-07T11:00Z' });
  await form.checkbox('Water').dblclick();
  await expect(app.part('todo')).toContainText('Tue 5 Jan');
  await app.button(/^Skip missed/).click();
  await expect(app.part('todo')).toHaveText([/Fri 8 Jan/]);

  await app.button('Done (1)').click();
  await app.part('todo').getByRole('checkbox', { checked: true }).click();
  await expect(app.part('todo')).toHaveText([/Mon 4 Jan/]);
});

test('a link opens one list, and new to-dos join it', async ({ app, form }) => {
  const todos = [aTodo('Sweep', null), aTodo('Flour', null, { listId: 'Bakery' })];
  await app.open(`${TODOS}&list=Bakery`, withTodos(todos, ['Home', 'Bakery']));
  await expect(app.part('todo')).toHaveText([/Flour/]);
  await app.button('New to-do').click();
  await form.field('Title').fill('Yeast');
  await app.button('Save').click();
  await expect(form.checkbox('Yeast')).toBeVisible();

  await form.choose('Home');
  await form.checkbox('Sweep').click();
  await app.button('Undo').click();
  await expect(app.part('todo')).toHaveText([/Sweep/]);
});

test('lists are made, renamed, reordered, and deleted with an undo', async ({
  app,
  form,
  page,
}) => {
  await app.open('/todo/lists', withTodos([aTodo('Sweep', null)]));
  await app.button('New list').click();
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await form.field('Name').fill('Shop');
  await app.button('Save').click();
  await app.button(/^Rename Shop/).click();
  await form.field('Name').fill('Bakery');
  await app.button('Save').click();
  await app.button('Move Bakery up').click();
  await app.expectAccessible();

  await app.button('Delete Home').click();
  await app.button('Delete').click();
  await expect(app.part('list')).toHaveCount(1);
  await app.button('Undo').click();
  await expect(app.part('list')).toHaveCount(2);
  await page.reload();
  await expect(app.part('list')).toHaveText([/^Bakery/, /^Home1 to do/]);
});
