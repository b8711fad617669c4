import type { CachedYear } from './holidays.records';

/** In characters, nearly all of one byte. Android gives all of the app's records 6 MB. */
export const CACHE_LIMIT = 1_000_000;
/** The largest real list is under a third of this, and the lists that are never dropped fit. */
export const LIST_LIMIT = 60_000;

const sizes = new WeakMap<CachedYear, number>();

function sizeOf(row: CachedYear): number {
  const size = sizes.get(row) ?? JSON.stringify(row).length + 1;
  sizes.set(row, size);
  return size;
}

/**
 * Drops the least useful years until the cache fits: bare failures, then countries not followed,
 * then followed ones, and in each case what was fetched longest ago. `keep` is never dropped.
 */
export function withinLimit(
  rows: readonly CachedYear[],
  followed: readonly string[],
  keep: (row: CachedYear) => boolean
): readonly CachedYear[] {
  let excess = rows.reduce((sum, row) => sum + sizeOf(row), -CACHE_LIMIT);
  if (excess <= 0) return rows;

  const rank = (row: CachedYear) => (row.list === null ? -1 : +followed.includes(row.countryCode));
  const spare = rows
    .filter((row) => !keep(row))
    .sort((a, b) => rank(a) - rank(b) || (a.fetchedAt ?? 0) - (b.fetchedAt ?? 0));
  const dropped = new Set<CachedYear>();
  for (const row of spare) {
    if (excess <= 0) break;
    dropped.add(row);
    excess -= sizeOf(row);
  }
  return rows.filter((row) => !dropped.has(row));
}
