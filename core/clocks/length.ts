import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/Durations';
import { t } from '@/utils/i18n';
import { parseWholeNumber } from '@/utils/typedNumbers';

import { lengthParts } from './digits';

export const LENGTH_UNITS = ['hours', 'minutes', 'seconds'] as const;
export type TypedLength = Record<(typeof LENGTH_UNITS)[number], string>;

export const MAX_TIMER_HOURS = 24;

const UNIT_MS = { hours: HOUR_MS, minutes: MINUTE_MS, seconds: SECOND_MS };

export function typedLength(ms: number): TypedLength {
  const { hours, minutes, seconds } = lengthParts(ms);
  return { hours: String(hours), minutes: String(minutes), seconds: String(seconds) };
}

/** A timer's length, or what is wrong with it. An empty field is zero, and 90 minutes is fine. */
export function readLength(typed: TypedLength): number | 'notWhole' | 'outOfRange' {
  let ms = 0;
  for (const unit of LENGTH_UNITS) {
    const count = parseWholeNumber(typed[unit].trim() || '0');
    if (count === null) return 'notWhole';
    if (count < 0) return 'outOfRange';
    ms += count * UNIT_MS[unit];
  }
  return ms > 0 && ms <= MAX_TIMER_HOURS * HOUR_MS ? ms : 'outOfRange';
}

/** "1 hr 30 min". */
export function lengthInWords(ms: number): string {
  const parts = lengthParts(ms);
  return LENGTH_UNITS.filter((unit) => parts[unit] > 0)
    .map((unit) => t(`tools.lengths.${unit}`, { count: parts[unit] }))
    .join(' ');
}
