import { useState } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hero, RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { t } from '@/utils/i18n';

import { EraseDialog } from './EraseDialog';
import { Permissions } from './Permissions';

const LEAVING = [
  ['holidays', 'public'],
  ['feedback', 'feedback'],
  ['store', 'volunteer-activism'],
  ['shared', 'ios-share'],
] as const;

export function PrivacyScreen() {
  const [erasing, setErasing] = useState(false);
  return (
    <Screen title={t('privacy.title')}>
      <Hero>
        <IconTile name="lock" tint="accent" />
        <AppText variant="heading" role="heading" aria-level={2}>
          {t('privacy.promise')}
        </AppText>
        <AppText variant="note">{t('privacy.stays')}</AppText>
        <AppText variant="note">
          {t(`privacy.cloud.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}
        </AppText>
      </Hero>
      <Section title={t('privacy.leaves.heading')}>
        <RowGroup>
          {LEAVING.map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.leaves.${name}.title`)}
              detail={t(`privacy.leaves.${name}.detail`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Permissions />
      <Section title={t('privacy.data')}>
        <RowGroup>
          <ListRow
            icon="delete-forever"
            tint="danger"
            title={t('privacy.erase.action')}
            detail={t('privacy.erase.detail')}
            onPress={() => setErasing(true)}
          />
        </RowGroup>
      </Section>
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </Screen>
  );
}
