import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loader } from '@/components/ui/Loader';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useStored } from '@/hooks/useStored';
import type { SupportShop } from '@/hooks/useSupportShop';
import { entitlementRecord } from '@/services/billing/billing.records';
import { tiersAmong } from '@/services/billing/tiers';
import { t } from '@/utils/i18n';
import { groupBy } from '@/utils/lists';

import { STOREFRONT } from './storefront';
import { TierRow } from './TierRow';

/** The tiers that the store sells, or why there are none. */
export function TierShelf({ shop }: { shop: SupportShop }) {
  const { shelf, reload } = shop;
  const [{ owned, pending }] = useStored(entitlementRecord);
  const store = t(STOREFRONT.name);

  if (shelf === 'loading') return <Loader label={t('support.loading')} />;
  if (shelf === 'unreachable' || shelf.length === 0) {
    const why = shelf === 'unreachable' ? shelf : 'unavailable';
    return (
      <EmptyState
        icon={why === 'unreachable' ? 'cloud-off' : 'storefront'}
        title={t(`support.${why}.title`)}
        body={t(`support.${why}.body`, { store })}
        action={why === 'unreachable' ? { label: t('common.retry'), onPress: reload } : undefined}
      />
    );
  }

  // Play would bill two subscriptions side by side.
  const subscribed = tiersAmong([...owned, ...pending]).some(({ recurring }) => recurring);
  const groups = groupBy(shelf, ({ recurring }) => (recurring ? 'recurring' : 'once'));
  return [...groups].map(([group, products]) => {
    const closed = group === 'recurring' && subscribed;
    return (
      <Section
        key={group}
        title={t(`support.${group}`)}
        footnote={t(`support.${group}Terms`, { store })}
      >
        <RowGroup>
          {products.map((product) => (
            <TierRow key={product.id} product={product} shop={shop} closed={closed} />
          ))}
        </RowGroup>
        {closed && <Notice tint="neutral" text={t('support.oneSubscription')} />}
      </Section>
    );
  });
}
