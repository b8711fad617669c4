import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/countries/Flag';
import { DayReminders } from '@/components/reminders/DayReminders';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Space } from '@/constants/theme/Metrics';
import { isCovered, monthOf } from '@/core/dates/civil';
import { weekdayName } from '@/core/dates/format';
import { weekdaysFrom, weeksOfMonth } from '@/core/dates/ranges';
import { useDayGlance } from '@/hooks/useDayGlance';
import { useViewer, useWeekStart } from '@/hooks/useSetting';
import { KINDS } from '@/types/observance.types';
import { t } from '@/utils/i18n';

import type { SelectionProps } from './calendar.types';
import { DayAgenda } from './DayAgenda';
import { DayLink } from './DayLink';
import { KindDot } from './KindDot';
import { GRID_TEXT_SCALE, MonthCell } from './MonthCell';

export function MonthView({ date, today, onSelect }: SelectionProps) {
  const weekStart = useWeekStart();
  const { home } = useViewer();
  const weeks = weeksOfMonth(date, weekStart);
  const glanceAt = useDayGlance({ from: weeks[0]?.[0] ?? date, to: weeks.at(-1)?.[6] ?? date });
  // The grid answers a tap first, and the list beneath follows.
  const listed = useDeferredValue(date);
  return (
    <>
      <View testID="month-grid">
        <View aria-hidden style={styles.week}>
          {weekdaysFrom(weekStart).map((weekday) => (
            <AppText
              key={weekday}
              variant="section"
              ink={weekday === 0 ? 'accent' : 'muted'}
              center
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
              style={styles.slot}
            >
              {weekdayName(weekday, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              isCovered(day) ? (
                <MonthCell
                  key={column}
                  day={glanceAt(day)}
                  selected={day === date}
                  isToday={day === today}
                  outside={monthOf(day) !== monthOf(date)}
                  onSelect={onSelect}
                />
              ) : (
                <View key={column} style={styles.slot} />
              )
            )}
          </View>
        ))}
        <Row aria-hidden wrap style={styles.legend}>
          {KINDS.map((kind) => (
            <Row key={kind} gap="xs">
              <KindDot kind={kind} />
              <AppText variant="tiny" ink="muted">
                {t(`observances.kinds.${kind}`)}
              </AppText>
            </Row>
          ))}
          <Row gap="xs">
            {home && <Flag code={home} variant="tiny" />}
            <AppText variant="tiny" ink="muted">
              {t('holidays.types.public')}
            </AppText>
          </Row>
        </Row>
      </View>
      <DayLink date={date} />
      <DayReminders date={listed} />
      <DayAgenda date={listed} />
    </>
  );
}

const styles = StyleSheet.create({
  // Into the gutter, so that cells are 44 wide on a 320-point screen.
  week: { flexDirection: 'row', marginHorizontal: -Space.row, marginBottom: Space.xxs },
  slot: { flex: 1 },
  legend: { justifyContent: 'center', marginTop: Space.sm },
});
