import { calendarDay, type CalendarShape } from '@/core/feasts/calendarDay';
import { GREGORIAN_BASES } from '@/core/feasts/gregorian';
import { hinduBases } from '@/core/feasts/hindu';
import { listed } from '@/core/feasts/listed';
import { parseRule } from '@/core/feasts/parseRule';
import { pawukon } from '@/core/feasts/pawukon';
import type { Bases, DateRule } from '@/core/feasts/rule.types';
import { skyBases } from '@/core/feasts/sky';
import { named } from '@/core/feasts/syntax';
import { memoize } from '@/utils/memoize';

import * as bahai from './generated/bahai';
import * as eastAsian from './generated/eastAsian';
import { hebrew } from './generated/hebrew';
import { hijri } from './generated/hijri';
import * as indian from './generated/indian';
import { matariki } from './generated/matariki';
import { sky } from './generated/sky';
import * as solar from './generated/solar';
import * as theravada from './generated/theravada';
import * as tibetan from './generated/tibetan';

/** Fixed by calculation, so the same wherever it is kept. */
const RECKONED_LUNAR: CalendarShape = { months: 12, days: 30, moonDependent: false };
/** Sightings or almanacs differ from place to place. */
const LOCAL_LUNAR: CalendarShape = { months: 12, days: 30, moonDependent: true };
const SOLAR: CalendarShape = { months: 12, days: 31, moonDependent: false };
/** Twelve months of 30 days, with the days left over as a thirteenth. */
const EPAGOMENAL: CalendarShape = { months: 13, days: 30, moonDependent: false };

const FEASTS = {
  holi: listed(indian.holi, { moonDependent: true }),
  'raksha-bandhan': listed(indian.rakshaBandhan, { moonDependent: true }),
  'naraka-chaturdashi': listed(indian.narakaChaturdashi, { moonDependent: true }),
  thaipusam: listed(indian.thaipusam, { moonDependent: true }),
  vaisakhi: listed(indian.vaisakhi),
  'birth-of-the-bab': listed(bahai.birthOfTheBab),
  'ayyam-i-ha': listed(bahai.ayyamIHa),
  matariki: listed(matariki),
};

const BASES: Bases = {
  ...GREGORIAN_BASES,
  ...hinduBases(indian.hindu),
  ...skyBases(sky),
  hijri: calendarDay(hijri, LOCAL_LUNAR),
  hebrew: calendarDay(hebrew, RECKONED_LUNAR),
  chinese: calendarDay(eastAsian.chinese, RECKONED_LUNAR),
  korean: calendarDay(eastAsian.korean, RECKONED_LUNAR),
  vietnamese: calendarDay(eastAsian.vietnamese, RECKONED_LUNAR),
  tibetan: calendarDay(tibetan.phugpa, LOCAL_LUNAR),
  bhutanese: calendarDay(tibetan.bhutanese, LOCAL_LUNAR),
  mongolian: calendarDay(tibetan.mongolian, LOCAL_LUNAR),
  thai: calendarDay(theravada.thai, LOCAL_LUNAR),
  khmer: calendarDay(theravada.khmer, LOCAL_LUNAR),
  burmese: calendarDay(theravada.burmese, LOCAL_LUNAR),
  persian: calendarDay(solar.persian, SOLAR),
  julian: calendarDay(solar.julian, SOLAR),
  coptic: calendarDay(solar.coptic, EPAGOMENAL),
  // It differs from the Coptic calendar only in how it counts years.
  ethiopic: calendarDay(solar.coptic, EPAGOMENAL),
  'zoroastrian-parsi': calendarDay(solar.shahanshahi, EPAGOMENAL),
  'zoroastrian-bastani': calendarDay(solar.bastani, EPAGOMENAL),
  badi: calendarDay(bahai.badi, { months: 19, days: 19, moonDependent: false }),
  pawukon,
  feast: (name) => named(FEASTS, name, 'feast'),
};

/** More than the catalogue has distinct rules. */
const REMEMBERED_RULES = 8000;

/** A rule of docs/date-rules.md, on the bundled tables. Throws, naming the cause, on a bad one. */
export const ruleFor = memoize(
  (text: string): DateRule => parseRule(text, BASES),
  REMEMBERED_RULES
);
