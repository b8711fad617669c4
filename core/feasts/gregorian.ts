import {
  dayNumberOf,
  daysInMonth,
  parseCivil,
  toDayNumber,
  weekdayOfDayNumber,
} from '@/core/dates/civil';
import { mod } from '@/utils/numbers';

import { listed } from './listed';
import type { Bases, Recurrence } from './rule.types';
import { fieldsOf, numberIn, weekdayNamed, wholeNumberUpTo } from './syntax';
import { oneDay, yearly } from './yearly';

const A_LEAP_YEAR = 2000;

const dayWithin = (day: number, first: number, next: number) =>
  day >= first && day < next ? oneDay(day) : null;

export function fixedDay(text: string): Recurrence {
  const fields = fieldsOf(text, /^(\d\d)-(\d\d)$/, '10-01');
  const month = numberIn(fields[1], 1, 12, 'month');
  const day = numberIn(fields[2], 1, daysInMonth(A_LEAP_YEAR, month), 'day');
  return yearly((year) =>
    day > 28 && day > daysInMonth(year, month) ? null : oneDay(dayNumberOf(year, month, day))
  );
}

function wholeMonth(text: string): Recurrence {
  const month = wholeNumberUpTo(text, 12, 'month');
  return yearly((year) => ({
    start: dayNumberOf(year, month, 1),
    end: dayNumberOf(year, month + 1, 0),
    estimated: false,
  }));
}

function dayOfYear(text: string): Recurrence {
  const day = wholeNumberUpTo(text, 366, 'day');
  return yearly((year) => {
    const first = dayNumberOf(year, 1, 1);
    return dayWithin(first + day - 1, first, dayNumberOf(year + 1, 1, 1));
  });
}

function nthWeekday(text: string): Recurrence {
  const fields = fieldsOf(text, /^(\d+):(\w+):(-?[1-5])$/, '05:sun:2 or 05:mon:-1');
  const month = numberIn(fields[1], 1, 12, 'month');
  const weekday = weekdayNamed(fields[2]);
  const nth = Number(fields[3]);
  return yearly((year) => {
    const first = dayNumberOf(year, month, 1);
    const next = dayNumberOf(year, month + 1, 1);
    const week = nth > 0 ? first + 7 * (nth - 1) : next + 7 * nth;
    return dayWithin(week + mod(weekday - weekdayOfDayNumber(week), 7), first, next);
  });
}

function listedDates(text: string): Recurrence {
  const days = text.split(',').map((item) => {
    const date = parseCivil(item);
    if (!date) throw new Error(`"${item}" is not a date`);
    return toDayNumber(date);
  });
  return listed(days.sort((a, b) => a - b));
}

export const GREGORIAN_BASES: Bases = {
  month: wholeMonth,
  day: dayOfYear,
  nth: nthWeekday,
  dates: listedDates,
};
