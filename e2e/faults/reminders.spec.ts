import { remindersRecord } from '@/services/reminders/reminders.records';
import { aReminder, aTodo } from '@/test-utils/agenda';

import { test, withReminders, withTodos } from '../support/agenda';
import { expect } from '../support/app';

const TODOS = '/reminders?view=todos';

/** Two taps on one spot, far enough apart for the screen to change between them. */
async function tapTwice(target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => target.page().mouse.click(x + width / 2, y + height / 2);
  await tap();
  await target.page().waitForTimeout(60);
  await tap();
}

test('a tick is stored though no timer runs before the app closes', async ({ app, form, page }) => {
  await app.open(TODOS, withTodos([aTodo('Candles', null)]));
  await form.checkbox('Candles').evaluate((box) => {
    globalThis.setTimeout = () => 0;
    box.click();
  });
  await page.reload();
  await expect(app.button('Done (1)')).toBeVisible();
});

test('a double tap ticks, skips and adds one to-do', async ({ app, form }) => {
  const overdue = ['A', 'B', 'C'].map((title) => aTodo(title, '2027-01-04', { repeat: 'weekly' }));
  await app.open(TODOS, withTodos(overdue));
  const moved = app.part('todo').filter({ hasText: '11 Jan' });
  await tapTwice(form.checkbox('A'));
  await expect(moved).toHaveCount(1);
  await tapTwice(app.button('Skip missed, B'));
  await expect(moved).toHaveCount(2);
  await form.field('Add a to-do').fill('Wine');
  await tapTwice(app.button('Add'));
  await expect(app.part('todo')).toHaveCount(4);
  await expect(app.button('Skip missed, C')).toBeVisible();
});

test('a double tap on Done, Save or Delete stays off the screen beneath', async ({ app, form }) => {
  await app.open('/reminders');
  await app.button('New reminder').click();
  await form.field('Title').fill('Choir');
  await app.button(/^Repeat/).click();
  await tapTwice(app.button('Done'));
  await tapTwice(app.button('Save'));
  await expect(app.part('reminder')).toHaveCount(1);
  await app.part('reminder').click();
  await tapTwice(app.button('Delete'));
  await expect(app.text('No reminders yet')).toBeVisible();
  await tapTwice(app.button('Undo'));
  await expect(app.part('reminder')).toHaveCount(1);
});

test('a full phone keeps a reminder until there is room', async ({ app, form, page }) => {
  await app.open('/reminders');
  await page.evaluate(() => emume.storage.failAfter(0));
  await app.button('New reminder').click();
  await form.field('Title').fill('Choir');
  await app.button('Save').click();
  await expect(app.text(/not saved/)).toBeVisible();
  await page.evaluate(() => emume.storage.failAfter(Infinity));
  await app.button('Try again').first().click();
  await expect(app.text(/not saved/)).toBeHidden();
  await page.reload();
  await expect(app.part('reminder')).toHaveText([/Choir/]);
});

test('an import that fails midway adds nothing, and then adds each once', async ({ app, page }) => {
  await app.open('/calendar-files');
  const chooser = page.waitForEvent('filechooser');
  await app.button(/From a calendar or contacts file/).click();
  await (await chooser).setFiles('core/calendar-files/__tests__/samples/google.ics');
  await page.evaluate(() => emume.storage.failAfter(2));
  await app.button('Add 4 reminders').click();
  await expect(page.getByText(/Nothing was added/)).toBeVisible();
  await page.evaluate(() => emume.storage.failAfter(Infinity));
  await tapTwice(app.button('Add 4 reminders'));
  await expect(app.button(/Your reminders.*4 reminders/)).toBeVisible();
  await page.goto('/reminders');
  await expect(app.part('reminder')).toHaveCount(4);
});

test('a corrupt reminder costs only itself', async ({ app, page }) => {
  const both = ['Mass', 'Choir'].map((title) => aReminder(title, '2027-02-01 09:00'));
  await app.open('/reminders', withReminders(...both));
  await page.evaluate((keys) => {
    for (const key of keys.map((one) => `emume/${one}`)) {
      if (localStorage[key]) localStorage[key] = localStorage[key].replace('"title":"Choir"', '"');
    }
  }, remindersRecord.keys);
  await page.reload();
  await expect(app.text(/could not be read/)).toBeVisible();
  await expect(app.part('reminder')).toHaveText([/Mass/]);
});

test('bad parameters fall back to what a plain link gives', async ({ app, form, page }) => {
  await app.open('/reminder/new?date=2027-02-30&observanceId=__proto__&title=<b>A&title=B');
  await expect(form.field('Title')).toHaveValue('<b>A');
  await expect(form.field('Date')).toHaveValue('2027-01-07');
  await page.goto('/todo/new?list=gone&list=too');
  await form.field('Title').fill('Wine');
  await app.button('Save').click();
  await expect(app.button('Save')).toBeHidden();
  await page.goto(`${TODOS}&list=gone`);
  await expect(app.part('todo')).toHaveText([/Wine/]);
  await page.goto('/clock?view=sundial');
  await expect(app.text('Presets')).toBeVisible();
});

test('an open form and list follow New Year and a flight west', async ({ app, form, page }) => {
  await app.open('/reminders', { now: '2027-12-31T22:50Z' });
  await app.button('New reminder').click();
  await form.field('Title').fill('Vigil');
  await page.evaluate(() => emume.clock.set('2027-12-31T23:00:01Z'));
  await app.button('Save').click();
  await expect(app.text(/That time has passed/)).toBeVisible();
  await page.evaluate(() => emume.clock.setZone('America/Chicago'));
  await app.button('Save').click();
  await expect(app.part('reminder')).toHaveText([/Vigil.*23:59/]);
  await page.evaluate(() => emume.clock.set('2028-01-01T06:00:01Z'));
  await expect(app.button('Done (1)')).toBeVisible();
});
