import { expect, test } from '../support/app';

const MARKET_DAY = /^(Eke|Orie|Afọ|Nkwọ)$/;

test.describe('on a phone set to Ghana', () => {
  test.use({ locale: 'en-GH' });

  test('check 1: a fresh install with home Nigeria opens on an ordered Today', async ({
    app,
    page,
    context,
  }) => {
    await app.open('/', { settings: null, now: '2027-10-01T08:00Z' });
    await context.setOffline(true);
    await app.button(/Ghana Suggested by your phone/).click();
    await page.getByRole('searchbox').fill('nigeria');
    await page.getByRole('checkbox', { name: 'Nigeria' }).click();
    while (!(await app.button('Open Today').isVisible())) await app.button('Continue').click();
    await app.button('Open Today').click();

    await expect(app.part('date-hero')).toContainText('1 October 2027');
    await expect(app.part('date-hero').getByText(MARKET_DAY)).toHaveText('Nkwọ');
    await expect(app.part(/^group-/).getByRole('heading')).toHaveText([
      'Around the world',
      'Nigeria',
      'Your interests',
    ]);
    await expect(app.part('due-today')).toContainText(/0 reminders today.*0 to-dos due today/);
    await expect(app.part('group-world')).toContainText('Older Persons');
    await expect(app.part('group-home').getByTestId('observance').first()).toContainText(
      /Independence Day.*67th.*National/
    );
  });
});

test('check 2: with market days off, Month view shows none', async ({ app, page }) => {
  await app.open('/calendar');
  await expect(app.part('month-grid').getByText(MARKET_DAY)).toHaveCount(35);
  await app.tab('More');
  await app.button(/^Settings/).click();
  await page.getByRole('switch', { name: 'Igbo market days' }).click();
  await app.tab('Calendar');
  await expect(app.part('month-grid')).toBeVisible();
  await expect(app.text(/\b(Eke|Orie)\b|Afọ|Nkwọ/)).toHaveCount(0);
  await expect(app.part('cell-2027-01-07')).not.toHaveAccessibleName(/Eke/);
});

test('check 3: four days after Orie is Orie, and the day before is Eke', async ({ app }) => {
  await app.open('/day/2024-09-28');
  const market = app.part('date-hero').getByText(MARKET_DAY);
  await expect(market).toHaveText('Orie');
  for (let i = 0; i < 4; i++) await app.button('Next day').click();
  await expect(app.part('date-hero')).toContainText('2 October 2024');
  await expect(market).toHaveText('Orie');
  for (let i = 0; i < 5; i++) await app.button('Previous day').click();
  await expect(app.part('date-hero')).toContainText('27 September 2024');
  await expect(market).toHaveText('Eke');
});

test('check 12: the dark theme survives a restart and stays readable', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  for (const path of ['/settings', '/today', '/calendar', '/day/2027-12-25', '/more']) {
    await page.goto(path);
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(22, 22, 34)');
    await app.expectAccessible();
  }
});
