import type { Instant } from '@/types/date.types';

export interface Stopwatch {
  /** The reading at `since`, or at the pause. */
  countedMs: number;
  /** Null unless it is running. */
  since: Instant | null;
  /** The reading at the end of each lap. */
  laps: number[];
}

export const MAX_LAPS = 999;
export const CLEAR_STOPWATCH: Stopwatch = { countedMs: 0, since: null, laps: [] };

/** Never less than at the last start or lap, whatever the clock is set to. */
export const elapsed = ({ countedMs, since }: Stopwatch, now: Instant) =>
  countedMs + (since === null ? 0 : Math.max(0, now - since));

/** Starts or resumes. A running watch is left alone, unless the clock is now before its start. */
export const runStopwatch = (watch: Stopwatch, now: Instant): Stopwatch =>
  watch.since !== null && watch.since <= now ? watch : { ...watch, since: now };

export const pauseStopwatch = (watch: Stopwatch, now: Instant): Stopwatch => ({
  ...watch,
  countedMs: elapsed(watch, now),
  since: null,
});

export function endLap(watch: Stopwatch, now: Instant): Stopwatch {
  if (watch.since === null || watch.laps.length >= MAX_LAPS) return watch;
  const countedMs = elapsed(watch, now);
  // Kept to the hundredth, as shown, so that the laps on screen add up to their total.
  return { countedMs, since: now, laps: [...watch.laps, countedMs - (countedMs % 10)] };
}

export interface Lap {
  number: number;
  lengthMs: number;
  totalMs: number;
  mark: 'fastest' | 'slowest' | null;
}

/** The latest first. */
export function lapsOf(totals: readonly number[]): Lap[] {
  const laps = totals.map((totalMs, i) => ({
    number: i + 1,
    totalMs,
    lengthMs: totalMs - (totals[i - 1] ?? 0),
  }));
  const lengths = laps.map((lap) => lap.lengthMs);
  const [least, most] = [Math.min(...lengths), Math.max(...lengths)];
  function markOf(lengthMs: number) {
    if (least === most) return null;
    if (lengthMs === least) return 'fastest';
    return lengthMs === most ? 'slowest' : null;
  }
  return laps.map((lap): Lap => ({ ...lap, mark: markOf(lap.lengthMs) })).reverse();
}
