import { WHITE } from '@/constants/posts/Themes';

import { blend } from '../colour';
import { filled, rect, stroked } from '../art/paths';
import type { Column, PostContent, Scene } from '../scene.types';
import { fitText } from './fit';
import { linesOf } from './lines';

const WIDEST_LOGO = 2.6;

/** The brand's logo, name and contact line, side by side. */
export function fitSignature(brand: PostContent['brand'], column: Column, scale: number) {
  const { logo } = brand;
  const padding = 9 * scale;
  const inner = 72 * scale;
  const shrink = logo ? Math.min(inner / logo.height, (inner * WIDEST_LOGO) / logo.width) : 0;
  const tile = logo
    ? { width: Math.max(logo.width * shrink, inner) + 2 * padding, height: inner + 2 * padding }
    : { width: 0, height: 0 };
  const indent = logo ? tile.width + 22 : 0;
  const room = { width: column.width - indent, height: 62 * scale };
  const name = fitText(brand.name, { font: 'strong', size: 32 * scale, leading: 1.3 }, room);
  const contact = fitText(brand.contact, { font: 'plain', size: 25 * scale, leading: 1.4 }, room);
  const wordsWidth = Math.max(name.width, contact.width);
  const wordsHeight = name.height + contact.height;
  const height = Math.max(tile.height, wordsHeight);

  function draw(top: number, colour: string): Pick<Scene, 'shapes' | 'logo' | 'lines'> {
    const spare = column.width - (wordsWidth > 0 ? indent + wordsWidth : tile.width);
    const left = column.left + (column.align === 'center' ? spare / 2 : 0);
    const align = logo ? 'left' : column.align;
    const x = left + (align === 'center' ? wordsWidth / 2 : indent);
    const y = top + (height - wordsHeight) / 2;
    const lines = [
      ...linesOf(name, { x, y, align, colour }),
      ...linesOf(contact, { x, y: y + name.height, align, colour }),
    ];
    if (!logo) return { lines, shapes: [], logo: null };

    // Most logos are drawn for white paper.
    const card = rect(left, top + (height - tile.height) / 2, tile.width, tile.height, 18);
    const drawn = { width: logo.width * shrink, height: logo.height * shrink };
    return {
      lines,
      shapes: [filled(WHITE, card), stroked(blend(column.surface, colour, 0.15), 2, card)],
      logo: {
        ...drawn,
        name: logo.name,
        x: left + (tile.width - drawn.width) / 2,
        y: top + (height - drawn.height) / 2,
      },
    };
  }

  return { height, draw };
}
