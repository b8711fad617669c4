import { memo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { IconSize, Radius } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';
import { themedStyles } from '@/hooks/themedStyles';
import { mapValues } from '@/utils/mapValues';

import type { Ink } from './AppText';
import { Glyph } from './Glyph';
import { MaterialGlyph, type IconName } from './MaterialGlyph';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: keyof typeof IconSize;
  ink?: Ink;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 'md', ink = 'icon' }: IconProps) {
  return <Glyph name={name} size={size} ink={ink} />;
});

/** Each tint's pale ground. */
export const useWashStyles = themedStyles(({ tints }) =>
  mapValues(tints, ({ wash }) => ({ backgroundColor: wash }))
);

const TILES = {
  small: { side: 34, icon: 'md', radius: Radius.tile },
  medium: { side: 42, icon: 'lg', radius: Radius.tile },
  large: { side: 76, icon: 'xl', radius: Radius.sheet },
} as const;

interface TileProps {
  name: IconName;
  tint?: TintName;
  size?: keyof typeof TILES;
}

/** Most rows have one, so the glyph is its own tile and needs no view around it. */
export const IconTile = memo(function IconTile({
  name,
  tint = 'neutral',
  size = 'medium',
}: TileProps) {
  const style = [tiles[size], useWashStyles()[tint]];
  return <MaterialGlyph name={name} size={TILES[size].icon} ink={tint} style={style} />;
});

const tiles = StyleSheet.create(
  mapValues(TILES, ({ side, icon, radius }): TextStyle => ({
    width: side,
    paddingVertical: (side - IconSize[icon]) / 2,
    borderRadius: radius,
    textAlign: 'center',
    includeFontPadding: false,
    flexShrink: 0,
  }))
);
