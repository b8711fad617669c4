import { t } from '@/utils/i18n';
import { Refusal } from '@/utils/refusal';

import type { Files } from './ports';

const MAX_MEGABYTES = 25;

/** The text of a file that the user chooses, or null if they cancel. A large one is never read. */
export async function pickText(files: Files): Promise<string | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    if (file.size === 0) throw new Refusal(t('backup.file.empty'));
    if (file.size > MAX_MEGABYTES * 1e6) {
      throw new Refusal(t('backup.file.tooLarge', { max: MAX_MEGABYTES }));
    }
    return await file.text();
  } finally {
    file.discard();
  }
}
