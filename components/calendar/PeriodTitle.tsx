import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import type { CalendarView } from '@/core/dates/views';
import { spoken, t } from '@/utils/i18n';

import type { SelectionProps } from './calendar.types';
import { JumpDialog } from './JumpDialog';

/** The month and year, which open the date picker, and the way back to today. */
export function PeriodTitle({ view, ...selection }: SelectionProps & { view: CalendarView }) {
  const { date, today, onSelect } = selection;
  const [jumping, setJumping] = useState(false);
  const isYear = view === 'year';
  const year = String(yearOf(date));
  return (
    <Row style={styles.row}>
      <Tappable
        aria-label={spoken(isYear ? year : formatDate(date, 'monthYear'), t('calendar.jump'))}
        aria-live="polite"
        onPress={() => setJumping(true)}
        style={styles.title}
      >
        <Row wrap>
          <AppText variant="display">{isYear ? year : formatDate(date, 'month')}</AppText>
          <Row gap="xxs">
            {!isYear && (
              <AppText variant="button" ink="muted">
                {year}
              </AppText>
            )}
            <Icon name="expand-more" />
          </Row>
        </Row>
      </Tappable>
      {date !== today && (
        <Button
          inline
          look="outline"
          label={t('calendar.today')}
          aria-label={t('calendar.goToToday')}
          onPress={() => onSelect(today)}
        />
      )}
      {jumping && <JumpDialog {...selection} onClose={() => setJumping(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
