import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { formatDate } from '@/core/dates/format';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { parseWholeNumber } from '@/utils/typedNumbers';

import { offsetDate, type SpanUnit } from './spans';
import { unitsInWords } from './words';

export interface TypedOffset {
  from: CivilDate;
  amount: string;
  unit: SpanUnit;
  direction: 'add' | 'subtract';
}

/** The date asked for and the sum in words, or no date and the reason. A minus always goes back. */
export function readOffset({ from, amount, unit, direction }: TypedOffset): {
  date: CivilDate | null;
  text: string;
} {
  const typed = parseWholeNumber(amount);
  if (typed === null) return { date: null, text: t('tools.offset.notWhole') };

  const size = Math.abs(typed);
  const back = direction === 'subtract' || typed < 0;
  const result = offsetDate(from, back ? -size : size, unit);
  if ('most' in result) {
    const limit = { span: unitsInWords(result.most, unit), year: back ? FIRST_YEAR : LAST_YEAR };
    return { date: null, text: t(`tools.offset.${back ? 'tooEarly' : 'tooLate'}`, limit) };
  }
  const sum = { span: unitsInWords(size, unit), date: formatDate(from, 'long') };
  return { date: result.date, text: t(`tools.offset.${back ? 'before' : 'after'}`, sum) };
}
