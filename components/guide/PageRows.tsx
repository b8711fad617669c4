import { router } from 'expo-router';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { t } from '@/utils/i18n';

import type { GuidePage, PageName } from './pages';

interface Props {
  title: string;
  pages: GuidePage[];
  onOpen?(page: PageName): void;
}

const openPage = (page: PageName) =>
  router.navigate({ pathname: '/guide/[page]', params: { page } });

export function PageRows({ title, pages, onOpen = openPage }: Props) {
  return (
    <Section title={title}>
      <RowGroup>
        {pages.map(({ name, icon, tint }) => (
          <ListRow
            key={name}
            testID="guide-page"
            icon={icon}
            tint={tint}
            title={t(`guide.pages.${name}.title`)}
            detail={t(`guide.pages.${name}.summary`)}
            onPress={() => onOpen(name)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
