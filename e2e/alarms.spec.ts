import { remindersRecord } from '@/services/reminders/reminders.records';
import { aReminder } from '@/test-utils/agenda';

import { expect, test } from './support/app';

const records = [
  [remindersRecord, [aReminder('Call Mama', '2027-01-07 10:00', { style: 'alarm' })]],
];
const phoneWith = (notifier) => ({ records, standIns: { notifier } });
const held = (page) => page.evaluate(() => emume.notifier.phone.get().held);

async function waitUntil(page, timestamp) {
  await expect.poll(() => held(page)).not.toEqual([]);
  await page.evaluate((to) => emume.clock.set(to), timestamp);
}

test('an alarm covers an open dialog and an unsaved form, and loses neither', async ({
  app,
  page,
}) => {
  await app.open('/reminder/new', { records });
  await page.getByLabel('Title', { exact: true }).fill('Half typed');
  await app.button('Close').click();
  await waitUntil(page, '2027-01-07T09:00Z');
  await expect(page.getByTestId('alarm-screen')).toContainText('Call Mama');
  // In a browser, a modal takes the keyboard a moment after it is drawn.
  await expect(page.getByTestId('alarm-screen').locator(':focus')).toBeAttached();
  await page.keyboard.press('Escape');
  await app.button('Dismiss').click();
  await app.button('Keep editing').click();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Half typed');
});

test('refused permissions show a banner and labels until they are granted', async ({
  app,
  page,
}) => {
  const permissions = { notifications: 'denied', fullScreen: 'denied', exact: 'denied' };
  const warnings = [/Notifications are off/, 'Rings as a notification', 'May be late'];
  await app.open('/reminders', phoneWith({ permissions }));
  for (const text of warnings) await expect(app.text(text)).toBeVisible();

  const dialogs = [];
  page.on('dialog', (dialog) => dialogs.push(dialog.message()) && dialog.accept());
  await app.button('Open settings').click();
  expect(dialogs.join()).toContain('system settings');

  await page.evaluate(() => [emume.notifier.setUp({ permissions: {} }), emume.clock.resume()]);
  for (const text of warnings) await expect(app.text(text)).toBeHidden();
});

test('a frozen Tecno’s miss is reported and explained, and a test rings', async ({ app, page }) => {
  await app.open('/reminders', phoneWith({ frozen: true, permissions: { battery: 'denied' } }));
  await waitUntil(page, '2027-01-07T12:00Z');
  await page.reload();
  await expect(app.text('You missed a reminder')).toBeVisible();
  await app.button('Review').click();
  for (const text of ['Did not ring', '1 thing could stop a ring', /Phone Master/]) {
    await expect(app.text(text)).toBeVisible();
  }
  await app.expectAccessible();

  await app.button('Clear missed').click();
  await expect(app.text('Did not ring')).toBeHidden();
  await app.button('Ring a test alarm').dblclick();
  await expect(app.text(/It rings in 10 seconds/)).toBeVisible();
  await page.evaluate(() => emume.clock.advance(10_000));
  await expect(page.getByTestId('alarm-screen')).toContainText('Test alarm');
  await app.expectAccessible();
  await page.reload();
  await app.button('Dismiss').click();
  await expect(page.getByTestId('alarm-screen')).toBeHidden();
});

test('the morning note comes at the chosen time, and a tap opens its day', async ({
  app,
  page,
}) => {
  await app.open('/settings', { now: '2027-09-30T12:00Z' });
  await page.getByLabel('Morning note time').fill('06:15');
  await waitUntil(page, '2027-10-01T05:15Z');
  await page.getByTestId('system-notification').filter({ hasText: 'Independence Day' }).click();
  await expect(page).toHaveURL('/day/2027-10-01');
});

test('a tap that starts the app opens its reminder', async ({ app, page }) => {
  const events = [
    { key: 'tap', kind: 'opened', id: 'reminder/Call Mama@0@2027-01-06T10:00', at: 0 },
  ];
  const state = { held: [], ringing: [], shown: [], events };
  await app.open('/', { records, standIns: { 'notifier-state': state } });
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Call Mama');
});

test('first run asks for each permission only when told to', async ({ app, page }) => {
  const permissions = { notifications: 'unasked', fullScreen: 'unasked' };
  await app.open('/', { settings: null, standIns: { notifier: { platform: 'ios', permissions } } });
  for (let step = 1; step < 4; step++) await app.button('Continue').click();
  await app.button('Allow Notifications').click();
  await expect(app.text('Allowed')).toHaveCount(1);
  await app.expectAccessible();
  await app.button('Open Today').click();
  await expect(page).toHaveURL('/today');
  expect(await page.evaluate(() => emume.notifier.permissionState())).toMatchObject({
    notifications: 'granted',
    fullScreen: 'unasked',
  });
});
