import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

export const postAt = (sourceId, date, sourceType = 'observance') =>
  `/post?${new URLSearchParams({ sourceType, sourceId, date })}`;

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Presses Share and reads the file that the browser is handed. */
export async function sharePicture(page) {
  const arrival = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const download = await arrival;
  const bytes = readFileSync(await download.path());
  const { width, height, data } = PNG.sync.read(bytes);
  const offsetOf = (x, y) => (y * width + x) * 4;
  return {
    name: download.suggestedFilename(),
    bytes,
    width,
    height,
    colourAt: (x, y) =>
      `#${data.toString('hex', offsetOf(x, y), offsetOf(x, y) + 3)}`.toUpperCase(),
  };
}

/** A picture of one colour, as a data address. */
export function plainPicture(width, height, [red, green, blue]) {
  const png = new PNG({ width, height });
  png.data.fill(Buffer.from([red, green, blue, 255]));
  return `data:image/png;base64,${PNG.sync.write(png).toString('base64')}`;
}
