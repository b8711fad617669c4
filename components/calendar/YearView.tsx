import { StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme/Metrics';
import { yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { includes, monthsOf } from '@/core/dates/ranges';
import { useMarketLabel } from '@/hooks/useMarketLabel';
import { useWeekStart } from '@/hooks/useSetting';
import { spoken, t } from '@/utils/i18n';

import type { SelectionProps } from './calendar.types';
import { MiniMonth } from './MiniMonth';

export function YearView({ date, today, onSelect }: SelectionProps) {
  const weekStart = useWeekStart();
  const marketLabel = useMarketLabel();
  return (
    <View style={styles.months}>
      {monthsOf(yearOf(date)).map((month, i) => (
        <MiniMonth
          key={i}
          first={month.from}
          weekStart={weekStart}
          selected={includes(month, date) ? date : null}
          today={includes(month, today) ? today : null}
          spokenLabel={t('calendar.monthBegins', {
            month: formatDate(month.from, 'monthYear'),
            day: spoken(formatDate(month.from, 'weekday'), marketLabel(month.from)),
          })}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: Space.lg,
  },
});
