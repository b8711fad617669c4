import { ruleFor } from '@/data/calendars/rules';
import { memoize } from '@/utils/memoize';
import { plainWords } from '@/utils/searchText';

import { feastName, withFlags, type HolidayDay } from './entries';

export const KEY_COLUMNS = ['country', 'name', 'observance', 'rule'] as const;

/** A holiday's name in one country, joined to an observance of the catalogue and its rule. */
export type Join = Record<(typeof KEY_COLUMNS)[number], string>;

export interface KeyedDay extends HolidayDay {
  key: string;
}

/** A holiday further than this from an observance's date is not that observance. */
export const FURTHEST_MOVE = 7;

/** Days from `day` to the nearest day of an observance, which may begin in a neighbouring year. */
export function distanceTo(rule: string, year: number, day: number): number {
  let least = Infinity;
  for (const near of [year, year - 1, year + 1]) {
    for (const { start, end } of ruleFor(rule).inYear(near)) {
      least = Math.min(least, Math.max(start - day, day - end, 0));
    }
    if (least <= FURTHEST_MOVE) break;
  }
  return least;
}

/**
 * Gives each of a year's holidays its key. One that has an observance's key and another date
 * always says why: it follows the moon, or it was moved.
 */
export function keyerFor(country: string, joins: readonly Join[]) {
  const ownKey = memoize(
    (name: string) => [country.toLowerCase(), 'holiday', ...plainWords(name)].join('-'),
    Infinity
  );

  return (days: readonly HolidayDay[], year: number): KeyedDay[] =>
    days.map(({ day, traits }) => {
      const name = feastName(traits.name);
      const join = joins.find(
        (other) => other.name === name && distanceTo(other.rule, year, day) <= FURTHEST_MOVE
      );
      if (!join) return { day, traits, key: ownKey(name) };

      const key = join.observance;
      if (ruleFor(join.rule).moonDependent || traits.flags.includes('moonDependent')) {
        return { day, traits: withFlags(traits, 'moonDependent'), key };
      }
      const isOnTheDay = (other: number) => distanceTo(join.rule, year, other) === 0;
      if (isOnTheDay(day) || traits.flags.includes('substitute')) return { day, traits, key };

      const isExtraDay = days.some((other) => other.traits.name === name && isOnTheDay(other.day));
      if (!isExtraDay) return { day, traits: withFlags(traits, 'substitute'), key };
      const extra = /holiday/i.test(name) ? name : `${name} Holiday`;
      return { day, traits: { ...traits, name: extra }, key: ownKey(name) };
    });
}
