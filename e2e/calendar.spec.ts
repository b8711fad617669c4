import { remindersRecord } from '@/services/reminders/reminders.records';
import { aReminder } from '@/test-utils/agenda';

import { expect, test } from './support/app';

for (const timezoneId of [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kolkata',
  'Europe/London',
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('dates and market days are the same in every zone', async ({ app, page }) => {
      // 10,691 days before 2024-04-08, which was Eke.
      await app.open('/calendar?date=1994-12-31');
      await expect(app.part('cell-1994-12-31')).toHaveAccessibleName(
        /^Saturday 31 December 1994, Orie, /
      );
      await expect(app.part('cell-1995-01-01')).toHaveAccessibleName(
        /^Sunday 1 January 1995, Afọ, New Year/
      );
      await page.goto('/day/2027-02-06');
      await expect(app.part('group-world')).toContainText('Chinese New Year');
    });
  });
}

const TWO_REMINDERS = [
  [
    remindersRecord,
    [aReminder('Nkwọ meeting', '2027-10-01 09:00'), aReminder('Parade', '2027-10-01 11:00')],
  ],
];

test('a month cell speaks its date, market day, what it marks and its reminders', async ({
  app,
}) => {
  await app.open('/calendar?date=2027-10-15', { records: TWO_REMINDERS });
  await expect(app.part('cell-2027-10-01')).toHaveAccessibleName(
    /^Friday 1 October 2027, Nkwọ, Independence Day.*, 2 reminders$/
  );
});

test('search finds a reminder without its accents, and jumps to its date', async ({
  app,
  page,
}) => {
  await app.open('/calendar', { records: TWO_REMINDERS });
  await page.getByRole('searchbox').fill('nkwo');
  await app.part('found-elsewhere').getByText('Nkwọ meeting').click();
  await expect(app.part('date-hero')).toContainText('1 October 2027');
  await expect(app.part('day-reminders')).toContainText('Parade');
});

test('Day detail starts a reminder that follows its feast', async ({ app }) => {
  await app.open('/day/2027-03-28?focus=easter-sunday');
  await app.button('Remind me').click();
  await expect(app.text(/16 Apr 2028/)).toBeVisible();
  await app.button('Save').click();
  await expect(app.part('day-reminders')).toContainText('Easter Sunday');
});

test('Today leads to a shared picture in two taps', async ({ app, page }) => {
  await app.open('/today', { now: '2027-10-01T08:00Z' });
  await app
    .part('group-home')
    .getByRole('button', { name: /^Post.*Independence Day/ })
    .click();
  const download = page.waitForEvent('download');
  await app.button('Share').click();
  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test('Today turns over at midnight while open', async ({ app, page }) => {
  await app.open('/today');
  await expect(app.part('date-hero')).toContainText(/7 January 2027.*Eke/);
  await page.evaluate(() => globalThis.emume.clock.set('2027-01-07T22:59:59Z'));
  await expect(app.part('date-hero')).toContainText(/8 January 2027.*Orie/);
});

test('Today follows the zone that the device reports, not the process', async ({ app, page }) => {
  await app.open('/today', { now: '2027-01-07T13:00Z' });
  await page.evaluate(() => globalThis.emume.clock.setZone('Pacific/Auckland'));
  await expect(app.part('date-hero')).toContainText(/8 January 2027.*Orie/);
});

test('a week can start on Saturday', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Saturday' }).click();
  await app.tab('Calendar');
  await app.tab('Week');
  await expect(app.text('2 January – 8 January')).toBeVisible();
  await expect(app.part(/^week-/).first()).toHaveAccessibleName(/^Saturday 2 January 2027, Nkwọ/);
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('weeks start on Sunday', async ({ app }) => {
    await app.open('/calendar');
    await expect(app.part(/^cell-/).first()).toHaveAccessibleName(/^Sunday 27 December 2026/);
  });
});

test('bad links get a clear screen', async ({ app, page }) => {
  await app.open('/day/2027-02-30');
  await expect(app.text('That date does not exist')).toBeVisible();
  await page.goto('/day/1850-01-01');
  await expect(app.text('Emume covers the years 1900 to 2100.')).toBeVisible();
  await page.goto('/nowhere');
  await app.button('Go to Today').click();
  await expect(app.part('date-hero')).toContainText('7 January 2027');
});

test('the picker jumps to any date from 1900 to 2100, and names the limit', async ({
  app,
  page,
}) => {
  await app.open('/calendar');
  await app.button(/Jump to a date/).click();
  await page.getByRole('textbox', { name: 'Year' }).fill('1850');
  await expect(page.getByRole('alert')).toHaveText('Enter a year from 1900 to 2100.');
  await page.getByRole('textbox', { name: 'Year' }).fill('1900');
  await app.button('Go').click();
  await expect(app.part(/^cell-/).first()).toHaveAccessibleName(/^Monday 1 January 1900/);
  await expect(app.button('Previous month')).toBeDisabled();

  await app.button(/Jump to a date/).click();
  await page.getByLabel('Date', { exact: true }).fill('2100-12-31');
  await app.button('Go').click();
  await expect(app.part('selected-day')).toContainText('Friday 31 December 2100');
  await expect(app.button('Next month')).toBeDisabled();
  await app.button('Go to today').click();
  await expect(app.part('selected-day')).toContainText('Thursday 7 January 2027');
});

test('a swipe turns the month', async ({ app, page }) => {
  await app.open('/calendar');
  const { y } = await app.part('cell-2027-01-16').boundingBox();
  await page.mouse.move(320, y + 10);
  await page.mouse.down();
  await page.mouse.move(100, y + 10, { steps: 8 });
  await page.mouse.up();
  await expect(app.button(/^February 2027/)).toBeVisible();
});

test('Year view gives the market day of a tapped date, and is remembered', async ({
  app,
  page,
}) => {
  await app.open('/calendar');
  await app.tab('Year');
  await page.reload();
  const january = app.part('mini-2027-01-01');
  const { width } = await january.boundingBox();
  await january.click({ position: { x: (width * 4.5) / 7, y: 33 } });
  await expect(app.part('selected-day')).toContainText(/Friday 1 January 2027.*Afọ · New Year/);
});

test('search filters the view, knows other names, and jumps to a result', async ({ app, page }) => {
  await app.open('/calendar?date=2033-06-01');
  await page.getByRole('searchbox').fill('XMAS');
  await expect(app.part('found-in-view')).toContainText('No match here.');
  await expect(app.part('found-elsewhere').getByTestId('observance').first()).toContainText(
    /Christmas Day.*Sun 25 Dec 2033/
  );

  await app.tab('Year');
  await page.getByRole('searchbox').fill('eid al-fitr');
  const eids = app
    .part('found-in-view')
    .getByTestId('observance')
    .getByText('Eid al-Fitr', { exact: true });
  await expect(eids).toHaveCount(2);
  await eids.last().click();
  await expect(app.part('date-hero')).toContainText('23 December 2033');
  await expect(app.part('entry-eid-al-fitr')).toContainText('May differ by one day locally');
});

test('starring a hidden feast adds its religion to the interests', async ({ app }) => {
  await app.open('/day/2027-10-11');
  await expect(app.text('Yom Kippur')).toHaveCount(0);
  await app.button(/^Everything else on this date/).click();
  await app.button(/^Yom Kippur/).click();
  await app.button('Star: Jewish').click();
  await expect(app.part('group-world')).toContainText('Yom Kippur');
});

test('a moon-dependent day can be moved to match local sighting', async ({ app, page }) => {
  await app.open('/day/2027-03-09?focus=eid-al-fitr');
  await app.button('Match local date').click();
  await page.getByRole('radio', { name: 'Wed 10 Mar' }).click();
  await app.button('Save').click();
  await expect(app.part('date-hero')).toContainText('10 March 2027');
  await expect(app.part('entry-eid-al-fitr')).toContainText('Moved by you');
  await page.goto('/day/2027-03-09');
  await expect(app.part('date-hero')).toBeVisible();
  await expect(app.part('entry-eid-al-fitr')).toHaveCount(0);
});

test('a second calendar shows under the date', async ({ app, page }) => {
  await app.open('/settings', { now: '2027-03-09T08:00Z' });
  await page.getByRole('radio', { name: 'Hijri' }).click();
  await app.tab('Today');
  await expect(app.part('date-hero')).toContainText('1 Shawwal 1448 AH');
});

test('a failed save is shown, and saved when tried again', async ({ app, page }) => {
  await app.open('/settings');
  await page.evaluate(() => globalThis.emume.storage.failAfter(0));
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(app.text(/Your latest changes are not saved/)).toBeVisible();
  await page.evaluate(() => globalThis.emume.storage.failAfter(Infinity));
  await app.button('Try again').click();
  await expect(app.text(/Your latest changes are not saved/)).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a busy day folds its interests, unless the user came for one of them', async ({
  app,
  page,
}) => {
  const interests = app.part('group-interests');
  await app.open('/day/2027-10-01');
  await expect(interests.getByTestId('observance')).toHaveCount(6);
  await expect(app.button(/^Show all/)).toHaveCount(1);
  await app.button(/^Show all/).click();
  const last = await interests
    .getByTestId(/^entry-/)
    .last()
    .getAttribute('data-testid');

  await page.goto(`/day/2027-10-01?focus=${last.replace('entry-', '')}`);
  await expect(interests.getByTestId(last)).toBeInViewport();
});
