import ICAL from 'ical.js';

// ical.js refuses a whole file for one bad line, and does not read vCard 2.1. So a file is cut
// into entries and lines here, and the library reads only the values that are needed.

export interface Line {
  /** In capitals. */
  name: string;
  /** Apple ties a date to its label with a prefix such as `item1.`. */
  group: string;
  parameters: string;
  value: string;
}

export interface Block {
  name: string;
  lines: Line[];
  /** An event's alarms, or a zone's rules. */
  children: Block[];
  /** False if the file ends, or another entry begins, before this one's END. */
  complete: boolean;
}

const ENTRIES = new Set(['VEVENT', 'VTODO', 'VJOURNAL', 'VTIMEZONE', 'VCARD']);
const HEAD = /^(?:([\w-]+)\.)?([\w-]+)(;(?:"[^"]*"|[^":]){0,2000})?:/;
const isQuoted = (parameters: string) => /QUOTED-PRINTABLE/i.test(parameters);

function linesIn(text: string): Line[] {
  const lines: Line[] = [];
  for (const row of text.replace(/(\r\n|\r|\n)[ \t]/g, '').split(/[\r\n]+/)) {
    // Files that were joined together can have a byte-order mark before any entry.
    const content = row.trimStart();
    const head = HEAD.exec(content);
    if (head) {
      lines.push({
        name: (head[2] ?? '').toUpperCase(),
        group: head[1]?.toUpperCase() ?? '',
        parameters: head[3] ?? '',
        value: content.slice(head[0].length).trim(),
      });
      continue;
    }
    // Quoted-printable text runs on to the next line without an indent.
    const last = lines[lines.length - 1];
    if (last && isQuoted(last.parameters)) last.value += `\n${content}`;
    // Dropping a garbled repeat would quietly turn a series into one event.
    else if (/^RRULE\b/i.test(content)) {
      lines.push({ name: 'RRULE', group: '', parameters: '', value: content });
    }
  }
  return lines;
}

/** The events, tasks, zones and contact cards of an .ics or .vcf file. */
export function blocksIn(text: string): Block[] {
  const blocks: Block[] = [];
  let open: Block[] = [];
  for (const line of linesIn(text)) {
    const inner = open[open.length - 1];
    if (line.name !== 'BEGIN' && line.name !== 'END') {
      inner?.lines.push(line);
      continue;
    }
    const name = line.value.toUpperCase();
    if (line.name === 'END') {
      const [outer] = open;
      if (outer?.name === name) {
        outer.complete = true;
        open = [];
      } else if (inner?.name === name) open.pop();
      continue;
    }
    const block = { name, lines: [], children: [], complete: false };
    if (ENTRIES.has(name)) {
      blocks.push(block);
      open = [block];
    } else if (inner) {
      inner.children.push(block);
      open.push(block);
    }
  }
  return blocks;
}

export const linesOf = ({ lines }: Block, name: string) =>
  lines.filter((line) => line.name === name && line.value);

export const lineOf = ({ lines }: Block, name: string) =>
  lines.find((line) => line.name === name && line.value);

/** A value that is a keyword, in capitals. */
export const wordOf = (block: Block, name: string) => lineOf(block, name)?.value.toUpperCase();

/** `name` is in lower case. */
export function parameterOf({ parameters }: Line, name: string): string | undefined {
  if (!parameters.toLowerCase().includes(`${name}=`)) return undefined;
  const withoutBare = parameters.replace(/;[\w-]*(?=;|$)/g, '');
  return ICAL.parse.property(`X${withoutBare}:`)[1][name];
}

/** Bytes that are not text in the named character set give U+FFFD, as a decoder's would. */
function unquoted(line: Line): string {
  const isLatin = /CHARSET="?(ISO-8859-1|WINDOWS-1252)\b/i.test(line.parameters);
  const joined = line.value.replace(/=(\n|$|(?==))/g, '');
  if (isLatin) {
    return joined
      .replace(/=([\dA-F]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
      .replace(/[\x80-\x9f]/g, '\ufffd');
  }
  try {
    return decodeURIComponent(joined.replace(/%/g, '%25').replace(/=(?=[\dA-F]{2})/gi, '%'));
  } catch {
    return joined.replace(/=[\dA-F]{2}/gi, '\ufffd');
  }
}

export function textOf(line: Line | undefined): string {
  if (!line) return '';
  const text = line.parameters && isQuoted(line.parameters) ? unquoted(line) : line.value;
  return text.includes('\\') ? ICAL.parse.property(`SUMMARY:${text}`)[3] : text;
}

/** The fields of a value such as `Family;Given`. */
export const fieldsOf = (line: Line): string[] =>
  [...line.value.matchAll(/((?:\\.|[^;])*);?/g)].map(([, value = '']) =>
    textOf({ ...line, value })
  );
