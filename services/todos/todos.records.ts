import { StorageKeys } from '@/constants/StorageKeys';
import { todoListSchema, todoSchema } from '@/core/todos/todo';
import { defineCollection } from '@/services/storage/records';

export const todoListsRecord = defineCollection({
  key: StorageKeys.todoLists,
  schema: todoListSchema,
});

export const todosRecord = defineCollection({ key: StorageKeys.todos, schema: todoSchema });
