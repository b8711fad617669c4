import { addDays, isCovered } from '@/core/dates/civil';
import type { ListedHoliday } from '@/core/days-off/daysOff.types';
import { interestsNeededBy } from '@/core/observances/interests';
import { groupOf } from '@/core/observances/listing';
import { isSober } from '@/core/posts/occasion';
import type { CivilDate } from '@/types/date.types';
import type { Catalogue, Observance, Viewer } from '@/types/observance.types';
import type { Audience, Subject } from '@/types/post.types';
import { compareText } from '@/utils/lists';

import { NOTABLE, SUITS } from './audiences';
import { holidaySubject, observanceSubject } from './subjects';

const POINTS = { priority: 2, worldwide: 3, home: 2, interest: 1 };
const PICKS = { day: 5, week: 10 };
const WEEK = [1, 2, 3, 4, 5, 6, 7];

export interface IdeaSources {
  catalogue: Catalogue;
  viewer: Viewer;
  audience: Audience | null;
  /** The holidays of the home and followed countries. */
  holidaysOn(date: CivilDate): readonly ListedHoliday[];
}

export interface Idea extends Subject {
  score: number;
  atHome: boolean;
  matchesInterest: boolean;
}

function scored({ source, observance }: Subject, { home, interests }: Viewer): Idea {
  const atHome = home !== null && observance.countries.includes(home);
  const matchesInterest = interestsNeededBy(observance).every((key) => interests.has(key));
  const score =
    observance.priority * POINTS.priority +
    (observance.worldwide ? POINTS.worldwide : 0) +
    (atHome ? POINTS.home : 0) +
    (matchesInterest ? POINTS.interest : 0);
  return { source, observance, score, atHome, matchesInterest };
}

/** A page can join in another country's fun day, but not in its campaigns or a town's festival. */
function isCandidate(observance: Observance, { viewer, audience }: IdeaSources): boolean {
  const { kind, region, priority } = observance;
  if (audience && region && priority < NOTABLE) return false;
  const group = groupOf(observance, viewer);
  if (group !== 'interests') return group !== null;
  return kind === 'fun' || (kind === 'awareness' && !audience);
}

function isMournedAtHome(day: Observance, { home }: Viewer): boolean {
  const isWidelyKept = !day.region || day.priority >= NOTABLE;
  return (
    isSober(day) &&
    day.topics[0] === 'remembrance' &&
    isWidelyKept &&
    day.countries.includes(home ?? '')
  );
}

const isFrivolous = ({ kind, tone, priority }: Observance) =>
  tone === 'festive' && (kind === 'fun' || priority < NOTABLE);

const bestFirst = (a: Idea, b: Idea) =>
  b.score - a.score ||
  Number(b.atHome) - Number(a.atHome) ||
  compareText(a.source.date, b.source.date) ||
  compareText(a.observance.name, b.observance.name) ||
  compareText(a.source.sourceType, b.source.sourceType);

function rank(dates: readonly CivilDate[], count: number, sources: IdeaSources): Idea[] {
  const { catalogue, viewer, audience, holidaysOn } = sources;
  // By id, so that a holiday and its observance count once.
  const best = new Map<string, Idea>();

  function consider(subject: Subject) {
    const { observance } = subject;
    if (observance.tone === 'contested' || (audience && !SUITS[audience](observance))) return;
    const idea = scored(subject, viewer);
    const rival = best.get(observance.id);
    if (!rival || bestFirst(idea, rival) < 0) best.set(observance.id, idea);
  }

  for (const date of dates.filter(isCovered)) {
    for (const holiday of holidaysOn(date)) {
      if (holiday.dayOff && !holiday.substitute) {
        consider(holidaySubject(holiday, catalogue));
      }
    }
    const occurrences = catalogue.on(date, viewer);
    const isGrave = occurrences.some(({ observance }) => isMournedAtHome(observance, viewer));
    for (const occurrence of occurrences) {
      const { observance } = occurrence;
      if (audience && isGrave && isFrivolous(observance)) continue;
      if (isCandidate(observance, sources)) consider(observanceSubject(occurrence));
    }
  }
  return [...best.values()].sort(bestFirst).slice(0, count);
}

export const ideasOn = (date: CivilDate, sources: IdeaSources) => rank([date], PICKS.day, sources);

/** The week is the seven days after today. */
export function ideasForWeekAfter(today: CivilDate, sources: IdeaSources) {
  const dates = WEEK.map((days) => addDays(today, days));
  return rank(dates, PICKS.week, sources);
}
