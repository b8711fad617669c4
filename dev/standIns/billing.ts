import type { NativeStore, SheetResult, StorePurchase } from '@/modules/store-billing/store.types';
import { billingOn } from '@/services/billing/storeBilling';

import type { Remember } from './memory';
import type { Rig } from './rig.types';

const PRODUCTS = [
  { id: 'emume.support.kola', price: '₦1,000.00' },
  { id: 'emume.support.meal', price: '₦3,500.00' },
  { id: 'emume.support.feast', price: '₦12,000.00' },
  { id: 'emume.support.monthly', price: '₦500.00', period: 'P1M' },
  { id: 'emume.support.yearly', price: '₦5,000.00', period: 'P1Y' },
];

export const testPurchase = (
  productId = 'emume.support.kola',
  state: StorePurchase['state'] = 'purchased'
): StorePurchase => ({ productId, token: productId, state, verified: true, acknowledged: false });

/** A store with fixed products, in place of the native module. No money moves. */
function pretendStore(remember: Remember) {
  const held = remember<StorePurchase[]>('purchases', []);
  const status = remember<'open' | 'unreachable' | 'missing'>('store', 'open');
  const sheet = remember<SheetResult>('payment-sheet', 'purchased');

  async function answer<Answer>(give: () => Answer) {
    if (status.get() === 'open') return give();
    const code = status.get() === 'missing' ? 'ERR_NO_STORE' : 'ERR_STORE';
    throw Object.assign(new Error(`The store is ${status.get()}`), { code });
  }

  const add = (purchase: StorePurchase) =>
    held.set([...held.get().filter(({ token }) => token !== purchase.token), purchase]);

  const native: NativeStore = {
    products: (ids) => answer(() => PRODUCTS.filter(({ id }) => ids.includes(id))),
    purchases: () => answer(held.get),
    sync: () => answer(() => {}),
    purchase: (id) =>
      answer(() => {
        const result = sheet.get();
        if (result === 'purchased' || result === 'pending') add(testPurchase(id, result));
        return result;
      }),
    acknowledge: (token) =>
      answer(() =>
        held.set(
          held.get().map((one) => (one.token === token ? { ...one, acknowledged: true } : one))
        )
      ),
    addListener: (_, listener) => ({ remove: held.subscribe(listener) }),
  };

  const controls = {
    /** A test entitlement. It also clears a pending payment for that product. */
    grant: (productId?: string) => add(testPurchase(productId)),
    refund: () => held.set([]),
    setStatus: status.set,
    /** What the payment sheet does from now on. */
    setSheet: sheet.set,
  };
  return { native, controls };
}

export function billingStandIns({ remember }: Rig) {
  const { native, controls } = pretendStore(remember);
  return { ...billingOn(native, { platform: 'web' }), store: controls };
}
