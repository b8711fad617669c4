import { DAY_MS, MINUTE_MS } from '@/constants/Durations';
import { fromDayNumber, toDayNumber, weekdayOfDayNumber } from '@/core/dates/civil';
import { toInstant, toWall } from '@/core/dates/zones';
import type { Instant, WallTime, Weekday } from '@/types/date.types';

import { dueAt, fireId, siblingId } from './fireIds';
import type { PendingFire, Track } from './schedule.types';

/** A fire that the system repeats by itself, on the wall clock of wherever the phone is. */
export interface Standing {
  /** Null for every day. */
  weekday: Weekday | null;
  time: WallTime;
}

// Its id is `<owner>@<stamp>@every <weekday or "day"> <time>`. Its fires have the usual ids.

export const standingId = (track: Track, { weekday, time }: Standing) =>
  fireId(track, `every ${weekday ?? 'day'} ${time}`);

/** Null for the id of a single fire. */
export function standingIn(id: string): Standing | null {
  const last = id.lastIndexOf('@') + 1;
  if (!id.startsWith('every ', last)) return null;
  const [, day, time] = id.slice(last).split(' ');
  return { weekday: day === 'day' ? null : (Number(day) as Weekday), time: time as WallTime };
}

/** The fire next later than `instant` or, with a `step` of -1, the last that is not. */
function fireBeside(id: string, instant: Instant, zone: string, step: 1 | -1) {
  const standing = standingIn(id);
  if (!standing) return null;
  const { weekday, time } = standing;
  for (let day = toDayNumber(toWall(instant, zone).date); ; day += step) {
    if (weekday !== null && weekday !== weekdayOfDayNumber(day)) continue;
    const wall = { date: fromDayNumber(day), time };
    const at = toInstant(wall, zone);
    if (step > 0 ? at > instant : at <= instant) return { id: siblingId(id, wall), at };
  }
}

/** Null for the id of a single fire. */
export const nextStandingFire = (id: string, after: Instant, zone: string) =>
  fireBeside(id, after, zone, 1);

/**
 * The id of the fire delivered at about this instant. After a journey it may name an earlier one of
 * the same owner, but never one still to come, which an answer would silence.
 */
export const deliveredId = (id: string, at: Instant, zone: string) =>
  fireBeside(id, at + MINUTE_MS, zone, -1)?.id ?? id;

interface Present {
  now: Instant;
  zone: string;
}

const LOOK_BACK_MS = 30 * DAY_MS;

/** The recent fires whose wall time has come, from the one due at `at` in `lastZone`. */
export function standingFires(id: string, at: Instant, lastZone: string, { now, zone }: Present) {
  const fires = [];
  const first = dueAt(deliveredId(id, at, lastZone), zone);
  let fire = nextStandingFire(id, Math.max(first - 1, now - LOOK_BACK_MS), zone);
  for (; fire && fire.at <= now; fire = nextStandingFire(id, fire.at, zone)) fires.push(fire);
  return fires;
}

/** The system lists a standing fire with its first time. This gives each its next. */
export const withNextTimes = (
  pending: PendingFire[],
  sent: Record<string, Instant>,
  { now, zone }: Present
) =>
  pending.map((fire) => {
    const next = nextStandingFire(fire.id, now, zone);
    if (!next) return fire;
    // Once the clock is set back, the system may be waiting for the later date: it is set afresh.
    const wasAhead = (sent[fire.id] ?? 0) > next.at;
    return { ...fire, at: next.at, digest: wasAhead ? '' : fire.digest };
  });
