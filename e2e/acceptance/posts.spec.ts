import { PostFonts } from '@/constants/posts/Picture';

import { expect, test } from '../support/app';
import { field, pictureSays, sharePicture } from '../support/posts';
import { asSupporter } from '../support/supporter';

const EDITED = 'Free puff-puff for all until noon';
const STRIP = { words: 'Made with Emume', colour: '#161622' };

async function openPost(app, options = {}) {
  await app.open('/today', { ...options, now: '2027-10-01T08:00Z' });
  await app
    .part('post-ideas-card')
    .getByRole('button', { name: 'Post about Independence Day' })
    .click();
  await app.tab('Text');
}

test('check 9: the shared picture has the edited body and the branding strip', async ({
  app,
  page,
}) => {
  await openPost(app);
  expect(await pictureSays(page, await sharePicture(page), EDITED, PostFonts.plain)).toBe(false);

  await field(page, 'Body').fill(EDITED);
  const picture = await sharePicture(page);
  expect(picture).toMatchObject({
    name: 'independence-day-2027-10-01.png',
    width: 1080,
    height: 1080,
  });
  expect(await pictureSays(page, picture, EDITED, PostFonts.plain)).toBe(true);
  expect(await pictureSays(page, picture, STRIP.words, PostFonts.strong)).toBe(true);
  expect(picture.colourAt(20, 1060)).toBe(STRIP.colour);
});

test('check 9: with a test entitlement the picture has no strip', async ({ app, page }) => {
  await openPost(app, asSupporter);
  await field(page, 'Body').fill(EDITED);
  const picture = await sharePicture(page);
  expect(await pictureSays(page, picture, EDITED, PostFonts.plain)).toBe(true);
  expect(await pictureSays(page, picture, STRIP.words, PostFonts.strong)).toBe(false);
  expect(picture.colourAt(20, 1060)).not.toBe(STRIP.colour);
});
