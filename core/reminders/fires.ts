import { fromDayNumber, toDayNumber, yearOf } from '@/core/dates/civil';
import { seriesOf, type Almanac } from '@/core/repeats/series';
import type { CivilDate, WallMoment } from '@/types/date.types';

import type { Reminder } from './reminder';

export interface Fire {
  /** When it rings. */
  at: WallMoment;
  /** The date of the occurrence that it is about. */
  date: CivilDate;
  /** 0 on the day itself; more for an advance notice. */
  daysBefore: number;
  age: number | null;
}

/** The age that a birthday brings, where the year of birth is known. */
export function ageOn({ kind, birthYear }: Reminder, date: CivilDate): number | null {
  const age = kind === 'birthday' && birthYear !== null ? yearOf(date) - birthYear : 0;
  return age > 0 ? age : null;
}

const firstDayLeft = ({ startAt }: Reminder, after: WallMoment) =>
  toDayNumber(after.date) + (startAt.time > after.time ? 0 : 1);

/** The date that a reminder next falls on, notices aside. */
export function nextOccurrence(reminder: Reminder, after: WallMoment, almanac: Almanac) {
  const day = seriesOf(reminder.startAt.date, reminder, almanac)(firstDayLeft(reminder, after));
  return day === Infinity ? null : fromDayNumber(day);
}

/**
 * In order, up to `count` fires later than `after`, and none past the date `through`. A reminder
 * rings at most once a day: where a notice meets another fire, the nearer occurrence is kept.
 */
export function nextFires(
  reminder: Reminder,
  after: WallMoment,
  almanac: Almanac,
  count: number,
  through?: CivilDate
): Fire[] {
  const { date: start, time } = reminder.startAt;
  const series = seriesOf(start, reminder, almanac);
  const last = through ? toDayNumber(through) : Number.MAX_VALUE;
  const fires: Fire[] = [];
  let from = firstDayLeft(reminder, after);

  while (fires.length < count) {
    let day = series(from);
    let daysBefore = 0;
    for (const notice of reminder.notices) {
      const early = series(from + notice) - notice;
      if (early < day || (early === day && notice < daysBefore)) {
        day = early;
        daysBefore = notice;
      }
    }
    if (day > last) break;
    const date = fromDayNumber(day + daysBefore);
    fires.push({
      at: { date: fromDayNumber(day), time },
      date,
      daysBefore,
      age: ageOn(reminder, date),
    });
    from = day + 1;
  }
  return fires;
}
