import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { isFullFor, withCountry, withoutCountry } from '@/core/countries/following';
import { regionMatters } from '@/data/countries/regions';
import { useCountries } from '@/hooks/useCountries';
import { t } from '@/utils/i18n';

import { CountrySheet } from './CountrySheet';
import { RegionSheet } from './RegionSheet';

/** Follows and unfollows countries, and asks for the region where it changes the days off. */
export function FollowSheet({ onClose }: { onClose(): void }) {
  const [countries, update] = useCountries();
  const [refusal, setRefusal] = useState<'full' | 'homeStays' | null>(null);
  const [regionFor, setRegionFor] = useState<string | null>(null);
  const codes = countries.map(({ code }) => code);

  function toggle(code: string) {
    if (code === codes[0]) return setRefusal('homeStays');
    if (isFullFor(countries, code)) return setRefusal('full');
    setRefusal(null);
    if (codes.includes(code)) return update((all) => withoutCountry(all, code));
    update((all) => withCountry(all, { code, region: null }));
    if (regionMatters(code)) setRegionFor(code);
  }

  return (
    <CountrySheet
      title={t('holidays.countries.follow')}
      chosen={codes}
      notice={
        <>
          {refusal && <Notice text={t(`holidays.countries.${refusal}`)} />}
          {/* Inside this sheet, since iOS presents a second modal only from the first. */}
          {regionFor && <RegionSheet code={regionFor} onClose={() => setRegionFor(null)} />}
        </>
      }
      onPick={toggle}
      onClose={onClose}
    />
  );
}
