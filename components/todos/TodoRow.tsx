import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RingBadges } from '@/components/alarms/RingBadges';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { hasLargeText } from '@/components/ui/largeText';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Size, Space } from '@/constants/theme/Metrics';
import { useServices } from '@/context/ServicesContext';
import { formatTime } from '@/core/dates/format';
import { todoRingsAt, type Todo } from '@/core/todos/todo';
import { useNearDateLine } from '@/hooks/useNearDateLine';
import { useTodoRow } from '@/hooks/useTodos';
import { dotted, spoken, t } from '@/utils/i18n';

import { todoLink } from './todoLink';

interface Props {
  todo: Todo;
  overdue?: boolean;
  /** For a list that mixes several. */
  listName?: string;
  /** Leaves the date out, where the screen has already said it. */
  underItsDate?: boolean;
}

export const TodoRow = memo(function TodoRow({ todo, overdue, listName, underItsDate }: Props) {
  const { id, title, dueAt, repeat } = todo;
  const { device } = useServices();
  const dateLine = useNearDateLine();
  const { checked, toggle, skipMissed } = useTodoRow(todo);
  const large = hasLargeText();
  const details = [
    dueAt && !underItsDate && dateLine(dueAt.date),
    dueAt?.time && formatTime(dueAt.time, device.uses24Hours),
    repeat !== 'none' && t(`reminders.repeat.choices.${repeat}`),
    listName,
  ];

  return (
    <View testID="todo">
      <View style={styles.row}>
        <Tappable
          role="checkbox"
          aria-checked={checked}
          aria-label={title}
          onPress={toggle}
          style={[styles.tick, large && styles.slimTick]}
        >
          <Icon
            name={checked ? 'check-circle' : 'radio-button-unchecked'}
            ink={checked ? 'success' : 'icon'}
            size="lg"
          />
        </Tappable>
        <Tappable
          accessibilityHint={t('todos.form.edit')}
          onPress={() => router.navigate(todoLink(id))}
          style={styles.texts}
        >
          <AppText variant="row" ink={checked ? 'muted' : 'text'} style={checked && styles.struck}>
            {title}
          </AppText>
          {details.some(Boolean) && (
            <AppText variant="meta" ink={overdue && !checked ? 'danger' : 'muted'}>
              {dotted(...details)}
            </AppText>
          )}
          {todoRingsAt(todo) && (
            <Row wrap gap="xs">
              <RingBadges kind="todo" id={id} />
            </Row>
          )}
        </Tappable>
      </View>
      {overdue && repeat !== 'none' && (
        <Button
          inline
          look="outline"
          icon="skip-next"
          label={t('todos.skipMissed')}
          aria-label={spoken(t('todos.skipMissed'), title)}
          onPress={skipMissed}
          style={[styles.skip, large && styles.wideSkip]}
        />
      )}
    </View>
  );
});

// As wide as a list row's tile and its margins, so that titles line up beside reminders.
const TICK_WIDTH = 58;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tick: { width: TICK_WIDTH, alignItems: 'center' },
  slimTick: { width: Size.target, justifyContent: 'flex-start', paddingTop: Space.lg },
  texts: {
    flex: 1,
    gap: Space.xxs,
    minHeight: Size.button,
    paddingVertical: Space.row,
    paddingRight: Space.md,
  },
  struck: { textDecorationLine: 'line-through' },
  skip: { alignSelf: 'flex-start', marginLeft: TICK_WIDTH, marginBottom: Space.row },
  wideSkip: { alignSelf: 'stretch', marginLeft: Space.md, marginRight: Space.md },
});
