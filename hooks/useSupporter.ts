import { entitlementRecord } from '@/services/billing/billing.records';

import { useStored } from './useStored';

/** Whether the store's last answer held a verified purchase. */
export const useSupporter = (): boolean => useStored(entitlementRecord)[0].supporter;
