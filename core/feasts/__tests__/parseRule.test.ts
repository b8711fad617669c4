import fc from 'fast-check';
import { RRule, Weekday } from 'rrule';

import { ruleFor } from '@/data/calendars/rules';
import { ruleDates } from '@/test-utils/ruleDates';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const anyYear = fc.integer({ min: 1900, max: 2100 });

test.each([
  ['10-01', 2027, ['2027-10-01']],
  ['02-29', 2028, ['2028-02-29']],
  ['02-29', 2100, []],
  ['01-01', 1900, ['1900-01-01']],
  ['12-31', 2100, ['2100-12-31']],
  ['month:02', 2028, ['2028-02-01..2028-02-29']],
  ['day:256', 2027, ['2027-09-13']],
  ['day:256', 2028, ['2028-09-12']],
  ['day:366', 2027, []],
  ['nth:05:sun:2', 2027, ['2027-05-09']],
  ['nth:02:mon:5', 2027, []],
  ['easter+49', 2027, ['2027-05-16']],
  ['orthodox-easter-2', 2027, ['2027-04-30']],
  ['dates:2027-09-03,2026-09-14,2027-01-02', 2027, ['2027-01-02', '2027-09-03']],
  ['dates:2026-09-14', 2027, []],
  ['nth:11:thu:4|+1', 2027, ['2027-11-26']],
  ['12-31|+1', 1900, ['1900-01-01']],
  ['01-01|-1', 2100, ['2100-12-31']],
  ['11-27|next:sun', 2027, ['2027-11-28']],
  ['11-27|next:sun', 2022, ['2022-11-27']],
  ['05-24|prev:mon', 2026, ['2026-05-18']],
  ['05-24|prev:mon', 2027, ['2027-05-24']],
  // Christmas was a Saturday in 2021 and a Sunday in 2022.
  ['12-25|sat+1|sun+1', 2021, ['2021-12-26']],
  ['12-25|sat+1|sun+1', 2022, ['2022-12-26']],
  ['12-25|sat+1|sun+1', 2023, ['2023-12-25']],
  ['12-25|sat+1|+7|sun+1', 2022, ['2022-01-03']],
  ['01-01|sat-1', 2021, ['2021-01-01', '2021-12-31']],
  ['01-01|sat-1', 2022, []],
  ['nth:11:mon:1|+1|every:4:2024', 1960, ['1960-11-08']],
  ['nth:11:mon:1|+1|every:4:2024', 2027, []],
  ['nth:05:sun:-1|avoid:easter+49:+7', 2023, ['2023-06-04']],
  ['nth:05:sun:-1|avoid:easter+49:+7', 2024, ['2024-05-26']],
  ['nth:03:sat:-1|avoid:easter-1:-7', 2024, ['2024-03-23']],
  ['12-26|for:7', 2027, ['2027-12-26..2028-01-01']],
  ['02-01..02-07', 2027, ['2027-02-01..2027-02-07']],
  ['12-25..01-05', 2100, ['2100-12-25..2101-01-05']],
  ['easter-46..easter-1', 2027, ['2027-02-10..2027-03-27']],
  ['hijri:9-1..hijri:10-1|-1', 2027, ['2027-02-08..2027-03-08']],
  ['02-01..02-29', 2027, []],
  ['05-29;2019=06-12', 2018, ['2018-05-29']],
  ['05-29;2019=06-12', 2019, ['2019-06-12']],
  ['01-01;1950=02-02|for:2;2000=03-03', 1999, ['1999-02-02..1999-02-03']],
])('%s in %i is %j', (rule, year, dates) => {
  expect(ruleDates(rule, year)).toEqual(dates);
});

test('an nth weekday agrees with rrule', () => {
  const nths = fc.constantFrom(-5, -2, -1, 1, 2, 3, 4, 5);
  const months = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(anyYear, months, fc.nat(6), nths, (year, month, weekday, nth) => {
      const expected = new RRule({
        freq: RRule.MONTHLY,
        byweekday: new Weekday(weekday, nth),
        dtstart: new Date(Date.UTC(year, month - 1, 1)),
        until: new Date(Date.UTC(year, month, 0)),
      }).all();
      expect(ruleDates(`nth:${month}:${WEEKDAYS[weekday]}:${nth}`, year)).toEqual(
        expected.map((date) => date.toISOString().slice(0, 10))
      );
    })
  );
});

test('a move across New Year loses and doubles nothing', () => {
  const bases = fc.constantFrom(
    '12-31',
    'easter',
    'hijri:10-1',
    'hindu:10-1',
    'hindu-solar-star:9-7',
    'pawukon:1',
    'sun:270@-12',
    'full-moon:01@+14'
  );
  const years = fc.integer({ min: 1901, max: 2099 });
  fc.assert(
    fc.property(bases, years, fc.integer({ min: -360, max: 360 }), (base, year, days) => {
      const expected = [year - 1, year, year + 1]
        .flatMap((near) => ruleDates(base, near))
        .map((date) => new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10))
        .filter((date) => date.startsWith(`${year}`));
      expect(ruleDates(`${base}|${days < 0 ? '' : '+'}${days}`, year)).toEqual(expected);
    })
  );
});

test.each([
  ['hijri:10-1|+1', true],
  ['03-01..hijri:10-1', true],
  ['hindu:7-30@dusk', true],
  ['feast:holi|-1', true],
  ['full-moon:05@+5.5', true],
  ['easter', false],
  ['hebrew:1-1', false],
  ['chinese:1-1', false],
])('whether %s can differ locally: %s', (rule, moonDependent) => {
  expect(ruleFor(rule).moonDependent).toBe(moonDependent);
});

test.each([
  ['', 'should look like 10-01'],
  ['10-01 ', 'should look like 10-01'],
  ['13-01', 'month 13 is not from 1 to 12'],
  ['02-30', 'day 30 is not from 1 to 29'],
  ['day:1e2', 'a whole number'],
  ['nth:05:sunday:2', 'unknown weekday "sunday"'],
  ['nth:05:sun:0', 'should look like 05:sun:2'],
  ['easter49', 'should look like easter+49'],
  ['mayan:1-1', 'unknown base "mayan"'],
  ['constructor:1', 'unknown base "constructor"'],
  ['hijri:13-1', 'month 13 is not from 1 to 12'],
  ['hindu:7-31', 'day 31 is not from 1 to 30'],
  ['hindu:7-30@noon', 'unknown window "noon"'],
  ['sun:10@+8', 'not a multiple of 15'],
  ['sun:15', 'should look like 15@+8'],
  ['full-moon:05@+25', 'offset +25'],
  ['feast:xmas', 'unknown feast "xmas"'],
  ['dates:2027-02-30', '"2027-02-30" is not a date'],
  ['10-01|after:sun', 'unknown modifier "after"'],
  ['10-01|for:0', 'length 0'],
  ['10-01|+900', 'move +900'],
  ['10-01|every:0:2024', 'period 0'],
  ['10-01|avoid:pentecost', 'easter+49:+7'],
  ['01-01..01-02..01-03', 'should look like 10-01'],
  ['05-29;06-12', 'should look like 2019=06-12'],
  ['01-01;2000=02-02;1990=03-03', '2000 is not before 1990'],
])('%j is refused: %s', (rule, cause) => {
  expect(() => ruleFor(rule)).toThrow(`Bad date rule "${rule}"`);
  expect(() => ruleFor(rule)).toThrow(cause);
});
