import { memo } from 'react';

import { DateHero } from '@/components/day/DateHero';
import { Column } from '@/components/ui/Layout';
import { Stage } from '@/components/ui/Stage';
import { viewRange, type CalendarView } from '@/core/dates/views';
import { useWeekStart } from '@/hooks/useSetting';
import { useWhenIdle } from '@/hooks/useWhenIdle';

import type { SelectionProps } from './calendar.types';
import { DayLists } from './DayLists';
import { MonthView } from './MonthView';
import { WeekView } from './WeekView';
import { YearView } from './YearView';

/** The chosen view. The two grids are slow to draw, so they wait out of sight when it is another. */
export const CalendarViews = memo(function CalendarViews({
  view,
  date,
  ...selection
}: SelectionProps & { view: CalendarView }) {
  const weekStart = useWeekStart();
  const settled = useWhenIdle(date);
  const inMonth = view === 'month' ? date : settled;
  const inYear = view === 'year' ? date : settled;
  return (
    <>
      {view === 'day' && (
        <Column gap="lg">
          <DateHero date={date} />
          <DayLists date={date} underHero />
        </Column>
      )}
      {view === 'week' && (
        <WeekView range={viewRange(view, date, weekStart)} today={selection.today} />
      )}
      <Stage shown={view === 'month'}>
        {inMonth && <MonthView shown={view === 'month'} date={inMonth} {...selection} />}
      </Stage>
      <Stage shown={view === 'year'}>
        {inYear && <YearView shown={view === 'year'} date={inYear} {...selection} />}
      </Stage>
    </>
  );
});
