import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Size, Space } from '@/constants/theme/Metrics';
import { useStored } from '@/hooks/useStored';
import type { SupportShop } from '@/hooks/useSupportShop';
import { entitlementRecord } from '@/services/billing/billing.records';
import type { Product } from '@/services/billing/ports';
import { spoken, t } from '@/utils/i18n';

const ICONS: Record<Product['name'], IconName> = {
  kola: 'spa',
  meal: 'ramen-dining',
  feast: 'celebration',
  friend: 'favorite-border',
  patron: 'workspace-premium',
};

interface Props {
  product: Product;
  shop: SupportShop;
  closed: boolean;
}

export function TierRow({ product, shop, closed }: Props) {
  const [{ owned, pending }] = useStored(entitlementRecord);
  const { id, price, renewal } = product;
  const caution = shop.cautionFor(product);
  const name = t(`support.tiers.${product.name}`);
  const terms = renewal
    ? t(`support.renews.${renewal.unit}`, { count: renewal.count })
    : t('support.single');

  function offer() {
    if (owned.includes(id)) {
      const label = t(renewal ? 'support.held.subscribed' : 'support.held.paid');
      return <Badge tint="success" icon="check" label={label} />;
    }
    if (pending.includes(id)) {
      return <Badge tint="warning" icon="schedule" label={t('support.held.pending')} />;
    }
    return (
      <Button
        inline
        look="outline"
        label={price}
        aria-label={spoken(name, price, terms)}
        disabled={shop.busy || closed}
        onPress={() => shop.buy(product)}
      />
    );
  }

  return (
    <Column style={styles.row} testID={`tier-${product.name}`}>
      <Row gap="md">
        <IconTile name={ICONS[product.name]} tint="accent" size="small" />
        <Row grow wrap style={styles.body}>
          <Column gap="xxs" style={styles.texts}>
            <AppText variant="row">{name}</AppText>
            <AppText variant="meta" ink="muted">
              {terms}
            </AppText>
          </Column>
          <View style={styles.offer}>{offer()}</View>
        </Row>
      </Row>
      {caution && <Notice testID="caution" text={t(`support.outcome.${caution}`)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: Space.md },
  body: { alignContent: 'center', minHeight: Size.target },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '48%' },
  offer: { flexShrink: 1 },
});
