import { toInstant } from '@/core/dates/zones';
import type { CivilDate, Instant, WallMoment, WallTime } from '@/types/date.types';
import { lazy, memoize } from '@/utils/memoize';

import type { Track } from './schedule.types';

// An id is `<owner>@<stamp>@<wall moment or instant>`. The Kotlin and Swift make a snooze's id too.

type When = WallMoment | Instant | `every ${string}`;

const lastPart = (when: When) => (typeof when === 'object' ? `${when.date}T${when.time}` : when);

export const fireId = ({ owner, stamp }: Pick<Track, 'owner' | 'stamp'>, when: When) =>
  `${owner}@${stamp}@${lastPart(when)}`;

const withoutLastPart = (id: string) => id.slice(0, id.lastIndexOf('@'));

/** The id of the same owner's fire at another time, such as the end of a snooze. */
export const siblingId = (id: string, when: When) => `${withoutLastPart(id)}@${lastPart(when)}`;

export const ownerOf = (id: string) => withoutLastPart(withoutLastPart(id));

function instantOf(id: string, zone: string): Instant {
  const [date, time] = id.slice(id.lastIndexOf('@') + 1).split('T');
  return time ? toInstant({ date: date as CivilDate, time: time as WallTime }, zone) : Number(date);
}

/** Each run asks after the same few hundred fires. */
const instantsIn = memoize((zone: string) => memoize((id: string) => instantOf(id, zone), 1500), 1);

/** When a fire is due for someone in this zone. */
export const dueAt = (id: string, zone: string) => instantsIn(zone)(id);

/** Finds a fire's track, unless its owner has since been deleted or given another time. */
export type TrackFinder = (id: string) => Track | undefined;

export function trackFinder(tracks: readonly Track[]): TrackFinder {
  const byOwner = lazy(() => {
    const known = new Map<string, Track>();
    for (const track of tracks) known.set(track.owner, track);
    return known;
  });
  return (id) => {
    const track = byOwner().get(ownerOf(id));
    return track && withoutLastPart(id) === `${track.owner}@${track.stamp}` ? track : undefined;
  };
}

/** For ids that come back from the system. */
export const isFireId = (id: string) =>
  /^.+@[^@]+@([\d.]+|\d{4}-\d\d-\d\dT\d\d:\d\d|every (day|[0-6]) \d\d:\d\d)$/s.test(id);
