import type { Announcements, Source } from '@/core/observances/compiled.types';

import { readAnnounced } from './announced';
import { readRetired } from './retired';
import { readRows, type Row } from './rows';
import { type Files, type Line, linesOf, type Report, sound } from './tables';

/** What is sound in the catalogue's files, and the faults of the rest. */
export interface Contents {
  rows: Row[];
  /** By key, the most cited first. */
  sources: Map<string, Source>;
  announced: Map<string, Announcements>;
  retired: Map<string, string | null>;
  /** Those of faulty rows too. */
  writtenIds: Set<string>;
  faults: string[];
}

function readSources(lines: readonly Line<'sources'>[], report: Report): Map<string, Source> {
  function* faultsOf({ key, title, url, licence }: Line<'sources'>) {
    if (!key || !title || !licence) yield 'a source needs a key, a title and a licence';
    if (url && !/^https?:\/\/\S+$/.test(url)) yield `bad url "${url}"`;
  }
  const sources = new Map<string, Source>();
  for (const { where, key, title, url, licence } of sound(lines, faultsOf, report)) {
    if (sources.has(key)) report(where, `duplicate source "${key}"`);
    else sources.set(key, { title, url: url || null, licence });
  }
  return sources;
}

function mostCitedFirst(sources: Map<string, Source>, citations: readonly string[]) {
  const uses = new Map<string, number>();
  for (const key of citations) uses.set(key, (uses.get(key) ?? 0) + 1);
  return new Map([...sources].sort(([a], [b]) => (uses.get(b) ?? 0) - (uses.get(a) ?? 0)));
}

export function readContents(files: Files): Contents {
  const faults: string[] = [];
  const report: Report = (where, fault) => faults.push(`${where}: ${fault}`);
  const sources = readSources(linesOf(files, 'sources', report), report);
  const dayLines = linesOf(files, 'days', report);
  const rows = readRows(dayLines, sources, report);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return {
    rows,
    sources: mostCitedFirst(
      sources,
      rows.flatMap((row) => row.sources)
    ),
    announced: readAnnounced(linesOf(files, 'announced', report), byId, sources, report),
    retired: readRetired(linesOf(files, 'retired', report), byId, report),
    writtenIds: new Set(dayLines.map((line) => line.id)),
    faults,
  };
}
