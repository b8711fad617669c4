import { useServices } from '@/context/ServicesContext';
import type { FollowedCountry } from '@/core/countries/following';
import { settingsRecord } from '@/services/settings/settings.records';

import { useSetting } from './useSetting';

/** The followed countries. A change starts from the newest list, so a late Undo loses nothing. */
export function useCountries() {
  const store = useServices().vault.open(settingsRecord);
  const update = (change: (countries: FollowedCountry[]) => FollowedCountry[]) =>
    void store.update((settings) => ({ ...settings, countries: change(settings.countries) }));
  return [useSetting('countries')[0], update] as const;
}
