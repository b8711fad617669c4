import { addDays } from '@/core/dates/civil';
import type { DateRange } from '@/types/date.types';

/** The dates between two given in either order. Without the first, one date leaves an empty range. */
export function periodBetween({ from, to }: DateRange, withFirst = true): DateRange {
  const skipped = withFirst ? 0 : 1;
  return to < from
    ? { from: to, to: addDays(from, -skipped) }
    : { from: addDays(from, skipped), to };
}
