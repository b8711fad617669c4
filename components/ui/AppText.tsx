import { Text, type TextProps } from 'react-native';

import type { Palette, TintName } from '@/constants/theme/Palettes';
import { TextStyles, type TextVariant } from '@/constants/theme/TextStyles';
import { usePalette } from '@/context/PaletteContext';

const PLAIN_INKS = ['text', 'muted', 'icon', 'link', 'onFill'] as const;
type PlainInk = (typeof PLAIN_INKS)[number];
export type Ink = PlainInk | TintName;

const isPlain = (ink: Ink): ink is PlainInk => (PLAIN_INKS as readonly Ink[]).includes(ink);

export const inkColor = (palette: Palette, ink: Ink) =>
  isPlain(ink) ? palette[ink] : palette.tints[ink].text;

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  center?: boolean;
}

// Type that starts large need not double to be read, and would break words if it did.
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  digits: 1.1,
  display: 1.3,
  title: 1.5,
  figure: 1.5,
  heading: 1.7,
};
const CENTERED = { textAlign: 'center' } as const;

export function AppText({ variant = 'body', ink = 'text', center, style, ...rest }: Props) {
  const color = inkColor(usePalette(), ink);
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[TextStyles[variant], { color }, center && CENTERED, style]}
      {...rest}
    />
  );
}
