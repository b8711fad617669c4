import {
  type AstroTime,
  Body,
  MakeTime,
  type Observer,
  SearchMoonPhase,
  SearchRiseSet,
} from 'astronomy-engine';

import { dayNumberOf } from '@/core/dates/civil';
import { lazy } from '@/utils/memoize';

import { TABLE_END, TABLE_START } from './years';

// A moment here is a day number with the fraction of the day that has passed in UTC.
const J2000 = dayNumberOf(2000, 1, 1) + 0.5;

export const timeOf = (moment: number) => MakeTime(moment - J2000);

export function momentOf(time: AstroTime | null): number {
  if (!time) throw new Error('An astronomical search found nothing');
  return time.ut + J2000;
}

/** When the moon next leads the sun by some degrees. */
export const nextPhase = (degrees: number, after: number) =>
  momentOf(SearchMoonPhase(degrees, timeOf(after), 40));

export const nextSunrise = (place: Observer, after: number) =>
  momentOf(SearchRiseSet(Body.Sun, place, 1, timeOf(after), 2));

export const nextSetting = (body: Body, place: Observer, after: number) =>
  momentOf(SearchRiseSet(body, place, -1, timeOf(after), 2));

/** Every such phase, with over a year to spare at each end of the tables. */
export function everyPhase(degrees: number): number[] {
  const moments: number[] = [];
  let moment = dayNumberOf(TABLE_START - 1, 1, 1);
  while (moment < dayNumberOf(TABLE_END + 2, 3, 1)) {
    moment = nextPhase(degrees, moment + 1);
    moments.push(moment);
  }
  return moments;
}

export const newMoons = lazy(() => everyPhase(0));
