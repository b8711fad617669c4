import { DAY_MS } from '@/constants/Durations';
import type { Instant } from '@/types/date.types';

import { dueAt, ownerOf, type TrackFinder } from './fireIds';
import { DELIVERY_MS } from './limits';
import { isRefillNotice } from './refill';
import type { PendingFire, PhoneReport, PlannedFire } from './schedule.types';
import { standingIn } from './standing';
import { Owners } from './tracks';

/** Fires whose time has just come, which the system is about to deliver or is ringing. */
export function beingDelivered(
  { pending, ringing }: PhoneReport,
  { now, zone, trackOf }: { now: Instant; zone: string; trackOf: TrackFinder }
) {
  return pending.filter(({ id, at }) => {
    if (standingIn(id))
      return !!trackOf(id) && ringing.some((ring) => trackOf(ring.id) === trackOf(id));
    if (at > now + 2 * DAY_MS) return false;
    const late = now - dueAt(id, zone);
    if (late < 0 || late >= DELIVERY_MS) return false;
    return isRefillNotice(id) || ownerOf(id) === Owners.missed || !!trackOf(id);
  });
}

/** The fewest calls that turn what the phone holds into the plan. */
export function changesFor(
  fires: readonly PlannedFire[],
  held: readonly PendingFire[],
  spared: readonly PendingFire[]
) {
  const lanes = new Map(spared.map(({ id, lane }) => [id, lane]));
  // A standing alarm that is spared goes on making its owner's fires.
  const served = new Set(spared.flatMap(({ id }) => (standingIn(id) ? ownerOf(id) : [])));
  const wanted = fires.filter(
    ({ id, details }) => !lanes.has(id) && !(details.wall && served.has(ownerOf(id)))
  );
  for (const { id, details } of wanted) lanes.set(id, details.lane);

  const cancels = new Set<string>();
  const digests = new Map<string, string>();
  for (const { id, lane, digest } of held) {
    if (lanes.get(id) === lane) digests.set(id, digest);
    else cancels.add(id);
  }
  const sends = wanted.filter(
    ({ id, details }) => cancels.has(id) || digests.get(id) !== details.digest
  );
  // New fires first, so that one just saved never waits behind hundreds of replacements.
  const isNew = ({ id }: PlannedFire) => !digests.has(id);
  return { cancels, sends: [...sends.filter(isNew), ...sends.filter((fire) => !isNew(fire))] };
}
