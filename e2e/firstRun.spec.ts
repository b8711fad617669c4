import { expect, test } from './support/app';

async function pick(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('checkbox', { name, exact: true }).click();
}

test('first run and Settings ask for the region where days off depend on it', async ({
  app,
  page,
}) => {
  await app.open('/', { settings: null });
  await expect(app.button(/^Choose a region/)).toHaveCount(0);
  await app.button(/^Nigeria/).click();
  await pick(page, 'United Kingdom');
  await pick(page, 'Scotland');
  for (let step = 1; step < 4; step++) await app.button('Continue').click();
  await app.button('Open Today').click();

  await page.goto('/settings');
  await expect(app.button(/^Scotland/)).toBeVisible();
  await app.button(/^United Kingdom/).click();
  await pick(page, 'India');
  await pick(page, 'Kerala');
  await expect(app.button(/^Kerala/)).toBeVisible();
});

test('a double tap on Continue skips no step', async ({ app }) => {
  await app.open('/', { settings: null });
  await app.button('Continue').dblclick();
  await expect(app.text('Step 2 of 4')).toBeVisible();
});
