import { COUNTRY_NAMES } from '../names';
import { regionsOf } from '../regions';
import { weekendHistory } from '../weekends';

const weekendOn = (country, region, date) =>
  weekendHistory(country, region).findLast(({ from }) => from <= date).days;

test.each([
  ['NG', null, '1900-01-01', [6, 0]],
  ['AE', null, '2021-12-17', [5, 6]],
  ['AE', null, '2022-01-07', [6, 0]],
  ['BN', null, '2027-01-01', [5, 0]],
  ['MY', 'MY-01', '2024-12-27', [5, 6]],
  ['MY', 'MY-01', '2025-01-03', [6, 0]],
  ['MY', 'MY-10', '2024-12-27', [6, 0]],
])('the weekend of %s (%s) on %s is %j', (country, region, date, days) => {
  expect(weekendOn(country, region, date)).toEqual(days);
});

test('every weekend history starts in 1900 and ascends', () => {
  for (const country of Object.keys(COUNTRY_NAMES)) {
    for (const region of [null, ...regionsOf(country).map(({ code }) => code)]) {
      const dates = weekendHistory(country, region).map(({ from }) => from);
      expect(dates[0]).toBe('1900-01-01');
      expect(dates).toEqual([...new Set(dates)].sort());
    }
  }
});

test('regions have ISO 3166-2 codes and sort without regard to accents', () => {
  expect(regionsOf('GB')).toEqual([
    { code: 'GB-ENG', name: 'England' },
    { code: 'GB-NIR', name: 'Northern Ireland' },
    { code: 'GB-SCT', name: 'Scotland' },
    { code: 'GB-WLS', name: 'Wales' },
  ]);
  expect(regionsOf('FI')[0].name).toBe('Åland');
  expect(regionsOf('NG')).toEqual([]);
});
