import {
  type Calendar,
  CalendarDate,
  CopticCalendar,
  HebrewCalendar,
  PersianCalendar,
  toCalendar,
} from '@internationalized/date';

import { dayNumberOf } from '@/core/dates/civil';
import { julianLag } from '@/core/feasts/easter';

import { monthsFromStarts, tableOf } from './encode';
import { fromJulianDay, integers, TABLE_YEARS } from './years';

const ADAR_I_INDEX = 5;
/** Day 1 of year 1 of Yazdegerd, as the Parsis' 365-day years count back to it. */
const SHAHANSHAHI_EPOCH = fromJulianDay(1_952_093);
const YAZDEGERD_ERA = 630;

const startOf = (calendar: Calendar, year: number, month = 1) =>
  fromJulianDay(calendar.toJulianDay(new CalendarDate(calendar, year, month, 1)));

const yearsOf = (calendar: Calendar) =>
  TABLE_YEARS.map((year) => toCalendar(new CalendarDate(year, 12, 31), calendar).year);

function monthStarts(calendar: Calendar, year: number): number[] {
  const months = integers(1, calendar.getMonthsInYear(new CalendarDate(calendar, year, 1, 1)));
  return [...months.map((month) => startOf(calendar, year, month)), startOf(calendar, year + 1)];
}

const solarTable = (calendar: Calendar) =>
  tableOf(yearsOf(calendar), (year) => monthsFromStarts(monthStarts(calendar, year)));

const zoroastrianTable = (years: number[], newYear: (year: number) => number) =>
  tableOf(years, (year) =>
    monthsFromStarts([...integers(0, 12).map((i) => newYear(year) + 30 * i), newYear(year + 1)])
  );

const julianStart = (year: number, month: number) =>
  dayNumberOf(year, month, 1) + julianLag(month < 3 ? year - 1 : year);

export function solarTables() {
  const persian = new PersianCalendar();
  return {
    persian: solarTable(persian),
    coptic: solarTable(new CopticCalendar()),
    julian: tableOf(TABLE_YEARS, (year) =>
      monthsFromStarts(integers(1, 13).map((month) => julianStart(year, month)))
    ),
    shahanshahi: zoroastrianTable(
      TABLE_YEARS.map((year) => year - YAZDEGERD_ERA),
      (year) => SHAHANSHAHI_EPOCH + 365 * (year - 1)
    ),
    bastani: zoroastrianTable(yearsOf(persian), (year) => startOf(persian, year)),
  };
}

export function hebrewTables() {
  const calendar = new HebrewCalendar();
  const hebrew = tableOf(yearsOf(calendar), (year) => {
    const starts = monthStarts(calendar, year);
    return monthsFromStarts(starts, starts.length > 13 ? ADAR_I_INDEX : undefined);
  });
  return { hebrew };
}
