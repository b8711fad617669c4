import { HolidayBadges } from '@/components/holidays/HolidayBadges';
import { AppText } from '@/components/ui/AppText';
import { CountTile } from '@/components/ui/CountTile';
import { Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { periodBetween } from '@/core/calculator/periods';
import { counted, unitsInWords } from '@/core/calculator/words';
import { countWorkingDays } from '@/core/calculator/workingDays';
import { yearOf } from '@/core/dates/civil';
import { useDateLine } from '@/hooks/useMarketLabel';
import { usePlaceHolidays } from '@/hooks/usePlaceHolidays';
import { spoken, t } from '@/utils/i18n';
import { withThousands } from '@/utils/typedNumbers';

import { CardList } from '../CardList';
import { Answer, LeapFlags } from './Answer';
import type { ModeProps } from './calculator.types';
import { DateRow } from './DateRow';
import { PlaceRows } from './PlaceRows';
import { RangeFields } from './RangeFields';
import { YearNotices } from './YearNotices';

export function WorkingMode({ entries: { from, to, place, countFirst }, change }: ModeProps) {
  const dateLine = useDateLine();
  const period = periodBetween({ from, to }, countFirst);
  const known = usePlaceHolidays(place, period);
  const { calendar, weekends } = known;
  const { working, weekend, holidays, exceptions } = countWorkingDays(calendar, weekends, period);

  function row({ date, off, names }: (typeof exceptions)[number]) {
    const kept = calendar.publicHolidays(yearOf(date)) ?? [];
    return (
      <DateRow
        date={date}
        icon={off ? 'flag' : 'work'}
        tint={off ? 'national' : 'neutral'}
        title={off ? spoken(...names) : t('tools.working.workedWeekend')}
        detail={dateLine(date)}
      >
        <HolidayBadges holidays={kept.filter((day) => day.date === date)} />
      </DateRow>
    );
  }

  return (
    <CardList items={exceptions} keyOf={({ date }) => date} row={row}>
      <Answer text={counted('tools.working.count', working)}>
        <AppText variant="meta">
          {t('tools.working.outOf', { span: unitsInWords(working + weekend + holidays, 'days') })}
        </AppText>
        <LeapFlags dates={[from, to]} />
      </Answer>
      <YearNotices holidays={known} effect="tools.working.weekendsOnly" />
      <RangeFields from={from} to={to} onChange={change} />
      <PlaceRows place={place} onChange={(next) => change({ place: next })}>
        <SwitchRow
          title={t('tools.working.countFirst')}
          value={countFirst}
          onChange={(next) => change({ countFirst: next })}
        />
      </PlaceRows>
      <SectionLabel title={t('tools.working.leftOut')} />
      <AppText variant="meta" ink="muted">
        {t('tools.working.officialOnly')}
      </AppText>
      <Row wrap>
        <CountTile
          icon="weekend"
          value={withThousands(weekend)}
          label={t('tools.working.weekendDays')}
        />
        <CountTile
          icon="flag"
          tint="national"
          value={withThousands(holidays)}
          label={t('tools.working.holidays')}
        />
      </Row>
    </CardList>
  );
}
