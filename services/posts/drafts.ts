import type { BaseServices } from '@/services/base.types';
import { newId } from '@/services/storage/ids';
import type { Vault } from '@/services/storage/vault';
import type { PostDesign, PostSource, Subject } from '@/types/post.types';

import { type PostDraft, postDraftsRecord } from './posts.records';

// Without the holiday's country, so that a holiday and its observance share one draft.
const dayOf = ({ sourceId, date }: PostSource) => `${sourceId.split('/').pop()}@${date}`;

export const draftFor = (drafts: readonly PostDraft[], source: PostSource) =>
  drafts.find((draft) => dayOf(draft) === dayOf(source));

/** The first edit turns the suggested design into a draft. */
export function editDraft(
  { vault, clock }: BaseServices,
  { source, observance }: Subject,
  suggested: PostDesign,
  change: Partial<PostDesign>
) {
  return vault.open(postDraftsRecord).update((drafts) => {
    const old = draftFor(drafts, source);
    const start = old ?? { id: newId(), ...source, sourceName: observance.name, ...suggested };
    return [
      ...drafts.filter((draft) => draft !== old),
      { ...start, ...change, editedAt: clock.now() },
    ];
  });
}

/** Returns the function that brings the draft back, unless its day has a newer one by then. */
export function deleteDraft(vault: Vault, draft: PostDraft) {
  const { update } = vault.open(postDraftsRecord);
  void update((drafts) => drafts.filter(({ id }) => id !== draft.id));
  return () => void update((drafts) => (draftFor(drafts, draft) ? drafts : [...drafts, draft]));
}
