import { expect, test } from './support/app';

async function setPeriod(page, from, to) {
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
}

test('answers follow the typing, name their limits and open in the calendar', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await page.getByLabel('Start date').fill('2100-12-01');
  await expect(app.text('2100 is not a leap year')).toBeVisible();
  await page.getByLabel('How many').fill('1,000');
  await expect(
    app.text('The calendar ends in 2100, so you can add at most 30 days.')
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Subtract' }).click();
  await expect(app.text('6 March 2098')).toBeVisible();

  await app.tab('Between');
  await setPeriod(page, '2024-03-01', '2024-01-31');
  await expect(app.text('30 days')).toBeVisible();
  await expect(app.text('4 weeks, 2 days')).toBeVisible();

  await app.tab('Market');
  for (const name of ['Orie', '8th', 'February']) await page.getByRole('radio', { name }).click();
  await expect(app.text('February 2027 has no 8th Orie.')).toBeVisible();
  await app.button('Show the last').click();
  await app.button('Open in calendar').click();
  await expect(app.part('selected-day')).toContainText(/Thursday 25 February 2027.*Orie/);
});

test('working days follow any country and region, and list what they leave out', async ({
  app,
  page,
}) => {
  await app.open('/calculator');
  await app.tab('Workdays');
  await setPeriod(page, '2027-03-22', '2027-04-02');
  await app.button(/^Nigeria/).click();
  await page.getByRole('searchbox').fill('united kingdom');
  await page.getByRole('checkbox', { name: 'United Kingdom' }).click();
  await page.getByRole('checkbox', { name: 'England' }).click();
  await expect(app.text('8 working days')).toBeVisible();
  await expect(app.part('date-row')).toContainText(['Good Friday', 'Easter Monday']);

  await app.button(/^England/).click();
  await page.getByRole('checkbox', { name: 'Scotland' }).click();
  await expect(app.text('9 working days')).toBeVisible();
  await page.getByRole('switch', { name: 'Count the first date' }).click();
  await expect(app.text('8 working days')).toBeVisible();
});

test('a long period loads no year unasked, and ten at a time when asked', async ({ app, page }) => {
  const asked = () => page.evaluate(() => emume.api.asked.filter((id) => id !== 'NG/2027'));
  await app.open('/calculator');
  await app.tab('Between');
  await setPeriod(page, '2030-01-01', '2100-12-31');
  await app.tab('Workdays');
  await expect(app.text(/^Weekends only for 2030–2100/)).toBeVisible();
  expect(await asked()).toEqual([]);

  await page.evaluate(() => emume.api.setFault('fail'));
  await app.button('Load 2030–2039').click();
  await expect(app.text(/Connect to load them/)).toBeVisible();
  await page.evaluate(() => emume.api.setFault(null));
  await app.button('Try again').click();
  await expect(app.button('Load 2040–2049')).toBeVisible();
  expect(new Set(await asked()).size).toBe(10);
});

test('the planner finds Saturdays that are neither Eke nor holidays', async ({ app, page }) => {
  await app.open('/market-planner');
  await setPeriod(page, '2027-05-01', '2027-05-28');
  await page.getByRole('checkbox', { name: 'Eke' }).click();
  await expect(app.text('3 dates')).toBeVisible();
  await page.getByRole('switch', { name: 'Leave out public holidays' }).click();
  await expect(app.text('2 dates')).toBeVisible();
  // The 1st is Workers' Day and the 15th is Eke.
  for (const day of [8, 22]) await expect(app.text(`Saturday ${day} May 2027`)).toBeVisible();

  await app.tab('Birth date');
  await page.getByLabel('Date of birth').fill('2024-04-09');
  await expect(app.text('Born on Orie')).toBeVisible();
});
