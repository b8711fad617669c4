import { useMemo } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import type { FollowedCountry } from '@/core/countries/following';
import { countryName } from '@/data/countries/names';
import { regionsOf } from '@/data/countries/regions';
import { t } from '@/utils/i18n';

interface Props {
  place: FollowedCountry;
  onPick(place: FollowedCountry): void;
  onClose(): void;
}

/** Any country's regions. Picking one closes the sheet. */
export function RegionPicker({ place: { code, region }, onPick, onClose }: Props) {
  const items = useMemo(
    () => [
      {
        value: code,
        title: t('holidays.regions.whole'),
        detail: t('holidays.regions.wholeDetail'),
      },
      ...regionsOf(code).map(({ code: value, name: title }) => ({ value, title })),
    ],
    [code]
  );
  return (
    <PickerSheet
      title={t('holidays.regions.of', { country: countryName(code) })}
      searchLabel={t('holidays.regions.search')}
      items={items}
      chosen={[region ?? code]}
      onPick={(picked) => {
        onPick({ code, region: picked === code ? null : picked });
        onClose();
      }}
      onClose={onClose}
    />
  );
}
