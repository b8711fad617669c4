import { useToast } from '@/context/ToastContext';
import { t } from '@/utils/i18n';

/** Says what was just done, and offers to take it back. */
export function useUndoToast() {
  const toast = useToast();
  return (text: string, undo: () => void) =>
    toast({ text, action: { label: t('common.undo'), onPress: undo } });
}
