import { useState } from 'react';

import { marketDayOptions, nthOptions, weekdayOptions } from '@/components/day/dayOptions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips, ToggleChips } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { DateField } from '@/components/ui/MomentFields';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { addMonths, clampToCovered, dayOf } from '@/core/dates/civil';
import { repeatInWords } from '@/core/repeats/words';
import type { ReminderFormState } from '@/hooks/useReminderForm';
import { useSetting, useWeekStart } from '@/hooks/useSetting';
import { REPEATS } from '@/types/repeat.types';
import { t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

import { FirePreview } from './FirePreview';
import { SummaryRow } from './SummaryRow';

const SHORTEST_MONTH = 28;
const WITHOUT_MARKET_DAYS = REPEATS.filter((one) => one !== 'marketDay' && one !== 'nthMarketDay');

export function RepeatChoice(form: ReminderFormState) {
  const { draft, setDraft, reminder } = form;
  const [showMarketDays] = useSetting('showMarketDays');
  const [offered] = useState(showMarketDays || reminder.marketDay ? REPEATS : WITHOUT_MARKET_DAYS);
  const title = t('reminders.repeat.label');

  return (
    <SummaryRow icon="repeat" title={title} detail={repeatInWords(draft.startAt.date, reminder)}>
      {(close) => (
        <Sheet
          title={title}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <ChoiceChips
            label={title}
            options={offered.map((value) => ({
              value,
              label: t(`reminders.repeat.choices.${value}`),
            }))}
            value={draft.repeat}
            onChange={(repeat) => setDraft({ ...draft, repeat, repeatChosen: true })}
          />
          {draft.repeat === 'weekly' && <Weekdays {...form} />}
          {draft.repeat === 'monthly' && dayOf(draft.startAt.date) > SHORTEST_MONTH && (
            <Notice tint="neutral" text={t('reminders.repeat.shortMonths')} />
          )}
          {reminder.marketDay && <MarketDays {...form} />}
          {draft.repeat !== 'none' && <EndDate {...form} />}
          <FirePreview {...form} />
        </Sheet>
      )}
    </SummaryRow>
  );
}

function Weekdays({ draft, setDraft, reminder }: ReminderFormState) {
  const label = t('reminders.repeat.weekdays');
  return (
    <Field label={label}>
      <ToggleChips
        label={label}
        options={weekdayOptions(useWeekStart())}
        values={reminder.weekdays}
        onToggle={(day) => setDraft({ ...draft, weekdays: toggled(reminder.weekdays, day) })}
      />
    </Field>
  );
}

function MarketDays({ draft, setDraft, reminder }: ReminderFormState) {
  return (
    <>
      <Field label={t('reminders.repeat.marketDay')}>
        <ChoiceChips
          label={t('reminders.repeat.marketDay')}
          options={marketDayOptions()}
          value={reminder.marketDay}
          onChange={(marketDay) => setDraft({ ...draft, marketDay })}
        />
      </Field>
      {reminder.nth !== null && (
        <Field
          label={t('reminders.repeat.nth')}
          hint={reminder.nth === 8 ? t('reminders.repeat.noEighth') : null}
        >
          <ChoiceChips
            label={t('reminders.repeat.nth')}
            options={nthOptions()}
            value={reminder.nth}
            onChange={(nth) => setDraft({ ...draft, nth })}
          />
        </Field>
      )}
    </>
  );
}

function EndDate({ draft, setDraft, fires, now }: ReminderFormState) {
  const inAYear = clampToCovered(addMonths(fires[0]?.date ?? now.date, 12));
  return (
    <Column gap="md">
      <Card bare>
        <SwitchRow
          title={t('reminders.repeat.ends')}
          value={draft.until !== null}
          onChange={(ends) => setDraft({ ...draft, until: ends ? inAYear : null })}
        />
      </Card>
      {draft.until && (
        <DateField
          label={t('reminders.repeat.endDate')}
          value={draft.until}
          onChange={(until) => setDraft({ ...draft, until })}
        />
      )}
    </Column>
  );
}
