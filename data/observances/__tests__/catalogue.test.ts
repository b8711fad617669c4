import fc from 'fast-check';

import {
  addDays,
  clampToCovered,
  FIRST_DATE,
  fromDayNumber,
  LAST_DATE,
  toDayNumber,
  yearOf,
} from '@/core/dates/civil';
import { yearRange } from '@/core/dates/ranges';
import { listDay, topOf } from '@/core/observances/listing';
import { openDates } from '@/core/observances/patterns';
import { indexWords, queryWords } from '@/core/observances/words';
import { ruleFor } from '@/data/calendars/rules';
import { searchableCountries } from '@/scripts/catalogue/countryNames';
import { linesOf, listIn, readFiles, ROOT } from '@/scripts/catalogue/tables';
import { anyDate } from '@/test-utils/arbitraries';
import { idsOf, viewerIn } from '@/test-utils/catalogueFixture';
import { INTERESTS } from '@/types/observance.types';
import { memoize } from '@/utils/memoize';

import { catalogue } from '../catalogue';
import { CATALOGUE_COUNTS, CATALOGUE_SOURCES } from '../credits';
import { schedules } from '../generated/schedules';

const files = readFiles(ROOT);
const refuse = (where, fault) => {
  throw new Error(`${where}: ${fault}`);
};
const lines = linesOf(files, 'days', refuse);
const announcedIds = new Set(linesOf(files, 'announced', refuse).map(({ id }) => id));
const viewer = viewerIn('NG');

function isKept({ years, kind }, year) {
  const [first, last] = years.split('-');
  const isOld = first === 'old' || (kind === 'religious' && first !== 'modern');
  const assumed = isOld ? 1900 : Math.min(2020, last || 2020);
  return year >= Math.max(Number(first) || assumed, 1900) && year <= (last || 2100);
}

/** The plain way, with no compiled form. Days that announcements move are tested on fixtures. */
const expand = memoize((year) => {
  const datesOf = memoize(
    (rule) =>
      ruleFor(rule)
        .inYear(year)
        .map(({ start, end }) => [start, end].map(fromDayNumber)),
    Infinity
  );
  return lines
    .filter((line) => isKept(line, year) && !announcedIds.has(line.id))
    .flatMap(({ id, rule }) => datesOf(rule).map(([date, endDate]) => ({ id, date, endDate })));
}, 4);

function expandedOver({ from, to }) {
  const years = new Set([yearOf(from) - 1, yearOf(from), yearOf(to)]);
  return [...years].flatMap((year) =>
    expand(year).filter(({ date, endDate }) => date <= to && endDate >= from)
  );
}

const summary = (found) =>
  found
    .map(({ observance, id = observance.id, date, endDate }) => [id, date, endDate])
    .filter(([id]) => !announcedIds.has(id))
    .map((cells) => cells.join(' '))
    .sort();

describe('the compiled catalogue, against its files (after `npm run catalogue`)', () => {
  it('finds every row by its id, with its notes', () => {
    const differing = lines.filter(({ id, name, rule, about, aka }) => {
      const notes = catalogue.notes(id);
      const compiled = [
        catalogue.get(id)?.name,
        catalogue.get(id)?.rule,
        notes.about,
        notes.otherNames,
      ];
      return compiled.join() !== [name, rule, about, listIn(aka, ';')].join();
    });
    expect(differing.slice(0, 5)).toEqual([]);
    expect(CATALOGUE_COUNTS.observances).toBe(lines.length);
    expect(CATALOGUE_SOURCES).toEqual(expect.arrayContaining(catalogue.notes('diwali').sources));
  });

  it('has the same days beginning and running on any date', () => {
    const agrees = (first) => {
      for (let ahead = 0; ahead < 10; ahead++) {
        const day = clampToCovered(addDays(first, ahead));
        const all = expandedOver({ from: day, to: day });
        expect(summary(catalogue.on(day, viewer))).toEqual(
          summary(all.filter(({ date }) => date === day))
        );
        expect(summary(catalogue.running(day, viewer))).toEqual(
          summary(all.filter(({ date }) => date < day))
        );
      }
    };
    const examples = [['1900-01-01'], ['2028-02-24'], ['2032-12-27'], ['2100-12-24']];
    fc.assert(fc.property(anyDate, agrees), { numRuns: 30, examples, endOnFailure: true });
  });

  it('has every date of every rule', () => {
    const everyYear = Array.from({ length: 201 }, (_, i) => 1900 + i);
    const datesOf = openDates(schedules);
    const differing = schedules.rules.split('\n').filter((rule, page) => {
      if (schedules.firstLines[page] === schedules.firstLines[page + 1]) return false;
      const compiled = datesOf(page, toDayNumber(FIRST_DATE), toDayNumber(LAST_DATE));
      const evaluated = everyYear.flatMap((year) => ruleFor(rule).inYear(year));
      return JSON.stringify(compiled) !== JSON.stringify(evaluated);
    });
    expect(differing).toEqual([]);
  });

  it('finds the same top of a day as listing all of it does', () => {
    const country = fc.constantFrom('NG', 'GH', 'US', 'GB', 'IN', 'FR', 'RU', 'JP', 'IT', 'PH');
    const agrees = (first, [home = null, ...followed], interests) => {
      const other = viewerIn(home, { followed, interests });
      for (let ahead = 0; ahead < 10; ahead++) {
        const listing = listDay(catalogue, clampToCovered(addDays(first, ahead)), other);
        const whole = { groups: listing.groups };
        for (const count of [1, 3]) {
          expect(idsOf(topOf(listing, count))).toEqual(idsOf(topOf(whole, count)));
        }
      }
    };
    const anyInterests = fc.oneof(fc.constant(INTERESTS), fc.subarray([...INTERESTS]));
    fc.assert(fc.property(anyDate, fc.uniqueArray(country), anyInterests, agrees));
  });

  it('searches as reading every row would, and a limit keeps the best', () => {
    const countryNames = new Map(searchableCountries());
    const wordsOf = lines.map(({ name, aka, countries }) =>
      indexWords([name, aka, ...listIn(countries).map((code) => countryNames.get(code))].join(' '))
    );
    const anyQuery = fc
      .tuple(
        fc.nat(lines.length - 1),
        fc.integer({ min: 2, max: 9 }),
        fc.array(fc.nat(), { minLength: 1, maxLength: 2 })
      )
      .map(([row, length, picks]) =>
        picks.map((pick) => wordsOf[row][pick % wordsOf[row].length].slice(0, length))
      )
      .map((words) => queryWords(words.join(' ')).terms)
      .filter((terms) => /^\w\w[\w ]*$/.test(terms.join(' ')));
    const anyRange = fc.oneof(
      anyDate.map((date) => yearRange(yearOf(date))),
      fc
        .tuple(anyDate, fc.nat(40))
        .map(([from, days]) => ({ from, to: clampToCovered(addDays(from, days)) }))
    );

    const agrees = (terms, range) => {
      const matches = (_, row) =>
        terms.every((term) => wordsOf[row].some((word) => word.startsWith(term)));
      const ids = new Set(lines.filter(matches).map(({ id }) => id));
      const searchFor = (limit) => catalogue.search(terms.join(' '), range, viewer, limit);
      const { inRange, elsewhere } = searchFor(lines.length * 2);
      expect([...new Set(idsOf([...inRange, ...elsewhere]))].sort()).toEqual([...ids].sort());
      expect(summary(inRange)).toEqual(
        summary(expandedOver(range).filter(({ id }) => ids.has(id)))
      );
      expect(idsOf(searchFor(10).elsewhere)).toEqual(idsOf(elsewhere.slice(0, 10)));
    };
    fc.assert(fc.property(anyQuery, anyRange, agrees), { numRuns: 25, endOnFailure: true });
  });
});
