import * as v from 'valibot';

import { StorageKeys } from '@/constants/StorageKeys';
import { defineValue } from '@/services/storage/records';

/** The store's last answer. It is no part of a backup, since only the store can grant it. */
export const entitlementRecord = defineValue({
  key: StorageKeys.entitlement,
  schema: v.object({
    supporter: v.boolean(),
    /** The product that gives the perk. */
    productId: v.nullable(v.string()),
    verifiedAt: v.nullable(v.number()),
    owned: v.array(v.string()),
    pending: v.array(v.string()),
  }),
  initial: { supporter: false, productId: null, verifiedAt: null, owned: [], pending: [] },
});
