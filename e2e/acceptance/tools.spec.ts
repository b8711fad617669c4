import { expect, test } from '../support/app';

test('check 10: 2024-01-31 + 30 days is 2024-03-01, in a leap year', async ({ app, page }) => {
  await app.open('/calculator');
  await page.getByLabel('Start date').fill('2024-01-31');
  await page.getByLabel('How many').fill('30');
  await expect(app.part('answer')).toContainText('1 March 2024');
  await expect(app.text('2024 is a leap year')).toBeVisible();
  await app.expectAccessible();
});
