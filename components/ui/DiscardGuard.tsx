import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { t } from '@/utils/i18n';

import { ConfirmDialog } from './Dialog';
import { leaveScreen } from './ScreenHeader';

/** Asks before a form with unsaved edits is left. Once `finished`, it leaves the form itself. */
export function DiscardGuard({ edited, finished }: { edited: boolean; finished: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(edited && !finished, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (finished) leaveScreen();
  }, [finished]);

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
