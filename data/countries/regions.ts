import type { Region } from '@/types/holiday.types';
import { compareText } from '@/utils/lists';
import { memoize } from '@/utils/memoize';
import { searchKey } from '@/utils/searchText';

import { REGION_NAMES } from './regionNames';

// A test of the holiday table derives this list, and fails when it is out of date.
const REGION_MATTERS = 'AU BA BQ CA CH DE ES FM GB IN MY'.split(' ');

/** In alphabetical order. Empty where holidays are the same throughout the country. */
export const regionsOf = memoize(
  (country: string): readonly Region[] =>
    (REGION_NAMES[country]?.split(';') ?? [])
      .map((entry) => {
        const [code, name = ''] = entry.split('=');
        return { code: `${country}-${code}`, name };
      })
      .sort((a, b) => compareText(searchKey(a.name), searchKey(b.name))),
  32
);

/** Whether the nationwide days alone are the wrong answer in most of the country. */
export const regionMatters = (country: string) => REGION_MATTERS.includes(country);
