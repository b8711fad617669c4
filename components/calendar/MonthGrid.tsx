import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Space } from '@/constants/theme/Metrics';
import { isCovered, monthOf } from '@/core/dates/civil';
import { weekdayName } from '@/core/dates/format';
import { weekdaysFrom, weeksOfMonth } from '@/core/dates/ranges';
import { useDayGlance } from '@/hooks/useDayGlance';
import { useWeekStart } from '@/hooks/useSetting';

import type { SelectionProps } from './calendar.types';
import { GRID_TEXT_SCALE, MonthCell } from './MonthCell';

export const WeekdayInitials = memo(function WeekdayInitials() {
  const weekStart = useWeekStart();
  return (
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
  );
});

export const MonthGrid = memo(function MonthGrid({ date, today, onSelect }: SelectionProps) {
  const weekStart = useWeekStart();
  const weeks = weeksOfMonth(date, weekStart);
  const glanceAt = useDayGlance({ from: weeks[0]?.[0] ?? date, to: weeks.at(-1)?.[6] ?? date });
  return (
    <View testID="month-grid">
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
    </View>
  );
});

const styles = StyleSheet.create({
  // Into the gutter, so that cells are 44 wide on a 320-point screen.
  week: { flexDirection: 'row', marginHorizontal: -Space.row, marginBottom: Space.xxs },
  slot: { flex: 1 },
});
