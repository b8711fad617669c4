import { sampleReminders } from '@/dev/bench/reminders/samples';
import { aReminder } from '@/test-utils/agenda';

import { test, withReminders } from './support/agenda';
import { expect } from './support/app';

test('a birthday needs only a name and a date of birth, and takes notices', async ({
  app,
  form,
}) => {
  await app.open('/reminders');
  await app.expectAccessible();
  await app.button('Add your first reminder').click();
  await form.field('Title').fill('Ada');
  await form.choose('Birthday');
  await form.field('Date').fill('1990-07-15');
  await app.button(/^Advance notice/).click();
  await form.checkbox('1 day').click();
  await form.checkbox('7 days').click();
  await app.button('Done').click();
  await expect(app.part('fire')).toContainText([
    '8 Jul 2027',
    '14 Jul 2027',
    '15 Jul 2027',
    '8 Jul 2028',
    '14 Jul 2028',
  ]);
  await app.expectAccessible();
  await app.button('Save').dblclick({ position: { x: 250, y: 5 } });

  await expect(app.text('Thu 15 Jul · Orie')).toBeVisible();
  await expect(app.part('reminder')).toHaveText([
    /Ada.*Every year.*Turns 37.*7 days and 1 day before/,
  ]);
  await app.part('reminder').click();
  await form.field('Year of birth').clear();
  await app.button('Save').click();
  await expect(app.part('reminder')).not.toContainText('Turns');
});

test('fortnightly and first-Sunday meetings are set, and printed if asked for', async ({
  app,
  form,
  page,
}) => {
  await app.open('/reminders', withReminders(aReminder('Doctor', '2027-01-12 10:00')));
  async function addMeeting(title, choices, dates) {
    await app.button('New reminder').click();
    await form.field('Title').fill(title);
    await form.choose('Meeting');
    await app.button(/^Repeat/).click();
    for (const choice of choices) await form.choose(choice);
    await app.expectAccessible();
    await app.button('Done').click();
    await expect(app.part('fire')).toContainText(dates);
    await app.button('Save').click();
  }
  await addMeeting('Choir', ['Weekly', '2 weeks'], ['7 Jan', '21 Jan', '4 Feb']);
  await addMeeting(
    'Council',
    ['Monthly', 'A day of the week', 'Sunday'],
    ['7 Feb', '7 Mar', '4 Apr']
  );
  await expect(app.text(/Every 2 weeks on Thursday/)).toBeVisible();
  await expect(app.text(/1st Sunday of each month/)).toBeVisible();

  await page.goto('/print');
  await app.button('Print').click();
  await form.flip('Your meetings');
  await app.button('Print').click();
  const pages = await page.evaluate(() => emume.printer.pages);
  expect(pages.map((html) => html.match(/10:00 \w+/g))).toEqual([
    null,
    ['10:00 Choir', '10:00 Choir'],
  ]);
});

test('a refused save shows the problem in view and keeps the form', async ({ app, form, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/reminder/new');
  async function expectRefusal(message) {
    await app.text('Next rings').scrollIntoViewIfNeeded();
    await app.button('Save').click();
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeInViewport({ ratio: 1 });
  }
  await expectRefusal('Enter a title.');
  await form.field('Title').fill('a'.repeat(81));
  await expectRefusal('Keep the title to 80 characters.');
  await form.field('Title').fill('Dentist');
  await form.field('Time').fill('08:00');
  await expectRefusal('That time has passed');
  await expect(form.field('Title')).toHaveValue('Dentist');
});

test('an observance that has passed is taken at its next date, and can be changed', async ({
  app,
  form,
  page,
}) => {
  await app.open('/reminder/new?date=2026-04-05&observanceId=easter-sunday');
  await expect(form.field('Title')).toHaveValue('Easter Sunday');
  await expect(app.part('fire')).toContainText(['28 Mar 2027', '16 Apr 2028']);

  await app.button(/^Linked observance/).click();
  await page.getByRole('searchbox').fill('mothers day');
  await app
    .button(/^Mother.s Day .*9 May 2027/)
    .first()
    .click();
  await expect(form.field('Title')).toHaveValue(/^Mother.s Day$/);
  await expect(app.part('fire')).toContainText(['9 May 2027', '14 May 2028']);
});

test('a reminder is skipped once, left with a question, and deleted with an undo', async ({
  app,
  form,
}) => {
  await app.open(
    '/reminders',
    withReminders(aReminder('Choir', '2027-01-07 18:00', { repeat: 'weekly' }))
  );
  await app.part('reminder').click();
  await app.button('Skip 7 January 2027').click();
  await app.button('Save').click();
  await expect(app.text('Thu 14 Jan · Nkwọ')).toBeVisible();

  await app.part('reminder').click();
  await form.field('Title').fill('Band');
  await app.button('Close').click();
  await app.button('Discard').click();
  await expect(app.part('reminder')).toContainText('Choir');

  await app.part('reminder').click();
  await app.button('Delete').click();
  await expect(app.text('No reminders yet')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text('Thu 14 Jan · Nkwọ')).toBeVisible();
});

test('a one-off moves to Done as its time passes, and a link to a deleted one says so', async ({
  app,
  page,
}) => {
  await app.open('/reminders', withReminders(aReminder('Dentist', '2027-01-07 10:00')));
  await expect(app.part('reminder')).toBeVisible();
  await page.evaluate(() => emume.clock.set('2027-01-07T15:00Z'));
  await app.button('Done (1)').click();
  await app.button('Clear done').click();
  await expect(app.text('No reminders yet')).toBeVisible();
  await page.goto('/reminder/Dentist');
  await expect(app.text('This reminder is gone')).toBeVisible();
});

test('with 2,000 reminders only a screenful is drawn, and another is refused', async ({ app }) => {
  await app.open('/reminders', withReminders(...sampleReminders(1, 2000)));
  await expect(app.part('reminder').first()).toBeVisible();
  await app.button('New reminder').click();
  await expect(app.text(/holds up to 2,000 reminders/)).toBeVisible();
  await app.button('Close').click();
  await expect(app.part('reminder').first()).toBeVisible();
  expect(await app.part('reminder').count()).toBeLessThan(60);
});
