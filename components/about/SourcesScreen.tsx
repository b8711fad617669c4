import { useState } from 'react';

import { CardList } from '@/components/tools/CardList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { DATA_NOTICE } from '@/data/licences/generated/works';
import { CATALOGUE_SOURCES } from '@/data/observances/credits';
import { t } from '@/utils/i18n';

import { FoldedNotice } from './FoldedNotice';

const CATALOGUE_LICENCE = 'https://creativecommons.org/licenses/by-sa/4.0/';
const FACTS_ONLY = 'Facts only';
const COLLECTIONS = CATALOGUE_SOURCES.filter(({ licence }) => licence !== FACTS_ONLY);
const OTHERS = CATALOGUE_SOURCES.filter(({ licence }) => licence === FACTS_ONLY);

function SourceRow({
  title,
  licence,
  url,
}: {
  title: string;
  licence?: string;
  url: string | null;
}) {
  const { device } = useServices();
  const toast = useToast();
  if (!url) return <ListRow testID="source" title={title} detail={licence} />;
  const refused = () => toast({ text: t('guide.sources.noBrowser') });
  return (
    <ListRow
      testID="source"
      role="link"
      title={title}
      detail={licence}
      mark={<Icon name="open-in-new" size="sm" />}
      onPress={() => void device.openUrl(url).catch(refused)}
    />
  );
}

export function SourcesScreen() {
  const [noticesOpen, setNoticesOpen] = useState(false);
  const [othersOpen, setOthersOpen] = useState(false);
  return (
    <Screen ownScrolling title={t('guide.sources.title')}>
      <CardList
        items={othersOpen ? OTHERS : []}
        keyOf={({ title, url }) => title + url}
        row={({ title, url }) => <SourceRow title={title} url={url} />}
      >
        <Column>
          <AppText variant="note">{t('guide.sources.terms')}</AppText>
          <RowGroup>
            <SourceRow title={t('guide.sources.licence')} url={CATALOGUE_LICENCE} />
            <FoldedNotice
              title={t('guide.sources.notices')}
              text={DATA_NOTICE}
              open={noticesOpen}
              onPress={() => setNoticesOpen(!noticesOpen)}
            />
          </RowGroup>
        </Column>
        <Section title={t('guide.sources.main')}>
          <RowGroup>
            {COLLECTIONS.map((source) => (
              <SourceRow key={source.title} {...source} />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('guide.sources.others')}>
          <AppText variant="note">{t('guide.sources.othersNote')}</AppText>
          <Button
            look="quiet"
            aria-expanded={othersOpen}
            label={
              othersOpen
                ? t('observances.showFewer')
                : t('observances.showAll', { count: OTHERS.length })
            }
            onPress={() => setOthersOpen(!othersOpen)}
          />
        </Section>
      </CardList>
    </Screen>
  );
}
