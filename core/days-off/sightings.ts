import { addDays, daysBetween, yearOf } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';
import type { Vantage } from '@/types/observance.types';
import { compareText } from '@/utils/lists';

import type { HolidayYear, KeptHoliday } from './daysOff.types';
import { isNear } from './nearness';

/** Holidays that have a key of their own, but are dated by another feast's moon. */
const DATED_BY: Record<string, string> = { 'day-of-arafah': 'eid-al-adha' };

interface Sighting {
  id: string;
  ruleDate: CivilDate;
  seen: CivilDate;
}

/** By how many days a sighting moves each holiday. A date that was announced stays. */
function movesFor({ id, ruleDate, seen }: Sighting, holidays: readonly KeptHoliday[]) {
  const estimates = holidays.filter(
    ({ key, date, estimated }) =>
      estimated && (key === id || DATED_BY[key] === id) && isNear(date, ruleDate)
  );
  const days = estimates.filter(({ key, substitute }) => key === id && !substitute);
  // Days off can begin before the feast, and a country's estimate need not be the calendar's.
  const feast = days.find(({ date }) => date === ruleDate) ?? days[0];
  return feast ? estimates.map((day) => [day, daysBetween(feast.date, seen)] as const) : [];
}

/** Home's year, with its estimated holidays following the feasts that the user has moved. */
export function withSightings(
  holidaysIn: (year: number) => HolidayYear | null,
  year: number,
  sightings: Vantage['sightings']
): HolidayYear | null {
  const official = holidaysIn(year);
  const near = Object.entries(sightings).filter(([, seen]) => Math.abs(yearOf(seen) - year) <= 1);
  if (!official || near.length === 0) return official;

  // A move can carry a day over New Year.
  const around = [year - 1, year, year + 1].flatMap((other) => holidaysIn(other)?.holidays ?? []);
  const moves = new Map(
    near.flatMap(([key, seen]) => {
      const [id = '', ruleDate = seen] = key.split('@');
      return movesFor({ id, ruleDate: ruleDate as CivilDate, seen }, around);
    })
  );
  const holidays = around.flatMap((holiday) => {
    const days = moves.get(holiday);
    if (!days) return holiday;
    // A substitute day made up for a weekday that the feast no longer falls on.
    if (holiday.substitute) return [];
    return { ...holiday, date: addDays(holiday.date, days), movedByUser: true };
  });
  return {
    coverage: official.coverage,
    holidays: holidays
      .filter(({ date }) => yearOf(date) === year)
      .sort((a, b) => compareText(a.date, b.date)),
  };
}
