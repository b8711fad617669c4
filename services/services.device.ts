import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { deviceClock } from './clock/clock.device';
import { deviceBillingServices } from './billing/billing.device';
import { deviceFileServices } from './files/files.device';
import { deviceHolidayServices } from './holidays/holidays.device';
import { deviceNotifierServices } from './notifier/notifier.device';
import { devicePostServices } from './posts/posts.device';
import type { Services } from './services.types';
import { createVault } from './storage/vault';
import { silentLog } from './system/log';
import { thisDevice } from './system/system.device';

/** The widgets are built on these, so the entry adds them. */
export function deviceServices(): Omit<Services, 'homeScreen'> {
  const log = silentLog;
  const base = {
    vault: createVault(AsyncStorage, { log, batchesAreAtomic: Platform.OS === 'android' }),
    clock: deviceClock(),
    device: thisDevice(),
    log,
  };
  return {
    ...base,
    ...deviceBillingServices(),
    ...deviceFileServices(base),
    ...deviceHolidayServices(base),
    ...deviceNotifierServices(base),
    ...devicePostServices(base),
  };
}
