import { expect } from '@playwright/test';

/** Runs in the page. It grows each text as a phone would, within the limits that its props set. */
function growText(scale) {
  const TEXTS = '[dir=auto], [dir=auto] span, input, textarea';
  const sheet = new CSSStyleSheet();
  const rules = new Set();
  document.adoptedStyleSheets = [sheet];

  // react-native-web drops both props, so they are read from React. Nested text inherits them.
  function propOf(element, name) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber && fiber.stateNode?.matches?.(TEXTS) !== false; fiber = fiber.return) {
      if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
    }
  }

  function grownStyle(element) {
    if (propOf(element, 'allowFontScaling') === false) return '';
    if (element.matches('span') && !element.style.fontSize) return '';
    const factor = Math.min(scale, propOf(element, 'maxFontSizeMultiplier') || scale);
    const style = getComputedStyle(element);
    return ['font-size', 'line-height', 'letter-spacing']
      .map((name) => [name, parseFloat(style.getPropertyValue(name)) * factor])
      .map(([name, size]) => (size ? `${name}:${size}px!important;` : ''))
      .join('');
  }

  new MutationObserver((changes) => {
    const touched = changes.flatMap(({ type, target, addedNodes }) =>
      type === 'attributes'
        ? [target]
        : [...addedNodes].flatMap((node) => [node, ...(node.querySelectorAll?.(TEXTS) ?? [])])
    );
    const texts = [...new Set(touched)].filter((node) => node.matches?.(TEXTS));
    for (const text of texts) delete text.dataset.grown;
    texts.map(grownStyle).forEach((style, i) => {
      if (!rules.has(style)) sheet.insertRule(`[data-grown="${style}"] { ${style} }`);
      rules.add(style);
      texts[i].dataset.grown = style;
    });
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style', 'class'] });
}

/** Sets the system's text size, which a browser lacks. Call it before the app opens. */
export async function setTextScale(page, scale) {
  await page.addInitScript(growText, scale);
  // react-native-web reports a font scale of 1 whatever the system says.
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    expect(bundle.includes('fontScale:1,')).toBe(true);
    await route.fulfill({
      contentType: 'text/javascript',
      body: bundle.replaceAll('fontScale:1,', `fontScale:${scale},`),
    });
  });
}
