import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { Links } from '@/constants/Links';
import { Space } from '@/constants/theme/Metrics';
import { useDateLine } from '@/hooks/useMarketLabel';
import { useDeleteDraft } from '@/hooks/usePost';
import { useStored } from '@/hooks/useStored';
import { type PostDraft, postDraftsRecord } from '@/services/posts/posts.records';
import { dotted, t } from '@/utils/i18n';

import { PostThumbnail } from './PostFrames';

function DraftRow({ draft }: { draft: PostDraft }) {
  const { sourceType, sourceId, date, size } = draft;
  const name = draft.title.trim() || draft.sourceName;
  const dateLine = useDateLine();
  const deleteDraft = useDeleteDraft();
  return (
    <Card bare style={styles.row}>
      <ListRow
        testID="draft"
        leading={<PostThumbnail source={draft} />}
        title={name}
        detail={dotted(dateLine(date), t(`posts.editor.sizes.${size}`))}
        onPress={() => router.navigate(Links.post({ sourceType, sourceId, date }))}
        actions={
          <RoundButton
            look="plain"
            icon="delete-outline"
            label={t('posts.drafts.delete', { name })}
            onPress={() => {
              // The next draft's button slides under the finger.
              ignoreSecondTap();
              deleteDraft(draft);
            }}
          />
        }
      />
    </Card>
  );
}

export function DraftsScreen() {
  const [drafts] = useStored(postDraftsRecord);
  return (
    <Screen title={t('posts.drafts.title')} ownScrolling>
      <LongList
        data={[...drafts].sort((a, b) => b.editedAt - a.editedAt)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DraftRow draft={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="edit-note"
            title={t('posts.drafts.empty.title')}
            body={t('posts.drafts.empty.body')}
            action={{
              label: t('posts.drafts.empty.action'),
              onPress: () => router.dismissTo('/post-ideas'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: Space.row } });
