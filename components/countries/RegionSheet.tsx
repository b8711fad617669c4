import { useMemo } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { withRegion } from '@/core/countries/following';
import { countryName } from '@/data/countries/names';
import { regionsOf } from '@/data/countries/regions';
import { useCountries } from '@/hooks/useCountries';
import { t } from '@/utils/i18n';

/** Sets the region of a followed country. */
export function RegionSheet({ code, onClose }: { code: string; onClose(): void }) {
  const [countries, update] = useCountries();
  const items = useMemo(
    () => [
      {
        value: code,
        title: t('holidays.regions.whole'),
        detail: t('holidays.regions.wholeDetail'),
      },
      ...regionsOf(code).map((region) => ({ value: region.code, title: region.name })),
    ],
    [code]
  );
  return (
    <PickerSheet
      title={t('holidays.regions.of', { country: countryName(code) })}
      searchLabel={t('holidays.regions.search')}
      items={items}
      chosen={[countries.find((country) => country.code === code)?.region ?? code]}
      onPick={(picked) => {
        update((all) => withRegion(all, { code, region: picked === code ? null : picked }));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
