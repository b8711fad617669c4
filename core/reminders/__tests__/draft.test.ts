import { catalogue } from '@/data/observances/catalogue';
import { almanac, aReminder, momentOf } from '@/test-utils/agenda';

import {
  changesTiming,
  draftOf,
  newDraft,
  reminderOf,
  withDate,
  withKind,
  withObservance,
} from '../draft';
import { problemsOf } from '../problems';

const NOW = momentOf('2027-01-07 14:20');
const blank = newDraft('id', NOW, undefined, 'Ada');
const birthday = withKind(blank, 'birthday', NOW);
const problems = (draft, saved = undefined) =>
  problemsOf(draft, saved, almanac, Date.parse('2027-01-07T13:20Z'), 'Africa/Lagos');

test('a birthday is yearly and in the morning, unless the user chose otherwise', () => {
  expect(blank).toMatchObject({ repeat: 'none', startAt: { time: '15:00' } });
  expect(birthday).toMatchObject({ repeat: 'yearly', startAt: { time: '09:00' } });
  expect(withKind(birthday, 'other', NOW)).toEqual(blank);
  const chosen = { ...blank, repeatChosen: true, timeChosen: true };
  expect(withKind(chosen, 'birthday', NOW)).toEqual({ ...chosen, kind: 'birthday' });
});

test('a date of birth gives the year, in whichever order the form is filled', () => {
  const yearOf = (draft) => reminderOf(draft, almanac).birthYear;
  expect(yearOf(withDate(birthday, '1990-07-15', NOW))).toBe(1990);
  expect(yearOf(withKind(withDate(blank, '1990-07-15', NOW), 'birthday', NOW))).toBe(1990);
  expect(yearOf(withDate({ ...birthday, birthYear: ' 1985' }, '1990-07-15', NOW))).toBe(1985);
  expect(yearOf(withDate(birthday, '2026-12-28', NOW))).toBeNull();
  expect(yearOf(withDate(blank, '1990-07-15', NOW))).toBeNull();
});

test('linking an observance takes its date, except for a one-off meeting', () => {
  const easter = catalogue.next('easter-sunday', NOW.date, { home: 'NG', sightings: {} });
  expect(withObservance({ ...blank, title: ' ' }, easter, NOW)).toMatchObject({
    title: 'Easter Sunday',
    kind: 'observance',
    repeat: 'yearly',
    startAt: { date: '2027-03-28' },
  });
  const meeting = withKind(blank, 'meeting', NOW);
  expect(withObservance(meeting, easter, NOW)).toEqual({
    ...meeting,
    observanceId: 'easter-sunday',
  });
});

test('choices left over from another repeat are not saved', () => {
  const leftovers = {
    weekdays: [1],
    marketDay: 'afo',
    nth: 2,
    until: '2020-01-01',
    skipped: [NOW.date],
  };
  expect(reminderOf({ ...blank, ...leftovers }, almanac)).toEqual(reminderOf(blank, almanac));
});

test.each([
  [{ title: '  ' }, { title: 'Enter a title.' }],
  [{ title: 'a'.repeat(81) }, { title: 'Keep the title to 80 characters.' }],
  [{ title: 'ọ̀🇳🇬'.repeat(40) }, {}],
  [{ kind: 'birthday', birthYear: '90' }, { birthYear: 'Enter a year from 1900 to 2027.' }],
  [{ kind: 'birthday', birthYear: 'unknown' }, { birthYear: 'Enter a year from 1900 to 2027.' }],
  [{ startAt: NOW }, { timing: expect.stringContaining('has passed') }],
  [{ startAt: momentOf('1960-10-01 00:00'), repeat: 'yearly' }, {}],
  [{ repeat: 'daily', until: '2027-01-06' }, { timing: expect.stringContaining('no dates left') }],
])('the problems of %j', (fields, expected) => {
  expect(problems({ ...blank, ...fields })).toEqual(expected);
});

test('a time that rang before the clocks went back is refused', () => {
  const draft = { ...blank, startAt: momentOf('2027-10-31 01:30') };
  const at = (now) =>
    problemsOf(draft, undefined, almanac, Date.parse(now), 'Europe/London').timing;
  expect(at('2027-10-31T00:10Z')).toBeUndefined();
  expect(at('2027-10-31T01:10Z')).toMatch('has passed');
});

test('a finished reminder can be renamed', () => {
  const saved = aReminder('Dentist', '2027-01-02 10:00');
  expect(problems({ ...draftOf(saved), title: 'Doctor' }, saved)).toEqual({});
});

test.each([
  [{ title: 'New', style: 'alarm', skipped: ['2027-01-14'] }, false],
  [{ startAt: momentOf('2027-01-07 17:02') }, true],
  [{ weekdays: [4, 5] }, true],
  [{ notices: [1] }, true],
])('editing %j changes the timing: %s', (edit, changed) => {
  const saved = aReminder('Choir', '2027-01-07 17:00', { repeat: 'weekly' });
  expect(changesTiming({ ...draftOf(saved), ...edit }, saved, almanac)).toBe(changed);
});
