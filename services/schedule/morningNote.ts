import { formatDate } from '@/core/dates/format';
import { listDay, topOf } from '@/core/observances/listing';
import type { FireText } from '@/core/schedule/schedule.types';
import { nameWithPlace } from '@/data/countries/places';
import { marketDayName } from '@/data/marketCycle';
import { catalogue } from '@/data/observances/catalogue';
import type { CivilDate } from '@/types/date.types';
import type { Viewer } from '@/types/observance.types';
import { dotted, t } from '@/utils/i18n';

const NAMED = 3;

export function morningNote(date: CivilDate, viewer: Viewer, withMarketDay: boolean): FireText {
  const top = topOf(listDay(catalogue, date, viewer), NAMED);
  const names = top.map(({ observance }) => nameWithPlace(observance, viewer));
  return {
    title: dotted(formatDate(date, 'weekdayDayMonth'), withMarketDay && marketDayName(date)),
    body: dotted(...names) || t('alarms.morning.quietDay'),
  };
}
