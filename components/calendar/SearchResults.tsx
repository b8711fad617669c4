import { router } from 'expo-router';
import { memo } from 'react';

import { FeastRow } from '@/components/holidays/FeastRow';
import { HolidayNote } from '@/components/holidays/HolidayNote';
import { ObservanceRow } from '@/components/observances/ObservanceRow';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Links } from '@/constants/Links';
import { clampToCovered } from '@/core/dates/civil';
import { monthRange } from '@/core/dates/ranges';
import type { CalendarView } from '@/core/dates/views';
import { useChoiceFor } from '@/hooks/useChoiceFor';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useMatches, type Match } from '@/hooks/useMatches';
import { useToday } from '@/hooks/useToday';
import { useWhenIdle } from '@/hooks/useWhenIdle';
import type { CivilDate, DateRange } from '@/types/date.types';
import { t } from '@/utils/i18n';

// About a screenful is drawn for each keystroke, and more on request.
const FIRST_PAGE = 6;
const NEXT_PAGE = 30;

/** A search that nobody sees, made while the keyboard rises, so that the first key reads no data. */
export const SearchRehearsal = memo(function SearchRehearsal() {
  useMatches('a', monthRange(clampToCovered(useToday())), FIRST_PAGE);
  return null;
});

interface Props extends DateRange {
  query: string;
  view: CalendarView;
  onJump(date: CivilDate): void;
}

export const SearchResults = memo(function SearchResults({ query, view, from, to, onJump }: Props) {
  const dateLine = useDateLine();
  const [limit, setLimit] = useChoiceFor<number>(query, FIRST_PAGE);
  const { inRange, elsewhere, more } = useMatches(query, { from, to }, limit);
  const room = useWhenIdle(query) === query ? Infinity : FIRST_PAGE;
  const testID = `results-for-${query}`;

  if (inRange.length + elsewhere.length === 0) {
    return (
      <Column testID={testID}>
        <EmptyState
          icon="search-off"
          title={t('calendar.search.nothing')}
          body={t('common.noMatches')}
        />
      </Column>
    );
  }

  const rows = (found: Match[]) => (
    <RowGroup>
      {found.map((match, i) => {
        const { date, id } = match;
        const row = {
          when: dateLine(date),
          onPress() {
            onJump(date);
            router.navigate(Links.day(date, id));
          },
        };
        if ('reminder' in match) {
          return (
            <ReminderRow
              key={i}
              reminder={match.reminder}
              date={date}
              dated
              onPress={row.onPress}
            />
          );
        }
        if ('feast' in match) return <FeastRow key={i} feast={match.feast} {...row} />;
        return (
          <ObservanceRow key={i} occurrence={match.occurrence} {...row}>
            <HolidayNote occurrence={match.occurrence} />
          </ObservanceRow>
        );
      })}
    </RowGroup>
  );

  return (
    <Column gap="xl" testID={testID}>
      <Section title={t(`calendar.search.inView.${view}`)} testID="found-in-view">
        {inRange.length > 0 ? (
          rows(inRange.slice(0, room))
        ) : (
          <AppText variant="note" ink="muted">
            {t('calendar.search.noneInView')}
          </AppText>
        )}
      </Section>
      {elsewhere.length > 0 && room > inRange.length && (
        <Section title={t('calendar.search.elsewhere')} testID="found-elsewhere">
          {rows(elsewhere.slice(0, room - inRange.length))}
        </Section>
      )}
      {more && (
        <Button
          look="outline"
          label={t('calendar.search.more')}
          onPress={() => setLimit(limit + NEXT_PAGE)}
        />
      )}
    </Column>
  );
});
