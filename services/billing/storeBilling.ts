import { SECOND_MS } from '@/constants/Durations';
import type { NativeStore, StoreProduct, StorePurchase } from '@/modules/store-billing/store.types';

import type { BillingServices, Holdings, Product, Renewal } from './ports';
import { TIERS, tiersAmong } from './tiers';

const PATIENCE_MS = 15 * SECOND_MS;
const UNITS: Record<string, Renewal['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function inTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer')), PATIENCE_MS);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function renewalOf({ period }: StoreProduct): Renewal | null {
  const [, count, letter = ''] = /^P(\d+)([DWMY])$/.exec(period ?? '') ?? [];
  const unit = UNITS[letter];
  return unit ? { unit, count: Number(count) } : null;
}

/** A subscription whose terms cannot be stated is not offered. */
const offered = (listed: readonly StoreProduct[]): Product[] =>
  TIERS.flatMap((tier) => {
    const product = listed.find(({ id }) => id === tier.id);
    if (!product) return [];
    const renewal = renewalOf(product);
    return tier.recurring === (renewal !== null) ? { ...tier, price: product.price, renewal } : [];
  });

const idsOf = (purchases: readonly StorePurchase[]) =>
  tiersAmong(purchases.map(({ productId }) => productId)).map(({ id }) => id);

const isPaid = ({ productId, state, verified }: StorePurchase) =>
  state === 'purchased' && verified && TIERS.some(({ id }) => id === productId);

interface Setup {
  platform: string;
  /** The app's public licensing key, from Play Console. */
  playKey?: string;
}

export function billingOn(native: NativeStore | null, setup: Setup): BillingServices {
  const { platform, playKey = '' } = setup;
  // Without the key no Play purchase could be verified, so nothing is sold.
  const store = platform === 'android' && !playKey ? null : native;

  function reach() {
    if (!store) throw new Error('This build has no store');
    return store;
  }

  function list(recurring: boolean) {
    const ids = TIERS.filter((tier) => tier.recurring === recurring).map(({ id }) => id);
    return reach()
      .products(ids, recurring)
      .catch((error: { code?: string }) => {
        if (error.code === 'ERR_NO_STORE') return [];
        throw error;
      });
  }

  async function entitlement(): Promise<Holdings> {
    const purchases = await inTime(reach().purchases(playKey));
    const paid = purchases.filter(isPaid);
    // Play refunds what is not acknowledged in three days. A failure is tried again on resume.
    const fresh = paid.filter(({ acknowledged }) => !acknowledged);
    void Promise.allSettled(fresh.map(({ token }) => reach().acknowledge(token)));
    return {
      owned: idsOf(paid),
      pending: idsOf(purchases.filter(({ state }) => state === 'pending')),
    };
  }

  return {
    billing: {
      entitlement,
      products: async () =>
        store ? offered((await inTime(Promise.all([list(false), list(true)]))).flat()) : [],
      purchase: async (id) =>
        reach().purchase(
          id,
          TIERS.some((tier) => tier.id === id && tier.recurring)
        ),
      async restore() {
        await reach().sync();
        return entitlement();
      },
    },
    onStoreChange(listener) {
      const subscription = store?.addListener('onChange', listener);
      return () => subscription?.remove();
    },
  };
}
