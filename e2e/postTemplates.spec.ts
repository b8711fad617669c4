import { brandKitRecord, EMPTY_BRAND_KIT } from '@/services/posts/posts.records';
import { HOSTILE_POSTS, LONGEST_BRAND } from '@/test-utils/hostilePosts';
import { TEMPLATE_NAMES } from '@/types/post.types';

import { expect, test } from './support/app';
import { faultsOfPreview } from './support/postFaults';
import { choice, field, plainPicture, postAt } from './support/posts';

// Chromium spaces small letters exactly only on a dense screen.
test.use({ deviceScaleFactor: 1.5, viewport: { width: 480, height: 1000 } });

const kit = {
  ...EMPTY_BRAND_KIT,
  ...LONGEST_BRAND,
  logo: { name: 'logo.png', width: 60, height: 20 },
  photo: { name: 'photo.png', width: 40, height: 30 },
  mainColour: '#FFFF00',
  secondColour: '#808080',
  showsMarketDay: true,
};
const pictures = {
  'logo.png': plainPicture(60, 20, [0, 0, 255]),
  'photo.png': plainPicture(40, 30, [255, 255, 255]),
};

for (const size of ['Square', 'Story']) {
  test(`every ${size} template keeps hostile text whole, apart and readable`, async ({
    app,
    page,
  }) => {
    await app.open(postAt('gh-independence-day', '2027-03-06'), {
      records: [[brandKitRecord, kit]],
      standIns: { pictures },
    });
    await choice(page, size).click();
    const preview = await app.part('post-preview').elementHandle();
    const tiles = page.getByRole('radiogroup', { name: 'Template' }).getByRole('radio');
    const faults = [];

    for (const [label, { title, body }] of Object.entries(HOSTILE_POSTS)) {
      await app.tab('Text');
      await field(page, 'Title').fill(title);
      await field(page, 'Body').fill(body);
      await app.tab('Design');
      await expect(tiles).toHaveCount(TEMPLATE_NAMES.length);
      for (const tile of await tiles.elementHandles()) {
        const template = await tile.evaluate(async (element) => {
          element.click();
          while (element.ariaChecked !== 'true')
            await new Promise((resolve) => setTimeout(resolve));
          return element.lastChild.textContent;
        });
        const found = await preview.evaluate(faultsOfPreview, [title, body, kit.name, kit.contact]);
        faults.push(...found.map((fault) => `${template}, ${label}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  });
}
