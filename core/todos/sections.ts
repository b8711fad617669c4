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

/** By date, then time, then newest first. */
export const soonestFirst = (a: Todo, b: Todo) =>
  compareText(a.dueAt?.date ?? '', b.dueAt?.date ?? '') ||
  compareText(a.dueAt?.time ?? END_OF_DAY, b.dueAt?.time ?? END_OF_DAY) ||
  b.createdAt - a.createdAt ||
  compareText(a.title, b.title);

export const lastDoneFirst = (a: Todo, b: Todo) => (b.completedAt ?? 0) - (a.completedAt ?? 0);

/** The sections that have open to-dos, in order, and the done ones. */
export function inSections(todos: readonly Todo[], now: WallMoment) {
  const bySection = groupBy(todos, (todo) => sectionOf(todo, now));
  return {
    groups: OPEN_SECTIONS.flatMap((heading) => {
      const items = bySection.get(heading);
      return items ? { heading, items: items.sort(soonestFirst) } : [];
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
