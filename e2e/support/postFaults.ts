/**
 * Runs in the page. It measures the ink of each line in the preview and the pixels beneath it, and
 * lists what is clipped, overlapping, faint, missing or under a story's bars.
 */
export async function faultsOfPreview(preview, wanted) {
  const art = preview.querySelector('svg');
  const picture = art.closest('[aria-hidden]');
  const frame = picture.getBoundingClientRect();
  const scale = 1080 / frame.width;
  const height = Math.round(frame.height * scale);
  const safe = height > 1080 ? { top: 250, bottom: 1920 - 340 } : { top: 8, bottom: height - 8 };

  // At half size. A photo is taken as pure white, the worst that one can be.
  const pen = new OffscreenCanvas(540, height / 2).getContext('2d', { willReadFrequently: true });
  const images = [...picture.querySelectorAll('img')].map((image) => image.getBoundingClientRect());
  const hasPhoto = art.querySelector('linearGradient') !== null;
  pen.fillStyle = hasPhoto ? 'white' : getComputedStyle(picture).backgroundColor;
  pen.fillRect(0, 0, 540, height);
  const backdrop = new Image();
  backdrop.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(art))}`;
  await backdrop.decode();
  pen.drawImage(backdrop, 0, 0, 540, height / 2);

  const linear = Array.from({ length: 256 }, (_, i) =>
    i <= 10 ? i / 3294.6 : ((i / 255 + 0.055) / 1.055) ** 2.4
  );
  const lightness = (red, green, blue) =>
    0.2126 * linear[red] + 0.7152 * linear[green] + 0.0722 * linear[blue] + 0.05;
  const inPixels = (text, { left, right, top, bottom }) => ({
    text,
    left: (left - frame.left) * scale,
    right: (right - frame.left) * scale,
    top: (top - frame.top) * scale,
    bottom: (bottom - frame.top) * scale,
  });

  const faults = [];
  const inks = [...picture.querySelectorAll('[dir=auto]')].map((line) => {
    const { fontSize, fontFamily, color } = getComputedStyle(line);
    const range = document.createRange();
    range.selectNodeContents(line);
    const { left, right, top } = range.getBoundingClientRect();
    pen.font = `${fontSize} ${fontFamily}`;
    const metrics = pen.measureText(line.textContent);
    const baseline = top + metrics.fontBoundingBoxAscent;
    const ink = inPixels(line.textContent, {
      left,
      right,
      top: baseline - metrics.actualBoundingBoxAscent,
      bottom: baseline + metrics.actualBoundingBoxDescent,
    });
    if (ink.left < 16 || ink.right > 1064) faults.push(`clipped: ${ink.text}`);
    if (ink.top < safe.top || ink.bottom > safe.bottom) faults.push(`unsafe: ${ink.text}`);

    const box = [ink.left, ink.top, ink.right - ink.left, ink.bottom - ink.top];
    const { data } = pen.getImageData(...box.map((pixels) => Math.ceil(pixels / 2)));
    let [darkest, lightest] = [Infinity, 0];
    for (let i = 0; i < data.length; i += 4) {
      const under = lightness(data[i], data[i + 1], data[i + 2]);
      darkest = Math.min(darkest, under);
      lightest = Math.max(lightest, under);
    }
    const own = lightness(...color.match(/\d+/g));
    if (Math.max(own / lightest, darkest / own) < 4.5) faults.push(`faint: ${ink.text}`);
    if (lightest / darkest > 1.4) faults.push(`over the art: ${ink.text}`);
    return ink;
  });

  const logos = images.filter(({ width }) => width < frame.width / 2);
  const boxes = [...inks, ...logos.map((box) => inPixels('the logo', box))];
  boxes.forEach((one, i) => {
    for (const other of boxes.slice(i + 1)) {
      const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
      const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
      if (across > 0 && down > 1) faults.push(`overlap: ${one.text} / ${other.text}`);
    }
  });

  const bare = (text) => text.normalize('NFC').replace(/\s/g, '');
  const shown = bare(picture.textContent);
  return [
    ...faults,
    ...wanted.filter((text) => !shown.includes(bare(text))).map((text) => `missing: ${text}`),
  ];
}
