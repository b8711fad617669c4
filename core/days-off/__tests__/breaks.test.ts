import fc from 'fast-check';

import { yearRange } from '@/core/dates/ranges';
import { calendarWith } from '@/test-utils/holidays';

import { bridgeIdeas, longWeekends } from '../breaks';
import { longestBreak, planLeave } from '../leave';
import { bookableIn } from '../years';

test('24 to 26 December 2024 is one midweek break, with its bridges apart', () => {
  const calendar = calendarWith(['2024-12-24', '2024-12-25', '2024-12-26']);
  expect(longWeekends(calendar, yearRange(2024))).toMatchObject([
    { from: '2024-12-24', to: '2024-12-26', length: 3, midweek: true, leave: [] },
  ]);
  expect(bridgeIdeas(calendar, yearRange(2024))).toMatchObject([
    { leave: ['2024-12-23'], length: 6 },
    { leave: ['2024-12-27'], length: 6 },
  ]);
  expect(planLeave(calendar, yearRange(2024), 2)).toMatchObject([
    { from: '2024-12-21', to: '2024-12-29', length: 9, leave: ['2024-12-23', '2024-12-27'] },
  ]);
});

test('a run joins across New Year and shows in both years', () => {
  const calendar = calendarWith(['2024-01-01']);
  const run = [{ from: '2023-12-30', to: '2024-01-01', midweek: false, missingYear: null }];
  expect(longWeekends(calendar, yearRange(2023))).toMatchObject(run);
  expect(longWeekends(calendar, yearRange(2024))).toMatchObject(run);
});

test('a run that reaches a year not loaded is marked', () => {
  const calendar = calendarWith(['2023-12-29'], { loaded: [2023] });
  expect(longWeekends(calendar, yearRange(2023))).toMatchObject([{ length: 3, missingYear: 2024 }]);
});

test('on the last day of the year there is no leave left to plan', () => {
  const calendar = calendarWith(['2027-12-31']);
  const range = bookableIn(2027, '2027-12-31');
  expect(planLeave(calendar, range, 5)).toEqual([]);
  expect(longestBreak(calendar, range, 5)).toBeNull();
});

describe('against brute force', () => {
  // A strip of days from Monday 6 December 2027, a letter each: H a holiday, h one on the
  // weekend, w the weekend, L leave, and a dot for work. The range in its middle spans New Year.
  const [STRIP, FIRST, LAST] = [56, 18, 37];
  const dateAt = (i) => new Date(Date.UTC(2027, 11, 6 + i)).toISOString().slice(0, 10);
  const range = { from: dateAt(FIRST), to: dateAt(LAST) };
  const runsIn = (strip) => [...strip.join('').matchAll(/[^.]+/g)];

  const places = fc
    .record({
      holidays: fc.uniqueArray(fc.integer({ min: 10, max: 45 }), { maxLength: 10 }),
      weekend: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 3 }),
    })
    .map(({ holidays, weekend }) => ({
      calendar: calendarWith(holidays.map(dateAt), { own: { weekend } }),
      strip: Array.from({ length: STRIP }, (_, i) => {
        const letters = weekend.includes((i + 1) % 7) ? 'wh' : '.H';
        return letters[+holidays.includes(i)];
      }),
    }));

  /** The breaks made by each way of taking up to so many days of leave. */
  function* everyChoice(strip, left, from = FIRST) {
    yield runsIn(strip)
      .map(([run]) => run)
      .filter((run) => run.includes('L'));
    for (let i = from; left > 0 && i <= LAST; i++) {
      if (strip[i] === '.') yield* everyChoice(strip.with(i, 'L'), left - 1, i + 1);
    }
  }

  test('long weekends are the runs of three or more that hold a holiday', () => {
    fc.assert(
      fc.property(places, ({ calendar, strip }) => {
        const expected = runsIn(strip)
          .filter(([run]) => run.length >= 3 && /h/i.test(run))
          .map(({ 0: run, index }) => ({
            from: dateAt(index),
            to: dateAt(index + run.length - 1),
            midweek: /^H+$/.test(run),
          }))
          .filter(({ from, to }) => to >= range.from && from <= range.to);
        expect(longWeekends(calendar, range)).toMatchObject(expected);
      }),
      { numRuns: 500 }
    );
  });

  test('no choice of leave beats the plan or the longest break', () => {
    fc.assert(
      fc.property(places, fc.integer({ min: 1, max: 4 }), ({ calendar, strip }, days) => {
        const earning = (runs) => runs.filter((run) => run.includes('H'));
        const choices = [...everyChoice(strip, days)];
        const most = Math.max(...choices.map((runs) => earning(runs).join('').length));
        const longest = Math.max(0, ...choices.flat().map((run) => run.length));

        const plan = planLeave(calendar, range, days);
        const leave = plan.flatMap((run) => run.leave);
        const [made] = everyChoice(
          strip.map((day, i) => (leave.includes(dateAt(i)) ? 'L' : day)),
          0
        );
        expect(leave.length).toBeLessThanOrEqual(days);
        expect(earning(made).map((run) => run.length)).toEqual(plan.map((run) => run.length));
        expect(made.join('')).toHaveLength(most);
        expect(longestBreak(calendar, range, days)?.length ?? 0).toBe(longest);
      }),
      { numRuns: 150 }
    );
  });
});
