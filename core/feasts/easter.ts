import { dayNumberOf, weekdayOfDayNumber } from '@/core/dates/civil';
import { mod } from '@/utils/numbers';

import type { Recurrence } from './rule.types';
import { oneDay, yearly } from './yearly';

const sundayAfter = (day: number) => day + 7 - weekdayOfDayNumber(day);

/** The days by which the Julian calendar trails the Gregorian, from March of the year. */
export const julianLag = (year: number) => Math.floor(year / 100) - Math.floor(year / 400) - 2;

/** Days from 21 March to the paschal full moon, by the uncorrected 19-year cycle. */
const metonicMoon = (year: number) => (19 * (year % 19) + 15) % 30;

function westernEaster(year: number): number {
  const lunarCorrection = Math.floor((8 * Math.floor(year / 100) + 13) / 25) - 2;
  const moon = mod(metonicMoon(year) + julianLag(year) - lunarCorrection, 30);
  // The full moon is never after 18 April, nor on that date twice in one cycle.
  const heldBack = moon === 29 || (moon === 28 && year % 19 > 10);
  return sundayAfter(dayNumberOf(year, 3, 21) + moon - (heldBack ? 1 : 0));
}

const orthodoxEaster = (year: number) =>
  sundayAfter(dayNumberOf(year, 3, 21) + metonicMoon(year) + julianLag(year));

export const EASTERS: Readonly<Record<string, Recurrence>> = {
  easter: yearly((year) => oneDay(westernEaster(year))),
  'orthodox-easter': yearly((year) => oneDay(orthodoxEaster(year))),
};
