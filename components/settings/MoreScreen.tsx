import { DueTodayTiles } from '@/components/reminders/DueToday';
import { SupportHero } from '@/components/support/SupportHero';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/utils/i18n';

import { LinkSection } from './LinkSection';

export function MoreScreen() {
  const { device } = useServices();
  return (
    <Screen kind="tab" title={t('common.tabs.more')}>
      <DueTodayTiles />
      <LinkSection
        title={t('tools.title')}
        pages={['/post-ideas', '/clock', '/calculator', '/market-planner', '/print']}
      />
      <LinkSection
        title={t('settings.more.app')}
        pages={['/settings', '/alarm-check', '/guide', '/feedback', '/about']}
      />
      <LinkSection title={t('privacy.data')} pages={['/backup', '/calendar-files', '/privacy']} />
      <SupportHero />
      <AppText variant="meta" ink="muted" center>
        {t('settings.version', { version: device.appVersion })}
      </AppText>
    </Screen>
  );
}
