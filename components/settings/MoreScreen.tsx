import { router } from 'expo-router';

import { DueTodayTiles } from '@/components/reminders/DueTodayTiles';
import { SupportHero } from '@/components/support/SupportHero';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/utils/i18n';

export function MoreScreen() {
  const { device } = useServices();
  return (
    <Screen kind="tab" title={t('common.tabs.more')}>
      <DueTodayTiles />
      <SupportHero />
      <Section title={t('settings.more.app')}>
        <RowGroup>
          <ListRow
            icon="settings"
            title={t('settings.title')}
            detail={t('settings.summary')}
            onPress={() => router.navigate('/settings')}
          />
        </RowGroup>
      </Section>
      <AppText variant="meta" ink="muted" center>
        {t('settings.version', { version: device.appVersion })}
      </AppText>
    </Screen>
  );
}
