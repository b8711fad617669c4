import { useServices } from '@/context/ServicesContext';
import { useWatched } from '@/hooks/useStored';
import { t } from '@/utils/i18n';

import { Notice } from './Notice';

export function StorageNotices() {
  const { vault } = useServices();
  const unsaved = useWatched(vault.unsaved);
  const damaged = useWatched(vault.foundDamage);
  return (
    <>
      {unsaved && (
        <Notice
          tint="danger"
          icon="error-outline"
          text={t('common.storage.unsaved')}
          action={{ label: t('common.retry'), onPress: vault.flush }}
        />
      )}
      {damaged && (
        <Notice
          text={t('common.storage.damaged')}
          action={{ label: t('common.ok'), onPress: () => vault.foundDamage.set(false) }}
        />
      )}
    </>
  );
}
