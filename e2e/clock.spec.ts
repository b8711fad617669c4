import { expect, following, test } from './support/app';

const MINUTE = 60_000;
const advance = (page, ms) => page.evaluate((by) => emume.clock.advance(by), ms);

/** Where the page changes in the next while: in the dial, elsewhere, or nowhere. */
const changesOver = (page, ms) =>
  page.evaluate(async (wait) => {
    const dial = document.querySelector('[data-testid="dial"]');
    const places = new Set();
    const observer = new MutationObserver((changes) =>
      changes.forEach(({ target }) => places.add(dial.contains(target) ? 'dial' : 'elsewhere'))
    );
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    await new Promise((resolve) => setTimeout(resolve, wait));
    observer.disconnect();
    return [...places];
  }, ms);

test('the timer rings after a restart, a pause and an undone Cancel', async ({ app, page }) => {
  const digits = page.getByRole('timer');
  await app.open('/clock');
  await page.getByLabel('Hours').fill('25');
  await app.button('Start').click();
  await expect(app.text('Enter a length from 1 second to 24 hours.')).toBeVisible();
  await page.getByRole('radio', { name: '10 min' }).click();
  await app.button('Start').click();
  await advance(page, 4 * MINUTE);
  await page.reload();
  await expect(digits).toHaveText(/^5:\d\d$/);
  await expect.poll(() => changesOver(page, 1200)).toEqual(['dial']);

  await app.button('Pause').click();
  const left = await digits.textContent();
  await advance(page, 30 * MINUTE);
  await app.button('Cancel').click();
  await app.button('Undo').click();
  await expect(digits).toHaveText(left);

  await app.button('Resume').click();
  await advance(page, -120 * MINUTE);
  await expect(app.text(/Rings at 07:4\d/)).toBeVisible();

  await advance(page, 6 * MINUTE);
  await expect(page.getByTestId('alarm-screen')).toContainText('Timer');
});

test('the stopwatch keeps its laps through a restart, and ticks only in view', async ({
  app,
  page,
}) => {
  await app.open('/clock?view=stopwatch');
  await app.button('Start').click();
  await advance(page, 2 * MINUTE);
  await app.button('Lap').click();
  await advance(page, MINUTE);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^3:/);
  await expect(app.part('lap')).toContainText(/Lap 1.*2:/);
  await expect.poll(() => changesOver(page, 400)).toEqual(['dial']);

  await app.tab('Today');
  await expect(app.part('date-hero')).toBeVisible();
  await expect.poll(() => changesOver(page, 400)).not.toContain('dial');
  await app.tab('More');
  await app.button('Pause').click();
  await app.button('Reset').click();
  await expect(page.getByRole('timer')).toHaveText('0:00.00');
});

test('world clocks are added, labelled, reordered and removed', async ({ app, page }) => {
  const rows = app.part('city');
  await app.open('/clock?view=world', {
    now: '2027-01-25T20:00Z',
    settings: { countries: following('NG', 'IN') },
  });
  for (const city of ['Houston', 'Mumbai', 'Houston']) {
    await app.button('Add a city').click();
    await page.getByRole('searchbox').fill(city);
    await page.getByRole('checkbox', { name: new RegExp(`^${city}`) }).click();
  }
  await expect(rows).toHaveText([
    /Houston.*Today · 7 hr behind.*14:0/,
    /Mumbai.*Tomorrow · 4 hr 30 min ahead.*Holiday: Republic Day.*01:3/,
  ]);

  await app.button(/^Houston/).click();
  await page.getByLabel('Label').fill(' Aunty Ngozi ');
  await app.button('Save').click();
  await app.button('Reorder').click();
  await app.button('Move Mumbai up').click();
  await page.reload();
  await expect(rows).toHaveText([/^Mumbai/, /^Aunty Ngozi.*Houston/]);

  await app.button(/^Mumbai/).click();
  await app.button('Remove this clock').click();
  await expect(rows).toHaveCount(1);
  await app.button('Undo').click();
  await expect(rows).toHaveText([/^Mumbai/, /^Aunty/]);
});

test('a timer that cannot alert says so, and still shows when time is up', async ({
  app,
  page,
}) => {
  const permissions = { notifications: 'denied' };
  await app.open('/clock', { standIns: { notifier: { platform: 'oldIos', permissions } } });
  await app.button('Start').click();
  await expect(app.text('Notifications are off, so the timer cannot alert you.')).toBeVisible();
  await advance(page, 30 * MINUTE);
  await expect(app.text('5 min · Time is up')).toBeVisible();
  await app.button('Stop').click();
  await expect(app.button('Start')).toBeVisible();
});
