import { calendarDay, type CalendarShape, inMonth, monthAndDay } from './calendarDay';
import { dateOfDay, type Month, monthAt } from './monthTable';
import type { Bases } from './rule.types';
import { named } from './syntax';
import type { HinduTables, MonthTable } from './tables.types';

/** Rules checked against India's published dates (docs/calendars.md). Any other is an estimate. */
const SCORED = new Set([
  '1-9@midday', // Rama Navami
  '1-13@sunrise', // Mahavir Jayanti
  '2-15@sunrise', // Buddha Purnima
  '5-23@sunrise', // Janmashtami
  '6-4@midday', // Ganesh Chaturthi
  '7-10@afternoon', // Dussehra
  '7-30@dusk', // Diwali
  '8-15@sunrise', // Guru Nanak Jayanti
  '11-29@midnight', // Maha Shivaratri
]);

const SCORED_TITHI: CalendarShape = { months: 12, days: 30, moonDependent: true };
const TITHI: CalendarShape = { ...SCORED_TITHI, estimated: true };
const NAKSHATRA: CalendarShape = { ...TITHI, days: 27 };
const SOLAR_DAY: CalendarShape = { months: 12, days: 32, moonDependent: false, estimated: true };

/** Where a solar month holds a nakshatra twice, the second counts. */
function starDay(stars: MonthTable, solarMonth: Month, star: number): number {
  const lastDay = solarMonth.start + solarMonth.length - 1;
  const circuit = monthAt(stars, lastDay + 1) as Month;
  const day = dateOfDay(circuit, star);
  return day <= lastDay ? day : dateOfDay(monthAt(stars, circuit.start - 1) as Month, star);
}

export const hinduBases = ({ lunar, solar, stars }: HinduTables): Bases => ({
  hindu(text) {
    const rule = text.includes('@') ? text : `${text}@sunrise`;
    const at = rule.indexOf('@');
    const table = named(lunar, rule.slice(at + 1), 'window');
    return calendarDay(table, SCORED.has(rule) ? SCORED_TITHI : TITHI)(rule.slice(0, at));
  },
  'hindu-solar': calendarDay(solar, SOLAR_DAY),
  'hindu-solar-star'(text) {
    const { number, day } = monthAndDay(text, NAKSHATRA);
    return inMonth(solar, number, (month) => starDay(stars, month, day), NAKSHATRA);
  },
});
