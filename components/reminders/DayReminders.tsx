import { router } from 'expo-router';

import { TodoRow } from '@/components/todos/TodoRow';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Links } from '@/constants/Links';
import type { Reminder } from '@/core/reminders/reminder';
import type { Todo } from '@/core/todos/todo';
import { useChoiceFor } from '@/hooks/useChoiceFor';
import type { CivilDate } from '@/types/date.types';
import { t } from '@/utils/i18n';

import { ReminderRow } from './ReminderRow';

const SHOWN_AT_FIRST = 5;
const SHOWN_ON_REQUEST = 30;

interface Props {
  date: CivilDate;
  items: readonly (Reminder | Todo)[];
  /** Ends with "Add a reminder". Without it, a date that has nothing shows nothing. */
  canAdd?: boolean;
}

export function DayReminders({ date, items, canAdd }: Props) {
  const [shown, setShown] = useChoiceFor<number>(date, SHOWN_AT_FIRST);
  if (items.length === 0 && !canAdd) return null;

  return (
    <Section title={t('reminders.day.title')} testID="day-reminders">
      <RowGroup>
        {items
          .slice(0, shown)
          .map((item) =>
            'startAt' in item ? (
              <ReminderRow key={item.id} reminder={item} date={date} />
            ) : (
              <TodoRow key={item.id} todo={item} underItsDate />
            )
          )}
        {items.length > shown && (
          <ListRow
            title={t('reminders.day.more')}
            mark={<Icon name="expand-more" />}
            onPress={() => setShown(shown + SHOWN_ON_REQUEST)}
          />
        )}
        {canAdd && (
          <ListRow
            icon="add"
            tint="accent"
            title={t('reminders.add')}
            onPress={() => router.navigate(Links.newReminder({ date }))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
