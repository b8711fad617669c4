import type { Clock } from '@/services/clock/ports';
import type { Services } from '@/services/services.types';
import type { KeyValueStore } from '@/services/storage/rows';
import { createVault } from '@/services/storage/vault';
import type { Device } from '@/services/system/ports';

import { settableClock } from './clock';
import { billingStandIns } from './billing';
import { fileStandIns } from './files';
import { holidayStandIns } from './holidays';
import { watchedLog } from './log';
import { notifierStandIns } from './notifier';
import { postStandIns } from './posts';
import { widgetStandIns } from './widgets';
import type { Remember } from './memory';
import { fallibleStorage } from './storage';

/** What the browser or the test runner supplies to the stand-ins. */
interface Host {
  storage: KeyValueStore;
  clock: Clock;
  device: Device;
  remember: Remember;
  inBrowser: boolean;
}

/** The app's services, each with the controls that a test or a developer needs. */
export function createStandIns({ device, remember, inBrowser, ...host }: Host) {
  const storage = fallibleStorage(host.storage);
  const log = watchedLog(inBrowser);
  const clock = settableClock(host.clock, remember);
  const base = { vault: createVault(storage, { log }), clock, device, log };
  const rig = { ...base, remember, inBrowser };
  const services = {
    ...base,
    ...billingStandIns(rig),
    ...fileStandIns(rig),
    ...holidayStandIns(rig),
    ...notifierStandIns(rig),
    ...postStandIns(rig),
    ...widgetStandIns(),
  } satisfies Services;
  return { ...services, storage };
}
