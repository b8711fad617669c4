import { addDays, addMonths, daysBetween, isLeapYear, parseCivil, weekdayOf } from '../civil';
import { weekRange, weeksOfMonth } from '../ranges';

test.each(['2027-02-30', '1900-02-29', '2027-13-01', '2027-1-7', '0027-01-07', 'today', ''])(
  'refuses %j as a date',
  (text) => expect(parseCivil(text)).toBeNull()
);

test('accepts a leap day', () => expect(parseCivil('2000-02-29')).toBe('2000-02-29'));

test('century years leap only every 400', () => {
  expect([1900, 2000, 2024, 2027, 2100].map(isLeapYear)).toEqual([false, true, true, false, false]);
});

test('counts across months, leap days and 1970', () => {
  expect(addDays('2024-01-31', 30)).toBe('2024-03-01');
  expect(addDays('1970-01-01', -1)).toBe('1969-12-31');
  expect(daysBetween('1900-01-01', '2000-01-01')).toBe(36524);
});

test('a month later falls back to the last day', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2024-02-29', -12)).toBe('2023-02-28');
});

test('knows weekdays', () => {
  expect(weekdayOf('1960-10-01')).toBe(6);
  expect(weekdayOf('1900-01-01')).toBe(1);
});

test('a week can start on Saturday', () => {
  expect(weekRange('2027-01-07', 6)).toEqual({ from: '2027-01-02', to: '2027-01-08' });
});

test('a month is covered by whole weeks', () => {
  expect(weeksOfMonth('2027-02-10', 1)).toHaveLength(4);
  const may = weeksOfMonth('2027-05-10', 1);
  expect([may.length, may[0][0], may[5][6]]).toEqual([6, '2027-04-26', '2027-06-06']);
});
