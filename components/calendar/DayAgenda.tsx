import { memo } from 'react';

import { FeastRow } from '@/components/holidays/FeastRow';
import { HolidaySection } from '@/components/holidays/HolidaySection';
import { DayObservances } from '@/components/observances/DayObservances';
import { PostButton } from '@/components/posts/PostButton';
import { apartFrom, byFeast } from '@/core/days-off/feasts';
import { useDayListing } from '@/hooks/useDayListing';
import { useHolidays } from '@/hooks/useHolidays';
import type { CivilDate } from '@/types/date.types';

interface Props {
  date: CivilDate;
  underHero?: boolean;
  rowsAbove: number;
}

/** A day's holidays and observances. Under a hero, which has it, home's day off is left out. */
export const DayAgenda = memo(function DayAgenda({ date, underHero, rowsAbove }: Props) {
  const book = useHolidays();
  const inHero = underHero && book.countries[0]?.code;
  const apart = apartFrom(book.on(date), useDayListing()(date));
  const holidays = apart.filter((day) => !day.dayOff || day.countryCode !== inHero);
  // Only a day off goes above the observances: some region of India marks most days of the year.
  const leads = holidays.some(({ dayOff }) => dayOff);
  const section = (
    <HolidaySection
      holidays={holidays}
      renderRow={(feast) => <FeastRow feast={feast} actions={<PostButton slim day={feast[0]} />} />}
    />
  );
  return (
    <>
      {leads && section}
      <DayObservances date={date} rowsAbove={rowsAbove + (leads ? byFeast(holidays).length : 0)} />
      {!leads && section}
    </>
  );
});
