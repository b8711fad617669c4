const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** The match, whose groups start at index 1. `example` shows the writer what was expected. */
export function fieldsOf(text: string, pattern: RegExp, example: string): (string | undefined)[] {
  const match = pattern.exec(text);
  if (!match) throw new Error(`"${text}" should look like ${example}`);
  return match;
}

export function numberIn(text: string | undefined, min: number, max: number, what: string): number {
  const value = Number(text);
  if (value >= min && value <= max) return value;
  throw new Error(`${what} ${text} is not from ${min} to ${max}`);
}

export const wholeNumberUpTo = (text: string, max: number, what: string) =>
  numberIn(fieldsOf(text, /^\d+$/, 'a whole number')[0], 1, max, what);

export function weekdayNamed(name = ''): number {
  const weekday = WEEKDAYS.indexOf(name);
  if (weekday < 0) throw new Error(`unknown weekday "${name}"`);
  return weekday;
}

export function named<Value>(known: Readonly<Record<string, Value>>, name: string, what: string) {
  if (!Object.hasOwn(known, name)) throw new Error(`unknown ${what} "${name}"`);
  return known[name] as Value;
}
