import {
  Children,
  isValidElement,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type OverlapWidgetProps,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

import { FONT_PADDING, LINE } from '@/widgets/android/fit';

const lengthOf = (length: string | number | undefined) =>
  length === 'match_parent' ? '100%' : length;

const branches = (children: ReactNode) =>
  Children.map(children, (child) => <TreeView tree={child} />);

/** As in Android's LinearLayout, children neither stretch nor shrink unless they have a weight. */
function FlexView({ style = {}, children }: FlexWidgetProps) {
  const {
    flex,
    flexGap,
    paddingHorizontal,
    paddingVertical,
    backgroundGradient: wash,
    ...same
  } = style;
  const css: CSSProperties = {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'flex-start',
    boxSizing: 'border-box',
    gridArea: '1 / 1',
    ...same,
    flex: `${flex ?? 0} 0 auto`,
    width: lengthOf(style.width),
    height: lengthOf(style.height),
    gap: flexGap,
    paddingInline: paddingHorizontal,
    paddingBlock: paddingVertical,
    backgroundImage: wash && `linear-gradient(to bottom right, ${wash.from}, ${wash.to})`,
  };
  return <div style={css}>{branches(children)}</div>;
}

function OverlapView({ style, accessibilityLabel, clickActionData, children }: OverlapWidgetProps) {
  const css: CSSProperties = {
    ...style,
    display: 'grid',
    gridTemplate: '100% / 100%',
    width: lengthOf(style?.width),
    height: lengthOf(style?.height),
    textDecoration: 'none',
  };
  return (
    <a href={String(clickActionData?.uri)} aria-label={accessibilityLabel} style={css}>
      {branches(children)}
    </a>
  );
}

function TextView({ text, maxLines, style }: TextWidgetProps) {
  const css: CSSProperties = {
    ...style,
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: maxLines,
    overflow: 'hidden',
    overflowWrap: 'anywhere',
    // Android cuts a line short at any letter.
    wordBreak: maxLines === 1 ? 'break-all' : 'normal',
    flex: 'none',
    maxWidth: '100%',
    lineHeight: LINE,
    marginTop: `calc(${FONT_PADDING.top}em + ${style?.marginTop ?? 0}px)`,
    marginBottom: `calc(${FONT_PADDING.bottom}em + ${style?.marginBottom ?? 0}px)`,
  };
  return <p style={css}>{text}</p>;
}

function SvgView({ svg, style }: SvgWidgetProps) {
  return <img alt="" style={style} src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />;
}

/** Draws an Android widget's own element tree with the browser's boxes. */
export function TreeView({ tree }: { tree: ReactNode }) {
  if (!isValidElement(tree)) return null;
  const { type, props } = tree;
  if (type === FlexWidget) return <FlexView {...(props as FlexWidgetProps)} />;
  if (type === OverlapWidget) return <OverlapView {...(props as OverlapWidgetProps)} />;
  if (type === TextWidget) return <TextView {...(props as TextWidgetProps)} />;
  if (type === SvgWidget) return <SvgView {...(props as SvgWidgetProps)} />;
  return <TreeView tree={(type as (props: unknown) => ReactElement)(props)} />;
}
