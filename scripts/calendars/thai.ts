import { dayNumberOf } from '@/core/dates/civil';
import type { MonthTable } from '@/core/feasts/tables.types';

import { monthsOfLengths, tableOf } from './encode';
import { integers, TABLE_END, TABLE_START, TABLE_YEARS } from './years';

// The kinds of year, and the first day of the year 1914, are from
// https://github.com/vacanza/holidays (holidays/calendars/thai.py).
const FIRST_LISTED = 1914;
const FIRST_LISTED_DAY = dayNumberOf(1913, 11, 28);
const EXTRA_DAY_YEARS = [
  1914, 1917, 1925, 1929, 1933, 1936, 1945, 1949, 1952, 1957, 1963, 1970, 1973, 1979, 1987, 1990,
  1997, 2000, 2005, 2009, 2016, 2020, 2025, 2032, 2035, 2041, 2046, 2052, 2055, 2058, 2067, 2071,
  2076, 2083, 2086, 2092, 2097,
];
const EXTRA_MONTH_YEARS = [
  1915, 1918, 1920, 1923, 1926, 1928, 1931, 1934, 1937, 1939, 1942, 1944, 1947, 1950, 1953, 1956,
  1958, 1961, 1964, 1966, 1969, 1972, 1975, 1977, 1980, 1983, 1985, 1988, 1991, 1993, 1996, 1999,
  2002, 2004, 2007, 2010, 2012, 2015, 2018, 2021, 2023, 2026, 2029, 2031, 2034, 2037, 2040, 2043,
  2045, 2048, 2050, 2053, 2056, 2059, 2062, 2064, 2066, 2069, 2072, 2074, 2077, 2080, 2082, 2085,
  2088, 2091, 2094, 2096, 2099, 2101,
];
const METONIC_YEARS = 19;

function monthLengths(year: number): number[] {
  // An estimate: the moon's phases return to the same dates after 19 years.
  if (year < FIRST_LISTED) return monthLengths(year + METONIC_YEARS);
  const seventh = EXTRA_DAY_YEARS.includes(year) ? 30 : 29;
  const eighths = EXTRA_MONTH_YEARS.includes(year) ? [30, 30] : [30];
  return [29, 30, 29, 30, 29, 30, seventh, ...eighths, 29, 30, 29, 30];
}

const daysBefore = (year: number) =>
  integers(TABLE_START, year - 1)
    .flatMap(monthLengths)
    .reduce((sum, length) => sum + length, 0);

/** In a year of 13 months, feasts pass over one, which puts those after it a month later. */
function tablePassingOver(month: number): MonthTable {
  const table = tableOf(TABLE_YEARS, (year) => {
    const lengths = monthLengths(year);
    const firstDay = FIRST_LISTED_DAY + daysBefore(year) - daysBefore(FIRST_LISTED);
    return monthsOfLengths(firstDay, lengths, lengths.length > 12 ? month - 1 : undefined);
  });
  return { ...table, published: { first: FIRST_LISTED, last: TABLE_END } };
}

export const thaiTables = () => ({ thai: tablePassingOver(3), khmer: tablePassingOver(8) });
