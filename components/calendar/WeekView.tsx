import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Flag } from '@/components/countries/Flag';
import { DateBlock } from '@/components/day/DateBlock';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { hasLargeText } from '@/components/ui/largeText';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { Links } from '@/constants/Links';
import { Space } from '@/constants/theme/Metrics';
import { formatDate } from '@/core/dates/format';
import { datesIn } from '@/core/dates/ranges';
import { byFeast } from '@/core/days-off/feasts';
import { nameWithPlace } from '@/data/countries/places';
import { useDayGlance, type DayGlance } from '@/hooks/useDayGlance';
import { useViewer } from '@/hooks/useSetting';
import type { CivilDate, DateRange } from '@/types/date.types';
import { firstFew, spoken, t } from '@/utils/i18n';

import { KindDot } from './KindDot';

const REMINDERS_NAMED = 2;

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
  const large = hasLargeText();
  const unlisted = day.count - day.top.length;
  const others = day.top.filter(({ observance }) =>
    day.daysOff.every(({ key }) => key !== observance.id)
  );
  return (
    <Tappable
      testID={`week-${day.date}`}
      aria-label={spoken(
        day.spokenLabel,
        day.count > 1 && t('observances.count', { count: day.count }),
        isToday && t('calendar.today')
      )}
      onPress={() => router.navigate(Links.day(day.date))}
      style={large ? styles.stack : styles.row}
    >
      <DateBlock date={day.date} highlighted={isToday} />
      <Column grow={!large} gap="xxs">
        {byFeast(day.daysOff).map((feast) => (
          <Row key={feast[0].key} wrap gap="xs">
            {feast.map(({ countryCode }) => (
              <Flag key={countryCode} code={countryCode} variant="chip" />
            ))}
            <AppText variant="chip" ink="accent" style={styles.holiday}>
              {feast[0].name}
            </AppText>
          </Row>
        ))}
        {day.reminders.length > 0 && (
          <Row gap="xs">
            <Icon name="notifications" size="xs" ink="text" />
            <AppText variant="chip" style={styles.name}>
              {firstFew(
                day.reminders.map(({ title }) => title),
                REMINDERS_NAMED
              )}
            </AppText>
          </Row>
        )}
        {others.map(({ observance }) => (
          <Row key={observance.id}>
            <KindDot kind={observance.kind} />
            <AppText variant="chip" style={styles.name}>
              {nameWithPlace(observance, viewer)}
            </AppText>
          </Row>
        ))}
        {(unlisted > 0 || day.count + day.daysOff.length === 0) && (
          <AppText variant="meta" ink="muted">
            {day.count === 0
              ? t('calendar.nothingMarked')
              : t('calendar.andMore', { count: unlisted })}
          </AppText>
        )}
      </Column>
      {!large && <Icon name="chevron-right" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md, padding: Space.md },
  stack: { gap: Space.xs, padding: Space.md },
  holiday: { flexShrink: 1 },
  name: { flex: 1 },
});
