/** A few dozen lines. Hermes copies a string into its heap only when the code that names it runs. */
type Sheet = () => string;

/**
 * Lines of text, as books of sheets. Each book is a module, which Metro loads when it is first
 * named: a browser has to read all of a module to run any of it.
 */
export type Books = readonly (() => readonly Sheet[])[];

const SHEET_BITS = 6;
const SHEET_LINES = 1 << SHEET_BITS;
const BOOK_SHEETS = 16;

const runsOf = <Item>(items: readonly Item[], length: number) =>
  Array.from({ length: Math.ceil(items.length / length) }, (_, i) =>
    items.slice(i * length, (i + 1) * length)
  );

export function writeBooks(lines: readonly string[]): Books {
  const sheets = runsOf(lines, SHEET_LINES).map((run) => () => run.join('\n'));
  return runsOf(sheets, BOOK_SHEETS).map((book) => () => book);
}

export function openBooks(books: Books): (line: number) => string {
  const opened = new Array<string[] | null>(books.length * BOOK_SHEETS).fill(null);
  const textOf = (sheet: number) =>
    books[Math.floor(sheet / BOOK_SHEETS)]!()[sheet % BOOK_SHEETS]!();
  return (line) => {
    const sheet = line >> SHEET_BITS;
    return (opened[sheet] ??= textOf(sheet).split('\n'))[line & (SHEET_LINES - 1)]!;
  };
}

/** Gives what a line of the text means, reading each at most once. */
export function openLines<Value>(text: string, read: (line: string) => Value) {
  const lines = text.split('\n');
  const values = new Array<Value | null>(lines.length).fill(null);
  return (position: number) => (values[position] ??= read(lines[position]!));
}
