import { expect, following, test } from './support/app';

const living = (code, region = null) => ({ settings: { countries: [{ code, region }] } });

test('Easter Monday lengthens England’s break and not Scotland’s', async ({ app, page }) => {
  await app.open('/today', { ...living('GB'), now: '2027-03-26T08:00Z' });
  await expect(app.part('next-day-off')).toContainText('Easter Monday · Except Scotland');
  await app.tab('Holidays');
  await app.tab('Long weekends');
  await expect(
    app.text(/includes Easter Monday, which is not a day off in Scotland/)
  ).toBeVisible();
  await app.button('Choose a region').click();
  await page.getByRole('checkbox', { name: 'Scotland' }).click();
  await expect(app.part('breaks-ahead')).toContainText('Fri 26 Mar – Sun 28 Mar');

  await app.button('Countries').click();
  await app.button(/^Scotland/).click();
  await page.getByRole('checkbox', { name: 'England' }).click();
  await app.button('Back').click();
  await expect(app.part('breaks-ahead')).toContainText('Fri 26 Mar – Mon 29 Mar');
  await app.expectAccessible();
});

test('St Andrew’s Day on a Sunday gives Scotland the Monday', async ({ app, page }) => {
  await app.open('/holidays?view=breaks', living('GB', 'GB-SCT'));
  await page.getByRole('textbox', { name: 'Year' }).fill('2025');
  await expect(app.part('breaks-all')).toContainText('Sat 29 Nov – Mon 1 Dec');

  await app.tab('By month');
  await app.button(/Andrew.*Substitute day/).click();
  await expect(app.part('day-holidays')).toContainText(/Given in place of .*Andrew.* Sun 30 Nov/);
  await app.button('All holidays: United Kingdom').click();
  await expect(app.text('United Kingdom · Scotland · 2025')).toBeVisible();
});

test('a holiday declared after the year was cached appears on the next visit', async ({
  app,
  page,
}) => {
  const api = (url) => url.searchParams.has('country');
  await page.route(api, async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).filter(({ date }) => date !== '2026-06-15');
    await route.fulfill({ response, json });
  });
  await app.open('/holidays', { ...living('GB', 'GB-SCT'), now: '2026-06-01T08:00Z' });
  await expect(app.part('next-day-off')).toContainText('Mon 3 Aug');

  await page.unroute(api);
  await app.tab('Today');
  await app.tab('Holidays');
  await expect(app.part('next-day-off')).toContainText('Mon 15 Jun');
});

test('an own day off joins the UAE’s National Day into five days', async ({ app, page }) => {
  await app.open('/holidays?view=breaks', living('AE'));
  await app.button('My days off').click();
  await app.button('Add or remove a day').dblclick();
  await page.getByLabel('First day').fill('2027-12-01');
  await page.getByLabel('Name (optional)').fill('School closed');
  await app.button('Save').dblclick();
  await expect(app.part('own-day')).toContainText('Wed 1 Dec 2027');
  await app.expectAccessible();
  await app.button('Back').click();
  await expect(
    app.part('breaks-ahead').getByTestId('break').filter({ hasText: 'School closed' })
  ).toContainText(/^5daysWed 1 Dec – Sun 5 Dec.*Personal break/);
});

test('Eid moved by a day takes the days off and its reminder with it', async ({ app, page }) => {
  const settings = { countries: following('AE'), secondCalendar: 'hijri' };
  await app.open('/holidays', { settings, now: '2027-03-08T15:00Z' });
  await expect(app.part('next-day-off')).toContainText(/Next day off · TomorrowTue 9 Mar/);
  await app.button(/^Tue 9 .*Eid al-Fitr/i).click();
  await app.button('Remind me').click();
  await app.button('Save').click();
  await app.button('Match local date').click();
  await page.getByRole('radio', { name: 'Wed 10 Mar' }).click();
  await app.button('Save').click();
  await expect(app.part('date-hero')).toContainText(/10 March 2027.*1 Shawwal 1448/);
  await app.button('Previous day').click();
  await expect(app.part('date-hero')).toContainText('30 Ramadan 1448');
  await app.button('Back').click();

  await expect(app.part('next-day-off')).toContainText(/Next day off · In 2 daysWed 10 Mar/);
  const moved = app.part('holiday').filter({ hasText: 'Moved by you' });
  await expect(moved).toHaveText([/^Wed10/, /^Thu11/, /^Fri12/]);
  await app.tab('Long weekends');
  await expect(app.part('breaks-ahead')).toContainText('Wed 10 Mar – Sun 14 Mar');
  await app.tab('Reminders');
  await expect(app.text(/^Wed 10 Mar/)).toBeVisible();
});

test('the planner turns four days at Easter into ten, and names its limit', async ({
  app,
  page,
}) => {
  await app.open('/holidays?view=leave', living('GB', 'GB-ENG'));
  const days = page.getByRole('textbox', { name: 'Days of leave' });
  await days.fill('400');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 60.');
  await days.fill(' 4 ');
  await expect(app.part('longest-break')).toContainText(
    /Sat 20 Mar – Mon 29 Mar.*Take 4 days, get 10 off/
  );
});

test('a year before the records says so, and a captive portal’s page is a failed fetch', async ({
  app,
  page,
}) => {
  await app.open('/holidays?year=1900');
  await expect(app.text('No records for this year')).toBeVisible();

  const headers = { 'access-control-allow-origin': '*' };
  await page.route(/year=2030/, (route) => route.fulfill({ headers, body: '<h1>Sign in</h1>' }), {
    times: 1,
  });
  await page.getByRole('textbox', { name: 'Year' }).fill('2030');
  await expect(app.text('Connect to load this year')).toBeVisible();
  await app.button('Try again').click();
  await expect(app.text('Independence Day')).toBeAttached();
});

test('countries are followed with a region, reordered, unfollowed and brought back', async ({
  app,
  page,
}) => {
  await app.open('/countries', { settings: { countries: following('NG', 'GH') } });
  await app.button('Follow a country').click();
  await page.getByRole('searchbox').fill('united kingdom');
  await page.getByRole('checkbox', { name: 'United Kingdom' }).click();
  await page.getByRole('checkbox', { name: 'Wales' }).click();
  await app.button('Close').click();

  await app.button('Change order').click();
  await app.button('Move United Kingdom up').click();
  await app.button('Done').click();
  await app.button('Unfollow United Kingdom').dblclick();
  await expect(app.part('followed')).toHaveText([/Ghana/]);
  await app.button('Undo').click();
  await expect(app.part('followed')).toHaveText([/United KingdomWales/, /Ghana/]);
  await app.expectAccessible();
});

test('Holidays turns to the new year while it is open', async ({ app, page }) => {
  await app.open('/holidays', { now: '2027-12-31T20:00Z' });
  await expect(app.part('next-day-off')).toContainText(/Next public holiday · Tomorrow/);
  await page.evaluate(() => globalThis.emume.clock.set('2027-12-31T22:59:59Z'));
  await expect(app.text('Nigeria · 2028')).toBeVisible();
  await expect(app.part('holiday').first()).toContainText(/^Sat1/);
});

test('holidays show on Today, in every calendar view and in search', async ({ app, page }) => {
  const settings = { countries: following('NG', 'GH', 'CN') };
  await app.open('/today', { settings, now: '2027-10-01T08:00Z' });
  await expect(app.part('home-holiday')).toContainText('Independence DayPublic holiday');
  await expect(app.text('Public holiday: China')).toBeVisible();
  await expect(app.part('next-day-off')).toContainText('Next day off · Today');

  await app.tab('Calendar');
  await expect(app.part('cell-2027-10-01').getByTestId('flag')).toHaveText('🇳🇬');
  await expect(app.part('cell-2027-10-01')).toHaveAccessibleName(/Public holiday: Nigeria, China/);
  await expect(app.part('cell-2027-10-20').getByTestId('flag')).toHaveCount(0);
  await app.tab('Week');
  await expect(app.part('week-2027-10-01')).toContainText('🇳🇬Independence Day');

  await app.tab('Year');
  await expect(app.part('heat-2027-10-01')).toHaveCSS('opacity', '1');
  await expect(app.part('heat-2027-03-06')).toHaveCSS('opacity', /^0\./);
  await expect(app.part('heat-2027-10-20')).toHaveCount(0);
  await app.button('List').click();
  await expect(app.button(/^Fri 1 Nkwọ Independence Day/i)).toBeVisible();

  await page.getByRole('searchbox').fill('nigeria democracy');
  await expect(app.part('found-in-view').getByTestId('holiday')).toHaveText([/Mon 14 Jun 2027/]);
  await app.button(/Sat 12 Jun 2027.*Public holiday: Nigeria/).click();
  await expect(app.part('entry-ng-democracy-day')).toContainText('Public holiday: Nigeria');
  await expect(app.part('day-holidays')).toHaveCount(0);
  await app.button('I work this day').click();
  await expect(app.part('home-holiday')).toContainText('You work this day');
});

test('on Today a holiday and its observance share one row', async ({ app }) => {
  const settings = { countries: following('GB', 'NG', 'IN') };
  await app.open('/today', { settings, now: '2027-03-26T08:00Z' });
  await expect(app.part(/^(observance|holiday)$/).filter({ hasText: 'Good Friday' })).toHaveText([
    /Public holiday: United Kingdom, Nigeria, India/,
  ]);
});
