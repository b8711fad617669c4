// Finds the catalogue's observance for each holiday, by country, date and name.
import { ruleFor } from '@/data/calendars/rules';
import { memoize } from '@/utils/memoize';
import { plainWords } from '@/utils/searchText';

import { readContents } from '../catalogue/contents';
import type { Row } from '../catalogue/rows';
import { readFiles, ROOT } from '../catalogue/tables';
import { ALL_YEARS, feastName, yearOfDay, type HolidayDay } from './entries';
import type { CountryEntries } from './files';
import { groupsOf, type Group } from './groups';
import { distanceTo, FURTHEST_MOVE, type Join } from './keys';
import { holidaysIn } from './year';

const COMPARED_YEARS = ALL_YEARS.filter((year) => year >= 2019 && year <= 2032);

/** How far a sighting can put a feast from its calculated date. */
const MOON_DAYS = 2;

const FILLER = new Set(
  `day holiday of the and de al for feast festival anniversary saint st additional joint
  international world`.split(/\s+/)
);

/** A name with one of these is a different day from the name without it. */
const NEIGHBOURS = ['eve', 'after', 'before', 'following', 'second', 'third'];

const wordsOf = memoize(
  (name: string) => [
    ...new Set(
      plainWords(name)
        .map((word) => word.replace(/s$/, '').replace(/our$/, 'or'))
        .filter((word) => !FILLER.has(word))
    ),
  ],
  Infinity
);

/** From 0 to 1: the share of two names' words that both have. */
function likeness(one: string, other: string): number {
  const [a, b] = [wordsOf(one), wordsOf(other)];
  const shared = (2 * a.filter((word) => b.includes(word)).length) / (a.length + b.length || 1);
  return NEIGHBOURS.some((word) => a.includes(word) !== b.includes(word)) ? shared / 3 : shared;
}

/** Zero when the observance is not this holiday. */
function scoreOf(row: Row, country: string, days: Group<HolidayDay>): number {
  const { name, type, regions } = days[0].traits;
  const names = [row.name, ...row.otherNames];
  const alike = Math.max(...names.map((other) => likeness(feastName(name), other)));
  // The same day often goes by unlike names: National Day, Bastille Day.
  const evident =
    type === 'public' &&
    regions.length === 0 &&
    row.priority >= 4 &&
    row.countries.includes(country) &&
    days.length >= 3;
  // Thousands of lesser days crowd the year, so one will often share a word by chance.
  const lesser = row.worldwide && (row.saint || row.kind === 'fun');
  if (alike < (lesser ? 0.8 : 0.4) && !evident) return 0;

  const distances = groupsOf(days, ({ day }) => yearOfDay(day)).map((sameYear) =>
    Math.min(...sameYear.map(({ day }) => distanceTo(row.rule, yearOfDay(day), day)))
  );
  const within = (most: number) => distances.filter((far) => far <= most).length / distances.length;
  const mayBeMoved =
    within(0) > 0 ||
    !row.worldwide ||
    days.every(({ traits }) => traits.flags.includes('substitute'));
  const matches =
    within(0) === 1 ||
    (alike >= 0.4 && within(0) >= (alike > 0.5 ? 0.5 : 0.7)) ||
    (alike >= 0.8 && row.moonDependent && within(MOON_DAYS) >= 0.5) ||
    (alike === 1 && within(FURTHEST_MOVE) >= 0.5 && mayBeMoved);
  const namedSo = likeness(feastName(name), row.name);
  const opens = distanceTo(row.rule, yearOfDay(days[0].day), days[0].day) === 0 ? 0.5 : 0;
  return matches ? alike * 2 + within(0) + opens + namedSo / 4 + row.priority / 8 : 0;
}

export function catalogueJoiner(): (entries: CountryEntries) => Join[] {
  const startingOn = new Map<number, Row[]>();
  for (const row of readContents(readFiles(ROOT)).rows) {
    for (const { start } of COMPARED_YEARS.flatMap((year) => ruleFor(row.rule).inYear(year))) {
      if (!startingOn.get(start)?.push(row)) startingOn.set(start, [row]);
    }
  }
  const near = ({ day }: HolidayDay) =>
    Array.from({ length: FURTHEST_MOVE * 2 + 1 }, (_, i) => day + i - FURTHEST_MOVE).flatMap(
      (other) => startingOn.get(other) ?? []
    );

  // One name can be two feasts, as where both Western and Orthodox Christmas are kept.
  function joinsOf(country: string, days: Group<HolidayDay>): Join[] {
    const [best] = [...new Set([days[0], ...days.slice(-2)].flatMap(near))]
      .filter((row) => row.worldwide || row.countries.includes(country))
      .map((row) => ({ row, score: scoreOf(row, country, days) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score || (a.row.id < b.row.id ? -1 : 1));
    if (!best) return [];
    const { id, rule } = best.row;
    const [next, ...rest] = days.filter(
      ({ day }) => distanceTo(rule, yearOfDay(day), day) > FURTHEST_MOVE
    );
    return [
      { country, name: feastName(days[0].traits.name), observance: id, rule },
      ...(next ? joinsOf(country, [next, ...rest]) : []),
    ];
  }

  return (entries) => {
    const days = COMPARED_YEARS.flatMap((year) => holidaysIn(entries, year)).filter(
      ({ traits }) => !traits.flags.includes('workingDay')
    );
    return groupsOf(days, ({ traits }) => feastName(traits.name)).flatMap((feast) =>
      joinsOf(entries.country, feast)
    );
  };
}
