import { chromium } from '@playwright/test';

import { layoutText } from '@/config/widgetFirstFace';
import { pickerPictureOf } from '@/config/widgets';
import { WIDGET_NAMES } from '@/core/widgets/sizes';
import { DEFAULT_SETTINGS, settingsRecord } from '@/services/settings/settings.records';

import { chromiumOptions } from '../browser';

const SETTINGS = { ...DEFAULT_SETTINGS, countries: [{ code: 'NG', region: null }] };

/** Takes the pictures for Android's widget picker, and one of iOS's widgets, from `npm run dev`. */
async function draw(address: string) {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ deviceScaleFactor: 2, timezoneId: 'Africa/Lagos' });
  await page.clock.setFixedTime('2027-09-21T08:00Z');
  await page.addInitScript(
    (stored) => stored.forEach(([key, text = '']) => localStorage.setItem(`emume/${key}`, text)),
    settingsRecord.encode(SETTINGS, DEFAULT_SETTINGS)
  );
  await page.goto(`${address}/dev/widgets`);
  await page.getByText('Fri 1 Oct').first().waitFor();
  const noWallpaper = await page.addStyleTag({
    content: 'section { background: none !important }',
  });
  for (const name of WIDGET_NAMES) {
    await page
      .getByTestId(`${name}-usual-light`)
      .screenshot({ path: pickerPictureOf(name), omitBackground: true });
  }

  await noWallpaper.evaluate((style: Element) => style.remove());
  await page.setViewportSize({ width: 1210, height: 808 });
  await page.evaluate(`emume.homeScreen.iosLayout.set(${JSON.stringify(layoutText())})`);
  await page.getByTestId('TodayWidget-medium-light').waitFor();
  await page.screenshot({ path: '.cache/ios-widgets.png' });
  await browser.close();
}

void draw(process.argv[2] ?? 'http://localhost:8081');
