import { readFileSync } from 'node:fs';

import { almanacFor } from '@/data/almanac';
import { aReminder } from '@/test-utils/agenda';

import { planFires } from '../plan';
import { noteTrack, reminderTrack, timerTrack } from '../tracks';

const NOW = Date.parse('2027-01-07T08:00Z');
const almanac = almanacFor({ home: 'NG', sightings: {} });
const track = (...reminder) => reminderTrack(aReminder(...reminder), almanac);

function plan(tracks, slots, setting = {}) {
  const { fires } = planFires(tracks, {
    now: NOW,
    zone: 'UTC',
    depth: 3,
    spent: {},
    slots: { notifications: slots, ringer: 0 },
    fullScreen: true,
    refused: new Set(),
    ...setting,
  });
  return fires.map(
    ({ at, title }) => `${new Date(at).toISOString().slice(0, 16)} ${title.split(' ')[0]}`
  );
}

describe('slots go in order', () => {
  const tracks = [
    noteTrack(
      'note',
      '07:00',
      () => ({ title: 'Note', body: '' }),
      () => '/'
    ),
    track('Birthday', '1990-07-15 09:00', { repeat: 'yearly' }),
    track('Weekly', '2027-01-08 09:00', { repeat: 'weekly' }),
    timerTrack({ state: 'running', endsAt: NOW + 48 * 3_600_000 }),
  ];

  // Five Fridays fall within 30 days, and one slot always asks for the app to be opened.
  test.each([
    [2, { Timer: 1, Open: 1 }],
    [7, { Timer: 1, Weekly: 5, Open: 1 }],
    [14, { Timer: 1, Weekly: 5, Note: 7, Open: 1 }],
    [15, { Timer: 1, Weekly: 5, Note: 7, Birthday: 1, Open: 1 }],
    [38, { Timer: 1, Weekly: 5, Note: 30, Birthday: 1, Open: 1 }],
    [300, { Timer: 1, Weekly: 5, Note: 30, Birthday: 2, Open: 1 }],
  ])('%i slots hold %j', (slots, expected) => {
    const counts = {};
    for (const line of plan(tracks, slots))
      counts[line.slice(17)] = (counts[line.slice(17)] ?? 0) + 1;
    expect(counts).toEqual(expected);
  });
});

test('the notice comes at noon before the first fire left out, or later if that has passed', () => {
  expect(plan([track('Daily', '2027-01-08 09:00', { repeat: 'daily' })], 3)).toEqual([
    '2027-01-08T09:00 Daily',
    '2027-01-09T09:00 Daily',
    '2027-01-09T12:00 Open',
  ]);
  expect(plan([track('Late', '2027-01-07 15:00'), track('Soon', '2027-01-07 09:00')], 2)).toEqual([
    '2027-01-07T09:00 Soon',
    '2027-01-07T14:30 Open',
  ]);
});

test('with nothing left out there is no notice, however distant the reminder', () => {
  expect(plan([track('Passport', '2036-05-01 09:00')], 60)).toEqual(['2036-05-01T09:00 Passport']);
});

test('a 29 February birthday is planned for the 28th in common years', () => {
  const birthday = [track('Leap', '2024-02-29 09:00', { repeat: 'yearly' })];
  const firstIn = (year) => plan(birthday, 60, { now: Date.UTC(year, 0, 7) })[0].slice(0, 10);
  expect([2027, 2028, 2029].map(firstIn)).toEqual(['2027-02-28', '2028-02-29', '2029-02-28']);
});

const wallTimes = readFileSync('modules/alarm/android/src/test/resources/wall-times.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((row) => row.split('\t'));

test.each(wallTimes)(
  'in %s, %s is planned for %s UTC until that instant',
  (zone, wall, instant) => {
    const tracks = [track('Once', wall.replace('T', ' '))];
    const planAt = (minutes) =>
      plan(tracks, 60, { zone, now: Date.parse(`${instant}Z`) + minutes * 60_000 });
    expect([-1440, -1, 1, 45].map(planAt)).toEqual([
      [`${instant} Once`],
      [`${instant} Once`],
      [],
      [],
    ]);
  }
);
