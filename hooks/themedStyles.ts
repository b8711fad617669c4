import { StyleSheet } from 'react-native';

import type { Palette } from '@/constants/theme/Palettes';
import { usePalette } from '@/context/PaletteContext';
import { memoize } from '@/utils/memoize';

/** Makes a hook that gives a style sheet in the current theme. Each theme's is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
) {
  const sheetFor = memoize((palette: Palette): Styles => StyleSheet.create(build(palette)), 2);
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
