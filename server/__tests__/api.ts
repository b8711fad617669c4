import { createMemoryStore } from '@/dev/server/memoryStore';

import { buildApp } from '../app';
import { readSettings } from '../settings';

export const app = buildApp(
  readSettings({}),
  createMemoryStore(() => {})
);

export const get = (country, year, headers = {}) =>
  app.inject({ url: `/holidays?country=${country}&year=${year}`, headers });

export const listOf = async (country, year) => (await get(country, year)).json();

/** `place` is a country, for its nationwide days, or one of its regions. */
export async function daysOff(place, year) {
  const kept = (await listOf(place.slice(0, 2), year)).filter(
    ({ type, region, exceptRegions = [] }) =>
      type === 'public' && (region ? region === place : !exceptRegions.includes(place))
  );
  return [...new Set(kept.map(({ date }) => date))];
}
