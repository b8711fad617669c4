import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { InterestChips } from '@/components/settings/InterestChips';
import { AppText } from '@/components/ui/AppText';
import { Button, RoundButton } from '@/components/ui/Button';
import { Emblem } from '@/components/ui/Emblem';
import { Column, Row } from '@/components/ui/Layout';
import { Page, PinnedFooter, Sections } from '@/components/ui/Screen';
import { IconSize, Size, Space } from '@/constants/theme/Metrics';
import { useServices } from '@/context/ServicesContext';
import { withHome } from '@/core/countries/following';
import { isCountry } from '@/data/countries/names';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

import { CountryStep } from './CountryStep';
import { MarketDaysStep } from './MarketDaysStep';
import { PermissionsStep } from './PermissionsStep';

const STEPS = ['country', 'interests', 'marketDays', 'permissions'] as const;

/** The home country is saved last, since having one is what ends first run. */
export function FirstRun() {
  const { region } = useServices().device;
  const [index, setIndex] = useState(0);
  const [home, setHome] = useState(region && isCountry(region) ? region : null);
  const [demanded, setDemanded] = useState(false);
  const [interests, setInterests] = useSetting('interests');
  const [, setCountries] = useSetting('countries');
  const step = STEPS[index] ?? 'country';
  const words = step === 'permissions' ? 'alarms.firstRun' : (`settings.firstRun.${step}` as const);
  const isLast = index === STEPS.length - 1;
  useAnnouncement(t(`${words}.title`));

  useEffect(() => {
    if (index === 0 || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => subscription.remove();
  }, [index]);

  function advance() {
    if (!home) setDemanded(true);
    else if (isLast) setCountries(withHome([], home));
    else setIndex(index + 1);
  }

  return (
    <Page
      top={
        <Row gap="md" style={styles.top}>
          {index > 0 && (
            <RoundButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={() => setIndex(index - 1)}
            />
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
        {step === 'interests' && <InterestChips values={interests} onChange={setInterests} />}
        {step === 'marketDays' && <MarketDaysStep />}
        {step === 'permissions' && <PermissionsStep />}
      </Sections>
      <PinnedFooter>
        <Button
          label={t(isLast ? 'settings.firstRun.finish' : 'common.continue')}
          onPress={advance}
        />
      </PinnedFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: Size.target },
  brand: { paddingTop: Space.xxl, paddingBottom: Space.sm, paddingLeft: Space.sm },
});
