import { AppText } from '@/components/ui/AppText';
import { formatDate } from '@/core/dates/format';
import { whyApart, type Feast } from '@/core/days-off/feasts';
import { countryName } from '@/data/countries/names';
import { catalogue } from '@/data/observances/catalogue';
import { useHolidays } from '@/hooks/useHolidays';
import { useViewer } from '@/hooks/useSetting';
import { spoken, t } from '@/utils/i18n';
import { groupBy } from '@/utils/lists';

/** Says why a holiday is not on its observance's date, by country where their reasons differ. */
export function WhyApart({ feast }: { feast: Feast }) {
  const book = useHolidays();
  const viewer = useViewer();
  const byReason = groupBy(feast, (holiday) => {
    const apart = whyApart(holiday, book, catalogue, viewer);
    if (!apart) return null;
    const { observance, date } = apart.occurrence;
    return t(`holidays.why.${apart.reason}`, {
      name: observance.name,
      date: formatDate(date, 'short'),
    });
  });

  return [...byReason].map(([why, holidays]) => {
    const countries = spoken(...holidays.map(({ countryCode }) => countryName(countryCode)));
    return (
      why && (
        <AppText key={why} variant="meta">
          {byReason.size > 1 ? t('holidays.why.inCountries', { countries, why }) : why}
        </AppText>
      )
    );
  });
}
