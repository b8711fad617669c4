import { layoutText } from '@/config/widgetFirstFace';

import { expect, test } from '../support/app';

const MARKET_DAY = /Eke|Orie|Afọ|Nkwọ/;

const onHomeScreen = (page, name) =>
  page.evaluate((widget) => {
    const feed = emume.homeScreen.shown.get();
    return JSON.stringify(feed && feed.faceOn(widget, feed.today));
  }, name);

test('check 2: with market days off, the widgets show none', async ({ app, page }) => {
  await app.open('/dev/widgets', { now: '2027-09-29T08:00Z' });
  await expect(app.part('TodayWidget-smallest-light')).toContainText('Orie');
  await expect(app.part('HolidayWidget-smallest-light')).toContainText('Fri 1 Oct · Nkwọ');

  await page.goto('/settings');
  await expect.poll(() => onHomeScreen(page, 'TodayWidget')).toMatch(MARKET_DAY);
  await page.getByRole('switch', { name: 'Igbo market days' }).click();
  await expect.poll(() => onHomeScreen(page, 'TodayWidget')).not.toMatch(MARKET_DAY);
  expect(await onHomeScreen(page, 'HolidayWidget')).not.toMatch(MARKET_DAY);

  await page.goto('/dev/widgets');
  await expect(app.text('Fri 1 Oct')).toHaveCount(6);
  await expect(app.text(MARKET_DAY)).toHaveCount(0);
  await expect(page.getByRole('link', { name: MARKET_DAY })).toHaveCount(0);
});

test('the widgets show the day while first run is unfinished, and their link leads to it', async ({
  app,
  page,
}) => {
  await app.open('/today', { settings: null });
  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => onHomeScreen(page, 'TodayWidget')).toContain('7 January 2027, Eke');
  expect(JSON.parse(await onHomeScreen(page, 'TodayWidget')).rows).toHaveLength(3);
  expect(await onHomeScreen(page, 'HolidayWidget')).toContain('choose your country');
});

for (const system of ['Android', 'iOS']) {
  test(`no text leaves an ${system} widget or is cut from its date, at any size`, async ({
    app,
    page,
  }) => {
    // The longest name and month, a holiday that is tomorrow, and one that depends on the moon.
    const days = ['2027-09-29', '2027-09-30', '2027-01-07'];
    for (const fontScale of [1, 2]) {
      await app.open(`/dev/widgets?fontScale=${fontScale}`);
      await expect(app.text('May differ by a day')).toHaveCount(6);
      if (system === 'iOS') {
        await page.evaluate((text) => emume.homeScreen.iosLayout.set(text), layoutText());
        await expect(page.getByRole('link', { name: 'Open Emume to get started' })).toHaveCount(4);
      }
      for (const day of days) {
        await page.evaluate((date) => emume.clock.set(`${date}T08:00Z`), day);
        await expect(app.part('TodayWidget-largest-dark')).toContainText(
          `${Number(day.slice(-2))} `
        );
        const faults = await page.locator('a p').evaluateAll((texts) =>
          texts
            .filter((text) => {
              const room =
                text.closest('a').getBoundingClientRect().bottom -
                text.getBoundingClientRect().bottom;
              const isCut = text.scrollHeight > text.clientHeight * 1.2;
              return room < 4 || (isCut && /\d|Tomorrow|differ|DAY|Emume/.test(text.textContent));
            })
            .map((text) => text.textContent)
        );
        expect(faults).toEqual([]);
      }
    }
  });
}
