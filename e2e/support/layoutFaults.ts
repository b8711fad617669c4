/** Runs in the page. It lists what is cut, split, overflowing or too small in the front layer. */
export function layoutFaults() {
  const SLACK = 1.5;
  const TARGET = 43.5;
  // Twelve letters of a title at 200% are all that 320 points can hold.
  const WORD = /(?<![\p{L}\p{M}\d])[\p{L}\p{M}\d]{2,12}(?![\p{L}\p{M}\d])/gu;
  const CONTROLS =
    'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';

  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isShown = (element) =>
    element?.checkVisibility() && !element.closest('[aria-hidden=true]:has(main)');
  const shown = (selector) => [...layer.querySelectorAll(selector)].filter(isShown);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
  const faults = new Set();
  const note = (fault, text) => faults.add(`${fault}: ${text.slice(0, 50)}`);

  function overflows(element, ink) {
    for (let box = element; box; box = box.parentElement) {
      const { position, marginLeft } = getComputedStyle(box);
      if (scrolls(box, 'overflowX')) return false;
      const { left, right, width } = box.getBoundingClientRect();
      if (width > 0 && (ink.left < left - SLACK || ink.right > right + SLACK)) return true;
      // These leave their parents on purpose.
      if (position === 'absolute' || parseFloat(marginLeft) < 0) break;
    }
    return ink.left < -SLACK || ink.right > innerWidth + SLACK;
  }

  const range = document.createRange();
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.parentElement.closest('[dir=auto]');
    // A post's picture has its own, stricter test.
    if (!isShown(text) || text.closest('[aria-hidden]:has(svg)')) continue;
    if (text.scrollWidth > text.clientWidth + SLACK) note('cut', node.data);
    const frame = text.parentElement;
    if (text.offsetHeight > frame.offsetHeight + SLACK && !text.ariaHidden) note('cut', node.data);
    for (const { 0: word, index } of node.data.matchAll(WORD)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.some(({ top }) => top > lines[0].top + SLACK)) note('split', word);
      else if (lines[0] && overflows(text, lines[0])) note('overflows', node.data);
    }
  }

  for (const control of shown(CONTROLS)) {
    const box = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (box.width < TARGET || box.height < TARGET) note('small', name);
    if (overflows(control.parentElement, box)) note('overflows', name);
  }

  if (document.documentElement.scrollWidth > innerWidth) note('overflows', 'the page');
  const room = shown('div')
    .filter((element) => scrolls(element, 'overflowY'))
    .map((list) => (list.scrollHeight > list.clientHeight ? list.clientHeight : innerHeight));
  if (room.length > 0 && Math.max(...room) < innerHeight / 3) note('crowded out', 'the content');
  return [...faults];
}
