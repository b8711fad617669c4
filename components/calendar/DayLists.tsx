import { memo } from 'react';

import { DayReminders } from '@/components/reminders/DayReminders';
import { Column } from '@/components/ui/Layout';
import { useDueOn } from '@/hooks/useDueOn';
import type { CivilDate } from '@/types/date.types';

import { DayAgenda } from './DayAgenda';

/** The user's own items on a date, over its holidays and observances. */
export const DayLists = memo(function DayLists(day: { date: CivilDate; underHero?: boolean }) {
  const items = useDueOn(day.date);
  return (
    <Column gap="lg" testID={`lists-of-${day.date}`}>
      <DayReminders date={day.date} items={items} />
      <DayAgenda {...day} rowsAbove={items.length} />
    </Column>
  );
});
