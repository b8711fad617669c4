// Finds the date rules behind a list of dates, so that the table reads as rules and not as rows.
import { daysInMonth } from '@/core/dates/civil';
import { ruleFor } from '@/data/calendars/rules';
import { memoize } from '@/utils/memoize';
import { pad2 } from '@/utils/numbers';

import { ALL_YEARS, yearOfDay } from '../entries';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const upTo = (last: number) => Array.from({ length: last }, (_, i) => i + 1);
const each = (starts: readonly string[], endings: readonly (string | number)[], joint = '') =>
  endings.flatMap((ending) => starts.map((start) => start + joint + ending));
const monthDays = (calendar: string) => each(each([`${calendar}:`], upTo(12)), upTo(30), '-');
const lunar = (calendar: string) => [
  ...monthDays(calendar),
  ...each(each([`${calendar}:`], upTo(12)), ['-1|-2', '-1|-3']),
];
const easter = (name: string) => [name, ...each([`${name}+`, `${name}-`], upTo(72))];

const FIXED = upTo(12).flatMap((month) =>
  each([`${pad2(month)}-`], upTo(daysInMonth(2001, month)).map(pad2))
);
const NTH = each(each(each(['nth:'], upTo(12).map(pad2)), WEEKDAYS, ':'), [1, 2, 3, 4, -1], ':');

/** The rules that are tried for each calendar. Of two that fit alike, the earlier wins. */
const CANDIDATES = {
  gregorian: [...FIXED, ...NTH, ...each(FIXED, WEEKDAYS, '|next:')],
  easter: [...easter('easter'), ...easter('orthodox-easter')],
  hijri: [...lunar('hijri'), 'hijri:9-30|prev:fri', 'hijri:10-1|prev:fri'],
  chinese: lunar('chinese'),
  korean: lunar('korean'),
  vietnamese: lunar('vietnamese'),
  hebrew: monthDays('hebrew'),
  persian: monthDays('persian'),
  ethiopic: monthDays('ethiopic'),
  thai: monthDays('thai'),
  khmer: monthDays('khmer'),
  burmese: monthDays('burmese'),
  bhutanese: monthDays('bhutanese'),
  mongolian: monthDays('mongolian'),
  hindu: [
    ...each(['feast:holi', 'hindu:7-30@dusk'], ['', '|-1', '|+1', '|+2']),
    'feast:raksha-bandhan',
    ...each(monthDays('hindu'), ['', '@midday', '@afternoon', '@dusk', '@midnight']),
    ...each(each(['hindu-solar-star:'], upTo(12)), upTo(27), '-'),
  ],
  sidereal: [
    ...monthDays('hindu-solar'),
    ...each(['hindu-solar:1-1', 'hindu-solar:10-1', 'feast:vaisakhi'], ['', '|-1', '|+1']),
  ],
};

export type Calendar = keyof typeof CANDIDATES;

/** Elsewhere these would fit a feast by coincidence, and drift from it when it is carried on. */
const ONLY_IN: Partial<Record<Calendar, readonly string[]>> = {
  korean: ['KP', 'KR'],
  vietnamese: ['VN'],
  persian: ['AF', 'IR'],
  ethiopic: ['EG', 'ER', 'ET', 'SD'],
  thai: ['KH', 'LA', 'TH'],
  khmer: ['KH'],
  burmese: ['MM'],
  bhutanese: ['BT'],
  mongolian: ['MN'],
};

export const calendarsOf = (country: string) =>
  (Object.keys(CANDIDATES) as Calendar[]).filter(
    (calendar) => ONLY_IN[calendar]?.includes(country) ?? true
  );

const daysIn = (rule: string, year: number) =>
  ruleFor(rule)
    .inYear(year)
    .map(({ start }) => start);

/** By day, the places in the calendar's list of the rules that give it. */
const indexOf = memoize((calendar: Calendar) => {
  const index = new Map<number, number[]>();
  CANDIDATES[calendar].forEach((rule, place) => {
    for (const day of ALL_YEARS.flatMap((year) => daysIn(rule, year))) {
      if (!index.get(day)?.push(place)) index.set(day, [place]);
    }
  });
  return index;
}, Infinity);

/** The rule that gives most of the days. */
export function bestFit(days: ReadonlySet<number>, calendars: readonly Calendar[]) {
  let best = { calendar: 'gregorian' as Calendar, rule: '', hits: 0 };
  for (const calendar of calendars) {
    const counts = new Uint16Array(CANDIDATES[calendar].length);
    for (const day of days) {
      for (const place of indexOf(calendar).get(day) ?? [])
        counts[place] = (counts[place] ?? 0) + 1;
    }
    CANDIDATES[calendar].forEach((rule, place) => {
      const hits = counts[place] ?? 0;
      if (hits > best.hits) best = { calendar, rule, hits };
    });
  }
  return best;
}

/** Takes a rule's dates out of `days`, in the years when all are there, and gives those years. */
export function takeRule(days: Set<number>, rule: string): number[] {
  const years = [...new Set([...days].map(yearOfDay))].sort();
  return years.filter((year) => {
    const given = daysIn(rule, year);
    const fits = given.length > 0 && given.every((day) => days.has(day));
    if (fits) for (const day of given) days.delete(day);
    return fits;
  });
}
