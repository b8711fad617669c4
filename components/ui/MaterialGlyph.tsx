import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { IconSize } from '@/constants/theme/Metrics';
import { mapValues } from '@/utils/mapValues';

import { useInkStyles, type Ink } from './AppText';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface GlyphProps {
  name: IconName;
  size: keyof typeof IconSize;
  ink: Ink;
}

/** One `Text`. The font is in before any screen, so the library's check for it would be waste. */
export function MaterialGlyph({ name, size, ink, style }: GlyphProps & Pick<TextProps, 'style'>) {
  const look = [sizes[size], useInkStyles()[ink], style];
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={look}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
}

const sizes = StyleSheet.create(
  mapValues(IconSize, (fontSize) => ({ fontSize, fontFamily: MaterialIcons.getFontFamily() }))
);
