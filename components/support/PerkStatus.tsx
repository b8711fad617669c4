import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useStored } from '@/hooks/useStored';
import { entitlementRecord } from '@/services/billing/billing.records';
import { tiersAmong } from '@/services/billing/tiers';
import { t } from '@/utils/i18n';

export function PerkStatus() {
  const [{ supporter, owned }] = useStored(entitlementRecord);
  const term = tiersAmong(owned).some(({ recurring }) => !recurring)
    ? 'lasting'
    : 'whileSubscribed';
  const tint = supporter ? 'success' : 'neutral';
  return (
    <Section title={t('support.perk.section')}>
      <Card bare>
        <ListRow
          testID="perk"
          icon={supporter ? 'verified' : 'lock-outline'}
          tint={tint}
          title={t('support.perk.title')}
          detail={t(`support.perk.${supporter ? term : 'locked'}`)}
        >
          <Badge tint={tint} label={t(supporter ? 'support.perk.on' : 'support.perk.off')} />
        </ListRow>
      </Card>
    </Section>
  );
}
