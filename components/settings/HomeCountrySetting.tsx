import { useState } from 'react';

import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySheet } from '@/components/countries/CountrySheet';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { isFullFor, MAX_FOLLOWED, withHome } from '@/core/countries/following';
import { countryName } from '@/data/countries/names';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/utils/i18n';

export function HomeCountrySetting() {
  const [countries, setCountries] = useSetting('countries');
  const [picking, setPicking] = useState(false);
  const [replacement, setReplacement] = useState<string | null>(null);
  const home = countries[0]?.code ?? '';
  const old = countryName(home);

  function settle(code: string) {
    setCountries(withHome(countries, code));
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
