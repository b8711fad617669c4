import type { BaseServices } from '@/services/base.types';
import { warnAndThrow } from '@/services/system/log';
import { allOf } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import { entitlementRecord } from './billing.records';
import type { BillingServices, Holdings } from './ports';
import type { Tier } from './tiers';

type Needs = Pick<BaseServices, 'vault' | 'clock' | 'log'> & BillingServices;

/** Asks the store and keeps its answer. Without an answer nothing changes, and nothing rejects. */
export const entitlementKeeper = memoize(({ billing, vault, clock, log }: Needs) => {
  let asked = 0;
  let kept = 0;
  const orNull = <Answer>(answer: Promise<Answer>) =>
    answer.catch(warnAndThrow(log, 'billing', 'The store did not answer')).catch(() => null);

  async function keep(answer: Promise<Holdings>): Promise<Holdings | null> {
    const turn = ++asked;
    const holdings = await orNull(answer);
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

  const check = () => keep(billing.entitlement());

  return {
    check,

    async buy(id: Tier['id']) {
      const outcome = (await orNull(billing.purchase(id))) ?? 'failed';
      if (outcome !== 'purchased' && outcome !== 'pending') return outcome;
      const holdings = await check();
      if (holdings?.owned.includes(id)) return 'purchased';
      return outcome === 'pending' || holdings?.pending.includes(id) ? 'pending' : 'unconfirmed';
    },

    async restore() {
      const holdings = await orNull(billing.restore());
      if (!holdings) return 'restoreFailed';
      // It takes its turn only now: coming back from the sign-in sheet starts a check meanwhile.
      await keep(Promise.resolve(holdings));
      return holdings.owned.length > 0 ? 'restored' : 'nothingToRestore';
    },
  };
}, 1);

/** Checks the entitlement now, on each resume, and whenever the store reports a change. */
export function startBilling(services: Needs): () => void {
  const check = () => void entitlementKeeper(services).check();
  check();
  return allOf([services.clock.subscribe(check), services.onStoreChange(check)]);
}
