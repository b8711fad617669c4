import { remindersRecord } from '@/services/reminders/reminders.records';
import { todoListsRecord, todosRecord } from '@/services/todos/todos.records';
import { aList } from '@/test-utils/agenda';

import { test as base } from './app';

export const withReminders = (...reminders) => ({ records: [[remindersRecord, reminders]] });

export const withTodos = (todos, lists = ['Home']) => ({
  records: [
    [todosRecord, todos],
    [todoListsRecord, lists.map((name, order) => aList(name, order))],
  ],
});

/** Adds `form`, which works the controls of the reminder and to-do screens by their labels. */
export const test = base.extend({
  form: ({ page }, provide) =>
    provide({
      field: (label) => page.locator('input').and(page.getByLabel(label, { exact: true })),
      choose: (name) => page.getByRole('radio', { name, exact: true }).click(),
      checkbox: (name) => page.getByRole('checkbox', { name, exact: true }),
      flip: (name) => page.getByRole('switch', { name }).click(),
    }),
});
