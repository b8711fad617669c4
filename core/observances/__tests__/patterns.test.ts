import fc from 'fast-check';

import { openDates, writePattern } from '../patterns';

const anyDay = fc.integer({ min: -26_000, max: 48_000 });
const anyGap = fc.oneof(fc.integer({ min: 353, max: 385 }), fc.nat(5000));
const anySteps = fc.array(fc.tuple(anyGap, fc.nat(365), fc.boolean()), {
  minLength: 1,
  maxLength: 200,
  size: 'max',
});

it('reads back any part of any run of dates, however uneven', () => {
  const agrees = (day, steps, pick, before, length) => {
    const dates = steps.map(([gap, days, estimated]) => {
      day += gap;
      return { start: day, end: day + days, estimated };
    });
    const { origin, pattern } = writePattern(dates);
    const datesOf = openDates({ patterns: pattern, pattern: [0], origin: [origin] });
    const from = dates[pick % dates.length].start - before;
    const to = from + length;
    expect(datesOf(0, -Infinity, Infinity)).toEqual(dates);
    expect(datesOf(0, from, to)).toEqual(dates.filter(({ start }) => start >= from && start <= to));
  };
  const near = fc.integer({ min: -1, max: 1 });
  fc.assert(fc.property(anyDay, anySteps, fc.nat(), near, fc.constantFrom(0, 1, 365), agrees));
});
