import type { BaseServices } from '@/services/base.types';
import { allOf } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import { entitlementRecord } from './billing.records';
import type { BillingServices, Holdings } from './ports';

type Needs = Pick<BaseServices, 'vault' | 'clock'> & BillingServices;

/** Asks the store and keeps its answer. Each gives null, and changes nothing, if none came. */
export const entitlementKeeper = memoize(({ billing, vault, clock }: Needs) => {
  let asked = 0;
  let kept = 0;

  async function keep(answer: Promise<Holdings>): Promise<Holdings | null> {
    const turn = ++asked;
    const holdings = await answer.catch(() => null);
    // A slow answer from before a purchase must not undo a quick one from after it.
    if (holdings && turn > kept) {
      kept = turn;
      const [productId = null] = holdings.owned;
      const supporter = productId !== null;
      void vault.open(entitlementRecord).update(() => ({
        ...holdings,
        supporter,
        productId,
        verifiedAt: supporter ? clock.now() : null,
      }));
    }
    return holdings;
  }

  return {
    check: () => keep(billing.entitlement()),
    // Takes its turn once it is over: coming back from the sign-in sheet starts a check meanwhile.
    restore: () =>
      billing.restore().then(
        (holdings) => keep(Promise.resolve(holdings)),
        () => null
      ),
  };
}, 1);

/** Checks the entitlement now, on each resume, and whenever the store reports a change. */
export function startBilling(services: Needs): () => void {
  const check = () => void entitlementKeeper(services).check();
  check();
  return allOf([services.clock.subscribe(check), services.onStoreChange(check)]);
}
