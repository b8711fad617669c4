import { GUIDE_PICTURE } from '@/constants/GuidePicture';
import { Space } from '@/constants/theme/Metrics';
import { test } from '@/e2e/support/app';

import { SCENES, stage } from './scenes';

// As high as keeps all the pictures within the size that the guide's test allows.
const SCALE = 1.7;
const QUALITY = 50;

test.use({ viewport: { width: GUIDE_PICTURE.width, height: 960 }, deviceScaleFactor: SCALE });

for (const [name, scene] of Object.entries(SCENES)) {
  for (const theme of ['light', 'dark']) {
    test(`${name}, ${theme}`, async ({ app, page }) => {
      await stage({ app, page }, scene, theme);
      const start = await scene.from?.({ app }).boundingBox();
      await page.screenshot({
        path: `assets/guide/${name}-${theme}.webp`,
        quality: QUALITY,
        clip: { x: 0, y: start ? start.y - Space.sm : 0, ...GUIDE_PICTURE },
      });
    });
  }
}
