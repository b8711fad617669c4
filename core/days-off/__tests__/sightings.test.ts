import { weekendHistory } from '@/data/countries/weekends';
import { aHoliday } from '@/test-utils/holidays';

import { openHolidayBook } from '../book';
import { mergeRegions } from '../regions';
import { NO_OWN_DAYS } from '../workCalendar';

const eid = (date, more) => aHoliday(date, { key: 'eid-al-adha', estimated: true, ...more });

/** Home and a followed country have the same list, and the user moved Eid from `ruleDate`. */
function bookWith(holidays, ruleDate, seen) {
  return openHolidayBook({
    countries: ['AE', 'NG'].map((code) => ({ code, region: null })),
    own: NO_OWN_DAYS,
    weekendsOf: weekendHistory,
    sightings: { [`eid-al-adha@${ruleDate}`]: seen },
    year: (_, year) => ({
      coverage: 'complete',
      holidays: mergeRegions(holidays.filter(({ date }) => date.startsWith(year))),
    }),
  });
}
const daysOf = (book, country = 'AE', year = 2027) =>
  book.listed(country, year).map(({ date }) => Number(date.slice(8)));

test('home’s estimated days off follow the feast, with Arafah, and other countries’ stay', () => {
  const arafah = eid('2027-05-15', { key: 'day-of-arafah' });
  const other = eid('2027-05-20', { key: 'vesak' });
  const book = bookWith(
    [arafah, eid('2027-05-16'), eid('2027-05-17'), other],
    '2027-05-16',
    '2027-05-17'
  );
  expect(daysOf(book)).toEqual([16, 17, 18, 20]);
  expect(book.mine.on('2027-05-18').off).toBe(true);
  expect(daysOf(book, 'NG')).toEqual([15, 16, 17, 20]);
});

test.each([
  ['an announced date stays', [eid('2027-05-16', { estimated: false })], [16]],
  ['an estimate that was right stays', [eid('2027-05-17'), eid('2027-05-18')], [17, 18]],
  ['the eve stays the eve', [eid('2027-05-15'), eid('2027-05-16')], [16, 17]],
  ['a substitute day goes', [eid('2027-05-16'), eid('2027-05-17', { substitute: true })], [17]],
])('with Eid seen on the 17th, %s', (_, holidays, days) => {
  expect(daysOf(bookWith(holidays, '2027-05-16', '2027-05-17'))).toEqual(days);
});

test('a move carries a day off over New Year', () => {
  const book = bookWith([eid('2006-12-31'), eid('2007-01-01')], '2006-12-31', '2007-01-01');
  expect([daysOf(book, 'AE', 2006), daysOf(book, 'AE', 2007)]).toEqual([[], [1, 2]]);
});
