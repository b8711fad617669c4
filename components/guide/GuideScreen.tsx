import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, Sections } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/utils/i18n';

import { PageRows } from './PageRows';
import { CHAPTERS, pagesMatching } from './pages';

function FoundPages({ query }: { query: string }) {
  const pages = pagesMatching(query);
  return pages.length > 0 ? (
    <PageRows title={t('guide.found', { count: pages.length })} pages={pages} />
  ) : (
    <EmptyState
      icon="search-off"
      title={t('guide.nothing')}
      body={t('common.noMatches')}
      action={{ label: t('guide.ask'), onPress: () => router.navigate('/feedback') }}
    />
  );
}

export function GuideScreen() {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <Screen
      ownScrolling
      title={t('guide.title')}
      toolbar={<SearchField label={t('guide.search')} value={typed} onChange={setTyped} />}
    >
      <Sections key={query ? 'found' : 'contents'}>
        {query ? (
          <FoundPages query={query} />
        ) : (
          CHAPTERS.map(({ name, pages }) => (
            <PageRows key={name} title={t(`guide.chapters.${name}`)} pages={pages} />
          ))
        )}
      </Sections>
    </Screen>
  );
}
