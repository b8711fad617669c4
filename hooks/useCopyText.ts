import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/utils/i18n';

/** Copies text to the clipboard, and says whether that worked. */
export function useCopyText() {
  const { sharing } = useServices();
  const toast = useToast();
  return (text: string) =>
    void sharing.copyText(text).then(
      () => toast({ text: t('posts.editor.copied') }),
      () => toast({ text: t('posts.editor.copyFailed') })
    );
}
