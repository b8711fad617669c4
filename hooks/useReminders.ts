import { useMemo } from 'react';

import { remindersByDate } from '@/core/reminders/listing';
import { searchReminders } from '@/core/reminders/search';
import { almanacFor } from '@/data/almanac';
import { remindersRecord } from '@/services/reminders/reminders.records';
import type { CivilDate, DateRange } from '@/types/date.types';

import { useViewer } from './useSetting';
import { useStored } from './useStored';
import { useToday } from './useToday';

export const useAlmanac = () => almanacFor(useViewer());

/** Each date's reminders, by time. The map is the same object until its contents can differ. */
export function useRemindersByDate({ from, to }: DateRange) {
  const [reminders] = useStored(remindersRecord);
  const almanac = useAlmanac();
  return useMemo(
    () => remindersByDate(reminders, { from, to }, almanac),
    [reminders, from, to, almanac]
  );
}

export const useRemindersOn = (date: CivilDate) =>
  useRemindersByDate({ from: date, to: date }).get(date) ?? [];

/** Reminders by title, shaped like the catalogue's results. `limit` is for each list. */
export function useReminderSearch(query: string, { from, to }: DateRange, limit: number) {
  const [reminders] = useStored(remindersRecord);
  const almanac = useAlmanac();
  const today = useToday();
  const { inRange, elsewhere } = useMemo(
    () => searchReminders(reminders, query, { from, to }, today, almanac),
    [reminders, query, from, to, today, almanac]
  );
  return {
    inRange: inRange.slice(0, limit),
    elsewhere: elsewhere.slice(0, limit),
    more: Math.max(inRange.length, elsewhere.length) > limit,
  };
}
