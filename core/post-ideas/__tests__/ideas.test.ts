import { fixtureCatalogue, idsOf, viewerIn } from '@/test-utils/catalogueFixture';

import { ideasForWeekAfter, ideasOn } from '../ideas';

const DAY = '2027-06-15';

const sourcesOf = (rows, { viewer = viewerIn('NG'), audience = null, holidays = [] } = {}) => ({
  catalogue: fixtureCatalogue(rows),
  viewer,
  audience,
  holidaysOn: (date) => holidays.filter((holiday) => holiday.date === date),
});

const holiday = (key, rest) => ({
  countryCode: 'NG',
  date: DAY,
  name: key,
  dayOff: true,
  key,
  ...rest,
});

const scoresOf = (ideas) => ideas.map(({ observance, score }) => [observance.id, score]);

test('the score is twice the priority, 3 for worldwide, 2 for home and 1 for an interest', () => {
  const rows = [
    { id: 'world', priority: 4 },
    { id: 'world-and-home', priority: 4, countries: '* NG' },
    { id: 'ng-home', priority: 4, countries: 'NG' },
    { id: 'gh-followed', priority: 4, countries: 'GH' },
    { id: 'unasked', priority: 5, kind: 'international' },
  ];
  const viewer = viewerIn('NG', { followed: ['GH'], interests: ['awareness'] });
  expect(scoresOf(ideasOn(DAY, sourcesOf(rows, { viewer })))).toEqual([
    ['world-and-home', 14],
    ['unasked', 13],
    ['world', 12],
    ['ng-home', 11],
    ['gh-followed', 9],
  ]);
});

test('other countries offer fun and awareness days; hidden and contested days never come', () => {
  const rows = [
    { id: 'us-fun', kind: 'fun', countries: 'US' },
    { id: 'us-national', kind: 'national', countries: 'US' },
    { id: 'us-campaign', kind: 'awareness', countries: 'US' },
    { id: 'ng-regatta', kind: 'national', countries: 'NG', region: 'Bayelsa', priority: 2 },
    { id: 'disputed', tone: 'contested' },
    { id: 'feast', kind: 'religious', religion: 'hindu' },
  ];
  const viewer = viewerIn('NG', { interests: ['fun', 'national', 'awareness', 'religious'] });
  const sources = sourcesOf(rows, { viewer, holidays: [holiday('disputed')] });
  expect(idsOf(ideasOn(DAY, sources)).sort()).toEqual(['ng-regatta', 'us-campaign', 'us-fun']);
  expect(idsOf(ideasOn(DAY, { ...sources, audience: 'business' }))).toEqual(['us-fun']);
});

test('a public holiday has priority 5 and counts once with its observance', () => {
  const holidays = [
    holiday('ng-day'),
    holiday('lieu', { substitute: true }),
    holiday('banks', { dayOff: false }),
    holiday('grief', { name: 'National Day of Mourning', countryCode: 'GH' }),
  ];
  const ideas = ideasOn(DAY, sourcesOf([{ id: 'ng-day', countries: 'NG' }], { holidays }));
  expect(scoresOf(ideas)).toEqual([
    ['ng-day', 13],
    ['grief', 11],
  ]);
  expect(ideas[1].observance.tone).toBe('solemn');
});

test.each(['solemn', 'contested'])(
  'a %s remembrance at home silences small festive days',
  (tone) => {
    const rows = [
      { id: 'ng-vigil', countries: 'NG', tone, topics: 'remembrance', priority: 2 },
      { id: 'chefs', kind: 'fun', tone: 'festive', priority: 3 },
      { id: 'mothers', tone: 'festive', priority: 4 },
      { id: 'statistics', tone: 'neutral', priority: 2 },
    ];
    const idsIn = (home) =>
      idsOf(ideasOn(DAY, sourcesOf(rows, { viewer: viewerIn(home), audience: 'business' })));
    expect(idsIn('NG')).toEqual(['mothers', 'statistics']);
    expect(idsIn('GH')).toEqual(['mothers', 'chefs', 'statistics']);
  }
);

test('the week is the next seven days, and ties go to home, then date, then name', () => {
  const rows = [
    { id: 'today' },
    { id: 'eighth', rule: '06-23' },
    { id: 'us-b', rule: '06-16', priority: 3, kind: 'fun', countries: 'US' },
    { id: 'us-c', rule: '06-16', priority: 3, kind: 'fun', countries: 'US' },
    { id: 'us-a', rule: '06-17', priority: 3, kind: 'fun', countries: 'US' },
    { id: 'ng-z', rule: '06-22', priority: 2, countries: 'NG' },
  ];
  expect(idsOf(ideasForWeekAfter(DAY, sourcesOf(rows)))).toEqual(['ng-z', 'us-b', 'us-c', 'us-a']);
});

test('a day has five picks and a week ten', () => {
  const sources = sourcesOf([...'abcdefghijkl'].map((id) => ({ id })));
  expect(ideasOn(DAY, sources)).toHaveLength(5);
  expect(ideasForWeekAfter('2027-06-14', sources)).toHaveLength(10);
  expect(ideasForWeekAfter('2100-12-31', sources)).toEqual([]);
});

test.each([
  ['business', ['beer', 'eid', 'maths', 'ng-census']],
  ['creator', ['beer', 'eid', 'maths']],
  ['church', ['apostle', 'ng-census']],
  ['school', ['eid', 'maths', 'ng-census']],
])('a %s sees fewer days, with the same scores', (audience, ids) => {
  const rows = [
    { id: 'beer', kind: 'fun', topics: 'food' },
    { id: 'maths', kind: 'fun', topics: 'science' },
    { id: 'eid', kind: 'religious', religion: 'islamic', priority: 5 },
    { id: 'apostle', kind: 'religious', religion: 'christian' },
    { id: 'ng-census', kind: 'national', countries: 'NG' },
  ];
  const narrowed = ideasOn(DAY, sourcesOf(rows, { audience }));
  expect(idsOf(narrowed).sort()).toEqual(ids);
  expect(scoresOf(ideasOn(DAY, sourcesOf(rows)))).toEqual(
    expect.arrayContaining(scoresOf(narrowed))
  );
});
