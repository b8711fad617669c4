import { test } from '../support/agenda';
import { expect } from '../support/app';

test('check 8: a reminder for every Nkwọ lists its next fires 4 days apart', async ({
  app,
  form,
  page,
}) => {
  await app.open('/reminders');
  await app.button('New reminder').click();
  await form.field('Title').fill('Market');
  await app.button(/^Repeat/).click();
  await form.choose('Market day');
  await form.choose('Nkwọ');
  await app.button('Done').click();
  await app.button('Save').click();
  await expect(app.text('Sun 10 Jan · Nkwọ')).toBeVisible();

  await page.reload();
  await app.button(/^Market .*Every Nkwọ/).click();
  await expect(app.part('fire')).toContainText(
    ['Sun 10', 'Thu 14', 'Mon 18', 'Fri 22', 'Tue 26'].map((day) => `${day} Jan 2027 · Nkwọ`)
  );
});

test('check 11: ticking a weekly to-do makes an undone one 7 days later', async ({
  app,
  form,
  page,
}) => {
  await app.open('/reminders');
  await app.tab('To-dos');
  await app.button('New to-do').click();
  await form.field('Title').fill('Put the bins out');
  await form.flip('Set a due date');
  await form.choose('Weekly');
  await app.button('Save').click();
  await expect(app.part('todo')).toContainText('Thu 7 Jan');

  await form.checkbox('Put the bins out').click();
  await expect(app.button('Done (1)')).toBeVisible();
  await page.reload();
  await expect(app.part('todo')).toContainText('Thu 14 Jan');
  await expect(form.checkbox('Put the bins out')).not.toBeChecked();
});
