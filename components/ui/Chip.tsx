import { View } from 'react-native';

import { Radius, Space } from '@/constants/theme/Metrics';
import type { TintName } from '@/constants/theme/Palettes';
import { themedStyles } from '@/hooks/themedStyles';
import { mapValues } from '@/utils/mapValues';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Said in place of a label that is cut short. */
  spokenLabel?: string;
  tint?: TintName;
}

interface GroupProps<Value> {
  /** Spoken as the name of the group. */
  label: string;
  options: readonly Option<Value>[];
}

/** Chips of which one is chosen. */
export function ChoiceChips<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value; onChange(value: Value): void }) {
  return <Chips {...group} chosen={[value]} onPress={onChange} />;
}

/** Chips that are each on or off. */
export function ToggleChips<Value>({
  values,
  onToggle,
  ...group
}: GroupProps<Value> & { values: readonly Value[]; onToggle(value: Value): void }) {
  return <Chips {...group} several chosen={values} onPress={onToggle} />;
}

interface ChipsProps<Value> extends GroupProps<Value> {
  chosen: readonly Value[];
  several?: boolean;
  onPress(value: Value): void;
}

function Chips<Value>({ label, options, chosen, several, onPress }: ChipsProps<Value>) {
  const styles = useStyles();
  const chosenStyles = useChosenStyles();
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(({ value, tint = 'accent', ...option }) => {
        const on = chosen.includes(value);
        return (
          <Tappable
            key={String(value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            aria-label={option.spokenLabel}
            onPress={() => onPress(value)}
            style={styles.target}
          >
            <View style={[styles.chip, on && chosenStyles[tint]]}>
              {several && <Icon name={on ? 'check' : 'add'} size="sm" ink={on ? tint : 'muted'} />}
              <AppText variant="chip" ink={on ? tint : 'muted'} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useChosenStyles = themedStyles(({ tints }) =>
  mapValues(tints, ({ wash, solid }) => ({ backgroundColor: wash, borderColor: solid }))
);

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Space.sm },
  target: { maxWidth: '100%', paddingVertical: Space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.xs,
    paddingVertical: Space.sm,
    paddingHorizontal: Space.md,
    borderRadius: Radius.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  label: { flexShrink: 1 },
}));
