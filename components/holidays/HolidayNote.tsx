import { AppText } from '@/components/ui/AppText';
import { formatDate } from '@/core/dates/format';
import { homeDayOffFor } from '@/core/days-off/feasts';
import { countryName } from '@/data/countries/names';
import { useHolidays } from '@/hooks/useHolidays';
import type { Occurrence } from '@/types/observance.types';
import { dotted, t } from '@/utils/i18n';

import { whereKept } from './describe';

/** The lines of an observance's row that say where it is a holiday. */
export function HolidayNote({ occurrence }: { occurrence: Occurrence }) {
  const book = useHolidays();
  const { observance, date } = occurrence;
  const holidays = book.on(date).filter(({ key }) => key === observance.id);
  const atHome = homeDayOffFor(occurrence, book);

  const line = (text: string, estimated: boolean) => (
    <AppText variant="chip" ink="accent">
      {dotted(text, estimated && t('observances.basis.estimate'))}
    </AppText>
  );
  return (
    <>
      {holidays.length > 0 &&
        line(
          whereKept(holidays, observance.name),
          holidays.some(({ estimated }) => estimated)
        )}
      {atHome &&
        line(
          t('holidays.why.homeDate', {
            country: countryName(atHome.countryCode),
            date: formatDate(atHome.date, 'short'),
          }),
          atHome.estimated
        )}
    </>
  );
}
