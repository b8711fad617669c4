import { DAY_MS } from '@/constants/Durations';
import { fromDayNumber, toDayNumber, weekdayOfDayNumber } from '@/core/dates/civil';
import { toInstant, toWall } from '@/core/dates/zones';
import type { Instant, WallTime, Weekday } from '@/types/date.types';

import { fireId, siblingId } from './fireIds';
import type { PendingFire, Track } from './schedule.types';

/**
 * A notification that the system repeats by itself. It is bound to a zone: one that followed a
 * traveller west would come twice, and the app could not work out which of its fires had gone off.
 */
export interface Standing {
  /** Null for every day. */
  weekday: Weekday | null;
  time: WallTime;
  zone: string;
}

// Its id is `<owner>@<stamp>@every <weekday or "day"> <time> <zone>`. Its fires have the usual ids.

export const standingId = (track: Track, { weekday, time, zone }: Standing) =>
  fireId(track, `every ${weekday ?? 'day'} ${time} ${zone}`);

/** Null for the id of a single fire. */
export function standingIn(id: string): Standing | null {
  const last = id.lastIndexOf('@') + 1;
  if (!id.startsWith('every ', last)) return null;
  const [, day, time, zone = ''] = id.slice(last).split(' ');
  return { weekday: day === 'day' ? null : (Number(day) as Weekday), time: time as WallTime, zone };
}

/** The fire next later than `instant` or, with a `step` of -1, the last that is not. */
function fireBeside(id: string, instant: Instant, step: 1 | -1) {
  const standing = standingIn(id);
  if (!standing) return null;
  const { weekday, time, zone } = standing;
  for (let day = toDayNumber(toWall(instant, zone).date); ; day += step) {
    if (weekday !== null && weekday !== weekdayOfDayNumber(day)) continue;
    const wall = { date: fromDayNumber(day), time };
    const at = toInstant(wall, zone);
    if (step > 0 ? at > instant : at <= instant) return { id: siblingId(id, wall), at };
  }
}

/** Null for the id of a single fire. */
export const nextStandingFire = (id: string, after: Instant) => fireBeside(id, after, 1);

/** The id of the fire that a notification delivered at this instant was. */
export const deliveredId = (id: string, at: Instant) => fireBeside(id, at, -1)?.id ?? id;

const LOOK_BACK_MS = 30 * DAY_MS;

/** Its recent fires from one instant to another, both included. */
export function standingFires(id: string, from: Instant, to: Instant) {
  const fires = [];
  let fire = nextStandingFire(id, Math.max(from - 1, to - LOOK_BACK_MS));
  for (; fire && fire.at <= to; fire = nextStandingFire(id, fire.at)) fires.push(fire);
  return fires;
}

/** The system lists a standing fire with its first time. This gives each its next. */
export const withNextTimes = (
  pending: PendingFire[],
  sent: Record<string, Instant>,
  now: Instant
) =>
  pending.map((fire) => {
    const next = nextStandingFire(fire.id, now);
    if (!next) return fire;
    // Once the clock is set back, the system may be waiting for the later date: it is set afresh.
    const wasAhead = (sent[fire.id] ?? 0) > next.at;
    return { ...fire, at: next.at, digest: wasAhead ? '' : fire.digest };
  });
