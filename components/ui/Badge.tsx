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
  const wash = useWashStyles()[tint];
  const text = (
    <AppText variant="badge" ink={tint} style={icon ? styles.label : [styles.badge, wash]}>
      {label}
    </AppText>
  );
  if (!icon) return text;
  return (
    <View style={[styles.badge, styles.withIcon, wash]}>
      <Icon name={icon} size="xs" ink={tint} />
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xxs,
    borderRadius: Radius.badge,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: Space.xs },
  label: { flexShrink: 1 },
});
