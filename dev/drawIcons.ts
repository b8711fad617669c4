import { chromium } from '@playwright/test';

import { petalPaths } from '@/utils/emblem';

import { chromiumOptions } from './browser';

const [CORAL, CRIMSON, GOLD, WHITE] = ['#F94460', '#DC2A48', '#FFC83D', '#FFFFFF'];

/** Four petals, one for each market day. The top one is today. */
function emblem(scale: number, petal: string, top: string) {
  return `<g transform="scale(${scale})">${petalPaths([top, petal, petal, petal])}</g>`;
}

const GROUND = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${CORAL}"/><stop offset="1" stop-color="${CRIMSON}"/></linearGradient>
  <rect x="-100" y="-100" width="200" height="200" fill="url(#g)"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, art: GROUND + emblem(1.1, WHITE, GOLD) },
  { name: 'adaptive-icon', size: 1024, art: emblem(0.78, WHITE, GOLD) },
  { name: 'splash', size: 1024, art: emblem(0.95, CORAL, GOLD) },
  { name: 'notification-icon', size: 96, art: emblem(1.5, WHITE, WHITE) },
];

async function draw() {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, art } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-100 -100 200 200">${art}</svg>`
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void draw();
