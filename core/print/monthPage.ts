import { monthOf } from '@/core/dates/civil';
import { weeksOfMonth } from '@/core/dates/ranges';
import type { ListedHoliday } from '@/core/days-off/daysOff.types';
import { topOf } from '@/core/observances/listing';
import type { CivilDate, Weekday } from '@/types/date.types';
import type { DayListing, Observance, Occurrence } from '@/types/observance.types';

export const OBSERVANCE_CHOICES = ['all', 'religious', 'none'] as const;
export type ObservanceChoice = (typeof OBSERVANCE_CHOICES)[number];

export const MAX_HEADING = 60;
const ENTRIES_A_DAY = 3;
const MINOR = 1;

interface PrintedEntry {
  name: string;
  kind: 'holiday' | 'meeting' | 'observance';
  /** Its date is an estimate, or depends on the moon. */
  unsure: boolean;
}

export interface PrintedDay {
  date: CivilDate;
  market: string | null;
  /** Holidays first, then meetings. */
  entries: PrintedEntry[];
}

export interface MonthPage {
  /** Any date in the month. */
  month: CivilDate;
  weekStart: Weekday;
  heading: string;
  /** The name of the country whose holidays it shows. */
  country: string;
  /** Null stands for a day of another month. */
  weeks: (PrintedDay | null)[][];
}

interface Sources {
  choice: ObservanceChoice;
  marketOn(date: CivilDate): string | null;
  daysOffOn(date: CivilDate): readonly ListedHoliday[];
  meetingsOn(date: CivilDate): readonly string[];
  listingOf(date: CivilDate): DayListing;
  nameOf(observance: Observance): string;
}

function printedDay(date: CivilDate, sources: Sources): PrintedDay {
  const { choice, nameOf } = sources;
  const daysOff = sources.daysOffOn(date);
  const isWanted = ({ observance: { id, name, kind } }: Occurrence) =>
    (choice === 'all' || choice === kind) &&
    !daysOff.some((holiday) => holiday.key === id || holiday.name === name);
  const { world, home, followed } = sources.listingOf(date).groups;
  // The days of countries that nobody here follows would only crowd a notice board.
  const groups = {
    world: world.filter(isWanted),
    home: home.filter(isWanted),
    followed: followed.filter(isWanted),
    interests: [],
  };
  const top = topOf({ groups, hidden: [], running: [] }, ENTRIES_A_DAY - daysOff.length);
  // A cell drops what does not fit from its end.
  top.sort((a, b) => b.observance.priority - a.observance.priority);
  // A date has dozens of minor saints. One is enough, and only where there is nothing greater.
  const kept = top.filter(({ observance }, i) => i === 0 || observance.priority > MINOR);
  return {
    date,
    market: sources.marketOn(date),
    entries: [
      ...daysOff.map(({ name, estimated, moonDependent }) => ({
        name,
        kind: 'holiday' as const,
        unsure: estimated || moonDependent,
      })),
      ...sources
        .meetingsOn(date)
        .map((name) => ({ name, kind: 'meeting' as const, unsure: false })),
      ...kept.map(({ observance, basis }) => ({
        name: nameOf(observance),
        kind: 'observance' as const,
        unsure: observance.moonDependent || basis === 'estimate',
      })),
    ],
  };
}

export const printedWeeks = (month: CivilDate, weekStart: Weekday, sources: Sources) =>
  weeksOfMonth(month, weekStart).map((week) =>
    week.map((date) => (monthOf(date) === monthOf(month) ? printedDay(date, sources) : null))
  );
