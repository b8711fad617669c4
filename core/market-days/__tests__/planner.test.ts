import fc from 'fast-check';

import { fromDayNumber } from '@/core/dates/civil';
import { mergeRegions } from '@/core/days-off/regions';
import { workCalendar } from '@/core/days-off/workCalendar';
import { weekendHistory } from '@/data/countries/weekends';
import { marketCycle } from '@/data/marketCycle';
import { EVERY_DAY } from '@/test-utils/dayByDay';
import { MARKET_DAYS } from '@/types/date.types';
import { MARKET_NTHS } from '@/types/repeat.types';

import { nthMarketDay } from '../nth';
import { fittingDays } from '../planner';

const anyDay = fc.integer({ min: 0, max: EVERY_DAY.length - 1 });

const christmases = workCalendar({
  region: null,
  weekends: weekendHistory('NG', null),
  holidaysIn: (year) => ({
    coverage: 'complete',
    holidays: mergeRegions([
      { date: `${year}-12-25`, name: 'Christmas Day', type: 'public', region: null },
    ]),
  }),
});

test('the planner finds what a look at every day finds, holidays on weekends included', () => {
  const someWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
  fc.assert(
    fc.property(
      anyDay,
      fc.nat(3000),
      someWeekdays,
      fc.subarray([...MARKET_DAYS]),
      fc.boolean(),
      (start, length, weekdays, marketDays, avoid) => {
        const days = EVERY_DAY.slice(start, start + length + 1);
        const expected = days
          .filter(
            ({ weekday, market }) => weekdays.includes(weekday) && marketDays.includes(market)
          )
          .map(({ date }) => date)
          .filter((date) => !(avoid && date.endsWith('12-25')));
        const wishes = { from: days[0].date, to: days.at(-1).date, weekdays, marketDays };
        expect(
          fittingDays(marketCycle, wishes, avoid ? christmases : null).map(fromDayNumber)
        ).toEqual(expected);
      }
    )
  );
});

test('the nth market day of a month agrees with a look at every day', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...MARKET_NTHS), (i, nth) => {
      const { date, market } = EVERY_DAY[i];
      const inMonth = EVERY_DAY.slice(Math.max(0, i - 31), i + 31).filter(
        (day) => day.market === market && day.date.startsWith(date.slice(0, 7))
      );
      const [year, month] = date.split('-').map(Number);
      expect(nthMarketDay(marketCycle, year, month, market, nth)).toBe(
        inMonth.at(nth === 'last' ? -1 : nth - 1)?.date ?? null
      );
    })
  );
});
