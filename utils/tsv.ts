/** Tab-separated text with a header row and no quoting. A cell that is left off reads as empty. */
export function parseTsv<Column extends string>(text: string): Record<Column, string>[] {
  const [header = '', ...lines] = text.split('\n').filter((line) => line.trim() !== '');
  const columns = header.split('\t').map((column) => column.trim());
  return lines.map((line) => {
    const cells = line.split('\t');
    const row = columns.map((column, i) => [column, cells[i]?.trim() ?? '']);
    return Object.fromEntries(row) as Record<Column, string>;
  });
}

export function formatTsv<Column extends string>(
  columns: readonly Column[],
  rows: readonly Record<Column, string>[]
): string {
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  return lines.map((cells) => `${cells.join('\t').trimEnd()}\n`).join('');
}
