import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Radius, Size } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';

interface Props<Value> {
  label: string;
  /** An option with no colours is drawn as "none". */
  options: readonly { value: Value; label: string; colours: readonly string[] }[];
  value: Value;
  onChange(value: Value): void;
}

export function Swatches<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Tappable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.ring, option.value === value && styles.chosen]}
        >
          <View style={styles.disc}>
            {option.colours.length === 0 && <Icon name="block" />}
            {option.colours.map((backgroundColor, i) => (
              <View key={i} style={[styles.stripe, { backgroundColor }]} />
            ))}
          </View>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: {
    width: Size.target,
    height: Size.target,
    padding: 2,
    borderRadius: Radius.full,
    borderWidth: 2,
    borderColor: palette.page,
  },
  chosen: { borderColor: palette.fill },
  disc: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.full,
    borderWidth: 1,
    borderColor: palette.inputOutline,
  },
  stripe: { flex: 1, alignSelf: 'stretch' },
}));
