import { yearOf } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';

import { useDateLine } from './useMarketLabel';
import { useToday } from './useToday';

/** Writes a date with its market day, and with its year unless that is this one. */
export function useNearDateLine() {
  const dateLine = useDateLine();
  const thisYear = yearOf(useToday());
  return (date: CivilDate) => dateLine(date, yearOf(date) === thisYear ? 'short' : 'medium');
}
