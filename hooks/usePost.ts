import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { contentOf } from '@/core/posts/content';
import type { Occasion } from '@/core/posts/occasion';
import { suggestPost, templatesFor } from '@/core/posts/suggest';
import { themesFor } from '@/core/posts/themes';
import { deleteDraft, draftFor, editDraft } from '@/services/posts/drafts';
import { occasionOf, subjectAt } from '@/services/posts/occasions';
import { audienceRecord, type PostDraft, postDraftsRecord } from '@/services/posts/posts.records';
import type { PostDesign, PostSource } from '@/types/post.types';
import { t } from '@/utils/i18n';

import { useHolidays } from './useHolidays';
import { usePostAuthor } from './usePostAuthor';
import { useViewer } from './useSetting';
import { useStored, useWatched } from './useStored';
import { useUndoToast } from './useUndoToast';

/** Edits to other drafts cause no render. */
function useDraft(source: PostSource) {
  const store = useServices().vault.open(postDraftsRecord);
  return useWatched({ subscribe: store.subscribe, get: () => draftFor(store.get(), source) });
}

/** Null if the source names no day that we know. */
export function useOccasion(source: PostSource): Occasion | null {
  const { sourceType, sourceId, date } = source;
  const sourceName = useDraft(source)?.sourceName;
  const book = useHolidays();
  const viewer = useViewer();
  return useMemo(() => {
    const subject = subjectAt({ sourceType, sourceId, date, sourceName }, book);
    return subject && occasionOf(subject, viewer);
  }, [sourceType, sourceId, date, sourceName, book, viewer]);
}

export type Post = ReturnType<typeof usePost>;

/** A day's post: its draft, or else the one that we suggest. */
export function usePost(occasion: Occasion) {
  const services = useServices();
  const author = usePostAuthor(occasion.source.date);
  const [audience] = useStored(audienceRecord);
  const draft = useDraft(occasion.source);

  const offer = useMemo(() => {
    const suggested = suggestPost(occasion, audience, author.brand);
    return {
      suggested,
      templates: templatesFor(occasion.observance, author.brand.photo !== null),
      themes: themesFor(author.brand, occasion.nation?.flag ?? null),
      edit: (change: Partial<PostDesign>) => void editDraft(services, occasion, suggested, change),
    };
  }, [services, occasion, audience, author]);

  return useMemo(() => {
    const { suggested, templates, themes } = offer;
    const { title, body, size, template, theme } = draft ?? suggested;
    // The photo or brand colours that a draft used may have been removed since.
    const design: PostDesign = {
      title,
      body,
      size,
      template: templates.includes(template) ? template : suggested.template,
      theme: theme in themes ? theme : suggested.theme,
    };
    return {
      ...offer,
      occasion,
      author,
      draft,
      design,
      content: contentOf(occasion, design, author),
    };
  }, [offer, occasion, author, draft]);
}

/** Deletes a draft, and offers to undo that. */
export function useDeleteDraft() {
  const { vault } = useServices();
  const offerUndo = useUndoToast();
  return (draft: PostDraft) => offerUndo(t('posts.drafts.deleted'), deleteDraft(vault, draft));
}
