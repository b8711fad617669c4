import { addDays } from '@/core/dates/civil';
import { firstDateFrom, seriesOf, type Almanac } from '@/core/repeats/series';
import type { CivilDate, Instant, WallMoment } from '@/types/date.types';
import { withItems, without } from '@/utils/byId';

import { isPast, type Todo } from './todo';

/** The moment of a change, and what its repeats are worked out with. */
export interface Occasion {
  instant: Instant;
  wall: WallMoment;
  almanac: Almanac;
}

/** What a user sets of a to-do. */
export type TodoFields = Pick<Todo, 'id' | 'listId' | 'title' | 'dueAt' | 'repeat'>;

/** The to-do at its series' first date on or after `from`. An undated one counts from today. */
function movedOn(todo: Todo, from: CivilDate, { instant, wall, almanac }: Occasion): Todo | null {
  const seriesStart = todo.seriesStart ?? todo.dueAt?.date ?? wall.date;
  const date = firstDateFrom(seriesOf(seriesStart, todo, almanac), from);
  if (!date) return null;
  const dueAt = { date, time: todo.dueAt?.time ?? null };
  return { ...todo, seriesStart, dueAt, timingEditedAt: instant };
}

function successorOf(todo: Todo, id: string, now: Occasion): Todo | null {
  const { successorId: _successor, ...inherited } = todo;
  const next = movedOn(inherited, addDays(todo.dueAt?.date ?? now.wall.date, 1), now);
  return next && { ...next, id, untouched: true };
}

/** Ticks a to-do. A repeating one makes its next, unless an earlier tick's is still there. */
export function ticked(todos: readonly Todo[], todo: Todo, nextId: string, now: Occasion) {
  if (todo.done) return todos;
  const done = { ...todo, done: true, completedAt: now.instant };
  const hasSuccessor = !!todo.successorId && todos.some(({ id }) => id === todo.successorId);
  const next = hasSuccessor ? null : successorOf(todo, nextId, now);
  return withItems(todos, next ? [{ ...done, successorId: nextId }, next] : [done]);
}

/** Opens a to-do again, and takes back its successor if that has not been edited or ticked. */
export function unticked(todos: readonly Todo[], todo: Todo, { instant }: Occasion) {
  if (!todo.done) return todos;
  const spare = todos.filter((one) => one.id === todo.successorId && one.untouched && !one.done);
  const open = { ...todo, done: false, completedAt: null, timingEditedAt: instant };
  return withItems(without(todos, spare), [open]);
}

/** An overdue repeat, moved to its first date that has not passed. */
export function withMissedSkipped(todo: Todo, now: Occasion): Todo {
  if (!isPast(todo.dueAt, now.wall)) return todo;
  const { date } = now.wall;
  const goneToday = isPast({ date, time: todo.dueAt?.time ?? null }, now.wall);
  return movedOn(todo, addDays(date, goneToday ? 1 : 0), now) ?? todo;
}

/** A new date or repeat begins a new series. */
export function edited(saved: Todo | undefined, fields: TodoFields, instant: Instant): Todo {
  const { id, listId, dueAt, repeat } = fields;
  const own = { id, listId, dueAt, repeat, title: fields.title.trim() };
  if (!saved) {
    return { ...own, done: false, completedAt: null, createdAt: instant, timingEditedAt: instant };
  }
  const sameSeries = saved.repeat === repeat && saved.dueAt?.date === dueAt?.date;
  const sameTiming = sameSeries && saved.dueAt?.time === dueAt?.time;
  return {
    ...saved,
    ...own,
    untouched: undefined,
    seriesStart: sameSeries ? saved.seriesStart : undefined,
    timingEditedAt: sameTiming ? saved.timingEditedAt : instant,
  };
}
