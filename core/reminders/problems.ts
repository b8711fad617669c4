import { FIRST_YEAR } from '@/constants/Years';
import { yearOf } from '@/core/dates/civil';
import { toInstant, toWall } from '@/core/dates/zones';
import type { Almanac } from '@/core/repeats/series';
import type { Instant } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { problemWith } from '@/utils/problemWith';

import { changesTiming, reminderOf, type Draft } from './draft';
import { nextFires } from './fires';
import { reminderSchema, type Reminder } from './reminder';

export type Problems = Partial<Record<'title' | 'birthYear' | 'timing', string>>;

/** Why a draft cannot be saved. A finished reminder may still be renamed. */
export function problemsOf(
  draft: Draft,
  saved: Reminder | undefined,
  almanac: Almanac,
  now: Instant,
  zone: string
): Problems {
  const reminder = reminderOf(draft, almanac);
  const wall = toWall(now, zone);
  const problems: Problems = { title: problemWith(reminderSchema.entries.title, draft.title) };

  const [born, thisYear] = [reminder.birthYear ?? 0, yearOf(wall.date)];
  if (
    draft.kind === 'birthday' &&
    draft.birthYear.trim() &&
    (born < FIRST_YEAR || born > thisYear)
  ) {
    problems.birthYear = t('common.yearLimits', { first: FIRST_YEAR, last: thisYear });
  }

  // In the hour that a clock change repeats, a later time on the wall can already have passed.
  const willRing = nextFires(reminder, wall, almanac, 2).some(
    ({ at }) => toInstant(at, zone) > now
  );
  if (!willRing && changesTiming(draft, saved, almanac)) {
    problems.timing = t(`reminders.errors.${draft.repeat === 'none' ? 'past' : 'neverRings'}`);
  }
  return problems;
}
