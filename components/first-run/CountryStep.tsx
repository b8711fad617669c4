import { useState } from 'react';

import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySheet } from '@/components/countries/CountrySheet';
import { HomeRegionRow } from '@/components/settings/HomeRegionRow';
import { RowGroup } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import type { FollowedCountry } from '@/core/countries/following';
import { regionMatters } from '@/data/countries/regions';
import { t } from '@/utils/i18n';

interface Props {
  home: FollowedCountry | null;
  /** The user tried to go on without one. */
  demanded: boolean;
  onChange(home: FollowedCountry): void;
}

export function CountryStep({ home, demanded, onChange }: Props) {
  const { region } = useServices().device;
  const [picking, setPicking] = useState(false);
  const [hasPicked, setHasPicked] = useState(false);
  const pick = () => setPicking(true);
  return (
    <Section title={t('settings.home.title')}>
      <RowGroup>
        {home ? (
          <CountryRow
            code={home.code}
            detail={t(home.code === region ? 'settings.home.suggested' : 'settings.home.change')}
            onPress={pick}
          />
        ) : (
          <ListRow icon="public" title={t('settings.home.choose')} onPress={pick} />
        )}
        {home && regionMatters(home.code) && (
          <HomeRegionRow key={home.code} home={home} asksAtOnce={hasPicked} onChange={onChange} />
        )}
      </RowGroup>
      {demanded && !home && <FieldError text={t('settings.home.missing')} />}
      {picking && (
        <CountrySheet
          title={t('settings.home.title')}
          chosen={home ? [home.code] : []}
          onPick={(code) => {
            if (code !== home?.code) onChange({ code, region: null });
            setHasPicked(true);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
