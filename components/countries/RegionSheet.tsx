import { withRegion } from '@/core/countries/following';
import { useCountries } from '@/hooks/useCountries';

import { RegionPicker } from './RegionPicker';

/** Sets the region of a followed country. */
export function RegionSheet({ code, onClose }: { code: string; onClose(): void }) {
  const [countries, update] = useCountries();
  const place = countries.find((country) => country.code === code) ?? { code, region: null };
  return (
    <RegionPicker
      place={place}
      onPick={(picked) => update((all) => withRegion(all, picked))}
      onClose={onClose}
    />
  );
}
