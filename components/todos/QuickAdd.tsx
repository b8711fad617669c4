import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { TextBox } from '@/components/ui/TextField';
import { useToast } from '@/context/ToastContext';
import { todoSchema, type TodoList } from '@/core/todos/todo';
import { useWatched } from '@/hooks/useStored';
import { noRoomForTodos, useTodoBook } from '@/hooks/useTodos';
import { newId } from '@/services/storage/ids';
import type { Cell } from '@/utils/cell';
import { t } from '@/utils/i18n';
import { problemWith } from '@/utils/problemWith';

import { todoLink } from './todoLink';

/** Adds an undated to-do and stays open for the next. */
export function QuickAdd({ list, typed }: { list: TodoList | undefined; typed: Cell<string> }) {
  const book = useTodoBook();
  const toast = useToast();
  const text = useWatched(typed);
  const input = useRef<TextInput>(null);
  const [error, setError] = useState<string>();

  function add() {
    const [id, title] = [newId(), typed.get().trim()];
    if (!title) return;
    const problem = problemWith(todoSchema.entries.title, title);
    if (problem) return setError(problem);
    if (!book.save({ id, title, listId: list?.id ?? '', dueAt: null, repeat: 'none' })) {
      return setError(noRoomForTodos());
    }
    typed.set('');
    input.current?.focus();
    toast({
      text: t('todos.added', { title }),
      action: { label: t('common.edit'), onPress: () => router.navigate(todoLink(id)) },
    });
  }

  return (
    <Column gap="xs">
      <Row>
        <Column grow>
          <TextBox
            ref={input}
            label={t('todos.quickAdd')}
            placeholder={list ? t('todos.quickAddTo', { list: list.name }) : t('todos.quickAdd')}
            value={text}
            wrong={!!error}
            enterKeyHint="done"
            submitBehavior="submit"
            // The browser's text input knows only this older name for it.
            blurOnSubmit={false}
            onSubmitEditing={add}
            onChange={(next) => {
              typed.set(next);
              setError(undefined);
            }}
          />
        </Column>
        {!!text.trim() && <Button label={t('common.add')} onPress={add} />}
      </Row>
      <FieldError text={error} />
    </Column>
  );
}
