import { useState } from 'react';

import { RegionSheet } from '@/components/countries/RegionSheet';
import { Notice } from '@/components/ui/Notice';
import type { FollowedCountry } from '@/core/countries/following';
import { regionMatters } from '@/data/countries/regions';
import { t } from '@/utils/i18n';

/** Asks for the region where the nationwide days alone would be the wrong answer. */
export function RegionPrompt({ code, region }: FollowedCountry) {
  const [choosing, setChoosing] = useState(false);
  if (region || !regionMatters(code)) return null;
  return (
    <>
      <Notice
        tint="international"
        icon="place"
        text={t('holidays.regions.matters')}
        action={{ label: t('holidays.regions.choose'), onPress: () => setChoosing(true) }}
      />
      {choosing && <RegionSheet code={code} onClose={() => setChoosing(false)} />}
    </>
  );
}
