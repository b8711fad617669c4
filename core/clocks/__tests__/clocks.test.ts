import fc from 'fast-check';

import { countdownDigits, stopwatchDigits } from '../digits';
import { readLength } from '../length';
import {
  CLEAR_STOPWATCH,
  elapsed,
  endLap,
  lapsOf,
  MAX_LAPS,
  pauseStopwatch,
  runStopwatch,
} from '../stopwatch';
import { pauseTimer, resetTimer, runTimer, timeLeft } from '../timer';
import { zoneGap } from '../world';

const TEN_MINUTES = resetTimer({ lengthMs: 600_000 });
const anyTime = fc.integer({ min: -2_000_000, max: 2_000_000 });
const pressesOf = (...buttons) => fc.array(fc.tuple(fc.constantFrom(...buttons), anyTime));

describe('the timer', () => {
  test('does not count a pause, and a second press changes nothing', () => {
    const paused = pauseTimer(runTimer(TEN_MINUTES, 0), 240_000);
    expect(timeLeft(pauseTimer(paused, 250_000), 900_000)).toBe(360_000);
    expect(runTimer(runTimer(paused, 1_000_000), 1_000_300).endsAt).toBe(1_360_000);
  });

  test('runs on when the clock is set to before its start', () => {
    expect(runTimer(runTimer(TEN_MINUTES, 3_600_000), 0).endsAt).toBe(600_000);
  });

  test('stays between zero and its length however the clock moves', () => {
    fc.assert(
      fc.property(pressesOf(runTimer, pauseTimer), anyTime, (presses, now) => {
        const left = timeLeft(
          presses.reduce((timer, [press, at]) => press(timer, at), TEN_MINUTES),
          now
        );
        expect(left).toBeGreaterThanOrEqual(0);
        expect(left).toBeLessThanOrEqual(600_000);
      })
    );
  });

  test.each([
    ['', ' 30 ', '', 1_800_000],
    ['0', '+90', '0', 5_400_000],
    ['0', '0', '1,000', 1_000_000],
    ['24', '0', '0', 86_400_000],
    ['24', '0', '1', 'outOfRange'],
    ['', '', '', 'outOfRange'],
    ['1', '-5', '0', 'outOfRange'],
    ['0', '1.5', '0', 'notWhole'],
  ])('reads %j %j %j as %s', (hours, minutes, seconds, length) => {
    expect(readLength({ hours, minutes, seconds })).toBe(length);
  });
});

describe('the stopwatch', () => {
  test('leaves pauses out of its laps, and marks the fastest and slowest', () => {
    const watch = [
      [runStopwatch, 1000],
      [endLap, 4000],
      [pauseStopwatch, 5000],
      [runStopwatch, 9000],
      [endLap, 10_000],
      [endLap, 15_000],
    ].reduce((old, [press, at]) => press(old, at), CLEAR_STOPWATCH);
    expect(elapsed(watch, 15_500)).toBe(10_500);
    expect(lapsOf(watch.laps)).toEqual([
      { number: 3, lengthMs: 5000, totalMs: 10_000, mark: 'slowest' },
      { number: 2, lengthMs: 2000, totalMs: 5000, mark: 'fastest' },
      { number: 1, lengthMs: 3000, totalMs: 3000, mark: null },
    ]);
  });

  test('takes no lap past its limit', () => {
    const full = { countedMs: 0, since: 0, laps: Array(MAX_LAPS).fill(0) };
    expect(endLap(full, 1000)).toBe(full);
  });

  test('shows no negative time or lap however the clock moves', () => {
    fc.assert(
      fc.property(pressesOf(runStopwatch, pauseStopwatch, endLap), anyTime, (presses, now) => {
        const watch = presses.reduce((old, [press, at]) => press(old, at), CLEAR_STOPWATCH);
        const times = [elapsed(watch, now), ...lapsOf(watch.laps).map((lap) => lap.lengthMs)];
        expect(Math.min(...times)).toBeGreaterThanOrEqual(0);
      })
    );
  });
});

test('a countdown rounds up and a stopwatch down', () => {
  expect([0, 1, 359_001, 3_900_000].map(countdownDigits)).toEqual([
    '0:00',
    '0:01',
    '6:00',
    '1:05:00',
  ]);
  expect([0, 59_999, 3_600_050].map(stopwatchDigits)).toEqual(['0:00.00', '0:59.99', '1:00:00.05']);
});

test.each([
  ['2027-01-07T20:00Z', 'Asia/Kolkata', 'Africa/Lagos', 'Tomorrow · 4 hr 30 min ahead'],
  ['2027-01-07T02:00Z', 'America/Chicago', 'Africa/Lagos', 'Yesterday · 7 hr behind'],
  ['2027-03-28T00:59Z', 'Europe/London', 'Africa/Lagos', 'Today · 1 hr behind'],
  ['2027-03-28T01:00Z', 'Europe/London', 'Africa/Lagos', 'Same time as you'],
  ['2027-01-07T10:30Z', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'In 2 days · 25 hr ahead'],
])('at %s, %s seen from %s is "%s"', (at, zone, here, gap) => {
  expect(zoneGap(Date.parse(at), zone, here)).toBe(gap);
});
