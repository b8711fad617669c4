import { schedulerOf } from '@/services/schedule/scheduler';
import type { Services } from '@/services/services.types';

/**
 * Leaves the app as it was when installed. Files go first: without its settings the app returns
 * to first run, and a failure after that could not be shown where it was asked for.
 */
export async function eraseEverything(services: Services) {
  await services.sharing.eraseAll();
  await services.files.eraseTemporary();
  await services.pictures.eraseAll();
  await services.notifier.clearShown();
  await services.vault.erase();
  await schedulerOf(services).reconcile();
}
