import { FIRST_YEAR } from '@/constants/Years';
import { parseCivil, yearOf } from '@/core/dates/civil';
import { REMINDER_DEFAULTS } from '@/core/reminders/reminder';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';
import { pad2 } from '@/utils/numbers';

import { fieldsOf, lineOf, textOf, type Block, type Line } from './blocks';
import { likenessOf } from './identity';
import type { Finding, Imported, YearlyDate } from './import.types';
import { ALL_DAY_TIME } from './timing';
import { fitTitle, isGarbled, leftOut } from './titles';

/** A date without a year counts from one that has a 29 February. */
const LEAP_YEAR = 2000;

/** A person's birthday or other date, as a yearly reminder. */
export function yearlyFinding(
  text: string,
  kind: 'birthday' | 'other',
  { year, month, day }: YearlyDate,
  today: CivilDate
): Finding {
  // In place of no year, Apple writes 1604, and others 1900 or 0000.
  const known = year && year > FIRST_YEAR && year <= yearOf(today) ? year : null;
  const date = parseCivil(`${known ?? LEAP_YEAR}-${pad2(month)}-${pad2(day)}`);
  if (!date) return leftOut(text, 'date');
  if (isGarbled(text)) return leftOut(text, 'encoding');
  const { title, caveats } = fitTitle(text);
  const fields: Omit<Imported, 'importKey'> = {
    ...REMINDER_DEFAULTS,
    title,
    kind,
    repeat: 'yearly',
    startAt: { date, time: ALL_DAY_TIME },
    birthYear: kind === 'birthday' ? known : null,
  };
  return { reminder: { ...fields, importKey: likenessOf(fields) }, caveats };
}

function nameOn(card: Block): string {
  const full = textOf(lineOf(card, 'FN'));
  if (full) return full;
  const parts = lineOf(card, 'N');
  const [family, given, middle] = parts ? fieldsOf(parts) : [];
  const joined = [given, middle, family].filter(Boolean).join(' ');
  return joined || textOf(lineOf(card, 'NICKNAME') ?? lineOf(card, 'ORG'));
}

const ANDROID_EVENT = /^vnd\.android\.cursor\.item\/contact_event$/i;
const ANDROID_ANNIVERSARY = '1';
const ANDROID_BIRTHDAY = '3';

/** The date that a line holds, if any. A birthday has no label. */
function dateIn(line: Line, card: Block): { value: string; label: string | null } | null {
  const { value } = line;
  const labelled = (label?: string) => label || t('calendarFiles.otherDate');
  switch (line.name) {
    case 'BDAY':
    case 'X-ALTBDAY':
      return { value, label: null };
    case 'ANNIVERSARY':
    case 'X-ANNIVERSARY':
    case 'X-MS-ANNIVERSARY':
    case 'X-EVOLUTION-ANNIVERSARY':
      return { value, label: t('calendarFiles.anniversary') };
    case 'X-ABDATE': {
      const tag = card.lines.find(
        ({ name, group }) => name === 'X-ABLABEL' && group === line.group
      );
      return { value, label: labelled(textOf(tag).replace(/^_\$!<|>!\$_$/g, '')) };
    }
    case 'X-ANDROID-CUSTOM': {
      const [type = '', date = '', code, label] = fieldsOf(line);
      if (!ANDROID_EVENT.test(type)) return null;
      if (code === ANDROID_ANNIVERSARY)
        return { value: date, label: t('calendarFiles.anniversary') };
      return { value: date, label: code === ANDROID_BIRTHDAY ? null : labelled(label) };
    }
    default:
      return null;
  }
}

/** Any time of day is dropped, so that no zone can move a birthday. */
const CARD_DATE = /^(?:(\d{4})|--)[-/.]?(\d\d)[-/.]?(\d\d)(?:[T ].*)?$/i;

/** A contact's birthday and other dates. None for a contact that has none. */
export function readCard(card: Block, today: CivilDate): Finding[] {
  if (!card.complete) return [leftOut(nameOn(card), 'cutShort')];
  return card.lines.flatMap((line) => {
    const found = dateIn(line, card);
    if (!found?.value) return [];
    const { value, label } = found;
    const name = nameOn(card);
    const title = label ? t('calendarFiles.labelled', { name, label }) : name;
    if (/CALSCALE=(?!"?GREGORIAN)/i.test(line.parameters)) return leftOut(title, 'calendar');
    const [, year, month, day] = CARD_DATE.exec(value) ?? [];
    const hasYear = year && !line.parameters.toUpperCase().includes(`OMIT-YEAR=${year}`);
    const date = { year: hasYear ? +year : null, month: Number(month), day: Number(day) };
    return yearlyFinding(title, label ? 'other' : 'birthday', date, today);
  });
}
