import { expect, test } from '../support/app';

const api = (url) => url.searchParams.has('country');

/** Each takes the true reply's text, and gives what arrives in its place. */
const FAULTS = {
  'a captive portal': () => ({ body: '<h1>Sign in</h1>', contentType: 'text/html' }),
  rubbish: () => ({ json: [null, { date: 7 }] }),
  'half a reply': (list) => ({ body: list.slice(0, list.length / 2) }),
  'an empty list': () => ({ json: [] }),
  'another year': (list) => ({ body: list.replaceAll('"2027-', '"2026-') }),
  'another country': (list) => ({ body: list.replaceAll('"NG"', '"GH"') }),
  'an error': () => ({ status: 500 }),
};

test('no wrong reply replaces a saved year', async ({ app, page }) => {
  await app.open('/holidays');
  await expect(app.text('Independence Day')).toBeAttached();
  for (const [fault, spoil] of Object.entries(FAULTS)) {
    await page.route(api, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, ...spoil(await response.text()) });
    });
    await page.evaluate(() => globalThis.emume.clock.resume());
    await expect(app.part('offline-banner'), fault).toBeVisible();
    await expect(app.text('Independence Day'), fault).toBeAttached();

    await page.unroute(api);
    await app.button('Try again').click();
    await expect(app.part('offline-banner')).toBeHidden();
  }
});

test('a server that hangs is given up on, and the app works meanwhile', async ({ app, page }) => {
  await page.clock.install();
  await page.route(api, () => {});
  await app.open('/today');
  await expect(app.part('observance').first()).toBeVisible();
  await app.tab('Holidays');
  await page.clock.fastForward(10_000);
  await expect(app.text('Connect to load this year')).toBeVisible();

  await page.unroute(api);
  await app.button('Try again').click();
  await expect(app.text('Independence Day')).toBeAttached();
});

test('a link with bad parameters opens home’s year, and asks for no other', async ({
  app,
  page,
}) => {
  for (const query of ['country=XX&year=2101&view=__proto__', 'year=2025&year=NaN&country=%00']) {
    await app.open(`/holidays?${query}`);
    await expect(app.text('Nigeria · 2027')).toBeVisible();
    await expect(app.text('Independence Day')).toBeAttached();
    const asked = await page.evaluate(() => globalThis.emume.api.asked);
    expect(new Set(asked)).toEqual(new Set(['NG/2027']));
  }
});
