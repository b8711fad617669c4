import { DAY_MS } from '@/constants/Durations';
import { fromDayNumber, LAST_DATE, toDayNumber } from '@/core/dates/civil';
import { offsetAt, toInstant, toWall } from '@/core/dates/zones';
import type { Instant, WallTime } from '@/types/date.types';
import { compareText, groupBy } from '@/utils/lists';
import { memoize } from '@/utils/memoize';

import { exactCycles, standingIdOn } from './cycles';
import { dueAt, fireId } from './fireIds';
import { JUST_DUE_MS } from './limits';
import { refillNotices } from './refill';
import type { Cycle, PlannedFire, Track, WallTrack } from './schedule.types';
import { openSlots, type Room } from './slots';

const FLOOR_DAYS = 30;
const FIRST_NOTES_DAYS = 7;
const SPARE_DAYS = 2 * 366;

export interface PlanSetting extends Room {
  now: Instant;
  zone: string;
  depth: number;
  takesStanding: boolean;
  /** The notifications and standing alarms that the system holds. */
  sent: Readonly<Record<string, Instant>>;
  /** Fires that have gone off, which travel or a clock change must not bring back. */
  spent: Readonly<Record<string, Instant>>;
}

/** A track, and the day of its first fire that has no slot yet. */
export interface Cursor {
  track: WallTrack;
  day: number;
  taken: number;
  /** Set where the system repeats its fires, so that only those before `endDay` need a slot. */
  round?: Cycle & { endDay: number };
}

export interface Plan {
  /** Nearest first. */
  fires: PlannedFire[];
  /** Tracks whose very next fire found no slot. */
  waiting: Cursor[];
}

const byTime = (a: Cursor, b: Cursor) => a.day - b.day || compareText(a.track.time, b.track.time);

/** Gives the first day on which a time of day is later than `since`. */
function firstOpenDay(since: Instant, zone: string): (time: WallTime) => number {
  const wall = toWall(since, zone);
  const today = toDayNumber(wall.date);
  if (offsetAt(since - DAY_MS, zone) === offsetAt(since + DAY_MS, zone)) {
    return (time) => (time > wall.time ? today : today + 1);
  }
  // Around a clock change, wall times are not in the order of their instants.
  return memoize((time: WallTime) => {
    let day = today - 1;
    while (toInstant({ date: fromDayNumber(day), time }, zone) <= since) day++;
    return day;
  }, Infinity);
}

/**
 * Fills the system's slots in the order that docs/alarms.md gives. If some fire finds none, a
 * notice asks the user to open the app before it is due.
 */
export function planFires(tracks: readonly Track[], setting: PlanSetting): Plan {
  const { now, zone, spent, depth } = setting;
  const since = now - JUST_DUE_MS;
  const today = toDayNumber(toWall(now, zone).date);
  const startFor = firstOpenDay(since, zone);
  const slots = openSlots(setting);
  const cycleAt = setting.takesStanding ? exactCycles(setting, firstOpenDay(now, zone)) : null;
  const cursors: Record<WallTrack['kind'], Cursor[]> = { personal: [], note: [] };

  for (const track of tracks) {
    if (track.kind === 'instant') {
      const id = fireId(track, track.at);
      if (track.at > since && !(id in spent)) slots.take(track, { ...track, id, wall: null });
    } else {
      const day = track.firstDayFrom(startFor(track.time));
      if (day < Infinity) cursors[track.kind].push({ track, day, taken: 0 });
    }
  }

  function advanceStanding(cursor: Cursor, round: NonNullable<Cursor['round']>): boolean {
    const { track, day } = cursor;
    const id = standingIdOn(track, round, day);
    const at = toInstant({ date: fromDayNumber(day), time: track.time }, zone);
    if (!slots.take(track, { ...round, id, at, wall: null, standsIn: zone })) return false;
    const next = track.firstDayFrom(day + 1);
    cursor.day = next < round.endDay ? next : Infinity;
    cursor.taken++;
    return true;
  }

  /** False, with the cursor left where it is, when its fire finds no slot. */
  function advance(cursor: Cursor): boolean {
    const { track, day } = cursor;
    if (!slots.mayFit(track)) return false;
    const wall = { date: fromDayNumber(day), time: track.time };
    const id = fireId(track, wall);
    const cycle = cursor.taken === 0 && !(id in spent) && cycleAt?.(track, day);
    if (cycle) cursor.round = { ...cycle, endDay: day + cycle.days };
    if (cursor.round) return advanceStanding(cursor, cursor.round);
    const text = id in spent ? null : track.textOn(day);
    if (text) {
      const { title, body } = text;
      if (!slots.take(track, { id, at: dueAt(id, zone), wall, title, body })) return false;
      cursor.taken++;
    }
    cursor.day = track.firstDayFrom(day + 1);
    return true;
  }

  const mayFit = ({ track }: Cursor) => slots.mayFit(track);

  // Day by day, so that thousands of tracks are never sorted for a few hundred slots.
  function fill(kind: WallTrack['kind'], lastDay: number, most = Infinity) {
    if (slots.areFull()) return;
    const isWanted = (cursor: Cursor) => cursor.day <= lastDay && cursor.taken < most;
    const due = groupBy(
      cursors[kind].filter((cursor) => isWanted(cursor) && mayFit(cursor)),
      ({ day }) => day
    );
    for (let day = today - 2; due.size > 0 && day <= lastDay; day++) {
      const group = due.get(day);
      if (!group) continue;
      due.delete(day);
      for (const cursor of group.filter(mayFit).sort(byTime)) {
        if (!advance(cursor) || !isWanted(cursor)) continue;
        if (!due.get(cursor.day)?.push(cursor)) due.set(cursor.day, [cursor]);
      }
    }
  }

  fill('personal', today + FLOOR_DAYS);
  fill('note', today + FIRST_NOTES_DAYS);
  fill('personal', toDayNumber(LAST_DATE), 1);
  fill('note', today + FLOOR_DAYS);
  fill('personal', today + SPARE_DAYS, depth);

  let gap: Cursor | undefined;
  const waiting: Cursor[] = [];
  for (const cursor of cursors.personal.concat(cursors.note)) {
    if (cursor.day === Infinity) continue;
    if (cursor.taken === 0) waiting.push(cursor);
    // Opening the app would not bring back a note that reminders have crowded out.
    if (cursor.taken === 0 && cursor.track.kind === 'note') continue;
    if (!gap || byTime(cursor, gap) < 0) gap = cursor;
  }

  const notices = gap
    ? refillNotices({ date: fromDayNumber(gap.day), time: gap.track.time }, zone)
    : [];
  const notice = notices.find(({ id, at }) => at > now && !(id in spent));
  if (notice) slots.takeKeptSlot(notice);

  return { fires: slots.fires.sort((a, b) => a.at - b.at), waiting };
}
