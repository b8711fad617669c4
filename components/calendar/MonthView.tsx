import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Stage } from '@/components/ui/Stage';
import { isCovered, monthOf } from '@/core/dates/civil';
import { weeksOfMonth } from '@/core/dates/ranges';
import { stepView } from '@/core/dates/views';
import { useHolidays } from '@/hooks/useHolidays';
import { useWeekStart } from '@/hooks/useSetting';
import { useWhenIdle } from '@/hooks/useWhenIdle';
import type { CivilDate } from '@/types/date.types';

import type { SelectionProps } from './calendar.types';
import { DayLink } from './DayLink';
import { DayLists } from './DayLists';
import { MonthGrid, WeekdayInitials } from './MonthGrid';
import { MonthLegend } from './MonthLegend';

/** A month keeps its page as the user turns, so only the one two turns back is drawn afresh. */
const PAGES = [0, 1, 2];
const pageOf = (date: CivilDate) => monthOf(date) % PAGES.length;

/** A month, with the ones before and after it drawn ahead, over the selected date's lists. */
export const MonthView = memo(function MonthView({
  date,
  shown,
  ...selection
}: SelectionProps & { shown: boolean }) {
  const settled = useWhenIdle(date);
  const ahead = settled ? [0, 1, -1].map((count) => stepView('month', settled, count)) : [];
  const { mine } = useHolidays();
  const ownDays = weeksOfMonth(date, useWeekStart())
    .flat()
    .some((day) => isCovered(day) && mine.on(day).reason === 'ownDayOff');
  // The grid answers a tap first, and the list beneath follows.
  const listed = useDeferredValue(shown && date, false);
  return (
    <>
      <View>
        <WeekdayInitials />
        {PAGES.map((page) => {
          const held = [date, ...ahead].find((other) => pageOf(other) === page);
          return (
            <Stage key={page} shown={held === date}>
              {held && <MonthGrid date={held} {...selection} />}
            </Stage>
          );
        })}
        <MonthLegend ownDays={ownDays} />
      </View>
      <DayLink date={date} />
      {listed && <DayLists date={listed} />}
    </>
  );
});
