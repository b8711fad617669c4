import type { Clock } from './clock/ports';
import type { Vault } from './storage/vault';
import type { Log } from './system/log';
import type { Device } from './system/ports';

/** The services that every other one may build on. */
export interface BaseServices {
  vault: Vault;
  clock: Clock;
  device: Device;
  log: Log;
}
