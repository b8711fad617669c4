/**
 * Lines of text, a few dozen to a string. Each string stands behind a function, since Hermes
 * copies one into its heap only when the code that names it runs.
 */
export type Sheets = readonly (() => string)[];

const SHEET_BITS = 6;
const SHEET_LINES = 1 << SHEET_BITS;

export const writeSheets = (lines: readonly string[]): Sheets =>
  Array.from(
    { length: Math.ceil(lines.length / SHEET_LINES) },
    (_, sheet) => () => lines.slice(sheet * SHEET_LINES, (sheet + 1) * SHEET_LINES).join('\n')
  );

export function openSheets(sheets: Sheets): (line: number) => string {
  const opened = new Array<string[] | null>(sheets.length).fill(null);
  return (line) => {
    const sheet = line >> SHEET_BITS;
    return (opened[sheet] ??= sheets[sheet]!().split('\n'))[line & (SHEET_LINES - 1)]!;
  };
}

/** Gives what a line of the text means, reading each at most once. */
export function openLines<Value>(text: string, read: (line: string) => Value) {
  const lines = text.split('\n');
  const values = new Array<Value | null>(lines.length).fill(null);
  return (position: number) => (values[position] ??= read(lines[position]!));
}
