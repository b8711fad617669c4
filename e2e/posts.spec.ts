import { PostFonts } from '@/constants/posts/Picture';

import { expect, test } from './support/app';
import { choice, field, pictureSays, postAt, sharePicture } from './support/posts';

const CHRISTMAS = postAt('christmas-day', '2027-12-25');
const OWN_WORDS = 'Closed until Monday';

async function write(app, page, body = OWN_WORDS) {
  await app.tab('Text');
  await field(page, 'Body').fill(body);
}

async function expectDraftAfterRestart(app, page, body = OWN_WORDS) {
  await page.reload();
  await app.tab('Text');
  await expect(field(page, 'Body')).toHaveValue(body);
}

async function pickPhoto(app, page, files) {
  const chooser = page.waitForEvent('filechooser');
  await app.button(/^Add a background photo/).click();
  await (await chooser).setFiles(files);
}

test('on 1 October a Nigerian’s best idea is Independence Day, and the audience sticks', async ({
  app,
  page,
}) => {
  await app.open('/post-ideas', { now: '2027-10-01T08:00Z' });
  const today = app.part('ideas-today').getByTestId('idea');
  await expect(today).toHaveCount(5);
  await expect(today.first()).toHaveAccessibleName(
    /^Independence Day Public holiday · Kept in Nigeria/
  );
  await expect(app.part('ideas-week').getByTestId('idea')).toHaveCount(10);
  await app.expectAccessible();

  await choice(page, 'School').click();
  await page.getByRole('switch', { name: /^Post idea each morning/ }).click();
  await page.getByLabel('Reminder time').fill('06:30');
  await page.reload();
  await expect(page.getByLabel('Reminder time')).toHaveValue('06:30');
  await today.first().click();
  await expect(app.part('post-preview')).toHaveAccessibleName(/Nigeria at 67.*pupils and staff/);
  await expect(choice(page, 'Flag')).toBeChecked();
  await app.expectAccessible();
});

test.describe('on a screen of density 2.625', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('the Holocaust remembrance post is solemn, and its story is exact to the last pixel', async ({
    app,
    page,
  }) => {
    await app.open('/post-ideas', { now: '2027-01-27T08:00Z' });
    await app.button(/^International Holocaust Remembrance Day/).click();
    await expect(app.part('post-preview')).toHaveAccessibleName(
      /2027\. International Holocaust.*We pause to remember/
    );
    await expect(choice(page, 'Vigil')).toBeChecked();
    await expect(choice(page, 'Bunting')).toHaveCount(0);

    await choice(page, 'Story').click();
    const picture = await sharePicture(page);
    expect(picture).toMatchObject({ width: 1080, height: 1920 });
    // The slate ground, and not the white that lies beyond the view.
    expect(picture.colourAt(1079, 1919)).toMatch(/^#1.1.1.$/);
  });
});

test('a draft appears once edited, is shared with its holiday, and can be deleted and brought back', async ({
  app,
  page,
}) => {
  await app.open(CHRISTMAS);
  await page.goto('/drafts');
  await expect(app.text('No drafts yet')).toBeVisible();

  await page.goto(CHRISTMAS);
  await write(app, page);
  await page.goto(postAt('NG/christmas-day', '2027-12-25', 'holiday'));
  await expect(app.part('post-preview')).toHaveAccessibleName(/Closed until Monday/);

  await page.goto('/drafts');
  await app.button('Delete the draft Merry Christmas').click();
  await expect(app.text('No drafts yet')).toBeVisible();
  await app.button('Undo').click();
  await app.part('draft').click();
  await expect(app.part('post-preview')).toHaveAccessibleName(/Closed until Monday/);
});

test('a double tap deletes one draft, and not the next as well', async ({ app, page }) => {
  await app.open(CHRISTMAS);
  await write(app, page);
  await page.goto(postAt('boxing-day', '2027-12-26'));
  await write(app, page);
  await page.goto('/drafts');
  await app.button('Delete the draft Happy Boxing Day').dblclick({ delay: 40 });
  await expect(app.part('draft')).toHaveCount(1);
});

test('a body counts as a person counts it, and one too long is kept but not shared', async ({
  app,
  page,
}) => {
  await app.open(CHRISTMAS);
  const full = '👩🏾‍🍳ọ̀'.repeat(140);
  await write(app, page, full);
  await expect(app.text('280 of 280 characters')).toBeVisible();
  await expect(app.button('Share')).toBeEnabled();

  await field(page, 'Body').fill(`${full}!`);
  await expect(app.text('Too long by 1 character.')).toBeVisible();
  await expect(app.button('Share')).toBeDisabled();
  await expectDraftAfterRestart(app, page, `${full}!`);
});

test('a failed render or share says so, keeps the draft, and can be tried again', async ({
  app,
  page,
}) => {
  await app.open(CHRISTMAS, { standIns: { 'capture-fails': true, 'sharing-fails': true } });
  await write(app, page);
  await app.button('Share').click();
  await expect(app.text(/could not be made/)).toBeVisible();

  await page.evaluate(() => emume.imaging.failing.set(false));
  await app.button('Share').click();
  await expect(app.text(/could not be shared/)).toBeVisible();

  await page.evaluate(() => emume.sharing.failing.set(false));
  const download = page.waitForEvent('download');
  await app.button('Share').dblclick();
  await download;
  await expect(app.button('Share')).toBeEnabled();
  expect(await page.evaluate(() => emume.sharing.shared.length)).toBe(1);
  await expectDraftAfterRestart(app, page);
});

test('a cancelled picker, a broken file and a 40-megapixel photo all keep the draft', async ({
  app,
  page,
}) => {
  await app.open(CHRISTMAS);
  await write(app, page);
  await pickPhoto(app, page, []);
  await expect(app.text('Used by the Photo template')).toBeVisible();

  await pickPhoto(app, page, {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a photo'),
  });
  await expect(app.text(/could not be opened/)).toBeVisible();

  const huge = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 8000, height: 5000 });
    Object.assign(canvas.getContext('2d'), { fillStyle: 'white' }).fillRect(0, 0, 8000, 5000);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  await pickPhoto(app, page, {
    name: 'huge.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(huge, 'base64'),
  });
  await expect(app.button('Remove the background photo')).toBeEnabled({ timeout: 60_000 });
  await app.button('Remove the background photo').click();
  await app.button('Undo').click();
  await expect(app.button('Remove the background photo')).toBeEnabled();
  await expectDraftAfterRestart(app, page);
  await expect(app.part('post-preview').locator('img')).toHaveJSProperty('naturalWidth', 2560);
  expect((await sharePicture(page)).colourAt(540, 40)).toBe('#FFFFFF');
});

test('the brand kit signs and colours a post, and its caption', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(postAt('international-coffee-day', '2027-10-01'));
  await app.button(/^Brand kit/).click();
  await field(page, 'Name').fill('Ada’s Café');
  await field(page, 'Contact line').fill('0803 000 0000');
  await page.getByRole('switch', { name: /^Market day/ }).click();
  await field(page, 'Main colour code').fill('navy');
  await field(page, 'Main colour code').blur();
  await expect(app.text(/^Enter 3 or 6/)).toBeVisible();
  await field(page, 'Main colour code').fill(' 00f');
  await app.expectAccessible();
  await app.button('Back').click();

  await expect(app.part('post-preview')).toHaveAccessibleName(/1 October 2027 · Nkwọ.*Ada’s Café/);
  await expect(choice(page, 'Your brand')).toBeChecked();
  await app.button('Copy caption').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /^Happy International Coffee Day\n.*0803 000 0000\n\n#InternationalCoffeeDay #AdasCafé\n\nImage description: /s
    );
});

test('Arabic keeps its joined letters in the shared file', async ({ app, page }) => {
  const greeting = 'عيد مبارك وكل عام وأنتم بخير';
  await app.open(postAt('ng-independence-day', '2027-10-01'));
  await write(app, page, greeting);
  expect(await pictureSays(page, await sharePicture(page), greeting, PostFonts.plain)).toBe(true);
});

test('a link to no known day leads to a way out', async ({ app, page }) => {
  await app.open(postAt('no-such-day', '2027-10-01'));
  await expect(app.text('This day was not found')).toBeVisible();
  await page.goto(postAt('christmas-day', '2027-02-30'));
  await expect(app.button('Go to Today')).toBeVisible();
});
