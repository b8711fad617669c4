import { MINUTE_MS, SECOND_MS } from '@/constants/Durations';
import type { Ledger } from '@/core/schedule/ledger';
import type { Answer } from '@/core/schedule/schedule.types';
import type { RingCondition } from '@/services/notifier/ports';
import { warnAndThrow } from '@/services/system/log';
import { worked } from '@/utils/attempts';
import { allOf, type Watchable } from '@/utils/cell';

import { createReconciler, type ScheduleServices } from './reconciler';
import type { Ring, ScheduleStatus } from './status';

/** Long enough to lock the phone. */
export const TEST_DELAY_SECONDS = 10;
const AFTER_FIRST_PAINT_MS = 100;

function createScheduler(services: ScheduleServices) {
  const { clock, notifier, log } = services;
  const { status, opening, nextRun, tracks, ownEvents, save, reconcile } =
    createReconciler(services);
  let asking: Promise<void> | undefined;

  /** Whatever comes of the call, the phone is read again. A failure is shown until the next run. */
  async function reconcileAfter(call: Promise<unknown>) {
    const ok = await worked(call.catch(warnAndThrow(log, 'schedule', 'A request failed')));
    await reconcile();
    if (!ok) status.set({ ...status.get(), failed: true });
  }

  const note = (part: Partial<Ledger>) => reconcileAfter(save(part));

  async function promptForUnasked() {
    const permissions = await notifier.permissionState();
    for (const condition of ['notifications', 'fullScreen'] as const) {
      if (permissions[condition] === 'unasked') await notifier.request(condition);
    }
  }

  return {
    status: status as Watchable<ScheduleStatus>,
    /** The screen that a tapped notification leads to, until it has been opened. */
    opening,
    reconcile,

    answer({ id, inRinger, snoozeMin }: Ring, kind: Answer) {
      if (inRinger) return reconcileAfter(notifier.answer(id, kind));
      const at = clock.now();
      ownEvents.add({ key: `answered ${id}`, kind, id, at, until: at + snoozeMin * MINUTE_MS });
      return reconcileAfter(notifier.cancel(id));
    },

    request: (condition: RingCondition) => reconcileAfter(notifier.request(condition)),
    /** Shows the system's prompts that the user has not yet seen. It never opens settings. */
    askIfUnasked: () =>
      (asking ??= reconcileAfter(promptForUnasked()).finally(() => (asking = undefined))),
    ringTest: () => note({ testAt: clock.now() + TEST_DELAY_SECONDS * SECOND_MS }),
    clearMissed: () => note({ missed: [], missedNoticeAt: null }),

    /** Keeps the phone in step with the records and the clock, until the result is called. */
    start(): () => void {
      let leave: (() => void) | undefined;
      let timer = setTimeout(() => {
        const triggers = [tracks(), clock, notifier];
        leave = allOf([
          ...triggers.map((trigger) => trigger.subscribe(() => void reconcile())),
          nextRun.subscribe(() => {
            clearTimeout(timer);
            timer = setTimeout(reconcile, (nextRun.get()?.at ?? 0) - clock.now());
          }),
        ]);
        void reconcile();
      }, AFTER_FIRST_PAINT_MS);
      return () => {
        clearTimeout(timer);
        leave?.();
      };
    },
  };
}

const schedulers = new WeakMap<object, ReturnType<typeof createScheduler>>();

/** The screens and the headless tasks share one, so that their runs cannot overlap. */
export function schedulerOf(services: ScheduleServices) {
  let scheduler = schedulers.get(services.notifier);
  if (!scheduler) schedulers.set(services.notifier, (scheduler = createScheduler(services)));
  return scheduler;
}

/** For a headless task, which mounts no screen. */
export async function replan(services: ScheduleServices) {
  await services.vault.load();
  await schedulerOf(services).reconcile();
}
