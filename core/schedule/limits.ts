import { MINUTE_MS, SECOND_MS } from '@/constants/Durations';

import type { Lane } from './schedule.types';

/** How long an alarm rings before it counts as missed. AlarmQueue.kt has the same figure. */
export const RING_MS = 5 * MINUTE_MS;

/** A fire that fell due this recently is still planned, so saving at the last moment works. */
export const JUST_DUE_MS = 5 * SECOND_MS;

/** How long the system is given to deliver a due fire before it counts as missed. */
export const DELIVERY_MS = MINUTE_MS;

export interface Capacity {
  slots: Record<Lane, number>;
  /** Slots left over go to repeats, until each has this many fires. */
  depth: number;
  /** Whether the ringer is of no use without the full-screen permission. */
  ringerNeedsConsent: boolean;
  /** Whether the phone replans each midnight with the app closed. */
  replansDaily: boolean;
  /** Whether the system is left to repeat what it can. */
  takesStanding: boolean;
}

/** Android throws beyond 500 alarms. Each notification takes one, and the whole ringer three. */
export const ANDROID_CAPACITY: Capacity = {
  slots: { notifications: 300, ringer: 200 },
  depth: 4,
  ringerNeedsConsent: false,
  replansDaily: true,
  takesStanding: false,
};

/** iOS keeps 64 notifications. AlarmKit's cap is unpublished, so a refusal lowers this one. */
export const IOS_CAPACITY: Capacity = {
  slots: { notifications: 60, ringer: 50 },
  depth: 60,
  ringerNeedsConsent: true,
  replansDaily: false,
  takesStanding: true,
};

export const withoutRinger = (capacity: Capacity): Capacity => ({
  ...capacity,
  slots: { ...capacity.slots, ringer: 0 },
  replansDaily: false,
});
