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

/**
 * Whether a PNG has a line of pale text that reads as `text`. Each line's ink is compared with the
 * words drawn afresh in the same font.
 */
export async function pictureSays(page, { bytes }, text, font) {
  const likeness = await page.evaluate(
    async ({ base64, words, family }) => {
      const blank = (width, height) =>
        new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
      const pale = (data, i) => Math.min(data[i], data[i + 1], data[i + 2]);

      function linesIn(pen) {
        const { width, height } = pen.canvas;
        const { data } = pen.getImageData(0, 0, width, height);
        const lines = [];
        for (let i = 0; i < data.length; i += 4) {
          if (pale(data, i) < 150) continue;
          const [x, y] = [(i / 4) % width, Math.floor(i / 4 / width)];
          if (!(y - lines.at(-1)?.bottom < 6)) lines.push({ left: x, right: x, top: y });
          const line = lines.at(-1);
          Object.assign(line, {
            left: Math.min(line.left, x),
            right: Math.max(line.right, x),
            bottom: y,
          });
        }
        return lines.map(({ left, right, top, bottom }) => {
          const small = blank(words.length * 5, 8);
          small.imageSmoothingQuality = 'high';
          small.drawImage(
            pen.canvas,
            left,
            top,
            right - left + 1,
            bottom - top + 1,
            0,
            0,
            small.canvas.width,
            8
          );
          const pixels = small.getImageData(0, 0, small.canvas.width, 8).data;
          const shades = Array.from({ length: pixels.length / 4 }, (_, i) => pale(pixels, i * 4));
          const mean = shades.reduce((sum, shade) => sum + shade) / shades.length;
          const length = Math.hypot(...shades.map((shade) => shade - mean)) || 1;
          return shades.map((shade) => (shade - mean) / length);
        });
      }

      const image = await createImageBitmap(
        await (await fetch(`data:image/png;base64,${base64}`)).blob()
      );
      const picture = blank(image.width, image.height);
      picture.drawImage(image, 0, 0);
      const model = blank(1080, 100);
      model.fillRect(0, 0, 1080, 100);
      Object.assign(model, { font: `40px ${family}`, fillStyle: 'white' }).fillText(words, 10, 60);
      const [expected] = linesIn(model);
      return Math.max(
        ...linesIn(picture).map((line) =>
          line.reduce((sum, shade, i) => sum + shade * expected[i], 0)
        )
      );
    },
    { base64: bytes.toString('base64'), words: text, family: font }
  );
  return likeness > 0.85;
}
