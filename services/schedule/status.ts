import type { Href } from 'expo-router';

import { DAY_MS } from '@/constants/Durations';
import { toDayNumber } from '@/core/dates/civil';
import { toWall } from '@/core/dates/zones';
import { dueAt, ownerOf, type TrackFinder } from '@/core/schedule/fireIds';
import type { Ledger, Miss } from '@/core/schedule/ledger';
import type { Capacity } from '@/core/schedule/limits';
import type { Plan } from '@/core/schedule/plan';
import { isRefillNotice } from '@/core/schedule/refill';
import type { PhoneReport, PlannedFire } from '@/core/schedule/schedule.types';
import { Owners } from '@/core/schedule/tracks';
import type { RingPermissions } from '@/services/notifier/ports';
import type { Instant, WallMoment } from '@/types/date.types';
import { lazy } from '@/utils/memoize';

/** Android hibernates an app after some months without use. */
const DISTANT_MS = 60 * DAY_MS;

/** A fire, as screens show it. */
interface ShownFire {
  id: string;
  title: string;
  when: WallMoment;
  snoozeMin: number;
  link: Href;
}

export interface Ring extends ShownFire {
  /** Whether the ringer holds it. If not, it arrived as a notification. */
  inRinger: boolean;
  sounding: boolean;
}

export interface ScheduleStatus {
  /** Null until the phone has been asked. */
  permissions: RingPermissions | null;
  /** In turn. */
  ringing: Ring[];
  /** Newest first. */
  missed: (ShownFire & Pick<Miss, 'cause'>)[];
  /** When each snoozed owner rings again. */
  snoozes: ReadonlyMap<string, Instant>;
  /** How an owner's next fire stands. Null if it has none, or none that is near enough to matter. */
  standingOf(owner: string): 'scheduled' | 'fallback' | 'unscheduled' | null;
  /** Whether the last run left the phone out of step with the records. */
  failed: boolean;
  /** Whether some reminder is so distant that Android could hibernate the app first. */
  reachesFar: boolean;
}

export const UNKNOWN_STATUS: ScheduleStatus = {
  permissions: null,
  ringing: [],
  missed: [],
  snoozes: new Map(),
  standingOf: () => null,
  failed: false,
  reachesFar: false,
};

interface Context {
  now: Instant;
  zone: string;
  trackOf: TrackFinder;
}

function showFire(id: string, { zone, trackOf }: Context): ShownFire | null {
  const track = trackOf(id);
  if (!track) return null;
  const when = toWall(dueAt(id, zone), zone);
  return { id, when, title: track.title, snoozeMin: track.snoozeMin, link: track.link(when.date) };
}

/** Links are made from the records, never read from a notification, so each leads somewhere. */
export function linkFor(id: string, context: Context): Href {
  if (ownerOf(id) === Owners.missed) return '/alarm-check';
  return showFire(id, context)?.link ?? '/reminders';
}

export function ledgerStatus(ledger: Ledger, report: PhoneReport, context: Context) {
  function shown<Item extends { id: string }>(item: Item) {
    const fire = showFire(item.id, context);
    return fire ? [{ ...item, ...fire }] : [];
  }
  const rings = [
    ...report.ringing.map((ring) => ({ ...ring, inRinger: true })),
    ...Object.keys(ledger.ringing).map((id) => ({ id, sounding: false, inRinger: false })),
  ];
  return {
    ringing: rings.flatMap(shown),
    missed: ledger.missed
      .filter(({ id }) => !rings.some((ring) => ring.id === id))
      .flatMap(shown)
      .reverse(),
    snoozes: new Map(ledger.snoozes.map((id) => [ownerOf(id), dueAt(id, context.zone)])),
  };
}

export function planStatus(plan: Plan, failed: string[], capacity: Capacity, context: Context) {
  const next = new Map<string, PlannedFire>();
  for (const fire of plan.fires) {
    const owner = ownerOf(fire.id);
    if (!next.has(owner)) next.set(owner, fire);
  }
  // A phone that replans each midnight will find later fires their slots in good time.
  const today = toDayNumber(toWall(context.now, context.zone).date);
  const lastDay = capacity.replansDaily ? today + 1 : Infinity;
  const waiting = lazy(
    () => new Set(plan.waiting.flatMap(({ track, day }) => (day <= lastDay ? track.owner : [])))
  );
  const isDistant = ({ id, at }: PlannedFire) =>
    at > context.now + DISTANT_MS && !isRefillNotice(id);

  return {
    failed: failed.length > 0,
    reachesFar: [...next.values()].some(isDistant),
    standingOf(owner: string) {
      const fire = next.get(owner);
      if (!fire) return waiting().has(owner) ? 'unscheduled' : null;
      if (failed.includes(fire.id)) return 'unscheduled';
      return fire.style === 'urgent' ? 'fallback' : 'scheduled';
    },
  } satisfies Partial<ScheduleStatus>;
}
