import { marketDayOptions, weekdayOptions } from '@/components/day/dayOptions';
import { ToggleChips } from '@/components/ui/Chip';
import { Emblem } from '@/components/ui/Emblem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/Section';
import { LIVE_REGION } from '@/components/ui/speech';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { IconSize } from '@/constants/theme/Metrics';
import { periodBetween } from '@/core/calculator/periods';
import { counted } from '@/core/calculator/words';
import type { FollowedCountry } from '@/core/countries/following';
import { fromDayNumber } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { fittingDays, type Wishes } from '@/core/market-days/planner';
import { marketCycle, marketDayName } from '@/data/marketCycle';
import { usePlaceHolidays } from '@/hooks/usePlaceHolidays';
import { useWeekStart } from '@/hooks/useSetting';
import { MARKET_DAYS } from '@/types/date.types';
import { dotted, t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

import { CardList } from '../CardList';
import { DateRow } from './DateRow';
import { PlaceRows } from './PlaceRows';
import { RangeFields } from './RangeFields';
import { YearNotices } from './YearNotices';

const MOST_LISTED = 500;

export interface Search extends Wishes {
  place: FollowedCountry;
  avoidHolidays: boolean;
}

export function DateFinder({
  search,
  change,
}: {
  search: Search;
  change(part: Partial<Search>): void;
}) {
  const { weekdays, marketDays, place, avoidHolidays } = search;
  const weekStart = useWeekStart();
  const period = periodBetween(search);
  const known = usePlaceHolidays(place, avoidHolidays ? period : null);
  const days = fittingDays(
    marketCycle,
    { ...search, ...period },
    avoidHolidays ? known.calendar : null
  );

  function row(day: number) {
    const date = fromDayNumber(day);
    return (
      <DateRow
        date={date}
        leading={<Emblem size={IconSize.lg} lit={MARKET_DAYS.indexOf(marketCycle.on(date))} />}
        title={formatDate(date, 'full')}
        detail={dotted(marketDayName(date), ...known.calendar.at(day).names)}
      />
    );
  }

  return (
    <CardList items={days.slice(0, MOST_LISTED)} keyOf={String} row={row}>
      <RangeFields from={search.from} to={search.to} onChange={change} />
      <Field label={t('tools.planner.weekdays')}>
        <ToggleChips
          label={t('tools.planner.weekdays')}
          options={weekdayOptions(weekStart)}
          values={weekdays}
          onToggle={(day) => change({ weekdays: toggled(weekdays, day) })}
        />
      </Field>
      <Field label={t('tools.planner.marketDays')}>
        <ToggleChips
          label={t('tools.planner.marketDays')}
          options={marketDayOptions()}
          values={marketDays}
          onToggle={(day) => change({ marketDays: toggled(marketDays, day) })}
        />
      </Field>
      <PlaceRows place={place} onChange={(next) => change({ place: next })}>
        <SwitchRow
          title={t('tools.planner.avoidHolidays')}
          value={avoidHolidays}
          onChange={(next) => change({ avoidHolidays: next })}
        />
      </PlaceRows>
      <YearNotices holidays={known} effect="tools.planner.unchecked" />
      <Column {...LIVE_REGION}>
        {days.length > 0 ? (
          <SectionLabel
            title={dotted(
              counted('tools.planner.found', days.length),
              days.length > MOST_LISTED && t('tools.planner.firstShown', { most: MOST_LISTED })
            )}
          />
        ) : (
          <EmptyState
            icon="event-busy"
            title={t('tools.planner.noneTitle')}
            body={t('tools.planner.noneBody')}
          />
        )}
      </Column>
    </CardList>
  );
}
