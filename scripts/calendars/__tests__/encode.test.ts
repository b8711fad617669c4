import fc from 'fast-check';

import { dateOfDay, monthAt } from '@/core/feasts/monthTable';
import { hebrew } from '@/data/calendars/generated/hebrew';
import * as theravada from '@/data/calendars/generated/theravada';

import { hebrewTables } from '../arithmetic';
import { burmeseTables } from '../burmese';
import { encodeTable } from '../encode';
import { thaiTables } from '../thai';

test('the app reads back any run of skipped and repeated days', () => {
  const anySteps = fc.array(fc.constantFrom(1, 1, 1, 1, 0, 2), { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(anySteps, (steps) => {
      let last = 99;
      const dates = steps.map((step) => (last += step));
      fc.pre(last < 135);
      const table = encodeTable(1, [[{ start: 100, length: last - 99, dates }]]);
      expect(dates.map((_, i) => dateOfDay(monthAt(table, 100), i + 1))).toEqual(dates);
    })
  );
});

test('a gap between months is refused', () => {
  const years = [[{ start: 0, length: 29 }], [{ start: 30, length: 30 }]];
  expect(() => encodeTable(1, years)).toThrow('does not end where the next starts');
});

test('the committed tables that need no astronomy are up to date', () => {
  expect({ hebrew, ...theravada }).toEqual({
    ...hebrewTables(),
    ...thaiTables(),
    ...burmeseTables(),
  });
});
