import { StyleSheet, Text, type TextProps } from 'react-native';

import type { TintName } from '@/constants/theme/Palettes';
import { TextStyles, type TextVariant } from '@/constants/theme/TextStyles';
import { themedStyles } from '@/hooks/themedStyles';
import { mapValues } from '@/utils/mapValues';

export type Ink = 'text' | 'muted' | 'icon' | 'link' | 'onFill' | TintName;

export const useInkStyles = themedStyles(({ text, muted, icon, link, onFill, tints }) =>
  mapValues(
    { text, muted, icon, link, onFill, ...mapValues(tints, (tint) => tint.text) },
    (color) => ({ color })
  )
);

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

export function AppText({ variant = 'body', ink = 'text', center, style, ...rest }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[styles[variant], useInkStyles()[ink], center && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...TextStyles, centered: { textAlign: 'center' } });
