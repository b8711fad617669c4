import { useState } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { withRegion } from '@/core/countries/following';
import { regionMatters } from '@/data/countries/regions';
import { useCountries } from '@/hooks/useCountries';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

import { DailyNote } from './DailyNote';
import { DisplaySettings } from './DisplaySettings';
import { HomeCountrySetting } from './HomeCountrySetting';
import { HomeRegionRow } from './HomeRegionRow';
import { InterestsSheet } from './InterestsSheet';
import { LinkRow, LinkSection } from './LinkSection';
import { MarketDaysSwitch } from './MarketDaysSwitch';

export function SettingsScreen() {
  const [[home], update] = useCountries();
  const [interests] = useSetting('interests');
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.calendar')}>
        <RowGroup>
          <HomeCountrySetting />
          {home && regionMatters(home.code) && (
            <HomeRegionRow
              home={home}
              onChange={(place) => update((all) => withRegion(all, place))}
            />
          )}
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
      <DailyNote note="morningNote">
        <LinkRow page="/alarm-check" />
      </DailyNote>
      <LinkSection title={t('common.tabs.holidays')} pages={['/countries', '/my-days-off']} />
      <LinkSection title={t('settings.more.help')} pages={['/guide', '/feedback', '/support']} />
      {choosing && <InterestsSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
