// Carries a feast on, as estimates, where the package's calendar tables run out.
import { LAST_YEAR } from '@/constants/Years';
import { weekdayOfDayNumber } from '@/core/dates/civil';
import { ruleFor } from '@/data/calendars/rules';

import { ALL_YEARS, feastName, withFlags, yearOfDay, type HolidayDay } from '../entries';
import { groupsOf, type Group } from '../groups';
import { isKeptIn, isWeekend, makeupsFor } from '../makeup';
import { bestFit, takeRule, WEEKDAYS, type Calendar } from './fit';

/** The first year of the package's tables. A feast that starts then is older than its record. */
const TABLES_START: Partial<Record<Calendar, number>> = { hijri: 1925, hindu: 2001 };

/** No law ends a holiday this far ahead, so one that stops later has only run out of table. */
const HORIZON = 2030;

const SAMPLE_YEARS = 35;

/** A rule that gives under this share of the sampled years is a guess, and is not used. */
const LEAST_FIT = 0.35;

interface Subject {
  country: string;
  /** Every day of one holiday, substitutes included, in order of name and date. */
  feast: Group<HolidayDay>;
  calendar: Calendar;
  lastYear: number;
  /** All the country's holidays. */
  known: readonly HolidayDay[];
}

/** One rule for each of the days that the feast usually has in a year. */
function rulesOf(sample: readonly HolidayDay[], calendar: Calendar): string[] {
  const days = new Set(sample.map(({ day }) => day));
  const counts = groupsOf(days, yearOfDay).map(({ length }) => length);
  const usual = counts.sort((a, b) => a - b)[counts.length >> 1] ?? 0;
  return Array.from({ length: usual }, () => {
    const { rule, hits } = bestFit(days, [calendar]);
    if (hits < counts.length * LEAST_FIT) return '';
    takeRule(days, rule);
    return rule;
  }).filter(Boolean);
}

/** The weekend days on which the feast has nearly always been made up for. */
function makeupTerms({ country, feast }: Subject, sample: readonly HolidayDay[]): string[] {
  const region = sample[0]?.traits.regions[0];
  const substitutes = feast.filter(
    ({ traits }) => traits.name !== feastName(traits.name) && isKeptIn(traits, region)
  );
  return WEEKDAYS.filter((_, weekday) => {
    const lost = sample.filter(
      ({ day }) => weekdayOfDayNumber(day) === weekday && isWeekend(country, region, day)
    );
    const madeUp = lost.filter(({ day }) =>
      substitutes.some((other) => other.day > day && other.day < day + 7)
    );
    return madeUp.length > lost.length * 0.8;
  });
}

function missingYears({ calendar, lastYear, known }: Subject, series: Group<HolidayDay>) {
  const years = new Set(series.map(({ day }) => yearOfDay(day)));
  const [first, last] = [Math.min(...years), Math.max(...years)];
  const yearly = [1, 2, 3].every((back) => years.has(last - back));
  const ranOut = yearly && (last === lastYear || (last >= HORIZON && last < LAST_YEAR - 10));
  const { type, regions } = series[0].traits;
  const start = TABLES_START[calendar] ?? 0;
  const older = type === 'public' && regions.length === 0 && [start, start - 1].includes(first);
  const since = older
    ? known.reduce((least, { day }) => Math.min(least, yearOfDay(day)), first)
    : first;
  return ALL_YEARS.filter((year) => (year >= since && year < first) || (ranOut && year > last));
}

export function extensionOf(subject: Subject): HolidayDay[] {
  const { country, feast, calendar, known } = subject;
  const own = feast.filter(
    ({ traits }) => traits.name === feastName(traits.name) && !traits.flags.includes('workingDay')
  );
  const added = groupsOf(own, ({ traits }) => `${traits.type} ${traits.regions}`).flatMap(
    (series) => {
      const years = missingYears(subject, series);
      const regular = series.filter(({ traits }) => !traits.flags.includes('substitute'));
      const latest = regular.at(-1);
      if (years.length === 0 || !latest) return [];

      const sample = regular.filter(
        ({ day }) => yearOfDay(latest.day) - yearOfDay(day) < SAMPLE_YEARS
      );
      const makeup = makeupTerms(subject, sample);
      return rulesOf(sample, calendar).flatMap((rule) => {
        const sampled = new Set(sample.map(({ day }) => day));
        const certain = groupsOf(sampled, yearOfDay).length === takeRule(sampled, rule).length;
        const sure = certain && (calendar === 'gregorian' || calendar === 'easter');
        const traits = sure ? latest.traits : withFlags(latest.traits, 'estimated');
        const dates = years.flatMap((year) => ruleFor(rule).inYear(year));
        return dates.map(({ start }): HolidayDay => ({ day: start, traits, makeup }));
      });
    }
  );
  return [...added, ...makeupsFor(country, [...known, ...added])]
    .filter(({ day }) => yearOfDay(day) <= LAST_YEAR)
    .map(({ day, traits }) => ({ day, traits }));
}
