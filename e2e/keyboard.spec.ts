import { aTodo } from '@/test-utils/agenda';

import { withTodos } from './support/agenda';
import { test as base, expect, following } from './support/app';
import { setTextScale } from './support/textScale';

/** Adds `keys`, which reaches a control with Tab alone. The text is large throughout. */
const test = base.extend({
  keys: async ({ page }, provide) => {
    await setTextScale(page, 2);
    async function reach(control) {
      for (let presses = 0; presses < 100; presses++) {
        if (await control.evaluate((element) => element === document.activeElement)) break;
        await page.keyboard.press('Tab');
      }
      await expect(control).toBeFocused();
      await expect(control).toBeInViewport();
    }
    await provide({
      reach,
      press: (control, key = 'Enter') => reach(control).then(() => page.keyboard.press(key)),
      type: (field, text) => reach(field).then(() => page.keyboard.type(text)),
    });
  },
});

test('Space works tabs, radios, switches and checkboxes, under a ring', async ({
  app,
  page,
  keys,
}) => {
  await app.open('/settings');
  const marketDays = page.getByRole('switch', { name: /market days/ });
  await keys.press(marketDays, 'Space');
  await expect(marketDays).not.toBeChecked();
  await expect(marketDays).toHaveCSS('outline', 'rgb(26, 26, 26) solid 3px');
  await page.keyboard.press('Enter');
  await expect(marketDays).toBeChecked();

  const dark = page.getByRole('radio', { name: 'Dark' });
  await keys.press(dark, 'Space');
  await expect(dark).toHaveCSS('outline', 'rgb(255, 255, 255) solid 3px');

  await keys.press(page.getByRole('tab', { name: 'Holidays' }), 'Space');
  await keys.press(app.button('My days off'), 'Space');
  const friday = page.getByRole('checkbox', { name: 'Friday' });
  await keys.press(friday, 'Space');
  await expect(friday).toBeChecked();
});

for (const [path, opener] of [
  ['/calendar', 'Interests'],
  ['/calendar', /Jump to a date/],
  ['/todo/lists', 'New list'],
]) {
  test(`focus enters, stays in and returns from ${opener}`, async ({ app, page, keys }) => {
    await app.open(path);
    await keys.press(app.button(opener));
    for (const key of ['Shift+Tab', 'Shift+Tab', 'Tab', 'Tab', 'Tab', 'Escape']) {
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
      await page.keyboard.press(key);
    }
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(app.button(opener)).toBeFocused();
  });
}

test('Tab never enters a tab that is out of sight', async ({ app, page, keys }) => {
  await app.open('/today');
  await keys.press(page.getByRole('tab', { name: 'More' }));
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  for (let presses = 0; presses < 10; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});

test('focus moves on when its control disappears', async ({ app, page, keys }) => {
  await app.open('/calendar');
  await keys.press(app.button('Next month'));
  await app.button('Go to today').press('Enter');
  await expect(app.button('January 2027, Jump to a date')).toBeFocused();

  await keys.type(page.getByRole('searchbox'), 'yam');
  await keys.press(app.button('Clear search'));
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.goto('/clock');
  await keys.press(app.button('Start'));
  await expect(app.button('Pause')).toBeFocused();
  await keys.press(app.button('Cancel'));
  await expect(app.button('Start')).toBeFocused();
});

test('to-dos are added, ticked and brought back', async ({ app, page, keys }) => {
  const box = (name) => page.getByRole('checkbox', { name });
  await app.open(
    '/reminders?view=todos',
    withTodos([aTodo('Buy flour', '2027-01-07'), aTodo('Pay rent', '2027-01-09')])
  );
  await keys.press(box('Buy flour'), 'Space');
  await expect(box('Buy flour')).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('main').locator(':focus')).toHaveCount(1);
  await keys.press(app.button('Undo'));
  await expect(box('Buy flour')).not.toBeChecked();

  await keys.type(page.getByRole('textbox'), 'Call Ada\n');
  await expect(box('Call Ada')).toBeAttached();
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('a day is found, and a reminder set for it', async ({ app, page, keys }) => {
  await app.open('/calendar');
  await keys.type(page.getByRole('searchbox'), 'international coffee day');
  await expect(app.part('observance').first()).toContainText('International Coffee Day');
  await keys.press(app.button(/^International Coffee Day/));
  await keys.press(app.button('Remind me'));
  await keys.press(app.button('Save'));
  await expect(app.part('day-reminders')).toContainText('International Coffee Day');
});

test('a country is followed, and its region chosen in a second sheet', async ({
  app,
  page,
  keys,
}) => {
  await app.open('/countries');
  await keys.press(app.button('Follow a country'));
  await keys.type(page.getByRole('searchbox'), 'united k');
  const country = page.getByRole('checkbox', { name: 'United Kingdom' });
  await keys.press(country, 'Space');
  await keys.press(page.getByRole('checkbox', { name: 'Scotland' }), 'Space');
  await expect(country).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button(/^United Kingdom.*Scotland/)).toBeVisible();
  await expect(app.button('Follow a country')).toBeFocused();
});

test('a question takes a sheet’s place, and focus still comes home', async ({
  app,
  page,
  keys,
}) => {
  const countries = following('NG', 'GH', 'KE', 'ZA', 'EG', 'FR', 'IT', 'JP', 'BR', 'AE');
  await app.open('/settings', { settings: { countries } });
  await keys.press(app.button(/Home country/));
  await keys.press(page.getByRole('checkbox', { name: 'Albania' }), 'Space');
  await expect(page.locator('[aria-modal]')).toHaveCount(1);
  await keys.press(app.button('Replace'));
  await expect(app.button(/^Albania/)).toBeFocused();
});
