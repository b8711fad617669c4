import { router } from 'expo-router';

import { TaskProblem } from '@/components/backup/TaskProblem';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useSupportShop } from '@/hooks/useSupportShop';
import { t } from '@/utils/i18n';

import { PerkStatus } from './PerkStatus';
import { STOREFRONT } from './storefront';
import { SupportPitch } from './SupportHero';
import { TierShelf } from './TierShelf';

export function SupportScreen() {
  const { device } = useServices();
  const toast = useToast();
  const shop = useSupportShop();

  const linkTo = (url: string) => ({
    role: 'link' as const,
    mark: <Icon name="open-in-new" size="sm" />,
    onPress: () => void device.openUrl(url).catch(() => toast({ text: t('support.noBrowser') })),
  });

  return (
    <Screen title={t('support.title')}>
      <SupportPitch title={t('support.heading')} />
      <PerkStatus />
      <TierShelf shop={shop} />
      <TaskProblem task={shop} />
      <Section title={t('support.purchases')}>
        <RowGroup>
          <ListRow
            icon="restore"
            title={t('support.restore')}
            detail={t('support.restoreDetail')}
            mark={null}
            disabled={shop.busy}
            onPress={shop.restore}
          />
          <ListRow
            icon="autorenew"
            title={t('support.manage')}
            detail={t('support.manageDetail')}
            {...linkTo(STOREFRONT.subscriptions)}
          />
          <ListRow icon="description" title={t('support.terms')} {...linkTo(STOREFRONT.terms)} />
          <ListRow
            icon="shield"
            title={t('support.privacy')}
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
