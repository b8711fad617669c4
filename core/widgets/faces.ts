import { daysBetween } from '@/core/dates/civil';
import { formatDate, relativeDay } from '@/core/dates/format';
import type { WorkCalendar } from '@/core/days-off/daysOff.types';
import { nextPublicHoliday } from '@/core/days-off/upcoming';
import { listDay, topOf } from '@/core/observances/listing';
import { MARKET_DAYS, type CivilDate, type MarketDay } from '@/types/date.types';
import type { Catalogue, Kind, Observance, Viewer } from '@/types/observance.types';
import { dotted, spoken, t } from '@/utils/i18n';

import type { WidgetName } from './sizes';

/** What a widget says, top to bottom. Absent parts are empty, since iOS cannot store a null. */
export interface WidgetFace {
  eyebrow: string;
  headline: string;
  /** For a narrow widget. */
  shortHeadline: string;
  market: string;
  /** Which of the emblem's four petals are lit. */
  petals: boolean[];
  rows: { text: string; kind: Kind; tag: string }[];
  title: string;
  notes: string[];
  spokenLabel: string;
}

/** A home screen is seen by others, so reminders, to-dos and drafts are no source. */
export interface FaceSources {
  catalogue: Catalogue;
  viewer: Viewer;
  calendar: WorkCalendar;
  /** Null while market days are switched off. */
  marketOn(date: CivilDate): MarketDay | null;
  nameOf(observance: Observance, viewer: Viewer): string;
}

const ROWS = 3;

export function messageFace(name: WidgetName, title: string): WidgetFace {
  const eyebrow = t(`widgets.picker.${name}.title`);
  return {
    eyebrow,
    title,
    headline: '',
    shortHeadline: '',
    market: '',
    petals: MARKET_DAYS.map(() => true),
    rows: [],
    notes: [],
    spokenLabel: spoken(eyebrow, title),
  };
}

/** For when what the widget knows may no longer be true. */
export const staleFace = (name: WidgetName) => messageFace(name, t('widgets.stale'));

const marketName = (day: MarketDay | null) => (day ? t(`dates.market.${day}`) : '');

function todayFace(today: CivilDate, sources: FaceSources): WidgetFace {
  const { catalogue, viewer, marketOn, nameOf } = sources;
  const day = marketOn(today);
  const market = marketName(day);
  const rows = topOf(listDay(catalogue, today, viewer), ROWS).map(({ observance }) => ({
    text: nameOf(observance, viewer),
    kind: observance.kind,
    tag: observance.moonDependent ? t('widgets.moonTag') : '',
  }));
  const title = rows.length > 0 ? '' : t('widgets.quietDay');
  return {
    market,
    rows,
    title,
    eyebrow: formatDate(today, 'weekday'),
    headline: formatDate(today, 'dayMonth'),
    shortHeadline: formatDate(today, 'dayMonthShort'),
    petals: MARKET_DAYS.map((petal) => petal === (day ?? petal)),
    notes: [],
    spokenLabel: spoken(
      formatDate(today, 'full'),
      market && t('dates.marketDay', { name: market }),
      ...rows.flatMap(({ text, tag }) => [text, tag && t('observances.moon')]),
      title
    ),
  };
}

function holidayFace(today: CivilDate, { viewer, calendar, marketOn }: FaceSources): WidgetFace {
  const saying = (title: string) => messageFace('HolidayWidget', title);
  if (!viewer.home) return saying(t('widgets.noCountry'));
  const { holiday, missingYear: year } = nextPublicHoliday(calendar, today);
  if (!holiday) return saying(year ? t('widgets.notLoaded', { year }) : t('widgets.noHoliday'));

  const { date, name, moonDependent, estimated } = holiday;
  const face = saying(name);
  const headline = relativeDay(date, today);
  const count = daysBetween(today, date);
  const market = marketName(marketOn(date));
  const doubts =
    moonDependent || estimated ? [t(moonDependent ? 'widgets.moonNote' : 'widgets.estimated')] : [];
  return {
    ...face,
    headline,
    shortHeadline: count > 1 ? t('dates.days', { count }) : headline,
    notes: [dotted(formatDate(date, 'short'), market), ...doubts],
    spokenLabel: spoken(face.spokenLabel, headline, formatDate(date, 'full'), market, ...doubts),
  };
}

/** What a widget shows on a date, on either platform. */
export const widgetFace = (name: WidgetName, date: CivilDate, sources: FaceSources): WidgetFace =>
  (name === 'TodayWidget' ? todayFace : holidayFace)(date, sources);
