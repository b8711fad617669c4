import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button, RoundButton } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { useUndoToast } from '@/hooks/useUndoToast';
import { t } from '@/utils/i18n';

interface Props<Item> {
  subject: 'reminders' | 'todos';
  saved: Item | undefined;
  edited: boolean;
  /** Gives how far down the form its first problem is, or null once it is saved. */
  onSave(): number | null;
  /** Deletes items, and gives the function that brings them back. */
  remove(items: readonly Item[]): () => void;
  children: ReactNode;
}

/** What the reminder and to-do forms share: Save, Delete with undo, and asking before discarding. */
export function ItemForm<Item extends { title: string }>({
  subject,
  saved,
  edited,
  onSave,
  remove,
  children,
}: Props<Item>) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const [finished, setFinished] = useState(false);
  const offerUndo = useUndoToast();

  function finish() {
    ignoreSecondTap();
    setFinished(true);
  }

  function save() {
    Keyboard.dismiss();
    const y = onSave();
    if (y === null) finish();
    else scroller.current?.scrollTo({ y, animated: false });
  }

  function erase(item: Item) {
    offerUndo(t('reminders.deleted', { title: item.title }), remove([item]));
    finish();
  }

  return (
    <FormScreen
      kind="modal"
      title={t(`${subject}.form.${saved ? 'edit' : 'new'}`)}
      scrollRef={scroller}
      actions={
        saved && (
          <RoundButton
            icon="delete-outline"
            label={t('common.delete')}
            disabled={finished}
            onPress={() => erase(saved)}
          />
        )
      }
      footer={<Button label={t('common.save')} disabled={finished} onPress={save} />}
    >
      {children}
      <DiscardGuard edited={edited} finished={finished} />
    </FormScreen>
  );
}
