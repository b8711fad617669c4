import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { regionName } from '@/components/countries/regionName';
import { RoundButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen, Sections } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { YearStepper } from '@/components/ui/YearStepper';
import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import type { FollowedCountry } from '@/core/countries/following';
import { clampToCovered, yearOf } from '@/core/dates/civil';
import { countryName } from '@/data/countries/names';
import { useHolidays } from '@/hooks/useHolidays';
import { useHolidayYears } from '@/hooks/useHolidayYears';
import { useToday } from '@/hooks/useToday';
import { dotted, t } from '@/utils/i18n';

import { CountrySwitch } from './CountrySwitch';
import { HolidayList } from './HolidayList';
import { LeavePlanner } from './LeavePlanner';
import { LongWeekends } from './LongWeekends';
import { NextDayOff } from './NextDayOff';
import { RegionPrompt } from './RegionPrompt';
import { YearStatus } from './YearStatus';

const VIEWS = ['list', 'breaks', 'leave'] as const;
const USUAL_LEAVE_DAYS = 10;

export function HolidaysScreen() {
  const [home] = useHolidays().countries;
  return home ? <CountryHolidays home={home} /> : null;
}

/** The address holds the country, year and view. Without a year it follows today, past New Year. */
function CountryHolidays({ home }: { home: FollowedCountry }) {
  const params = useLocalSearchParams<{ country?: string; year?: string; view?: string }>();
  const book = useHolidays();
  const today = clampToCovered(useToday());
  const [leaveDays, setLeaveDays] = useState(USUAL_LEAVE_DAYS);

  const country = book.countries.find(({ code }) => code === params.country) ?? home;
  const asked = Math.trunc(Number(params.year));
  const year = asked >= FIRST_YEAR && asked <= LAST_YEAR ? asked : yearOf(today);
  const view = VIEWS.find((known) => known === params.view) ?? 'list';
  const { code, region } = country;
  const fetching = useHolidayYears([code], [year], 'refresh');
  const calendar = country === home ? book.mine : book.calendarOf(code);
  const coverage = book.year(code, year)?.coverage;
  const hasRecords = !!coverage && coverage !== 'none';
  const holidays = book.listed(code, year);
  const period = { calendar, year, today };

  const head = (
    <Column>
      <CountrySwitch value={code} onChange={(next) => router.setParams({ country: next })} />
      <YearStepper
        year={year}
        onChange={(next) => router.setParams({ year: next === yearOf(today) ? undefined : next })}
      />
      <YearStatus {...fetching} country={code} year={year} coverage={coverage} />
      {hasRecords && <RegionPrompt {...country} holidays={holidays} />}
      {hasRecords && view === 'list' && year === yearOf(today) && <NextDayOff {...period} />}
    </Column>
  );

  return (
    <Screen
      ownScrolling
      kind="tab"
      title={t('common.tabs.holidays')}
      subtitle={dotted(countryName(code), region && regionName(region), String(year))}
      actions={
        <>
          <RoundButton
            icon="edit-calendar"
            label={t('holidays.own.title')}
            onPress={() => router.navigate('/my-days-off')}
          />
          <RoundButton
            icon="public"
            label={t('holidays.countries.title')}
            onPress={() => router.navigate('/countries')}
          />
        </>
      }
      toolbar={
        <Segments
          label={t('holidays.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`holidays.views.${value}`) }))}
          value={view}
          onChange={(next) => router.setParams({ view: next })}
        />
      }
    >
      {view === 'list' ? (
        <HolidayList {...period} head={head} holidays={holidays} />
      ) : (
        <Sections key={view}>
          {head}
          {hasRecords && view === 'breaks' && <LongWeekends {...period} country={code} />}
          {hasRecords && view === 'leave' && (
            <LeavePlanner {...period} leaveDays={leaveDays} onChange={setLeaveDays} />
          )}
        </Sections>
      )}
    </Screen>
  );
}
