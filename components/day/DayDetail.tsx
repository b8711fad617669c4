import { router } from 'expo-router';
import { memo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { HolidaySection } from '@/components/holidays/HolidaySection';
import { MissingHolidays } from '@/components/holidays/MissingHolidays';
import { ObservanceGroups } from '@/components/observances/ObservanceGroups';
import { DayReminders } from '@/components/reminders/DayReminders';
import { RoundButton } from '@/components/ui/Button';
import { Screen, Sections } from '@/components/ui/Screen';
import { addDays, FIRST_DATE, LAST_DATE } from '@/core/dates/civil';
import { formatDate, relativeDay } from '@/core/dates/format';
import { apartFrom, byFeast } from '@/core/days-off/feasts';
import { useDayListing } from '@/hooks/useDayListing';
import { useDueOn } from '@/hooks/useDueOn';
import { useHolidays } from '@/hooks/useHolidays';
import { useFollowedYears } from '@/hooks/useHolidayYears';
import { useToday } from '@/hooks/useToday';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { DateHero } from './DateHero';
import { FoldedObservances } from './FoldedObservances';
import { HolidayEntry } from './HolidayEntry';
import { ObservanceEntry } from './ObservanceEntry';

const INTERESTS_SHOWN = 6;
const OPEN_ENTRY_ROWS = 2;

interface Props {
  date: CivilDate;
  /** The id of the observance, or the key of the holiday, that the user came for. */
  focus?: string;
}

const YearNotice = ({ date }: Props) => (
  <MissingHolidays {...useFollowedYears({ from: date, to: date })} />
);

export const DayDetail = memo(function DayDetail({ date, focus }: Props) {
  const listing = useDayListing()(date);
  const items = useDueOn(date);
  const holidays = useHolidays().on(date);
  const apart = apartFrom(holidays, listing);
  const foldedFocus = apart.some(({ key }) => key === focus) ? undefined : focus;

  function step(days: number) {
    const next = addDays(date, days);
    router.setParams({ date: next, focus: undefined });
    AccessibilityInfo.announceForAccessibility(formatDate(next, 'full'));
  }
  return (
    <Screen
      ownScrolling
      title={formatDate(date, 'dayMonthShort')}
      subtitle={relativeDay(date, useToday())}
      actions={
        <>
          <RoundButton
            icon="arrow-back"
            label={t('calendar.previous.day')}
            disabled={date === FIRST_DATE}
            onPress={() => step(-1)}
          />
          <RoundButton
            icon="arrow-forward"
            label={t('calendar.next.day')}
            disabled={date === LAST_DATE}
            onPress={() => step(1)}
          />
        </>
      }
    >
      <Sections key={date}>
        <DateHero date={date} />
        <DayReminders date={date} items={items} canAdd />
        <HolidaySection
          holidays={apart}
          renderRow={(feast) => <HolidayEntry feast={feast} focus={focus} />}
        />
        <ObservanceGroups
          focus={foldedFocus}
          isShown={({ observance }, rank, group) =>
            group !== 'interests' ||
            rank < INTERESTS_SHOWN ||
            holidays.some(({ key }) => key === observance.id)
          }
          listing={listing}
          rowsAbove={
            items.length + byFeast(apart).length + (focus === foldedFocus ? 0 : OPEN_ENTRY_ROWS)
          }
          renderRow={(occurrence) => (
            <ObservanceEntry occurrence={occurrence} focused={occurrence.observance.id === focus} />
          )}
        />
        <YearNotice date={date} />
        <FoldedObservances
          title={t('observances.detail.running')}
          icon="date-range"
          occurrences={listing.running}
          focus={foldedFocus}
        />
        <FoldedObservances
          title={t('observances.detail.everythingElse')}
          icon="public"
          occurrences={listing.hidden}
          focus={foldedFocus}
        />
      </Sections>
    </Screen>
  );
});
