import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceClock } from './clock/clock.device';
import type { Services } from './services.types';
import { createVault } from './storage/vault';
import { thisDevice } from './system/system.device';

export function deviceServices(): Services {
  const base = { vault: createVault(AsyncStorage), clock: deviceClock(), device: thisDevice() };
  return { ...base };
}
