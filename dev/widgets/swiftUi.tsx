import type { CSSProperties, ReactNode } from 'react';

import { Fonts } from '@/constants/theme/TextStyles';

type Style = CSSProperties & Record<`--${string}`, number>;
type Modifier = Style & { href?: string; label?: string; least?: number };
type Paint = string | { colors: string[] };

interface Props {
  modifiers?: Modifier[];
  children?: ReactNode;
  alignment?: keyof typeof ALIGNMENTS;
  spacing?: number;
  minLength?: number;
  topLeadingRadius?: number;
  topTrailingRadius?: number;
  bottomLeadingRadius?: number;
}

/** Apple's sizes in points by default, and what each step of Dynamic Type adds to both. */
const POINTS = { body: 17, largeTitle: 34 };
const ADDED = { large: 0, xLarge: 2, xxLarge: 4, xxxLarge: 6 };

const ALIGNMENTS = { center: 'center', leading: 'stretch', firstTextBaseline: 'baseline' };

const merged = ({ modifiers = [] }: Props): Modifier => Object.assign({}, ...modifiers);

/** SwiftUI gives a text only the lines that there is room for. */
function shedLines(card: HTMLElement | null) {
  const last = card?.lastElementChild;
  if (!last) return;
  const floor = card.getBoundingClientRect().bottom - parseFloat(card.style.paddingBlock);
  for (const text of card.querySelectorAll('p')) {
    let lines = Number(text.style.webkitLineClamp);
    while (lines > 1 && last.getBoundingClientRect().bottom > floor) {
      text.style.webkitLineClamp = String(--lines);
    }
  }
}

function Stack({ direction, ...props }: Props & { direction: 'row' | 'column' }) {
  const { href, label, ...style } = merged(props);
  const css: CSSProperties = {
    display: 'flex',
    flexDirection: direction,
    alignItems: ALIGNMENTS[props.alignment ?? 'center'],
    gap: props.spacing,
    minWidth: props.alignment && 0,
    ...style,
  };
  if (!href) return <div style={css}>{props.children}</div>;
  const whole = { height: '100%', boxSizing: 'border-box', textDecoration: 'none' } as const;
  return (
    <a
      ref={(card) => shedLines(card)}
      href={href}
      aria-label={label}
      style={{ ...css, ...whole, borderRadius: 22 }}
    >
      {props.children}
    </a>
  );
}

function shrinkToFit(text: HTMLElement | null, least: number) {
  for (let percent = 100; text && percent >= least * 100; percent -= 5) {
    text.style.setProperty('--shrunk', String(percent / 100));
    if (text.scrollHeight <= text.clientHeight + 2) return;
  }
}

function Text(props: Props) {
  const { least = 1, ...style } = merged(props);
  const css = { display: '-webkit-box', WebkitBoxOrient: 'vertical', overflow: 'hidden' } as const;
  return (
    <p
      ref={(text) => shrinkToFit(text, least)}
      style={{ ...css, margin: 0, minHeight: 'min-content', ...style }}
    >
      {props.children}
    </p>
  );
}

const shape = (props: Props, outline: CSSProperties) => (
  <div style={{ flex: 'none', background: 'currentColor', ...outline, ...merged(props) }} />
);

/** The parts of SwiftUI that the iOS layout uses, imitated with the browser's boxes. */
export const swiftUi = (fontScale: number) => ({
  Text,
  HStack: (props: Props) => <Stack direction="row" {...props} />,
  VStack: (props: Props) => <Stack direction="column" {...props} />,
  Spacer: ({ minLength }: Props) => <div style={{ flex: `1 0 ${minLength}px` }} />,
  Circle: (props: Props) => shape(props, { borderRadius: '50%' }),
  UnevenRoundedRectangle: (props: Props) =>
    shape(props, {
      borderTopLeftRadius: props.topLeadingRadius,
      borderTopRightRadius: props.topTrailingRadius,
      borderBottomLeftRadius: props.bottomLeadingRadius,
    }),

  accessibilityElement: () => ({}),
  accessibilityLabel: (label: string) => ({ label }),
  background: (paint: Paint) =>
    typeof paint === 'string'
      ? { backgroundColor: paint }
      : { backgroundImage: `linear-gradient(to bottom right, ${paint.colors})` },
  containerBackground: (backgroundColor: string) => ({ backgroundColor }),
  dynamicTypeSize: ({ max }: { max: keyof typeof ADDED }) => ({
    '--added': Math.min(ADDED[max], (fontScale - 1) * POINTS.body),
  }),
  font: (font: { family: string; size: number; textStyle: keyof typeof POINTS }) => ({
    fontFamily: Fonts[font.family.replace('Montserrat-', '').toLowerCase() as keyof typeof Fonts],
    fontSize: `calc(${font.size}px * (1 + var(--added) / ${POINTS[font.textStyle]}) * var(--shrunk, 1))`,
  }),
  foregroundStyle: (color: string) => ({ color }),
  frame: (size: CSSProperties) => size,
  layoutPriority: (priority: number) => ({ flexShrink: priority > 0 ? 0 : 1 }),
  lineLimit: (lines: number) => ({
    WebkitLineClamp: lines,
    wordBreak: lines === 1 ? 'break-all' : 'break-word',
  }),
  minimumScaleFactor: (least: number) => ({ least }),
  padding: ({ horizontal, vertical }: Record<string, number>) => ({
    paddingInline: horizontal,
    paddingBlock: vertical,
  }),
  rotationEffect: (degrees: number) => ({ rotate: `${degrees}deg` }),
  widgetURL: (href: string) => ({ href }),
});
