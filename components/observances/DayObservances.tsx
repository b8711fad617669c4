import { router } from 'expo-router';

import { HolidayNote } from '@/components/holidays/HolidayNote';
import { PostButton } from '@/components/posts/PostButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Tappable } from '@/components/ui/Tappable';
import { Links } from '@/constants/Links';
import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { isCovered } from '@/core/dates/civil';
import { useDayListing } from '@/hooks/useDayListing';
import { useHolidays } from '@/hooks/useHolidays';
import type { CivilDate } from '@/types/date.types';
import { DAY_GROUPS } from '@/types/observance.types';
import { firstFew, t } from '@/utils/i18n';

import { ObservanceGroups } from './ObservanceGroups';
import { ObservanceRow } from './ObservanceRow';

const ROWS_SHOWN = 3;
const SPANS_NAMED = 3;

/** The short list of a day's observances, for Today and the calendar. */
export function DayObservances({ date, rowsAbove }: { date: CivilDate; rowsAbove: number }) {
  const listing = useDayListing()(date);
  const holidays = useHolidays().on(date);
  if (!isCovered(date)) {
    const years = { first: FIRST_YEAR, last: LAST_YEAR };
    return (
      <EmptyState
        icon="event-busy"
        title={t('observances.detail.uncovered.title')}
        body={t('observances.detail.uncovered.body', years)}
      />
    );
  }
  const openDay = () => router.navigate(Links.day(date));
  const names = firstFew(
    listing.running.map(({ observance }) => observance.name),
    SPANS_NAMED
  );
  return (
    <>
      <ObservanceGroups
        key={date}
        listing={listing}
        rowsAbove={rowsAbove}
        isShown={({ observance }, rank) =>
          rank < ROWS_SHOWN || holidays.some(({ key }) => key === observance.id)
        }
        renderRow={(occurrence) => (
          <ObservanceRow occurrence={occurrence} actions={<PostButton slim day={occurrence} />}>
            <HolidayNote occurrence={occurrence} />
          </ObservanceRow>
        )}
      />
      {DAY_GROUPS.every((group) => listing.groups[group].length === 0) && (
        <EmptyState
          icon="self-improvement"
          title={t('observances.quiet.title')}
          body={t('observances.quiet.body')}
          action={{ label: t('observances.quiet.action'), onPress: openDay }}
        />
      )}
      {!!names && (
        <Tappable onPress={openDay}>
          <AppText variant="meta" ink="muted">
            {t('observances.running', { names })}
          </AppText>
        </Tappable>
      )}
    </>
  );
}
