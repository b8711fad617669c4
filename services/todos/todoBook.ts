import { toWall } from '@/core/dates/zones';
import {
  edited,
  ticked,
  unticked,
  withMissedSkipped,
  type Occasion,
  type TodoFields,
} from '@/core/todos/changes';
import { inListOrder } from '@/core/todos/sections';
import { MAX_LISTS, MAX_TODOS, type Todo, type TodoList } from '@/core/todos/todo';
import { almanacFor } from '@/data/almanac';
import type { BaseServices } from '@/services/base.types';
import { removeWithUndo, replaceWithin } from '@/services/reminders/edits';
import { watchViewer } from '@/services/settings/viewer';
import { newId } from '@/services/storage/ids';
import { withItems, without } from '@/utils/byId';
import { t } from '@/utils/i18n';
import { nextOrder, reordered } from '@/utils/lists';
import { memoize } from '@/utils/memoize';

import { todoListsRecord, todosRecord } from './todos.records';

/** Every change to to-dos and their lists. One that answers false met a limit and changed nothing. */
export const todoBook = memoize(({ vault, clock }: BaseServices) => {
  const todos = vault.open(todosRecord);
  const lists = vault.open(todoListsRecord);
  const find = (id: string) => todos.get().find((todo) => todo.id === id);
  const store = (next: readonly Todo[]) => replaceWithin(MAX_TODOS, todos, next);
  const now = (): Occasion => ({
    instant: clock.now(),
    wall: toWall(clock.now(), clock.zone()),
    almanac: almanacFor(watchViewer(vault).get()),
  });

  /** Renames the list with this id, or adds it at the end. */
  function saveList(id: string, name: string): boolean {
    const all = lists.get();
    const order = all.find((list) => list.id === id)?.order ?? nextOrder(all);
    return replaceWithin(MAX_LISTS, lists, withItems(all, [{ id, name: name.trim(), order }]));
  }

  /** The list asked for, or else the first. The very first to-do makes one. */
  function homeFor(listId: string): string {
    const list = lists.get().find(({ id }) => id === listId) ?? inListOrder(lists.get())[0];
    if (list) return list.id;
    const id = newId();
    saveList(id, t('todos.lists.first'));
    return id;
  }

  return {
    save(fields: TodoFields): boolean {
      const todo = edited(
        find(fields.id),
        { ...fields, listId: homeFor(fields.listId) },
        clock.now()
      );
      return store(withItems(todos.get(), [todo]));
    },

    /** Gives the to-do that a repeat made, if any. */
    tick(id: string): false | { next: Todo | undefined } {
      const [todo, nextId] = [find(id), newId()];
      return (!todo || store(ticked(todos.get(), todo, nextId, now()))) && { next: find(nextId) };
    },

    untick(id: string) {
      const todo = find(id);
      if (todo) store(unticked(todos.get(), todo, now()));
    },

    /** If that moves it, gives the function that moves it back and keeps any other edit. */
    skipMissed(id: string): (() => void) | null {
      const put = (version: Todo) => void store(withItems(todos.get(), [version]));
      const before = find(id);
      const after = before && !before.done && withMissedSkipped(before, now());
      if (!after || after === before) return null;
      put(after);
      return () => {
        const current = find(id);
        if (current) put({ ...current, dueAt: before.dueAt, timingEditedAt: clock.now() });
      };
    },

    remove: (gone: readonly Todo[]) => removeWithUndo(todos, gone, clock),

    saveList,

    moveList(from: number, to: number) {
      void lists.update((all) => reordered(inListOrder(all), from, to));
    },

    /** Deletes a list with its to-dos, and gives the function that brings them back. */
    removeList(list: TodoList): () => void {
      const own = todos.get().filter(({ listId }) => listId === list.id);
      const restoreTodos = removeWithUndo(todos, own, clock);
      void lists.update((all) => without(all, [list]));
      return () => {
        void lists.update((all) => withItems(all, [list]));
        restoreTodos();
      };
    },
  };
}, 1);
