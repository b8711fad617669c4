import fc from 'fast-check';

import { secondDate } from '@/data/calendars/secondCalendar';
import { anyDate } from '@/test-utils/arbitraries';
import { ruleDates } from '@/test-utils/ruleDates';

test.each([
  ['hijri', '1924-08-01', 1343, 1, false, 1],
  ['hijri', '2026-03-20', 1447, 10, false, 1],
  ['hijri', '2077-11-16', 1500, 12, false, 30],
  ['hebrew', '2026-09-12', 5787, 1, false, 1],
  ['hebrew', '2026-03-03', 5786, 6, false, 14],
  ['hebrew', '2027-02-21', 5787, 13, false, 14],
  ['hebrew', '2027-03-23', 5787, 14, false, 14],
  ['chinese', '2027-02-06', 2027, 1, false, 1],
  // Simpler rules put the leap month of 2033 after the seventh.
  ['chinese', '2033-08-25', 2033, 8, false, 1],
  ['chinese', '2033-12-22', 2033, 11, true, 1],
  ['chinese', '1900-01-01', 1899, 12, false, 1],
])('%s %s', (calendar, date, year, month, leap, day) => {
  expect(secondDate(calendar, date)).toEqual({ year, month, leap, day });
});

test('Hebrew dates agree with ICU', () => {
  const names =
    'Tishri,Heshvan,Kislev,Tevet,Shevat,Adar,Nisan,Iyar,Sivan,Tamuz,Av,Elul,Adar I,Adar II';
  const icu = new Intl.DateTimeFormat('en-u-ca-hebrew', { timeZone: 'UTC', dateStyle: 'long' });
  fc.assert(
    fc.property(anyDate, (date) => {
      const { year, month, day } = secondDate('hebrew', date);
      expect(`${day} ${names.split(',')[month - 1]} ${year}`).toBe(icu.format(new Date(date)));
    })
  );
});

test.each(['hijri', 'chinese'])('a %s date, written as a rule, falls on its day', (calendar) => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const { month, leap, day } = secondDate(calendar, date);
      const dates = ruleDates(`${calendar}:${month}-${day}`, Number(date.slice(0, 4)));
      expect(dates.includes(date)).toBe(!leap);
    }),
    { examples: [['1900-01-01'], ['2100-12-31']] }
  );
});

test.each(['1850-01-01', '2150-01-01'])('%s is refused', (date) => {
  expect(() => secondDate('hijri', date)).toThrow('outside the hijri table');
});
