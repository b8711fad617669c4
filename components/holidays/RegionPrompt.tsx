import { useState } from 'react';

import { RegionSheet } from '@/components/countries/RegionSheet';
import { Notice } from '@/components/ui/Notice';
import type { FollowedCountry } from '@/core/countries/following';
import type { ListedHoliday } from '@/core/days-off/daysOff.types';
import { regionMatters } from '@/data/countries/regions';
import { t } from '@/utils/i18n';

import { regionList } from './describe';

interface Props extends FollowedCountry {
  holidays: readonly ListedHoliday[];
}

/** Asks for the region where the nationwide days alone would be the wrong answer. */
export function RegionPrompt({ code, region, holidays }: Props) {
  const [choosing, setChoosing] = useState(false);
  if (region || !regionMatters(code)) return null;
  const example = holidays.find(({ dayOff, exceptRegions }) => dayOff && exceptRegions.length > 0);
  const sentences = [t('holidays.regions.matters'), t('holidays.regions.meanwhile')];
  if (example) {
    const regions = regionList(example.exceptRegions);
    sentences.push(t('holidays.regions.notEverywhere', { name: example.name, regions }));
  }
  return (
    <>
      <Notice
        tint="international"
        icon="place"
        text={sentences.join(' ')}
        action={{ label: t('holidays.regions.choose'), onPress: () => setChoosing(true) }}
      />
      {choosing && <RegionSheet code={code} onClose={() => setChoosing(false)} />}
    </>
  );
}
