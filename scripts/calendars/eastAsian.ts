import { SunPosition } from 'astronomy-engine';
import { LunarYear } from 'tyme4ts';

import { dayNumberOf } from '@/core/dates/civil';
import { mod } from '@/utils/numbers';

import { newMoons, timeOf } from './astronomy';
import { encodeTable, type MonthPlan, monthsFromStarts, tableOf } from './encode';
import { fromJulianDay, TABLE_START, TABLE_YEARS, wholeRuns } from './years';

const SOLSTICE_SIGN = 9;
const SOLSTICE_MONTH = 11;

/** This new moon is seconds from midnight. The Hong Kong Observatory has it a day before tyme4ts. */
const asPublished = (start: number) => (start === dayNumberOf(2057, 9, 29) ? start - 1 : start);

const chineseMonths = (year: number): MonthPlan[] =>
  LunarYear.fromYear(year)
    .getMonths()
    .map((month) => {
      const first = fromJulianDay(month.getFirstJulianDay().getDay());
      const [start, next] = [asPublished(first), asPublished(first + month.getDayCount())];
      return { start, length: next - start, leap: month.isLeap() };
    });

/** China's rules on another clock. `hoursAt` is its offset from UTC on a day. */
function onMeridian(hoursAt: (day: number) => number) {
  const signAtStartOf = (day: number) =>
    Math.floor(SunPosition(timeOf(day - hoursAt(day) / 24)).elon / 30);
  const starts = newMoons().map((moment) => Math.floor(moment + hoursAt(moment) / 24));
  const lunations = monthsFromStarts(starts).map((month) => ({
    ...month,
    sign: signAtStartOf(month.start),
    nextSign: signAtStartOf(month.start + month.length),
  }));
  const fromSolstices = wholeRuns(
    lunations,
    ({ sign, nextSign }) => sign < SOLSTICE_SIGN && nextSign >= SOLSTICE_SIGN
  );
  const months = fromSolstices.flatMap((run) => {
    // Of 13 months between solstices, the first in which the sun enters no sign is the leap one.
    const leapMonth = run.length > 12 && run.find(({ sign, nextSign }) => sign === nextSign);
    let number = SOLSTICE_MONTH - 1;
    return run.map((month) => {
      const leap = month === leapMonth;
      if (!leap) number = mod(number, 12) + 1;
      return { ...month, leap, number };
    });
  });
  return encodeTable(
    TABLE_START,
    wholeRuns(months, ({ number, leap }) => number === 1 && !leap)
  );
}

/** Korea's almanac followed China's until 1912. */
function koreanHours(day: number): number {
  if (day < dayNumberOf(1912, 1, 1)) return 8;
  return day >= dayNumberOf(1954, 3, 21) && day < dayNumberOf(1961, 8, 10) ? 8.5 : 9;
}

const vietnameseHours = (day: number) => (day < dayNumberOf(1968, 1, 1) ? 8 : 7);

export const eastAsianTables = () => ({
  chinese: tableOf(TABLE_YEARS, chineseMonths),
  korean: onMeridian(koreanHours),
  vietnamese: onMeridian(vietnameseHours),
});
