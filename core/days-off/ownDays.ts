import * as v from 'valibot';

import { civilDateSchema, weekdaySchema } from '@/core/dates/schemas';
import { daysBetween } from '@/core/dates/civil';
import { datesIn, includes } from '@/core/dates/ranges';
import type { DateRange } from '@/types/date.types';
import { fitsIn } from '@/utils/characters';
import { compareText } from '@/utils/lists';

import type { OwnDay, OwnDaysOff } from './daysOff.types';

export const OWN_LIMITS = { weekendDays: 6, nameLength: 60, spellDays: 120, days: 3000 } as const;

/** Days in a row that share a name, as the user enters and sees them. */
export type OwnSpell = DateRange & Omit<OwnDay, 'date'>;

/** Every day of a spell stores its name, and all of them share one row of storage. */
const UNITS_A_CHARACTER = 4;

export const ownDaysOffSchema: v.GenericSchema<unknown, OwnDaysOff> = v.object({
  // With no working day in the week, a break would never end.
  weekend: v.nullable(v.pipe(v.array(weekdaySchema), v.maxLength(OWN_LIMITS.weekendDays))),
  days: v.array(v.object({ date: civilDateSchema, off: v.boolean(), name: v.string() })),
});

export const withoutSpell = (own: OwnDaysOff, range: DateRange): OwnDaysOff => ({
  ...own,
  days: own.days.filter(({ date }) => !includes(range, date)),
});

/** The spell replaces whatever the user had said of its dates. */
export function withSpell(own: OwnDaysOff, spell: OwnSpell): OwnDaysOff {
  const added = datesIn(spell).map((date) => ({ date, off: spell.off, name: spell.name.trim() }));
  const days = [...withoutSpell(own, spell).days, ...added];
  return { ...own, days: days.sort((a, b) => compareText(a.date, b.date)) };
}

/** Why a spell cannot be added, if it cannot. */
export function spellProblem(own: OwnDaysOff, spell: OwnSpell) {
  if (!fitsIn(spell.name.trim(), OWN_LIMITS.nameLength, UNITS_A_CHARACTER)) return 'nameLength';
  if (spell.to < spell.from) return 'order';
  if (daysBetween(spell.from, spell.to) >= OWN_LIMITS.spellDays) return 'spellDays';
  return withSpell(own, spell).days.length > OWN_LIMITS.days ? 'days' : null;
}

export function spellsOf(days: readonly OwnDay[]): OwnSpell[] {
  const spells: OwnSpell[] = [];
  for (const { date, off, name } of days) {
    const last = spells[spells.length - 1];
    if (last?.off === off && last.name === name && daysBetween(last.to, date) === 1) last.to = date;
    else spells.push({ from: date, to: date, off, name });
  }
  return spells;
}
