import { useMemo } from 'react';

import { soonestFirst } from '@/core/todos/sections';
import type { CivilDate } from '@/types/date.types';

import { useRemindersOn } from './useReminders';
import { useListedTodos } from './useTodos';

/** A date's reminders, and then its to-dos. */
export function useDueOn(date: CivilDate) {
  const reminders = useRemindersOn(date);
  const todos = useListedTodos();
  const due = useMemo(
    () => todos.filter(({ dueAt }) => dueAt?.date === date).sort(soonestFirst),
    [todos, date]
  );
  return [...reminders, ...due];
}
