import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CountTile } from '@/components/ui/CountTile';
import { Row } from '@/components/ui/Layout';
import { dueCounts } from '@/core/todos/sections';
import { useRemindersOn } from '@/hooks/useReminders';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { todosRecord } from '@/services/todos/todos.records';
import { dotted, t } from '@/utils/i18n';

/** How many reminders and open to-dos fall today. Each count opens its list. */
function useDueCounts() {
  const today = useToday();
  const reminders = useRemindersOn(today).length;
  const [todos] = useStored(todosRecord);
  const { due, earlier } = useMemo(() => dueCounts(todos, today), [todos, today]);

  return [
    {
      icon: 'notifications',
      tint: 'accent',
      value: reminders,
      label: t('reminders.counts.reminders', { count: reminders }),
      onPress: () => router.navigate('/reminders?view=reminders'),
    },
    {
      icon: 'check-circle',
      tint: 'success',
      value: due,
      label: dotted(
        t('reminders.counts.todos', { count: due }),
        earlier > 0 && t('reminders.counts.overdue', { count: earlier })
      ),
      onPress: () => router.navigate('/reminders?view=todos&list=all'),
    },
  ] as const;
}

export function DueTodayTiles() {
  return (
    <Row wrap gap="row" testID="due-today">
      {useDueCounts().map((count) => (
        <CountTile key={count.icon} {...count} />
      ))}
    </Row>
  );
}

/** The same counts in one line, which leaves Today's room to the day itself. */
export function DueTodayLine() {
  return (
    <Row wrap testID="due-today">
      {useDueCounts().map(({ icon, value, label, onPress }) => (
        <Button
          key={icon}
          inline
          look={value > 0 ? 'outline' : 'quiet'}
          icon={icon}
          label={`${value} ${label}`}
          onPress={onPress}
          style={styles.share}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
