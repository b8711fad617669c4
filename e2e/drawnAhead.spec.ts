import { expect, test } from './support/app';

// 2027-01-07 is 1,004 days after 2024-04-08, which was Eke, so it is Eke too.
async function openWithAllDrawn({ app, page }, options) {
  await app.open('/today', options);
  for (const part of ['cell-2027-02-16', 'mini-2027-06-01', 'holiday']) {
    await expect(page.getByTestId(part).first()).toBeAttached();
  }
  await expect(page.getByText('Date calculator', { exact: true })).toBeAttached();
  await expect(page.getByTestId('date-hero')).toHaveCount(2);
}

test('what is drawn ahead is not seen, spoken or reached by the keyboard', async ({
  app,
  page,
}) => {
  await openWithAllDrawn({ app, page });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Today']);
  await app.tab('Calendar');
  await expect(page.getByRole('button', { name: /^\w+ 16 \w+ 202\d, / })).toHaveCount(1);
  await expect(page.getByTestId('cell-2027-02-16')).toBeHidden();

  await page.getByRole('searchbox').focus();
  const reached = [];
  while (reached.at(-1)?.name !== 'More') {
    await page.keyboard.press('Tab');
    reached.push(
      await page.locator(':focus').evaluate((control) => ({
        name: control.lastChild?.textContent,
        isHidden: !!control.closest('[aria-hidden=true]'),
      }))
    );
  }
  expect(reached.length).toBeGreaterThan(31);
  expect(reached.filter(({ isHidden }) => isHidden)).toEqual([]);
});

test('a setting changed elsewhere reaches the tabs, months and day drawn ahead', async ({
  app,
  page,
}) => {
  await openWithAllDrawn({ app, page });
  await app.tab('More');
  await app.button(/^Settings/).click();
  await page.getByRole('switch', { name: /market days/i }).click();

  await app.tab('Calendar');
  await app.button('Next month').click();
  await expect(app.part('cell-2027-02-16')).toBeVisible();
  await expect(app.text(/Eke|Orie|Afọ|Nkwọ/)).toHaveCount(0);
  await app.part('selected-day').click();
  await expect(app.part('date-hero')).toContainText('7 February 2027');
  await expect(app.text(/Eke|Orie|Afọ|Nkwọ/)).toHaveCount(0);
});

test('after midnight, what was drawn ahead shows the new day', async ({ app, page }) => {
  await openWithAllDrawn({ app, page });
  await page.evaluate(() => globalThis.emume.clock.set('2027-01-31T23:00Z'));
  await expect(app.part('date-hero')).toContainText('1 February 2027');
  await app.part('observance').first().click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('1 Feb');
  await expect(app.part('date-hero')).toContainText(/1 February 2027.*Orie/);

  await app.button('Back').click();
  await app.tab('Calendar');
  await expect(app.part('cell-2027-02-01')).toHaveAccessibleName(/Today, selected$/i);
});

test('the day drawn ahead opens at the row that was tapped, each time', async ({ app, page }) => {
  await app.open('/today', { now: '2027-10-01T08:00Z' });
  for (const name of [/^International Coffee Day/, /^Independence Day Nigeria/]) {
    await expect(page.getByTestId('date-hero')).toHaveCount(2);
    await app.button(name).click();
    const opened = page.getByRole('button', { expanded: true }).and(app.part('observance'));
    await expect(opened).toHaveAccessibleName(name);
    await expect(opened).toBeInViewport();
    await app.button('Back').click();
  }
});

test('turning months faster than they are drawn ahead shows the right one', async ({ app }) => {
  await app.open('/calendar');
  await app.button('Next month').click({ clickCount: 14 });
  // 425 days after 2027-01-07.
  await expect(app.part('cell-2028-03-07')).toHaveAccessibleName(/^Tuesday 7 March 2028, Orie, /);
  await app.button('Previous month').click({ clickCount: 15 });
  await expect(app.part('cell-2026-12-25')).toHaveAccessibleName(
    /^Friday 25 December 2026, Nkwọ, /
  );
  await expect(app.part('month-grid')).toHaveCount(1);
  await expect(app.text(/^[A-Z]$/)).toHaveText([...'MTWTFSS']);
});
