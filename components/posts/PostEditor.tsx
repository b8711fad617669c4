import { router } from 'expo-router';
import { useState } from 'react';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { BelowFold } from '@/components/ui/BelowFold';
import { RowGroup } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { PostLimits } from '@/constants/posts/Picture';
import { useServices } from '@/context/ServicesContext';
import { altTextOf } from '@/core/posts/caption';
import type { Occasion } from '@/core/posts/occasion';
import { useCopyText } from '@/hooks/useCopyText';
import { useDateLine } from '@/hooks/useMarketLabel';
import { type Post, useDeleteDraft, useOccasion, usePost } from '@/hooks/usePost';
import { useWatched } from '@/hooks/useStored';
import type { PostSource } from '@/types/post.types';
import { dotted, t } from '@/utils/i18n';

import { CountedField } from './CountedField';
import { DesignPanel } from './DesignPanel';
import { PictureRow } from './PictureRow';
import { PostPreview } from './PostFrames';
import { BrandKitLink } from './PostLinks';
import { ShareBar } from './ShareBar';

const PANELS = ['design', 'words'] as const;
type Panel = (typeof PANELS)[number];

function WordsPanel({ post: { design, edit } }: { post: Post }) {
  return (
    <Column>
      <CountedField
        label={t('posts.editor.titleField')}
        limit={PostLimits.title}
        value={design.title}
        onChange={(title) => edit({ title })}
      />
      <CountedField
        multiline
        label={t('posts.editor.bodyField')}
        limit={PostLimits.body}
        value={design.body}
        onChange={(body) => edit({ body })}
      />
    </Column>
  );
}

function MoreActions({ post: { author, content, draft, edit } }: { post: Post }) {
  const copy = useCopyText();
  const deleteDraft = useDeleteDraft();
  return (
    <RowGroup>
      <BrandKitLink />
      <PictureRow use="photo" onPicked={() => edit({ template: 'photo' })} />
      <ListRow
        icon="accessibility-new"
        title={t('posts.editor.copyAlt')}
        detail={t('posts.editor.copyAltDetail')}
        mark={null}
        onPress={() => copy(altTextOf(content))}
      />
      {!author.isSupporter && (
        <ListRow
          icon="favorite-border"
          title={t('posts.editor.removeStrip')}
          detail={t('posts.editor.removeStripDetail')}
          onPress={() => router.navigate('/support')}
        />
      )}
      {draft && (
        <ListRow
          icon="restart-alt"
          title={t('posts.editor.reset')}
          detail={t('posts.editor.resetDetail')}
          mark={null}
          onPress={() => deleteDraft(draft)}
        />
      )}
    </RowGroup>
  );
}

function Editor({ occasion }: { occasion: Occasion }) {
  const post = usePost(occasion);
  const dateLine = useDateLine();
  const isUnsaved = useWatched(useServices().vault.unsaved);
  const [panel, setPanel] = useState<Panel>('design');
  return (
    <FormScreen
      title={t('posts.editor.title')}
      subtitle={dotted(
        dateLine(occasion.source.date),
        post.draft && !isUnsaved && t('posts.editor.saved')
      )}
      footer={<ShareBar post={post} />}
    >
      <Column gap="md">
        <PostPreview content={post.content} />
        <Segments<Panel>
          label={t('posts.editor.change')}
          options={PANELS.map((value) => ({ value, label: t(`posts.editor.panels.${value}`) }))}
          value={panel}
          onChange={setPanel}
        />
        {panel === 'design' ? <DesignPanel post={post} /> : <WordsPanel post={post} />}
      </Column>
      {occasion.observance.moonDependent && (
        <Notice tint="neutral" icon="nightlight-round" text={t('posts.editor.moon')} />
      )}
      <BelowFold>
        <MoreActions post={post} />
      </BelowFold>
    </FormScreen>
  );
}

export function PostEditor({ source }: { source: PostSource }) {
  const occasion = useOccasion(source);
  if (occasion) return <Editor occasion={occasion} />;
  return <DeadEnd title={t('posts.editor.unknown.title')} body={t('posts.editor.unknown.body')} />;
}
