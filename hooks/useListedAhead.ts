import { useEffect } from 'react';

import { isCovered } from '@/core/dates/civil';
import { monthRange, weeksOfMonth } from '@/core/dates/ranges';
import { stepView } from '@/core/dates/views';
import type { CivilDate } from '@/types/date.types';

import { useDayListing } from './useDayListing';
import { useWeekStart } from './useSetting';

/** Lists the month after a date's in idle time, a week at a go, so that turning to it only draws. */
export function useListedAhead(date: CivilDate) {
  const listingOf = useDayListing();
  const weekStart = useWeekStart();
  const { from } = monthRange(date);
  useEffect(() => {
    const tasks = weeksOfMonth(stepView('month', from, 1), weekStart).map((week) =>
      requestIdleCallback(() => week.filter(isCovered).forEach(listingOf))
    );
    return () => tasks.forEach((task) => cancelIdleCallback(task));
  }, [from, listingOf, weekStart]);
}
