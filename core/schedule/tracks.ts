import { Links } from '@/constants/Links';
import type { Timer } from '@/core/clocks/timer';
import { fromDayNumber, isCovered, LAST_DATE, toDayNumber } from '@/core/dates/civil';
import { wallTime } from '@/core/dates/zones';
import { ageOn, nextFires } from '@/core/reminders/fires';
import type { Reminder } from '@/core/reminders/reminder';
import { fireText } from '@/core/reminders/words';
import { steadyDays, type Almanac } from '@/core/repeats/series';
import { repeatInWords } from '@/core/repeats/words';
import { todoRingsAt, type Todo } from '@/core/todos/todo';
import type { CivilDate, Instant, WallTime } from '@/types/date.types';
import { firstFew, t } from '@/utils/i18n';
import { lazy, memoize } from '@/utils/memoize';

import { dueAt, type TrackFinder } from './fireIds';
import type { Ledger } from './ledger';
import type { Cycle, FireText, InstantTrack, WallTrack } from './schedule.types';

export const Owners = {
  reminder: (id: string) => `reminder/${id}`,
  todo: (id: string) => `todo/${id}`,
  morningNote: 'morning-note',
  postIdeas: 'post-ideas',
  timer: 'timer',
  test: 'test',
  missed: 'missed',
} as const;

const DAYS_REMEMBERED = 128;
const END_OF_DAY = wallTime(23, 59);
const TEST_SNOOZE_MIN = 5;

const endOfDayBefore = memoize(
  (day: number) => ({ date: fromDayNumber(day - 1), time: END_OF_DAY }),
  1000
);

function cycleOf(reminder: Reminder, from: number, almanac: Almanac): Cycle | null {
  const { title, notices, startAt } = reminder;
  const wordsChange = notices.length > 0 || ageOn(reminder, LAST_DATE) !== null;
  if (wordsChange) return null;
  const days = steadyDays(startAt.date, reminder, almanac, from);
  return days && { days, title, body: repeatInWords(startAt.date, reminder, almanac.market) };
}

export function reminderTrack(reminder: Reminder, almanac: Almanac): WallTrack {
  const firstFrom = memoize((from: number) => {
    const [fire] = nextFires(reminder, endOfDayBefore(from), almanac, 1);
    return {
      day: fire ? toDayNumber(fire.at.date) : Infinity,
      text: lazy(() => (fire ? fireText(reminder, fire) : null)),
    };
  }, DAYS_REMEMBERED);
  return {
    kind: 'personal',
    owner: Owners.reminder(reminder.id),
    stamp: reminder.timingEditedAt,
    title: reminder.title,
    alarm: reminder.style === 'alarm',
    snoozeMin: reminder.snoozeMin,
    time: reminder.startAt.time,
    firstDayFrom: (from) => firstFrom(from).day,
    textOn: (day) => firstFrom(day).text(),
    cycleFrom: (day) => cycleOf(reminder, day, almanac),
    link: () => Links.reminder(reminder.id),
  };
}

const todoBody = lazy(() => t('alarms.todoDue'));

export function todoTrack(todo: Todo): WallTrack | null {
  const due = todoRingsAt(todo);
  if (!due) return null;
  const day = toDayNumber(due.date);
  return {
    kind: 'personal',
    owner: Owners.todo(todo.id),
    stamp: todo.timingEditedAt,
    title: todo.title,
    alarm: false,
    snoozeMin: 0,
    time: due.time,
    firstDayFrom: (from) => (from <= day ? day : Infinity),
    textOn: () => ({ title: todo.title, body: todoBody() }),
    link: () => ({ pathname: '/reminders', params: { view: 'todos', list: todo.listId } }),
  };
}

/** A note that comes every day, with that day's own words. */
export function noteTrack(
  owner: string,
  time: WallTime,
  write: (date: CivilDate) => FireText | null,
  link: WallTrack['link']
): WallTrack {
  return {
    kind: 'note',
    owner,
    stamp: 0,
    title: '',
    alarm: false,
    snoozeMin: 0,
    time,
    firstDayFrom: (from) => (isCovered(fromDayNumber(from)) ? from : Infinity),
    textOn: memoize((day: number) => write(fromDayNumber(day)), DAYS_REMEMBERED),
    link,
  };
}

const once = (owner: string, at: Instant, text: FireText): InstantTrack => ({
  kind: 'instant',
  owner,
  stamp: at,
  at,
  ...text,
  alarm: true,
  snoozeMin: 0,
  link: () => '/alarm-check',
});

export function timerTrack(timer: Timer): InstantTrack | null {
  if (timer.state !== 'running') return null;
  const text = { title: t('alarms.timer.title'), body: t('alarms.timer.body') };
  return { ...once(Owners.timer, timer.endsAt, text), link: () => '/clock?view=timer' };
}

export function testTrack({ testAt }: Ledger): InstantTrack | null {
  if (testAt === null) return null;
  const text = { title: t('alarms.test.title'), body: t('alarms.test.body') };
  return { ...once(Owners.test, testAt, text), snoozeMin: TEST_SNOOZE_MIN };
}

/** The fires that earlier ones have led to: snoozes, and the notice of what never arrived. */
export function followUpTracks(ledger: Ledger, trackOf: TrackFinder, zone: string) {
  const tracks = ledger.snoozes.flatMap((id): InstantTrack | [] => {
    const track = trackOf(id);
    return track
      ? { ...track, kind: 'instant', at: dueAt(id, zone), body: t('alarms.snoozed') }
      : [];
  });
  const lost = ledger.missed.filter(({ cause }) => cause === 'undelivered').reverse();
  const titles = [...new Set(lost.flatMap(({ id }) => trackOf(id)?.title ?? []))];
  if (ledger.missedNoticeAt !== null && titles.length > 0) {
    const title = t('alarms.missed.count', { count: titles.length });
    const notice = once(Owners.missed, ledger.missedNoticeAt, { title, body: firstFew(titles, 3) });
    tracks.push({ ...notice, alarm: false });
  }
  return tracks;
}
