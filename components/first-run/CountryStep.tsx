import { useState } from 'react';

import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySheet } from '@/components/countries/CountrySheet';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/utils/i18n';

interface Props {
  home: string | null;
  /** The user tried to go on without one. */
  demanded: boolean;
  onChange(code: string): void;
}

export function CountryStep({ home, demanded, onChange }: Props) {
  const { region } = useServices().device;
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  return (
    <Section title={t('settings.home.title')}>
      <Card bare>
        {home ? (
          <CountryRow
            code={home}
            detail={t(home === region ? 'settings.home.suggested' : 'settings.home.change')}
            onPress={pick}
          />
        ) : (
          <ListRow icon="public" title={t('settings.home.choose')} onPress={pick} />
        )}
      </Card>
      {demanded && !home && <FieldError text={t('settings.home.missing')} />}
      {picking && (
        <CountrySheet
          title={t('settings.home.title')}
          chosen={home ? [home] : []}
          onPick={(code) => {
            onChange(code);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
