import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconSize, Radius } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';
import { themedStyles } from '@/hooks/themedStyles';
import { mapValues } from '@/utils/mapValues';

import type { Ink } from './AppText';
import { Glyph } from './Glyph';
import type { IconName } from './MaterialGlyph';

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

const TILE_ICON = { small: 'md', medium: 'lg', large: 'xl' } as const;

interface TileProps {
  name: IconName;
  tint?: TintName;
  size?: keyof typeof TILE_ICON;
}

export function IconTile({ name, tint = 'neutral', size = 'medium' }: TileProps) {
  return (
    <View style={[styles.tile, styles[size], useWashStyles()[tint]]}>
      <Icon name={name} size={TILE_ICON[size]} ink={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.tile },
  small: { width: 34, height: 34 },
  medium: { width: 42, height: 42 },
  large: { width: 76, height: 76, borderRadius: Radius.sheet },
});
