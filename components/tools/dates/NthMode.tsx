import { marketDayOptions, nthName, nthOptions } from '@/components/day/dayOptions';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Sections } from '@/components/ui/Screen';
import { YearStepper } from '@/components/ui/YearStepper';
import { civil } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import { monthsOf } from '@/core/dates/ranges';
import { nthMarketDay } from '@/core/market-days/nth';
import { marketCycle } from '@/data/marketCycle';
import { t } from '@/utils/i18n';

import { DateAnswer, NoAnswer } from './Answer';
import type { ModeProps } from './calculator.types';

export function NthMode({ entries: { nth, marketDay, year, month }, change }: ModeProps) {
  const date = nthMarketDay(marketCycle, year, month, marketDay, nth);
  const asked = {
    place: nthName(nth),
    day: t(`dates.market.${marketDay}`),
    month: formatDate(civil(year, month, 1), 'monthYear'),
  };
  return (
    <Sections>
      {date ? (
        <DateAnswer date={date} caption={t('tools.nth.caption', asked)} />
      ) : (
        <NoAnswer text={t('tools.nth.none', asked)}>
          <Button inline label={t('tools.nth.useLast')} onPress={() => change({ nth: 'last' })} />
        </NoAnswer>
      )}
      <Field label={t('tools.nth.marketDay')}>
        <ChoiceChips
          label={t('tools.nth.marketDay')}
          options={marketDayOptions()}
          value={marketDay}
          onChange={(next) => change({ marketDay: next })}
        />
      </Field>
      <Field label={t('tools.nth.place')}>
        <ChoiceChips
          label={t('tools.nth.place')}
          options={nthOptions()}
          value={nth}
          onChange={(next) => change({ nth: next })}
        />
      </Field>
      <Field label={t('tools.nth.month')}>
        <ChoiceChips
          label={t('tools.nth.month')}
          options={monthsOf(year).map(({ from }, i) => ({
            value: i + 1,
            label: formatDate(from, 'monthShort'),
            spokenLabel: formatDate(from, 'month'),
          }))}
          value={month}
          onChange={(next) => change({ month: next })}
        />
        <YearStepper year={year} onChange={(next) => change({ year: next })} />
      </Field>
    </Sections>
  );
}
