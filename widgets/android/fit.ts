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
export const MEASURES = { side: 11, top: 9, gap: 6, dot: 6, emblem: 22 };

/** Montserrat's line, and what a TextView adds above and below its text, in ems. */
export const LINE = 1.219;
export const FONT_PADDING = { top: 0.12, bottom: 0.25 };
/** How much of that padding is taken back. The rest keeps accents and the dot of "ọ" whole. */
export const TRIM = { top: 0.08, bottom: 0.17 };
const LEADING = FONT_PADDING.top + FONT_PADDING.bottom - TRIM.top - TRIM.bottom;

// The share of extra room that goes to larger type. The rest goes to longer names.
const GROWTH = 0.45;
const WIDE = 210;
const MOST_LINES = 4;

export type Fit = ReturnType<typeof fitFace>;

export const heightOf = (style: keyof typeof TYPE, lines = 1) =>
  TYPE[style].fontSize * (lines * LINE + LEADING);

function linesIn(room: number, style: keyof typeof TYPE) {
  const lines = Math.floor((room / TYPE[style].fontSize - LEADING) / LINE);
  return Math.min(MOST_LINES, Math.max(1, lines));
}

/**
 * A widget is a picture that neither scrolls nor shrinks its parts, so lines are shared out here.
 * The system's text size is followed as far as everything still fits.
 */
export function fitFace(
  face: WidgetFace,
  size: WidgetSize,
  smallest: WidgetSize,
  fontScale: number
) {
  const most = Math.max(1, Math.min(size.width / smallest.width, size.height / smallest.height));
  const zoom = Math.min(most, (1 + (most - 1) * GROWTH) * fontScale);
  const header = heightOf('eyebrow') + (face.headline ? heightOf('headline') : MEASURES.emblem / 2);
  const room =
    size.height / zoom - 2 * MEASURES.top - header - face.notes.length * heightOf('note');
  const rowRoom = room / Math.max(1, face.rows.length);
  const rowLines = linesIn(rowRoom, 'row');
  return {
    zoom,
    rowLines,
    wide: size.width / zoom >= WIDE,
    rowGap: Math.min(MEASURES.gap, Math.max(0, rowRoom - heightOf('row', rowLines))),
    titleLines: linesIn(room, 'title'),
  };
}
