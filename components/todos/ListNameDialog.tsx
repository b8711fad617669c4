import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import { TextField } from '@/components/ui/TextField';
import { MAX_LISTS, todoListSchema, type TodoList } from '@/core/todos/todo';
import { useTodoBook } from '@/hooks/useTodos';
import { t } from '@/utils/i18n';
import { problemWith } from '@/utils/problemWith';

/** A list that is yet to be made has an empty name. */
export type NamedList = Pick<TodoList, 'id' | 'name'>;

export function ListNameDialog({ list, onClose }: { list: NamedList; onClose(): void }) {
  const book = useTodoBook();
  const input = useRef<TextInput>(null);
  const [name, setName] = useState(list.name);
  const [error, setError] = useState<string>();

  function save() {
    const problem = problemWith(todoListSchema.entries.name, name);
    if (problem) return setError(problem);
    if (!book.saveList(list.id, name)) {
      return setError(t('todos.errors.listsFull', { max: MAX_LISTS }));
    }
    ignoreSecondTap();
    onClose();
  }

  return (
    <ConfirmDialog
      title={t(list.name ? 'todos.lists.rename' : 'todos.lists.new')}
      confirmLabel={t('common.save')}
      onShow={() => input.current?.focus()}
      onConfirm={save}
      onClose={onClose}
    >
      <TextField
        ref={input}
        label={t('todos.lists.name')}
        value={name}
        error={error}
        enterKeyHint="done"
        onChange={setName}
        onSubmitEditing={save}
      />
    </ConfirmDialog>
  );
}
