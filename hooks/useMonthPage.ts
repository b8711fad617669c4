import { useMemo } from 'react';

import { yearOf } from '@/core/dates/civil';
import { printedWeeks, type ObservanceChoice } from '@/core/print/monthPage';
import { countryName } from '@/data/countries/names';
import { nameWithPlace } from '@/data/countries/places';
import { marketDayName } from '@/data/marketCycle';
import type { CivilDate } from '@/types/date.types';

import { useDayListing } from './useDayListing';
import { useHolidays } from './useHolidays';
import { useHolidayYears } from './useHolidayYears';
import { useViewer, useWeekStart } from './useSetting';

/** A month as it will be printed, with the home country's holidays, which this asks for. */
export function useMonthPage(month: CivilDate, choice: ObservanceChoice, marketDays: boolean) {
  const viewer = useViewer();
  const weekStart = useWeekStart();
  const book = useHolidays();
  const listingOf = useDayListing();
  const home = viewer.home ?? '';
  const fetch = useHolidayYears([home], [yearOf(month)]);
  const weeks = useMemo(
    () =>
      printedWeeks(month, weekStart, {
        choice,
        listingOf,
        marketOn: (date) => (marketDays ? marketDayName(date) : null),
        daysOffOn: (date) => book.on(date).filter((day) => day.dayOff && day.countryCode === home),
        nameOf: (observance) => nameWithPlace(observance, viewer),
      }),
    [month, weekStart, choice, marketDays, listingOf, book, home, viewer]
  );
  return { page: { month, weekStart, weeks, country: countryName(home) }, fetch };
}
