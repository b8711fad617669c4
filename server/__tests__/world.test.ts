import { parseCivil, toDayNumber } from '@/core/dates/civil';
import { ruleFor } from '@/data/calendars/rules';
import { COUNTRY_NAMES } from '@/data/countries/names';
import { regionsOf } from '@/data/countries/regions';
import { readContents } from '@/scripts/catalogue/contents';
import { readFiles, ROOT } from '@/scripts/catalogue/tables';
import { HOLIDAY_TYPES } from '@/types/holiday.types';

import { tableOf } from '../holidays/table';

const COUNTRIES = Object.keys(COUNTRY_NAMES);
const listOf = (country, year) => JSON.parse(tableOf(country).json(year));

test('every country has a sound list for every year from its first to 2100', () => {
  const faults = [];
  const withoutHolidays = [];
  const dates = new Set();
  for (const country of COUNTRIES) {
    const regions = new Set([null, ...regionsOf(country).map(({ code }) => code)]);
    let begun = false;
    for (let year = 1900; year <= 2100; year++) {
      const list = listOf(country, year);
      if (begun && list.length === 0) faults.push(`${country} lacks ${year}`);
      begun ||= list.length > 0;
      list.forEach((holiday, i) => {
        dates.add(holiday.date);
        const sound =
          holiday.countryCode === country &&
          holiday.date >= (list[i - 1]?.date ?? `${year}`) &&
          HOLIDAY_TYPES.includes(holiday.type) &&
          /^[a-z\d-]+$/.test(holiday.key) &&
          !/estimated|%s|^$/.test(holiday.name) &&
          regions.has(holiday.region) &&
          (holiday.exceptRegions ?? []).every((code) => regions.has(code)) &&
          !(holiday.workingDay && holiday.type !== 'observance');
        if (!sound) faults.push(holiday);
      });
    }
    if (!begun) withoutHolidays.push(country);
  }
  expect(faults.slice(0, 5)).toEqual([]);
  expect([...dates].filter((date) => !parseCivil(date))).toEqual([]);
  // None has a settled population.
  expect(withoutHolidays).toEqual(['BV', 'HM', 'IO']);
});

test('a holiday is on its observance’s date, or says why not', () => {
  const rules = new Map(readContents(readFiles(ROOT)).rows.map(({ id, rule }) => [id, rule]));
  const isOnTheDay = ({ key, date }, year) =>
    [year - 1, year]
      .flatMap((near) => ruleFor(rules.get(key)).inYear(near))
      .some(({ start, end }) => toDayNumber(date) >= start && toDayNumber(date) <= end);

  for (const year of [1995, 2026, 2027, 2100]) {
    const joined = COUNTRIES.flatMap((code) => listOf(code, year)).filter(({ key }) =>
      rules.has(key)
    );
    expect(joined.length).toBeGreaterThan(2000);
    expect(
      joined.filter((day) => !day.moonDependent && !day.substitute && !isOnTheDay(day, year))
    ).toEqual([]);
  }
});
