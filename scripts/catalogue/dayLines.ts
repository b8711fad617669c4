import { parseArgs } from 'node:util';

import { FIRST_DATE, isCovered, LAST_DATE, parseCivil, yearOf } from '@/core/dates/civil';
import { yearRange } from '@/core/dates/ranges';
import type { CivilDate, DateRange } from '@/types/date.types';
import type { Observance, Occurrence, WholeCatalogue } from '@/types/observance.types';

interface Request {
  range: DateRange;
  pattern: RegExp;
}

function dateIn(text: string): CivilDate {
  const date = parseCivil(text);
  if (!date) throw new Error(`"${text}" is not a real date written YYYY-MM-DD.`);
  if (!isCovered(date)) throw new Error(`${text} is outside ${FIRST_DATE} to ${LAST_DATE}.`);
  return date;
}

/** Throws an error that says what is wrong with the arguments. */
export function readRequest(args: string[]): Request {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { match: { type: 'string', default: '' } },
  });
  if (positionals.length !== 2) throw new Error('Give two dates.');
  const [from, to] = positionals.map(dateIn) as [CivilDate, CivilDate];
  if (from > to) throw new Error(`FROM (${from}) is after TO (${to}).`);
  return { range: { from, to }, pattern: new RegExp(values.match, 'i') };
}

interface Kept {
  occurrence: Occurrence;
  countryCode: string | null;
}

function keptIn(catalogue: WholeCatalogue, observance: Observance, range: DateRange): Kept[] {
  const { id, worldwide, countries } = observance;
  const keepers = worldwide ? [null, ...countries] : countries;
  const announced = catalogue.announcements(id);
  const homes = new Set([...keepers, ...announced.map(({ country }) => country)]);
  return [...homes].flatMap((home) =>
    catalogue
      .between(id, range, { home, sightings: {} })
      .filter(
        ({ ruleDate }) =>
          keepers.includes(home!) ||
          announced.some((one) => one.country === home && one.ruleDate === ruleDate)
      )
      .map((occurrence) => ({ occurrence, countryCode: home }))
  );
}

function byDateThenPriority({ occurrence: a }: Kept, { occurrence: b }: Kept): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return b.observance.priority - a.observance.priority;
}

/** JSON lines in order of date, a year's at a time. */
export function* dayLines(catalogue: WholeCatalogue, { range, pattern }: Request) {
  // Few keyboards type the curly apostrophe that names have.
  const matches = ({ name }: Observance) =>
    pattern.test(name) || pattern.test(name.replaceAll('’', "'"));
  const wanted = catalogue.all().filter(matches);
  const abouts = new Map(wanted.map(({ id }) => [id, catalogue.notes(id).about]));

  function lineOf({ occurrence, countryCode }: Kept): string {
    const { date, endDate, basis, observance } = occurrence;
    const { id, name, kind, countries: _countries, ...rest } = observance;
    const about = abouts.get(id);
    return `${JSON.stringify({ date, id, name, kind, countryCode, ...rest, endDate, basis, about })}\n`;
  }

  for (let year = yearOf(range.from); year <= yearOf(range.to); year++) {
    const part = yearRange(year);
    if (range.from > part.from) part.from = range.from;
    if (range.to < part.to) part.to = range.to;
    const kept = wanted.flatMap((observance) => keptIn(catalogue, observance, part));
    yield kept.sort(byDateThenPriority).map(lineOf).join('');
  }
}
