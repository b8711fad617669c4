import { MINUTE_MS } from '@/constants/Durations';
import { addDays } from '@/core/dates/civil';
import { toInstant, toWall, wallTime } from '@/core/dates/zones';
import type { WallMoment } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { fireId, ownerOf } from './fireIds';

const REFILL = { owner: 'refill', stamp: 0 };
const LAST_CALLS_MIN = [30, 1];

export const isRefillNotice = (id: string) => ownerOf(id) === REFILL.owner;

/** Notices that ask the user to open the app before the first fire left out, the best first. */
export function refillNotices(gap: WallMoment, zone: string) {
  const gapAt = toInstant(gap, zone);
  return [
    { date: addDays(gap.date, -1), time: wallTime(12, 0) },
    ...LAST_CALLS_MIN.map((minutes) => toWall(gapAt - minutes * MINUTE_MS, zone)),
  ].map((wall) => ({
    id: fireId(REFILL, wall),
    at: toInstant(wall, zone),
    wall,
    title: t('alarms.refill.title'),
    body: t('alarms.refill.body'),
  }));
}
