import { expect, test } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { ROUTES, tour } from './support/routes';
import { setTextScale } from './support/textScale';

const PAGE_COLOURS = { light: 'rgb(250, 250, 250)', dark: 'rgb(22, 22, 34)' };
// Emoji, flags, and the private characters of the icon font.
const PICTURES = /.*[\p{Emoji_Presentation}\p{Regional_Indicator}\p{Private_Use}].*/gu;

/** What a screen reader would stumble on. */
function speechFaults(snapshot) {
  // A control's label is said in place of its content.
  const tree = snapshot.replace(/("(?: \[\w+\])*)'?: .*/g, '$1');
  const levels = [...tree.matchAll(/\[level=(\d)\]/g)].map(([, level]) => Number(level));
  const inOrder =
    levels.length > 0 && levels.every((level, i) => level <= (levels[i - 1] ?? 0) + 1);
  // A day that stands in two lists offers the same post twice.
  const buttons = tree.match(/button "(?!Post about).+"/g) ?? [];
  return [
    ...(inOrder ? [] : [`headings out of order: ${levels}`]),
    ...(tree.match(PICTURES) ?? []).map((line) => `picture read out: ${line}`),
    ...buttons.filter((name, i) => buttons.indexOf(name) < i).map((name) => `twice: ${name}`),
  ];
}

test.use({ viewport: { width: 320, height: 568 } });

for (const route of ROUTES) {
  test(`check 12: ${route} is readable in both themes on a small phone`, ({ app, page }) =>
    tour({ app, page }, route, async (state) => {
      const front = page.getByRole('main').or(page.getByRole('dialog')).last();
      expect.soft(await page.evaluate(layoutFaults), state).toEqual([]);
      expect.soft(speechFaults(await front.ariaSnapshot()), state).toEqual([]);
      for (const [colorScheme, colour] of Object.entries(PAGE_COLOURS)) {
        await page.emulateMedia({ colorScheme });
        await expect(page.getByRole('main')).toHaveCSS('background-color', colour);
        await app.expectAccessible(`${state}, ${colorScheme}`);
      }
    }));

  test(`${route} holds 200% text on a small phone`, async ({ app, page }) => {
    await setTextScale(page, 2);
    await tour({ app, page }, route, async (state) => {
      expect.soft(await page.evaluate(layoutFaults), state).toEqual([]);
    });
  });
}

test('large text grows as far as its props allow, and faults in it are noticed', async ({
  app,
  page,
}) => {
  await setTextScale(page, 2);
  await app.open('/more');
  const row = app.text('Settings');
  await expect(row).toHaveCSS('font-size', '30px');
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('font-size', '36.4px');
  await expect(page.getByRole('tab').getByText('Today')).toHaveCSS('font-size', '10px');

  await row.evaluate(({ style }) => (style.width = '60px'));
  expect(await page.evaluate(layoutFaults)).toContain('split: Settings');
  await row.evaluate(({ style }) => (style.whiteSpace = 'nowrap'));
  expect(await page.evaluate(layoutFaults)).toContain('cut: Settings');
});
