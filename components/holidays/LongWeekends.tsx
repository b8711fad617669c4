import { router } from 'expo-router';
import { useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { addDays, yearOf } from '@/core/dates/civil';
import { yearRange } from '@/core/dates/ranges';
import { bridgeIdeas, longWeekends } from '@/core/days-off/breaks';
import type { Break } from '@/core/days-off/daysOff.types';
import { bookableIn } from '@/core/days-off/years';
import { t } from '@/utils/i18n';

import { BreakList } from './BreakList';
import type { PeriodProps } from './holidays.types';
import { NeighbourYear } from './NeighbourYear';

export function LongWeekends({
  calendar,
  year,
  today,
  country,
}: PeriodProps & { country: string }) {
  const isThisYear = year === yearOf(today);
  const [all, bridges] = useMemo(
    () => [longWeekends(calendar, yearRange(year)), bridgeIdeas(calendar, bookableIn(year, today))],
    [calendar, year, today]
  );
  const isOver = (run: Break) => isThisYear && run.to < today;
  const ahead = all.filter((run) => !isOver(run));

  // If the year ends on a day off, next year's first holiday could make a break of it.
  const { to: last } = yearRange(year);
  const lacking = new Set([
    ...ahead.map(({ missingYear }) => missingYear),
    calendar.on(last).off ? calendar.missingYear({ from: last, to: addDays(last, 1) }) : null,
  ]);

  const section = (name: 'ahead' | 'all' | 'bridges' | 'past', breaks: Break[]) =>
    breaks.length > 0 && (
      <Section title={t(`holidays.breaks.${name}`)} testID={`breaks-${name}`}>
        <BreakList breaks={breaks} />
      </Section>
    );

  return (
    <>
      {section(isThisYear ? 'ahead' : 'all', ahead) || (
        <EmptyState
          icon="weekend"
          title={t(isThisYear ? 'holidays.breaks.noneAhead' : 'holidays.breaks.none')}
          body={t('holidays.breaks.noneBody')}
          action={{
            label: t('holidays.breaks.plan'),
            onPress: () => router.setParams({ view: 'leave' }),
          }}
        />
      )}
      {[...lacking].map(
        (other) =>
          other !== null && <NeighbourYear key={country + other} country={country} year={other} />
      )}
      {section('bridges', bridges)}
      {section('past', all.filter(isOver))}
    </>
  );
}
