import { StorageKeys } from '@/constants/StorageKeys';
import { aReminder } from '@/test-utils/agenda';

import { withReminders } from '../support/agenda';
import { expect, test } from '../support/app';
import { field, postAt } from '../support/posts';

const CHRISTMAS = postAt('christmas-day', '2027-12-25');
const withAlarm = withReminders(aReminder('Bread out', '2027-01-07 10:00', { style: 'alarm' }));

async function corrupt(page, keys) {
  await page.evaluate((all) => {
    for (const key of all) localStorage.setItem(`emume/${key}`, '{"version":1,"da');
  }, keys);
  await page.reload();
}

test('a draft typed on a full phone is not called saved until it is', async ({ app, page }) => {
  await app.open(CHRISTMAS);
  await page.evaluate(() => emume.storage.failAfter(0));
  await app.tab('Text');
  await field(page, 'Body').fill('Closed until Monday');
  await expect(app.text(/changes are not saved/)).toBeVisible();
  await expect(app.text(/Draft saved/)).toHaveCount(0);

  await page.evaluate(() => emume.storage.failAfter(Infinity));
  await field(page, 'Body').press('!');
  await expect(app.text(/Draft saved/)).toBeVisible();
  await page.reload();
  await expect(app.part('post-preview')).toHaveAccessibleName(/Closed until Monday!/);
});

test('a restore that fails midway says so, and can be tried again', async ({ app, page }) => {
  await app.open('/backup');
  const chooser = page.waitForEvent('filechooser');
  await app.button(/^Choose a backup file/).click();
  await (await chooser).setFiles('services/backup/__tests__/format-1.json');
  await page.evaluate(() => emume.storage.failAfter(6));
  await app.button('Restore').click();
  await expect(page.getByText(/nothing was changed/)).toBeVisible();

  await page.evaluate(() => emume.storage.failAfter(Infinity));
  await app.button('Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
});

test('corrupt settings are explained, and alarms ring meanwhile', async ({ app, page }) => {
  await app.open('/today', withAlarm);
  await corrupt(page, [StorageKeys.settings]);
  await expect(app.text(/Your settings could not be read/)).toBeVisible();
  await page.evaluate(() => emume.clock.set('2027-01-07T09:00Z'));
  await expect(page.getByTestId('alarm-screen')).toContainText('Bread out');
  await app.button(/^Snooze/).click();

  for (let step = 1; step < 4; step++) await app.button('Continue').click();
  await app.button('Open Today').click();
  await app.tab('Reminders');
  await expect(app.part('reminder')).toContainText('Bread out');
});

test('with every other kind of record corrupt, the screens still open', async ({ app, page }) => {
  await app.open('/today');
  const keys = Object.values(StorageKeys).filter((key) => key !== StorageKeys.settings);
  await corrupt(
    page,
    keys.flatMap((key) => [key, `${key}/0`])
  );
  await expect(app.text(/could not be read/)).toBeVisible();
  for (const [path, title] of [
    ['/post-ideas', 'Post ideas'],
    ['/support', 'Support Emume'],
    ['/backup', 'Backup'],
  ]) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  }
  await Promise.all([page.waitForEvent('download'), app.button('Save a backup').click()]);
});

test('storage that cannot be read shows the error boundary, which recovers', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    const { error } = console;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('emume/')) throw new Error('disk I/O error');
      return getItem.call(this, key);
    };
    // React logs what a boundary catches.
    console.error = (...parts) => String(parts).includes('disk I/O error') || error(...parts);
    globalThis.mendStorage = () => void Object.assign(Storage.prototype, { getItem });
  });
  await app.open('/reminders', withAlarm);
  await app.button('Try again').click();
  await expect(app.text('Something went wrong')).toBeVisible();

  await page.evaluate(() => globalThis.mendStorage());
  await app.button('Try again').click();
  await expect(app.part('reminder')).toContainText('Bread out');
});
