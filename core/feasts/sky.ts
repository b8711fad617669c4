import { DAY_MS, MINUTE_MS } from '@/constants/Durations';
import { dayNumberOf } from '@/core/dates/civil';

import type { Bases } from './rule.types';
import { sliceByValue } from './sorted';
import { fieldsOf, numberIn } from './syntax';
import type { SkyTables } from './tables.types';
import { oneDay, yearly } from './yearly';

export const DEGREES_PER_TERM = 15;
const DAY_MINUTES = DAY_MS / MINUTE_MS;
const AT_OFFSET = /^(\d+)@([+-]\d+(?:\.\d+)?)$/;

/** The dates on which moments fall, where clocks are some hours from UTC. */
function localDates(moments: readonly number[], hours: string | undefined) {
  const offset = 60 * numberIn(hours, -12, 14, 'offset');
  return (from: number, to: number) =>
    sliceByValue(moments, from * DAY_MINUTES - offset, (to + 1) * DAY_MINUTES - offset).map(
      (moment) => oneDay(Math.floor((moment + offset) / DAY_MINUTES))
    );
}

export const skyBases = ({ solarTerms, fullMoons }: SkyTables): Bases => ({
  sun(text) {
    const fields = fieldsOf(text, AT_OFFSET, '15@+8');
    const moments = solarTerms[Number(fields[1]) / DEGREES_PER_TERM];
    if (!moments) throw new Error(`longitude ${fields[1]} is not a multiple of 15 under 360`);
    return { moonDependent: false, around: localDates(moments, fields[2]) };
  },
  'full-moon'(text) {
    const fields = fieldsOf(text, AT_OFFSET, '05@+5.5');
    const month = numberIn(fields[1], 1, 12, 'month');
    const between = localDates(fullMoons, fields[2]);
    const firstIn = (year: number) =>
      between(dayNumberOf(year, month, 1), dayNumberOf(year, month + 1, 0))[0] ?? null;
    return { ...yearly(firstIn), moonDependent: true };
  },
});
