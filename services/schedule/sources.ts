import { Links } from '@/constants/Links';
import type { Reminder } from '@/core/reminders/reminder';
import type { Track } from '@/core/schedule/schedule.types';
import { noteTrack, Owners, reminderTrack, timerTrack, todoTrack } from '@/core/schedule/tracks';
import { almanacFor } from '@/data/almanac';
import { postIdeaNote, watchIdeaSources } from '@/services/posts/ideas';
import { remindersRecord } from '@/services/reminders/reminders.records';
import { settingsRecord } from '@/services/settings/settings.records';
import { watchViewer } from '@/services/settings/viewer';
import type { Vault } from '@/services/storage/vault';
import { todosRecord } from '@/services/todos/todos.records';
import { timerRecord } from '@/services/tools/timer.records';
import type { Viewer } from '@/types/observance.types';
import { derive, type Watchable } from '@/utils/cell';
import { memoize } from '@/utils/memoize';

import { morningNote } from './morningNote';

/** One kind of fire, as tracks. It gives the same list until something that it reads changes. */
type Source = (vault: Vault) => Watchable<readonly (Track | null)[]>;

/** An edit replaces only its own record, so every other record keeps its track. */
function perRecord<Item extends object>(build: (item: Item) => Track | null) {
  const built = new WeakMap<Item, Track | null>();
  return (item: Item) => {
    let track = built.get(item);
    if (track === undefined) built.set(item, (track = build(item)));
    return track;
  };
}

const reminders: Source = (vault) => {
  const [store, viewers] = [vault.open(remindersRecord), watchViewer(vault)];
  const builderFor = memoize((viewer: Viewer) => {
    const almanac = almanacFor(viewer);
    return perRecord((reminder: Reminder) => reminderTrack(reminder, almanac));
  }, 1);
  return derive(
    [store, viewers],
    () => [store.get(), viewers.get()],
    (items, viewer) => items.map(builderFor(viewer))
  );
};

const todos: Source = (vault) => {
  const store = vault.open(todosRecord);
  const build = perRecord(todoTrack);
  return derive(
    [store],
    () => [store.get()],
    (items) => items.map(build)
  );
};

const timer: Source = (vault) => {
  const store = vault.open(timerRecord);
  return derive(
    [store],
    () => [store.get()],
    (state) => [timerTrack(state)]
  );
};

const morningNotes: Source = (vault) => {
  const [settings, viewers] = [vault.open(settingsRecord), watchViewer(vault)];
  return derive(
    [viewers, settings],
    () => {
      const { morningNoteEnabled, morningNoteTime, showMarketDays } = settings.get();
      return [viewers.get(), morningNoteEnabled, morningNoteTime, showMarketDays];
    },
    (viewer, enabled, time, market) =>
      enabled && viewer.home
        ? [
            noteTrack(
              Owners.morningNote,
              time,
              (date) => morningNote(date, viewer, market),
              Links.day
            ),
          ]
        : []
  );
};

const postIdeas: Source = (vault) => {
  const [settings, ideas] = [vault.open(settingsRecord), watchIdeaSources(vault)];
  return derive(
    [ideas, settings],
    () => [settings.get().postIdeasEnabled && ideas.get(), settings.get().postIdeasTime],
    (enabled, time) =>
      enabled
        ? [
            noteTrack(
              Owners.postIdeas,
              time,
              (date) => postIdeaNote(vault, date),
              () => '/post-ideas'
            ),
          ]
        : []
  );
};

const SOURCES = [timer, reminders, todos, morningNotes, postIdeas];

/** Everything that the user's records say should fire. */
export function watchTracks(vault: Vault): Watchable<readonly Track[]> {
  const sources = SOURCES.map((source) => source(vault));
  return derive(
    sources,
    () => sources.map((source) => source.get()),
    (...lists) => ([] as (Track | null)[]).concat(...lists).filter((track) => track !== null)
  );
}
