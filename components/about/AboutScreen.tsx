import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hero, RowGroup } from '@/components/ui/Card';
import { CountTile } from '@/components/ui/CountTile';
import { Emblem } from '@/components/ui/Emblem';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { IconSize, Space } from '@/constants/theme/Metrics';
import { useServices } from '@/context/ServicesContext';
import { CATALOGUE_COUNTS } from '@/data/observances/credits';
import { KINDS } from '@/types/observance.types';
import { t } from '@/utils/i18n';
import { withThousands } from '@/utils/typedNumbers';

const CREDITS = [
  ['sources', 'menu-book'],
  ['licences', 'gavel'],
] as const;

function CatalogueCounts() {
  const { observances, countries, saints, byKind } = CATALOGUE_COUNTS;
  return (
    <Section title={t('guide.about.catalogue')}>
      <Row wrap>
        <CountTile value={withThousands(observances)} label={t('guide.about.observances')} />
        <CountTile value={countries} label={t('guide.about.countries')} />
      </Row>
      <RowGroup>
        {KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`observances.interests.${kind}`)}
            detail={
              kind === 'religious'
                ? t('guide.about.saints', { figure: withThousands(saints) })
                : null
            }
            mark={
              <AppText variant="row" ink={kind}>
                {withThousands(byKind[kind])}
              </AppText>
            }
          />
        ))}
      </RowGroup>
      <AppText variant="note">{t('guide.about.labels')}</AppText>
      <Button
        look="outline"
        label={t('guide.about.report')}
        onPress={() => router.navigate('/feedback')}
      />
    </Section>
  );
}

export function AboutScreen() {
  const { device } = useServices();
  return (
    <Screen title={t('guide.about.title')}>
      <Hero style={styles.hero}>
        <Emblem size={IconSize.huge} />
        <Column gap="xxs">
          <AppText variant="display" center>
            {t('common.appName')}
          </AppText>
          <AppText variant="chip" center>
            {t('guide.about.version', { version: device.appVersion })}
          </AppText>
        </Column>
        <AppText variant="note" center>
          {t('guide.about.meaning')}
        </AppText>
      </Hero>
      <CatalogueCounts />
      <Section title={t('guide.about.credits')}>
        <RowGroup>
          {CREDITS.map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`guide.${name}.title`)}
              detail={t(`guide.${name}.summary`)}
              onPress={() => router.navigate(`/${name}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingVertical: Space.xl } });
