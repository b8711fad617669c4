import { MAX_REMINDERS, reminderSchema } from '@/core/reminders/reminder';
import { aReminder } from '@/test-utils/agenda';
import fc from 'fast-check';
import { rrulestr } from 'rrule';
import * as v from 'valibot';

import { planImport } from '../importPlan';
import { firesOf, read, sample } from './reading';

const SAMPLES = ['google.ics', 'apple.ics', 'outlook.ics', 'contacts.vcf'];

const told = (findings, count = 3) =>
  findings.map(({ reminder, caveats, title, reason }) =>
    reminder ? [reminder.title, ...firesOf(reminder, count), ...caveats] : [title, reason]
  );
const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'SUMMARY:E', 'END:VEVENT\n'].join('\n');
const outcome = (...lines) => told(read(event(...lines))).flatMap((row) => row.slice(1));
const saved = ({ fresh }) =>
  fresh.map(({ reminder }, i) => ({ ...reminder, id: `${i}`, timingEditedAt: 0 }));

test('Google: exceptions, a moved occurrence, UTC times and alerts', () => {
  const findings = read(sample('google.ics'));
  expect(told(findings)).toEqual([
    ['Choir, Nkwọ hall', '2027-01-07 18:00', '2027-01-12 18:00', '2027-01-21 18:00'],
    ['Choir, moved', '2027-01-20 19:00'],
    ['Flight to São Tomé', '2027-02-23 00:30', '2027-03-02 00:30', 'alert'],
    ["Ada's birthday", '2027-07-15 09:00', '2028-07-15 09:00', '2029-07-15 09:00'],
    ['Payroll', 'repeat'],
    ['Dentist', 'past'],
    ['Picnic', 'cancelled'],
  ]);
  expect(firesOf(findings[0].reminder, 99).pop()).toBe('2027-03-25 18:00');
  expect(findings[3].reminder).toMatchObject({ kind: 'birthday', birthYear: null });
});

test('Apple: the year 1604, and a Sunday in New York that is a Monday in Lagos', () => {
  const findings = read(sample('apple.ics'));
  expect(told(findings, 2)).toEqual([
    ['Zoë’s Birthday', '2027-03-02 09:00', '2027-03-03 09:00'],
    ['Family call', '2027-01-11 02:00', '2027-01-18 02:00', 'clockChange'],
  ]);
  expect(firesOf(findings[1].reminder, 99)).toHaveLength(20);
});

test('Outlook: Windows zone names with and without their rules, and the last day of a month', () => {
  expect(told(read(sample('outlook.ics')), 9)).toEqual([
    ['Prüfung', '2027-07-14 14:00'],
    ['Stocktaking', '2027-04-30 09:00', '2027-05-31 09:00', '2027-06-30 09:00'],
    ['Webinar', '2027-02-01 18:00'],
  ]);
});

test('vCard 2.1, 3.0 and 4.0', () => {
  const findings = read(sample('contacts.vcf'));
  expect(told(findings, 1)).toEqual([
    ['Ngọzi Obi', '2027-07-15 09:00'],
    ['Anniversary: Ngọzi Obi', '2027-06-12 09:00'],
    ['Jörg Müller', '2027-07-15 09:00'],
    ['Anniversary: Jörg Müller', '2027-09-19 09:00'],
    ['Zoë Eze, Jr', '2027-02-28 09:00'],
    ['Anniversary: Zoë Eze, Jr', '2027-04-02 09:00'],
    ['Chidi', '2027-12-01 09:00'],
    ['Tunde', 'date'],
  ]);
  expect(findings.flatMap(({ reminder }) => reminder?.birthYear ?? [])).toEqual([1990]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('whole days stay put in %s', (zone) => {
  expect(read(sample('google.ics'), zone)[3].reminder.startAt.date).toBe('2020-07-15');
  expect(firesOf(read(sample('outlook.ics'), zone)[1].reminder, 1)).toEqual(['2027-04-30 09:00']);
});

describe.each(SAMPLES)('%s', (name) => {
  const text = sample(name);

  test.each([
    ['a byte-order mark', `\ufeff${text}`],
    ['CRLF', text.replace(/\n/g, '\r\n')],
    ['more folds', text.replace(/^(SUMM|DTST|BDAY)(.{4})/gm, '$1\n $2\n\t')],
    [
      'lower-case keys',
      text.replace(/^(BEGIN.*|END.*|RRULE.*|[A-Z-]+)/gm, (key) => key.toLowerCase()),
    ],
    ['decomposed accents', text.normalize('NFD')],
  ])('reads the same with %s', (_, changed) => {
    expect(read(changed)).toEqual(read(text));
  });

  test('adds nothing a second time, even after edits', () => {
    const first = saved(planImport(read(text), []));
    const edited = first.map((one) => ({ ...one, title: 'Renamed' }));
    const second = planImport(read(text), edited);
    expect([second.fresh.length, second.present.length]).toEqual([0, first.length]);
  });

  test('gives only valid reminders, whatever is cut out of it', () => {
    const cuts = fc.tuple(fc.nat(text.length), fc.nat(30));
    fc.assert(
      fc.property(cuts, ([at, length]) => {
        const plan = planImport(read(text.slice(0, at) + text.slice(at + length)), []);
        return saved(plan).every((reminder) => v.is(reminderSchema, reminder));
      })
    );
  });
});

test.each([
  'FREQ=DAILY;INTERVAL=14',
  'FREQ=WEEKLY;INTERVAL=3;COUNT=4',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=SU;COUNT=6',
  'FREQ=MONTHLY;BYDAY=2TU;COUNT=5',
  'FREQ=MONTHLY;BYDAY=+5TU',
  'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=-1',
  'FREQ=YEARLY;BYMONTH=1;BYDAY=2TU',
  'FREQ=YEARLY;BYDAY=TU;BYMONTH=1;BYSETPOS=2',
])('%s has the dates that rrule gives', (rule) => {
  const lines = ['DTSTART:20270112T100000', `RRULE:${rule}`];
  const expected = rrulestr(lines.join('\n')).all((_, found) => found < 12);
  expect(firesOf(read(event(...lines))[0].reminder, 12)).toEqual(
    expected.map((date) => `${date.toISOString().slice(0, 10)} 10:00`)
  );
});

test.each([
  'FREQ=DAILY;INTERVAL=3',
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=2;BYDAY=TU',
  'FREQ=WEEKLY;INTERVAL=53',
  'FREQ=MONTHLY;BYDAY=TU',
  'FREQ=MONTHLY;BYDAY=2TU,4TU',
  'FREQ=MONTHLY;BYDAY=-3TU',
  'FREQ=MONTHLY;BYDAY=2TU;BYMONTHDAY=12',
  'FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=4',
  'FREQ=YEARLY;BYDAY=2TU',
  'FREQ=MONTHLY;INTERVAL=3',
  'FREQ=MONTHLY;BYMONTHDAY=1,12',
  'FREQ=MONTHLY;BYMONTH=1',
  'FREQ=WEEKLY;BYDAY=TU;BYMONTH=1',
  'FREQ=YEARLY;BYMONTHDAY=12',
  'FREQ=YEARLY;INTERVAL=4',
  'RSCALE=CHINESE;FREQ=YEARLY',
])('%s is left out, not turned into another repeat', (rule) => {
  expect(outcome('DTSTART:20270112T100000', `RRULE:${rule}`)).toEqual(['repeat']);
});

test.each([
  [
    ['DTSTART:20270131T100000', 'RRULE:FREQ=MONTHLY;COUNT=2'],
    ['2027-01-31 10:00', '2027-02-28 10:00', '2027-03-31 10:00', 'monthEnd'],
  ],
  [['DTSTART;TZID=Asia/Tokyo:20270201T050000', 'RRULE:FREQ=MONTHLY'], ['shifted']],
  [['DTSTART;TZID=Asia/Tokyo:20270208T050000', 'RRULE:FREQ=MONTHLY;BYDAY=2MO'], ['shifted']],
  [
    ['DTSTART;TZID=Asia/Tokyo:20270201T050000', 'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU'],
    ['2027-01-31 21:00', '2027-02-06 21:00', '2027-02-14 21:00'],
  ],
  [
    [
      'DTSTART;TZID=Asia/Tokyo:20270201T050000',
      'RRULE:FREQ=DAILY;UNTIL=20270202T200000Z',
      'EXDATE:20270201T200000Z',
    ],
    ['2027-01-31 21:00', '2027-02-02 21:00'],
  ],
  [
    ['DTSTART:20260201T100000', 'RDATE:20270305T100000,20270409T110000'],
    ['2027-03-05 10:00', '2027-04-09 11:00'],
  ],
  [['DTSTART:20200201T100000', 'RRULE:FREQ=DAILY;COUNT=5'], ['past']],
  [['DTSTART;TZID=India Standard Time:20270201T100000'], ['2027-02-01 05:30']],
  [['DTSTART;TZID=Mars/Olympus:20270201T100000'], ['zone']],
  [['DTSTART:20270230T100000'], ['date']],
  [['DTSTART:20270201T100000+0500'], ['date']],
  [['DTSTART:22000201T100000'], ['range']],
  [['DTSTART:20270201T100000', 'RRULE FREQ=DAILY'], ['repeat']],
  [['DTSTART:20270201T100000', 'RRULE:FREQ=OFTEN'], ['unreadable']],
])('%j gives %j', (lines, expected) => {
  expect(outcome(...lines)).toEqual(expected);
});

test('an entry that is cut short costs only itself', () => {
  const text = `BEGIN:VEVENT\nSUMMARY:Broken\nnonsense\n${event('DTSTART:20270201')}`;
  expect(told(read(text))).toEqual([
    ['Broken', 'cutShort'],
    ['E', '2027-02-01 09:00'],
  ]);
});

test('a long title is cut between characters, and says so', () => {
  const [{ reminder, caveats }] = read(event('DTSTART:20270201', `SUMMARY:${'🇳🇬'.repeat(90)}`));
  expect([reminder.title, caveats]).toEqual([`${'🇳🇬'.repeat(79)}…`, ['shortened']]);
});

test('a contact is one birthday, surname first or typed in by hand', () => {
  const card = (name) => read(`BEGIN:VCARD\nFN:${name}\nBDAY:1990-07-15\nEND:VCARD`);
  const [imported] = saved(planImport(card('Ada Obi'), []));
  expect(planImport(card('Obi\\, Ada'), [{ ...imported, title: 'Mum' }]).fresh).toEqual([]);
  const typed = aReminder('Ada Obi’s birthday', '2027-07-15 07:00', {
    kind: 'birthday',
    repeat: 'yearly',
  });
  expect(planImport(card('Ada Obi'), [typed]).fresh).toEqual([]);
  expect(planImport(card('Uche Obi'), [typed, imported]).fresh).toHaveLength(1);
});

test('spaces at the ends of lines do not change a folded UID', () => {
  const text = sample('outlook.ics');
  expect(read(text.replace(/\n/g, ' \n'))).toEqual(read(text));
});

test('what does not fit is named', () => {
  const mine = Array.from({ length: MAX_REMINDERS - 1 }, (_, i) =>
    aReminder(`${i}`, '2027-03-03 09:00')
  );
  const { fresh, leftOut } = planImport(read(sample('apple.ics')), mine);
  expect([fresh.length, leftOut]).toEqual([1, [{ title: 'Family call', reason: 'full' }]]);
});

test.each([
  ['PK\x03\x04', 'zip file'],
  ['Subject,Start Date', 'not a calendar'],
  ['BEGIN:VCALENDAR\nEND:VCALENDAR', 'no events'],
  ['BEGIN:VCARD\nFN:Plumber\nEND:VCARD', 'has a birthday'],
])('%j is refused with its cause', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});
