import { CalendarBhutanese, CalendarMongolian, CalendarTibetan } from '@hnw/date-tibetan';

import { civil, dayOf, monthOf, toDayNumber, yearOf } from '@/core/dates/civil';
import { datesIn } from '@/core/dates/ranges';

import { encodeTable, type MonthPlan } from './encode';
import { integers, TABLE_END, TABLE_START, wholeRuns } from './years';

interface Day {
  date: number;
  named: CalendarTibetan;
}

/** A feast is kept on the first of a repeated day, and on the day before a skipped one. */
function feastDate(days: Day[], number: number): number {
  const kept =
    days.find(({ named }) => named.day === number) ??
    days.findLast(({ named }) => named.day < number) ??
    (days[0] as Day);
  return kept.date;
}

function planYear(months: Day[][]): MonthPlan[] {
  return months.map((days, i) => {
    const { date, named } = days[0] as Day;
    return {
      start: date,
      length: days.length,
      // The new year's feasts open the year, even when that month is the leap one of two.
      leap: named.month === 1 ? i > 0 : named.leapMonth,
      dates: integers(1, 30).map((number) => feastDate(days, number)),
    };
  });
}

function tableFor(Calendar: typeof CalendarTibetan) {
  const range = { from: civil(TABLE_START - 1, 11, 1), to: civil(TABLE_END + 1, 6, 1) };
  const days = datesIn(range).map((date) => ({
    date: toDayNumber(date),
    named: new Calendar().fromGregorian(yearOf(date), monthOf(date), dayOf(date)),
  }));
  const months = wholeRuns(days, (day, before) => day.named.day < before.named.day);
  const years = wholeRuns(months, ([day], [before]) => day?.named.year !== before?.named.year);
  return encodeTable(TABLE_START, years.map(planYear));
}

export const tibetanTables = () => ({
  phugpa: tableFor(CalendarTibetan),
  bhutanese: tableFor(CalendarBhutanese),
  mongolian: tableFor(CalendarMongolian),
});
