import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

export const ROOT = join(__dirname, '../..');

export const COLUMNS = {
  days: [
    'id',
    'name',
    'rule',
    'kind',
    'countries',
    'region',
    'religion',
    'priority',
    'tone',
    'topics',
    'years',
    'origin',
    'aka',
    'sources',
    'about',
  ],
  sources: ['key', 'title', 'url', 'licence'],
  announced: ['id', 'country', 'date', 'source'],
  retired: ['id', 'successor'],
} as const;

type TableName = keyof typeof COLUMNS;

const PLACES: Record<TableName, string> = {
  days: 'data/catalogue/',
  sources: 'data/sources/',
  announced: 'data/announced.tsv',
  retired: 'data/retired-ids.tsv',
};

/** `where` is the file and line, as editors and terminals link to them. */
export type Line<Name extends TableName> = Record<(typeof COLUMNS)[Name][number] | 'where', string>;

/** The text of the catalogue's files, by path from the project's root. */
export type Files = Readonly<Record<string, string>>;

export type Report = (where: string, fault: string) => void;

export function readFiles(root: string): Files {
  const paths = Object.values(PLACES)
    .filter((place) => existsSync(join(root, place)))
    .flatMap((place) =>
      place.endsWith('/')
        ? readdirSync(join(root, place), { recursive: true, encoding: 'utf8' })
            .filter((name) => name.endsWith('.tsv'))
            .map((name) => place + name.replaceAll(sep, '/'))
        : place
    );
  return Object.fromEntries(paths.map((path) => [path, readFileSync(join(root, path), 'utf8')]));
}

/** Trimming also drops the byte-order mark and carriage returns that spreadsheets save. */
const cellsOf = (line: string) =>
  line
    .trimEnd()
    .split('\t')
    .map((cell) => cell.trim());

export function linesOf<Name extends TableName>(files: Files, name: Name, report: Report) {
  const columns: readonly string[] = COLUMNS[name];
  const lines: Line<Name>[] = [];
  for (const path of Object.keys(files).sort()) {
    if (!path.startsWith(PLACES[name])) continue;
    const [header = '', ...rest] = files[path]!.normalize().split('\n');
    if (cellsOf(header).join() !== columns.join()) {
      report(`${path}:1`, `the header must be these, with tabs between: ${columns.join(' ')}`);
      continue;
    }
    rest.forEach((text, i) => {
      const where = `${path}:${i + 2}`;
      const cells = cellsOf(text);
      if (cells.length > columns.length) report(where, `more than ${columns.length} cells`);
      else if (text.includes('\ufffd')) report(where, 'not saved as UTF-8');
      else if (text.trim()) {
        const named = columns.map((column, at) => [column, cells[at] ?? '']);
        lines.push({ where, ...Object.fromEntries(named) });
      }
    });
  }
  return lines;
}

export const listIn = (cell: string, separator = ' ') =>
  cell
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

/** Reports each line's faults and keeps the lines that have none. */
export function sound<Row extends { where: string }>(
  rows: readonly Row[],
  faultsOf: (row: Row) => Iterable<string>,
  report: Report
): Row[] {
  return rows.filter((row) => {
    const faults = [...faultsOf(row)];
    for (const fault of faults) report(row.where, fault);
    return faults.length === 0;
  });
}
