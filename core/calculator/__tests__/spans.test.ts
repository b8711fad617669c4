import fc from 'fast-check';

import { EVERY_DAY } from '@/test-utils/dayByDay';

import { readOffset } from '../offset';
import { difference, offsetDate } from '../spans';
import { spanInWords, yearsInWords } from '../words';

const LAST = EVERY_DAY.length - 1;
const anyDay = fc.integer({ min: 0, max: LAST });

test('offsets in days and weeks, and differences, agree with a count day by day', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (i, j) => {
      const [from, to] = [EVERY_DAY[i].date, EVERY_DAY[j].date];
      const weeks = Math.trunc((j - i) / 7);
      expect(offsetDate(from, j - i, 'days')).toEqual({ date: to });
      expect(offsetDate(from, weeks, 'weeks')).toEqual({ date: EVERY_DAY[i + 7 * weeks].date });
      expect(difference(from, to).days).toBe(Math.abs(j - i));
      expect(offsetDate(from, LAST - i + 1, 'days')).toEqual({ most: LAST - i });
      expect(offsetDate(from, -i - 1, 'days')).toEqual({ most: i });
    }),
    { numRuns: 1000 }
  );
});

test('months agree with a walk that counts each return of the day of the month', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (i, j) => {
      const from = EVERY_DAY[i].date;
      const step = Math.sign(j - i);
      let [months, reached] = [0, i];
      for (let k = i; k !== j;) {
        k += step;
        const day = EVERY_DAY[k].date.slice(8);
        const endsShort = day < from.slice(8) && EVERY_DAY[k + 1].date.endsWith('-01');
        if (day === from.slice(8) || endsShort) [months, reached] = [months + 1, k];
      }
      const { inMonths } = difference(from, EVERY_DAY[j].date);
      expect([inMonths.years * 12 + inMonths.months, inMonths.days]).toEqual([
        months,
        Math.abs(j - reached),
      ]);
      expect(offsetDate(from, step * months, 'months')).toEqual({ date: EVERY_DAY[reached].date });
    })
  );
});

const read = (from, direction, amount, unit = 'days') =>
  readOffset({ from, direction, amount, unit });

test.each([
  ['2024-01-31', 'add', ' 30 ', 'days', '2024-03-01'],
  ['2024-01-31', 'add', '+30', 'days', '2024-03-01'],
  ['2000-01-01', 'add', '1,000', 'days', '2002-09-27'],
  ['2024-03-01', 'add', '-30', 'days', '2024-01-31'],
  ['2024-03-01', 'subtract', '30', 'days', '2024-01-31'],
  ['2024-03-01', 'subtract', '-30', 'days', '2024-01-31'],
  ['1900-02-28', 'add', '1', 'days', '1900-03-01'],
  ['2000-02-28', 'add', '1', 'days', '2000-02-29'],
  ['2100-02-28', 'add', '1', 'days', '2100-03-01'],
  ['2024-01-31', 'add', '1', 'months', '2024-02-29'],
  ['2096-02-29', 'add', '4', 'years', '2100-02-28'],
])('%s %s %j %s is %s', (from, direction, amount, unit, date) => {
  expect(read(from, direction, amount, unit).date).toBe(date);
});

test.each([
  ['2100-12-01', 'add', '31', 'days', /ends in 2100.* 30 days/],
  ['1900-01-01', 'add', '9'.repeat(400), 'days', /ends in 2100.* 73,413 days/],
  ['2024-01-31', 'subtract', '125', 'years', /starts in 1900.* 124 years/],
  ['2024-01-31', 'add', '1.5', 'weeks', /whole number/],
])('%s %s is refused with the reason (%#)', (from, direction, amount, unit, reason) => {
  expect(read(from, direction, amount, unit)).toEqual({
    date: null,
    text: expect.stringMatching(reason),
  });
});

test('spans and years are put briefly', () => {
  expect(spanInWords({ years: 1, months: 0, days: 5 })).toBe('1 year, 5 days');
  expect(yearsInWords([2020, 2021, 2022, 2027, 2029, 2030])).toBe('2020–2022, 2027, 2029–2030');
});
