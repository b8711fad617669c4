import nodeIcal from 'node-ical';
import { rrulestr } from 'rrule';

import { almanac, aReminder } from '@/test-utils/agenda';

import { holidayEvents, marketDayEvents, reminderEvents } from '../exports';
import { planImport } from '../importPlan';
import { writeIcs } from '../writeIcs';
import { firesOf, here, read } from './reading';

const icsOf = (events) => writeIcs({ name: 'Test', events }, Date.parse('2027-01-07'), here.zone);
const exported = (...reminders) => icsOf(reminderEvents(reminders, here.now.date, almanac));
const parsed = (text) =>
  Object.values(nodeIcal.sync.parseICS(text)).filter(({ type }) => type === 'VEVENT');

/** By rrule, which reads a time without a zone as UTC. */
function expanded(text, count) {
  const lines = text.match(/^(DTSTART|RRULE|RDATE|EXDATE).*/gm).join('\n');
  return rrulestr(lines, { compatible: true })
    .between(new Date('2027-01-07T08:00Z'), new Date('2036-01-01'))
    .slice(0, count)
    .map((date) => date.toISOString().slice(0, 16).replace('T', ' '));
}

const REPEATING = [
  aReminder('the 29th', '2027-01-29 09:00', { repeat: 'monthly' }),
  aReminder('the 30th', '2027-01-30 09:00', { repeat: 'monthly' }),
  aReminder('the 31st', '2027-01-31 09:00', { repeat: 'monthly' }),
  aReminder('leap day', '2024-02-29 09:00', { repeat: 'yearly', kind: 'birthday' }),
  aReminder('Nkwọ', '2027-01-07 06:00', { repeat: 'marketDay', marketDay: 'nkwo' }),
  aReminder('Eid', '2027-03-09 07:00', { repeat: 'yearly', observanceId: 'eid-al-fitr' }),
  aReminder('big market', '2026-05-01 06:00', { repeat: 'eightDays' }),
  aReminder('daily', '2027-01-08 23:30', {
    repeat: 'daily',
    until: '2027-01-12',
    skipped: ['2027-01-08', '2027-01-10'],
  }),
  aReminder('weekly', '2027-01-07 18:00', { repeat: 'weekly', weekdays: [0, 2] }),
  aReminder('choir', '2027-01-07 18:00', { repeat: 'weekly', weekdays: [2, 5], weeksApart: 2 }),
  aReminder('council', '2027-01-07 12:00', { repeat: 'monthly', weekdays: [0], nth: 1 }),
  aReminder('harvest', '2026-11-30 10:00', { repeat: 'yearly', weekdays: [0], nth: 'last' }),
  aReminder('last Orie', '2027-01-07 10:00', {
    repeat: 'nthMarketDay',
    marketDay: 'orie',
    nth: 'last',
  }),
];

describe.each(REPEATING)('$title', (reminder) => {
  const text = exported(reminder);

  test('has the same dates in another library', () => {
    expect(parsed(text).map(({ summary }) => summary)).toEqual([reminder.title]);
    expect(expanded(text, 9)).toEqual(firesOf(reminder, 9));
  });

  test('has the same dates on another phone', () => {
    const [copy, ...others] = read(text, 'America/Chicago');
    expect([others, copy.caveats, copy.reminder.kind]).toEqual([[], [], reminder.kind]);
    expect(firesOf(copy.reminder, 40)).toEqual(firesOf(reminder, 40));
  });
});

test('our own export adds nothing, even to reminders renamed since', () => {
  const renamed = REPEATING.map((reminder) => ({ ...reminder, title: 'Renamed' }));
  const plan = planImport(read(exported(...REPEATING)), renamed);
  expect([plan.fresh, plan.leftOut]).toEqual([[], []]);
});

test('a title stays text', () => {
  const title = 'Ọ, b; c\\d <script>\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:🇳🇬🇳🇬🇳🇬🇳🇬🇳🇬';
  const events = parsed(
    exported(aReminder(title.replace('\n', '\r'), '2027-03-03 09:00', { id: 'a' }))
  );
  expect(events.map(({ summary }) => summary)).toEqual([title]);
});

test('advance notices are alerts, and come back', () => {
  const text = exported(aReminder('Ada', '2027-03-03 09:00', { notices: [7, 1] }));
  expect(parsed(text)[0].alarms.map(({ trigger }) => trigger)).toEqual(['PT0S', '-P7D', '-P1D']);
  expect(read(text)[0].reminder.notices).toEqual([7, 1]);
});

test('a year of market days names each day once', () => {
  const text = icsOf(marketDayEvents(2027, almanac));
  const counts = parsed(text).map(({ summary, rrule }) => [summary, rrule.all().length]);
  // 1 January 2027 is Afọ, and so is 31 December.
  expect(Object.fromEntries(counts)).toEqual({ Eke: 91, Orie: 91, Afọ: 92, Nkwọ: 91 });
  expect(text).toContain('SUMMARY:Eke\r\nDTSTART;VALUE=DATE:20270103');
});

test('a holiday is a whole day that says where it is kept and whether it is sure', () => {
  const holiday = {
    countryCode: 'NG',
    date: '2027-03-10',
    name: 'Eid',
    regions: [],
    estimated: true,
  };
  const text = icsOf(holidayEvents([holiday, { ...holiday, workingDay: true }], () => 'Only Kano'));
  expect(parsed(text)).toMatchObject([
    { summary: 'Eid · Only Kano · Estimated', datetype: 'date' },
  ]);
  expect(text).toContain('DTSTART;VALUE=DATE:20270310\r\nDTEND;VALUE=DATE:20270311');
});
