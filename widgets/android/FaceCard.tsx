// The widget library calls these as plain functions: no hooks, and no React Compiler.
'use no memo';

import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { Radius } from '@/constants/theme/Metrics';
import type { WidgetFace } from '@/core/widgets/faces';
import { MARKET_DAYS } from '@/types/date.types';
import { petalPaths } from '@/utils/emblem';

import type { Inks } from '../inks';
import { heightOf, MEASURES, TRIM, TYPE, type Fit } from './fit';

interface Look {
  fit: Fit;
  inks: Inks;
}

interface WordsProps extends Look {
  text: string;
  variant: keyof typeof TYPE;
  ink?: keyof Inks;
  lines?: number;
  enlarged?: number;
}

// Faint enough for muted text over it to keep a contrast of 4.5:1.
const WATERMARK_OPACITY = 0.65;
const ACROSS = { flexDirection: 'row', width: 'match_parent' } as const;
const REST_OF_ROW = { flex: 1, width: 0 };
const FILL = { width: 'match_parent', height: 'match_parent', borderRadius: Radius.sheet } as const;

function Words({ text, variant, ink = 'text', lines = 1, enlarged = 1, fit, inks }: WordsProps) {
  const fontSize = TYPE[variant].fontSize * fit.zoom * enlarged;
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{
        ...TYPE[variant],
        fontSize,
        color: inks[ink],
        marginTop: -TRIM.top * fontSize,
        marginBottom: -TRIM.bottom * fontSize,
      }}
    />
  );
}

const emblemSvg = (fills: string[], viewBox: string, opacity = 1) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill-opacity="${opacity}">${petalPaths(fills)}</svg>`;

/** The emblem, large and faint, running off the right edge. */
function Watermark({ fit, inks }: Look) {
  const side = MEASURES.watermark * fit.zoom;
  return (
    <FlexWidget style={{ ...FILL, alignItems: 'flex-end', justifyContent: 'center' }}>
      <SvgWidget
        svg={emblemSvg(
          MARKET_DAYS.map(() => inks.washFrom),
          '-98 -62 124 124',
          WATERMARK_OPACITY
        )}
        style={{ width: side, height: side }}
      />
    </FlexWidget>
  );
}

function Heading({ face, ...look }: Look & { face: WidgetFace }) {
  const { fit, inks } = look;
  const side = MEASURES.emblem * fit.zoom;
  const fills = face.petals.map((lit) => (lit ? inks.petal : inks.unlitPetal));
  return (
    <FlexWidget style={{ ...ACROSS, alignItems: 'center' }}>
      <FlexWidget style={REST_OF_ROW}>
        <Words variant="eyebrow" ink="accent" text={face.eyebrow.toUpperCase()} {...look} />
        {fit.headline && (
          <Words variant="headline" text={fit.headline} enlarged={fit.headlineZoom} {...look} />
        )}
      </FlexWidget>
      {fit.hasEmblem && (
        <FlexWidget style={{ alignItems: 'center' }}>
          <SvgWidget
            svg={emblemSvg(fills, '-62 -62 124 124')}
            style={{ width: side, height: side }}
          />
          {face.market && <Words variant="market" text={face.market} {...look} />}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

interface LineProps extends Look {
  row: WidgetFace['rows'][number];
  lines?: number;
}

function ObservanceLine({ row, lines, ...look }: LineProps) {
  const { zoom, gap } = look.fit;
  const dot = MEASURES.dot * zoom;
  return (
    <FlexWidget style={{ ...ACROSS, marginTop: gap * zoom, flexGap: MEASURES.gap * zoom }}>
      <FlexWidget
        style={{
          width: dot,
          height: dot,
          borderRadius: dot / 2,
          marginTop: (heightOf('row') * zoom - dot) / 2,
          backgroundColor: look.inks[row.kind],
        }}
      />
      <FlexWidget style={REST_OF_ROW}>
        <Words variant="row" text={row.text} lines={lines} {...look} />
      </FlexWidget>
      {row.tag && <Words variant="row" ink="muted" text={row.tag} {...look} />}
    </FlexWidget>
  );
}

export function FaceCard({ face, link, ...look }: Look & { face: WidgetFace; link: string }) {
  const { fit, inks } = look;
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={face.spokenLabel}
      style={{ ...FILL, backgroundColor: inks.card }}
    >
      {!fit.hasEmblem && <Watermark {...look} />}
      <FlexWidget
        style={{
          ...FILL,
          paddingHorizontal: MEASURES.side * fit.zoom,
          paddingVertical: MEASURES.top * fit.zoom,
          backgroundGradient: { from: inks.washFrom, to: inks.washTo, orientation: 'TL_BR' },
        }}
      >
        <Heading face={face} {...look} />
        <FlexWidget style={{ flex: 1, height: 0 }} />
        {face.rows.map((row, place) => (
          <ObservanceLine key={place} row={row} lines={fit.lines[place]} {...look} />
        ))}
        {face.title && <Words variant="title" text={face.title} lines={fit.lines[0]} {...look} />}
        {face.notes.map((note) => (
          <Words key={note} variant="note" ink="muted" text={note} {...look} />
        ))}
      </FlexWidget>
    </OverlapWidget>
  );
}
