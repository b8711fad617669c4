import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { DateField } from '@/components/ui/MomentFields';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { addMonths, clampToCovered } from '@/core/dates/civil';
import { withRepeat } from '@/core/reminders/draft';
import { goesByMonth } from '@/core/repeats/series';
import { repeatInWords } from '@/core/repeats/words';
import { marketCycle } from '@/data/marketCycle';
import type { ReminderFormState } from '@/hooks/useReminderForm';
import { useSetting } from '@/hooks/useSetting';
import { REPEATS } from '@/types/repeat.types';
import { t } from '@/utils/i18n';

import { FirePreview } from './FirePreview';
import { MarketDetails, MonthDetails, WeeklyDetails } from './RepeatDetails';
import { SummaryRow } from './SummaryRow';

const WITHOUT_MARKET_DAYS = REPEATS.filter((one) => one !== 'marketDay' && one !== 'nthMarketDay');

export function RepeatChoice(form: ReminderFormState) {
  const { draft, setDraft, reminder } = form;
  const [showMarketDays] = useSetting('showMarketDays');
  const [offered] = useState(showMarketDays || reminder.marketDay ? REPEATS : WITHOUT_MARKET_DAYS);
  const title = t('reminders.repeat.label');

  return (
    <SummaryRow
      icon="repeat"
      title={title}
      detail={repeatInWords(draft.startAt.date, reminder, marketCycle)}
    >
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
            onChange={(repeat) => setDraft(withRepeat(draft, repeat))}
          />
          {draft.repeat === 'weekly' && <WeeklyDetails {...form} />}
          {goesByMonth(draft) && <MonthDetails {...form} />}
          {reminder.marketDay && <MarketDetails {...form} />}
          {draft.repeat !== 'none' && <EndDate {...form} />}
          <FirePreview {...form} />
        </Sheet>
      )}
    </SummaryRow>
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
