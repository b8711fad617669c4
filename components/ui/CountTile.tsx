import { StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { hasLargeText } from './largeText';
import { Row } from './Layout';
import { Tappable } from './Tappable';

interface Props {
  value: string | number;
  label: string;
  icon?: IconName;
  tint?: TintName;
  onPress?(): void;
}

/** A figure over its label. Two sit side by side in a wrapping `Row`. */
export function CountTile({ value, label, icon, tint, onPress }: Props) {
  const card = (
    <Card style={styles.card}>
      <Row gap="row">
        {icon && <IconTile name={icon} tint={tint} size="small" />}
        <AppText variant="figure">{value}</AppText>
      </Row>
      <AppText variant="meta" ink="muted">
        {label}
      </AppText>
    </Card>
  );
  const style = [styles.tile, hasLargeText() && styles.alone];
  return onPress ? (
    <Tappable onPress={() => onPress()} style={style}>
      {card}
    </Tappable>
  ) : (
    <View accessible style={style}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130, alignSelf: 'stretch' },
  alone: { flexBasis: '100%' },
  card: { flexGrow: 1, gap: Space.xs, padding: Space.md },
});
