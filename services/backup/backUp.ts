import { pictureNames } from '@/core/backup/brandKit';
import { writeBackupFile, type AsideCopy } from '@/core/backup/file';
import { todayOn } from '@/services/clock/today';
import { brandKitRecord } from '@/services/posts/posts.records';
import type { Services } from '@/services/services.types';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { PARTS } from './parts';

/** An unreadable entitlement or ledger stays behind, as a readable one does. */
export const mayTravel = ({ key }: AsideCopy) => PARTS.some(({ kind }) => kind.keys.includes(key));

export async function backupText(
  { vault, pictures: shelf }: Pick<Services, 'vault' | 'pictures'>,
  madeOn: CivilDate
): Promise<string> {
  // Opening a kind is also what sets its unreadable records aside.
  const records = Object.fromEntries(
    PARTS.map(({ kind }) => [kind.name, { version: kind.version, data: vault.open(kind).get() }])
  );
  const setAside = vault.asideCopies().filter(mayTravel);
  const pictures: Record<string, string> = {};
  for (const name of pictureNames(vault.open(brandKitRecord).get())) {
    const base64 = await shelf.readBase64(name);
    if (base64) pictures[name] = base64;
  }
  return writeBackupFile({ madeOn, records, setAside, pictures });
}

export async function shareBackup(services: Services) {
  const date = todayOn(services.clock);
  await services.sharing.shareFile({
    name: `${t('backup.fileName', { date })}.json`,
    mimeType: 'application/json',
    text: await backupText(services, date),
  });
}
