import { weekendHistory } from '@/data/countries/weekends';
import { aHoliday } from '@/test-utils/holidays';

import { openHolidayBook } from '../book';
import { homeDayOffFor, whyApart } from '../feasts';
import { heatOf } from '../heat';
import { mergeRegions } from '../regions';
import { NO_OWN_DAYS } from '../workCalendar';

const DAYS_OFF = {
  NG: ['10'],
  AE: ['09', '10', '11', '12'],
  SA: ['08', '09', '11', '12'],
  QA: ['09', '11'],
  GH: ['09'],
};

const book = openHolidayBook({
  countries: Object.keys(DAYS_OFF).map((code) => ({ code, region: null })),
  own: NO_OWN_DAYS,
  weekendsOf: weekendHistory,
  year: (countryCode) => ({
    coverage: 'complete',
    holidays: mergeRegions(
      DAYS_OFF[countryCode].map((day) =>
        aHoliday(`2027-03-${day}`, { countryCode, key: 'eid', moonDependent: true })
      )
    ),
  }),
});
const eid = { observance: { id: 'eid' }, date: '2027-03-09', endDate: '2027-03-09' };

test('a holiday away from its observance’s date has a reason', () => {
  const reasonsOn = (date) =>
    book.on(date).map((holiday) => whyApart(holiday, book, { next: () => eid }, {})?.reason);
  expect(new Set(reasonsOn('2027-03-09'))).toEqual(new Set([undefined]));
  expect(reasonsOn('2027-03-10')).toEqual(['moon', 'extra']);
});

test('an observance points to home’s day off only when that is another date', () => {
  expect(homeDayOffFor(eid, book).date).toBe('2027-03-10');
  expect(homeDayOffFor({ ...eid, date: '2027-03-10' }, book)).toBeUndefined();
});

test('heat deepens with the countries that are off, and home is strongest', () => {
  expect([...heatOf(book, 2027).values()]).toEqual(['one', 'many', 'home', 'few', 'few']);
});
