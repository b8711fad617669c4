import type { Holiday } from '@/types/holiday.types';
import { compareText } from '@/utils/lists';

import type { KeptHoliday, ListedHoliday } from './daysOff.types';

/** The API has a record for each region. This joins those of one holiday, in order of date. */
export function mergeRegions(records: readonly Holiday[]): KeptHoliday[] {
  const merged = new Map<string, KeptHoliday>();
  for (const { region, ...record } of records) {
    const identity = [record.date, record.key, record.name, record.type, !region].join('\t');
    const holiday = merged.get(identity) ?? {
      moonDependent: false,
      estimated: false,
      substitute: false,
      workingDay: false,
      exceptRegions: [],
      ...record,
      regions: [],
    };
    if (region) holiday.regions.push(region);
    merged.set(identity, holiday);
  }
  return [...merged.values()].sort((a, b) => compareText(a.date, b.date));
}

/** Without a region, only nationwide days are kept. */
export function isKeptBy({ regions, exceptRegions }: KeptHoliday, region: string | null): boolean {
  if (region === null) return regions.length === 0;
  return regions.length > 0 ? regions.includes(region) : !exceptRegions.includes(region);
}

export const isDayOffIn = (holiday: KeptHoliday, region: string | null) =>
  holiday.type === 'public' && isKeptBy(holiday, region);

/** A region sees only its own days. Without one, every region's days are listed. */
export const listFor = (holidays: readonly KeptHoliday[], region: string | null): ListedHoliday[] =>
  holidays
    .filter((holiday) => region === null || isKeptBy(holiday, region))
    .map((holiday) => ({ ...holiday, dayOff: isDayOffIn(holiday, region) }));
