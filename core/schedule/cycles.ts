import { DAY_MS, MINUTE_MS } from '@/constants/Durations';
import { fromDayNumber, weekdayOfDayNumber } from '@/core/dates/civil';
import { instantInUtc, offsetAt, toInstant } from '@/core/dates/zones';
import type { Instant, WallTime } from '@/types/date.types';
import { lazy } from '@/utils/memoize';

import { fireId } from './fireIds';
import type { Cycle, WallTrack } from './schedule.types';
import { standingId } from './standing';

/** Morocco's clocks stay back for five weeks around Ramadan, the shortest spell anywhere. */
const SPELL_DAYS = 32;
const SPELLS_AHEAD = 13;
/** A repeat that reaches the system after its time waits for the next, where a single fire is late. */
const LEAD_MS = MINUTE_MS;

interface Setting {
  now: Instant;
  zone: string;
  sent: Readonly<Record<string, Instant>>;
  spent: Readonly<Record<string, Instant>>;
}

/** The days, in UTC, on which a zone's clocks change within about a year. */
function changeDays(now: Instant, zone: string): number[] {
  function within(from: number, days: number): number[] {
    if (offsetAt(from * DAY_MS, zone) === offsetAt((from + days) * DAY_MS, zone)) return [];
    const half = days / 2;
    return days === 1 ? [from] : within(from, half).concat(within(from + half, half));
  }
  const first = Math.floor(now / DAY_MS / SPELL_DAYS);
  return Array.from({ length: SPELLS_AHEAD }, (_, i) => (first + i) * SPELL_DAYS).flatMap((from) =>
    within(from, SPELL_DAYS)
  );
}

function isSkippedOrDoubled(time: WallTime, changeDay: number, zone: string) {
  const offsets = [changeDay, changeDay + 1].map((day) => offsetAt(day * DAY_MS, zone));
  return [changeDay - 1, changeDay, changeDay + 1].some((day) => {
    const local = instantInUtc({ date: fromDayNumber(day), time });
    return offsets.filter((offset) => offsetAt(local - offset, zone) === offset).length !== 1;
  });
}

export const standingIdOn = (track: WallTrack, { days }: Cycle, day: number) =>
  standingId(track, { weekday: days === 1 ? null : weekdayOfDayNumber(day), time: track.time });

/**
 * Gives a track's cycle if the system's repeats, set now, would make the fire on `day` and then
 * exactly the rest. `openDay` is the first day on which a time of day is still to come.
 */
export function exactCycles(
  { now, zone, sent, spent }: Setting,
  openDay: (time: WallTime) => number
) {
  const changes = lazy(() => changeDays(now, zone));
  return (track: WallTrack, day: number): Cycle | null => {
    const { time } = track;
    const cycle = track.cycleFrom?.(openDay(time));
    if (!cycle || track.firstDayFrom(openDay(time)) !== day) return null;
    const wallOn = (later: number) => ({ date: fromDayNumber(day + later), time });
    const isInTime =
      standingIdOn(track, cycle, day) in sent || toInstant(wallOn(0), zone) > now + LEAD_MS;
    // After a journey across the date line, a fire two days off can have gone already.
    const wouldRepeat = [1, 2].some((later) => fireId(track, wallOn(later)) in spent);
    const isPlain = !changes().some((change) => isSkippedOrDoubled(time, change, zone));
    return isInTime && !wouldRepeat && isPlain ? cycle : null;
  };
}
