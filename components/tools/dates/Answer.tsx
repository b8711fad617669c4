import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DateHero } from '@/components/day/DateHero';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RoundButton } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { LIVE_REGION } from '@/components/ui/speech';
import { Links } from '@/constants/Links';
import { isLeapYear, yearOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

export function LeapFlags({ dates }: { dates: readonly CivilDate[] }) {
  return (
    <Row wrap gap="xs">
      {[...new Set(dates.map(yearOf))].map((year) =>
        isLeapYear(year) ? (
          <Badge
            key={year}
            tint="success"
            icon="check"
            label={t('tools.dates.leapYear', { year })}
          />
        ) : (
          <Badge key={year} label={t('tools.dates.commonYear', { year })} />
        )
      )}
    </Row>
  );
}

/** An answer that is a date. It stands above the fields, where the keyboard cannot cover it. */
export function DateAnswer({ date, caption }: { date: CivilDate; caption: string }) {
  useAnnouncement(formatDate(date, 'full'));
  return (
    <Column testID="answer" {...LIVE_REGION}>
      <DateHero date={date}>
        <Row>
          <Column grow gap="xs">
            <AppText variant="meta">{caption}</AppText>
            <LeapFlags dates={[date]} />
          </Column>
          <RoundButton
            icon="calendar-month"
            label={t('tools.dates.openInCalendar')}
            onPress={() => router.navigate(Links.calendar(date))}
          />
        </Row>
      </DateHero>
    </Column>
  );
}

/** An answer that is a figure or a word. */
export function Answer({ text, children }: { text: string; children: ReactNode }) {
  useAnnouncement(text);
  return (
    <Hero testID="answer" {...LIVE_REGION}>
      <AppText variant="display">{text}</AppText>
      {children}
    </Hero>
  );
}

/** Holds a `DateAnswer`'s place, so that the fields beneath do not jump while they are edited. */
export function NoAnswer({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <Hero testID="answer" {...LIVE_REGION} style={styles.held}>
      <AppText variant="row" center>
        {text}
      </AppText>
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  held: { minHeight: 150, alignItems: 'center', justifyContent: 'center' },
});
