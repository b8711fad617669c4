import type { backup } from '@/constants/locales/en/backup';
import { mergeBrandKit } from '@/core/backup/brandKit';
import { mergeById, mergeInOrder, mergeItems, type Tally } from '@/core/backup/merge';
import { mergeLists, mergeTodos } from '@/core/backup/todos';
import { resetTimer } from '@/core/clocks/timer';
import { MAX_FOLLOWED, type FollowedCountry } from '@/core/countries/following';
import { OWN_LIMITS } from '@/core/days-off/ownDays';
import { MAX_REMINDERS } from '@/core/reminders/reminder';
import { isCountry } from '@/data/countries/names';
import {
  feedbackDraftRecord,
  feedbackRecord,
  MAX_QUEUED,
  SENT_KEPT,
} from '@/services/feedback/feedback.records';
import { ownDaysOffRecord } from '@/services/holidays/holidays.records';
import { draftFor } from '@/services/posts/drafts';
import { audienceRecord, brandKitRecord, postDraftsRecord } from '@/services/posts/posts.records';
import { remindersRecord } from '@/services/reminders/reminders.records';
import {
  calendarViewRecord,
  settingsRecord,
  sightingsRecord,
} from '@/services/settings/settings.records';
import type { RecordKind } from '@/services/storage/records';
import { todoListsRecord, todosRecord } from '@/services/todos/todos.records';
import { stopwatchRecord } from '@/services/tools/stopwatch.records';
import { timerRecord } from '@/services/tools/timer.records';
import { MAX_WORLD_CLOCKS, worldClocksRecord } from '@/services/tools/worldClocks.records';
import type { Instant } from '@/types/date.types';
import { compareText } from '@/utils/lists';

/** What a merge may know beyond its own kind of record. */
export interface Restoring {
  now: Instant;
  /** Whether the backup's settings replace the phone's. */
  withSettings: boolean;
  pictures: Record<string, string>;
  onPhone<Value>(kind: RecordKind<Value>): Value;
  inBackup<Value>(kind: RecordKind<Value>): Value | undefined;
}

export type PartLabel = keyof typeof backup.parts;

interface Part<Value = unknown> {
  kind: RecordKind<Value>;
  /** Its row in the preview. */
  label?: PartLabel;
  merge(mine: Value, theirs: Value, restoring: Restoring): { value: Value; tally?: Tally };
}

/** Records that a restore adds to. */
const counted = <Value>(
  label: PartLabel,
  kind: RecordKind<Value>,
  merge: Part<NoInfer<Value>>['merge']
): Part => ({ label, kind, merge });

/** One value, which comes back only with the settings. */
const setting = <Value>(
  kind: RecordKind<Value>,
  choose: (mine: Value, theirs: Value, now: Instant) => NoInfer<Value> = (_, theirs) => theirs
): Part => ({
  kind,
  merge: (mine: Value, theirs: Value, { withSettings, now }) => ({
    value: withSettings ? choose(mine, theirs, now) : mine,
  }),
});

/** Every kind of record in a backup, and how it joins what is on the phone. */
export const PARTS: readonly Part[] = [
  counted('reminders', remindersRecord, (mine, theirs) =>
    mergeById(mine, theirs, MAX_REMINDERS, ({ importKey }) => importKey)
  ),
  counted('lists', todoListsRecord, mergeLists),
  counted('todos', todosRecord, (mine, theirs, { onPhone, inBackup }) =>
    mergeTodos(mine, theirs, onPhone(todoListsRecord), inBackup(todoListsRecord) ?? [])
  ),
  counted('drafts', postDraftsRecord, (mine, theirs) =>
    mergeItems(mine, theirs, { idOf: ({ id }) => id, hasTwin: (draft) => !!draftFor(mine, draft) })
  ),
  counted('brandKit', brandKitRecord, (mine, theirs, { pictures }) =>
    mergeBrandKit(mine, theirs, pictures)
  ),
  counted('clocks', worldClocksRecord, (mine, theirs) =>
    mergeInOrder(mine, theirs, MAX_WORLD_CLOCKS, ({ city, timeZone }) => `${timeZone} ${city}`)
  ),
  counted('ownDays', ownDaysOffRecord, (mine, theirs, { withSettings }) => {
    const { value: days, tally } = mergeItems(mine.days, theirs.days, {
      idOf: ({ date }) => date,
      limit: OWN_LIMITS.days,
    });
    days.sort((a, b) => compareText(a.date, b.date));
    return { value: { weekend: (withSettings ? theirs : mine).weekend, days }, tally };
  }),
  counted('sightings', sightingsRecord, (mine, theirs) => {
    const { value, tally } = mergeItems(Object.entries(mine), Object.entries(theirs), {
      idOf: ([feast]) => feast,
    });
    return { value: Object.fromEntries(value), tally };
  }),
  counted('feedback', feedbackRecord, (mine, theirs) =>
    mergeItems(mine, theirs, { idOf: ({ id }) => id, limit: MAX_QUEUED + SENT_KEPT })
  ),
  counted('countries', settingsRecord, (mine, theirs, { withSettings }) => {
    const rules = { idOf: ({ code }: FollowedCountry) => code, limit: MAX_FOLLOWED };
    const offered = theirs.countries.filter(({ code }) => isCountry(code));
    if (!withSettings) {
      const { value: countries, tally } = mergeItems(mine.countries, offered, rules);
      return { value: { ...mine, countries }, tally };
    }
    // The backup's home leads, so it is the phone's countries that may find no room.
    const { value: countries, tally } = mergeItems([], [...offered, ...mine.countries], rules);
    const added = offered.length - tally.present;
    return { value: { ...theirs, countries }, tally: { ...tally, added } };
  }),
  setting(calendarViewRecord),
  setting(audienceRecord),
  setting(feedbackDraftRecord, (mine, theirs) => mine || theirs),
  setting(stopwatchRecord, (mine, theirs) => (mine.since || mine.countedMs ? mine : theirs)),
  setting(timerRecord, (mine, theirs, now) => {
    if (mine.state !== 'idle') return mine;
    return theirs.state === 'running' && theirs.endsAt <= now ? resetTimer(theirs) : theirs;
  }),
];
