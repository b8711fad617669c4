import { hijriToGregorian } from '@tabby_ai/hijri-converter';
import { Body, Observer } from 'astronomy-engine';

import { dayNumberOf } from '@/core/dates/civil';
import { countBelow } from '@/core/feasts/sorted';
import type { MonthTable } from '@/core/feasts/tables.types';

import { newMoons, nextSetting } from './astronomy';
import { monthsFromStarts, tableOf } from './encode';
import { integers } from './years';

/** From May 1898 to 2102. */
const YEARS = integers(1316, 1526);
const UMM_AL_QURA = { first: 1343, last: 1500 };
const MECCA = new Observer(21.4225, 39.8262, 0);
const MECCA_TIME = 3 / 24;

function publishedStart(year: number, month: number): number {
  const date = hijriToGregorian({ year, month, day: 1 });
  return dayNumberOf(date.year, date.month, date.day);
}

/** Umm al-Qura's present rule: at Mecca's sunset, the new moon has passed and is still up. */
function computedStart(year: number, month: number): number {
  const firstPublished = countBelow(newMoons(), publishedStart(UMM_AL_QURA.first, 1) - 15);
  const newMoon = newMoons()[
    firstPublished + 12 * (year - UMM_AL_QURA.first) + month - 1
  ] as number;
  const day = Math.floor(newMoon + MECCA_TIME);
  const noon = day + 0.5 - MECCA_TIME;
  const sunset = nextSetting(Body.Sun, MECCA, noon);
  return day + (newMoon < sunset && nextSetting(Body.Moon, MECCA, noon) > sunset ? 1 : 2);
}

const startOf = (year: number, month: number) =>
  (year >= UMM_AL_QURA.first && year <= UMM_AL_QURA.last ? publishedStart : computedStart)(
    year,
    month
  );

export function hijriTables(): { hijri: MonthTable } {
  const table = tableOf(YEARS, (year) =>
    monthsFromStarts([
      ...integers(1, 12).map((month) => startOf(year, month)),
      startOf(year + 1, 1),
    ])
  );
  return { hijri: { ...table, published: UMM_AL_QURA } };
}
