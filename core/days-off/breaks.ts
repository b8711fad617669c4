import { fromDayNumber, toDayNumber } from '@/core/dates/civil';
import type { DateRange } from '@/types/date.types';

import type { Break, WorkCalendar } from './daysOff.types';

const SHORTEST_LONG_WEEKEND = 3;
const LONGEST_BRIDGE = 4;

/** The days off, often none, between one working day and the next. In day numbers. */
export interface Rest {
  first: number;
  length: number;
  /** It includes a public holiday or a day that the user added. */
  special: boolean;
  /** One of those falls outside the weekend, and so saves a day of leave. */
  saving: boolean;
}

/** One working day of the range lies between each rest and the next. The ends can overhang it. */
export function restsIn(calendar: WorkCalendar, range: DateRange): Rest[] {
  const last = toDayNumber(range.to);
  let day = toDayNumber(range.from);
  while (calendar.at(day - 1).off) day--;

  let rest: Rest = { first: day, length: 0, special: false, saving: false };
  const rests = [rest];
  for (; ; day++) {
    const { off, reason, weekend } = calendar.at(day);
    if (off) {
      rest.length++;
      if (reason !== 'weekend') rest.special = true;
      if (!weekend) rest.saving = true;
    } else if (day > last) {
      return rests;
    } else {
      rest = { first: day + 1, length: 0, special: false, saving: false };
      rests.push(rest);
    }
  }
}

export const spanOf = (opening: Rest, closing: Rest) =>
  closing.first + closing.length - opening.first;

/** The break from one rest to another, with the working days between them taken as leave. */
export function breakOver(calendar: WorkCalendar, opening: Rest, closing: Rest): Break {
  const { first } = opening;
  const length = spanOf(opening, closing);
  const days = Array.from({ length }, (_, i) => calendar.at(first + i));
  return {
    from: fromDayNumber(first),
    to: fromDayNumber(first + length - 1),
    length,
    leave: days.flatMap(({ off }, i) => (off ? [] : fromDayNumber(first + i))),
    names: [...new Set(days.flatMap(({ names }) => names))],
    midweek: !days.some(({ weekend }) => weekend),
    personal: days.some(({ reason }) => reason === 'ownDayOff'),
    estimated: days.some(({ estimated }) => estimated),
    missingYear: calendar.missingYear({
      from: fromDayNumber(first - 1),
      to: fromDayNumber(first + length),
    }),
  };
}

/** Whole runs of three or more days off that hold a holiday and reach into the range. */
export const longWeekends = (calendar: WorkCalendar, range: DateRange): Break[] =>
  restsIn(calendar, range)
    .filter(({ length, special }) => special && length >= SHORTEST_LONG_WEEKEND)
    .map((rest) => breakOver(calendar, rest, rest))
    .filter(({ to }) => to >= range.from)
    .filter(({ from }) => from <= range.to);

/** Up to four working days that join a holiday to other days off, for over twice their number. */
export function bridgeIdeas(calendar: WorkCalendar, range: DateRange): Break[] {
  const rests = restsIn(calendar, range).filter(({ length }) => length > 0);
  return rests.slice(1).flatMap((closing, i) => {
    const opening = rests[i]!;
    const leave = closing.first - opening.first - opening.length;
    const pays = leave <= LONGEST_BRIDGE && spanOf(opening, closing) > 2 * leave;
    return pays && (opening.saving || closing.saving) ? breakOver(calendar, opening, closing) : [];
  });
}
