import { expect, following, test } from '../support/app';

const TEN = following('NG', 'GH', 'KE', 'ZA', 'GB', 'US', 'CA', 'IN', 'BR', 'DE');

test('check 4: an eleventh country is refused and the list is unchanged', async ({ app, page }) => {
  await app.open('/holidays', { settings: { countries: TEN } });
  await app.button('Countries').click();
  await expect(app.part('followed')).toHaveCount(9);
  const before = await app.part('followed').allTextContents();

  await app.button('Follow a country').click();
  await page.getByRole('searchbox').fill('japan');
  await page.getByRole('checkbox', { name: 'Japan' }).click();
  await expect(page.getByText('Unfollow a country first')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Japan' })).not.toBeChecked();

  await page.reload();
  await expect(app.text('Following 10 of 10')).toBeVisible();
  await expect(app.part('followed')).toHaveText(before);
});

test('check 5: the United Kingdom’s list reopens offline, under a banner', async ({
  app,
  page,
  context,
}) => {
  await app.open('/holidays', { settings: { countries: following('NG', 'GB') } });
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(app.text('Spring Bank Holiday')).toBeAttached();
  await expect(app.part('holiday').last()).toContainText(/Tue28.*Boxing Day/);
  await expect(app.part('offline-banner')).toHaveCount(0);
  const online = await app.part('holiday').allTextContents();

  await app.tab('Today');
  await context.setOffline(true);
  await app.tab('Holidays');
  await expect(app.part('offline-banner')).toContainText('You are offline');
  await expect(app.part('holiday')).toHaveText(online);

  // A cold start needs the page itself, so this time only the server is out of reach.
  await page.route(/\/holidays\?.*year=/, (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await page.reload();
  await expect(app.part('offline-banner')).toBeVisible();
  await expect(app.part('holiday')).toHaveText(online);
});

test('check 6: offline, an uncached next year asks to connect, then loads by itself', async ({
  app,
  context,
}) => {
  await app.open('/holidays');
  await expect(app.text('Independence Day')).toBeAttached();
  await context.setOffline(true);
  await app.button('Next year').click();
  await expect(app.text('Connect to load this year')).toBeVisible();
  await expect(app.part('holiday')).toHaveCount(0);

  await context.setOffline(false);
  await expect(app.part('holiday').first()).toContainText(/^Sat1.*New Year/);
});
