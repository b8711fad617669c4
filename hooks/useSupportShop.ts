import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { entitlementRecord } from '@/services/billing/billing.records';
import { entitlementKeeper } from '@/services/billing/entitlement';
import type { Product } from '@/services/billing/ports';
import { t } from '@/utils/i18n';

import { useStored } from './useStored';
import { useTask } from './useTask';

interface Unsettled {
  id: string;
  outcome: 'pending' | 'refused' | 'failed' | 'unconfirmed';
}

export type SupportShop = ReturnType<typeof useSupportShop>;

/** The store's products, and the two things that a user can ask of it, one at a time. */
export function useSupportShop() {
  const services = useServices();
  const toast = useToast();
  const [{ owned, pending }] = useStored(entitlementRecord);
  const [shelf, setShelf] = useState<Product[] | 'loading' | 'unreachable'>('loading');
  const [unsettled, setUnsettled] = useState<Unsettled | null>(null);
  const task = useTask();
  const keeper = entitlementKeeper(services);

  useEffect(() => {
    if (shelf !== 'loading') return;
    services.billing.products().then(setShelf, () => setShelf('unreachable'));
  }, [services, shelf]);

  // Once the store lists the purchase, its word replaces that of the payment sheet.
  if (unsettled && [...owned, ...pending].includes(unsettled.id)) setUnsettled(null);

  return {
    ...task,
    shelf,
    /** What the user should know of a payment that has given no perk. */
    cautionFor({ id }: Product) {
      if (pending.includes(id)) return 'pending';
      return unsettled?.id === id ? unsettled.outcome : null;
    },
    reload: () => setShelf('loading'),
    buy: ({ id }: Product) =>
      task.run('support.outcome.failed', async () => {
        setUnsettled(null);
        const outcome = await keeper.buy(id);
        if (outcome === 'purchased') toast({ text: t('support.outcome.purchased') });
        else if (outcome !== 'cancelled') setUnsettled({ id, outcome });
      }),
    restore: () =>
      task.run('support.outcome.restoreFailed', async () =>
        toast({ text: t(`support.outcome.${await keeper.restore()}`) })
      ),
  };
}
