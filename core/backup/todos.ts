import { MAX_LISTS, MAX_TODOS, type Todo, type TodoList } from '@/core/todos/todo';

import { mergeInOrder, mergeItems } from './merge';

type Lists = readonly TodoList[];

export const mergeLists = (mine: Lists, theirs: Lists) =>
  mergeInOrder(mine, theirs, MAX_LISTS, ({ name }) => name);

/** A to-do whose list is not taken goes to the phone's list of that name, or else to the first. */
export function mergeTodos(
  mine: readonly Todo[],
  theirs: readonly Todo[],
  myLists: Lists,
  theirLists: Lists
) {
  const lists = mergeLists(myLists, theirLists).value;
  const ids = new Set(lists.map(({ id }) => id));
  function rehomed(todo: Todo): Todo {
    if (ids.has(todo.listId)) return todo;
    const old = theirLists.find(({ id }) => id === todo.listId);
    const home = lists.find(({ name }) => name === old?.name) ?? lists[0];
    return home ? { ...todo, listId: home.id } : todo;
  }
  return mergeItems(mine, theirs.map(rehomed), { idOf: ({ id }) => id, limit: MAX_TODOS });
}
