import { DAY_MS } from '@/constants/Durations';
import {
  addDays,
  clampToCovered,
  dayOf,
  daysBetween,
  FIRST_DATE,
  fromDayNumber,
  LAST_DATE,
  toDayNumber,
} from '@/core/dates/civil';
import { toInstant, toWall, wallTime } from '@/core/dates/zones';
import { firstDateFrom, seriesOf, SHORTEST_MONTH, type Series } from '@/core/repeats/series';
import type { CivilDate, WallMoment, Weekday } from '@/types/date.types';
import { memoize } from '@/utils/memoize';
import { mod } from '@/utils/numbers';

import type { Caveat, Here, Imported } from './import.types';
import type { Pattern } from './rules';
import { Unfit, type Stamp, type Zone } from './stamps';

/** When a reminder for a whole day rings. */
export const ALL_DAY_TIME = wallTime(9, 0);

export interface Timing {
  fields: Pick<Imported, 'startAt'> & Partial<Imported>;
  caveats: Caveat[];
}

/** A repeating event, in its own zone. */
interface Recurrence extends Pattern {
  start: Stamp;
  count: number | null;
  until: Stamp | undefined;
  exceptions: readonly Stamp[];
}

export function onPhoneClock({ date, time, zone }: Stamp, here: Here): WallMoment {
  if (!time) return { date, time: ALL_DAY_TIME };
  return zone ? toWall(zone({ date, time }), here.zone) : { date, time };
}

const instantOf = ({ date, time, zone }: Stamp, here: Here) => {
  const moment = { date, time: time ?? ALL_DAY_TIME };
  return zone ? zone(moment) : toInstant(moment, here.zone);
};

/** The date, in the event's own zone, of the occurrence nearest to a stamp in any zone. */
function ownDate(stamp: Stamp, start: Stamp, here: Here): CivilDate {
  if (!stamp.time || stamp.zone === start.zone) return stamp.date;
  if (!start.time) {
    // Outlook and Apple bound a whole-day series by its owner's midnight, written in UTC.
    const isEdge = stamp.time === '00:00' || stamp.time === '23:59';
    return isEdge ? stamp.date : onPhoneClock(stamp, here).date;
  }
  const apart = instantOf(stamp, here) - instantOf({ ...start, date: stamp.date }, here);
  return addDays(stamp.date, Math.round(apart / DAY_MS));
}

function lastDate(recurrence: Recurrence, series: Series, here: Here): CivilDate | null {
  const { start, count, until, skipsShortMonths } = recurrence;
  if (until) {
    if (until.date >= LAST_DATE) return null;
    const date = ownDate(until, start, here);
    const endsEarlier =
      start.time && until.time && instantOf(until, here) < instantOf({ ...start, date }, here);
    return endsEarlier ? addDays(date, -1) : date;
  }
  if (!count) return null;
  let day = toDayNumber(start.date) - 1;
  for (let left = count; left > 0;) {
    day = series(day + 1);
    if (day === Infinity) return null;
    if (!skipsShortMonths || dayOf(fromDayNumber(day)) === dayOf(start.date)) left--;
  }
  return fromDayNumber(day);
}

/** The first date within a year by which a zone's clocks and the phone's have moved apart. */
const driftFinder = memoize(
  (here: Here) =>
    memoize((zone: Zone) => {
      const gapOn = (date: CivilDate) =>
        zone({ date, time: ALL_DAY_TIME }) - toInstant({ date, time: ALL_DAY_TIME }, here.zone);
      const gap = gapOn(here.now.date);
      const weeks = Array.from({ length: 53 }, (_, week) => addDays(here.now.date, 7 * week));
      return weeks.find((date) => gapOn(addDays(date, 7)) !== gap) ?? null;
    }, 100),
  1
);

/** Whether "the day after" or "the day before" is the same day of the month every time. */
function survivesShift({ repeat, anchor, nth }: Pattern, shift: number): boolean {
  if (nth) return false;
  const dates = [anchor, addDays(anchor, shift)];
  if (repeat === 'monthly')
    return dates.every(
      (date) => dayOf(date) <= SHORTEST_MONTH && date.startsWith(anchor.slice(0, 7))
    );
  return repeat !== 'yearly' || !dates.every((date) => /(02-2[89]|03-01)$/.test(date));
}

/** A repeating event on the phone's clock, at the local time of its next occurrence. */
export function repeatingTiming(recurrence: Recurrence, here: Here): Timing {
  const { start, anchor, repeat, weekdays, weeksApart, nth = null, skipsShortMonths } = recurrence;
  const series = seriesOf(anchor, { repeat, weekdays, weeksApart, nth }, here.almanac);
  const until = lastDate(recurrence, series, here);
  const next = firstDateFrom(series, here.now.date > start.date ? here.now.date : start.date);
  if (!next) throw new Unfit('range');
  const local = onPhoneClock({ ...start, date: next }, here);
  const shift = daysBetween(next, local.date);
  if (shift !== 0 && !survivesShift(recurrence, shift)) throw new Unfit('shifted');

  const skipped = new Set(recurrence.exceptions.map((stamp) => ownDate(stamp, start, here)));
  for (let day = toDayNumber(anchor); day < toDayNumber(start.date); day = series(day + 1)) {
    skipped.add(fromDayNumber(day));
  }
  const moved = (date: CivilDate) => addDays(date, shift);
  let date = moved(anchor);
  // Apple starts a birthday without a year in 1604. Like that year, 2000 has a 29 February.
  if (date < FIRST_DATE && repeat === 'yearly') date = `2000${date.slice(4)}` as CivilDate;

  const caveats: Caveat[] = skipsShortMonths ? ['monthEnd'] : [];
  const drift = start.zone && repeat !== 'yearly' ? driftFinder(here)(start.zone) : null;
  if (drift && drift < (until ?? LAST_DATE)) caveats.push('clockChange');
  return {
    caveats,
    fields: {
      repeat,
      startAt: { date, time: local.time },
      weekdays: weekdays.map((weekday) => mod(weekday + shift, 7) as Weekday).sort(),
      weeksApart,
      nth,
      marketDay: repeat === 'marketDay' ? here.almanac.market.on(date) : null,
      until: until && clampToCovered(moved(until)),
      skipped: [...skipped].map(moved).sort(),
    },
  };
}
