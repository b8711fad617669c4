import { spoken, t, type TextKey } from '@/utils/i18n';
import { withThousands } from '@/utils/typedNumbers';

import { SPAN_UNITS, type SpanUnit } from './spans';

/** A plural whose `figure` has its thousands grouped. */
export const counted = (key: TextKey, count: number) =>
  t(key, { count, figure: withThousands(count) });

/** "1,000 days". */
export const unitsInWords = (count: number, unit: SpanUnit) =>
  counted(`tools.spans.${unit}`, count);

/** "2 years, 5 days". */
export function spanInWords(parts: Partial<Record<SpanUnit, number>>): string {
  const words = SPAN_UNITS.map((unit) => !!parts[unit] && unitsInWords(parts[unit], unit));
  return spoken(...words.reverse());
}

/** "2024, 2027–2030", from years in order. */
export function yearsInWords(years: readonly number[]): string {
  const starts = years.filter((year, i) => years[i - 1] !== year - 1);
  const ends = years.filter((year, i) => years[i + 1] !== year + 1);
  return spoken(...starts.map((year, i) => (year === ends[i] ? `${year}` : `${year}–${ends[i]}`)));
}
