import { addDays } from '@/core/dates/civil';
import { yearRange } from '@/core/dates/ranges';
import { listDay } from '@/core/observances/listing';
import { ruleFor } from '@/data/calendars/rules';
import { catalogue } from '@/data/observances/catalogue';
import { viewerIn } from '@/test-utils/catalogueFixture';
import { KINDS } from '@/types/observance.types';

const all = catalogue.all();
const viewer = viewerIn('NG', { interests: KINDS });
const isKeptIn = (id, year) => catalogue.between(id, yearRange(year), viewer).length > 0;
const ids = (observances) => observances.map(({ id }) => id);

test('every year from 2026 to 2100 has over 11,000 observances', () => {
  const rules = [...new Set(all.map(({ rule }) => rule))];
  for (let year = 2026; year <= 2100; year++) {
    const dated = new Set(rules.filter((rule) => ruleFor(rule).inYear(year).length > 0));
    const kept = all.filter(
      ({ rule, firstYear, lastYear }) =>
        dated.has(rule) && (firstYear ?? year) <= year && year <= (lastYear ?? year)
    );
    expect(kept.length).toBeGreaterThan(11_000);
  }
});

describe('2027', () => {
  const kept = all.filter(({ id }) => isKeptIn(id, 2027));

  it("has 5,500 days that are not minor saints'", () => {
    expect(kept.filter(({ saint }) => !saint).length).toBeGreaterThanOrEqual(5500);
  });

  it('has days of their own for 240 countries and territories', () => {
    const own = kept.filter(({ worldwide }) => !worldwide);
    expect(new Set(own.flatMap(({ countries }) => countries)).size).toBeGreaterThanOrEqual(240);
  });

  it('has more than a niche day on every date, under the default interests', () => {
    const dates = Array.from({ length: 365 }, (_, i) => addDays('2027-01-01', i));
    const isBare = (date) =>
      Object.values(listDay(catalogue, date, viewer).groups)
        .flat()
        .every(({ observance }) => observance.priority === 1 || observance.tone === 'contested');
    expect(dates.filter(isBare)).toEqual([]);
  });
});

test('800 days are described, among them all the most prominent', () => {
  const bare = all.filter(({ id }) => !catalogue.notes(id).about);
  expect(all.length - bare.length).toBeGreaterThanOrEqual(800);
  expect(ids(bare.filter(({ priority, worldwide }) => priority >= (worldwide ? 3 : 5)))).toEqual(
    []
  );
});

test("a country's Independence Day counts its anniversaries", () => {
  const days = all.filter(({ name, priority }) => name === 'Independence Day' && priority >= 4);
  expect(days.length).toBeGreaterThan(100);
  expect(ids(days.filter(({ originYear }) => !originYear))).toEqual([]);
});

test('Hindu, Buddhist and Islamic feasts that follow an almanac may differ locally', () => {
  const feasts = all.filter(({ religion }) => ['hindu', 'buddhist', 'islamic'].includes(religion));
  const fixed = feasts.filter(({ moonDependent }) => !moonDependent);
  expect(ids(fixed.filter(({ rule }) => !/^(\d\d-\d\d|pawukon:)/.test(rule)))).toEqual([]);
});

test.each([
  ['ng-independence-day', 1959, 1960],
  ['gh-independence-day', 1956, 1957],
  ['in-republic-day', 1949, 1950],
  ['world-emoji-day', 1990, 2014],
  ['earth-day', 1969, 1970],
  ['world-aids-day', 1987, 1988],
  ['divine-mercy-sunday', 1950, 2000],
  ['ng-isese-day', 1950, 2027],
])('%s is not kept in %i, and is in %i', (id, before, since) => {
  expect([isKeptIn(id, before), isKeptIn(id, since)]).toEqual([false, true]);
});

test('1900 has the old days, and no day of the United Nations or of a campaign', () => {
  const kept = all.filter(({ id, saint }) => !saint && isKeptIn(id, 1900));
  const names = kept.map(({ name }) => name);
  expect(names).toEqual(
    expect.arrayContaining([
      'Labour Day',
      'Halloween',
      'Boxing Day',
      'Thanksgiving Day',
      'Bastille Day',
    ])
  );
  expect(names.filter((name) => /^(World|International) /.test(name))).toEqual([]);
  expect(ids(kept.filter(({ kind }) => kind === 'awareness'))).toEqual([]);
});
