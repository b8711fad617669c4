import { regionName } from '@/components/countries/regionName';
import { formatDate } from '@/core/dates/format';
import type { KeptHoliday } from '@/core/days-off/daysOff.types';
import { countryName } from '@/data/countries/names';
import type { CivilDate, DateRange } from '@/types/date.types';
import { firstFew, spoken, t } from '@/utils/i18n';
import { groupBy } from '@/utils/lists';
import { plainWords } from '@/utils/searchText';

const REGIONS_NAMED = 2;

export const regionList = (regions: readonly string[]) =>
  firstFew(regions.map(regionName), REGIONS_NAMED);

export const kindOf = ({ workingDay, type }: KeptHoliday) => (workingDay ? 'workingDay' : type);

/** "Only Scotland", "Except Scotland"; null for a day that the whole country keeps. */
export function reachOf({ regions, exceptRegions }: KeptHoliday): string | null {
  if (regions.length > 0) return t('holidays.only', { regions: regionList(regions) });
  return exceptRegions.length > 0
    ? t('holidays.except', { regions: regionList(exceptRegions) })
    : null;
}

function placeOf({ countryCode, regions, exceptRegions }: KeptHoliday) {
  const country = countryName(countryCode);
  if (regions.length > 0) return t('holidays.part', { country, regions: regionList(regions) });
  if (exceptRegions.length === 0) return country;
  return t('holidays.mostOf', { country, regions: regionList(exceptRegions) });
}

/** "Public holiday: Ghana, Kenya". A name that shares no word with the row's title is given too. */
export function whereKept(holidays: readonly KeptHoliday[], title: string): string {
  function keeper(holiday: KeptHoliday) {
    const { name } = holiday;
    const alike =
      name === title ||
      plainWords(name).some((word) => word !== 'day' && plainWords(title).includes(word));
    return alike ? placeOf(holiday) : t('holidays.keptAs', { place: placeOf(holiday), name });
  }
  return [...groupBy(holidays, kindOf)]
    .map(([kind, group]) => t(`holidays.keptIn.${kind}`, { places: spoken(...group.map(keeper)) }))
    .join('\n');
}

/** Both ends of a range as `write` gives them: "Fri 26 Mar – Mon 29 Mar". Empty if it gives none. */
export function spanText(
  range: DateRange,
  write = (date: CivilDate): string | null => formatDate(date, 'short')
): string {
  const [from, to] = [write(range.from), write(range.to)];
  if (!from || !to) return '';
  return range.from === range.to ? from : t('dates.range', { from, to });
}
