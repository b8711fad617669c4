import { useState, type ReactNode } from 'react';

import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySheet } from '@/components/countries/CountrySheet';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import type { FollowedCountry } from '@/core/countries/following';
import { regionMatters, regionsOf } from '@/data/countries/regions';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

interface Props {
  place: FollowedCountry;
  onChange(place: FollowedCountry): void;
  /** More rows for the same card. */
  children: ReactNode;
}

/** Picks whose holidays a tool uses. It changes nothing that the user follows. */
export function PlaceRows({ place: { code, region }, onChange, children }: Props) {
  const [followed] = useSetting('countries');
  const [picking, setPicking] = useState<'country' | 'region' | null>(null);
  const regions = [
    { value: '', title: t('tools.place.nationwide') },
    ...regionsOf(code).map(({ code: value, name: title }) => ({ value, title })),
  ];

  function pickCountry(picked: string) {
    const place = followed.find((country) => country.code === picked) ?? {
      code: picked,
      region: null,
    };
    onChange(place);
    setPicking(regionMatters(picked) && !place.region ? 'region' : null);
  }

  return (
    <>
      <RowGroup>
        <CountryRow
          code={code}
          detail={t('tools.place.country')}
          onPress={() => setPicking('country')}
        />
        {regions.length > 1 && (
          <ListRow
            title={
              regions.find(({ value }) => value === region)?.title ?? t('tools.place.nationwide')
            }
            detail={t('tools.place.region')}
            onPress={() => setPicking('region')}
          />
        )}
        {children}
      </RowGroup>
      {picking === 'country' && (
        <CountrySheet
          title={t('tools.place.country')}
          chosen={[code]}
          onPick={pickCountry}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'region' && (
        <PickerSheet
          title={t('tools.place.region')}
          searchLabel={t('tools.place.searchRegions')}
          items={regions}
          chosen={[region ?? '']}
          onPick={(picked) => {
            onChange({ code, region: picked || null });
            setPicking(null);
          }}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
