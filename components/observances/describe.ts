import { yearOf } from '@/core/dates/civil';
import { formatDate, ordinal } from '@/core/dates/format';
import { placeOf } from '@/data/countries/places';
import type { Occurrence, Viewer } from '@/types/observance.types';
import { dotted, t } from '@/utils/i18n';

/** "Nigeria · 67th", "Until 9 Mar". */
export function describeOccurrence({ observance, date, endDate }: Occurrence, viewer: Viewer) {
  const age = observance.originYear === null ? 0 : yearOf(date) - observance.originYear;
  return dotted(
    placeOf(observance, viewer),
    observance.religion && t(`observances.interests.${observance.religion}`),
    age > 0 && ordinal(age),
    endDate > date && t('observances.until', { date: formatDate(endDate, 'dayMonthShort') })
  );
}
