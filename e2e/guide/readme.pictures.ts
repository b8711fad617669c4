import { Palettes } from '@/constants/theme/Palettes';
import { test } from '@/e2e/support/app';

import { SCENES, stage } from './scenes';

const SCREENS = [
  ['today', 'light'],
  ['calendar', 'light'],
  ['holidays', 'light'],
  ['posts', 'light'],
  ['reminders', 'dark'],
];

test.use({ viewport: { width: 390, height: 740 } });

test.describe.serial('the README’s picture', () => {
  const pictures = [];

  for (const [name, theme] of SCREENS) {
    test(name, async ({ app, page }) => {
      await stage({ app, page }, SCENES[name], theme);
      pictures.push((await page.screenshot()).toString('base64'));
    });
  }

  test('side by side', async ({ page }) => {
    await page.setContent(`
      <style>
        main { display: flex; gap: 20px; width: max-content }
        img { border: 1px solid ${Palettes.light.inputOutline}; border-radius: 28px }
      </style>
      <main>${pictures.map((png) => `<img src="data:image/png;base64,${png}">`).join('')}</main>`);
    await page
      .getByRole('main')
      .screenshot({ path: 'docs/images/screens.png', omitBackground: true });
  });
});
