import ICAL from 'ical.js';

import { SECOND_MS } from '@/constants/Durations';
import { parseCivil } from '@/core/dates/civil';
import { instantInUtc, isKnownZone, parseWallTime, toInstant } from '@/core/dates/zones';
import type { CivilDate, Instant, WallMoment, WallTime } from '@/types/date.types';
import { memoize } from '@/utils/memoize';

import { lineOf, parameterOf, textOf, type Block, type Line } from './blocks';
import { WINDOWS_ZONES } from './generated/windowsZones';
import type { Reason } from './import.types';

/** Gives the instant at which a zone's clocks show a moment. */
export type Zone = (moment: WallMoment) => Instant;

/** A date or time as a file gives it. */
export interface Stamp {
  date: CivilDate;
  /** Null for a whole day. */
  time: WallTime | null;
  /** Null for the phone's own clock. */
  zone: Zone | null;
}

/** Ends the reading of one entry. */
export class Unfit extends Error {
  constructor(readonly reason: Reason) {
    super(reason);
  }
}

const unknownZone: Zone = () => {
  throw new Unfit('zone');
};

const sourceOf = ({ name, lines, children }: Block): string =>
  [
    `BEGIN:${name}`,
    ...lines.map((line) => `${line.name}${line.parameters}:${line.value}`.toUpperCase()),
    ...children.map(sourceOf),
    `END:${name}`,
  ].join('\n');

function definedZone(block: Block): Zone {
  // Outlook starts its rules in 1601, and ical.js would work through every year since.
  const source = sourceOf(block).replace(/^DTSTART:1601/gm, 'DTSTART:2001');
  const rules = new ICAL.Timezone(ICAL.Component.fromString(source));
  return (moment) => {
    const time = ICAL.Time.fromDateTimeString(`${moment.date}T${moment.time}:00`);
    return instantInUtc(moment) - rules.utcOffset(time) * SECOND_MS;
  };
}

/** An RDATE may be a period, whose end follows a slash. */
const STAMP = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?\d\d)?(Z)?)?(?:\/.*)?$/i;

/** Reads a line's dates. Where the line names no zone, `usual` applies. */
export type StampReader = (line: Line, usual?: Zone | null) => Stamp[];

export function stampReader(blocks: readonly Block[], phoneZone: string): StampReader {
  const definitions = blocks.filter(({ name, children }) => name === 'VTIMEZONE' && children[0]);
  const zoneNamed = memoize((id: string): Zone | null => {
    if (id === phoneZone) return null;
    const definition = definitions.find((block) => textOf(lineOf(block, 'TZID')) === id);
    // The phone's rules are newer than the file's, but a short name such as IST could be anywhere.
    if ((id.includes('/') || /^(UTC|GMT)$/i.test(id)) && isKnownZone(id)) {
      return (moment) => toInstant(moment, id);
    }
    if (definition) return definedZone(definition);
    const iana = WINDOWS_ZONES.get(id);
    return iana ? zoneNamed(iana) : unknownZone;
  }, 1000);

  return (line, usual = null) => {
    const id = parameterOf(line, 'tzid');
    return line.value.split(',').map((text) => {
      const [, year, month, day, hour, minute, inUtc] = STAMP.exec(text.trim()) ?? [];
      const date = parseCivil(`${year}-${month}-${day}`);
      const time = hour ? parseWallTime(`${hour}:${minute}`) : null;
      if (!date || (hour && !time)) throw new Unfit('date');
      if (!time) return { date, time, zone: null };
      if (inUtc) return { date, time, zone: instantInUtc };
      return { date, time, zone: id ? zoneNamed(id) : usual };
    });
  };
}
