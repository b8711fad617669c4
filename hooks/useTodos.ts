import { useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { formatDate } from '@/core/dates/format';
import { inListOrder } from '@/core/todos/sections';
import { MAX_TODOS, type Todo } from '@/core/todos/todo';
import { todoBook } from '@/services/todos/todoBook';
import { todoListsRecord } from '@/services/todos/todos.records';
import { t } from '@/utils/i18n';
import { withThousands } from '@/utils/typedNumbers';

import { useStored } from './useStored';
import { useUndoToast } from './useUndoToast';

// The row holds its place this long, so that a second tap cannot land on the row that replaces it.
const SETTLE_MS = 350;

export const useTodoBook = () => todoBook(useServices());

export const noRoomForTodos = () => t('todos.errors.full', { max: withThousands(MAX_TODOS) });

export function useTodoLists() {
  const [lists] = useStored(todoListsRecord);
  return useMemo(() => inListOrder(lists), [lists]);
}

/** A to-do's tick, which shows at once. Lists reuse rows, so it notes whose tick is settling. */
export function useTodoCheckbox(todo: Todo) {
  const book = useTodoBook();
  const toast = useToast();
  const offerUndo = useUndoToast();
  const [settling, setSettling] = useState<Todo | null>(null);

  function commit() {
    setSettling((current) => (current === todo ? null : current));
    if (todo.done) return book.untick(todo.id);
    const outcome = book.tick(todo.id);
    if (!outcome) return toast({ text: noRoomForTodos() });
    const nextDate = outcome.next?.dueAt?.date;
    offerUndo(
      nextDate
        ? t('todos.tickedAndNext', { date: formatDate(nextDate, 'medium') })
        : t('todos.ticked', { title: todo.title }),
      () => book.untick(todo.id)
    );
  }

  return {
    checked: todo.done !== (settling === todo),
    toggle() {
      if (settling === todo) return;
      setSettling(todo);
      setTimeout(commit, SETTLE_MS);
    },
  };
}
