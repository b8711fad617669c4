import { ownDaysOffRecord } from '@/services/holidays/holidays.records';
import { audienceRecord, postDraftsRecord } from '@/services/posts/posts.records';
import { stopwatchRecord } from '@/services/tools/stopwatch.records';
import { worldClocksRecord } from '@/services/tools/worldClocks.records';
import { aReminder, aTodo } from '@/test-utils/agenda';
import { INTERESTS } from '@/types/observance.types';

import { withReminders, withTodos } from './agenda';
import { following } from './app';

const PARISH = 'Harvest and bazaar planning committee';

const reminders = withReminders(
  aReminder(
    'Meeting of the Catholic Women Organisation at Independence Layout',
    '2027-09-30 16:30',
    {
      id: 'meeting',
      kind: 'meeting',
      style: 'alarm',
      repeat: 'monthly',
      notices: [1, 7],
    }
  ),
  aReminder('Chukwuemeka’s birthday', '2027-10-01 09:00', { kind: 'birthday', repeat: 'yearly' }),
  aReminder('Renew the shop’s licence', '2027-01-04 09:00')
);

const todos = withTodos(
  [
    aTodo('Order flour, sugar and packaging for the anniversary cakes', '2027-09-30 17:00', {
      id: 'flour',
    }),
    aTodo('Send the announcements', '2027-09-12', { repeat: 'weekly', listId: PARISH }),
    aTodo('Mend the gate', null),
    aTodo('Pay the rent', '2027-09-01', { done: true, completedAt: 1 }),
  ],
  ['Home', PARISH]
);

const draft = {
  id: 'draft',
  sourceType: 'observance',
  sourceId: 'international-coffee-day',
  date: '2027-10-01',
  sourceName: 'International Coffee Day',
  title: 'Happy International Coffee Day from all of us',
  body: 'A free cup with every loaf.',
  template: 'arch',
  size: 'square',
  theme: 'clay',
  editedAt: 1,
};

const clocks = [
  ['Asia/Kolkata', 'Bengaluru', 'IN', 'Grandmother in Bengaluru'],
  ['Africa/Johannesburg', 'Johannesburg', 'ZA', 'Johannesburg'],
].map(([timeZone, city, country, label], order) => ({
  id: city,
  timeZone,
  city,
  country,
  label,
  order,
}));

/** Options for `app.open`: long titles and a record of every kind, on the eve of a busy day. */
export const busyUser = {
  now: '2027-09-30T09:45Z',
  settings: {
    countries: following('NG', 'GB', 'IN', 'AE'),
    interests: [...INTERESTS],
  },
  records: [
    ...reminders.records,
    ...todos.records,
    [audienceRecord, 'business'],
    [postDraftsRecord, [draft]],
    [worldClocksRecord, clocks],
    [stopwatchRecord, { countedMs: 4_000_000, since: null, laps: [61_000, 150_000, 3_900_000] }],
    [
      ownDaysOffRecord,
      {
        weekend: null,
        days: [{ date: '2027-10-04', off: true, name: 'Traditional wedding in Nsukka' }],
      },
    ],
  ],
};
