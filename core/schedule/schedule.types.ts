import type { Href } from 'expo-router';

import type { CivilDate, Instant, WallMoment, WallTime } from '@/types/date.types';

export interface FireText {
  title: string;
  body: string;
}

interface TrackBase {
  /** Whose fires these are, such as `reminder/<id>`. */
  owner: string;
  /** Changes with the owner's timing, which voids its earlier snoozes, rings and misses. */
  stamp: number;
  title: string;
  alarm: boolean;
  /** 0 where there is no Snooze. */
  snoozeMin: number;
  /** What a tap opens. */
  link(date: CivilDate): Href;
}

/** Fires that come round every day or week for ever, in the same words. */
export interface Cycle extends FireText {
  days: 1 | 7;
}

/** Fires at one time on the wall clock, on some days. */
export interface WallTrack extends TrackBase {
  /** A note gives way to the user's own reminders, and nobody is told that they missed one. */
  kind: 'personal' | 'note';
  time: WallTime;
  /** In day numbers. Infinity once there are no more. */
  firstDayFrom(day: number): number;
  /** Null where there is nothing to say that day. */
  textOn(day: number): FireText | null;
  /** Null unless that is all that it does from this day on. */
  cycleFrom?(day: number): Cycle | null;
}

/** Fires once, at the same instant in every zone, and gets a slot before all else. */
export interface InstantTrack extends TrackBase {
  kind: 'instant';
  at: Instant;
  body: string;
}

export type Track = WallTrack | InstantTrack;

/** `urgent` is the high-priority notification that an alarm falls back to. */
export type FireStyle = 'notification' | 'urgent' | 'alarm';

/** The ringer is the native alarm module. Each lane has its own slots. */
export type Lane = 'notifications' | 'ringer';

export interface FireDetails {
  lane: Lane;
  body: string;
  /** Null for a fire that keeps its instant when the phone travels. */
  wall: WallMoment | null;
  snoozeMin: number;
  isNote: boolean;
  /** Comes back with what is pending, so that an unchanged fire is left alone. */
  digest: string;
}

export interface PlannedFire {
  id: string;
  at: Instant;
  style: FireStyle;
  title: string;
  details: FireDetails;
}

export interface PendingFire {
  id: string;
  at: Instant;
  lane: Lane;
  digest: string;
}

export type Answer = 'snoozed' | 'dismissed';

export const FIRE_EVENTS = [
  'snoozed',
  'dismissed',
  'opened',
  /** It rang out. */
  'unanswered',
  /** Its time passed without a ring. */
  'skipped',
  /** The phone was off from `at` to `until`. This one has no id. */
  'off',
] as const;

export interface FireEvent {
  /** The same each time that one event is reported. */
  key: string;
  kind: (typeof FIRE_EVENTS)[number];
  id: string;
  at: Instant;
  /** For `snoozed`: when the ringer, which snoozes without the app, will ring again. */
  until?: Instant;
}

/** What the phone holds, and what has happened there. */
export interface PhoneReport {
  pending: PendingFire[];
  /** In turn. `sounding` is false where the app must play the sound itself. */
  ringing: { id: string; sounding: boolean }[];
  /** Oldest first. */
  events: FireEvent[];
}
