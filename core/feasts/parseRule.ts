import { dayNumberOf } from '@/core/dates/civil';

import { EASTERS } from './easter';
import { fixedDay } from './gregorian';
import { spanning, withModifiers } from './modifiers';
import type { Bases, DateRule, Recurrence } from './rule.types';
import { fieldsOf, named } from './syntax';

function parseBase(text: string, bases: Bases): Recurrence {
  const colon = text.indexOf(':');
  if (colon >= 0) return named(bases, text.slice(0, colon), 'base')(text.slice(colon + 1));
  if (!text.includes('easter')) return fixedDay(text);
  const fields = fieldsOf(text, /^([a-z-]*easter)([+-]\d+)?$/, 'easter+49');
  return withModifiers(named(EASTERS, fields[1] ?? '', 'base'), fields[2] ? [fields[2]] : []);
}

function parseModified(text: string, bases: Bases): Recurrence {
  const bar = text.indexOf('|');
  if (bar < 0) return parseBase(text, bases);
  return withModifiers(parseBase(text.slice(0, bar), bases), text.slice(bar + 1).split('|'));
}

function parseSpan(text: string, bases: Bases): Recurrence {
  const dots = text.indexOf('..');
  if (dots < 0) return parseModified(text, bases);
  return spanning(
    parseModified(text.slice(0, dots), bases),
    parseModified(text.slice(dots + 2), bases)
  );
}

function byYear(recurrence: Recurrence): DateRule {
  return {
    moonDependent: recurrence.moonDependent,
    inYear(year) {
      const from = dayNumberOf(year, 1, 1);
      const to = dayNumberOf(year, 12, 31);
      return recurrence.around(from, to).filter(({ start }) => start >= from && start <= to);
    },
  };
}

/** Reads `A;2019=B` from the right. `nextChange` is the year in which this text gives way. */
function parseEras(text: string, bases: Bases, nextChange = Infinity): DateRule {
  const semicolon = text.lastIndexOf(';');
  if (semicolon < 0) return byYear(parseSpan(text, bases));
  const fields = fieldsOf(text.slice(semicolon + 1), /^(\d{4})=(.+)$/, '2019=06-12');
  const change = Number(fields[1]);
  if (change >= nextChange) throw new Error(`${change} is not before ${nextChange}`);
  const earlier = parseEras(text.slice(0, semicolon), bases, change);
  const later = byYear(parseSpan(fields[2] ?? '', bases));
  return {
    moonDependent: later.moonDependent,
    inYear: (year) => (year < change ? earlier : later).inYear(year),
  };
}

/** Reads the language of docs/date-rules.md. Throws an error that names the rule and its fault. */
export function parseRule(text: string, bases: Bases): DateRule {
  try {
    return parseEras(text, bases);
  } catch (cause) {
    throw new Error(`Bad date rule "${text}": ${(cause as Error).message}`, { cause });
  }
}
