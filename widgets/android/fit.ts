import { Fonts } from '@/constants/theme/TextStyles';
import type { WidgetFace } from '@/core/widgets/faces';
import type { WidgetSize } from '@/core/widgets/sizes';

/** In dp at a widget's smallest size. Everything grows from here by one factor. */
export const TYPE = {
  eyebrow: { fontFamily: Fonts.bold, fontSize: 9.5 },
  headline: { fontFamily: Fonts.extrabold, fontSize: 19 },
  market: { fontFamily: Fonts.bold, fontSize: 10.5 },
  row: { fontFamily: Fonts.semibold, fontSize: 11 },
  title: { fontFamily: Fonts.bold, fontSize: 12 },
  note: { fontFamily: Fonts.semibold, fontSize: 10 },
};
export const MEASURES = { side: 11, top: 9, gap: 6, dot: 6, emblem: 22, watermark: 100 };

/** Montserrat's line, and what a TextView adds above and below its text, in ems. */
export const LINE = 1.219;
export const FONT_PADDING = { top: 0.12, bottom: 0.25 };
/** How much of that padding is taken back. The rest keeps accents and the dot of "ọ" whole. */
export const TRIM = { top: 0.08, bottom: 0.17 };
const LEADING = FONT_PADDING.top + FONT_PADDING.bottom - TRIM.top - TRIM.bottom;

/** On the wide side of the average, in ems. A wrong guess only cuts a name short. */
const LETTER = { headline: 0.74, text: 0.64 };
/** The share of extra room that goes to larger type. A list keeps more for long names. */
const GROWTH = { list: 0.45, single: 0.7 };
const LARGEST_HEADLINE = 1.7;

export type Fit = ReturnType<typeof fitFace>;

export const heightOf = (style: keyof typeof TYPE) => TYPE[style].fontSize * (LINE + LEADING);

/** Each text has one line. Those that need more take turns at what `room` holds beyond that. */
function shareLines(texts: string[], style: 'row' | 'title', room: WidgetSize) {
  const { fontSize } = TYPE[style];
  const wanted = texts.map(({ length }) =>
    Math.ceil((length * LETTER.text * fontSize) / room.width)
  );
  const lines = texts.map(() => 1);
  let spare = room.height - texts.length * heightOf(style);
  for (let line = 2; line <= Math.max(...wanted); line++) {
    wanted.forEach((count, i) => {
      if (count < line || spare < fontSize * LINE) return;
      lines[i] = line;
      spare -= fontSize * LINE;
    });
  }
  return { lines, spare: Math.max(0, spare) };
}

/**
 * A widget is a picture that neither scrolls nor shrinks its parts, so its room is shared out here.
 * The system's text size is followed as far as everything still fits.
 */
export function fitFace(
  face: WidgetFace,
  size: WidgetSize,
  smallest: WidgetSize,
  fontScale: number
) {
  const isList = face.rows.length > 0;
  // A launcher may report less than the minimum, even zero.
  const across = Math.max(1, size.width / smallest.width);
  const down = Math.max(1, size.height / smallest.height);
  const most = Math.min(across, down);
  const zoom = Math.min(most, (1 + (most - 1) * GROWTH[isList ? 'list' : 'single']) * fontScale);

  const width = (smallest.width * across) / zoom - 2 * MEASURES.side;
  const fixed =
    heightOf('eyebrow') +
    (face.headline ? heightOf('headline') : 0) +
    face.notes.length * heightOf('note');
  const room = { width, height: (smallest.height * down) / zoom - 2 * MEASURES.top - fixed };
  const { lines, spare } = isList
    ? shareLines(
        face.rows.map(({ text, tag }) => text + tag),
        'row',
        room
      )
    : shareLines([face.title], 'title', room);
  const gap = Math.min(MEASURES.gap, spare / lines.length);

  const hasEmblem = isList || face.market !== '';
  const headlineWidth = width - (hasEmblem ? 2 * MEASURES.emblem : 0);
  const roomFor = (text: string) =>
    headlineWidth / (text.length * LETTER.headline * TYPE.headline.fontSize);
  const headline = roomFor(face.headline) >= 1 ? face.headline : face.shortHeadline;
  const headlineZoom = Math.min(
    LARGEST_HEADLINE,
    1 + (spare - gap * lines.length) / heightOf('headline'),
    roomFor(headline)
  );
  return { hasEmblem, zoom, lines, gap, headline, headlineZoom };
}
