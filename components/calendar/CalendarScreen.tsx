import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { MissingHolidays } from '@/components/holidays/MissingHolidays';
import { isNarrow } from '@/components/ui/largeText';
import { Column, Row } from '@/components/ui/Layout';
import { Page, PinnedFooter, Sections } from '@/components/ui/Screen';
import { FIRST_DATE, LAST_DATE } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { stepView, viewRange } from '@/core/dates/views';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import { useDayAhead } from '@/hooks/useDayAhead';
import { useFollowedYears } from '@/hooks/useHolidayYears';
import { useWeekStart } from '@/hooks/useSetting';
import { useStable } from '@/hooks/useStable';
import { useStored } from '@/hooks/useStored';
import { calendarViewRecord } from '@/services/settings/settings.records';

import { StepArrows, ViewSwitch } from './CalendarControls';
import { CalendarSearch } from './CalendarSearch';
import { CalendarViews } from './CalendarViews';
import { DayLink } from './DayLink';
import { PeriodTitle } from './PeriodTitle';
import { SwipeArea } from './SwipeArea';

export function CalendarScreen() {
  const { today, date, select } = useCalendarDate();
  const [view] = useStored(calendarViewRecord);
  const [searching, setSearching] = useState(false);
  const range = viewRange(view, date, useWeekStart());
  const holidays = useFollowedYears(range);
  useDayAhead(date);

  const step = useStable((count: number) => {
    const next = stepView(view, date, count);
    select(next);
    // The title speaks for a new month or year, but does not change with the day or week.
    if (view === 'day' || view === 'week') {
      AccessibilityInfo.announceForAccessibility(formatDate(next, 'full'));
    }
  });

  const narrow = isNarrow();
  const arrows = (
    <StepArrows
      view={view}
      atStart={range.from === FIRST_DATE}
      atEnd={range.to === LAST_DATE}
      onStep={step}
    />
  );

  return (
    <Page
      top={
        <Column gap="sm">
          <PeriodTitle
            view={view}
            date={date}
            today={today}
            onSelect={select}
            arrows={narrow && arrows}
          />
          <Row>
            <ViewSwitch />
            {!narrow && arrows}
          </Row>
        </Column>
      }
    >
      <Sections>
        <Column gap="md">
          <CalendarSearch
            {...range}
            view={view}
            onSelect={select}
            onSearching={setSearching}
            notice={view === 'year' && <MissingHolidays {...holidays} />}
          >
            <SwipeArea onSwipe={step}>
              <CalendarViews view={view} date={date} today={today} onSelect={select} />
            </SwipeArea>
          </CalendarSearch>
          {view !== 'year' && <MissingHolidays {...holidays} />}
        </Column>
      </Sections>
      {view === 'year' && !searching && (
        <PinnedFooter>
          <DayLink date={date} summary />
        </PinnedFooter>
      )}
    </Page>
  );
}
