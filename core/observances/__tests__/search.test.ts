import { monthRange, yearRange } from '@/core/dates/ranges';
import { fixtureCatalogue, idsOf, viewerIn } from '@/test-utils/catalogueFixture';

const INDEPENDENCE = { name: 'Independence Day', kind: 'national', priority: 5 };
const catalogue = fixtureCatalogue([
  { id: 'gh', ...INDEPENDENCE, rule: '03-06', countries: 'GH' },
  { id: 'us', ...INDEPENDENCE, rule: '07-04', countries: 'US' },
  { id: 'ci', ...INDEPENDENCE, rule: '08-07', countries: 'CI' },
  { id: 'ng', ...INDEPENDENCE, rule: '10-01', countries: 'NG' },
  { id: 'christmas', name: 'Christmas Day', rule: '12-25', priority: 5, aka: 'Xmas;Рождество' },
  { id: 'jumper', name: 'Christmas Jumper Day', rule: '12-11', priority: 1 },
  { id: 'tide', name: 'Twelve Days of Christmas', rule: '12-25|for:12' },
  { id: 'mothers', name: 'Mother’s Day', rule: 'nth:05:sun:2' },
  { id: 'isese', name: 'Ìṣẹ̀ṣe Day', rule: '08-20' },
  { id: 'teachers', name: 'Teachers’ Day', rule: '10-05', priority: 3 },
  { id: 'tea', name: 'International Tea Day', rule: '05-21' },
  { id: 'holi-eve', name: 'Holi Eve', rule: '03-21', priority: 3 },
  { id: 'holi', name: 'Holi', rule: '03-22' },
  { id: 'empire', name: 'Empire Day', rule: '05-24', years: '1902-1958' },
  { id: 'stephen', name: 'Saint Stephen’s Day', rule: '12-26' },
  { id: 'labour', name: 'Labour Day', rule: '05-01', countries: '* GH NG', priority: 5 },
  { id: 'expo', name: 'Expo', rule: 'dates:2021-10-01,2025-04-13' },
  { id: 'eid', name: 'Eid al-Fitr', rule: 'hijri:10-1', aka: 'Small Sallah' },
]);

const FEBRUARY = monthRange('2027-02-01');
const search = (query, range = FEBRUARY, limit = 50) =>
  catalogue.search(query, range, viewerIn('NG', { followed: ['CI'], interests: [] }), limit);
const datesOf = (occurrences) => occurrences.map(({ date }) => date);

it.each([
  ['XMAS', ['christmas']],
  ['рожд', ['christmas']],
  ['sallah', ['eid']],
  ['fitr eid', ['eid']],
  ["mother's", ['mothers']],
  ['  mothers   d', ['mothers']],
  ['isese', ['isese']],
  ['nigeria independence', ['ng']],
  ['nigerian independence', ['ng']],
  ['Ghana’s independence', ['gh']],
  ['the independence day of ghana', ['gh']],
  ['St. Stephen', ['stephen']],
  ['saint st', ['stephen']],
  ['ghana', ['gh', 'labour']],
  ['independence gh', ['gh']],
  ['ivory coast', ['ci']],
  ['côte', ['ci']],
  ['usa', ['us']],
  ['ghana christmas', []],
  ['dependence', []],
  ['', []],
  [' ;|.* ', []],
  ['🎄', []],
])('"%s" finds %j, whatever the interests', (query, ids) => {
  expect(idsOf(search(query).elsewhere)).toEqual(ids);
});

it.each([
  ['home, then followed countries', 'independence', ['ng', 'ci', 'gh', 'us']],
  ['priority', 'christm', ['christmas', 'tide', 'jumper']],
  ['whole words', 'tea', ['tea', 'teachers']],
  ['an exact name', 'holi', ['holi', 'holi-eve']],
])('ranks by %s', (_, query, ids) => {
  expect(idsOf(search(query).elsewhere)).toEqual(ids);
});

it('counts another name as exact, but not the same words in another order', () => {
  const rivals = fixtureCatalogue([
    { id: 'reversed', name: 'Yam New', priority: 3 },
    { id: 'other-name', name: 'Iri Ji', aka: 'New Yam' },
  ]);
  const { elsewhere } = rivals.search('new yam', FEBRUARY, viewerIn('NG'), 5);
  expect(idsOf(elsewhere)).toEqual(['other-name', 'reversed']);
});

it('lists the range by date and then rank', () => {
  const { inRange, elsewhere } = search('christmas', monthRange('2027-12-01'));
  expect(idsOf(inRange)).toEqual(['jumper', 'christmas', 'tide']);
  expect(elsewhere).toEqual([]);
});

it('counts a span that runs into the range', () => {
  const { inRange, elsewhere } = search('christmas', { from: '2027-01-05', to: '2027-01-05' });
  expect(inRange).toMatchObject([{ date: '2026-12-25', endDate: '2027-01-05' }]);
  expect(datesOf(elsewhere)).toEqual(['2027-12-25', '2027-12-11']);
});

it('searches a range that crosses New Year', () => {
  const { inRange } = search('independence', { from: '2026-10-01', to: '2027-03-06' });
  expect(datesOf(inRange)).toEqual(['2026-10-01', '2027-03-06']);
});

it('gives other matches their next date, or else their last', () => {
  expect(datesOf(search('mothers').elsewhere)).toEqual(['2027-05-09']);
  expect(datesOf(search('empire', yearRange(1900)).elsewhere)).toEqual(['1902-05-24']);
  expect(datesOf(search('empire').elsewhere)).toEqual(['1958-05-24']);
  expect(datesOf(search('expo', yearRange(2023)).elsewhere)).toEqual(['2025-04-13']);
  expect(datesOf(search('expo').elsewhere)).toEqual(['2025-04-13']);
});

it('lists a feast twice in a year that has it twice', () => {
  expect(idsOf(search('eid', yearRange(2033)).inRange)).toEqual(['eid', 'eid']);
});

it('keeps the best matches at the limit, and says when it cut some', () => {
  expect(idsOf(search('independence', yearRange(2027), 2).inRange)).toEqual(['ci', 'ng']);
  for (const range of [FEBRUARY, yearRange(2027)]) {
    expect([3, 4].map((limit) => search('independence', range, limit).more)).toEqual([true, false]);
  }
});
