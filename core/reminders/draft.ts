import { addMonths, dayOf, yearOf } from '@/core/dates/civil';
import { hourOf, wallTime } from '@/core/dates/zones';
import { followsObservance, goesByMonth, weekdaysOf, type Almanac } from '@/core/repeats/series';
import type { CivilDate, WallMoment, WallTime } from '@/types/date.types';
import type { Occurrence } from '@/types/observance.types';
import type { MarketNth, Repeat } from '@/types/repeat.types';
import { parseWholeNumber } from '@/utils/typedNumbers';

import { REMINDER_DEFAULTS, type Reminder } from './reminder';

/** A reminder in its form. It keeps the choices of repeats that the user has moved away from. */
export interface Draft extends Omit<Reminder, 'birthYear'> {
  /** As typed. */
  birthYear: string;
  /** Until the user chooses these, they follow the kind and the date. */
  repeatChosen: boolean;
  timeChosen: boolean;
}

const MORNING = wallTime(9, 0);

/** The coming hour for today, and the morning for any other date. */
export function suggestedTime(date: CivilDate, now: WallMoment): WallTime {
  if (date !== now.date) return MORNING;
  const hour = hourOf(now.time) + 1;
  return hour < 24 ? wallTime(hour, 0) : wallTime(23, 59);
}

/** A birthday given as a date over a year ago is a date of birth. */
const yearOfBirth = (date: CivilDate, now: WallMoment) =>
  date < addMonths(now.date, -12) ? String(yearOf(date)) : '';

export const newDraft = (id: string, now: WallMoment, date = now.date, title = ''): Draft => ({
  ...REMINDER_DEFAULTS,
  id,
  title,
  startAt: { date, time: suggestedTime(date, now) },
  timingEditedAt: 0,
  birthYear: yearOfBirth(date, now),
  repeatChosen: false,
  timeChosen: false,
});

export const draftOf = (reminder: Reminder): Draft => ({
  ...reminder,
  birthYear: String(reminder.birthYear ?? ''),
  repeatChosen: true,
  timeChosen: true,
});

export function withDate(draft: Draft, date: CivilDate, now: WallMoment): Draft {
  const suggested = draft.kind === 'birthday' ? MORNING : suggestedTime(date, now);
  // A year that the user typed or cleared stays as they left it.
  const yearFollows = draft.birthYear === yearOfBirth(draft.startAt.date, now);
  return {
    ...draft,
    startAt: { date, time: draft.timeChosen ? draft.startAt.time : suggested },
    birthYear: yearFollows ? yearOfBirth(date, now) : draft.birthYear,
  };
}

export function withKind(draft: Draft, kind: Reminder['kind'], now: WallMoment): Draft {
  const usual = kind === 'birthday' || kind === 'observance' ? 'yearly' : 'none';
  const repeat = draft.repeatChosen ? draft.repeat : usual;
  return withDate({ ...draft, kind, repeat }, draft.startAt.date, now);
}

/** "The second" of one repeat means nothing in another. */
export const withRepeat = (draft: Draft, repeat: Repeat): Draft => ({
  ...draft,
  repeat,
  nth: repeat === draft.repeat ? draft.nth : null,
  repeatChosen: true,
});

/** Moves a repeat from its date to that date's weekday of the month, or back. */
export function withWeekdayOfMonth(draft: Draft, byWeekday: boolean): Draft {
  const week = Math.ceil(dayOf(draft.startAt.date) / 7);
  const nth = week > 4 ? 'last' : (week as MarketNth);
  return { ...draft, weekdays: [], nth: byWeekday ? nth : null, repeatChosen: true };
}

/** A meeting that merely mentions an observance keeps its own date. */
export function withObservance(draft: Draft, { observance, date }: Occurrence, now: WallMoment) {
  const linked = withKind(
    { ...draft, observanceId: observance.id, title: draft.title.trim() || observance.name },
    draft.kind === 'other' ? 'observance' : draft.kind,
    now
  );
  const takesDate = linked.kind === 'observance' || followsObservance(linked);
  return takesDate ? withDate(linked, date, now) : linked;
}

/** The reminder that a draft stands for: blanks filled from its date, and idle fields emptied. */
export function reminderOf(draft: Draft, { market }: Almanac): Reminder {
  const { repeatChosen: _repeat, timeChosen: _time, ...fields } = draft;
  const { repeat, startAt, weeksApart = 1 } = draft;
  const weekdayNth = goesByMonth(draft) ? draft.nth : null;
  const onMarketDay = repeat === 'marketDay' || repeat === 'nthMarketDay';
  return {
    ...fields,
    title: draft.title.trim(),
    weekdays: repeat === 'weekly' || weekdayNth ? [...weekdaysOf(startAt.date, draft)].sort() : [],
    weeksApart: repeat === 'weekly' && weeksApart > 1 ? weeksApart : undefined,
    marketDay: onMarketDay ? (draft.marketDay ?? market.on(startAt.date)) : null,
    nth: repeat === 'nthMarketDay' ? (draft.nth ?? 1) : weekdayNth,
    until: repeat === 'none' ? null : draft.until,
    skipped: repeat === 'none' ? [] : [...draft.skipped].sort(),
    notices: [...draft.notices].sort((a, b) => b - a),
    birthYear: draft.kind === 'birthday' ? parseWholeNumber(draft.birthYear) : null,
  };
}

function timingOf(draft: Draft, almanac: Almanac): string {
  const { startAt, repeat, weekdays, weeksApart, marketDay, nth, until, notices } = reminderOf(
    draft,
    almanac
  );
  const followed = followsObservance(draft) && draft.observanceId;
  return [
    startAt.date,
    startAt.time,
    repeat,
    weekdays,
    weeksApart,
    marketDay,
    nth,
    until,
    notices,
    followed,
  ].join('|');
}

/** Whether saving moves the reminder's fires. A skip does not: it only leaves one out. */
export const changesTiming = (draft: Draft, saved: Reminder | undefined, almanac: Almanac) =>
  !saved || timingOf(draft, almanac) !== timingOf(draftOf(saved), almanac);
