import type { Capacity } from '@/core/schedule/limits';
import type { Answer, FireDetails, FireStyle, PhoneReport } from '@/core/schedule/schedule.types';
import type { Instant } from '@/types/date.types';

/** `unasked` can still be asked for with a prompt. `unavailable` does not exist on this phone. */
export const GRANTS = ['granted', 'denied', 'unasked', 'unavailable'] as const;
export type Grant = (typeof GRANTS)[number];

/** Everything that could stop a ring. `granted` always means that it is not in the way. */
export const RING_CONDITIONS = [
  'notifications',
  'fullScreen',
  'exact',
  'volume',
  'battery',
  'hibernation',
] as const;
export type RingCondition = (typeof RING_CONDITIONS)[number];

export type RingPermissions = Record<RingCondition, Grant>;

export interface Notifier {
  capacity: Capacity;
  /** An Android phone's manufacturer, in lower case. */
  maker: string | null;
  /**
   * Replaces a fire of the same id in the same lane. One that is already due goes off at once. A
   * standing fire repeats as its id says, and its events carry the ids of the single fires.
   */
  schedule(
    id: string,
    fireAt: Instant,
    style: FireStyle,
    title: string,
    details: FireDetails
  ): Promise<void>;
  /** Also silences the fire if it is ringing, and takes it off the screen. */
  cancel(id: string): Promise<void>;
  /** Takes all that has been delivered off the screen, the ringer's notices of misses too. */
  clearShown(): Promise<void>;
  permissionState(): Promise<RingPermissions>;
  /** Shows the system's prompt where it still can, and otherwise opens the setting. */
  request(condition: RingCondition): Promise<void>;
  /** Events stay in each report until they are acknowledged. */
  report(): Promise<PhoneReport>;
  acknowledge(eventKeys: string[]): Promise<void>;
  /** Presses a button of an alarm that the report lists as ringing. */
  answer(id: string, answer: Answer): Promise<void>;
  /**
   * Android drops notifications that fall due while it is off, and says nothing. Told when they
   * are due, the phone can report an `off` event that covers just those that were lost.
   */
  keepWatch(instants: Instant[]): Promise<void>;
  /** Calls back when the report has changed by itself. */
  subscribe(listener: () => void): () => void;
}

/** For the app's own alarm screen, where no native alarm makes the sound. */
export interface Speaker {
  /** Returns the function that stops it. */
  loopAlarm(): () => void;
}

export interface NotifierServices {
  notifier: Notifier;
  speaker: Speaker;
}
