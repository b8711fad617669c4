import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/Durations';
import type { CivilDate, Instant, WallMoment, WallTime } from '@/types/date.types';
import { memoize } from '@/utils/memoize';
import { mod, pad2 } from '@/utils/numbers';

import { fromDayNumber, toDayNumber } from './civil';

export const wallTime = (hour: number, minute: number) =>
  `${pad2(hour)}:${pad2(minute)}` as WallTime;

export const parseWallTime = (text: string) =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? (text as WallTime) : null;

export const hourOf = (time: WallTime) => +time.slice(0, 2);
export const minuteOf = (time: WallTime) => +time.slice(3, 5);

interface ZoneOffsets {
  at(instant: Instant): number;
  atDayStart(dayNumber: number): number;
}

/** A phone that knows only its offset says GMT+01:00 or GMT+0100, which Intl may refuse. */
function fixedOffsets(zone: string): ZoneOffsets | null {
  const [, sign, hours, minutes = 0] = /^GMT([+-])(\d\d?):?(\d\d)?$/.exec(zone) ?? [];
  if (!hours) return null;
  const offset = (sign === '-' ? -1 : 1) * (+hours * HOUR_MS + +minutes * MINUTE_MS);
  return { at: () => offset, atDayStart: () => offset };
}

/** The name of a zone that is always this many minutes ahead of UTC. */
export function fixedZone(minutesAhead: number): string {
  const minutes = Math.abs(minutesAhead);
  return `GMT${minutesAhead < 0 ? '-' : '+'}${wallTime(Math.floor(minutes / 60), minutes % 60)}`;
}

// Hermes's formatToParts is unreliable on iOS, so the numbers are read from en-US text.
function namedOffsets(timeZone: string): ZoneOffsets {
  const numeric = 'numeric';
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
  });
  const at = (instant: Instant) => {
    const minuteStart = instant - mod(instant, MINUTE_MS);
    const fields = formatter.format(minuteStart).match(/\d+/g)?.map(Number) ?? [];
    const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
    // With hour12 off, en-US writes midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStart;
  };
  return { at, atDayStart: memoize((dayNumber: number) => at(dayNumber * DAY_MS), 4000) };
}

const offsetsOf = memoize((zone: string) => fixedOffsets(zone) ?? namedOffsets(zone), 64);

export function isKnownZone(zone: string): boolean {
  try {
    offsetsOf(zone);
    return true;
  } catch {
    return false;
  }
}

/** Milliseconds ahead of UTC. Intl is slow on phones, so it is asked once a day where it can be. */
export function offsetAt(instant: Instant, zone: string): number {
  const offsets = offsetsOf(zone);
  const day = Math.floor(instant / DAY_MS);
  const atStart = offsets.atDayStart(day);
  return atStart === offsets.atDayStart(day + 1) ? atStart : offsets.at(instant);
}

export function toWall(instant: Instant, zone: string): WallMoment {
  const local = instant + offsetAt(instant, zone);
  const minutes = Math.floor(mod(local, DAY_MS) / MINUTE_MS);
  return {
    date: fromDayNumber(Math.floor(local / DAY_MS)),
    time: wallTime(Math.floor(minutes / 60), minutes % 60),
  };
}

/** The instant at which clocks in UTC show this moment. */
export const instantInUtc = ({ date, time }: WallMoment): Instant =>
  toDayNumber(date) * DAY_MS + hourOf(time) * HOUR_MS + minuteOf(time) * MINUTE_MS;

/** A time that a clock change skips lands as far after the change; a doubled one is the first. */
export function toInstant(moment: WallMoment, zone: string): Instant {
  const local = instantInUtc(moment);
  const before = offsetAt(local - DAY_MS, zone);
  const after = offsetAt(local + DAY_MS, zone);
  if (before === after || offsetAt(local - before, zone) === before) return local - before;
  return offsetAt(local - after, zone) === after ? local - after : local - before;
}

export const startOfDay = (date: CivilDate, zone: string) =>
  toInstant({ date, time: wallTime(0, 0) }, zone);
