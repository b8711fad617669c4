import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, RoundButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { moveFocusTo } from '@/components/ui/speech';
import { Tappable } from '@/components/ui/Tappable';
import { yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import type { CalendarView } from '@/core/dates/views';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spoken, t } from '@/utils/i18n';

import type { SelectionProps } from './calendar.types';
import { JumpDialog } from './JumpDialog';

interface Props extends SelectionProps {
  view: CalendarView;
  /** On a narrow screen the arrows share this line, and the rest of it shortens. */
  arrows: ReactNode;
}

/** The month and year, which open the date picker, and the way back to today. */
export function PeriodTitle({ view, arrows, ...selection }: Props) {
  const { date, today, onSelect } = selection;
  const [jumping, setJumping] = useState(false);
  const title = useRef<View>(null);
  const isYear = view === 'year';
  const year = String(yearOf(date));
  const period = isYear ? year : formatDate(date, 'monthYear');
  const fitted = !!arrows && { maxFontSizeMultiplier: 1 };
  useAnnouncement(period);

  function goToToday() {
    moveFocusTo(title.current);
    onSelect(today);
  }

  const todayButton = arrows ? (
    <RoundButton look="outline" icon="today" label={t('calendar.goToToday')} onPress={goToToday} />
  ) : (
    <Button
      inline
      look="outline"
      label={t('calendar.today')}
      aria-label={t('calendar.goToToday')}
      onPress={goToToday}
    />
  );

  return (
    <Row gap="xs">
      <View role="heading" style={styles.heading}>
        <Tappable
          ref={title}
          aria-label={spoken(period, t('calendar.jump'))}
          aria-live="polite"
          onPress={() => setJumping(true)}
        >
          <Row gap={arrows ? 'xs' : 'sm'}>
            <AppText variant="display" {...fitted}>
              {isYear ? year : formatDate(date, arrows ? 'monthShort' : 'month')}
            </AppText>
            <Row gap="xxs">
              {!isYear && (
                <AppText variant="button" ink="muted" {...fitted}>
                  {year}
                </AppText>
              )}
              <Icon name="expand-more" />
            </Row>
          </Row>
        </Tappable>
      </View>
      {date !== today && todayButton}
      {arrows}
      {jumping && <JumpDialog {...selection} onClose={() => setJumping(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1, alignItems: 'flex-start' } });
