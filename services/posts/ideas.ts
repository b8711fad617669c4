import { formatDate } from '@/core/dates/format';
import { ideasForWeekAfter, ideasOn, type IdeaSources } from '@/core/post-ideas/ideas';
import { nameWithPlace } from '@/data/countries/places';
import { catalogue } from '@/data/observances/catalogue';
import { watchHolidays } from '@/services/holidays/book';
import { watchViewer } from '@/services/settings/viewer';
import type { Vault } from '@/services/storage/vault';
import type { CivilDate } from '@/types/date.types';
import { derive } from '@/utils/cell';
import { t } from '@/utils/i18n';
import { memoize } from '@/utils/memoize';

import { audienceRecord } from './posts.records';

/** Everything that post ideas are drawn from. It is the same object until part of it changes. */
export const watchIdeaSources = memoize((vault: Vault) => {
  const viewers = watchViewer(vault);
  const audiences = vault.open(audienceRecord);
  const books = watchHolidays(vault);
  return derive(
    [viewers, audiences, books],
    () => [viewers.get(), audiences.get(), books.get()],
    (viewer, audience, book): IdeaSources => ({ catalogue, viewer, audience, holidaysOn: book.on })
  );
}, 1);

/** The morning reminder that names a date's best pick, or on a quiet day the week's. */
export function postIdeaNote(vault: Vault, date: CivilDate) {
  const sources = watchIdeaSources(vault).get();
  const best = ideasOn(date, sources)[0] ?? ideasForWeekAfter(date, sources)[0];
  if (!best) return null;
  return {
    title: t('posts.note.title', { name: nameWithPlace(best.observance, sources.viewer) }),
    body:
      best.source.date === date
        ? t('posts.note.body')
        : t('posts.note.ahead', { date: formatDate(best.source.date, 'short') }),
    source: best.source,
  };
}
