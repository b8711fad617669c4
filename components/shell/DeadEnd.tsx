import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/utils/i18n';

/** For a link that names nothing we have. */
export function DeadEnd({ title = t('common.notFound.title'), body = t('common.notFound.body') }) {
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="link-off"
        title={title}
        body={body}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/today') }}
      />
    </Screen>
  );
}
