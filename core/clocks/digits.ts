import { SECOND_MS } from '@/constants/Durations';
import { pad2 } from '@/utils/numbers';

/** A part of a second counts as a whole one, so a countdown reads zero only when it is over. */
export function lengthParts(ms: number) {
  const all = Math.ceil(ms / SECOND_MS);
  return { hours: Math.floor(all / 3600), minutes: Math.floor(all / 60) % 60, seconds: all % 60 };
}

/** "6:00", "1:05:00". */
export function countdownDigits(ms: number): string {
  const { hours, minutes, seconds } = lengthParts(ms);
  return `${hours > 0 ? `${hours}:${pad2(minutes)}` : minutes}:${pad2(seconds)}`;
}

/** "0:07.25". */
export function stopwatchDigits(ms: number): string {
  const fraction = ms % SECOND_MS;
  return `${countdownDigits(ms - fraction)}.${pad2(Math.floor(fraction / 10))}`;
}
