import { useState, type ReactNode } from 'react';

import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySheet } from '@/components/countries/CountrySheet';
import { regionName } from '@/components/countries/regionName';
import { RegionPicker } from '@/components/countries/RegionPicker';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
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
          detail={t('tools.dates.country')}
          onPress={() => setPicking('country')}
        />
        {regionsOf(code).length > 0 && (
          <ListRow
            title={regionName(region)}
            detail={t('holidays.regions.title')}
            onPress={() => setPicking('region')}
          />
        )}
        {children}
      </RowGroup>
      {picking === 'country' && (
        <CountrySheet
          title={t('tools.dates.country')}
          chosen={[code]}
          onPick={pickCountry}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'region' && (
        <RegionPicker place={{ code, region }} onPick={onChange} onClose={() => setPicking(null)} />
      )}
    </>
  );
}
