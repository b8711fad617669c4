import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { useStored } from '@/hooks/useStored';
import { postDraftsRecord } from '@/services/posts/posts.records';
import { t } from '@/utils/i18n';

export function BrandKitLink() {
  return (
    <ListRow
      icon="storefront"
      title={t('posts.brand.title')}
      detail={t('posts.brand.detail')}
      onPress={() => router.navigate('/brand-kit')}
    />
  );
}

export function DraftsLink() {
  const count = useStored(postDraftsRecord)[0].length;
  return (
    <ListRow
      icon="edit-note"
      title={t('posts.drafts.title')}
      detail={t('posts.drafts.count', { count })}
      onPress={() => router.navigate('/drafts')}
    />
  );
}
