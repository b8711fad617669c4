import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { Owners } from '@/core/schedule/tracks';
import { schedulerOf } from '@/services/schedule/scheduler';
import type { ScheduleStatus } from '@/services/schedule/status';
import type { Instant } from '@/types/date.types';

import { useWatched } from './useStored';

export const useScheduler = () => schedulerOf(useServices());

/** One part of the schedule's status. `pick` must not build a new object. */
export function useScheduleStatus<Part>(pick: (status: ScheduleStatus) => Part): Part {
  const { status } = useScheduler();
  return useWatched({ subscribe: status.subscribe, get: () => pick(status.get()) });
}

/** Gives the instant at which a snoozed reminder rings again. It changes only when a snooze does. */
export function useSnoozes(): (reminderId: string) => Instant | undefined {
  const snoozes = useScheduleStatus((status) => JSON.stringify([...status.snoozes]));
  return useMemo(() => {
    const byOwner = new Map<string, Instant>(JSON.parse(snoozes));
    return (id) => byOwner.get(Owners.reminder(id));
  }, [snoozes]);
}
