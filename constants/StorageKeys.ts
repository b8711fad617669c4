/** Keys under this prefix hold what can be fetched again. They give way when storage is full. */
export const CACHE_PREFIX = 'cache/';

/** Keys under this prefix hold copies of records that could not be read. */
export const ASIDE_PREFIX = 'aside/';

/** Keys under this prefix exist only while several records are being changed as one. */
export const JOURNAL_PREFIX = 'journal/';

export const StorageKeys = {
  settings: 'settings',
  sightings: 'sightings',
  calendarView: 'calendar-view',
  holidayCache: `${CACHE_PREFIX}holidays`,
  ownDaysOff: 'own-days-off',
  feedback: 'feedback',
  reminders: 'reminders',
  todoLists: 'todo-lists',
  todos: 'todos',
  schedule: 'schedule',
  postDrafts: 'post-drafts',
  audience: 'audience',
  brandKit: 'brand-kit',
  entitlement: 'entitlement',
  timer: 'timer',
  stopwatch: 'stopwatch',
  worldClocks: 'world-clocks',
} as const;
