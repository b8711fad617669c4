import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { Links } from '@/constants/Links';
import { Size, Space } from '@/constants/theme/Metrics';
import { dayOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { datesIn } from '@/core/dates/ranges';
import { nameWithPlace } from '@/data/countries/places';
import { useDayGlance, type DayGlance } from '@/hooks/useDayGlance';
import { useViewer } from '@/hooks/useSetting';
import type { CivilDate, DateRange } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { KindDot } from './KindDot';

export function WeekView({ range, today }: { range: DateRange; today: CivilDate }) {
  const glanceAt = useDayGlance(range);
  const title = t('dates.range', {
    from: formatDate(range.from, 'dayMonth'),
    to: formatDate(range.to, 'dayMonth'),
  });
  return (
    <Section title={title}>
      <RowGroup>
        {datesIn(range).map((date, i) => (
          <WeekRow key={i} day={glanceAt(date)} isToday={date === today} />
        ))}
      </RowGroup>
    </Section>
  );
}

function WeekRow({ day, isToday }: { day: DayGlance; isToday: boolean }) {
  const viewer = useViewer();
  const unlisted = day.count - day.top.length;
  return (
    <Tappable
      testID={`week-${day.date}`}
      aria-label={day.spokenLabel}
      onPress={() => router.navigate(Links.day(day.date))}
      style={styles.row}
    >
      <View style={styles.date}>
        <AppText variant="section" ink={isToday ? 'accent' : 'muted'}>
          {formatDate(day.date, 'weekdayShort')}
        </AppText>
        <AppText variant="figure" ink={isToday ? 'accent' : 'text'}>
          {dayOf(day.date)}
        </AppText>
        {day.market && (
          <AppText variant="badge" ink="muted">
            {day.market}
          </AppText>
        )}
      </View>
      <Column grow gap="xxs">
        {day.top.map(({ observance }) => (
          <Row key={observance.id}>
            <KindDot kind={observance.kind} />
            <AppText variant="chip" style={styles.name}>
              {nameWithPlace(observance, viewer)}
            </AppText>
          </Row>
        ))}
        {(unlisted > 0 || day.count === 0) && (
          <AppText variant="meta" ink="muted">
            {day.count === 0
              ? t('calendar.nothingMarked')
              : t('calendar.andMore', { count: unlisted })}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md, padding: Space.md },
  date: { alignItems: 'center', minWidth: Size.target },
  name: { flex: 1 },
});
