import { router } from 'expo-router';
import { useMemo } from 'react';

import { CountTile } from '@/components/ui/CountTile';
import { Row } from '@/components/ui/Layout';
import { dueCounts } from '@/core/todos/sections';
import { useRemindersOn } from '@/hooks/useReminders';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { todosRecord } from '@/services/todos/todos.records';
import { dotted, t } from '@/utils/i18n';

/** How many reminders and open to-dos fall today. Each tile opens its list. */
export function DueTodayTiles() {
  const today = useToday();
  const reminders = useRemindersOn(today).length;
  const [todos] = useStored(todosRecord);
  const { due, earlier } = useMemo(() => dueCounts(todos, today), [todos, today]);

  return (
    <Row wrap gap="row" testID="due-today">
      <CountTile
        icon="notifications"
        tint="accent"
        value={reminders}
        label={t('reminders.counts.reminders', { count: reminders })}
        onPress={() => router.navigate('/reminders?view=reminders')}
      />
      <CountTile
        icon="check-circle"
        tint="success"
        value={due}
        label={dotted(
          t('reminders.counts.todos', { count: due }),
          earlier > 0 && t('reminders.counts.overdue', { count: earlier })
        )}
        onPress={() => router.navigate('/reminders?view=todos&list=all')}
      />
    </Row>
  );
}
