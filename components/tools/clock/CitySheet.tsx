import { Notice } from '@/components/ui/Notice';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { ignoreSecondTap } from '@/components/ui/TapShield';
import type { City } from '@/core/clocks/cities';
import { findCities, suggestCities } from '@/data/cities/search';
import { countryName, flagOf } from '@/data/countries/names';
import { useViewer } from '@/hooks/useSetting';
import { useWorldClocks } from '@/hooks/useWorldClocks';
import { MAX_WORLD_CLOCKS } from '@/services/tools/worldClocks.records';
import { dotted, t } from '@/utils/i18n';

const valueOf = (name: string, country: string, zone: string) => [name, country, zone].join('|');

const itemFor = ({ name, country, zone, zoneName }: City) => ({
  value: valueOf(name, country, zone),
  title: name,
  detail: dotted(countryName(country), !zoneName.startsWith(countryName(country)) && zoneName),
  symbol: flagOf(country),
});

export function CitySheet({ onClose }: { onClose(): void }) {
  const { clocks, add } = useWorldClocks();
  const { followed } = useViewer();
  const full = clocks.length >= MAX_WORLD_CLOCKS;
  return (
    <PickerSheet
      title={t('tools.world.add')}
      searchLabel={t('tools.world.search')}
      items={(query) => (query.trim() ? findCities(query) : suggestCities(followed)).map(itemFor)}
      chosen={clocks.map(({ city, country, timeZone }) => valueOf(city, country, timeZone))}
      notice={full && <Notice text={t('tools.world.full', { max: MAX_WORLD_CLOCKS })} />}
      onClose={onClose}
      onPick={(value) => {
        if (full) return;
        const [name = '', country = '', zone = ''] = value.split('|');
        add({ name, country, zone });
        ignoreSecondTap();
        onClose();
      }}
    />
  );
}
