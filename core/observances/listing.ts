import type { CivilDate } from '@/types/date.types';
import {
  type Catalogue,
  DAY_GROUPS,
  type DayGroup,
  type DayListing,
  type Observance,
  type Occurrence,
  type Viewer,
} from '@/types/observance.types';
import { lazy } from '@/utils/memoize';

import type { Places, Traits } from './codes';
import { isShown } from './interests';
import { compareOccurrences, insertInOrder } from './order';

type Groups = DayListing['groups'];

/** The most that a calendar cell, a widget or the morning note names. */
const FOREMOST = 3;

interface Listing extends DayListing {
  /** Part of `groups`, far quicker to find, that has the same top `FOREMOST`. */
  foremost?: () => Groups;
}

/** The group by place alone, whatever the viewer's interests. */
export function groupByPlace({ worldwide, countries }: Places, viewer: Viewer): DayGroup {
  if (worldwide) return 'world';
  let group: DayGroup = 'interests';
  for (let i = 0; i < countries.length; i++) {
    const country = countries[i]!;
    if (country === viewer.home) return 'home';
    if (viewer.followed.includes(country)) group = 'followed';
  }
  return group;
}

/** Null when the viewer's interests hide the observance. */
export function groupOf(observance: Observance, viewer: Viewer): DayGroup | null {
  return isShown(observance, observance, viewer.interests)
    ? groupByPlace(observance, viewer)
    : null;
}

function grouped(occurrences: readonly Occurrence[], viewer: Viewer) {
  const groups: Groups = { world: [], home: [], followed: [], interests: [] };
  const hidden: Occurrence[] = [];
  const { home } = viewer;
  for (const occurrence of occurrences) {
    const group = groupOf(occurrence.observance, viewer);
    // In the other groups, every day or none names the home country.
    if (group) insertInOrder(groups[group], occurrence, group === 'world' ? home : null);
    else insertInOrder(hidden, occurrence, home);
  }
  return { groups, hidden };
}

/** Each part is worked out when it is first read, since a month's cells want only the top. */
export function listDay(catalogue: Catalogue, date: CivilDate, viewer: Viewer): Listing {
  const whole = lazy(() => grouped(catalogue.on(date, viewer), viewer));
  const running = lazy(() =>
    catalogue
      .running(date, viewer)
      .filter(({ observance }) => groupOf(observance, viewer))
      .sort((a, b) => compareOccurrences(a, b, viewer.home))
  );
  return {
    foremost: lazy(() => grouped(catalogue.foremost(date, viewer, FOREMOST), viewer).groups),
    get groups() {
      return whole().groups;
    },
    get hidden() {
      return whole().hidden;
    },
    get running() {
      return running();
    },
  };
}

/** At equal priority the earlier wins, which keeps a place for a priority-5 day at home. */
const CONTENDERS = ['home', 'world', 'followed'] as const;

/** Others see a widget or a note, so a minor adult or disputed day stays off it. */
export const isFitToHeadline = ({ tone, priority }: Traits) =>
  tone !== 'contested' || priority >= 3;

/**
 * The most notable of a day, in group order. Countries that the viewer does not follow only fill
 * places that are left over.
 */
export function topOf(listing: Listing, count: number): Occurrence[] {
  const groups = { ...((count <= FOREMOST && listing.foremost?.()) || listing.groups) };
  for (const group of DAY_GROUPS) {
    groups[group] = groups[group].filter(({ observance }) => isFitToHeadline(observance));
  }
  const taken: Record<DayGroup, number> = { world: 0, home: 0, followed: 0, interests: 0 };
  for (let place = 0; place < count; place++) {
    let best: DayGroup = 'interests';
    let highest = 0;
    for (const group of CONTENDERS) {
      const priority = groups[group][taken[group]]?.observance.priority ?? 0;
      if (priority <= highest) continue;
      best = group;
      highest = priority;
    }
    if (taken[best] === groups[best].length) break;
    taken[best]++;
  }
  return DAY_GROUPS.flatMap((group) => groups[group].slice(0, taken[group]));
}
