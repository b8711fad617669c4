import { useMemo } from 'react';

import { formatDate } from '@/core/dates/format';
import type { ListedHoliday } from '@/core/days-off/daysOff.types';
import { topOf } from '@/core/observances/listing';
import type { Reminder } from '@/core/reminders/reminder';
import { countryName } from '@/data/countries/names';
import { nameWithPlace } from '@/data/countries/places';
import type { CivilDate, DateRange } from '@/types/date.types';
import { DAY_GROUPS, type Kind, type Occurrence } from '@/types/observance.types';
import { firstFew, spoken, t } from '@/utils/i18n';
import { memoize } from '@/utils/memoize';

import { useDayListing } from './useDayListing';
import { useHolidays } from './useHolidays';
import { useMarketLabel } from './useMarketLabel';
import { useRemindersByDate } from './useReminders';
import { useViewer } from './useSetting';

/** What a calendar cell or row says of a date. */
export interface DayGlance {
  date: CivilDate;
  market: string | null;
  top: readonly Occurrence[];
  /** Those of the top observances, for the dots. */
  kinds: readonly Kind[];
  /** How many observances the user sees. */
  count: number;
  /** The followed countries' public holidays, home's first. */
  daysOff: readonly ListedHoliday[];
  /** The user has marked it as a day off of their own. */
  isOwnDayOff: boolean;
  reminders: readonly Reminder[];
  /** The home holiday, or else the top observance. */
  headline: string | undefined;
  spokenLabel: string;
}

const COUNTRIES_SPOKEN = 3;

function whoIsOff(daysOff: readonly ListedHoliday[]) {
  const names = [...new Set(daysOff.map(({ countryCode }) => countryName(countryCode)))];
  return t('holidays.keptIn.public', { places: firstFew(names, COUNTRIES_SPOKEN) });
}

export function useDayGlance(range: DateRange) {
  const remindersByDate = useRemindersByDate(range);
  const viewer = useViewer();
  const listingOf = useDayListing();
  const book = useHolidays();
  const marketLabel = useMarketLabel();
  return useMemo(
    () =>
      memoize((date: CivilDate): DayGlance => {
        const listing = listingOf(date);
        const market = marketLabel(date);
        const [first] = topOf(listing, 1);
        const daysOff = book.on(date).filter(({ dayOff }) => dayOff);
        const atHome = daysOff.find(({ countryCode }) => countryCode === viewer.home);
        const headline = atHome?.name ?? (first && nameWithPlace(first.observance, viewer));
        const mine = book.mine.on(date);
        const isOwnDayOff = mine.reason === 'ownDayOff';
        const top = topOf(listing, 3);
        const reminders = remindersByDate.get(date) ?? [];
        return {
          date,
          market,
          headline,
          daysOff,
          isOwnDayOff,
          reminders,
          top,
          kinds: [...new Set(top.map(({ observance }) => observance.kind))],
          // A month's cells never read this, which spares them listing the whole day.
          get count() {
            return DAY_GROUPS.reduce((sum, group) => sum + listing.groups[group].length, 0);
          },
          spokenLabel: spoken(
            formatDate(date, 'full'),
            market,
            headline,
            daysOff.length > 0 && whoIsOff(daysOff),
            isOwnDayOff && spoken(t('holidays.reasons.ownDayOff'), ...mine.names),
            reminders.length > 0 && t('reminders.count', { count: reminders.length })
          ),
        };
      }, 200),
    [book, listingOf, marketLabel, remindersByDate, viewer]
  );
}
