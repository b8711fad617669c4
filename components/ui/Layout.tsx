import { StyleSheet, View, type ViewProps } from 'react-native';

import { Space } from '@/constants/theme/Metrics';

interface Props extends ViewProps {
  gap?: keyof typeof Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'row', grow, style, ...rest }: Props) {
  return <View style={[{ gap: Space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
