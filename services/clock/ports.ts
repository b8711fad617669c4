import type { Instant } from '@/types/date.types';

export interface Clock {
  now(): Instant;
  /** The device's IANA zone or, where it has none, an offset such as GMT+01:00. */
  zone(): string;
  /** Calls back when the app returns to the foreground, and when the clock or zone changes. */
  subscribe(listener: () => void): () => void;
}
