import { useMemo } from 'react';

import { MINUTE_MS } from '@/constants/Durations';
import { useServices } from '@/context/ServicesContext';
import { toWall } from '@/core/dates/zones';
import type { WallMoment } from '@/types/date.types';

import { useTicks } from './useTicks';

/** The date and time on the wall. It is the same object until either changes. */
export function useWallMinute(): WallMoment {
  const { date, time } = toWall(useTicks(MINUTE_MS, 0), useServices().clock.zone());
  return useMemo(() => ({ date, time }), [date, time]);
}
