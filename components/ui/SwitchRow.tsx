import { View } from 'react-native';

import { Radius, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';

import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tint' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      mark={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 48,
    padding: Space.xxs,
    borderRadius: Radius.full,
    backgroundColor: palette.tints.neutral.solid,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.fill },
  thumb: { width: 24, height: 24, borderRadius: Radius.full, backgroundColor: palette.onFill },
}));
