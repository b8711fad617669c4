import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Size } from '@/constants/theme/Metrics';
import { TextStyles } from '@/constants/theme/TextStyles';
import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { t } from '@/utils/i18n';
import { parseWholeNumber } from '@/utils/typedNumbers';

import { RoundButton } from './Button';
import { FieldError } from './Field';
import { Column, Row } from './Layout';
import { TextBox } from './TextField';

/** Steps through the covered years, or takes one that is typed. */
export function YearStepper({ year, onChange }: { year: number; onChange(year: number): void }) {
  // What is typed, while it is not a year. It lapses when the year changes some other way.
  const [draft, setDraft] = useState<{ text: string; over: number; left?: boolean } | null>(null);
  const typed = draft?.over === year ? draft : null;
  const wrong = !!typed && (typed.left || typed.text.trim().length >= 4);

  function choose(next: number) {
    setDraft(null);
    onChange(next);
    AccessibilityInfo.announceForAccessibility(String(next));
  }

  function take(text: string) {
    const next = parseWholeNumber(text) ?? 0;
    if (next >= FIRST_YEAR && next <= LAST_YEAR) choose(next);
    else setDraft({ text, over: year });
  }

  return (
    <Column gap="xs">
      <Row>
        <RoundButton
          icon="chevron-left"
          label={t('common.previousYear')}
          disabled={year <= FIRST_YEAR}
          onPress={() => choose(year - 1)}
        />
        <TextBox
          label={t('common.year')}
          value={typed?.text ?? String(year)}
          onChange={take}
          onBlur={() => typed && setDraft({ ...typed, left: true })}
          wrong={wrong}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.year}
        />
        <RoundButton
          icon="chevron-right"
          label={t('common.nextYear')}
          disabled={year >= LAST_YEAR}
          onPress={() => choose(year + 1)}
        />
      </Row>
      {wrong && (
        <FieldError text={t('common.yearLimits', { first: FIRST_YEAR, last: LAST_YEAR })} />
      )}
    </Column>
  );
}

const { fontFamily, fontSize } = TextStyles.heading;

const styles = StyleSheet.create({
  year: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.target,
    borderWidth: 1,
    textAlign: 'center',
    fontFamily,
    fontSize,
  },
});
