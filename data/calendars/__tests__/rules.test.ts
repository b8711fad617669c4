import { ruleFor } from '@/data/calendars/rules';
import { ruleDates } from '@/test-utils/ruleDates';

const YEARS = Array.from({ length: 201 }, (_, i) => 1900 + i);

function expectOnly(rule, ...dates) {
  expect(ruleDates(rule, Number(dates[0].slice(0, 4)))).toEqual(dates);
}

// The sources are those of publishedDates.test.ts, where no other is named.
test.each([
  ["the computus's exceptions", 'easter', '1954-04-18 1981-04-19 2049-04-18 2076-04-19'],
  ['the years that ICU gets wrong', 'chinese:1-1', '1954-02-03 2027-02-06 2030-02-03'],
  ["the year after 2033's leap month", 'chinese:1-1', '2034-02-19'],
  ['a new moon seconds from midnight', 'chinese:9-1', '2057-09-28'],
  ['a solar term seconds from midnight', 'sun:300@+8', '1979-01-21'],
  ["Seollal a day after China's feast", 'korean:1-1', '2027-02-07 2028-01-27'],
  [
    "Tết before China's feast",
    'vietnamese:1-1',
    '1968-01-29 1969-02-16 1985-01-21 2007-02-17 2030-02-02 2053-02-18',
  ],
  // From kitsuyui/hyper-calendar.
  ['a year that opens with a leap month', 'mongolian:1-1', '2006-01-30'],
  ['a year whose first day is skipped', 'mongolian:1-1', '2025-03-01'],
  ['a skipped day kept on the day before', 'tibetan:4-7', '1990-05-30'],
  ['Losar', 'tibetan:1-1', '2024-02-10'],
  ['Lhabab Düchen', 'tibetan:9-22', '2024-11-22'],
  ['the Parsi new year', 'zoroastrian-parsi:1-1', '2000-08-21'],
  // From vacanza/holidays.
  ["Thailand's feasts a month late in leap years", 'thai:6-15', '2023-06-03 2026-05-31'],
  ["Cambodia's feasts unmoved", 'khmer:6-15', '2023-05-04 2026-05-01'],
  ['the second eighth month', 'thai:8-15', '2023-08-01 2025-07-10'],
  ['Pchum Ben', 'khmer:10-30', '2023-10-14 2025-09-22'],
  ['the second Waso', 'burmese:4-15', '2023-08-01 2025-07-09 2026-07-29'],
  ['Kason', 'burmese:2-15', '2023-05-03 2026-04-30'],
  ['Vesak Poya', 'hindu:2-15@afternoon', '2018-04-29 2022-05-15 2023-05-05'],
  ['Onam, on the second Thiruvonam of two', 'hindu-solar-star:5-22', '2024-09-15 2025-09-05'],
  [
    'Deepavali in Singapore, decided before dawn',
    'feast:naraka-chaturdashi',
    '2005-11-01 2006-10-21 2016-10-29 2018-11-06 2026-11-08 2027-10-28',
  ],
  ['Thaipusam in Malaysia', 'feast:thaipusam', '2017-02-09 2024-01-25 2025-02-11 2027-01-22'],
  ['Pongal', 'hindu-solar:10-1', '2024-01-15 2025-01-14'],
  ['Matariki', 'feast:matariki', '2022-06-24 2027-06-25 2052-06-21'],
  // By the calendars' definitions.
  ['Enkutatash', 'ethiopic:1-1', '2023-09-12 2024-09-11'],
  ['Julian Christmas', 'julian:12-25', '1900-01-06 1901-01-07 2100-01-07'],
  ['Naw-Rúz fixed until 2015', 'badi:1-1', '1900-03-21 2012-03-21'],
])('%s: %s', (_, rule, dates) => {
  for (const date of dates.split(' ')) expectOnly(rule, date);
});

test('a feast can fall twice in a year', () => {
  expectOnly('hijri:10-1', '2033-01-02', '2033-12-23');
  expectOnly('pawukon:74', '2024-02-28', '2024-09-25');
  const twice = (rule) => YEARS.filter((year) => year >= 2000 && ruleDates(rule, year).length > 1);
  expect(twice('hijri:10-1')).toEqual([2000, 2033, 2065, 2098]);
  expect(twice('hijri:12-10')).toEqual([2006, 2039, 2071]);
  expect(twice('hijri:9-1')).toContain(2030);
});

test('a Hijri month has 29 or 30 days, except where the published table says otherwise', () => {
  const starts = YEARS.flatMap((year) =>
    Array.from({ length: 12 }, (_, i) => ruleDates(`hijri:${i + 1}-1`, year)).flat()
  ).sort();
  const lengthAt = (i) => (Date.parse(starts[i + 1]) - Date.parse(starts[i])) / 86_400_000;
  const odd = starts.slice(0, -1).filter((_, i) => ![29, 30].includes(lengthAt(i)));
  expect(odd.join(' ')).toBe(
    '1925-03-27 1926-11-06 1927-02-04 1930-03-30 1930-04-30 1931-02-19 1931-03-19 1945-07-11'
  );
});

test('`local` makes a rule moon-dependent and leaves its dates', () => {
  expect(ruleFor('chinese:4-15').moonDependent).toBe(false);
  expect(ruleFor('chinese:4-15|local').moonDependent).toBe(true);
  expectOnly('chinese:4-15|local', '2027-05-20');
});

test('day 30 of a 29-day month is its last day', () => {
  expectOnly('chinese:12-30', '2025-01-28');
});

test('a lost Hindu month shares the days of the one before', () => {
  expect(ruleDates('hindu:9-15', 1963)).toEqual(ruleDates('hindu:8-15', 1963));
  expect(ruleDates('hindu:11-15', 1983)).toEqual(ruleDates('hindu:10-15', 1983));
});

test('Mehregan, 16 Mehr by 30-day months, is 10 Mehr of the civil year', () => {
  expectOnly('zoroastrian-bastani:7-16', ...ruleDates('persian:7-10', 2027));
});

test('the offset decides the date of a solstice or a full moon', () => {
  // The solstice was at 03:27 UTC on 22 December, and the full moon at 17:34 UTC on 5 May.
  expectOnly('sun:270@+0', '2023-12-22');
  expectOnly('sun:270@-3.5', '2023-12-21');
  expectOnly('full-moon:05@+5.5', '2023-05-05');
  expectOnly('full-moon:05@+6.5', '2023-05-06');
});

test('a month can have two full moons, or none', () => {
  expectOnly('full-moon:01@+0', '2018-01-02');
  expect(ruleDates('full-moon:02@+0', 2018)).toEqual([]);
});

test.each([
  ['hijri:10-1', 1924, true],
  ['hijri:10-1', 1925, false],
  ['hijri:10-1', 2077, false],
  ['hijri:10-1|+1|for:2', 2078, true],
  ['hijri:12-20..hijri:1-5', 2077, true],
  ['hindu:7-30@dusk', 2027, false],
  ['hindu:8-15', 2027, false],
  ['hindu:7-30', 2027, true],
  ['hindu-solar-star:5-22', 2027, true],
  ['thai:6-15', 1913, true],
  ['thai:6-15', 1914, false],
  ['chinese:1-1', 2100, false],
])('whether %s is an estimate in %i: %s', (rule, year, estimated) => {
  expect(ruleFor(rule).inYear(year)).toMatchObject([{ estimated }]);
});

test.each([
  'hijri',
  'hebrew',
  'chinese',
  'korean',
  'vietnamese',
  'tibetan',
  'bhutanese',
  'mongolian',
  'thai',
  'khmer',
  'burmese',
  'persian',
  'coptic',
  'ethiopic',
  'julian',
  'badi',
  'zoroastrian-parsi',
  'zoroastrian-bastani',
  'hindu-solar',
  'hindu-solar-star',
  'hindu',
  'hindu @midday',
  'hindu @afternoon',
  'hindu @dusk',
  'hindu @midnight',
])('%s misses no year from 1900 to 2100', (calendar) => {
  const [base, window = ''] = calendar.split(' ');
  for (let month = 1; month <= 12; month++) {
    for (const day of [1, 19]) {
      const dates = YEARS.flatMap((year) => ruleDates(`${base}:${month}-${day}${window}`, year));
      const days = ['1900-01-01', ...dates, '2100-12-31'].map(
        (date) => Date.parse(date) / 86_400_000
      );
      const gaps = days.slice(1).map((next, i) => next - days[i]);
      expect(Math.max(...gaps)).toBeLessThanOrEqual(386);
      expect(Math.min(...gaps.slice(1, -1))).toBeGreaterThanOrEqual(352);
    }
  }
});
