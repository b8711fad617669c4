import { router } from 'expo-router';
import { useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Links } from '@/constants/Links';
import { ideasOn } from '@/core/post-ideas/ideas';
import { nameWithPlace } from '@/data/countries/places';
import { useIdeaSources } from '@/hooks/useIdeaSources';
import { useToday } from '@/hooks/useToday';
import { t } from '@/utils/i18n';

/** Names today's best pick and leads to the rest. It draws no post, so Today loads no art. */
export function PostIdeasCard() {
  const today = useToday();
  const sources = useIdeaSources();
  const best = useMemo(() => ideasOn(today, sources)[0], [today, sources]);
  const name = best ? nameWithPlace(best.observance, sources.viewer) : '';
  return (
    <Card bare testID="post-ideas-card">
      <ListRow
        icon="campaign"
        tint="accent"
        title={t('posts.ideas.title')}
        detail={best ? t('posts.ideas.best', { name }) : t('posts.ideas.week')}
        onPress={() => router.navigate('/post-ideas')}
        actions={
          best && (
            <Button
              inline
              label={t('posts.post')}
              aria-label={t('posts.postAbout', { name })}
              onPress={() => router.navigate(Links.post(best.source))}
            />
          )
        }
      />
    </Card>
  );
}
