import type { Todo } from '@/core/todos/todo';
import type { Vault } from '@/services/storage/vault';
import { createCell, derive } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import { todosRecord } from './todos.records';

const HOLD_MS = 350;

/** The to-dos as lists show them. Only the showing is ever held back, never the storing. */
export const listedTodos = memoize((vault: Vault) => {
  const stored = vault.open(todosRecord);
  const held = createCell<readonly Todo[] | null>(null);
  let release: ReturnType<typeof setTimeout> | undefined;
  return {
    ...derive(
      [stored, held],
      () => [held.get() ?? stored.get()],
      (todos) => todos
    ),
    /** Keeps the rows in place for a moment, so that a second tap cannot land on another. */
    hold() {
      held.set(held.get() ?? stored.get());
      clearTimeout(release);
      release = setTimeout(() => held.set(null), HOLD_MS);
    },
  };
}, 1);
