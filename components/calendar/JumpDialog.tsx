import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { DateField } from '@/components/ui/MomentFields';
import { Tappable } from '@/components/ui/Tappable';
import { YearStepper } from '@/components/ui/YearStepper';
import { Radius } from '@/constants/theme/Metrics';
import { addMonths, monthOf, yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { includes, monthsOf } from '@/core/dates/ranges';
import { themedStyles } from '@/hooks/themedStyles';
import { t } from '@/utils/i18n';

import type { SelectionProps } from './calendar.types';

export function JumpDialog({
  date,
  today,
  onSelect,
  onClose,
}: SelectionProps & { onClose(): void }) {
  const styles = useStyles();
  const [target, setTarget] = useState(date);
  const year = yearOf(target);
  return (
    <ConfirmDialog
      title={t('calendar.jump')}
      confirmLabel={t('calendar.go')}
      onClose={onClose}
      onConfirm={() => {
        onSelect(target);
        onClose();
      }}
    >
      <YearStepper
        year={year}
        onChange={(next) => setTarget(addMonths(target, 12 * (next - year)))}
      />
      <View role="radiogroup" aria-label={t('calendar.views.month')} style={styles.months}>
        {monthsOf(year).map((month, i) => {
          const on = includes(month, target);
          return (
            <Tappable
              key={i}
              role="radio"
              aria-checked={on}
              aria-label={formatDate(month.from, 'month')}
              onPress={() => setTarget(addMonths(target, i + 1 - monthOf(target)))}
              style={[styles.month, includes(month, today) && styles.current, on && styles.on]}
            >
              <AppText
                variant="label"
                ink={on ? 'onFill' : 'text'}
                center
                maxFontSizeMultiplier={1.5}
              >
                {formatDate(month.from, 'monthShort')}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      <DateField label={t('calendar.exactDate')} value={target} onChange={setTarget} />
    </ConfirmDialog>
  );
}

const useStyles = themedStyles((palette) => ({
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%', borderRadius: Radius.full },
  current: { borderWidth: 1.5, borderColor: palette.tints.accent.solid },
  on: { borderWidth: 0, backgroundColor: palette.fill },
}));
