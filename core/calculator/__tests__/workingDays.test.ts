import fc from 'fast-check';

import { mergeRegions } from '@/core/days-off/regions';
import { workCalendar } from '@/core/days-off/workCalendar';
import { weekendHistory } from '@/data/countries/weekends';
import { EVERY_DAY } from '@/test-utils/dayByDay';

import { periodBetween } from '../periods';
import { countWorkingDays } from '../workingDays';

// The UAE's weekends, with made-up holidays in one year of three. The other years are not loaded.
const weekendOn = (date) => (date < '2006-09-01' ? [4, 5] : date < '2022-01-01' ? [5, 6] : [6, 0]);
const isLoaded = (year) => year % 3 === 0;
const DAYS = {
  '01-01': {},
  '03-03': { region: 'AE-DU' },
  '04-04': { region: 'AE-AZ' },
  '05-05': { type: 'bank' },
  '06-06': { type: 'observance', workingDay: true },
  '12-31': {},
};
const OFF_IN_DUBAI = ['01-01', '03-03', '12-31'];

const weekends = weekendHistory('AE', 'AE-DU');
const calendar = workCalendar({
  region: 'AE-DU',
  weekends,
  holidaysIn(year) {
    const records = Object.entries(DAYS).map(([day, rest]) => ({
      date: `${year}-${day}`,
      name: day,
      key: day,
      type: 'public',
      region: null,
      ...rest,
    }));
    return isLoaded(year) ? { coverage: 'complete', holidays: mergeRegions(records) } : null;
  },
});

const KINDS = EVERY_DAY.map(({ date, weekday }) => {
  const day = isLoaded(+date.slice(0, 4)) && date.slice(5);
  if (day === '06-06') return 'declared';
  if (weekendOn(date).includes(weekday)) return 'weekend';
  return OFF_IN_DUBAI.includes(day) ? 'holidays' : 'working';
});

function expectSameAsCounting(i, j, withFirst) {
  const expected = { working: 0, weekend: 0, holidays: 0, exceptions: [] };
  for (let k = Math.min(i, j); k <= Math.max(i, j); k++) {
    if (k === i && !withFirst) continue;
    const kind = KINDS[k];
    expected[kind === 'declared' ? 'working' : kind]++;
    if (kind === 'declared' || kind === 'holidays') expected.exceptions.push(EVERY_DAY[k].date);
  }
  const period = periodBetween({ from: EVERY_DAY[i].date, to: EVERY_DAY[j].date }, withFirst);
  const found = countWorkingDays(calendar, weekends, period);
  expect({ ...found, exceptions: found.exceptions.map(({ date }) => date) }).toEqual(expected);
}

test.each([
  ['anywhere', '1900-01-01', '2100-12-31'],
  ['around a change of weekend', '2006-08-10', '2006-09-20'],
  ['at the start of the calendar', '1900-01-01', '1900-01-03'],
  ['at its end', '2100-12-29', '2100-12-31'],
])('agrees with a count day by day %s, in either direction', (_, ...ends) => {
  const [min, max] = ends.map((end) => EVERY_DAY.findIndex(({ date }) => date === end));
  const day = fc.integer({ min, max });
  fc.assert(fc.property(day, day, fc.boolean(), expectSameAsCounting));
});
