import { dayNumberOf } from '@/core/dates/civil';
import { mod } from '@/utils/numbers';

import type { Recurrence, RuleDate } from './rule.types';
import { wholeNumberUpTo } from './syntax';
import { oneDay } from './yearly';

const CYCLE = 210;
/** Galungan, day 74 of the cycle, fell on 17 June 2026 (docs/calendars.md). */
const DAY_ZERO = dayNumberOf(2026, 6, 17) - 74;

export function pawukon(text: string): Recurrence {
  const anchor = DAY_ZERO + wholeNumberUpTo(text, CYCLE, 'day');
  return {
    moonDependent: false,
    around(from, to) {
      const dates: RuleDate[] = [];
      for (let day = from + mod(anchor - from, CYCLE); day <= to; day += CYCLE) {
        dates.push(oneDay(day));
      }
      return dates;
    },
  };
}
