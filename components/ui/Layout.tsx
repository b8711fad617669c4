import { StyleSheet, View, type ViewProps } from 'react-native';

import { Space } from '@/constants/theme/Metrics';
import { mapValues } from '@/utils/mapValues';

interface Props extends ViewProps {
  gap?: keyof typeof Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'row', grow, style, ...rest }: Props) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, grow, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <View
      style={[gaps[gap], grow && styles.grow, styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const gaps = StyleSheet.create(mapValues(Space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
