import fc from 'fast-check';

import { datesIn } from '@/core/dates/ranges';
import { almanac, aReminder, momentOf } from '@/test-utils/agenda';

import { nextFires } from '../fires';
import { byNextOccurrence, remindersByDate } from '../listing';
import { searchReminders } from '../search';
import { fireText } from '../words';

const NOW = momentOf('2027-01-07 09:00');
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const ringsOf = (reminder, count, after = NOW, through = undefined) =>
  nextFires(reminder, after, almanac, count, through).map(({ at }) => `${at.date} ${at.time}`);
const titles = (reminders) => reminders.map(({ title }) => title);

describe('fires', () => {
  const birthday = aReminder('Ada', '1990-03-03 09:00', {
    kind: 'birthday',
    repeat: 'yearly',
    birthYear: 1990,
    notices: [7, 1],
  });

  test('several notices come before the day', () => {
    expect(ringsOf(birthday, 4)).toEqual([
      '2027-02-24 09:00',
      '2027-03-02 09:00',
      '2027-03-03 09:00',
      '2028-02-25 09:00',
    ]);
  });

  test('a notice that has passed leaves the later ones', () => {
    expect(ringsOf(birthday, 1, momentOf('2027-02-24 09:00'))).toEqual(['2027-03-02 09:00']);
  });

  test('a skipped date takes its notices with it', () => {
    expect(ringsOf({ ...birthday, skipped: ['2027-03-03'] }, 1)).toEqual(['2028-02-25 09:00']);
  });

  test('the text says how far off the day is, and the age only if the year is known', () => {
    const bodies = (reminder) =>
      nextFires(reminder, NOW, almanac, 3).map((fire) => fireText(reminder, fire).body);
    expect(bodies(birthday)).toEqual([
      'In 7 days · Wednesday 3 March · Turns 37',
      'Tomorrow · Wednesday 3 March · Turns 37',
      'Today · Wednesday 3 March · Turns 37',
    ]);
    expect(bodies({ ...birthday, birthYear: null })[2]).toBe('Today · Wednesday 3 March');
  });

  test('a one-off ends, and so does an unbounded count at its last date', () => {
    expect(ringsOf(aReminder('Once', '2027-01-07 09:01'), Infinity)).toEqual(['2027-01-07 09:01']);
    expect(ringsOf(birthday, Infinity, NOW, '2027-03-02')).toHaveLength(2);
  });

  test('a weekly reminder rings once on each day that is, or gives notice of, one of its own', () => {
    const someOf = (values, minLength) => fc.shuffledSubarray(values, { minLength });
    fc.assert(
      fc.property(
        someOf([0, 1, 2, 3, 4, 5, 6], 1),
        someOf([1, 2, 3, 7, 30], 0),
        (weekdays, notices) => {
          const reminder = aReminder('Any', '1980-01-01 10:00', {
            repeat: 'weekly',
            weekdays,
            notices,
          });
          const expected = datesIn({ from: NOW.date, to: JANUARY.to }).flatMap((date) => {
            const leads = [0, ...notices].filter((days) =>
              weekdays.includes((new Date(date).getUTCDay() + days) % 7)
            );
            return leads.length > 0 ? [[date, Math.min(...leads)]] : [];
          });
          const fires = nextFires(reminder, NOW, almanac, Infinity, JANUARY.to);
          expect(fires.map(({ at, daysBefore }) => [at.date, daysBefore])).toEqual(expected);
        }
      )
    );
  });
});

const REMINDERS = [
  aReminder('Nkwọ meeting', '2020-01-01 16:00', { repeat: 'marketDay', marketDay: 'nkwo' }),
  aReminder('Mass', '2020-01-01 07:00', { repeat: 'weekly', weekdays: [0], notices: [2] }),
  aReminder('Afor stall rent', '2027-03-02 12:00'),
  aReminder('Orie dues', '2027-01-07 09:00'),
];

test('the list goes by next occurrence and then time, with finished ones apart', () => {
  const { groups, done } = byNextOccurrence(REMINDERS, NOW, almanac, () => undefined);
  expect(groups.map(({ heading, items }) => [heading, ...titles(items)])).toEqual([
    ['2027-01-10', 'Mass', 'Nkwọ meeting'],
    ['2027-03-02', 'Afor stall rent'],
  ]);
  expect(titles(done)).toEqual(['Orie dues']);
});

test('a snoozed reminder stands at the end of its snooze, and is not done', () => {
  const snoozes = { 'Orie dues': momentOf('2027-01-07 09:05'), Mass: momentOf('2027-01-07 09:30') };
  const { groups, done } = byNextOccurrence(REMINDERS, NOW, almanac, (id) => snoozes[id]);
  expect([groups[0].heading, ...titles(groups[0].items)]).toEqual([
    '2027-01-07',
    'Orie dues',
    'Mass',
  ]);
  expect(done).toEqual([]);
});

test('a month holds occurrences, past ones too, and no notices', () => {
  const month = remindersByDate(REMINDERS, JANUARY, almanac);
  expect(['06', '07', '08', '10', '31'].map((day) => titles(month.get(`2027-01-${day}`)))).toEqual([
    ['Nkwọ meeting'],
    ['Orie dues'],
    [],
    ['Mass', 'Nkwọ meeting'],
    ['Mass'],
  ]);
});

test.each([
  ['nkwo', ['Nkwọ meeting 2027-01-10'], []],
  ['MEET nkwor', ['Nkwọ meeting 2027-01-10'], []],
  ['Oye', ['Orie dues 2027-01-07'], []],
  ['afọ', [], ['Afor stall rent 2027-03-02']],
  ['eting', [], []],
  ['?', [], []],
])('searching January for "%s"', (query, inRange, elsewhere) => {
  const found = searchReminders(REMINDERS, query, JANUARY, NOW.date, almanac);
  const lines = (list) => list.map(({ reminder, date }) => `${reminder.title} ${date}`);
  expect([lines(found.inRange), lines(found.elsewhere)]).toEqual([inRange, elsewhere]);
});
