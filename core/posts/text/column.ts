import { contrast, standingOut } from '../colour';
import type { Column, Line, PostContent } from '../scene.types';
import { fitText } from './fit';
import { linesOf } from './lines';
import { fontThatSpells } from './measure';
import { fitSignature } from './signature';

/** Above 4.5, which leaves room for the faint patterns that some templates put under text. */
const TEXT_CONTRAST = 5.4;
const STORY_SCALE = 1.2;
const BODY_SHARE = 0.58;
const COMFORTABLE = { title: 70, body: 30 };

function inksOn(surface: string, { deep, mid, bright, paper }: PostContent['theme']) {
  const isDark = contrast(paper, surface) > contrast(deep, surface);
  return {
    ink: standingOut(isDark ? paper : deep, surface, TEXT_CONTRAST),
    accent: standingOut(isDark ? bright : mid, surface, TEXT_CONTRAST),
  };
}

/** Its first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT = /^[^A-Za-z]*[\u05D0-\u05EA\u0621-\u064A]/;

function edgeFor(text: string, { left, width, align }: Column): Pick<Line, 'x' | 'align'> {
  if (align === 'center') return { align, x: left + width / 2 };
  return RIGHT_TO_LEFT.test(text) ? { align: 'right', x: left + width } : { align, x: left };
}

/** Stacks the date line, title, body and signature in a template's column. */
export function setColumn(content: PostContent, column: Column) {
  const { width, anchor = 0.5 } = column;
  const scale = content.size === 'story' ? STORY_SCALE : 1;
  const gapFor = (present: boolean, gap: number) => (present ? gap * scale : 0);

  const date = fitText(
    content.dateLine.toUpperCase(),
    { font: 'strong', size: 25 * scale, leading: 1.4, tracking: 0.12 },
    { width, height: 56 * scale }
  );
  const signature = fitSignature(content.brand, column, scale);
  const gaps = {
    title: gapFor(content.title.trim() !== '', 14),
    body: gapFor(content.body.trim() !== '', 24),
    signature: gapFor(signature.height > 0, 36),
  };
  const fixed = date.height + signature.height + gaps.title + gaps.body + gaps.signature;
  const room = column.bottom - column.top - fixed;
  const body = fitText(
    content.body,
    { font: 'plain', size: 34 * scale, leading: 1.42 },
    { width, height: room * BODY_SHARE }
  );
  const font = fontThatSpells(content.title, column.font);
  const title = fitText(
    content.title,
    { font, size: 124 * scale, leading: font === 'serif' ? 1.18 : 1.12 },
    { width, height: Math.min(room - body.height, 350 * scale * scale) }
  );

  const { ink, accent } = inksOn(column.surface, content.theme);
  const top = column.top + (room - title.height - body.height) * anchor;
  const titleTop = top + date.height + gaps.title;
  const bodyTop = titleTop + title.height + gaps.body;
  const signed = signature.draw(bodyTop + body.height + gaps.signature, ink);
  return {
    ...signed,
    top,
    isCramped: title.size < COMFORTABLE.title * scale || body.size < COMFORTABLE.body * scale,
    lines: [
      ...linesOf(date, { ...edgeFor(content.dateLine, column), y: top, colour: accent }),
      ...linesOf(title, { ...edgeFor(content.title, column), y: titleTop, colour: ink }),
      ...linesOf(body, { ...edgeFor(content.body, column), y: bodyTop, colour: ink }),
      ...signed.lines,
    ],
  };
}
