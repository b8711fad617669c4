import ICAL from 'ical.js';

import { addDays } from '@/core/dates/civil';
import type { CivilDate, Instant, WallTime } from '@/types/date.types';

import { uidFor } from './identity';
import { OWN_REPEAT } from './ownRepeat';

export interface CalendarEvent {
  /** The same in every export, so that a calendar updates the event and adds no copy. */
  id: string;
  title: string;
  date: CivilDate;
  /** Without one, it lasts the day. It is written without a zone, as a reminder keeps wall time. */
  time?: WallTime;
  description?: string;
  category?: string;
  rrule?: string | null;
  until?: CivilDate | null;
  alsoOn?: readonly CivilDate[];
  exceptOn?: readonly CivilDate[];
  ownRepeat?: string;
  /** In days before. */
  alerts?: readonly number[];
}

export interface Calendar {
  name: string;
  events: readonly CalendarEvent[];
}

/** A property in jCal (RFC 7265), which ical.js escapes and folds. */
type Property = [name: string, parameters: object, type: string, value: unknown];

const property = (name: string, type: string, value: unknown): Property => [name, {}, type, value];

// ical.js escapes only \n, and some parsers end a line at any of these.
const plain = (text: string) =>
  text.replace(/\r\n|[\r\x85\u2028\u2029]/g, '\n').replace(/[\0-\t\v-\x1f\x7f]/g, ' ');

const text = (name: string, value: string | undefined) =>
  value ? [property(name, 'text', plain(value))] : [];

function componentOf(event: CalendarEvent, stamp: string) {
  const { title, date, time, rrule, until, alsoOn = [], exceptOn = [], alerts = [] } = event;
  const valueOn = (day: CivilDate) => (time ? `${day}T${time}:00` : day);
  const on = (name: string) => (day: CivilDate) =>
    property(name, time ? 'date-time' : 'date', valueOn(day));
  const end = until ? `;UNTIL=${valueOn(until).replace(/[-:]/g, '')}` : '';
  const properties = [
    ...text('uid', uidFor(event.id)),
    property('dtstamp', 'date-time', stamp),
    ...text('summary', title),
    on('dtstart')(date),
    ...(time ? [] : [on('dtend')(addDays(date, 1)), ...text('transp', 'TRANSPARENT')]),
    ...(rrule ? [ICAL.parse.property(`RRULE:${rrule}${end}`)] : []),
    ...alsoOn.map(on('rdate')),
    ...exceptOn.map(on('exdate')),
    ...text('description', event.description),
    ...text('categories', event.category),
    ...text(OWN_REPEAT.toLowerCase(), event.ownRepeat),
  ];
  const alarms = alerts.map((days) => [
    'valarm',
    [
      ...text('action', 'DISPLAY'),
      ...text('description', title),
      property('trigger', 'duration', days > 0 ? `-P${days}D` : 'PT0S'),
    ],
    [],
  ]);
  return ['vevent', properties, alarms];
}

export function writeIcs({ name, events }: Calendar, now: Instant, zone: string): string {
  const stamp = new Date(now).toISOString().replace(/\.\d+/, '');
  const properties = [
    ...text('version', '2.0'),
    ...text('prodid', '-//Emume//Emume//EN'),
    ...text('x-wr-calname', name),
    // Google Calendar has no times without a zone, and reads them in this one.
    property('x-wr-timezone', 'unknown', zone),
  ];
  const components = events.map((event) => componentOf(event, stamp));
  return ICAL.stringify(['vcalendar', properties, components]);
}
