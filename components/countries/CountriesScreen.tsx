import { useState } from 'react';

import { HomeCountrySetting } from '@/components/settings/HomeCountrySetting';
import { HomeRegionRow } from '@/components/settings/HomeRegionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { MAX_FOLLOWED, withRegion } from '@/core/countries/following';
import { regionsOf } from '@/data/countries/regions';
import { useCountries } from '@/hooks/useCountries';
import { t } from '@/utils/i18n';

import { FollowedRow } from './FollowedRow';
import { FollowSheet } from './FollowSheet';
import { RegionSheet } from './RegionSheet';

export function CountriesScreen() {
  const [[home, ...others], update] = useCountries();
  const [following, setFollowing] = useState(false);
  const [reordering, setReordering] = useState(false);
  const [regionFor, setRegionFor] = useState<string | null>(null);
  const canReorder = others.length > 1;

  return (
    <Screen
      title={t('holidays.countries.title')}
      subtitle={t('holidays.countries.count', { count: others.length + 1, max: MAX_FOLLOWED })}
      footer={
        <Button
          icon="add"
          label={t('holidays.countries.follow')}
          onPress={() => setFollowing(true)}
        />
      }
    >
      <RowGroup>
        <HomeCountrySetting />
        {home && regionsOf(home.code).length > 0 && (
          <HomeRegionRow
            home={home}
            onChange={(place) => update((all) => withRegion(all, place))}
          />
        )}
      </RowGroup>
      {others.length === 0 ? (
        <EmptyState
          icon="public"
          title={t('holidays.countries.none')}
          body={t('holidays.countries.noneBody')}
        />
      ) : (
        <Section title={t('holidays.countries.others')}>
          <RowGroup>
            {others.map((country) => (
              <FollowedRow
                key={country.code}
                country={country}
                reordering={reordering && canReorder}
                onChooseRegion={() => setRegionFor(country.code)}
              />
            ))}
            {canReorder && (
              <Button
                inline
                look="plain"
                icon={reordering ? 'check' : 'swap-vert'}
                label={t(reordering ? 'common.done' : 'holidays.countries.reorder')}
                onPress={() => setReordering(!reordering)}
              />
            )}
          </RowGroup>
        </Section>
      )}
      {following && <FollowSheet onClose={() => setFollowing(false)} />}
      {regionFor && <RegionSheet code={regionFor} onClose={() => setRegionFor(null)} />}
    </Screen>
  );
}
