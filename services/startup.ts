import { allOf } from '@/utils/cell';

import { startBilling } from './billing/entitlement';
import { startFeedbackOutbox } from './feedback/outbox';
import { startHolidayUpkeep } from './holidays/upkeep';
import type { Services } from './services.types';
import { startWidgets } from './widgets/feed';

/** Starts what runs for as long as the app is open. Returns the function that stops it. */
export function startUpkeep(services: Services): () => void {
  return allOf([
    // The user may have freed some space while away.
    services.clock.subscribe(services.vault.flush),
    startHolidayUpkeep(services),
    startFeedbackOutbox(services),
    startBilling(services),
    startWidgets(services),
  ]);
}
