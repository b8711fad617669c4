import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Links } from '@/constants/Links';
import type { Idea } from '@/core/post-ideas/ideas';
import { countryName } from '@/data/countries/names';
import { nameWithPlace } from '@/data/countries/places';
import { useViewer } from '@/hooks/useSetting';
import { dotted, t } from '@/utils/i18n';

import { PostThumbnail } from './PostFrames';

function reasonsFor({ source, observance, atHome, matchesInterest }: Idea, home: string | null) {
  const isHoliday = source.sourceType === 'holiday';
  const standing = isHoliday
    ? 'holiday'
    : ({ 5: 'major', 4: 'known' } as const)[observance.priority];
  return dotted(
    standing && t(`posts.ideas.reasons.${standing}`),
    observance.worldwide && t('posts.ideas.reasons.worldwide'),
    atHome && t('posts.ideas.reasons.home', { country: countryName(home ?? '') }),
    matchesInterest && t('posts.ideas.reasons.interest')
  );
}

/** A pick, with its post in small and the reasons for it. `when` is its date in words. */
export function IdeaRow({ idea, when }: { idea: Idea; when?: string }) {
  const viewer = useViewer();
  return (
    <ListRow
      testID="idea"
      leading={<PostThumbnail source={idea.source} />}
      title={nameWithPlace(idea.observance, viewer)}
      onPress={() => router.navigate(Links.post(idea.source))}
    >
      {!!when && (
        <AppText variant="chip" ink="accent">
          {when}
        </AppText>
      )}
      <AppText variant="meta" ink="muted">
        {reasonsFor(idea, viewer.home)}
      </AppText>
    </ListRow>
  );
}
