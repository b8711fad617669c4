import { countBelow } from '@/core/feasts/sorted';
import type { ObservanceNotes } from '@/types/observance.types';
import { lazy, memoize } from '@/utils/memoize';

import { idHash } from './codes';
import type { CompiledCatalogue, CompiledNotes } from './compiled.types';
import { openDates } from './patterns';
import { type Entry, openRows } from './rows';
import { openBooks } from './sheets';

/** More than the catalogue has. */
const REMEMBERED_IDS = 30_000;

export type Pages = ReturnType<typeof openPages>;

/** Decodes the compiled catalogue, a row at a time. */
export function openPages(compiled: CompiledCatalogue) {
  const { schedules } = compiled;
  const { firstLines } = schedules;
  const datesOf = openDates(schedules);
  const rules = schedules.rules.split('\n');
  const rows = openRows(compiled);
  const notes = openBooks(compiled.notes);
  const citations = lazy(() => compiled.citations().split('\n'));
  const sources = lazy(compiled.sources);
  const successors = lazy(() => new Map(Object.entries(compiled.successors())));
  /** By page, then by row. */
  const decoded = new Array<Entry[] | null>(rules.length).fill(null);

  function entryAt(line: number, page = countBelow(firstLines, line + 1) - 1): Entry {
    const entries = (decoded[page] ??= []);
    return (entries[line - firstLines[page]!] ??= rows.readRow(line, page, rules[page]!));
  }

  function findCurrent(id: string): Entry | null {
    const hash = idHash(id);
    const hashes = compiled.ids();
    for (let at = hashes.indexOf(hash); at >= 0; at = hashes.indexOf(hash, at + 1)) {
      const entry = at % hash.length === 0 ? entryAt(at / hash.length) : null;
      if (entry?.observance.id === id) return entry;
    }
    return null;
  }

  const find = memoize((id: string) => {
    const entry = findCurrent(id);
    const successor = entry ? undefined : successors().get(id);
    return successor ? findCurrent(successor) : entry;
  }, REMEMBERED_IDS);

  const notesAt = (line: number) => JSON.parse(`[${notes(line)}]`) as CompiledNotes;
  const otherNamesAt = (line: number) => notesAt(line)[1] ?? [];

  function notesOf({ line }: Entry): ObservanceNotes {
    const [citation, otherNames = [], about = null] = notesAt(line);
    const cited = citations()[citation]!.split(',');
    return { about, otherNames, sources: cited.map((position) => sources()[+position]!) };
  }

  return { schedules, rows, entryAt, find, otherNamesAt, notesOf, datesOf };
}
