import { Body, Observer } from 'astronomy-engine';

import type { TithiWindow } from '@/core/feasts/tables.types';
import { memoize } from '@/utils/memoize';

import { nextSetting, nextSunrise } from './astronomy';

/** Two moments: when a tithi, a nakshatra or a part of the day begins and ends. */
export type Period = readonly [number, number];

const DELHI = new Observer(28.6139, 77.209, 0);
const INDIAN_TIME = 5.5 / 24;

export const sunrise = memoize((day: number) => nextSunrise(DELHI, day - INDIAN_TIME), Infinity);
export const sunset = memoize(
  (day: number) => nextSetting(Body.Sun, DELHI, sunrise(day)),
  Infinity
);

export const civilDay = (moment: number) => Math.floor(moment + INDIAN_TIME);

/** The almanac's day runs from one sunrise to the next. */
export function almanacDay(moment: number): number {
  const day = civilDay(moment);
  return moment < sunrise(day) ? day - 1 : day;
}

export const intoDaylight = (day: number, share: number) =>
  sunrise(day) + share * (sunset(day) - sunrise(day));

const intoNight = (day: number, share: number) =>
  sunset(day) + share * (sunrise(day + 1) - sunset(day));

/** The first day whose sunrise the period holds or, if it holds none, the day that holds it. */
function atSunrise([begins, ends]: Period): number {
  const day = almanacDay(begins);
  return sunrise(day + 1) < ends ? day + 1 : day;
}

/** The day whose window the period covers most, or misses by least. Of two whole ones, the first. */
const covering =
  (into: (day: number, share: number) => number, from: number, to: number) =>
  ([begins, ends]: Period) => {
    const cover = (day: number) => {
      const [opens, closes] = [into(day, from), into(day, to)];
      return (Math.min(ends, closes) - Math.max(begins, opens)) / (closes - opens);
    };
    const day = almanacDay(begins);
    return cover(day + 1) > cover(day) ? day + 1 : day;
  };

export const DAY_BY_WINDOW: Record<TithiWindow, (period: Period) => number> = {
  sunrise: atSunrise,
  midday: covering(intoDaylight, 2 / 5, 3 / 5),
  afternoon: covering(intoDaylight, 3 / 5, 4 / 5),
  dusk: covering(intoNight, 0, 1 / 5),
  midnight: covering(intoNight, 7 / 15, 8 / 15),
};
