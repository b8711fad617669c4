import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import type { RuleDate } from '@/core/feasts/rule.types';
import { EVERYWHERE, readPlaces, type ShownYears, type Years } from '@/core/observances/codes';
import { ruleFor } from '@/data/calendars/rules';
import { isCountry } from '@/data/countries/names';
import {
  type Kind,
  KINDS,
  type Observance,
  type Religion,
  RELIGIONS,
  type Tone,
  TONES,
  type Topic,
  TOPICS,
} from '@/types/observance.types';
import { memoize } from '@/utils/memoize';
import { plainWords } from '@/utils/searchText';

import { type Line, listIn, type Report, sound } from './tables';

const HIGHEST_FUN_PRIORITY = 3;

/** A secular day whose first year is unknown may be recent, so it shows only from this one. */
const MODERN_YEAR = 2020;

export interface Row extends Observance, ShownYears {
  where: string;
  /** The `countries` cell, which is compiled as it stands. */
  places: string;
  otherNames: string[];
  sources: string[];
  about: string;
}

/** Every date of a rule in the covered years. */
export const everyDateOf = memoize((text: string) => {
  const rule = ruleFor(text);
  const dates: (RuleDate & { year: number })[] = [];
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
    for (const { start, end, estimated } of rule.inYear(year)) {
      dates.push({ start, end, estimated, year });
    }
  }
  return dates;
}, Infinity);

/** Reads the catalogue's `years` column. */
function yearsIn(text: string, religious: boolean): Years {
  const [first = '', last = ''] = text.split('-');
  const firstYear = Number(first) || null;
  const lastYear = Number(last) || null;
  const shownTo = Math.min(lastYear ?? LAST_YEAR, LAST_YEAR);
  const isOld = first === 'old' || (religious && first !== 'modern');
  const assumed = isOld ? FIRST_YEAR : Math.min(MODERN_YEAR, shownTo);
  return { firstYear, lastYear, shownFrom: Math.max(firstYear ?? assumed, FIRST_YEAR), shownTo };
}

const isSaint = (line: Line<'days'>) => line.where.startsWith('data/catalogue/saints/');

function* unknown(what: string, values: readonly string[], known: readonly string[]) {
  for (const value of values) if (!known.includes(value)) yield `unknown ${what} "${value}"`;
}

export function* sourceFaults(cell: string, known: ReadonlyMap<string, unknown>) {
  if (!cell) yield 'no source';
  for (const key of listIn(cell)) if (!known.has(key)) yield `unknown source "${key}"`;
}

function* placeFaults({ countries, region }: Line<'days'>) {
  const codes = listIn(countries);
  if (codes.length === 0) yield `no country: a worldwide day has ${EVERYWHERE}`;
  for (const [i, code] of codes.entries()) {
    if (!isCountry(code) && !(i === 0 && code === EVERYWHERE)) yield `unknown country "${code}"`;
    else if (codes.indexOf(code) < i) yield `country "${code}" is named twice`;
  }
  if (region && (codes.length > 1 || codes[0] === EVERYWHERE)) yield 'a region needs one country';
}

function* dateFaults({ rule, years, origin, kind }: Line<'days'>) {
  const { shownFrom, shownTo } = yearsIn(years, kind === 'religious');
  const soundYears =
    /^(|old|modern|\d{1,4}-|(old|\d{1,4})?-\d{4})$/.test(years) && shownFrom <= shownTo;
  if (!soundYears) yield `bad years "${years}": write 1960-, 1971-2018, -1990, old or modern`;
  if (!/^\d{0,4}$/.test(origin) || +origin > LAST_YEAR) yield `bad origin "${origin}"`;
  try {
    const falls = everyDateOf(rule).some(({ year }) => year >= shownFrom && year <= shownTo);
    if (soundYears && !falls) yield `rule "${rule}" has no date from ${shownFrom} to ${shownTo}`;
  } catch (error) {
    yield (error as Error).message;
  }
}

function* labelFaults(line: Line<'days'>) {
  const { kind, religion, priority, tone, topics } = line;
  yield* unknown('kind', [kind], KINDS);
  yield* unknown('religion', religion ? [religion] : [], RELIGIONS);
  yield* unknown('tone', [tone], TONES);
  yield* unknown('topic', listIn(topics), TOPICS);
  if (!topics) yield 'no topic';
  if (kind === 'religious' && !religion) yield 'a religious day needs a religion';
  if (kind !== 'religious' && religion) yield 'only a religious day has a religion';
  if (!/^[1-5]$/.test(priority)) yield `bad priority "${priority}": write 1 to 5`;
  else if (kind === 'fun' && +priority > HIGHEST_FUN_PRIORITY) {
    yield `a fun day's priority stops at ${HIGHEST_FUN_PRIORITY}`;
  } else if (isSaint(line) && priority !== '1') yield "a minor saint's day has priority 1";
  if (isSaint(line) && kind !== 'religious') yield "a saint's day is religious";
}

function toRow(line: Line<'days'>): Row {
  const places = listIn(line.countries).join(' ');
  return {
    where: line.where,
    id: line.id,
    name: line.name,
    rule: line.rule,
    kind: line.kind as Kind,
    places,
    region: line.region || null,
    religion: (line.religion || null) as Religion | null,
    saint: isSaint(line),
    moonDependent: ruleFor(line.rule).moonDependent,
    priority: Number(line.priority),
    tone: line.tone as Tone,
    topics: [...new Set(listIn(line.topics))] as Topic[],
    originYear: line.origin ? Number(line.origin) : null,
    otherNames: listIn(line.aka, ';'),
    sources: [...new Set(listIn(line.sources))],
    about: line.about,
    ...readPlaces(places),
    ...yearsIn(line.years, line.kind === 'religious'),
  };
}

/** A worldwide day overlaps every country. Two regions of one country can each keep a day. */
function overlap(one: Row, other: Row): boolean {
  if (one.shownFrom > other.shownTo || other.shownFrom > one.shownTo) return false;
  if (one.region && other.region && one.region !== other.region) return false;
  const shared = one.countries.some((country) => other.countries.includes(country));
  return shared || one.worldwide || other.worldwide;
}

/** Of two duplicates, the first stays. */
function withoutDuplicates(rows: readonly Row[], report: Report): Row[] {
  const byId = new Map<string, Row>();
  const byDay = new Map<string, Row[]>();
  function* duplicateFaults(row: Row) {
    const day = `${row.rule} ${plainWords(row.name).join(' ')}`;
    const alike = byDay.get(day) ?? [];
    const sameId = byId.get(row.id);
    const sameDay = alike.find((other) => overlap(row, other));
    if (sameId) yield `duplicate id "${row.id}", first at ${sameId.where}`;
    else if (sameDay) yield `duplicate day: "${row.id}" is "${sameDay.id}" at ${sameDay.where}`;
    else {
      byId.set(row.id, row);
      byDay.set(day, [...alike, row]);
    }
  }
  const widestFirst = rows.toSorted((a, b) => +b.worldwide - +a.worldwide || +a.saint - +b.saint);
  return sound(widestFirst, duplicateFaults, report);
}

export function readRows(
  lines: readonly Line<'days'>[],
  sources: ReadonlyMap<string, unknown>,
  report: Report
): Row[] {
  function* faultsOf(line: Line<'days'>) {
    if (!/^[a-z0-9]+(-[a-z0-9]+)*$/.test(line.id)) yield `bad id "${line.id}"`;
    if (plainWords(line.name).length === 0) yield 'no name';
    yield* dateFaults(line);
    yield* placeFaults(line);
    yield* labelFaults(line);
    yield* sourceFaults(line.sources, sources);
  }
  return withoutDuplicates(sound(lines, faultsOf, report).map(toRow), report);
}
