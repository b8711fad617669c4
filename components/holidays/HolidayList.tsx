import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateBlock } from '@/components/day/DateBlock';
import { RowGroup } from '@/components/ui/Card';
import { LongList } from '@/components/ui/LongList';
import { Section } from '@/components/ui/Section';
import { Space } from '@/constants/theme/Metrics';
import { formatDate } from '@/core/dates/format';
import type { ListedHoliday } from '@/core/days-off/daysOff.types';
import { dotted, t } from '@/utils/i18n';
import { groupBy } from '@/utils/lists';

import { kindOf, reachOf } from './describe';
import { FeastRow } from './FeastRow';
import type { PeriodProps } from './holidays.types';

/** An ordinary year is drawn whole. Only lists like India's, with every region, are recycled. */
const DRAW_DISTANCE = 2500;

interface Props extends Omit<PeriodProps, 'year'> {
  holidays: readonly ListedHoliday[];
}

export function HolidayList({ head, holidays, calendar, today }: Props & { head: ReactElement }) {
  const months = useMemo(
    () => [...groupBy(holidays, ({ date }) => date.slice(0, 7)).values()],
    [holidays]
  );
  return (
    <LongList
      data={months}
      ListHeaderComponent={head}
      renderItem={({ item }) => <Month holidays={item} calendar={calendar} today={today} />}
      drawDistance={DRAW_DISTANCE}
    />
  );
}

const Month = memo(function Month({ holidays, calendar, today }: Props) {
  return (
    <View style={styles.month}>
      <Section title={formatDate(holidays[0]!.date, 'month')}>
        <RowGroup>
          {holidays.map((holiday, i) => (
            <FeastRow
              key={i}
              feast={[holiday]}
              leading={<DateBlock date={holiday.date} highlighted={holiday.date === today} />}
              detail={dotted(
                t(`holidays.types.${kindOf(holiday)}`),
                reachOf(holiday),
                holiday.dayOff &&
                  !calendar.on(holiday.date).off &&
                  t('holidays.reasons.ownWorkingDay')
              )}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({ month: { paddingTop: Space.xl } });
