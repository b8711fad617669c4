import {
  type AstroTime,
  Body,
  GeoVector,
  RotateVector,
  Rotation_EQJ_ECL,
  Search,
  SphereFromVector,
} from 'astronomy-engine';

import { mod } from '@/utils/numbers';

import { momentOf, timeOf } from './astronomy';

/** In degrees. Longitudes from the equinox of 2000 need no further allowance for precession. */
const LAHIRI_AYANAMSA_2000 = 23.8571;
const TO_ECLIPTIC = Rotation_EQJ_ECL();

const longitude = (body: Body, time: AstroTime) =>
  SphereFromVector(RotateVector(TO_ECLIPTIC, GeoVector(body, time, true))).lon -
  LAHIRI_AYANAMSA_2000;

/** Which of the zodiac's equal parts holds a body, from 0. */
export const partAt = (body: Body, parts: number, moment: number) =>
  Math.floor((mod(longitude(body, timeOf(moment)), 360) * parts) / 360);

/** When a body enters each of the zodiac's equal parts in turn, from its next entry to part 0. */
export function entries(body: Body, parts: number, from: number, to: number): number[] {
  // Under half a circuit, so that the angle still to go changes sign only once.
  const step = body === Body.Moon ? 1.5 : 40;
  const moments: number[] = [];
  for (let moment = from; moment < to;) {
    const target = (360 * moments.length) / parts;
    const past = (time: AstroTime) => mod(longitude(body, time) - target + 180, 360) - 180;
    const [early, late] = [timeOf(moment), timeOf(moment + step)];
    if (past(early) < 0 && past(late) >= 0) {
      moment = momentOf(Search(past, early, late));
      moments.push(moment);
    } else moment += step;
  }
  return moments;
}
