import type { Instant, WallMoment } from '@/types/date.types';
import { hashText } from '@/utils/hash';
import { memoize } from '@/utils/memoize';

import type { FireText, Lane, PlannedFire, Track } from './schedule.types';

export interface Room {
  slots: Record<Lane, number>;
  /** Whether the ringer may take over the screen. */
  fullScreen: boolean;
  /** Alarms that the ringer would not take. */
  refused: ReadonlySet<string>;
}

type Manner = Pick<Track, 'kind' | 'alarm' | 'snoozeMin'>;

interface Candidate extends FireText {
  id: string;
  at: Instant;
  wall: WallMoment | null;
  /** For a standing fire, the zone in which it is sent. */
  standsIn?: string;
}

/** Nearly every text is the same as in the last plan. */
const hashOf = memoize(hashText, 1500);

/** Hands out the system's slots. An alarm that the ringer cannot hold becomes a notification. */
export function openSlots({ slots, fullScreen, refused }: Room) {
  // One is kept back for the notice that asks the user to open the app.
  const free = { ringer: slots.ringer, notifications: slots.notifications - 1 };
  const fires: PlannedFire[] = [];

  function fill(lane: Lane, manner: Manner, candidate: Candidate) {
    const { id, at, wall, title, body, standsIn } = candidate;
    const { alarm, snoozeMin, kind } = manner;
    const alarmStyle = lane === 'ringer' && fullScreen ? 'alarm' : 'urgent';
    const style = alarm ? alarmStyle : 'notification';
    // A standing fire's time moves on by itself, but it is sent again after a journey, to be safe.
    const digest = `${standsIn ?? at} ${style} ${snoozeMin} ${hashOf(`${title}\n${body}`)}`;
    const details = { lane, body, wall, snoozeMin, digest, isNote: kind === 'note' };
    free[lane]--;
    fires.push({ id, at, style, title, details });
  }

  return {
    fires,
    areFull: () => free.notifications <= 0 && free.ringer <= 0,
    mayFit: ({ alarm }: Manner) => free.notifications > 0 || (alarm && free.ringer > 0),

    /** False when there is no slot for it. */
    take(manner: Manner, candidate: Candidate): boolean {
      const rings = manner.alarm && free.ringer > 0 && !refused.has(candidate.id);
      if (!rings && free.notifications <= 0) return false;
      fill(rings ? 'ringer' : 'notifications', manner, candidate);
      return true;
    },

    takeKeptSlot: (candidate: Candidate) =>
      fill('notifications', { kind: 'personal', alarm: false, snoozeMin: 0 }, candidate),
  };
}
