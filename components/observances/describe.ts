import { yearOf } from '@/core/dates/civil';
import { formatDate, ordinal } from '@/core/dates/format';
import { keepersOf, placeOf } from '@/data/countries/places';
import type { Observance, Occurrence, Viewer } from '@/types/observance.types';
import { dotted, firstFew, t } from '@/utils/i18n';

/** Mother's Day has several dates, so even the one that most of the world keeps says where. */
const sharedBy = (observance: Observance, viewer: Viewer) =>
  observance.kind === 'national' && firstFew(keepersOf(observance, viewer), 1);

/** "Nigeria · 67th", "Until 9 Mar". */
export function describeOccurrence({ observance, date, endDate }: Occurrence, viewer: Viewer) {
  const age = observance.originYear === null ? 0 : yearOf(date) - observance.originYear;
  return dotted(
    placeOf(observance, viewer) ?? sharedBy(observance, viewer),
    observance.religion && t(`observances.interests.${observance.religion}`),
    age > 0 && ordinal(age),
    endDate > date && t('observances.until', { date: formatDate(endDate, 'dayMonthShort') })
  );
}
