import { monthsOfLengths, tableOf } from './encode';
import { fromJulianDay, TABLE_YEARS } from './years';

// Yan Naing Aye's constants and exceptions, as https://github.com/kitsuyui/hyper-calendar states
// them (docs/systems/burmese.md). Years are of the Myanmar Era.
const MYANMAR_ERA = 638;
const SOLAR_YEAR = 1_577_917_828 / 4_320_000;
const LUNATION = 1_577_917_828 / 53_433_336;
const EPOCH = fromJulianDay(1_954_168.050623);
const KALI_YEARS_AT_EPOCH = 3739;
const FIRST_BOARD_YEAR = 1312;
const BRITISH_RULE = { monthsCounted: 4, fullMoonOffset: -1 };
const BOARD_RULE = { monthsCounted: 8, fullMoonOffset: -0.5 };
const DECREED_LEAPS: Record<number, boolean> = { 1263: true, 1264: false, 1344: true, 1345: false };
const DECREED_MOVES: Record<number, number> = { 1261: -1, 1377: 1 };

const MONTHLY_EXCESS = SOLAR_YEAR / 12 - LUNATION;
const COMMON_YEAR = 354;
const WASO_FULL_MOON_TO_TAGU = 252;
const FIRST_WASO_INDEX = 3;

/** Null in a year with one Waso. */
function secondWasoFullMoon(year: number): number | null {
  const { monthsCounted, fullMoonOffset } = year < FIRST_BOARD_YEAR ? BRITISH_RULE : BOARD_RULE;
  let excess = (SOLAR_YEAR * (year + KALI_YEARS_AT_EPOCH)) % LUNATION;
  if (excess < MONTHLY_EXCESS * (12 - monthsCounted)) excess += LUNATION;
  const leap = DECREED_LEAPS[year] ?? excess >= LUNATION - MONTHLY_EXCESS * monthsCounted;
  if (!leap) return null;
  const fullMoon = EPOCH + SOLAR_YEAR * year - excess + 4.5 * LUNATION + fullMoonOffset;
  return Math.round(fullMoon) + (DECREED_MOVES[year] ?? 0);
}

function firstOfTagu(year: number): number {
  const fullMoon = secondWasoFullMoon(year - 1);
  return fullMoon === null
    ? firstOfTagu(year - 1) + COMMON_YEAR
    : fullMoon + WASO_FULL_MOON_TO_TAGU;
}

function monthsOf(year: number) {
  const firstDay = firstOfTagu(year);
  // Of 31 extra days, one lengthens Nayon.
  const extraDays = firstOfTagu(year + 1) - firstDay - COMMON_YEAR;
  const beforeWaso = extraDays ? [29, 30, extraDays - 1, 30] : [29, 30, 29];
  const lengths = [...beforeWaso, 30, 29, 30, 29, 30, 29, 30, 29, 30];
  return monthsOfLengths(firstDay, lengths, extraDays ? FIRST_WASO_INDEX : undefined);
}

export const burmeseTables = () => ({
  burmese: tableOf(
    TABLE_YEARS.map((year) => year - MYANMAR_ERA),
    monthsOf
  ),
});
