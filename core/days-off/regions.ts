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

/** Without a region the national list is kept, with its days that some regions leave out. */
export function isKeptBy({ regions, exceptRegions }: KeptHoliday, region: string | null): boolean {
  if (region === null) return regions.length === 0;
  return regions.length > 0 ? regions.includes(region) : !exceptRegions.includes(region);
}

export const isDayOffIn = (holiday: KeptHoliday, region: string | null) =>
  holiday.type === 'public' && isKeptBy(holiday, region);

/** A region that has the date off under another name is no exception to a reader. */
function trueExceptions({ date, exceptRegions }: KeptHoliday, all: readonly KeptHoliday[]) {
  if (exceptRegions.length === 0) return exceptRegions;
  const same = all.filter((other) => other.date === date);
  return exceptRegions.filter((region) => !same.some((other) => isDayOffIn(other, region)));
}

/**
 * A region sees only its own days. Without one, every region's days are listed. A feast has one
 * row a date, whatever each place calls it: as a day off, or else as a public holiday if it can.
 */
export function listFor(holidays: readonly KeptHoliday[], region: string | null): ListedHoliday[] {
  const rank = ({ dayOff, type }: ListedHoliday) => +dayOff + +(type === 'public');
  const rows = new Map<string, ListedHoliday>();
  for (const holiday of holidays) {
    if (region !== null && !isKeptBy(holiday, region)) continue;
    const exceptRegions = trueExceptions(holiday, holidays);
    const row = { ...holiday, exceptRegions, dayOff: isDayOffIn(holiday, region) };
    const feast = row.date + row.key;
    const twin = rows.get(feast);
    if (!twin || rank(row) > rank(twin)) {
      rows.set(feast, row);
    } else if (rank(row) === rank(twin) && row.type === twin.type && twin.regions.length > 0) {
      const regions = [...new Set([...twin.regions, ...row.regions])];
      rows.set(feast, row.regions.length > 0 ? { ...twin, regions } : row);
    }
  }
  return [...rows.values()];
}
