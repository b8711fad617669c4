import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

export function MarketDaysSwitch() {
  const [shown, setShown] = useSetting('showMarketDays');
  return (
    <SwitchRow
      icon="storefront"
      title={t('settings.marketDays.title')}
      detail={t('settings.marketDays.detail')}
      value={shown}
      onChange={setShown}
    />
  );
}
