import { useMemo, useState } from 'react';

import type { FollowedCountry } from '@/core/countries/following';
import { workCalendar } from '@/core/days-off/workCalendar';
import { yearsIn } from '@/core/days-off/years';
import { weekendHistory } from '@/data/countries/weekends';
import type { DateRange } from '@/types/date.types';
import { groupBy } from '@/utils/lists';

import { useHolidays } from './useHolidays';
import { useHolidayYears } from './useHolidayYears';

/** A period within this many years loads by itself. A longer one waits to be asked. */
const YEARS_UNASKED = 2;
const YEARS_AT_ONCE = 10;

/** The official days off of any country and region, and how much of a period is on record. */
export function usePlaceHolidays({ code, region }: FollowedCountry, period: DateRange | null) {
  const book = useHolidays();
  const [asked, setAsked] = useState({ code, years: [] as number[] });

  const years = period ? yearsIn(period) : [];
  const byCoverage = groupBy(years, (year) => book.year(code, year)?.coverage ?? 'missing');
  const missing = byCoverage.get('missing') ?? [];
  const wanted = years.filter(
    (year) => years.length <= YEARS_UNASKED || (asked.code === code && asked.years.includes(year))
  );
  const { state, retry } = useHolidayYears([code], wanted);
  const offered = missing.slice(0, YEARS_AT_ONCE);

  const rules = useMemo(() => {
    const weekends = weekendHistory(code, region);
    const holidaysIn = (year: number) => book.year(code, year);
    return { weekends, calendar: workCalendar({ region, weekends, holidaysIn }) };
  }, [book, code, region]);

  return {
    ...rules,
    state,
    missing,
    offered,
    unrecorded: byCoverage.get('none') ?? [],
    partial: byCoverage.get('partial') ?? [],
    load: () => setAsked({ code, years: offered }),
    retry,
  };
}
