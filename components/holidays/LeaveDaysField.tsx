import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { TextBox } from '@/components/ui/TextField';
import { Size } from '@/constants/theme/Metrics';
import { MAX_LEAVE_DAYS } from '@/core/days-off/leave';
import { t } from '@/utils/i18n';
import { parseWholeNumber } from '@/utils/typedNumbers';

export function LeaveDaysField({
  value,
  onChange,
}: {
  value: number;
  onChange(days: number): void;
}) {
  // What is typed, while it is not a number that can be used.
  const [draft, setDraft] = useState<string | null>(null);
  const label = t('holidays.leave.days');

  function take(text: string) {
    const days = parseWholeNumber(text) ?? 0;
    const usable = days >= 1 && days <= MAX_LEAVE_DAYS;
    setDraft(usable ? null : text);
    if (usable) onChange(days);
  }

  return (
    <Field
      label={label}
      error={draft === null ? null : t('holidays.leave.limits', { max: MAX_LEAVE_DAYS })}
    >
      <Row>
        <RoundButton
          icon="remove"
          label={t('holidays.leave.fewer')}
          disabled={value <= 1}
          onPress={() => take(String(value - 1))}
        />
        <TextBox
          label={label}
          value={draft ?? String(value)}
          onChange={take}
          wrong={draft !== null}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.days}
        />
        <RoundButton
          icon="add"
          label={t('holidays.leave.more')}
          disabled={value >= MAX_LEAVE_DAYS}
          onPress={() => take(String(value + 1))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { flex: 1, minWidth: 0, minHeight: Size.target, borderWidth: 1, textAlign: 'center' },
});
