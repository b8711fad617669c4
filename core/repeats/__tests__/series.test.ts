import fc from 'fast-check';
import { RRuleSet } from 'rrule';

import { addDays } from '@/core/dates/civil';
import { almanacFor } from '@/data/almanac';
import { rruleOf } from '@/dev/bench/reminders/rruleOf';
import { almanac, aReminder } from '@/test-utils/agenda';
import { anyDate } from '@/test-utils/arbitraries';

import { firstDateFrom, seriesOf } from '../series';
import { repeatInWords } from '../words';

function datesOf(start, rule, count, { from = '2027-01-07', sightings = {} } = {}) {
  const series = seriesOf(start, rule, almanacFor({ home: 'NG', sightings }));
  const dates = [];
  for (let date = firstDateFrom(series, from); date && dates.length < count;) {
    dates.push(date);
    date = firstDateFrom(series, addDays(date, 1));
  }
  return dates;
}

test('random rules give the same dates as rrule', () => {
  const lateInMonth = fc.constantFrom('2024-02-29', '1996-02-29', '2027-01-31', '2096-03-30');
  const anyCase = fc.record({
    start: fc.oneof({ arbitrary: anyDate, weight: 4 }, lateInMonth),
    repeat: fc.constantFrom(
      'none',
      'daily',
      'weekly',
      'monthly',
      'yearly',
      'marketDay',
      'eightDays'
    ),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    weeksApart: fc.constantFrom(undefined, 2, 3, 52),
    nth: fc.option(fc.constantFrom(1, 2, 3, 4, 5, 'last'), { freq: 2 }),
    askedAfter: fc.integer({ min: -400, max: 4000 }),
    endsAfter: fc.option(fc.integer({ min: -20, max: 2000 }), { freq: 2 }),
    skippedPlaces: fc.subarray([0, 1, 2, 3, 4]),
  });
  fc.assert(
    fc.property(anyCase, ({ start, askedAfter, endsAfter, skippedPlaces, ...fields }) => {
      const from = addDays(start, askedAfter);
      const until = endsAfter === null ? null : [addDays(from, endsAfter), '2100-12-31'].sort()[0];
      const reminder = aReminder('Any', `${start} 09:00`, { ...fields, until });
      const firstOf = (rule, count) =>
        rule.between(new Date(from), new Date('2100-12-31'), true, (_, found) => found < count);
      const text = (date) => date.toISOString().slice(0, 10);

      const set = new RRuleSet(true);
      set.rrule(rruleOf(reminder));
      const skipped = firstOf(rruleOf(reminder), 5).filter((_, i) => skippedPlaces.includes(i));
      skipped.forEach((date) => set.exdate(date));

      expect(datesOf(start, { ...reminder, skipped: skipped.map(text) }, 14, { from })).toEqual(
        firstOf(set, 14).map(text)
      );
    }),
    { numRuns: 500 }
  );
});

// 7 January 2027 is Eke, so the month's Orie days are the 4th, 8th, ... 28th.
test.each([
  [
    'the 31st returns after February',
    '2027-01-31',
    { repeat: 'monthly' },
    '2027-01-31 2027-02-28 2027-03-31',
  ],
  [
    '29 February falls back and returns',
    '2024-02-29',
    { repeat: 'yearly' },
    '2027-02-28 2028-02-29 2029-02-28',
  ],
  [
    'every Nkwọ, begun on an Eke',
    '2027-01-07',
    { repeat: 'marketDay', marketDay: 'nkwo' },
    '2027-01-10 2027-01-14 2027-01-18',
  ],
  [
    'every Nkwọ, begun long ago',
    '1967-05-30',
    { repeat: 'marketDay', marketDay: 'nkwo' },
    '2027-01-10 2027-01-14 2027-01-18',
  ],
  [
    'the second Orie',
    '2027-01-07',
    { repeat: 'nthMarketDay', marketDay: 'orie', nth: 2 },
    '2027-01-08 2027-02-05 2027-03-05',
  ],
  [
    'the last Orie',
    '2027-01-07',
    { repeat: 'nthMarketDay', marketDay: 'orie', nth: 'last' },
    '2027-01-28 2027-02-25 2027-03-29',
  ],
  [
    'the eighth Orie, where there is one',
    '2027-01-07',
    { repeat: 'nthMarketDay', marketDay: 'orie', nth: 8 },
    '2027-03-29 2027-04-30 2027-06-29',
  ],
  [
    'every other Tuesday, begun on a Thursday',
    '2027-01-07',
    { repeat: 'weekly', weekdays: [2], weeksApart: 2 },
    '2027-01-12 2027-01-26 2027-02-09',
  ],
  [
    'the first Sunday',
    '2027-01-07',
    { repeat: 'monthly', weekdays: [0], nth: 1 },
    '2027-02-07 2027-03-07 2027-04-04',
  ],
  [
    'Easter',
    '2027-03-28',
    { repeat: 'yearly', observanceId: 'easter-sunday' },
    '2027-03-28 2028-04-16 2029-04-01',
  ],
  [
    'Mother’s Day',
    '2027-05-09',
    { repeat: 'yearly', observanceId: 'mothers-day' },
    '2027-05-09 2028-05-14 2029-05-13',
  ],
  [
    'an observance that the catalogue has dropped',
    '2027-06-01',
    { repeat: 'yearly', observanceId: 'no-such-day' },
    '2027-06-01 2028-06-01 2029-06-01',
  ],
])('%s', (_, start, rule, dates) => {
  expect(datesOf(start, rule, 3)).toEqual(dates.split(' '));
});

test('a stored rule that no month fits ends, and does not hang', () => {
  expect(datesOf('2027-01-07', { repeat: 'monthly', nth: 8 }, 1)).toEqual([]);
});

describe('a feast that the user moves after sighting the moon', () => {
  const eid = { repeat: 'yearly', observanceId: 'eid-al-fitr' };
  const seenOn = (date) => ({ sightings: { 'eid-al-fitr@2027-03-09': date } });

  test.each(['2027-03-08', '2027-03-10'])('is followed to %s', (seen) => {
    expect(datesOf('2027-03-09', eid, 2, seenOn(seen))).toEqual([seen, '2028-02-26']);
  });

  test('stays skipped', () => {
    const rule = { ...eid, skipped: ['2027-03-09'] };
    expect(datesOf('2027-03-09', rule, 1, seenOn('2027-03-10'))).toEqual(['2028-02-26']);
  });
});

test.each([
  [{ repeat: 'weekly', weekdays: [0, 3, 1] }, 'Every Mon, Wed, Sun'],
  [{ repeat: 'weekly' }, 'Every Sunday'],
  [{ repeat: 'weekly', weeksApart: 2 }, 'Every 2 weeks on Sunday'],
  [{ repeat: 'monthly', weekdays: [5], nth: 1 }, '1st Friday of each month'],
  [{ repeat: 'yearly', nth: 'last' }, 'Last Sunday of each January'],
  [{ repeat: 'marketDay', marketDay: null }, 'Every Eke'],
  [{ repeat: 'monthly', until: '2027-06-30' }, 'Every month on the 31st until 30 June 2027'],
  [{ repeat: 'nthMarketDay', marketDay: 'afo', nth: 'last' }, 'Last Afọ of each month'],
])('%j is put in words', (rule, words) => {
  expect(repeatInWords('2027-01-31', rule, almanac.market)).toBe(words);
});
