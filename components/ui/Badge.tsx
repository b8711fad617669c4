import { StyleSheet, View } from 'react-native';

import { Radius, Space } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';

import { AppText } from './AppText';
import { Icon, useWashStyles, type IconName } from './Icon';

interface Props {
  label: string;
  tint?: TintName;
  icon?: IconName;
}

export function Badge({ label, tint = 'neutral', icon }: Props) {
  return (
    <View style={[styles.badge, useWashStyles()[tint]]}>
      {icon && <Icon name={icon} size="xs" ink={tint} />}
      <AppText variant="badge" ink={tint} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: Space.xs,
    maxWidth: '100%',
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xxs,
    borderRadius: Radius.badge,
  },
  label: { flexShrink: 1 },
});
