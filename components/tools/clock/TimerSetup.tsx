import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { MINUTE_MS } from '@/constants/Durations';
import { Space } from '@/constants/theme/Metrics';
import { TextStyles } from '@/constants/theme/TextStyles';
import {
  LENGTH_UNITS,
  lengthInWords,
  MAX_TIMER_HOURS,
  readLength,
  typedLength,
} from '@/core/clocks/length';
import { t } from '@/utils/i18n';

const PRESETS = [1, 3, 5, 10, 15, 30, 45, 60].map((minutes) => minutes * MINUTE_MS);

interface Props {
  lastMs: number;
  mainButton: Ref<View>;
  onStart(ms: number): void;
}

export function TimerSetup({ lastMs, mainButton, onStart }: Props) {
  const [typed, setTyped] = useState(() => typedLength(lastMs));
  // Fields pass through zero while they are retyped, so nothing is wrong until Start is pressed.
  const [tried, setTried] = useState(false);
  const length = readLength(typed);
  const isUsable = typeof length === 'number';
  const problem =
    tried && !isUsable ? t(`tools.timer.${length}`, { hours: MAX_TIMER_HOURS }) : null;
  const start = () => (isUsable ? onStart(length) : setTried(true));

  return (
    <>
      <Column>
        <Row wrap>
          {LENGTH_UNITS.map((unit) => (
            <View key={unit} style={styles.third}>
              <TextField
                label={t(`tools.timer.${unit}`)}
                value={typed[unit]}
                onChange={(text) => setTyped({ ...typed, [unit]: text })}
                onSubmitEditing={start}
                wrong={!!problem}
                inputMode="numeric"
                selectTextOnFocus
                style={styles.figure}
              />
            </View>
          ))}
        </Row>
        <FieldError text={problem} />
      </Column>
      <Section title={t('tools.timer.presets')}>
        <ChoiceChips
          label={t('tools.timer.presets')}
          options={PRESETS.map((value) => ({ value, label: lengthInWords(value) }))}
          value={isUsable ? length : 0}
          onChange={(ms) => setTyped(typedLength(ms))}
        />
      </Section>
      <Column gap="lg">
        <Button ref={mainButton} icon="play-arrow" label={t('tools.clock.start')} onPress={start} />
        <AppText variant="meta" ink="muted" center>
          {t('tools.timer.rings')}
        </AppText>
      </Column>
    </>
  );
}

const { fontFamily, fontSize } = TextStyles.display;

const styles = StyleSheet.create({
  third: { flexGrow: 1, minWidth: '30%' },
  // No width of its own, so that only a label in large text makes the row wrap.
  figure: {
    width: 0,
    minWidth: '100%',
    paddingVertical: Space.lg,
    textAlign: 'center',
    fontFamily,
    fontSize,
  },
});
