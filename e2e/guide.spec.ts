import { guide } from '@/constants/locales/en/guide';

import { expect, test } from './support/app';

const heading = (page, name) => page.getByRole('heading', { name, exact: true }).first();

test('the guide is searched and read, and leads to the screen', async ({ app, page }) => {
  await app.open('/guide');
  await app.expectAccessible();
  await page.getByRole('searchbox').fill('zzz');
  await expect(app.text('The guide has no page on that')).toBeVisible();

  await page.getByRole('searchbox').fill('Tecno');
  await app.button(/^Alarms, and what can stop them/).click();
  await expect(page.getByRole('listitem').nth(3)).toHaveText('1Tap More, then Alarm check.');
  await expect(page.getByRole('img', { name: /^Alarm check/ })).toHaveAttribute(
    'src',
    /alarms-light/
  );
  await app.expectAccessible();
  await app.button('Open Alarm check').click();
  await expect(app.button('Ring a test alarm')).toBeVisible();

  await page.goto('/guide/constructor');
  await expect(app.text('This link leads nowhere')).toBeVisible();
});

test('every page shows its own picture in the dark theme, and its button opens a screen', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open('/guide', { settings: { theme: 'dark' } });
  for (const [name, { alt }] of Object.entries(guide.pages)) {
    await page.goto(`/guide/${name}`);
    const picture = page.getByRole('img', { name: alt });
    await expect(picture).toHaveAttribute('src', new RegExp(`/${name}-dark`));
    await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
    await app.button(/^Open /).click();
    await expect(picture).toBeHidden();
    await expect(app.text('This link leads nowhere')).toBeHidden();
  }
});

test('Read next turns the page, and Back returns to the contents', async ({ app, page }) => {
  await app.open('/guide');
  await app.button(/^Igbo market days/).click();
  await app.button(/^Dates set by the moon/).click();
  await expect(heading(page, 'Check the date locally')).toBeInViewport();
  await app.button('Back').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('About gives the counts, the sources and the licences', async ({ app, page }) => {
  await app.open('/about');
  await expect(app.text(/^Version \d+\.\d+/)).toBeVisible();
  await expect(app.text(/^\d,\d{3} of these are minor saints’ days/)).toBeVisible();
  await expect(app.text(/descriptions are model-labelled/)).toBeVisible();
  await app.expectAccessible();

  await app.button(/^Data sources/).click();
  await expect(page.getByRole('link', { name: /^GeoNames.*CC BY 4.0/ })).toBeVisible();
  await expect(app.text(/^African Union, list/)).toHaveCount(0);
  await app.button(/^Show all/).click();
  await expect(app.text(/^African Union, list/)).toBeVisible();
  await app.button('Copyright notices').click();
  await expect(app.text(/Romcal: Copyright/)).toBeVisible();
  await app.expectAccessible();
  await app.button('Back').click();

  await app.button(/^Licences/).click();
  await app.button(/^Young Serif/).click();
  await expect(app.text(/The Young Serif Project Authors/)).toBeVisible();
  await app.expectAccessible();
});
