import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ColorValue } from 'react-native';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: ColorValue;
}

export const MaterialGlyph = (props: GlyphProps) => <MaterialIcons aria-hidden {...props} />;
