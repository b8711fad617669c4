import { router, useLocalSearchParams } from 'expo-router';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { t } from '@/utils/i18n';

import { PageRows } from './PageRows';
import { GUIDE_PAGES } from './pages';
import { Screenshot } from './Screenshot';
import { GuideText, Steps } from './Steps';

export function GuidePageScreen() {
  const params = useLocalSearchParams<{ page: string }>();
  const at = GUIDE_PAGES.findIndex(({ name }) => name === params.page);
  const [page, next] = [GUIDE_PAGES[at], GUIDE_PAGES[at + 1]];
  if (!page) return <DeadEnd />;

  const key = `guide.pages.${page.name}` as const;
  return (
    <Screen key={key} title={t(`${key}.title`)}>
      <Screenshot page={page} />
      <Steps title={t(`${key}.task`)} steps={t(`${key}.steps`)} />
      <Steps title={t(`${key}.nextTask`)} steps={t(`${key}.nextSteps`)} />
      <Card>
        <SectionLabel title={t('guide.tip')} />
        <GuideText text={t(`${key}.tip`)} />
      </Card>
      <Button
        label={t('guide.open', { screen: t(page.screen) })}
        onPress={() => router.navigate(page.href)}
      />
      {next && (
        <PageRows
          title={t('guide.next')}
          pages={[next]}
          onOpen={(name) => router.setParams({ page: name })}
        />
      )}
    </Screen>
  );
}
