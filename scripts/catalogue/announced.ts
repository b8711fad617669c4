import { fromDayNumber, parseCivil, toDayNumber } from '@/core/dates/civil';
import { EVERYWHERE, FURTHEST_MOVE, isShownIn } from '@/core/observances/codes';
import type { Announcements } from '@/core/observances/compiled.types';
import { isCountry } from '@/data/countries/names';

import { everyDateOf, type Row, sourceFaults } from './rows';
import { type Line, type Report, sound } from './tables';

/** How many days after its nearest rule date a day falls. */
function moveTo(day: number, row: Row): number | undefined {
  return everyDateOf(row.rule)
    .filter(({ year }) => isShownIn(row, year))
    .map(({ start }) => day - start)
    .filter((days) => Math.abs(days) <= FURTHEST_MOVE)
    .sort((a, b) => Math.abs(a) - Math.abs(b))[0];
}

/** By id, each announced date set against the occurrence that it moves. */
export function readAnnounced(
  lines: readonly Line<'announced'>[],
  rows: ReadonlyMap<string, Row>,
  sources: ReadonlyMap<string, unknown>,
  report: Report
): Map<string, Announcements> {
  function* faultsOf({ id, country, date, source }: Line<'announced'>) {
    if (!rows.has(id)) yield `announced date matches nothing: no day has the id "${id}"`;
    if (country !== EVERYWHERE && !isCountry(country)) yield `unknown country "${country}"`;
    if (!parseCivil(date)) yield `bad date "${date}"`;
    yield* sourceFaults(source, sources);
  }

  const byId = new Map<string, Record<string, Record<string, number>>>();
  for (const { where, id, country, date } of sound(lines, faultsOf, report)) {
    const row = rows.get(id)!;
    const day = toDayNumber(parseCivil(date)!);
    const days = moveTo(day, row);
    if (days === undefined) {
      report(
        where,
        `announced date matches nothing: "${id}" is never within ${FURTHEST_MOVE} days of ${date}`
      );
      continue;
    }
    const announcements = byId.get(id) ?? {};
    const byCountry = (announcements[fromDayNumber(day - days)] ??= {});
    const audience = row.places === country ? EVERYWHERE : country;
    if (audience in byCountry)
      report(where, `"${id}" is announced twice for ${country} near ${date}`);
    else byCountry[audience] = days;
    byId.set(id, announcements);
  }
  return byId;
}
