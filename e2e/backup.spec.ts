import { readFile } from 'node:fs/promises';

import { expect, test } from './support/app';

const BACKUP = 'services/backup/__tests__/format-1.json';
const CALENDAR = 'core/calendar-files/__tests__/samples/google.ics';

async function choose(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return file.path();
}

test('back up, erase, and restore from first run', async ({ app, page }) => {
  const chooser = app.button(/Choose a backup file/);
  await app.open('/backup');
  await choose(page, chooser, CALENDAR);
  await expect(app.text(/not an Emume backup/)).toBeVisible();
  await choose(page, chooser, BACKUP);
  await expect(page.getByTestId('part-todos')).toContainText('3 to add');
  await app.expectAccessible();
  await app.button('Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.goto('/privacy');
  await expect(app.part('permission-contacts')).toContainText('Not asked yet');
  await app.expectAccessible();
  await app.button(/Erase everything/).click();
  const saved = await download(page, app.button('Save a backup first'));
  await app.button('Erase').click();
  await expect(page).toHaveURL(/welcome/);
  const stored = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('emume/')));
  await expect.poll(stored).toEqual([]);
  await choose(page, chooser, saved);
  await expect(app.text('May Emume remind you?')).toBeVisible();
  await app.button('Continue').click();
  await expect(page.getByRole('switch', { name: /Use its settings/ })).toBeChecked();
  await app.button('Restore').click();
  await expect(page).toHaveURL(/today/);

  await page.goto('/backup');
  await choose(page, chooser, BACKUP);
  await expect(page.getByTestId('part-todos')).toContainText('3 already here');
  await expect(page.getByText(/\d to add/)).toHaveCount(0);
});

test('a double tap saves one backup', async ({ app, page }) => {
  const save = app.button('Save a backup');
  await app.open('/backup');
  await save.dblclick({ delay: 60 });
  await expect(save).toBeEnabled();
  expect(await page.evaluate(() => emume.sharing.shared.length)).toBe(1);
});

test('a backup that fails says so, and logs the cause', async ({ app, page }) => {
  await app.open('/backup', { standIns: { 'sharing-fails': true } });
  const warnings = [];
  page.on('console', (line) => line.type() === 'warning' && warnings.push(line.text()));
  await app.button('Save a backup').click();
  await expect(app.text(/could not be/)).toBeVisible();
  expect(warnings.join()).toContain('The share sheet did not open');
});

test('a calendar is previewed and imported, and its export adds nothing', async ({ app, page }) => {
  const chooser = app.button(/From a calendar or contacts file/);
  await app.open('/calendar-files');
  await choose(page, chooser, CALENDAR);
  await expect(page.getByTestId('finding').first()).toContainText('Thu 7 Jan 2027 · Eke');
  await app.tab('Left out 3');
  await expect(page.getByTestId('finding').first()).toContainText(/Payroll.*repeats in a way/);
  await app.expectAccessible();
  await app.button('Add 4 reminders').click();

  await choose(page, chooser, await download(page, app.button(/Your reminders.*4 reminders/)));
  await expect(page.getByRole('tab', { name: 'Already here 4' })).toBeVisible();
  await expect(app.button('Nothing to add')).toBeDisabled();
});

test('holidays are exported, or the lack of a connection is named', async ({ app, page }) => {
  await app.open('/calendar-files');
  const text = await readFile(await download(page, app.button(/Nigeria holidays 2027/)), 'utf8');
  expect(text).toContain('DTSTART;VALUE=DATE:20271001');
  await page.evaluate(() => emume.online.set(false));
  await app.button('Next year').click();
  await app.button(/Nigeria holidays 2028/).click();
  await expect(app.text(/Connect to load this year/)).toBeVisible();
});

test('contacts are asked for only on the tap', async ({ app, page }) => {
  await app.open('/calendar-files', { standIns: { 'contacts-answer': 'denied' } });
  expect(await page.evaluate(() => emume.contacts.access())).toBe('unasked');
  await app.button(/A contact’s birthday/).click();
  await expect(app.button('Open settings')).toBeVisible();
  await page.evaluate(() => emume.contacts.grant.set('granted'));
  await app.button(/A contact’s birthday/).click();
  await app.button('Add 1 reminder').click();
  await app.tab('Reminders');
  await expect(app.part('reminder')).toContainText('Turns 37');
});

test('a month of six weeks prints on one page, and its heading stays text', async ({
  app,
  page,
}) => {
  const heading = 'St Jude’s, Aba; <script>alert(1)</script>';
  await app.open('/print', { now: '2027-05-07T08:00Z' });
  await page.getByRole('textbox', { name: 'Heading' }).fill(heading);
  await app.button('Print').click();

  const sheet = await page.context().newPage();
  await sheet.setContent(await page.evaluate(() => emume.printer.pages[0]));
  await expect(sheet.locator('header p')).toHaveText(heading);
  await expect(sheet.locator('.week')).toHaveCount(6);
  await expect(sheet.locator('.day.off').first()).toContainText(/^\s*1 Afọ.*(Workers|Labour)/);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
