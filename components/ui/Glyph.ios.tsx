import { SymbolView, type SFSymbol } from 'expo-symbols';

import { IconSize } from '@/constants/theme/Metrics';

import { useInkStyles } from './AppText';
import { MaterialGlyph, type GlyphProps, type IconName } from './MaterialGlyph';

// Navigation and common actions look native. Pictures of subjects are the same on every phone.
const SYMBOLS: Partial<Record<IconName, SFSymbol>> = {
  add: 'plus',
  alarm: 'alarm.fill',
  'calendar-month': 'calendar',
  check: 'checkmark',
  'chevron-left': 'chevron.left',
  'chevron-right': 'chevron.right',
  close: 'xmark',
  'content-copy': 'doc.on.doc',
  delete: 'trash',
  'delete-outline': 'trash',
  edit: 'pencil',
  'expand-less': 'chevron.up',
  'expand-more': 'chevron.down',
  flag: 'flag.fill',
  notifications: 'bell.fill',
  pending: 'ellipsis.circle.fill',
  search: 'magnifyingglass',
  settings: 'gearshape.fill',
  share: 'square.and.arrow.up',
  star: 'star.fill',
  'star-border': 'star',
  'wb-sunny': 'sun.max.fill',
};

// A symbol fills its box, while a Material icon has a margin drawn in.
const MARGIN = 0.1;

export function Glyph(props: GlyphProps) {
  const { color } = useInkStyles()[props.ink];
  const symbol = SYMBOLS[props.name];
  if (!symbol) return <MaterialGlyph {...props} />;
  const size = IconSize[props.size];
  const margin = size * MARGIN;
  return (
    <SymbolView
      accessibilityElementsHidden
      name={symbol}
      size={size - 2 * margin}
      tintColor={color}
      style={{ margin }}
    />
  );
}
