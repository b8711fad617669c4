import { useState } from 'react';

import { MorningNoteSettings } from '@/components/alarms/MorningNoteSettings';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

import { DisplaySettings } from './DisplaySettings';
import { HomeCountrySetting } from './HomeCountrySetting';
import { InterestsSheet } from './InterestsSheet';
import { LinkSection } from './LinkSection';
import { MarketDaysSwitch } from './MarketDaysSwitch';

export function SettingsScreen() {
  const [interests] = useSetting('interests');
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.calendar')}>
        <RowGroup>
          <HomeCountrySetting />
          <ListRow
            icon="star"
            title={t('settings.interests.title')}
            detail={t('settings.interests.count', { count: interests.length })}
            onPress={() => setChoosing(true)}
          />
          <MarketDaysSwitch />
        </RowGroup>
      </Section>
      <DisplaySettings />
      <MorningNoteSettings />
      <LinkSection title={t('common.tabs.holidays')} pages={['/countries', '/my-days-off']} />
      <LinkSection title={t('settings.more.help')} pages={['/guide', '/feedback', '/support']} />
      {choosing && <InterestsSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
