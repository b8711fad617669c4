import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { yearOf } from '@/core/dates/civil';
import { formatTime } from '@/core/dates/format';
import { monthRange } from '@/core/dates/ranges';
import { printedWeeks, type ObservanceChoice } from '@/core/print/monthPage';
import { countryName } from '@/data/countries/names';
import { nameWithPlace } from '@/data/countries/places';
import { marketDayName } from '@/data/marketCycle';
import type { CivilDate } from '@/types/date.types';

import { useDayListing } from './useDayListing';
import { useHolidays } from './useHolidays';
import { useHolidayYears } from './useHolidayYears';
import { useRemindersByDate } from './useReminders';
import { useViewer, useWeekStart } from './useSetting';

interface Contents {
  choice: ObservanceChoice;
  marketDays: boolean;
  meetings: boolean;
}

/** A month as it will be printed, with the home country's holidays, which this asks for. */
export function useMonthPage(month: CivilDate, { choice, marketDays, meetings }: Contents) {
  const { uses24Hours } = useServices().device;
  const reminders = useRemindersByDate(monthRange(month));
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
        meetingsOn: (date) =>
          (reminders.get(date) ?? [])
            .filter(({ kind }) => meetings && kind === 'meeting')
            .map(({ title, startAt }) => `${formatTime(startAt.time, uses24Hours)} ${title}`),
        nameOf: (observance) => nameWithPlace(observance, viewer),
      }),
    [
      month,
      weekStart,
      choice,
      marketDays,
      meetings,
      reminders,
      uses24Hours,
      listingOf,
      book,
      home,
      viewer,
    ]
  );
  return { page: { month, weekStart, weeks, country: countryName(home) }, fetch };
}
