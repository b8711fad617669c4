import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/countries/Flag';
import { DayReminders } from '@/components/reminders/DayReminders';
import { AppText } from '@/components/ui/AppText';
import { BelowFold } from '@/components/ui/BelowFold';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Space } from '@/constants/theme/Metrics';
import { isCovered, monthOf } from '@/core/dates/civil';
import { weekdayName } from '@/core/dates/format';
import { weekdaysFrom, weeksOfMonth } from '@/core/dates/ranges';
import { useDayGlance } from '@/hooks/useDayGlance';
import { useListedAhead } from '@/hooks/useListedAhead';
import { useViewer, useWeekStart } from '@/hooks/useSetting';
import type { CivilDate } from '@/types/date.types';
import { KINDS } from '@/types/observance.types';
import { t } from '@/utils/i18n';

import type { SelectionProps } from './calendar.types';
import { DayAgenda } from './DayAgenda';
import { DayLink } from './DayLink';
import { KindDot } from './KindDot';
import { GRID_TEXT_SCALE, MonthCell } from './MonthCell';

const WeekdayInitials = memo(function WeekdayInitials() {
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

const Legend = memo(function Legend({ ownDays }: { ownDays: boolean }) {
  const { home } = useViewer();
  return (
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
      {ownDays && (
        <Row gap="xs">
          <Icon name="weekend" size="xs" ink="accent" />
          <AppText variant="tiny" ink="muted">
            {t('holidays.reasons.ownDayOff')}
          </AppText>
        </Row>
      )}
    </Row>
  );
});

const DayLists = memo(function DayLists({ date }: { date: CivilDate }) {
  return (
    <BelowFold>
      <Column gap="lg" testID={`lists-of-${date}`}>
        <DayReminders date={date} />
        <DayAgenda date={date} />
      </Column>
    </BelowFold>
  );
});

export const MonthView = memo(function MonthView({ date, today, onSelect }: SelectionProps) {
  const weekStart = useWeekStart();
  const weeks = weeksOfMonth(date, weekStart);
  const glanceAt = useDayGlance({ from: weeks[0]?.[0] ?? date, to: weeks.at(-1)?.[6] ?? date });
  // The grid answers a tap first, and the list beneath follows.
  const listed = useDeferredValue(date);
  useListedAhead(listed);
  return (
    <>
      <View testID="month-grid">
        <WeekdayInitials />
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
        <Legend ownDays={weeks.flat().some((day) => isCovered(day) && glanceAt(day).isOwnDayOff)} />
      </View>
      <DayLink date={date} />
      <DayLists date={listed} />
    </>
  );
});

const styles = StyleSheet.create({
  // Into the gutter, so that cells are 44 wide on a 320-point screen.
  week: { flexDirection: 'row', marginHorizontal: -Space.row, marginBottom: Space.xxs },
  slot: { flex: 1 },
  legend: { justifyContent: 'center', marginTop: Space.sm },
});
