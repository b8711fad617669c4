import { FIRST_DATE } from '@/core/dates/civil';
import type { CivilDate, Weekday } from '@/types/date.types';
import type { WeekendPeriod } from '@/types/holiday.types';

type Days = readonly Weekday[];

/** The earliest weekend on record, then each change by the date that it took effect. */
type History = readonly [first: Days, changes?: Readonly<Record<string, Days>>];

const THU_FRI: Days = [4, 5];
const FRI: Days = [5];
const FRI_SAT: Days = [5, 6];
const FRI_SUN: Days = [5, 0];
const SAT: Days = [6];
const SAT_SUN: Days = [6, 0];
const SUN: Days = [0];

// After Vacanza holidays and Unicode CLDR. Where they disagree, this is the week of government
// offices (docs/holidays.md), which leaves Hong Kong, India and Uganda on Saturday and Sunday.
const HISTORIES: Readonly<Record<string, History>> = {
  AE: [THU_FRI, { '2006-09-01': FRI_SAT, '2022-01-01': SAT_SUN }],
  AF: [THU_FRI],
  BD: [FRI_SAT],
  BH: [THU_FRI, { '2006-09-01': FRI_SAT }],
  BN: [FRI_SUN],
  DJ: [FRI_SAT],
  DZ: [SAT_SUN, { '1976-01-01': THU_FRI, '2009-08-14': FRI_SAT }],
  EG: [FRI_SAT],
  HK: [SUN, { '2006-07-01': SAT_SUN }],
  IL: [FRI_SAT],
  IQ: [FRI_SAT],
  IR: [FRI],
  JO: [THU_FRI, { '2000-01-06': FRI_SAT }],
  KW: [THU_FRI, { '2007-09-01': FRI_SAT }],
  LY: [FRI, { '2006-01-01': FRI_SAT }],
  MR: [FRI_SAT, { '2014-10-01': SAT_SUN }],
  MV: [FRI_SAT],
  'MY-01': [FRI_SAT, { '1995-01-01': SAT_SUN, '2014-01-01': FRI_SAT, '2025-01-01': SAT_SUN }],
  'MY-02': [FRI_SAT],
  'MY-03': [FRI_SAT],
  'MY-11': [FRI_SAT],
  NP: [SAT, { '2022-05-15': SAT_SUN, '2022-06-15': SAT, '2026-04-06': SAT_SUN }],
  OM: [THU_FRI, { '2013-05-01': FRI_SAT }],
  PS: [FRI_SAT],
  QA: [THU_FRI, { '2003-08-01': FRI_SAT }],
  SA: [THU_FRI, { '2013-06-28': FRI_SAT }],
  SD: [FRI, { '2008-01-26': FRI_SAT }],
  SO: [FRI],
  SY: [FRI_SAT],
  TH: [SUN, { '1959-03-01': SAT_SUN }],
  TW: [SUN, { '2001-01-01': SAT_SUN }],
  YE: [THU_FRI, { '2013-08-15': FRI_SAT }],
};

/** In order of date. The first period starts on the calendar's first day. */
export function weekendHistory(country: string, region: string | null): readonly WeekendPeriod[] {
  const [first, changes = {}] = HISTORIES[region ?? country] ?? HISTORIES[country] ?? [SAT_SUN];
  return [
    { from: FIRST_DATE, days: first },
    ...Object.entries(changes).map(([from, days]) => ({ from: from as CivilDate, days })),
  ];
}
