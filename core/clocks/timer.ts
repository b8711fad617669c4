import type { Instant } from '@/types/date.types';

/** `leftMs` is what was left at the last start or pause. A running timer past its end has rung. */
export type Timer =
  | { state: 'idle'; lengthMs: number }
  | { state: 'running'; lengthMs: number; leftMs: number; endsAt: Instant }
  | { state: 'paused'; lengthMs: number; leftMs: number };

/** Never negative, and never more than was left at the start, whatever the clock is set to. */
export function timeLeft(timer: Timer, now: Instant): number {
  if (timer.state === 'idle') return timer.lengthMs;
  if (timer.state === 'paused') return timer.leftMs;
  return Math.max(0, Math.min(timer.leftMs, timer.endsAt - now));
}

/** Starts or resumes. A running timer keeps its end, unless the clock is now before its start. */
export function runTimer(timer: Timer, now: Instant): Timer {
  if (timer.state === 'running' && timer.endsAt - now <= timer.leftMs) return timer;
  const leftMs = timeLeft(timer, now);
  return { state: 'running', lengthMs: timer.lengthMs, leftMs, endsAt: now + leftMs };
}

export function pauseTimer(timer: Timer, now: Instant): Timer {
  const leftMs = timeLeft(timer, now);
  if (timer.state !== 'running' || leftMs === 0) return timer;
  return { state: 'paused', lengthMs: timer.lengthMs, leftMs };
}

export const resetTimer = ({ lengthMs }: Pick<Timer, 'lengthMs'>): Timer => ({
  state: 'idle',
  lengthMs,
});
