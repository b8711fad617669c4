import { testPurchase } from '@/dev/standIns/billing';
import { entitlementRecord } from '@/services/billing/billing.records';

const purchase = testPurchase();
const { productId } = purchase;

/** Options for `app.open`: the store holds a purchase, and the app has verified it before. */
export const asSupporter = {
  records: [
    [
      entitlementRecord,
      { supporter: true, productId, verifiedAt: 0, owned: [productId], pending: [] },
    ],
  ],
  standIns: { purchases: [purchase] },
};
