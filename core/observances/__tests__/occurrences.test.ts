import { addDays } from '@/core/dates/civil';
import { datesIn, yearRange } from '@/core/dates/ranges';
import { fixtureCatalogue, idsOf, viewerIn } from '@/test-utils/catalogueFixture';

import { sightingKey } from '../occurrences';

const ANYONE = viewerIn(null);
const ISLAMIC = { kind: 'religious', religion: 'islamic' };

/** The occurrences that begin in a year, found by looking at each of its days. */
const seenIn = (catalogue, id, year, viewer = ANYONE) =>
  datesIn(yearRange(year))
    .flatMap((date) => catalogue.on(date, viewer))
    .filter(({ observance }) => observance.id === id);

describe('a row', () => {
  const name = 'Ìrì Jí `${ọhụrụ}` \\ "day",';
  const catalogue = fixtureCatalogue(
    [
      { id: 'plain' },
      {
        id: 'yam',
        name,
        kind: 'religious',
        religion: 'african-traditional',
        countries: 'NG',
        region: 'Mbaisé',
        tone: 'festive',
        topics: 'food faith',
        years: '1946-2090',
        origin: 1945,
        aka: 'Iwa Ji; Ike Ji',
        about: 'It’s for the new yam.',
      },
    ],
    { retired: ['oldest older', 'older yam', 'gone'] }
  );

  it('comes through whole', () => {
    expect(catalogue.get('yam')).toEqual({
      id: 'yam',
      name,
      kind: 'religious',
      rule: '06-15',
      worldwide: false,
      countries: ['NG'],
      region: 'Mbaisé',
      religion: 'african-traditional',
      saint: false,
      moonDependent: false,
      priority: 2,
      tone: 'festive',
      topics: ['food', 'faith'],
      firstYear: 1946,
      lastYear: 2090,
      originYear: 1945,
    });
    expect(catalogue.notes('yam')).toMatchObject({
      about: 'It’s for the new yam.',
      otherNames: ['Iwa Ji', 'Ike Ji'],
      sources: [{ title: 'Gazette', url: 'https://gazette.example' }],
    });
    expect(catalogue.notes('plain')).toMatchObject({ about: null, otherNames: [] });
  });

  it('answers to the ids that it replaced', () => {
    expect(catalogue.get('oldest').id).toBe('yam');
    expect(catalogue.next('older', '2027-06-16', ANYONE).date).toBe('2028-06-15');
  });

  it.each(['gone', 'unheard-of', '', 'constructor'])('is not found as "%s"', (id) => {
    expect(catalogue.get(id)).toBeNull();
    expect(catalogue.next(id, '2027-01-01', ANYONE)).toBeNull();
    expect(catalogue.notes(id).sources).toEqual([]);
  });
});

describe('years', () => {
  it.each([
    [{ years: '1960-' }, 1960, 2100, 1960],
    [{ years: '1776-' }, 1900, 2100, 1776],
    [{ years: '1971-2018' }, 1971, 2018, 1971],
    [{ years: 'old' }, 1900, 2100, null],
    [{ years: 'old-1958' }, 1900, 1958, null],
    [{ years: '' }, 2020, 2100, null],
    [{ years: '-1990' }, 1990, 1990, null],
    [{ years: '', ...ISLAMIC }, 1900, 2100, null],
    [{ years: '-1990', ...ISLAMIC }, 1900, 1990, null],
  ])('%j show from %i to %i', (cells, first, last, firstYear) => {
    for (const rule of ['06-15', '06-14|+1']) {
      const catalogue = fixtureCatalogue([{ id: 'day', rule, ...cells }]);
      const shows = (year) => catalogue.on(`${year}-06-15`, ANYONE).length;
      expect([first - 1, first, last, last + 1].map(shows)).toEqual([0, 1, 1, 0]);
      expect(catalogue.get('day').firstYear).toBe(firstYear);
      expect(catalogue.next('day', '1900-01-01', ANYONE).date).toBe(`${first}-06-15`);
      expect(catalogue.next('day', `${last}-06-16`, ANYONE)).toBeNull();
    }
  });

  it('without a leap day are passed over', () => {
    const catalogue = fixtureCatalogue([{ id: 'leap', rule: '02-29' }]);
    expect(seenIn(catalogue, 'leap', 2027)).toEqual([]);
    expect(catalogue.next('leap', '2024-03-01', ANYONE).date).toBe('2028-02-29');
    expect(catalogue.next('leap', '2096-03-01', ANYONE)).toBeNull();
  });
});

describe('a span over New Year', () => {
  const catalogue = fixtureCatalogue([{ id: 'kwanzaa', rule: '12-26..01-01', years: '1966-2030' }]);

  it.each([
    ['2026-12-25', 0, 0],
    ['2026-12-26', 1, 0],
    ['2026-12-27', 0, 1],
    ['2027-01-01', 0, 1],
    ['2027-01-02', 0, 0],
    ['1966-01-01', 0, 0],
    ['2031-01-01', 0, 1],
  ])('on %s begins %i times and runs %i', (date, beginning, running) => {
    expect(catalogue.on(date, ANYONE)).toHaveLength(beginning);
    expect(catalogue.running(date, ANYONE)).toHaveLength(running);
  });

  it('is next on its first day, not while it runs', () => {
    expect(catalogue.next('kwanzaa', '2026-12-26', ANYONE).endDate).toBe('2027-01-01');
    expect(catalogue.next('kwanzaa', '2027-01-01', ANYONE).date).toBe('2027-12-26');
  });
});

// By Umm al-Qura, Ramadan 1446 began on 2025-03-01 and Shawwal on 2025-03-30.
describe('moved dates', () => {
  const catalogue = fixtureCatalogue(
    [
      { id: 'eid', rule: 'hijri:10-1', ...ISLAMIC },
      { id: 'ramadan', rule: 'hijri:9-1..hijri:10-1|-1', ...ISLAMIC },
      { id: 'durbar', rule: 'hijri:10-1|for:3', ...ISLAMIC },
      { id: 'heroes', countries: 'GH' },
      { id: 'fair', rule: '12-20|for:3' },
      { id: 'opening', rule: '01-05' },
    ],
    {
      announced: [
        'eid PK 2025-03-31',
        'ramadan PK 2025-03-02',
        'heroes GH 2025-06-16',
        'fair * 2026-01-20',
        'fair KE 2025-12-21',
        'opening * 2025-12-05',
      ],
    }
  );
  const sighted = (home, id, ruleDate, date) =>
    viewerIn(home, { sightings: { [sightingKey(id, ruleDate)]: date } });

  function expectOnly(id, viewer, expected) {
    expect(seenIn(catalogue, id, 2025, viewer)).toMatchObject([expected]);
    expect(catalogue.next(id, expected.date, viewer)).toMatchObject(expected);
    if (!expected.endDate) return;
    expect(idsOf(catalogue.running(expected.endDate, viewer))).toContain(id);
    expect(idsOf(catalogue.running(addDays(expected.endDate, 1), viewer))).not.toContain(id);
  }

  it('follow an announcement only where it was made', () => {
    expectOnly('eid', viewerIn('PK'), {
      date: '2025-03-31',
      ruleDate: '2025-03-30',
      basis: 'announced',
    });
    expectOnly('eid', viewerIn('NG', { followed: ['PK'] }), { date: '2025-03-30', basis: 'rule' });
  });

  it("follow a country's announcement of its own day everywhere", () => {
    expectOnly('heroes', viewerIn('NG'), { date: '2025-06-16', basis: 'announced' });
    expect(catalogue.next('heroes', '2025-06-17', ANYONE).date).toBe('2026-06-15');
  });

  it("prefer home's announcement to the world's", () => {
    expectOnly('fair', viewerIn('KE'), { date: '2025-12-21', endDate: '2025-12-23' });
  });

  it('can cross New Year either way', () => {
    const datesOf = (id, year) => seenIn(catalogue, id, year).map(({ date }) => date);
    expect(datesOf('fair', 2025)).toEqual([]);
    expect(datesOf('fair', 2026)).toEqual(['2026-01-20', '2026-12-20']);
    expect(catalogue.next('fair', '2026-01-01', ANYONE).endDate).toBe('2026-01-22');
    expect(datesOf('opening', 2025)).toEqual(['2025-01-05', '2025-12-05']);
    expect(datesOf('opening', 2026)).toEqual([]);
  });

  it.each([
    ['NG', '2025-03-28', '2025-03-28', 'user'],
    ['NG', '2025-04-01', '2025-04-01', 'user'],
    ['NG', '2025-04-02', '2025-03-30', 'rule'],
    ['PK', '2025-03-30', '2025-03-30', 'user'],
    ['PK', '2025-04-02', '2025-04-02', 'user'],
    ['PK', '2025-04-03', '2025-03-31', 'announced'],
  ])('in %s take a sighting on %s as %s', (home, seen, date, basis) => {
    expectOnly('eid', sighted(home, 'eid', '2025-03-30', seen), { date, basis });
  });

  it('ignore a sighting of a day that no moon decides', () => {
    expectOnly('heroes', sighted('GH', 'heroes', '2025-06-15', '2025-06-14'), {
      date: '2025-06-16',
    });
  });

  it('keep the length of a span that has one', () => {
    const viewer = sighted('NG', 'durbar', '2025-03-30', '2025-03-31');
    expectOnly('durbar', viewer, { date: '2025-03-31', endDate: '2025-04-02' });
  });

  it.each([
    [
      'its own sighting',
      sighted('NG', 'ramadan', '2025-03-01', '2025-02-28'),
      '2025-02-28',
      '2025-03-29',
    ],
    [
      "Eid's sighting",
      sighted('NG', 'eid', '2025-03-30', '2025-03-31'),
      '2025-03-01',
      '2025-03-30',
    ],
    ['announcements', viewerIn('PK'), '2025-03-02', '2025-03-30'],
  ])('end Ramadan on the eve of Eid after %s', (_, viewer, date, endDate) => {
    expectOnly('ramadan', viewer, { date, endDate });
  });
});
