import { Body } from 'astronomy-engine';

import { dayNumberOf } from '@/core/dates/civil';
import { type HinduTables, TITHI_WINDOWS } from '@/core/feasts/tables.types';
import { mod } from '@/utils/numbers';

import { newMoons, nextPhase } from './astronomy';
import {
  almanacDay,
  civilDay,
  DAY_BY_WINDOW,
  intoDaylight,
  type Period,
  sunrise,
  sunset,
} from './delhi';
import { encodeTable, type MonthPlan, monthsFromStarts } from './encode';
import { entries, partAt } from './sidereal';
import { integers, pairs, TABLE_END, TABLE_START, wholeRuns } from './years';

const SIGNS = 12;
const NAKSHATRAS = 27;
const CIRCUITS_A_ROW = 13;
const DEGREES_PER_TITHI = 12;
const SHRAVANA = 5;
const ASHVINA = 7;
const PHALGUNA = 12;
const THAI = 10;
const PURNIMA = 15;
const DARK_CHATURDASHI = 29;
const PUSHYA = 8;
const TWO_MUHURTAS = 96 / 1440;
const THREE_MUHURTAS = 144 / 1440;

interface Lunation {
  number: number;
  leap: boolean;
  shared: boolean;
  /** Its tithis. */
  periods: Period[];
}

const wholeGroups = <Item>(items: Item[], size: number) =>
  integers(1, Math.floor(items.length / size)).map((n) => items.slice((n - 1) * size, n * size));

/** A month is named for the sign that the sun enters in it. With none it is adhika. */
function lunarYears(): Lunation[][] {
  const moons = newMoons().filter((moment) => moment > dayNumberOf(TABLE_START, 1, 1));
  const lunations = pairs(moons).map(([begins, ends]): Lunation => {
    const sign = partAt(Body.Sun, SIGNS, begins);
    const signsEntered = mod(partAt(Body.Sun, SIGNS, ends) - sign, SIGNS);
    const changes = integers(1, 29).map((tithi) => nextPhase(tithi * DEGREES_PER_TITHI, begins));
    return {
      number: mod(sign + 1, SIGNS) + 1,
      leap: signsEntered === 0,
      shared: signsEntered === 2,
      periods: pairs([begins, ...changes, ends]),
    };
  });
  return wholeRuns(lunations, (month, before) => month.number < before.number);
}

/** A table whose days are periods, each put on a date by `dayOf`. */
function datedTable(rows: { periods: Period[] }[][], dayOf: (period: Period) => number) {
  let next: number | undefined;
  const plan = (month: { periods: Period[] }): MonthPlan => {
    const dates = month.periods.map(dayOf);
    const start = next ?? Math.min(...dates);
    next = Math.max(...dates) + 1;
    return { ...month, start, length: next - start, dates };
  };
  return encodeTable(
    TABLE_START,
    rows.map((months) => months.map(plan))
  );
}

/** Tamil Nadu's rule, which also dates Makar Sankranti: an entry after sunset counts next day. */
function solarMonthStart(entry: number): number {
  const day = almanacDay(entry);
  return entry < sunset(day) ? day : day + 1;
}

/** The moon's passes through the 27 nakshatras. */
function starCircuits() {
  const [from, to] = [dayNumberOf(TABLE_START, 1, 1), dayNumberOf(TABLE_END + 3, 1, 1)];
  const periods = pairs(entries(Body.Moon, NAKSHATRAS, from, to));
  return wholeGroups(periods, NAKSHATRAS).map((circuit) => ({ periods: circuit }));
}

const tithiOf = (year: Lunation[], month: number, tithi: number) =>
  year.find(({ number, leap }) => number === month && !leap)?.periods[tithi - 1] as Period;

/** The day after the bonfire, which is lit at dusk unless the full moon lasts most of next day. */
function holi(year: Lunation[]): number {
  const tithi = tithiOf(year, PHALGUNA, PURNIMA);
  const day = DAY_BY_WINDOW.sunrise(tithi);
  return (tithi[1] > intoDaylight(day, 3 / 4) ? day : DAY_BY_WINDOW.dusk(tithi)) + 1;
}

function rakshaBandhan(year: Lunation[]): number {
  const tithi = tithiOf(year, SHRAVANA, PURNIMA);
  const day = DAY_BY_WINDOW.sunrise(tithi);
  return tithi[1] > sunrise(day) + THREE_MUHURTAS ? day : almanacDay(tithi[0]);
}

/** The first day that the tithi has begun by dawn, when the oil bath is taken. */
const narakaChaturdashi = (year: Lunation[]) =>
  almanacDay(tithiOf(year, ASHVINA, DARK_CHATURDASHI)[0] + TWO_MUHURTAS) + 1;

/** In each month of Thai, the last day whose midday Pushya holds. */
function thaipusam(solarYears: MonthPlan[][], circuits: { periods: Period[] }[]): number[] {
  const days = circuits.map(({ periods }) => DAY_BY_WINDOW.midday(periods[PUSHYA - 1] as Period));
  return solarYears.map((months) => {
    const { start, length } = months[THAI - 1] as MonthPlan;
    return days.findLast((day) => day < start + length) as number;
  });
}

export function indianTables() {
  const years = lunarYears();
  const circuits = starCircuits();
  const [from, to] = [dayNumberOf(TABLE_START, 1, 1), dayNumberOf(TABLE_END + 1, 6, 1)];
  const sankrantis = entries(Body.Sun, SIGNS, from, to);
  const solarYears = wholeGroups(monthsFromStarts(sankrantis.map(solarMonthStart)), SIGNS);
  const lunar = TITHI_WINDOWS.map((window) => [window, datedTable(years, DAY_BY_WINDOW[window])]);
  const hindu: HinduTables = {
    lunar: Object.fromEntries(lunar),
    solar: encodeTable(TABLE_START, solarYears),
    stars: datedTable(wholeGroups(circuits, CIRCUITS_A_ROW), DAY_BY_WINDOW.sunrise),
  };
  return {
    hindu,
    holi: years.map(holi),
    rakshaBandhan: years.map(rakshaBandhan),
    narakaChaturdashi: years.map(narakaChaturdashi),
    thaipusam: thaipusam(solarYears, circuits),
    vaisakhi: sankrantis.filter((_, i) => i % SIGNS === 0).map(civilDay),
  };
}
