import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DateHero } from '@/components/day/DateHero';
import { MissingHolidays } from '@/components/holidays/MissingHolidays';
import { DayReminders } from '@/components/reminders/DayReminders';
import { RoundButton } from '@/components/ui/Button';
import { isNarrow } from '@/components/ui/largeText';
import { Column, Row } from '@/components/ui/Layout';
import { Page, PinnedFooter, Sections } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { FIRST_DATE, LAST_DATE } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { CALENDAR_VIEWS, stepView, viewRange } from '@/core/dates/views';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import { useFollowedYears } from '@/hooks/useHolidayYears';
import { useWeekStart } from '@/hooks/useSetting';
import { useStored } from '@/hooks/useStored';
import { calendarViewRecord } from '@/services/settings/settings.records';
import { t } from '@/utils/i18n';

import { CalendarSearch } from './CalendarSearch';
import { DayAgenda } from './DayAgenda';
import { DayLink } from './DayLink';
import { MonthView } from './MonthView';
import { PeriodTitle } from './PeriodTitle';
import { SwipeArea } from './SwipeArea';
import { WeekView } from './WeekView';
import { YearView } from './YearView';

export function CalendarScreen() {
  const { today, date, select } = useCalendarDate();
  const [view, updateView] = useStored(calendarViewRecord);
  const [searching, setSearching] = useState(false);
  const range = viewRange(view, date, useWeekStart());
  const holidays = useFollowedYears(range);
  function step(count: number) {
    const next = stepView(view, date, count);
    select(next);
    // The title speaks for a new month or year, but does not change with the day or week.
    if (view === 'day' || view === 'week') {
      AccessibilityInfo.announceForAccessibility(formatDate(next, 'full'));
    }
  }

  const narrow = isNarrow();
  const arrows = (
    <>
      <RoundButton
        icon="chevron-left"
        label={t(`calendar.previous.${view}`)}
        disabled={range.from === FIRST_DATE}
        onPress={() => step(-1)}
      />
      <RoundButton
        icon="chevron-right"
        label={t(`calendar.next.${view}`)}
        disabled={range.to === LAST_DATE}
        onPress={() => step(1)}
      />
    </>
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
            <Column grow>
              <Segments
                label={t('calendar.views.label')}
                options={CALENDAR_VIEWS.map((value) => ({
                  value,
                  label: t(`calendar.views.${value}`),
                }))}
                value={view}
                onChange={(next) => updateView(() => next)}
              />
            </Column>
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
              {view === 'day' && (
                <>
                  <DateHero date={date} />
                  <DayReminders date={date} />
                  <DayAgenda date={date} underHero />
                </>
              )}
              {view === 'week' && <WeekView range={range} today={today} />}
              {view === 'month' && <MonthView date={date} today={today} onSelect={select} />}
              {view === 'year' && <YearView date={date} today={today} onSelect={select} />}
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
