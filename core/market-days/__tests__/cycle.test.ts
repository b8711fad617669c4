import fc from 'fast-check';

import { addDays } from '@/core/dates/civil';
import { marketCycle } from '@/data/marketCycle';
import { anyDate } from '@/test-utils/arbitraries';

// Dates that communities named with their market day in festival notices and programmes.
test.each([
  ['2009-04-15', 'eke', 'Arondizuogu (Imo)'],
  ['2012-02-18', 'nkwo', 'Nri (Anambra)'],
  ['2015-10-01', 'eke', 'Onitsha (Anambra)'],
  ['2017-09-24', 'eke', 'Arochukwu (Abia)'],
  ['2018-03-29', 'afo', 'a printed Igbo calendar'],
  ['2021-09-01', 'afo', 'Arochukwu (Abia)'],
  ['2021-10-09', 'eke', 'Aguleri (Anambra)'],
  ['2024-04-08', 'eke', 'Arondizuogu (Imo)'],
  ['2024-08-26', 'eke', 'Afikpo (Ebonyi)'],
  ['2024-09-28', 'orie', 'Ebem Ohafia (Abia)'],
  ['2025-09-23', 'orie', 'Arochukwu (Abia)'],
])('%s is %s, as in %s', (date, day) => {
  expect(marketCycle.on(date)).toBe(day);
});

test('each day follows the last without a break, before the anchor too', () => {
  const following = { eke: 'orie', orie: 'afo', afo: 'nkwo', nkwo: 'eke' };
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(marketCycle.on(addDays(date, 1))).toBe(following[marketCycle.on(date)]);
    })
  );
});

test('counts the days to a market day', () => {
  expect(
    ['eke', 'orie', 'afo', 'nkwo'].map((day) => marketCycle.daysUntil('2024-09-28', day))
  ).toEqual([3, 0, 1, 2]);
});
