import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { zoneGap } from '@/core/clocks/world';
import { formatTime } from '@/core/dates/format';
import { toWall } from '@/core/dates/zones';
import { zoneOnPhone } from '@/data/cities/olderZones';
import { countryName } from '@/data/countries/names';
import { useHolidays } from '@/hooks/useHolidays';
import type { WorldClock } from '@/services/tools/worldClocks.records';
import type { Instant } from '@/types/date.types';
import { spoken, t } from '@/utils/i18n';

import { Digits } from './Digits';

export function CityRow({
  city,
  now,
  onPress,
}: {
  city: WorldClock;
  now: Instant;
  onPress(): void;
}) {
  const { clock, device } = useServices();
  const book = useHolidays();
  const zone = zoneOnPhone(city.timeZone);
  const row = { testID: 'city', title: city.label, onPress };
  if (!zone) return <ListRow {...row} detail={t('tools.world.unknownZone')} />;

  const { date, time } = toWall(now, zone);
  // The city's region is not known, so a day that only some regions keep says so.
  const holidays = book.on(date).filter((day) => day.countryCode === city.country && day.dayOff);
  return (
    <ListRow
      {...row}
      detail={spoken(city.label !== city.city && city.city, countryName(city.country))}
      mark={<Digits variant="title">{formatTime(time, device.uses24Hours)}</Digits>}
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
