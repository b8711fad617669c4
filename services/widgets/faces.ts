import { widgetFace } from '@/core/widgets/faces';
import { nameWithPlace } from '@/data/countries/places';
import { marketCycle } from '@/data/marketCycle';
import { catalogue } from '@/data/observances/catalogue';
import { watchHolidays } from '@/services/holidays/book';
import { settingsRecord } from '@/services/settings/settings.records';
import { watchViewer } from '@/services/settings/viewer';
import type { Vault } from '@/services/storage/vault';
import { derive } from '@/utils/cell';

import type { WidgetFeed } from './ports';

/** This user's widgets on any date. It is the same function until what it shows may differ. */
export function watchFaces(vault: Vault) {
  const settings = vault.open(settingsRecord);
  const user = watchViewer(vault);
  const holidays = watchHolidays(vault);
  return derive(
    [settings, user, holidays],
    () => [user.get(), holidays.get().mine, settings.get().showMarketDays],
    (viewer, calendar, showMarketDays): WidgetFeed['faceOn'] => {
      const marketOn = showMarketDays ? marketCycle.on : () => null;
      const sources = { catalogue, viewer, calendar, marketOn, nameOf: nameWithPlace };
      return (name, date) => widgetFace(name, date, sources);
    }
  );
}
