import { fromDayNumber, weekdayOfDayNumber, yearOf } from '@/core/dates/civil';
import { mod } from '@/utils/numbers';

import { EASTERS } from './easter';
import type { Recurrence } from './rule.types';
import { fieldsOf, named, numberIn, weekdayNamed, wholeNumberUpTo } from './syntax';

/** No move or span is longer than this many days. */
const LONGEST = 366;

const MOVE = /^[+-]\d+$/;
const WEEKDAY_MOVE = /^([a-z]+)([+-]\d+)$/;

const moveOf = (text: string | undefined) => numberIn(text, -LONGEST, LONGEST, 'move');

/** `by` gives the move for a day, which is never under `least` or over `most`. */
function moved(
  inner: Recurrence,
  least: number,
  most: number,
  by: (day: number) => number
): Recurrence {
  return {
    moonDependent: inner.moonDependent,
    around: (from, to) =>
      inner.around(from - most, to - least).map(({ start, end, estimated }) => {
        const days = by(start);
        return { start: start + days, end: end + days, estimated };
      }),
  };
}

function movedOffWeekdays(inner: Recurrence, texts: readonly string[]): Recurrence {
  const moves = new Map<number, number>();
  for (const text of texts) {
    const fields = fieldsOf(text, WEEKDAY_MOVE, 'sat+1');
    const weekday = weekdayNamed(fields[1]);
    if (!moves.has(weekday)) moves.set(weekday, moveOf(fields[2]));
  }
  const all = [0, ...moves.values()];
  const by = (day: number) => moves.get(weekdayOfDayNumber(day)) ?? 0;
  return moved(inner, Math.min(...all), Math.max(...all), by);
}

const NAMED_MODIFIERS: Record<string, (inner: Recurrence, argument: string) => Recurrence> = {
  next(inner, argument) {
    const target = weekdayNamed(argument);
    return moved(inner, 0, 6, (day) => mod(target - weekdayOfDayNumber(day), 7));
  },
  prev(inner, argument) {
    const target = weekdayNamed(argument);
    return moved(inner, -6, 0, (day) => -mod(weekdayOfDayNumber(day) - target, 7));
  },
  avoid(inner, argument) {
    const fields = fieldsOf(argument, /^([a-z-]*easter)([+-]\d+):([+-]\d+)$/, 'easter+49:+7');
    const easters = named(EASTERS, fields[1] ?? '', 'base');
    const [offset, days] = [moveOf(fields[2]), moveOf(fields[3])];
    const isEaster = (day: number) => easters.around(day, day).some(({ start }) => start === day);
    const by = (day: number) => (isEaster(day - offset) ? days : 0);
    return moved(inner, Math.min(0, days), Math.max(0, days), by);
  },
  local: (inner) => ({ moonDependent: true, around: inner.around }),
  every(inner, argument) {
    const fields = fieldsOf(argument, /^(\d+):(\d{4})$/, '4:2024');
    const period = numberIn(fields[1], 1, 200, 'period');
    const keptYear = Number(fields[2]);
    return {
      moonDependent: inner.moonDependent,
      around: (from, to) =>
        inner
          .around(from, to)
          .filter(({ start }) => (yearOf(fromDayNumber(start)) - keptYear) % period === 0),
    };
  },
  for(inner, argument) {
    const length = wholeNumberUpTo(argument, LONGEST, 'length');
    return {
      moonDependent: inner.moonDependent,
      around: (from, to) =>
        inner
          .around(from, to)
          .map(({ start, estimated }) => ({ start, end: start + length - 1, estimated })),
    };
  },
};

function withModifier(inner: Recurrence, text: string): Recurrence {
  if (MOVE.test(text)) {
    const days = moveOf(text);
    return moved(inner, days, days, () => days);
  }
  const name = text.split(':', 1)[0] ?? '';
  return named(NAMED_MODIFIERS, name, 'modifier')(inner, text.slice(name.length + 1));
}

export function withModifiers(inner: Recurrence, texts: readonly string[]): Recurrence {
  const first = texts[0];
  if (first === undefined) return inner;
  // Weekday moves in a row are one choice: `sat+1|sun+1` must not move a Saturday twice.
  let run = 0;
  while (WEEKDAY_MOVE.test(texts[run] ?? '')) run++;
  return run > 0
    ? withModifiers(movedOffWeekdays(inner, texts.slice(0, run)), texts.slice(run))
    : withModifiers(withModifier(inner, first), texts.slice(1));
}

/** An opening with no close within a year is left out. */
export function spanning(opening: Recurrence, closing: Recurrence): Recurrence {
  return {
    moonDependent: opening.moonDependent || closing.moonDependent,
    around: (from, to) =>
      opening.around(from, to).flatMap(({ start, estimated }) => {
        if (start < from || start > to) return [];
        const close = closing.around(start, start + LONGEST).find((date) => date.start >= start);
        if (!close || close.start >= start + LONGEST) return [];
        return { start, end: close.end, estimated: estimated || close.estimated };
      }),
  };
}
