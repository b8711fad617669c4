import { fixtureCatalogue, idsOf, viewerIn } from '@/test-utils/catalogueFixture';
import { INTERESTS } from '@/types/observance.types';

import { interestsNeededBy } from '../interests';
import { groupOf, listDay, topOf } from '../listing';

const DATE = '2027-06-15';
const inNigeria = (options) => viewerIn('NG', { followed: ['GH'], ...options });
const listingOf = (rows, options) => listDay(fixtureCatalogue(rows), DATE, inNigeria(options));

describe('a day', () => {
  it('puts each observance in one group, highest priority first', () => {
    const { groups, hidden } = listingOf([
      { id: 'kenyan', countries: 'KE', priority: 5 },
      { id: 'ghanaian', countries: 'KE GH' },
      { id: 'lesser-home', countries: 'NG', priority: 1 },
      { id: 'shared-home', countries: 'GH NG', priority: 4 },
      { id: 'lesser-world', countries: '* NG' },
      { id: 'movable-world', rule: 'nth:06:tue:3', priority: 3 },
    ]);
    expect(Object.entries(groups).map(([group, list]) => [group, idsOf(list)])).toEqual([
      ['world', ['movable-world', 'lesser-world']],
      ['home', ['shared-home', 'lesser-home']],
      ['followed', ['ghanaian']],
      ['interests', ['kenyan']],
    ]);
    expect(hidden).toEqual([]);
  });

  it('breaks ties by home, then nationwide, then one day, then name', () => {
    const { groups } = listingOf([
      { id: 'a-elsewhere', countries: '* FR' },
      { id: 'z-at-home', countries: '* NG', rule: '06-15|for:3' },
      { id: 'a-regional', countries: 'NG', region: 'Enugu' },
      { id: 'b-week', countries: 'NG', rule: '06-15|for:7' },
      { id: 'd-day', countries: 'NG' },
      { id: 'c-day', countries: 'NG', rule: 'nth:06:tue:3' },
    ]);
    expect(idsOf(groups.world)).toEqual(['z-at-home', 'a-elsewhere']);
    expect(idsOf(groups.home)).toEqual(['c-day', 'd-day', 'b-week', 'a-regional']);
  });

  it('lists the spans that are under way apart, if the viewer sees them', () => {
    const rows = [
      { id: 'month', rule: 'month:06' },
      { id: 'week', rule: '06-09|for:7', priority: 3 },
      { id: 'over', rule: '06-08|for:7' },
      { id: 'fun-month', rule: 'month:06', kind: 'fun' },
    ];
    const listing = listingOf(rows, { interests: ['awareness'] });
    expect(idsOf(listing.running)).toEqual(['week', 'month']);
    expect(topOf(listing, 3)).toEqual([]);
  });
});

describe('interests', () => {
  const rows = [
    { id: 'christmas', kind: 'religious', religion: 'christian', priority: 5 },
    { id: 'epiphany', kind: 'religious', religion: 'christian', priority: 4 },
    { id: 'independence', kind: 'national', countries: 'NG', priority: 5 },
    { id: 'pizza', kind: 'fun', countries: 'US' },
    { id: 'saint', saint: true },
  ];

  it.each([
    [[], ['christmas']],
    [['religious'], ['christmas']],
    [['christian'], ['christmas']],
    [['religious', 'islamic'], ['christmas']],
    [
      ['religious', 'christian'],
      ['christmas', 'epiphany'],
    ],
    [['saints'], ['christmas', 'saint']],
    [
      ['national', 'fun'],
      ['christmas', 'independence', 'pizza'],
    ],
  ])('%j show %j and hide the rest', (interests, shown) => {
    const { groups, hidden } = listingOf(rows, { interests });
    expect(idsOf(Object.values(groups).flat())).toEqual(shown);
    expect([...shown, ...idsOf(hidden)].sort()).toEqual(rows.map(({ id }) => id));
  });

  it.each(['epiphany', 'independence', 'pizza', 'saint'])('%s needs just what Star adds', (id) => {
    const observance = fixtureCatalogue(rows).get(id);
    const needed = interestsNeededBy(observance);
    expect(groupOf(observance, inNigeria({ interests: needed }))).not.toBeNull();
    for (const missing of needed) {
      const interests = INTERESTS.filter((key) => key !== missing);
      expect(groupOf(observance, inNigeria({ interests }))).toBeNull();
    }
  });
});

describe('the top of a day', () => {
  const PLACES = { world: '*', home: 'NG', followed: 'GH', other: 'KE' };
  const rowOf = (id) => ({ id, countries: PLACES[id.split('-')[0]], priority: id.split('-')[1] });

  it.each([
    [
      'keeps a place for a great day at home',
      'world-5-a world-5-b world-5-c home-5',
      3,
      'world-5-a world-5-b home-5',
    ],
    ['prefers home at equal priority', 'world-3 home-3 followed-3', 1, 'home-3'],
    [
      'goes by priority, but lists by group',
      'world-2 world-3 home-1 followed-5',
      2,
      'world-3 followed-5',
    ],
    ['lets other countries only fill', 'other-5 other-4 world-1', 2, 'world-1 other-5'],
    ['is short when the day is', 'home-2', 3, 'home-2'],
  ])('%s', (_, ids, count, expected) => {
    expect(idsOf(topOf(listingOf(ids.split(' ').map(rowOf)), count)).join(' ')).toBe(expected);
  });

  it('reaches past days that are hidden, ended or not kept at home', () => {
    const rows = ['a', 'b', 'c'].flatMap((letter) => [
      { id: `${letter}-fun`, kind: 'fun', priority: 3 },
      { id: `${letter}-ended`, years: '1990-2000', priority: 3 },
      { id: letter },
    ]);
    const listing = listingOf([...rows, { id: 'z', countries: '* NG' }], {
      interests: ['awareness'],
    });
    expect(idsOf(topOf(listing, 3))).toEqual(['z', 'a', 'b']);
  });

  it('passes over a contested day unless it is prominent', () => {
    const contested = ['world-2', 'home-3'].map((id) => ({ ...rowOf(id), tone: 'contested' }));
    const listing = listingOf([...contested, rowOf('other-1')]);
    expect(idsOf(topOf(listing, 3))).toEqual(['home-3', 'other-1']);
  });
});
