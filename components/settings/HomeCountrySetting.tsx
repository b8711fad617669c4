import { useState } from 'react';

import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySheet } from '@/components/countries/CountrySheet';
import { RegionSheet } from '@/components/countries/RegionSheet';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { isFullFor, MAX_FOLLOWED, withHome } from '@/core/countries/following';
import { countryName } from '@/data/countries/names';
import { regionMatters } from '@/data/countries/regions';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

export function HomeCountrySetting() {
  const [countries, setCountries] = useSetting('countries');
  const [picking, setPicking] = useState(false);
  const [replacement, setReplacement] = useState<string | null>(null);
  const [askingRegion, setAskingRegion] = useState(false);
  const home = countries[0]?.code ?? '';
  const old = countryName(home);

  function settle(code: string) {
    const next = withHome(countries, code);
    setCountries(next);
    setAskingRegion(regionMatters(code) && !next[0]?.region);
    setReplacement(null);
    setPicking(false);
  }

  // It takes the sheet's place, since iOS cannot dismiss two stacked modals at once.
  const question = replacement && (
    <ConfirmDialog
      title={t('settings.home.replaceTitle', { old })}
      body={t('settings.home.replaceBody', {
        old,
        next: countryName(replacement),
        max: MAX_FOLLOWED,
      })}
      confirmLabel={t('settings.home.replace')}
      onConfirm={() => settle(replacement)}
      onClose={() => setReplacement(null)}
    />
  );

  return (
    <>
      <CountryRow code={home} detail={t('settings.home.title')} onPress={() => setPicking(true)} />
      {question}
      {askingRegion && <RegionSheet code={home} onClose={() => setAskingRegion(false)} />}
      {picking && !question && (
        <CountrySheet
          title={t('settings.home.title')}
          chosen={[home]}
          onPick={(code) => (isFullFor(countries, code) ? setReplacement(code) : settle(code))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
