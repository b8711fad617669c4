// The widget library calls these as plain functions: no hooks, and no React Compiler.
'use no memo';

import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { Radius } from '@/constants/theme/Metrics';
import type { WidgetFace } from '@/core/widgets/faces';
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
}

const ACROSS = { flexDirection: 'row', width: 'match_parent' } as const;
const REST_OF_ROW = { flex: 1, width: 0 };
const FILL = { width: 'match_parent', height: 'match_parent', borderRadius: Radius.sheet } as const;

function Words({ text, variant, ink = 'text', lines = 1, fit, inks }: WordsProps) {
  const fontSize = TYPE[variant].fontSize * fit.zoom;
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

function Heading({ face, ...look }: Look & { face: WidgetFace }) {
  const { fit, inks } = look;
  const headline = fit.wide ? face.headline : face.shortHeadline;
  const side = MEASURES.emblem * fit.zoom;
  const petals = petalPaths(face.petals.map((lit) => (lit ? inks.petal : inks.unlitPetal)));
  return (
    <FlexWidget style={{ ...ACROSS, alignItems: 'center' }}>
      <FlexWidget style={REST_OF_ROW}>
        <Words variant="eyebrow" ink="accent" text={face.eyebrow.toUpperCase()} {...look} />
        {headline && <Words variant="headline" text={headline} {...look} />}
      </FlexWidget>
      {(fit.wide || face.market) && (
        <FlexWidget style={{ alignItems: 'center' }}>
          <SvgWidget
            svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-62 -62 124 124">${petals}</svg>`}
            style={{ width: side, height: side }}
          />
          {face.market && <Words variant="market" text={face.market} {...look} />}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function ObservanceLine({ row, ...look }: Look & { row: WidgetFace['rows'][number] }) {
  const { zoom, rowGap, rowLines } = look.fit;
  const dot = MEASURES.dot * zoom;
  return (
    <FlexWidget style={{ ...ACROSS, marginTop: rowGap * zoom, flexGap: MEASURES.gap * zoom }}>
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
        <Words variant="row" text={row.text} lines={rowLines} {...look} />
      </FlexWidget>
      {row.tag && <Words variant="row" ink="muted" text={row.tag} {...look} />}
    </FlexWidget>
  );
}

export function FaceCard({ face, link, ...look }: Look & { face: WidgetFace; link: string }) {
  const { fit, inks } = look;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={face.spokenLabel}
      style={{ ...FILL, backgroundColor: inks.card }}
    >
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
          <ObservanceLine key={place} row={row} {...look} />
        ))}
        {face.title && <Words variant="title" text={face.title} lines={fit.titleLines} {...look} />}
        {face.notes.map((note) => (
          <Words key={note} variant="note" ink="muted" text={note} {...look} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
