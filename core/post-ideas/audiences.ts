import type { Observance, Topic } from '@/types/observance.types';
import type { Audience } from '@/types/post.types';

const MAJOR = 4;
export const NOTABLE = 3;

const SCHOOL_FUN: readonly Topic[] = [
  'education',
  'science',
  'technology',
  'arts',
  'animals',
  'nature',
  'sport',
  'family',
];

const isMinorRite = ({ kind, tone, priority }: Observance) =>
  kind === 'religious' ? priority < MAJOR : tone === 'solemn' && priority < NOTABLE;

const isAbout = ({ topics: [main] }: Observance, topics: readonly Topic[]) =>
  main !== undefined && topics.includes(main);

/** Which days each kind of page would post about. */
export const SUITS: Record<Audience, (day: Observance) => boolean> = {
  business: (day) => !isMinorRite(day),
  creator: (day) => !isMinorRite(day) && (day.kind !== 'national' || day.priority >= MAJOR),
  church: (day) => day.kind !== 'fun' && (day.religion ?? 'christian') === 'christian',
  school(day) {
    if (day.kind === 'religious') return day.priority >= MAJOR;
    return day.kind === 'fun' ? isAbout(day, SCHOOL_FUN) : !isAbout(day, ['business']);
  },
};
