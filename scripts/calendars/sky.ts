import { SolarTerm } from 'tyme4ts';

import { DAY_MS, MINUTE_MS } from '@/constants/Durations';
import { dayNumberOf } from '@/core/dates/civil';
import { DEGREES_PER_TERM } from '@/core/feasts/sky';
import type { SkyTables } from '@/core/feasts/tables.types';

import { everyPhase } from './astronomy';
import { fromJulianDay, integers, TABLE_YEARS } from './years';

/** tyme4ts counts terms from the December solstice, and gives Beijing time. */
const MARCH_EQUINOX_INDEX = 6;
const BEIJING = 8 / 24;

const inMinutes = (moment: number) => Math.floor((moment * DAY_MS) / MINUTE_MS);

/** Dahan 1979 is seconds from midnight. The Hong Kong Observatory has it a day after tyme4ts. */
const asPublished = (local: number) =>
  Math.floor(local) === dayNumberOf(1979, 1, 20) ? local + MINUTE_MS / DAY_MS : local;

function termMoment(year: number, term: number): number {
  const julianDate = SolarTerm.fromIndex(year, MARCH_EQUINOX_INDEX + term)
    .getJulianDay()
    .getDay();
  return asPublished(fromJulianDay(julianDate + 0.5)) - BEIJING;
}

export function skyTables(): { sky: SkyTables } {
  const solarTerms = integers(0, 360 / DEGREES_PER_TERM - 1).map((term) =>
    TABLE_YEARS.map((year) => inMinutes(termMoment(year, term)))
  );
  return { sky: { solarTerms, fullMoons: everyPhase(180).map(inMinutes) } };
}
