import type { CivilDate, WallMoment } from '@/types/date.types';
import { compareText, groupBy } from '@/utils/lists';

import { isPast, type Todo, type TodoList } from './todo';

const OPEN_SECTIONS = ['overdue', 'today', 'later', 'undated'] as const;
export type OpenSection = (typeof OPEN_SECTIONS)[number];

function sectionOf({ done, dueAt }: Todo, now: WallMoment) {
  if (done) return 'done';
  if (!dueAt) return 'undated';
  if (isPast(dueAt, now)) return 'overdue';
  return dueAt.date === now.date ? 'today' : 'later';
}

const END_OF_DAY = '24:00';

const newestFirst = (a: Todo, b: Todo) =>
  b.createdAt - a.createdAt || compareText(a.title, b.title);

const earliestFirst = (a: Todo, b: Todo) =>
  compareText(a.dueAt?.time ?? END_OF_DAY, b.dueAt?.time ?? END_OF_DAY) || newestFirst(a, b);

const dateOf = ({ dueAt }: Todo) => dueAt?.date ?? '';

/** By date, then time, then newest first. */
export const soonestFirst = (a: Todo, b: Todo) =>
  compareText(dateOf(a), dateOf(b)) || earliestFirst(a, b);

/** The order of `soonestFirst`, found a date at a time, which takes far fewer comparisons. */
function inDueOrder(todos: readonly Todo[]): Todo[] {
  const byDate = groupBy(todos, dateOf);
  return [...byDate.keys()]
    .sort()
    .flatMap((date) => byDate.get(date)?.sort(date ? earliestFirst : newestFirst) ?? []);
}

export const lastDoneFirst = (a: Todo, b: Todo) => (b.completedAt ?? 0) - (a.completedAt ?? 0);

/** The sections that have open to-dos, in order, and the done ones. */
export function inSections(todos: readonly Todo[], now: WallMoment) {
  const bySection = groupBy(todos, (todo) => sectionOf(todo, now));
  return {
    groups: OPEN_SECTIONS.flatMap((heading) => {
      const items = bySection.get(heading);
      return items ? { heading, items: inDueOrder(items) } : [];
    }),
    done: bySection.get('done') ?? [],
  };
}

export const inListOrder = (lists: readonly TodoList[]) =>
  [...lists].sort((a, b) => a.order - b.order || compareText(a.id, b.id));

/** How many open to-dos are due on a date, and how many were due before it. */
export function dueCounts(todos: readonly Todo[], date: CivilDate) {
  const owed = todos.filter(({ done, dueAt }) => !done && dueAt && dueAt.date <= date);
  const due = owed.filter(({ dueAt }) => dueAt?.date === date).length;
  return { due, earlier: owed.length - due };
}
