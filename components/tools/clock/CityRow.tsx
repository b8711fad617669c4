import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { MINUTE_MS } from '@/constants/Durations';
import { useServices } from '@/context/ServicesContext';
import { zoneGap } from '@/core/clocks/world';
import { toWall } from '@/core/dates/zones';
import { zoneOnPhone } from '@/data/cities/olderZones';
import { countryName } from '@/data/countries/names';
import { useHolidays } from '@/hooks/useHolidays';
import { useTicks } from '@/hooks/useTicks';
import type { WorldClock } from '@/services/tools/worldClocks.records';
import { spoken, t } from '@/utils/i18n';

import { ZoneTime } from './ZoneTime';

// In every zone, the date and the offset change only on a quarter of an hour.
const QUARTER_MS = 15 * MINUTE_MS;

export function CityRow({ city, onPress }: { city: WorldClock; onPress(): void }) {
  const { clock } = useServices();
  const now = useTicks(QUARTER_MS, 0);
  const book = useHolidays();
  const zone = zoneOnPhone(city.timeZone);
  const row = { testID: 'city', title: city.label, onPress };
  if (!zone) return <ListRow {...row} detail={t('tools.world.unknownZone')} />;

  const { date } = toWall(now, zone);
  // The city's region is not known, so a day that only some regions keep says so.
  const holidays = book.on(date).filter((day) => day.countryCode === city.country && day.dayOff);
  return (
    <ListRow
      {...row}
      detail={spoken(city.label !== city.city && city.city, countryName(city.country))}
      mark={<ZoneTime variant="title" zone={zone} />}
    >
      <AppText variant="meta">{zoneGap(now, zone, clock.zone())}</AppText>
      {holidays.map(({ name, regions, exceptRegions }, i) => (
        <Badge
          key={i}
          icon="flag"
          tint="national"
          label={t(
            `tools.world.${regions.length + exceptRegions.length > 0 ? 'partHoliday' : 'holiday'}`,
            { name }
          )}
        />
      ))}
    </ListRow>
  );
}
