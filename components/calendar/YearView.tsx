import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Space } from '@/constants/theme/Metrics';
import { yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { includes, monthsOf } from '@/core/dates/ranges';
import { heatOf } from '@/core/days-off/heat';
import { useHolidays } from '@/hooks/useHolidays';
import { useMarketLabel } from '@/hooks/useMarketLabel';
import { useWeekStart } from '@/hooks/useSetting';
import { useWhenIdle } from '@/hooks/useWhenIdle';
import type { DateRange } from '@/types/date.types';
import { spoken, t } from '@/utils/i18n';

import type { SelectionProps } from './calendar.types';
import { HeatLegend } from './HeatLegend';
import { MiniMonth } from './MiniMonth';
import { YearList } from './YearList';

const MONTHS_IN_SIGHT = 6;

export const YearView = memo(function YearView({
  date,
  today,
  onSelect,
  shown,
}: SelectionProps & { shown: boolean }) {
  const weekStart = useWeekStart();
  const marketLabel = useMarketLabel();
  const book = useHolidays();
  const [asList, setAsList] = useState(false);
  const year = yearOf(date);
  const heat = useMemo(() => heatOf(book, year), [book, year]);
  const months = monthsOf(year).slice(0, useWhenIdle(shown) ? undefined : MONTHS_IN_SIGHT);

  function describe(month: DateRange) {
    const count = [...heat.keys()].filter((day) => includes(month, day)).length;
    return spoken(
      t('calendar.monthBegins', {
        month: formatDate(month.from, 'monthYear'),
        day: spoken(formatDate(month.from, 'weekday'), marketLabel(month.from)),
      }),
      count > 0 && t('calendar.heat.count', { count })
    );
  }

  return (
    <>
      <Row wrap>
        <HeatLegend />
        <Button
          inline
          look="quiet"
          icon={asList ? 'grid-view' : 'list'}
          label={t(asList ? 'calendar.heat.showGrid' : 'calendar.heat.showList')}
          onPress={() => setAsList(!asList)}
        />
      </Row>
      {asList ? (
        <YearList key={year} date={date} />
      ) : (
        <View style={styles.months}>
          {months.map((month, i) => (
            <MiniMonth
              key={i}
              first={month.from}
              weekStart={weekStart}
              selected={includes(month, date) ? date : null}
              today={includes(month, today) ? today : null}
              heat={heat}
              spokenLabel={describe(month)}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: Space.lg,
  },
});
