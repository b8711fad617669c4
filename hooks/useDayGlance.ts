import { useMemo } from 'react';

import { formatDate } from '@/core/dates/format';
import { topOf } from '@/core/observances/listing';
import { nameWithPlace } from '@/data/countries/places';
import type { CivilDate, DateRange } from '@/types/date.types';
import { DAY_GROUPS, type Kind, type Occurrence } from '@/types/observance.types';
import { spoken } from '@/utils/i18n';
import { memoize } from '@/utils/memoize';

import { useDayListing } from './useDayListing';
import { useMarketLabel } from './useMarketLabel';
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
  /** The one thing that the date is best known for. */
  headline: string | undefined;
  spokenLabel: string;
}

export function useDayGlance(_range: DateRange) {
  const viewer = useViewer();
  const listingOf = useDayListing();
  const marketLabel = useMarketLabel();
  return useMemo(
    () =>
      memoize((date: CivilDate): DayGlance => {
        const listing = listingOf(date);
        const market = marketLabel(date);
        const [first] = topOf(listing, 1);
        const headline = first && nameWithPlace(first.observance, viewer);
        const top = topOf(listing, 3);
        return {
          date,
          market,
          headline,
          top,
          kinds: [...new Set(top.map(({ observance }) => observance.kind))],
          count: DAY_GROUPS.reduce((sum, group) => sum + listing.groups[group].length, 0),
          spokenLabel: spoken(formatDate(date, 'full'), market, headline),
        };
      }, 200),
    [listingOf, marketLabel, viewer]
  );
}
