import { useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { formatDate } from '@/core/dates/format';
import { inListOrder } from '@/core/todos/sections';
import { MAX_TODOS, type Todo } from '@/core/todos/todo';
import { listedTodos } from '@/services/todos/listedTodos';
import { todoBook } from '@/services/todos/todoBook';
import { todoListsRecord } from '@/services/todos/todos.records';
import { t } from '@/utils/i18n';
import { withThousands } from '@/utils/typedNumbers';

import { useStored, useWatched } from './useStored';
import { useUndoToast } from './useUndoToast';

export const useTodoBook = () => todoBook(useServices());

export const noRoomForTodos = () => t('todos.errors.full', { max: withThousands(MAX_TODOS) });

export function useTodoLists() {
  const [lists] = useStored(todoListsRecord);
  return useMemo(() => inListOrder(lists), [lists]);
}

export const useListedTodos = () => useWatched(listedTodos(useServices().vault));

/** What a row of `useListedTodos` can do. Lists reuse rows, so it notes whose box was tapped. */
export function useTodoRow(todo: Todo) {
  const book = useTodoBook();
  const { hold } = listedTodos(useServices().vault);
  const toast = useToast();
  const offerUndo = useUndoToast();
  const [tapped, setTapped] = useState<Todo | null>(null);
  const { id, title, done } = todo;

  function toggle() {
    if (tapped === todo) return;
    hold();
    setTapped(todo);
    if (done) return book.untick(id);
    const outcome = book.tick(id);
    if (!outcome) {
      setTapped(null);
      return toast({ text: noRoomForTodos() });
    }
    const nextDate = outcome.next?.dueAt?.date;
    offerUndo(
      nextDate
        ? t('todos.tickedAndNext', { date: formatDate(nextDate, 'medium') })
        : t('todos.ticked', { title }),
      () => book.untick(id)
    );
  }

  function skipMissed() {
    hold();
    const undo = book.skipMissed(id);
    if (undo) offerUndo(t('todos.skipped', { title }), undo);
  }

  return { checked: done !== (tapped === todo), toggle, skipMissed };
}
