import * as v from 'valibot';

import { civilDateSchema, wallTimeSchema } from '@/core/dates/schemas';
import type { WallMoment } from '@/types/date.types';
import { lineSchema } from '@/utils/lineSchema';

export const TODO_REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;

export const MAX_TODOS = 8000;
export const MAX_LISTS = 50;
const MAX_TITLE = 120;
const MAX_LIST_NAME = 40;

export const todoListSchema = v.object({
  id: v.string(),
  name: lineSchema(MAX_LIST_NAME, 'todos.errors.noName', 'todos.errors.longName'),
  order: v.number(),
});

export type TodoList = v.InferOutput<typeof todoListSchema>;

export const todoSchema = v.object({
  id: v.string(),
  listId: v.string(),
  title: lineSchema(MAX_TITLE, 'reminders.errors.noTitle', 'reminders.errors.longTitle'),
  dueAt: v.nullable(v.object({ date: civilDateSchema, time: v.nullable(wallTimeSchema) })),
  repeat: v.picklist(TODO_REPEATS),
  done: v.boolean(),
  completedAt: v.nullable(v.number()),
  createdAt: v.number(),
  /** Snoozes and fires from before this instant no longer count. */
  timingEditedAt: v.number(),
  /** The date that its repeats count from, where that is not its own. */
  seriesStart: v.optional(civilDateSchema),
  /** The to-do that ticking this one made. */
  successorId: v.optional(v.string()),
  /** Made by a tick and not edited since, so unticking may take it back. */
  untouched: v.optional(v.boolean()),
});

export type Todo = v.InferOutput<typeof todoSchema>;

/** An open to-do with a time gives one notification. Its successor gives the next. */
export const todoRingsAt = ({ done, dueAt }: Todo): WallMoment | null =>
  !done && dueAt?.time ? { date: dueAt.date, time: dueAt.time } : null;

/** A due date without a time lasts until its day ends. */
export const isPast = (dueAt: Todo['dueAt'], now: WallMoment): boolean =>
  dueAt !== null &&
  (dueAt.date < now.date || (dueAt.date === now.date && !!dueAt.time && dueAt.time <= now.time));
