import type { Href } from 'expo-router';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/Durations';
import { resetTimer } from '@/core/clocks/timer';
import { beingDelivered } from '@/core/schedule/changes';
import { trackFinder } from '@/core/schedule/fireIds';
import { isSameLedger, type Ledger } from '@/core/schedule/ledger';
import { DELIVERY_MS, RING_MS } from '@/core/schedule/limits';
import { planFires } from '@/core/schedule/plan';
import type { FireEvent, PendingFire } from '@/core/schedule/schedule.types';
import { settle } from '@/core/schedule/settle';
import { standingIn, withNextTimes } from '@/core/schedule/standing';
import { followUpTracks, Owners, testTrack } from '@/core/schedule/tracks';
import type { Services } from '@/services/services.types';
import { warnAndThrow } from '@/services/system/log';
import { timerRecord } from '@/services/tools/timer.records';
import type { Instant } from '@/types/date.types';
import { succeeds } from '@/utils/attempts';
import { createCell } from '@/utils/cell';
import { lazy } from '@/utils/memoize';

import { applyPlan } from './applyPlan';
import { ledgerRecord } from './schedule.records';
import { watchTracks } from './sources';
import { ledgerStatus, linkFor, planStatus, UNKNOWN_STATUS, type ScheduleStatus } from './status';

const RETRY_MS = MINUTE_MS;

export type ScheduleServices = Pick<Services, 'vault' | 'clock' | 'notifier' | 'log'>;

/** The one thing that drives the `Notifier`: it makes the phone hold what the records call for. */
export function createReconciler({ vault, clock, notifier, log }: ScheduleServices) {
  const ledgers = lazy(() => vault.open(ledgerRecord));
  const tracks = lazy(() => watchTracks(vault));
  const status = createCell(UNKNOWN_STATUS);
  const opening = createCell<Href | null>(null);
  const nextRun = createCell<{ at: Instant } | null>(null);
  const ownEvents = new Set<FireEvent>();
  let running: Promise<void> | undefined;
  let wanted = false;

  const publish = (part: Partial<ScheduleStatus>) => status.set({ ...status.get(), ...part });
  const phoneTakes = (call: () => Promise<void>) =>
    succeeds(() => call().catch(warnAndThrow(log, 'schedule', 'The phone refused a call')));

  function save(part: Partial<Ledger>): Promise<boolean> {
    const next = { ...ledgers().get(), ...part };
    const isSame = isSameLedger(next, ledgers().get());
    return isSame ? Promise.resolve(!vault.unsaved.get()) : ledgers().update(() => next);
  }

  function rememberSent(held: readonly PendingFire[], untaken: string[], zone: string) {
    const sent: Ledger['sent'] = {};
    for (const { id, at, lane } of held)
      if (lane === 'notifications' || standingIn(id)) sent[id] = at;
    const lastZone = held.some(({ id }) => standingIn(id)) ? zone : undefined;
    return save({ untaken, sent, lastZone });
  }

  /** Takes in what has happened on the phone. Null if the report is too old to trust. */
  async function catchUp() {
    const asked = clock.now();
    const [permissions, listed] = await Promise.all([
      notifier.permissionState(),
      notifier.report(),
    ]);
    const now = clock.now();
    if (Math.abs(now - asked) > DELIVERY_MS / 2) return null;

    const known = tracks()
      .get()
      .concat(testTrack(ledgers().get()) ?? []);
    const context = { now, zone: clock.zone(), trackOf: trackFinder(known) };
    const pending = withNextTimes(listed.pending, ledgers().get().sent, context);
    const report = { ...listed, pending };
    const { ledger, events } = settle(
      ledgers().get(),
      { ...report, events: [...report.events, ...ownEvents] },
      { ...context, notificationsAllowed: permissions.notifications === 'granted' }
    );
    ownEvents.clear();
    const saving = save(ledger);
    publish({ permissions, ...ledgerStatus(ledger, report, context) });

    for (const { kind, id } of events) {
      if (kind === 'opened' && !(id in ledger.ringing)) opening.set(linkFor(id, context));
      if (kind === 'dismissed' && context.trackOf(id)?.owner === Owners.timer) {
        void vault.open(timerRecord).update(resetTimer);
      }
    }
    return { permissions, report, known, context, ledger, saved: await saving };
  }

  /** Gives the instant by which another run is needed, or null if it gave way to one. */
  async function run(): Promise<Instant | null> {
    const caughtUp = await catchUp();
    if (!caughtUp) {
      wanted = true;
      return null;
    }
    const { permissions, report, known, context, ledger, saved } = caughtUp;
    const { now, zone, trackOf } = context;
    const all = known.concat(followUpTracks(ledger, trackOf, zone));
    const spared = beingDelivered(report, context);

    const staleRings = report.ringing.filter(({ id }) => !trackOf(id));
    // An event is let go only once its effect is stored.
    const eventKeys = saved ? report.events.map(({ key }) => key) : [];
    const chores = await Promise.all([
      ...staleRings.map(({ id }) => phoneTakes(() => notifier.cancel(id))),
      eventKeys.length === 0 || phoneTakes(() => notifier.acknowledge(eventKeys)),
    ]);
    const outcome = await applyPlan({
      notifier,
      clock,
      phoneTakes,
      spared,
      pending: report.pending,
      permissions,
      planFor: (room) => planFires(all, { ...notifier.capacity, ...ledger, ...room, now, zone }),
      remember: (held, untaken) => rememberSent(held, untaken, zone),
      isOutdated: () => wanted,
    });
    if (!outcome) return null;

    const { plan, failed, madeDo } = outcome;
    log('debug', 'schedule', `${plan.fires.length} fires planned, ${plan.waiting.length} waiting`);
    const result = planStatus(plan, failed, notifier.capacity, context);
    result.failed ||= chores.includes(false);
    publish(result);
    return Math.min(
      now + (result.failed || madeDo || spared.length > 0 ? RETRY_MS : HOUR_MS),
      (plan.fires.find(({ at }) => at > now)?.at ?? Infinity) + SECOND_MS,
      ...Object.values(ledger.ringing).map((since) => since + RING_MS)
    );
  }

  async function runWhileWanted() {
    while (wanted) {
      wanted = false;
      const at = await run().catch((error: unknown) => {
        log('error', 'schedule', 'It could not be brought up to date', error);
        publish({ failed: true });
        return clock.now() + RETRY_MS;
      });
      if (at !== null) nextRun.set({ at });
    }
    running = undefined;
  }

  /** Runs never overlap. Resolves once the phone is up to date or `status` says why it is not. */
  function reconcile(): Promise<void> {
    wanted = true;
    return (running ??= Promise.resolve().then(runWhileWanted));
  }

  return { status, opening, nextRun, tracks, ownEvents, save, reconcile };
}
