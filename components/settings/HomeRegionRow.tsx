import { useState } from 'react';

import { regionName } from '@/components/countries/regionName';
import { RegionPicker } from '@/components/countries/RegionPicker';
import { ListRow } from '@/components/ui/ListRow';
import type { FollowedCountry } from '@/core/countries/following';
import { t } from '@/utils/i18n';

interface Props {
  home: FollowedCountry;
  /** The country has just been picked, so the row appears with its list open. */
  asksAtOnce?: boolean;
  onChange(home: FollowedCountry): void;
}

export function HomeRegionRow({ home, asksAtOnce = false, onChange }: Props) {
  const [picking, setPicking] = useState(asksAtOnce && !home.region);
  return (
    <>
      <ListRow
        icon="place"
        title={home.region ? regionName(home.region) : t('holidays.regions.choose')}
        detail={t(home.region ? 'holidays.regions.title' : 'holidays.regions.matters')}
        onPress={() => setPicking(true)}
      />
      {picking && <RegionPicker place={home} onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
