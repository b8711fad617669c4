import { changesFor } from '@/core/schedule/changes';
import { JUST_DUE_MS } from '@/core/schedule/limits';
import type { Plan } from '@/core/schedule/plan';
import type { Lane, PendingFire, PlannedFire } from '@/core/schedule/schedule.types';
import type { Room } from '@/core/schedule/slots';
import type { Clock } from '@/services/clock/ports';
import type { Notifier, RingPermissions } from '@/services/notifier/ports';

interface Job {
  notifier: Notifier;
  clock: Clock;
  permissions: RingPermissions;
  pending: readonly PendingFire[];
  /** Those of `pending` that must be left alone. */
  spared: readonly PendingFire[];
  /** Makes a call, and resolves to whether it worked. */
  phoneTakes(call: () => Promise<void>): Promise<boolean>;
  planFor(room: Room): Plan;
  /** Stores what the phone has been handed, and the ids of those that it would not take. */
  remember(held: readonly PendingFire[], untaken: string[]): Promise<unknown>;
  /** True once a newer run is waiting, which will finish the work. */
  isOutdated(): boolean;
}

const countIn = (lane: Lane, fires: readonly PendingFire[]) =>
  fires.filter((fire) => fire.lane === lane).length;

/**
 * Makes the phone hold the plan, one call at a time. Gives the plan that it ended on and the ids
 * whose calls failed, or null if it gave way to a newer run.
 */
export async function applyPlan(job: Job) {
  const { notifier, clock, permissions, spared, phoneTakes, isOutdated } = job;
  const fullScreen = permissions.fullScreen === 'granted';
  const untaken = new Set<string>();
  const remember = (fires: PendingFire[]) => job.remember(fires, [...untaken]);
  let held = [...job.pending];

  async function send({ id, at, style, title, details }: PlannedFire, place = held.length) {
    const earlier = held[place];
    // It may have gone off since the report, and replacing it then would make it go off twice.
    if (earlier && Math.max(earlier.at, at) <= clock.now() + JUST_DUE_MS) return true;
    const taken = await phoneTakes(() => notifier.schedule(id, at, style, title, details));
    // iOS may refuse notifications until they are allowed, which has a banner of its own. They are
    // still remembered, so that each is noticed when its time comes.
    const excused = details.lane === 'notifications' && permissions.notifications !== 'granted';
    if (!taken && !excused) return false;
    if (!taken && !earlier) untaken.add(id);
    held[place] = { id, at, lane: details.lane, digest: details.digest };
    return true;
  }

  async function attempt(room: Room) {
    const plan = job.planFor(room);
    const { cancels, sends } = changesFor(plan.fires, held, spared);
    const failed: string[] = [];
    const refused: string[] = [];

    // First, so that if the app dies here, a cancelled fire is not taken for a delivered one.
    if (cancels.size > 0) await remember(held.filter(({ id }) => !cancels.has(id)));
    for (const id of cancels) {
      if (await phoneTakes(() => notifier.cancel(id))) held = held.filter((fire) => fire.id !== id);
      else failed.push(id);
    }
    const places = new Map(held.map(({ id }, place) => [id, place]));
    for (const fire of sends) {
      const isSent = await send(fire, places.get(fire.id));
      if (!isSent) (fire.details.lane === 'ringer' ? refused : failed).push(fire.id);
      if (isOutdated()) break;
    }
    return { plan, failed: [...failed, ...refused], refused };
  }

  const { slots, ringerNeedsConsent } = notifier.capacity;
  const roomWith = (ringerSlots: number, refused: string[] = []): Room => ({
    fullScreen,
    refused: new Set(refused),
    slots: {
      notifications: slots.notifications - countIn('notifications', spared),
      ringer: ringerSlots - countIn('ringer', spared),
    },
  });
  const mustMakeDo = () => result.refused.length > 0 && !isOutdated();

  let result = await attempt(roomWith(fullScreen || !ringerNeedsConsent ? slots.ringer : 0));
  const madeDo = mustMakeDo();
  if (madeDo) {
    // The ringer may be full: give what it can hold to the nearest alarms.
    const ringerSlots = countIn('ringer', held);
    result = await attempt(roomWith(ringerSlots));
    if (mustMakeDo()) result = await attempt(roomWith(ringerSlots, result.refused));
  }
  await remember(held);
  if (isOutdated()) return null;

  const { plan, failed } = result;
  const watched = plan.fires.filter(({ details }) => details.lane !== 'ringer' && !details.isNote);
  await notifier.keepWatch(watched.map(({ at }) => at));
  return { plan, failed, madeDo };
}
