import { LAST_YEAR } from '@/constants/Years';
import { fromDayNumber } from '@/core/dates/civil';
import { ruleFor } from '@/data/calendars/rules';
import { formatTsv } from '@/utils/tsv';

import { feastName, withFlags, yearOfDay, type HolidayDay, type Traits } from '../entries';
import { groupsOf, type Group } from '../groups';
import { extensionOf } from './extend';
import { bestFit, calendarsOf, takeRule, type Calendar } from './fit';

/** Fewer dates than this can match a rule by chance. */
const FEWEST_FOR_A_RULE = 4;

/** Calendars whose dates a sighting or a yearly almanac settles. */
const ANNOUNCED: readonly Calendar[] = ['hijri', 'hindu', 'sidereal'];

/** The package marks no Hindu date as an estimate, nor the Islamic dates of a few countries. */
const LAST_GAZETTED_YEAR = 2027;

/** Feasts that follow the moon even when they are on record for too few years to show it. */
const MOON_FEAST = /\bEid\b|Ramadan|Prophet|Islamic New|Ashura|Arafa|Isra’|Poya/;

/** For some countries the package approximates these by the Chinese calendar. */
const HINDU_FEAST = /Diwali|Thaipusam/;

function yearSpans(years: readonly number[]): string {
  return groupsOf(years.entries(), ([i, year]) => year - i)
    .map((run) => {
      const [from, to] = [run[0][1], run[0][1] + run.length - 1];
      return from === to ? from : `${from}-${to === LAST_YEAR ? '' : to}`;
    })
    .join(' ');
}

const lineOf = ({ name, type, regions, except, flags }: Traits, rule: string, years: number[]) => ({
  name,
  rule,
  years: yearSpans(years),
  type,
  regions: [...regions, ...except.map((region) => `-${region}`)].join(' '),
  flags: flags.join(' '),
});

/** Lines that give exactly the dates of a series whose traits are all the same. */
function linesOf(series: Group<HolidayDay>, calendar: Calendar) {
  const { traits } = series[0];
  const left = new Set(series.map(({ day }) => day));
  const lines = [];
  // An announced date is a fact, which must not move if our calendar tables ever do.
  const listOnly = !traits.flags.includes('estimated') && ANNOUNCED.includes(calendar);
  while (!listOnly && left.size >= FEWEST_FOR_A_RULE) {
    const { rule, hits } = bestFit(left, [calendar]);
    const years = hits >= FEWEST_FOR_A_RULE ? takeRule(left, rule) : [];
    if (years.length === 0) break;
    lines.push(lineOf(traits, rule, years));
  }
  const listed = [...left].sort((a, b) => a - b);
  for (const decade of groupsOf(listed, (day) => Math.floor(yearOfDay(day) / 10))) {
    const years = [...new Set(decade.map(yearOfDay))];
    lines.push(lineOf(traits, `dates:${decade.map(fromDayNumber)}`, years));
  }
  return lines;
}

function classify(country: string, feast: Group<HolidayDay>) {
  const own = feast.filter(({ traits }) => traits.name === feastName(traits.name));
  const days = new Set((own.length > 0 ? own : feast).map(({ day }) => day));
  if (HINDU_FEAST.test(feast[0].traits.name)) return { calendar: 'hindu' as const, moon: true };
  const fit = bestFit(days, calendarsOf(country));
  const years = new Set([...days].map(yearOfDay)).size;
  const fits = fit.hits >= Math.max(FEWEST_FOR_A_RULE, years / 3);
  const moon =
    (fits && ruleFor(fit.rule).moonDependent) ||
    MOON_FEAST.test(feast[0].traits.name) ||
    (!fits && feast.some(({ traits }) => traits.flags.includes('estimated')));
  return { calendar: fits ? fit.calendar : 'gregorian', moon };
}

/** A country's table. `lastYear` is the last that the package covers for it. */
export function tabulate(country: string, all: readonly HolidayDay[], lastYear: number): string {
  const known = [...all];
  const sorted = all.toSorted(
    (a, b) => a.traits.name.localeCompare(b.traits.name) || a.day - b.day
  );
  const lines = groupsOf(sorted, ({ traits }) => feastName(traits.name)).flatMap((feast) => {
    const { calendar, moon } = classify(country, feast);
    const added = extensionOf({ country, feast, calendar, lastYear, known });
    known.push(...added);
    // A sighting confirms an Islamic date only on its eve.
    const labelled = feast.some(({ traits }) => traits.flags.includes('estimated'));
    const lastSureYear = LAST_GAZETTED_YEAR - (calendar === 'hijri' && !labelled ? 1 : 0);
    const flagged = [...feast, ...added].map(({ day, traits }) => {
      const unsure = ANNOUNCED.includes(calendar) && yearOfDay(day) > lastSureYear;
      const dated = unsure ? withFlags(traits, 'estimated') : traits;
      return { day, traits: moon ? withFlags(dated, 'moonDependent') : dated };
    });
    return groupsOf(flagged, ({ traits }) => JSON.stringify(lineOf(traits, '', []))).flatMap(
      (series) => linesOf(series, calendar)
    );
  });
  return formatTsv(['name', 'rule', 'years', 'type', 'regions', 'flags'], lines);
}
