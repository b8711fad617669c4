import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { BackupChooser } from '@/components/backup/BackupChooser';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { InterestChips } from '@/components/settings/InterestChips';
import { AppText } from '@/components/ui/AppText';
import { Button, RoundButton } from '@/components/ui/Button';
import { Emblem } from '@/components/ui/Emblem';
import { Column, Row } from '@/components/ui/Layout';
import { Page, PinnedFooter, Sections } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { StorageKeys } from '@/constants/StorageKeys';
import { IconSize, Size, Space } from '@/constants/theme/Metrics';
import { useServices } from '@/context/ServicesContext';
import type { FollowedCountry } from '@/core/countries/following';
import { isCountry } from '@/data/countries/names';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSetting } from '@/hooks/useSetting';
import type { Backup } from '@/services/backup/restore';
import { t } from '@/utils/i18n';

import { CountryStep } from './CountryStep';
import { MarketDaysStep } from './MarketDaysStep';
import { PermissionsStep } from './PermissionsStep';

const STEPS = ['country', 'interests', 'marketDays', 'permissions'] as const;
const LAST = STEPS.length - 1;

function wordsFor(step: (typeof STEPS)[number], lostSettings: boolean) {
  if (step === 'permissions') return 'alarms.firstRun';
  return `settings.firstRun.${step === 'country' && lostSettings ? 'again' : step}` as const;
}

/** The home country is saved last, since having one is what ends first run. */
export function FirstRun() {
  const { device, vault } = useServices();
  const { region } = device;
  const [index, setIndex] = useState(0);
  const [home, setHome] = useState<FollowedCountry | null>(
    region && isCountry(region) ? { code: region, region: null } : null
  );
  const [backup, setBackup] = useState<Backup | null>(null);
  const [restoring, setRestoring] = useState(false);
  const [demanded, setDemanded] = useState(false);
  const [interests, setInterests] = useSetting('interests');
  const [, setCountries] = useSetting('countries');
  const step = STEPS[index] ?? 'country';
  const lostSettings = vault.asideCopies().some(({ key }) => key === StorageKeys.settings);
  const words = wordsFor(step, lostSettings);
  useAnnouncement(t(`${words}.title`));

  const goBack = useCallback(() => {
    setIndex(backup ? 0 : index - 1);
    setBackup(null);
    setRestoring(false);
  }, [backup, index]);

  useEffect(() => {
    if (index === 0 || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [index, goBack]);

  // A backup answers every step but the permissions, without which its reminders would be silent.
  function startFrom(opened: Backup) {
    setBackup(opened);
    setIndex(LAST);
  }

  function advance() {
    ignoreSecondTap();
    if (backup) setRestoring(true);
    else if (!home) setDemanded(true);
    else if (index === LAST) setCountries([home]);
    else setIndex(index + 1);
  }

  return (
    <Page
      top={
        <Row gap="md" style={styles.top}>
          {index > 0 && (
            <RoundButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
          )}
          <AppText variant="section" ink="muted" aria-live="polite">
            {t('settings.firstRun.step', { step: index + 1, count: STEPS.length })}
          </AppText>
        </Row>
      }
    >
      <Sections key={step}>
        {step === 'country' && (
          <Row gap="lg" style={styles.brand}>
            <Emblem size={IconSize.huge} />
            <AppText variant="display" ink="accent">
              {t('common.appName')}
            </AppText>
          </Row>
        )}
        <Column gap="sm">
          <AppText variant="display" role="heading">
            {t(`${words}.title`)}
          </AppText>
          <AppText ink="muted">{t(`${words}.body`)}</AppText>
        </Column>
        {step === 'country' && <CountryStep home={home} demanded={demanded} onChange={setHome} />}
        {step === 'country' && (
          <Section title={t('settings.firstRun.returning')}>
            <BackupChooser onOpened={startFrom} />
          </Section>
        )}
        {step === 'interests' && <InterestChips values={interests} onChange={setInterests} />}
        {step === 'marketDays' && <MarketDaysStep />}
        {step === 'permissions' && <PermissionsStep />}
      </Sections>
      <PinnedFooter>
        <Button
          label={t(index === LAST && !backup ? 'settings.firstRun.finish' : 'common.continue')}
          onPress={advance}
        />
      </PinnedFooter>
      {backup && restoring && <RestoreSheet backup={backup} onClose={goBack} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: Size.target },
  brand: { paddingTop: Space.xxl, paddingBottom: Space.sm, paddingLeft: Space.sm },
});
