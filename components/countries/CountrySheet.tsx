import { PickerSheet, type PickerProps } from '@/components/ui/PickerSheet';
import { COUNTRY_NAMES, COUNTRY_OTHER_NAMES, flagOf } from '@/data/countries/names';
import { t } from '@/utils/i18n';
import { compareText } from '@/utils/lists';
import { lazy } from '@/utils/memoize';
import { searchKey } from '@/utils/searchText';

const countryItems = lazy(() =>
  Object.entries(COUNTRY_NAMES)
    .map(([value, title]) => ({
      value,
      title,
      symbol: flagOf(value),
      keywords: COUNTRY_OTHER_NAMES[value],
      order: searchKey(title),
    }))
    .sort((a, b) => compareText(a.order, b.order))
);

/** Every country and territory, picked by ISO code. */
export function CountrySheet(props: Omit<PickerProps, 'items' | 'searchLabel'>) {
  return (
    <PickerSheet items={countryItems()} searchLabel={t('common.searchCountries')} {...props} />
  );
}
