import { marketDayOptions, nthOptions, weekdayOptions } from '@/components/day/dayOptions';
import { ChoiceChips, ToggleChips, type Option } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import { dayOf } from '@/core/dates/civil';
import { formatDate, ordinal } from '@/core/dates/format';
import { withWeekdayOfMonth } from '@/core/reminders/draft';
import { SHORTEST_MONTH } from '@/core/repeats/series';
import type { ReminderFormState } from '@/hooks/useReminderForm';
import { useWeekStart } from '@/hooks/useSetting';
import { WEEKDAY_NTHS } from '@/types/repeat.types';
import { t } from '@/utils/i18n';
import { toggled } from '@/utils/lists';

import { amountOptions } from './amountOptions';

const WEEKS_APART = [1, 2, 3, 4, 5, 6, 8, 12];

interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function Choice<Value>({ hint, ...chips }: ChoiceProps<Value>) {
  return (
    <Field label={chips.label} hint={hint}>
      <ChoiceChips {...chips} />
    </Field>
  );
}

export function WeeklyDetails({ draft, setDraft, reminder }: ReminderFormState) {
  const { weekdays, weeksApart = 1 } = reminder;
  const label = t('reminders.repeat.weekdays');
  const date = formatDate(draft.startAt.date, 'short');
  return (
    <>
      <Field label={label}>
        <ToggleChips
          label={label}
          options={weekdayOptions(useWeekStart())}
          values={weekdays}
          onToggle={(day) => setDraft({ ...draft, weekdays: toggled(weekdays, day) })}
        />
      </Field>
      <Choice
        label={t('reminders.repeat.every')}
        hint={weeksApart > 1 ? t('reminders.repeat.firstWeek', { date }) : null}
        options={amountOptions(WEEKS_APART, [weeksApart], 'reminders.repeat.weeks')}
        value={weeksApart}
        onChange={(weeks) => setDraft({ ...draft, weeksApart: weeks })}
      />
    </>
  );
}

/** For a monthly or yearly repeat: its date, or a weekday such as the first Sunday. */
export function MonthDetails({ draft, setDraft, reminder }: ReminderFormState) {
  const weekStart = useWeekStart();
  const { date } = draft.startAt;
  const monthly = draft.repeat === 'monthly';
  const byWeekday = reminder.nth !== null;
  const fallsBack = monthly && !byWeekday && dayOf(date) > SHORTEST_MONTH;
  const ownDate = t(`reminders.repeat.${monthly ? 'ownDay' : 'ownDate'}`, {
    day: ordinal(dayOf(date)),
    month: formatDate(date, 'month'),
  });
  return (
    <>
      <Choice
        label={t('reminders.repeat.fallsOn')}
        hint={fallsBack ? t('reminders.repeat.shortMonths') : null}
        options={[
          { value: false, label: ownDate },
          { value: true, label: t('reminders.repeat.byWeekday') },
        ]}
        value={byWeekday}
        onChange={(on) => on !== byWeekday && setDraft(withWeekdayOfMonth(draft, on))}
      />
      {byWeekday && (
        <>
          <Choice
            label={t('reminders.repeat.weekday')}
            options={weekdayOptions(weekStart)}
            value={reminder.weekdays[0] ?? weekStart}
            onChange={(day) => setDraft({ ...draft, weekdays: [day] })}
          />
          <Choice
            label={t('reminders.repeat.nth')}
            hint={reminder.nth === 5 ? t('reminders.repeat.rareNth', { nth: ordinal(5) }) : null}
            options={nthOptions().filter(({ value }) => WEEKDAY_NTHS.includes(value))}
            value={reminder.nth}
            onChange={(nth) => setDraft({ ...draft, nth })}
          />
        </>
      )}
    </>
  );
}

export function MarketDetails({ draft, setDraft, reminder }: ReminderFormState) {
  return (
    <>
      <Choice
        label={t('reminders.repeat.marketDay')}
        options={marketDayOptions()}
        value={reminder.marketDay}
        onChange={(marketDay) => setDraft({ ...draft, marketDay })}
      />
      {reminder.nth !== null && (
        <Choice
          label={t('reminders.repeat.nth')}
          hint={reminder.nth === 8 ? t('reminders.repeat.rareNth', { nth: ordinal(8) }) : null}
          options={nthOptions()}
          value={reminder.nth}
          onChange={(nth) => setDraft({ ...draft, nth })}
        />
      )}
    </>
  );
}
