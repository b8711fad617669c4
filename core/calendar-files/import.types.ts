import type { calendarFiles } from '@/constants/locales/en/calendarFiles';
import type { Reminder } from '@/core/reminders/reminder';
import type { Almanac } from '@/core/repeats/series';
import type { WallMoment } from '@/types/date.types';

/** Why an entry is left out. */
export type Reason = keyof typeof calendarFiles.reasons;

/** How a reminder differs from the entry that it was made from. */
export type Caveat = keyof typeof calendarFiles.caveats;

export type Imported = Omit<Reminder, 'id' | 'timingEditedAt'> & { importKey: string };

export interface Candidate {
  reminder: Imported;
  caveats: Caveat[];
}

export interface LeftOut {
  title: string;
  reason: Reason;
}

export type Finding = Candidate | LeftOut;

/** Where and when a file is read or written. */
export interface Here {
  now: WallMoment;
  zone: string;
  almanac: Almanac;
}

/** Months start at 1. */
export interface YearlyDate {
  year?: number | null;
  month: number;
  day: number;
}

export interface Person {
  name: string;
  birthday: YearlyDate | null;
}
