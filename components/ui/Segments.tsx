import { View } from 'react-native';

import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';

import { AppText } from './AppText';
import type { Option } from './Chip';
import { PINNED_TEXT_SCALE } from './largeText';
import { TAB_ROLE } from './speech';
import { Tappable } from './Tappable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The capsule switch between a screen's views. */
export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Tappable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={on}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, on && styles.on]}>
              <AppText
                variant="chip"
                ink={on ? 'onFill' : 'muted'}
                center
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: Space.xs,
    borderRadius: Size.target / 2,
    backgroundColor: palette.inset,
  },
  target: { flexGrow: 1, paddingVertical: Space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: Space.sm,
    borderRadius: Radius.full,
  },
  on: { backgroundColor: palette.fill },
}));
