import { MINUTE_MS } from '@/constants/Durations';
import { toInstant } from '@/core/dates/zones';
import { siblingId } from '@/core/schedule/fireIds';
import { RING_MS } from '@/core/schedule/limits';
import type { Answer, FireEvent, PlannedFire } from '@/core/schedule/schedule.types';
import { nextStandingFire } from '@/core/schedule/standing';
import type { RingPermissions } from '@/services/notifier/ports';
import type { Instant } from '@/types/date.types';

/** As in AlarmQueue.kt. */
const LATE_MS = 10 * MINUTE_MS;
const SHOWN_KEPT = 100;

export interface PhoneSetup {
  /** `oldIos` has no AlarmKit. */
  platform: 'android' | 'ios' | 'oldIos';
  maker: string;
  /** Whatever is left out is granted, if the platform has it. */
  permissions: Partial<RingPermissions>;
  /** How the user answers a prompt. */
  reply: 'granted' | 'denied';
  /** A battery manager has frozen the app, so nothing goes off. */
  frozen: boolean;
}

export interface PhoneFire extends PlannedFire {
  /** The id of the standing fire that made it. */
  from?: string;
}

/** What the pretend system keeps while the app is closed. */
export interface PhoneState {
  held: PlannedFire[];
  ringing: PhoneFire[];
  ringingSince: Instant;
  events: FireEvent[];
  /** The latest fires to go off, oldest first. */
  shown: (PhoneFire & { shownAt: Instant })[];
}

export const IDLE_PHONE: PhoneState = {
  held: [],
  ringing: [],
  ringingSince: 0,
  events: [],
  shown: [],
};

export function permissionsOf({ platform, permissions }: PhoneSetup): RingPermissions {
  const onAndroid = platform === 'android' ? 'granted' : 'unavailable';
  return {
    notifications: 'granted',
    fullScreen: platform === 'oldIos' ? 'unavailable' : 'granted',
    exact: onAndroid,
    volume: onAndroid,
    battery: onAndroid,
    hibernation: onAndroid,
    ...permissions,
  };
}

/** Android's ringer and iOS's notifications follow the zone. The other two keep their instants. */
function systemTime({ at, details }: PlannedFire, { platform }: PhoneSetup, zone: string) {
  const follows = (details.lane === 'ringer') === (platform === 'android');
  return follows && details.wall ? toInstant(details.wall, zone) : at;
}

export function withEvent(state: PhoneState, event: Omit<FireEvent, 'key'>): PhoneState {
  const key = `${event.kind} ${event.id} ${event.at}`;
  return { ...state, events: [...state.events, { ...event, key }] };
}

export function withoutRing(state: PhoneState, id: string, now: Instant): PhoneState {
  const ringingSince = state.ringing[0]?.id === id ? now : state.ringingSince;
  return { ...state, ringingSince, ringing: state.ringing.filter((fire) => fire.id !== id) };
}

/** As the alarm module does, it snoozes without the app. */
export function withAnswer(state: PhoneState, id: string, kind: Answer, at: Instant): PhoneState {
  const notifications = state.shown.filter(({ details }) => details.lane === 'notifications');
  const fire = state.ringing.concat(notifications).find((open) => open.id === id);
  if (!fire) return state;
  const rest = withoutRing(state, id, at);
  if (kind === 'dismissed') return withEvent(rest, { kind, id, at });
  const until = at + fire.details.snoozeMin * MINUTE_MS;
  const details = { ...fire.details, wall: null };
  const { style, title } = fire;
  const held = [...rest.held, { id: siblingId(id, until), at: until, style, title, details }];
  return withEvent({ ...rest, held }, { kind, id, at, until });
}

function ringOut(state: PhoneState, now: Instant): PhoneState {
  const [first] = state.ringing;
  const at = state.ringingSince + RING_MS;
  if (!first || at > now) return state;
  const rest = withoutRing(state, first.id, at);
  return ringOut(withEvent(rest, { kind: 'unanswered', id: first.id, at }), now);
}

/**
 * A standing fire, moved past `now`, and the fires that it has made. Apple does not say whether
 * one comes again when the clock is set back: here it does not.
 */
function unrolled(held: PlannedFire, now: Instant, zone: string): PlannedFire[] {
  const after = (instant: Instant) => nextStandingFire(held.id, instant, zone);
  const fires: PhoneFire[] = [];
  let next = after(held.at - 1);
  // The zone has changed, so it waits for the new clock to match it.
  if (next && next.at !== held.at) next = after(now);
  for (; next && next.at <= now; next = after(next.at))
    fires.push({ ...held, ...next, from: held.id });
  return next && next.at !== held.at ? [...fires, { ...held, at: next.at }] : [held];
}

/**
 * The phone once its clock reads `now`, having run through the time between. After a `sleep`
 * (switched off or frozen) only the ringer looks back, and skips the alarms that are long past.
 */
export function runUntil(
  start: PhoneState,
  setup: PhoneSetup,
  { now, zone, sleep }: { now: Instant; zone: string; sleep: boolean }
): PhoneState {
  const held = start.held.flatMap((fire) => (sleep ? fire : unrolled(fire, now, zone)));
  const due = held
    .filter(({ details }) => !sleep || details.lane === 'ringer')
    .map((fire) => ({ fire, at: systemTime(fire, setup, zone) }))
    .filter(({ at }) => at <= now)
    .sort((a, b) => a.at - b.at);

  let state = held.some((fire, i) => fire !== start.held[i]) ? { ...start, held } : start;
  for (const { fire, at } of due) {
    const shownAt = sleep ? now : at;
    const rings = fire.details.lane === 'ringer';
    state = ringOut({ ...state, held: state.held.filter((other) => other !== fire) }, shownAt);
    if (shownAt - at > LATE_MS) {
      state = withEvent(state, { kind: 'skipped', id: fire.id, at: now });
    } else if (rings || permissionsOf(setup).notifications === 'granted') {
      state.shown = [...state.shown, { ...fire, shownAt }].slice(-SHOWN_KEPT);
      if (rings && state.ringing.length === 0) state.ringingSince = shownAt;
      if (rings) state.ringing = [...state.ringing, fire];
    }
  }
  return ringOut(state, now);
}
