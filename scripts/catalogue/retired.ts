import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Line, listIn, type Report } from './tables';

/** Every id that was ever compiled. The build only adds to it. */
export const LEDGER = 'data/observances/shipped-ids.txt';

export function readLedger(root: string): string[] {
  const path = join(root, LEDGER);
  return existsSync(path) ? listIn(readFileSync(path, 'utf8'), '\n') : [];
}

/** By retired id, the current id at the end of its chain of successors, or null for none. */
export function readRetired(
  lines: readonly Line<'retired'>[],
  current: ReadonlyMap<string, unknown>,
  report: Report
): Map<string, string | null> {
  const written = new Map(lines.map(({ id, successor }) => [id, successor]));
  const retired = new Map<string, string | null>();
  for (const { where, id, successor } of lines) {
    const passed = new Set([id]);
    let last = successor;
    while (!current.has(last) && written.has(last) && !passed.has(last)) {
      passed.add(last);
      last = written.get(last)!;
    }
    if (current.has(id)) report(where, `retired id "${id}" is still in use`);
    else if (retired.has(id)) report(where, `"${id}" is retired twice`);
    else if (last && !current.has(last)) report(where, `unknown successor "${successor}"`);
    else retired.set(id, last || null);
  }
  return retired;
}
