import { POST_WIDTH, PostPixels, StoryBars } from '@/constants/posts/Picture';
import { StripColours } from '@/constants/posts/Themes';

import { filled, petals, rect } from './art/paths';
import type { Column, Line, PostContent, Scene, Stage } from './scene.types';
import { TEMPLATES } from './templates';
import { placePhoto } from './templates/photo';
import { setColumn } from './text/column';
import { emsOf } from './text/measure';

const STRIP = { height: 52, textSize: 22, mark: 40, padding: 24 };
const SQUARE_MARGIN = 68;
const GIVE = { step: 50, most: 150 };

/** A band along a square's foot. A story's foot is covered, so there it is a tag just above. */
function brandingStrip(text: string, tall: boolean, height: number, column: Column) {
  const top = height - STRIP.height - (tall ? StoryBars.bottom : 0);
  const y = top + STRIP.height / 2;
  const width = STRIP.mark + emsOf(text, 'strong') * STRIP.textSize;
  const left =
    tall && column.align === 'left' ? column.left + STRIP.padding : (POST_WIDTH - width) / 2;
  const band = tall
    ? rect(left - STRIP.padding, top, width + 2 * STRIP.padding, STRIP.height, STRIP.height / 2)
    : rect(0, top, POST_WIDTH, STRIP.height);
  const line: Line = {
    text,
    font: 'strong',
    size: STRIP.textSize,
    colour: StripColours.text,
    align: 'left',
    x: left + STRIP.mark,
    y,
  };
  const mark = filled(StripColours.mark, petals(left + 14, y, 1, 15, 4, 0.7));
  return { line, shapes: [filled(StripColours.ground, band), mark] };
}

function stageOf(content: PostContent, give: number): Stage {
  const { theme, motif, leaf, age, size, strip } = content;
  const { height } = PostPixels[size];
  const stripHeight = strip === null ? 0 : STRIP.height;
  const bounds =
    size === 'story'
      ? { height, top: StoryBars.top + 20, bottom: height - StoryBars.bottom - stripHeight - 30 }
      : {
          height: height - stripHeight,
          top: SQUARE_MARGIN,
          bottom: height - stripHeight - SQUARE_MARGIN,
        };
  return { theme, motif, leaf, age, give, tall: size === 'story', ...bounds };
}

/** The art gives way, a step at a time, until the words have room. */
function arrange(content: PostContent) {
  for (let give = 0; ; give += GIVE.step) {
    const art = TEMPLATES[content.template](stageOf(content, give));
    const words = setColumn(content, art.column);
    if (!words.isCramped || give >= GIVE.most) return { art, words };
  }
}

export function composePost(content: PostContent): Scene {
  const { size, template, brand } = content;
  const pixels = PostPixels[size];
  const { art, words } = arrange(content);
  const strip =
    content.strip === null
      ? null
      : brandingStrip(content.strip, size === 'story', pixels.height, art.column);
  const photo = template === 'photo' ? brand.photo : null;
  return {
    ...pixels,
    ground: art.ground,
    photo: photo && placePhoto(photo, pixels, art.ground, words.top),
    shapes: [...art.draw(), ...words.shapes, ...(strip?.shapes ?? [])],
    logo: words.logo,
    lines: [...(art.lines ?? []), ...words.lines, ...(strip ? [strip.line] : [])],
  };
}
